import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PASSWORD_MIN_LENGTH } from "@/common/api/input-limits";
import { AccountForm } from "@/components/account/account-form";
import { useAccountForm } from "@/components/account/use-account-form";
import { NavigationBar, ScreenTitle } from "@/components/ui/screen-header";
import { useAppServices } from "@/hooks/app-context";

export function CreateAccountScreen(): ReactElement {
  const { t } = useTranslation(["app", "common"]);
  const { account } = useAppServices();
  const formState = useAccountForm(
    [
      { name: "displayName", label: t("field.displayName") },
      { name: "phone", label: t("field.phone") },
      { name: "email", label: t("field.email") },
      {
        name: "newPassword",
        label: t("field.password"),
        hint: t("common:validation.tooShort", { min: PASSWORD_MIN_LENGTH }),
      },
    ],
    ({ newPassword, ...profile }) => account.registerDriver({ ...profile, password: newPassword }),
  );
  return (
    <AccountForm
      state={formState}
      header={<NavigationBar />}
      introduction={<ScreenTitle title={t("createAccount.title")} subtitle={t("profile.visibility")} />}
      submitLabel={t("createAccount.title")}
    />
  );
}
