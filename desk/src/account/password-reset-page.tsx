import { type ReactElement, useState } from "react";
import { useLocation, useNavigate } from "react-router";
import { z } from "zod/v3";

import { confirmPasswordReset, requestPasswordReset } from "@/common/api";
import { createAccountFields } from "@/common/forms/account-fields";
import { publicClient } from "@/desk/src/api/public-client";
import { signIn } from "@/desk/src/api/session";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Button, ButtonLink } from "@/desk/src/ui/button";
import { TextField } from "@/desk/src/ui/fields";
import { useSubmitForm } from "@/desk/src/ui/use-submit-form";

import { AuthForm } from "./auth-form";
import { NewPasswordField } from "./new-password-field";

export function PasswordResetPage(): ReactElement {
  const initialEmail: string = useLocation().state?.email ?? "";
  const [{ email, isCodeSent }, setProgress] = useState({ email: initialEmail, isCodeSent: false });
  return isCodeSent ? (
    <NewPasswordForm email={email} onRestart={() => setProgress({ email, isCodeSent: false })} />
  ) : (
    <CodeRequestForm
      email={email}
      onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}

function CodeRequestForm({
  email,
  onCodeSent,
}: {
  email: string;
  onCodeSent(email: string): void;
}): ReactElement {
  const { t, format } = useLocalization();
  const { form, errors, submission } = useSubmitForm({
    schema: z.object({ email: createAccountFields(format).email }),
    defaultValues: { email },
    async onSubmit(body) {
      await requestPasswordReset({ client: publicClient, body });
      onCodeSent(body.email);
    },
  });
  return (
    <AuthForm
      title={t("passwordReset.title")}
      description={t("passwordReset.description")}
      submission={submission}
      submitLabel={t("passwordReset.sendCode")}
      footer={
        <ButtonLink variant="ghost" to="/sign-in">
          {t("signIn.back")}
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
    </AuthForm>
  );
}

function NewPasswordForm({ email, onRestart }: { email: string; onRestart(): void }): ReactElement {
  const { t, format } = useLocalization();
  const navigate = useNavigate();
  const { resetCode, newPassword } = createAccountFields(format);
  const { form, errors, submission } = useSubmitForm({
    schema: z.object({ code: resetCode, password: newPassword }),
    defaultValues: { code: "", password: "" },
    fieldsByErrorCode: { reset_code_invalid: "code" },
    async onSubmit({ code, password }) {
      await confirmPasswordReset({ client: publicClient, body: { email, code, password } });
      await signIn({ email, password });
      await navigate("/deliveries", { replace: true });
    },
  });
  return (
    <AuthForm
      title={t("passwordReset.codeTitle")}
      description={t("passwordReset.codeDescription", { email })}
      submission={submission}
      submitLabel={t("passwordReset.submit")}
      footer={
        <Button variant="ghost" onClick={onRestart}>
          {t("passwordReset.requestNewCode")}
        </Button>
      }
    >
      <TextField
        label={t("passwordReset.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        error={errors.code}
        {...form.register("code")}
      />
      <NewPasswordField error={errors.password} {...form.register("password")} />
    </AuthForm>
  );
}
