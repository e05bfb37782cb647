import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { GuardedButton } from "@/components/ui/guarded-button";
import { ListGroup } from "@/components/ui/list-group";
import { LinkRow } from "@/components/ui/list-row";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useSession } from "@/hooks/use-session";
import { useTrackingHealth } from "@/hooks/use-trip";

export function AccountSection(): ReactElement {
  const { t } = useTranslation("app");
  const navigation = useAppNavigation();
  const { hasActiveDelivery } = useSession();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);
  return (
    <>
      <ListGroup title={t("settings.accountSection")}>
        <LinkRow
          appearance={{ icon: "key", tone: "warning" }}
          title={t("changePassword.title")}
          onPress={() => navigation.navigate("ChangePassword")}
        />
      </ListGroup>
      <GuardedButton
        label={t("signOut.action")}
        icon="logout"
        variant="outlined"
        disabledReason={hasActiveDelivery ? t("signOut.blocked") : null}
        onPress={() => setIsSignOutSheetOpen(true)}
      />
      <Button
        label={t("deleteAccount.title")}
        icon="delete"
        variant="danger"
        isDisabled={hasActiveDelivery}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
      {isSignOutSheetOpen && <SignOutSheet onClose={() => setIsSignOutSheetOpen(false)} />}
    </>
  );
}

function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("app");
  const { account } = useAppServices();
  const { queuedCount } = useTrackingHealth();
  const signOut = useAction(() => account.signOut(), { hasInlineError: true });
  return (
    <ConfirmationSheet
      appearance={{ icon: "logout", tone: "brandText" }}
      title={t("signOut.title")}
      message={t("signOut.message")}
      confirmButton={{ label: t("signOut.confirm"), isBusy: signOut.isPending, onPress: signOut.mutate }}
      onClose={onClose}
    >
      {queuedCount > 0 && (
        <Banner
          icon="cloud-upload"
          tone="warning"
          title={t("unsent.title", { count: queuedCount })}
          message={t("signOut.unsent")}
        />
      )}
      {signOut.errorText !== null && <ErrorBanner title={signOut.errorText} />}
    </ConfirmationSheet>
  );
}
