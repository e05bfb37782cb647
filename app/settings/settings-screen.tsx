import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountSection } from "@/components/settings/account-section";
import { PreferenceSections } from "@/components/settings/preference-sections";
import { Divider, ListGroup } from "@/components/ui/list-group";
import { LinkRow } from "@/components/ui/list-row";
import { BackButton, ScreenHeader } from "@/components/ui/screen-header";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useIsInTab } from "@/hooks/use-is-in-tab";
import { useSession } from "@/hooks/use-session";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation("app");
  const navigation = useAppNavigation();
  const isInTab = useIsInTab();
  const { user } = useSession();
  return (
    <ScrollScreen
      contentClassName="pt-3"
      header={
        <>
          <ScreenHeader title={t("settings.title")} leading={!isInTab && <BackButton />} />
          <Divider />
        </>
      }
    >
      <ListGroup>
        {user && (
          <LinkRow
            appearance={{ icon: "person", tone: "brandText" }}
            title={user.displayName}
            detail={user.email}
            onPress={() => navigation.navigate("Profile")}
          />
        )}
        <LinkRow
          appearance={{ icon: "history", tone: "success" }}
          title={t("pastDeliveries.title")}
          onPress={() => navigation.navigate("PastDeliveries")}
        />
      </ListGroup>
      <PreferenceSections />
      <ListGroup title={t("settings.helpSection")}>
        <LinkRow
          appearance={{ icon: "school", tone: "info" }}
          title={t("settings.guide")}
          onPress={() => navigation.navigate("GuideReplay")}
        />
        <LinkRow
          appearance={{ icon: "public", tone: "accent" }}
          title={t("credits.title")}
          onPress={() => navigation.navigate("DataCredits")}
        />
      </ListGroup>
      <AccountSection />
    </ScrollScreen>
  );
}
