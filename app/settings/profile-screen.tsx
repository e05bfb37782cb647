import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { AccountForm } from "@/components/account/account-form";
import { useAccountForm } from "@/components/account/use-account-form";
import { NavigationBar, ScreenTitle } from "@/components/ui/screen-header";
import { useAppServices } from "@/hooks/app-context";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

export function ProfileScreen({ navigation }: ScreenProps<"Profile">): ReactElement {
  const { t } = useTranslation("app");
  const { account } = useAppServices();
  const { user } = useSession();
  const showToast = useToast();
  const formState = useAccountForm(
    [
      { name: "displayName", label: t("field.displayName"), defaultValue: user?.displayName },
      { name: "phone", label: t("field.phone"), defaultValue: user?.phone },
    ],
    (profile) => account.updateProfile(profile),
  );
  return (
    <AccountForm
      state={formState}
      header={<NavigationBar />}
      introduction={<ScreenTitle title={t("profile.title")} subtitle={t("profile.visibility")} />}
      submitLabel={t("profile.submit")}
      onSaved={() => {
        showToast({ icon: "check-circle", tone: "success", title: t("profile.saved") });
        navigation.goBack();
      }}
    />
  );
}
