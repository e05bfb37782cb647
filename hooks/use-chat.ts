import { selectThread, selectUnreadMessages, type ThreadMessage } from "@/lib/chat/chat-selectors";
import { selectHasActiveDelivery } from "@/lib/delivery/delivery-selectors";
import { hasJobFailed } from "@/lib/sync/sync-job";

import { useAppState } from "./use-app-state";

interface ChatState {
  /** Oldest first. */
  messages: ThreadMessage[];
  hasOlderMessages: boolean;
  isLoading: boolean;
  isReadOnly: boolean;
}

export function useChat(): ChatState {
  return useAppState((state) => ({
    messages: selectThread(state),
    hasOlderMessages: state.hasOlderMessages,
    isLoading: !state.isHistoryLoaded && !hasJobFailed(state, "history"),
    isReadOnly: !selectHasActiveDelivery(state),
  }));
}

export function useUnreadMessageCount(): number {
  return useAppState((state) => selectUnreadMessages(state).length);
}

/** From 0 to 1 while the photo of the message `clientId` uploads; otherwise null. */
export function useUploadProgress(clientId: string): number | null {
  return useAppState(({ upload, isFlushingOutbox }) =>
    isFlushingOutbox && upload?.commandClientId === clientId ? upload.progress : null,
  );
}
