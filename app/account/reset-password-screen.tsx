import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { PASSWORD_MIN_LENGTH } from "@/common/api/input-limits";
import { AccountForm } from "@/components/account/account-form";
import { useAccountForm } from "@/components/account/use-account-form";
import { Button } from "@/components/ui/button";
import { NavigationBar, ScreenTitle } from "@/components/ui/screen-header";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useToast } from "@/hooks/use-toast";

export function ResetPasswordScreen({ route }: ScreenProps<"ResetPassword">): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation(["app", "common"]);
  const { account } = useAppServices();
  const showToast = useToast();
  const formState = useAccountForm(
    [
      { name: "resetCode", label: t("field.resetCode") },
      {
        name: "newPassword",
        label: t("field.newPassword"),
        hint: t("common:validation.tooShort", { min: PASSWORD_MIN_LENGTH }),
      },
    ],
    ({ resetCode, newPassword }) => account.resetPassword({ email, code: resetCode, password: newPassword }),
  );
  const codeRequest = useAction(async () => {
    await account.requestPasswordReset(email);
    showToast({ icon: "mark-email-read", tone: "success", title: t("resetPassword.resent") });
  });

  return (
    <AccountForm
      state={formState}
      header={<NavigationBar />}
      introduction={
        <ScreenTitle title={t("resetPassword.title")} subtitle={t("resetPassword.subtitle", { email })} />
      }
      submitLabel={t("resetPassword.submit")}
    >
      <Button
        label={t("resetPassword.resend")}
        variant="link"
        isCompact
        isBusy={codeRequest.isPending}
        className="self-start px-0"
        onPress={codeRequest.mutate}
      />
    </AccountForm>
  );
}
