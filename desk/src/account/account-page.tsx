import type { ReactElement } from "react";
import { z } from "zod/v3";

import { changePassword, updateProfile } from "@/common/api";
import { createAccountFields } from "@/common/forms/account-fields";
import { client, useCurrentUser, useSession } from "@/desk/src/api/session";
import { Page } from "@/desk/src/app/page";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { TextField } from "@/desk/src/ui/fields";
import { showToast } from "@/desk/src/ui/toast";
import { useSubmitForm } from "@/desk/src/ui/use-submit-form";

import { NewPasswordField } from "./new-password-field";
import { PreferencesSection } from "./preferences-section";
import { SettingsForm } from "./settings-section";

export function AccountPage(): ReactElement {
  const { t } = useLocalization();
  const { email } = useCurrentUser();
  return (
    <Page title={t("account.title")} description={t("account.signedInAs", { email })}>
      <ProfileForm />
      <PreferencesSection />
      <PasswordForm />
    </Page>
  );
}

function ProfileForm(): ReactElement {
  const { t, format } = useLocalization();
  const user = useCurrentUser();
  const { displayName, phone } = createAccountFields(format);
  const { form, errors, submission } = useSubmitForm({
    schema: z.object({ displayName, phone }),
    defaultValues: { displayName: user.displayName, phone: user.phone ?? "" },
    fieldsByErrorCode: { phone_invalid: "phone" },
    async onSubmit(body): Promise<void> {
      useSession.setState({ user: (await updateProfile({ client, body })).data });
      form.reset(body);
      showToast(t("account.profileSaved"));
    },
  });
  return (
    <SettingsForm
      title={t("account.profile")}
      description={t("account.profileDescription")}
      submission={submission}
      submitLabel={t("account.saveProfile")}
    >
      <TextField
        label={t("field.name")}
        autoComplete="name"
        error={errors.displayName}
        {...form.register("displayName")}
      />
      <TextField
        label={t("field.phone")}
        type="tel"
        autoComplete="tel"
        error={errors.phone}
        {...form.register("phone")}
      />
    </SettingsForm>
  );
}

function PasswordForm(): ReactElement {
  const { t, format } = useLocalization();
  const { password, newPassword } = createAccountFields(format);
  const { form, errors, submission } = useSubmitForm({
    schema: z.object({ currentPassword: password, newPassword }),
    defaultValues: { currentPassword: "", newPassword: "" },
    fieldsByErrorCode: { wrong_password: "currentPassword" },
    async onSubmit(body): Promise<void> {
      await changePassword({ client, body });
      form.reset();
      showToast(t("account.passwordChanged"));
    },
  });
  return (
    <SettingsForm
      title={t("field.password")}
      description={t("account.passwordDescription")}
      submission={submission}
      submitLabel={t("account.changePassword")}
    >
      <TextField
        label={t("field.currentPassword")}
        type="password"
        autoComplete="current-password"
        error={errors.currentPassword}
        {...form.register("currentPassword")}
      />
      <NewPasswordField error={errors.newPassword} {...form.register("newPassword")} />
    </SettingsForm>
  );
}
