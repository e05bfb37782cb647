import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { PASSWORD_MIN_LENGTH } from "@/common/api/input-limits";
import { AccountForm } from "@/components/account/account-form";
import { useAccountForm } from "@/components/account/use-account-form";
import { NavigationBar, ScreenTitle } from "@/components/ui/screen-header";
import { useAppServices } from "@/hooks/app-context";
import { useToast } from "@/hooks/use-toast";

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">): ReactElement {
  const { t } = useTranslation(["app", "common"]);
  const { account } = useAppServices();
  const showToast = useToast();
  const formState = useAccountForm(
    [
      { name: "password", label: t("field.currentPassword") },
      {
        name: "newPassword",
        label: t("field.newPassword"),
        hint: t("common:validation.tooShort", { min: PASSWORD_MIN_LENGTH }),
      },
    ],
    ({ password, newPassword }) => account.changePassword({ currentPassword: password, newPassword }),
  );
  return (
    <AccountForm
      state={formState}
      header={<NavigationBar />}
      introduction={<ScreenTitle title={t("changePassword.title")} subtitle={t("changePassword.subtitle")} />}
      submitLabel={t("changePassword.submit")}
      onSaved={() => {
        showToast({ icon: "check-circle", tone: "success", title: t("changePassword.saved") });
        navigation.goBack();
      }}
    />
  );
}
