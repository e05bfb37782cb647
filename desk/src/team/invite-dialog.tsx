import type { ReactElement } from "react";
import { z } from "zod/v3";

import { LanguageSchema } from "@/common/api/generated/schemas.gen";
import { createAccountFields } from "@/common/forms/account-fields";
import { LanguageOptions } from "@/desk/src/preferences/language-select";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { SelectField, TextField } from "@/desk/src/ui/fields";
import { FormDialog } from "@/desk/src/ui/form-dialog";
import { useSubmitForm } from "@/desk/src/ui/use-submit-form";

import { sendInvitation } from "./user-queries";

export function InviteDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t, format } = useLocalization();
  const { displayName, email } = createAccountFields(format);
  const { form, errors, submission } = useSubmitForm({
    schema: z.object({ displayName, email, language: z.enum(LanguageSchema.enum) }),
    defaultValues: { displayName: "", email: "", language: format.language },
    fieldsByErrorCode: { email_invalid: "email", email_taken: "email" },
    onSubmit: (invitation) => sendInvitation(t, invitation).then(onClose),
  });
  return (
    <FormDialog
      title={t("team.invite")}
      description={t("team.inviteDescription")}
      submission={submission}
      submitLabel={t("team.sendInvitation")}
      onClose={onClose}
    >
      <TextField label={t("field.name")} error={errors.displayName} {...form.register("displayName")} />
      <TextField label={t("field.email")} type="email" error={errors.email} {...form.register("email")} />
      <SelectField label={t("field.language")} {...form.register("language")}>
        <LanguageOptions />
      </SelectField>
    </FormDialog>
  );
}
