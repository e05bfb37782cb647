import { Mutex } from "async-mutex";

import type { Picture } from "@/lib/device/photos";
import type { Runtime } from "@/lib/runtime/runtime";
import type { SyncScheduler } from "@/lib/sync/sync-scheduler";

import type { CommandPayload, CommandPhoto } from "./command";
import { createCommand } from "./create-command";

/** Resolves once the driver's action is stored; sending follows in the background. */
export type SubmitCommand = (
  payload: CommandPayload,
  picture?: Picture | null,
  occurredAt?: string,
) => Promise<void>;

export function createCommandSubmitter(runtime: Runtime, scheduler: SyncScheduler): SubmitCommand {
  const { device, store } = runtime;

  async function storePhoto(picture: Picture): Promise<CommandPhoto> {
    return { clientId: device.generateId(), fileName: await device.photos.storePhoto(picture), url: null };
  }

  // Resizing a photo takes a moment, in which a later action must not overtake it.
  const mutex = new Mutex();
  return async (payload, picture, occurredAt) => {
    const command = createCommand(runtime, payload, occurredAt);
    await mutex.runExclusive(async () => {
      const photo = picture ? await storePhoto(picture) : null;
      await store.commitChange(({ outbox }) => ({ outbox: [...outbox, { ...command, photo }] }));
    });
    void scheduler.forceJobs(["outbox"]);
  };
}
