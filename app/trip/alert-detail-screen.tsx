import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { AlertDetail } from "@/components/alerts/alert-detail";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { StateView } from "@/components/ui/state-view";
import { useAlert } from "@/hooks/use-alerts";

export function AlertDetailScreen({ navigation, route }: ScreenProps<"AlertDetail">): ReactElement {
  const { t } = useTranslation("app");
  const alert = useAlert(route.params.clientId);
  if (alert) return <AlertDetail alert={alert} />;
  return (
    <Screen>
      <StateView
        icon="notifications-off"
        tone="textSecondary"
        title={t("alerts.missingTitle")}
        message={t("alerts.missingMessage")}
      >
        <Button label={t("general.back")} onPress={navigation.goBack} />
      </StateView>
    </Screen>
  );
}
