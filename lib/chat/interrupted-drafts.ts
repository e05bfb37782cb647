import { selectDelivery, selectHasActiveDelivery } from "@/lib/delivery/delivery-selectors";
import type { Picture } from "@/lib/device/photos";
import type { SubmitCommand } from "@/lib/outbox/submit-command";
import type { Runtime } from "@/lib/runtime/runtime";
import type { AppState } from "@/lib/state/app-state";

import { createMessagePayload } from "./create-message-payload";

/** Text or a picture whose screen closed without the driver's action, as when the operator sets UNLOADED. */
export interface InterruptedDraft {
  text?: string;
  picture?: Picture;
}

export interface InterruptedDraftActions {
  storeDraft(draft: InterruptedDraft): Promise<void>;
  /** Sends it as a chat message, which the server accepts as late once the delivery has ended. */
  sendDraft(draft: InterruptedDraft): Promise<void>;
  discardDraft(draft: InterruptedDraft): Promise<void>;
}

/** The next draft that the driver has to send or discard. The chat's own draft counts once the chat is read-only. */
export function selectInterruptedDraft(state: AppState): InterruptedDraft | null {
  if (state.isSessionExpired) return null;
  const hasChatDraft = state.draft.trim() !== "" && !selectHasActiveDelivery(state);
  return state.interruptedDrafts[0] ?? (hasChatDraft ? { text: state.draft } : null);
}

export function createInterruptedDraftActions(
  { store }: Runtime,
  submitCommand: SubmitCommand,
): InterruptedDraftActions {
  function discardDraft(draft: InterruptedDraft): Promise<void> {
    return store.applyChange((state) => ({
      interruptedDrafts: state.interruptedDrafts.filter((storedDraft) => storedDraft !== draft),
      draft: state.draft === draft.text ? "" : state.draft,
    }));
  }

  return {
    async storeDraft(draft) {
      if (!draft.text?.trim() && !draft.picture) return;
      await store.applyChange(({ snapshot, interruptedDrafts }) =>
        snapshot ? { interruptedDrafts: [...interruptedDrafts, draft] } : {},
      );
    },
    async sendDraft(draft) {
      // The server refuses a message that is dated after the driver's own UNLOADED.
      const occurredAt = selectDelivery(store.getState())?.endedAt ?? undefined;
      await submitCommand(createMessagePayload(draft), draft.picture, occurredAt);
      await discardDraft(draft);
    },
    discardDraft,
  };
}
