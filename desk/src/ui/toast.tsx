import { Toast } from "radix-ui";
import type { ReactElement } from "react";
import { MdCheckCircle, MdClose, MdError } from "react-icons/md";
import { create } from "zustand";

import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { IconButton } from "./button";
import { IconTile } from "./icon-tile";

interface ToastMessage {
  id: number;
  text: string;
  tone: "success" | "danger";
}

const DURATIONS_MS = { success: 4_000, danger: 10_000 };

const useToast = create<{ message?: ToastMessage }>(() => ({}));

export function showToast(text: string, tone: ToastMessage["tone"] = "success"): void {
  useToast.setState(({ message }) => ({ message: { id: (message?.id ?? 0) + 1, text, tone } }));
}

export function ToastHost(): ReactElement {
  const { t } = useLocalization();
  const { message } = useToast();
  return (
    <Toast.Provider label={t("state.notice")}>
      {message && (
        <Toast.Root
          key={message.id}
          duration={DURATIONS_MS[message.tone]}
          onOpenChange={() => useToast.setState({ message: undefined })}
          className="pointer-events-auto flex items-center gap-3 rounded-button border bg-surface p-2 font-medium shadow-xl motion-safe:animate-slide-in"
        >
          <IconTile
            size="small"
            tone={message.tone}
            icon={message.tone === "success" ? MdCheckCircle : MdError}
          />
          <Toast.Description className="min-w-0 break-words">{message.text}</Toast.Description>
          <Toast.Close asChild>
            <IconButton size="small" variant="ghost" icon={MdClose} label={t("action.dismiss")} />
          </Toast.Close>
        </Toast.Root>
      )}
      <Toast.Viewport
        label={t("state.notice")}
        className="fixed bottom-6 left-1/2 z-50 w-max max-w-lg -translate-x-1/2 outline-none"
      />
    </Toast.Provider>
  );
}
