import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { AccountForm } from "@/components/account/account-form";
import { useAccountForm } from "@/components/account/use-account-form";
import { NavigationBar, ScreenTitle } from "@/components/ui/screen-header";
import { useAppServices } from "@/hooks/app-context";

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<"ForgotPassword">): ReactElement {
  const { t } = useTranslation("app");
  const { account } = useAppServices();
  const formState = useAccountForm(
    [{ name: "email", label: t("field.email"), defaultValue: route.params.email }],
    ({ email }) => account.requestPasswordReset(email),
  );
  return (
    <AccountForm
      state={formState}
      header={<NavigationBar />}
      introduction={<ScreenTitle title={t("forgotPassword.title")} subtitle={t("forgotPassword.subtitle")} />}
      submitLabel={t("forgotPassword.submit")}
      onSaved={() =>
        navigation.navigate("ResetPassword", { email: formState.form.getValues("email").trim() })
      }
    />
  );
}
