import { isFinalError } from "@/common/api/api-error";
import type { Command } from "@/lib/outbox/command";
import { acknowledgeCommand, rejectCommand, rejectPhoto, updateCommand } from "@/lib/outbox/outbox-changes";
import { selectUnsentCommands } from "@/lib/outbox/outbox-selectors";
import { createMessageBody, sendCommand } from "@/lib/outbox/send-command";
import { uploadCommandPhoto } from "@/lib/outbox/upload-photo";
import type { Runtime } from "@/lib/runtime/runtime";
import type { StateChange } from "@/lib/state/app-store";
import type { PushChannel } from "@/lib/sync/push-channel";
import { getBackoffDelayMs, type SyncContext, type SyncJob } from "@/lib/sync/sync-job";
import { verifyClockAfterFailure } from "@/lib/sync/verify-clock";

/** Sends the account's commands in order. A retryable failure stops at that command; a final one drops it. */
export function createOutboxJob(runtime: Runtime, pushChannel: PushChannel): SyncJob {
  const { store } = runtime;

  function findNextCommand(accountId: string): Command | undefined {
    return selectUnsentCommands(store.getState()).find((command) => command.accountId === accountId);
  }

  /** A photo is a step of its own, so that a failure of its command does not repeat the upload. */
  async function runNextStep({ client }: SyncContext, command: Command): Promise<StateChange> {
    const { photo } = command;
    const needsUpload = photo !== null && photo.url === null;
    try {
      if (needsUpload) {
        const url = await uploadCommandPhoto(runtime, client, { ...command, photo });
        return updateCommand(command.clientId, { photo: { ...photo, url } });
      }
      const isSentOverSocket =
        command.kind === "message" &&
        (await pushChannel.trySendMessage(command.deliveryId, createMessageBody(command)));
      if (!isSentOverSocket) await sendCommand(client, command);
      return acknowledgeCommand(command);
    } catch (error) {
      if (!isFinalError(error)) throw error;
      return needsUpload
        ? rejectPhoto(command, error.details.code)
        : rejectCommand(command, error.details.code);
    }
  }

  async function flushOutbox(context: SyncContext): Promise<void> {
    await verifyClockAfterFailure(runtime, "outbox");
    const { accountId } = context;
    for (let command = findNextCommand(accountId); command; command = findNextCommand(accountId)) {
      await store.applyChange(await runNextStep(context, command));
      context.reportProgress();
    }
  }

  return {
    hasWork: (state) => selectUnsentCommands(state).length > 0,
    getDelayMs: (_state, failureCount) => getBackoffDelayMs(failureCount),
    run(context) {
      store.setState({ isFlushingOutbox: true });
      return flushOutbox(context).finally(() => store.setState({ isFlushingOutbox: false, upload: null }));
    },
  };
}
