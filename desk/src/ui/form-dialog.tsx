import type { ReactElement } from "react";

import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { Button } from "./button";
import { Dialog, type DialogProps } from "./dialog";
import { ErrorNotice } from "./notice";
import { confirmDiscard, useUnsavedInput } from "./unsaved-input";
import type { Submission } from "./use-submit-form";

interface FormDialogProps extends DialogProps {
  submission: Submission;
  submitLabel: string;
}

/** A dialog with a form, which asks before it discards typed input. */
export function FormDialog({
  submission,
  submitLabel,
  onClose,
  children,
  ...props
}: FormDialogProps): ReactElement {
  const { t } = useLocalization();
  useUnsavedInput(submission.isDirty);

  async function requestClose(): Promise<void> {
    if (!submission.isDirty || (await confirmDiscard(t))) onClose();
  }

  return (
    <Dialog {...props} onClose={requestClose}>
      <form noValidate onSubmit={submission.submitForm} className="space-y-4">
        {children}
        <ErrorNotice error={submission.error} />
        <div className="flex flex-wrap justify-end gap-2 pt-2">
          <Button onClick={requestClose}>{t("action.cancel")}</Button>
          <Button type="submit" variant="primary" isPending={submission.isPending}>
            {submitLabel}
          </Button>
        </div>
      </form>
    </Dialog>
  );
}
