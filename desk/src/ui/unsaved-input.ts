import { useEffect, useId } from "react";
import { NavigationType, useBeforeUnload, useBlocker } from "react-router";

import type { Localization } from "@/desk/src/preferences/localization";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { requestConfirmation } from "./confirmation";

/** The options of the navigation that follows a successful save, which the guard lets pass. */
export const AFTER_SAVE_NAVIGATION = { replace: true, state: { isSaved: true } };

const dirtyFormIds = new Set<string>();

/** While `isDirty`, leaving the page needs a confirmation. */
export function useUnsavedInput(isDirty: boolean): void {
  const formId = useId();
  useEffect(() => {
    if (!isDirty) return;
    dirtyFormIds.add(formId);
    return () => void dirtyFormIds.delete(formId);
  }, [formId, isDirty]);
}

export function hasUnsavedInput(): boolean {
  return dirtyFormIds.size > 0;
}

export function confirmDiscard(t: Localization["t"]): Promise<boolean> {
  return requestConfirmation({
    title: t("discard.title"),
    description: t("discard.description"),
    confirmLabel: t("discard.confirm"),
  });
}

/** Call it once: the router supports a single blocker. */
export function useNavigationGuard(): void {
  const { t } = useLocalization();
  const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
    const isAfterSave = historyAction === NavigationType.Replace && nextLocation.state?.isSaved;
    return hasUnsavedInput() && !isAfterSave && currentLocation.pathname !== nextLocation.pathname;
  });

  useEffect(() => {
    if (blocker.state !== "blocked") return;
    void confirmDiscard(t).then((isConfirmed) => (isConfirmed ? blocker.proceed() : blocker.reset()));
  }, [blocker, t]);

  useBeforeUnload((event) => {
    if (hasUnsavedInput()) event.preventDefault();
  });
}
