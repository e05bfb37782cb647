import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "./confirmation-sheet";

interface DiscardGuardProps {
  hasChanges: boolean;
  isSaved: boolean;
  /** Called once the guard is lifted, so it can leave the screen without the question. */
  onSaved?: () => void;
}

/** Asks before a button, the back gesture or Android Back removes a screen with unsaved input. */
export function DiscardGuard({ hasChanges, isSaved, onSaved }: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation("app");
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  const notifySaved = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (isSaved) notifySaved();
  }, [isSaved]);

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      appearance={{ icon: "edit-off", tone: "warning" }}
      title={t("discard.title")}
      message={t("discard.message")}
      confirmButton={{
        label: t("discard.confirm"),
        variant: "danger",
        onPress: () => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        },
      }}
      cancelLabel={t("discard.cancel")}
      onClose={() => setBlockedAction(null)}
    />
  );
}
