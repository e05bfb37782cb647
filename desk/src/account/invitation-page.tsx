import type { ReactElement } from "react";
import { useLocation, useNavigate } from "react-router";
import { z } from "zod/v3";

import { acceptInvitation } from "@/common/api";
import { createAccountFields } from "@/common/forms/account-fields";
import { publicClient } from "@/desk/src/api/public-client";
import { signIn } from "@/desk/src/api/session";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { ButtonLink } from "@/desk/src/ui/button";
import { Notice } from "@/desk/src/ui/notice";
import { useSubmitForm } from "@/desk/src/ui/use-submit-form";

import { AuthForm } from "./auth-form";
import { NewPasswordField } from "./new-password-field";

export function InvitationPage(): ReactElement {
  const { t, format } = useLocalization();
  const navigate = useNavigate();
  const token = useLocation().hash.slice(1);
  const { form, errors, submission } = useSubmitForm({
    schema: z.object({ password: createAccountFields(format).newPassword }),
    defaultValues: { password: "" },
    async onSubmit({ password }) {
      const { data: user } = await acceptInvitation({ client: publicClient, body: { token, password } });
      await signIn({ email: user.email, password });
      await navigate("/deliveries", { replace: true });
    },
  });
  return (
    <AuthForm
      title={t("invitation.title")}
      description={t("invitation.description")}
      submission={submission}
      submitLabel={t("passwordReset.submit")}
      footer={
        <ButtonLink variant="ghost" to="/sign-in">
          {t("invitation.hasAccount")}
        </ButtonLink>
      }
    >
      {!token && <Notice tone="warning">{t("invitation.incompleteLink")}</Notice>}
      <NewPasswordField autoFocus error={errors.password} {...form.register("password")} />
    </AuthForm>
  );
}
