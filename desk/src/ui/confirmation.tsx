import type { ReactElement } from "react";
import { create } from "zustand";

import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { Button } from "./button";
import { Dialog } from "./dialog";

interface ConfirmationRequest {
  title: string;
  description: string;
  confirmLabel: string;
  variant?: "danger" | "primary";
}

const useConfirmation = create<{ request?: ConfirmationRequest & { resolve(isConfirmed: boolean): void } }>(
  () => ({}),
);

/** Asks the user in a dialog, and resolves to true when they confirm. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  useConfirmation.getState().request?.resolve(false);
  return new Promise((resolve) => useConfirmation.setState({ request: { ...request, resolve } }));
}

export function ConfirmationHost(): ReactElement | null {
  const { t } = useLocalization();
  const { request } = useConfirmation();
  if (!request) return null;

  function resolveRequest(isConfirmed: boolean): void {
    useConfirmation.setState({ request: undefined });
    request?.resolve(isConfirmed);
  }

  return (
    <Dialog
      role="alertdialog"
      title={request.title}
      description={request.description}
      className="max-w-[420px]"
      onClose={() => resolveRequest(false)}
    >
      <div className="flex flex-wrap justify-end gap-2">
        <Button onClick={() => resolveRequest(false)}>{t("action.goBack")}</Button>
        <Button variant={request.variant ?? "danger"} onClick={() => resolveRequest(true)}>
          {request.confirmLabel}
        </Button>
      </div>
    </Dialog>
  );
}
