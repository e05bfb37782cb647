import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountForm } from "@/components/account/account-form";
import { useAccountForm } from "@/components/account/use-account-form";
import { UnsentDataBanner } from "@/components/notices/unsent-data-banner";
import { Banner } from "@/components/ui/banner";
import { NavigationBar, ScreenTitle } from "@/components/ui/screen-header";
import { useAppServices } from "@/hooks/app-context";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation("app");
  const { account } = useAppServices();
  const { user } = useSession();
  const showToast = useToast();
  const formState = useAccountForm(
    [{ name: "password", label: t("field.currentPassword") }],
    async ({ password }) => {
      await account.deleteAccount(password);
      showToast({ icon: "check-circle", tone: "success", title: t("deleteAccount.deleted") });
    },
  );
  return (
    <AccountForm
      state={formState}
      header={<NavigationBar />}
      introduction={
        <>
          <ScreenTitle title={t("deleteAccount.title")} subtitle={user?.email} />
          <Banner
            icon="warning"
            tone="danger"
            title={t("deleteAccount.warningTitle")}
            message={t("deleteAccount.warningMessage")}
          />
          <UnsentDataBanner />
        </>
      }
      submitLabel={t("deleteAccount.submit")}
      submitVariant="danger"
    />
  );
}
