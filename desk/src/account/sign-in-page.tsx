import type { ReactElement } from "react";
import { Navigate, useLocation } from "react-router";
import { z } from "zod/v3";

import { createAccountFields } from "@/common/forms/account-fields";
import { signIn, useSession } from "@/desk/src/api/session";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { ButtonLink } from "@/desk/src/ui/button";
import { TextField } from "@/desk/src/ui/fields";
import { useSubmitForm } from "@/desk/src/ui/use-submit-form";

import { AuthForm } from "./auth-form";

export function SignInPage(): ReactElement {
  const { t, format } = useLocalization();
  const isSignedIn = useSession((session) => session.status === "signedIn");
  const returnPath: string = useLocation().state?.returnPath ?? "/deliveries";
  const { email, password } = createAccountFields(format);
  const { form, errors, submission } = useSubmitForm({
    schema: z.object({ email, password }),
    defaultValues: { email: "", password: "" },
    onSubmit: signIn,
  });
  if (isSignedIn) return <Navigate to={returnPath} replace />;

  return (
    <AuthForm
      title={t("signIn.title")}
      description={t("signIn.description")}
      submission={submission}
      submitLabel={t("signIn.title")}
      footer={
        <ButtonLink variant="ghost" to="/password-reset" state={{ email: form.watch("email") }}>
          {t("signIn.forgotPassword")}
        </ButtonLink>
      }
    >
      <TextField
        label={t("field.email")}
        type="email"
        autoComplete="username"
        autoFocus
        error={errors.email}
        {...form.register("email")}
      />
      <TextField
        label={t("field.password")}
        type="password"
        autoComplete="current-password"
        error={errors.password}
        {...form.register("password")}
      />
    </AuthForm>
  );
}
