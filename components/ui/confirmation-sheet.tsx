import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "./button";
import { Sheet, type SheetProps } from "./sheet";

interface ConfirmationSheetProps extends Omit<SheetProps, "footer"> {
  confirmButton: ButtonProps;
  cancelLabel?: string;
}

export function ConfirmationSheet({
  confirmButton,
  cancelLabel,
  ...sheet
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation("app");
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button {...confirmButton} />
          <Button label={cancelLabel ?? t("general.cancel")} variant="secondary" onPress={sheet.onClose} />
        </>
      }
    />
  );
}
