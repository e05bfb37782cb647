import { useEffect, useEffectEvent, useRef } from "react";

import { type InterruptedDraft, selectInterruptedDraft } from "@/lib/chat/interrupted-drafts";
import { selectAppStage } from "@/lib/state/app-stage";

import { useAppServices } from "./app-context";
import { useAppState } from "./use-app-state";

type SubmitDraft = (saveDraft: () => Promise<void> | void) => Promise<void>;

export function useInterruptedDraft(): InterruptedDraft | null {
  return useAppState(selectInterruptedDraft);
}

/**
 * Stores `draft` when a change of stage unmounts the component. Save the draft through the returned function,
 * because that save can change the stage too.
 */
export function useDraftRecovery(draft: InterruptedDraft): SubmitDraft {
  const { store, interruptedDrafts } = useAppServices();
  const isSubmitted = useRef(false);
  const storeDraft = useEffectEvent(() => {
    if (!isSubmitted.current) void interruptedDrafts.storeDraft(draft);
  });

  useEffect(() => {
    const initialStage = selectAppStage(store.getState());
    return () => {
      if (selectAppStage(store.getState()) !== initialStage) storeDraft();
    };
  }, [store]);

  return async (saveDraft) => {
    isSubmitted.current = true;
    try {
      await saveDraft();
    } catch (error) {
      isSubmitted.current = false;
      throw error;
    }
  };
}
