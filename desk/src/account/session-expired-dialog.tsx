import type { ReactElement } from "react";
import { z } from "zod/v3";

import { createAccountFields } from "@/common/forms/account-fields";
import { clearSession, signIn, useCurrentUser } from "@/desk/src/api/session";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { TextField } from "@/desk/src/ui/fields";
import { FormDialog } from "@/desk/src/ui/form-dialog";
import { useSubmitForm } from "@/desk/src/ui/use-submit-form";

/** Signs the operator in again above a form that has unsaved input. */
export function SessionExpiredDialog(): ReactElement {
  const { t, format } = useLocalization();
  const { email } = useCurrentUser();
  const { form, errors, submission } = useSubmitForm({
    schema: z.object({ password: createAccountFields(format).password }),
    defaultValues: { password: "" },
    onSubmit: ({ password }) => signIn({ email, password }),
  });
  return (
    <FormDialog
      title={t("signIn.expiredTitle")}
      description={t("signIn.expiredDescription", { email })}
      // Closing discards the form beneath, so it always needs a confirmation.
      submission={{ ...submission, isDirty: true }}
      submitLabel={t("signIn.title")}
      onClose={() => clearSession("signedOut")}
    >
      <TextField
        label={t("field.password")}
        type="password"
        autoComplete="current-password"
        error={errors.password}
        {...form.register("password")}
      />
    </FormDialog>
  );
}
