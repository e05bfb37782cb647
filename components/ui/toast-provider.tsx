import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "@/hooks/use-announcement";
import { type Toast, ToastContext } from "@/hooks/use-toast";

import { ActionBanner } from "./banner";
import { TopOverlay } from "./top-overlay";

const TOAST_DURATION_MS = 8_000;
/** A plain confirmation needs no reaction, so it uncovers the header sooner. */
const CONFIRMATION_DURATION_MS = 3_000;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation("app");
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.title);

  useEffect(() => {
    if (!toast) return;
    const isConfirmation = toast.tone === "success" && !toast.action;
    const timer = setTimeout(
      () => setToast(null),
      isConfirmation ? CONFIRMATION_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <TopOverlay>
          <ActionBanner
            icon={toast.icon}
            tone={toast.tone}
            title={toast.title}
            message={toast.message}
            density="roomy"
            actionLabel={toast.action?.label ?? t("general.ok")}
            onPress={() => {
              setToast(null);
              toast.action?.onPress();
            }}
          />
        </TopOverlay>
      )}
    </ToastContext>
  );
}
