import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isOperatorPoint } from "@/common/delivery/points";
import { isEnRoute } from "@/common/delivery/status";
import { usePermissionRequest } from "@/components/permissions/use-permission-request";
import { PointButtons } from "@/components/tasks/point-buttons";
import { Button } from "@/components/ui/button";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useDelivery } from "@/hooks/use-delivery";
import { usePermissions } from "@/hooks/use-device-status";
import type { DriverAlert } from "@/lib/alerts/alert-selectors";

import { useAlertProblem } from "./use-alert-description";

/** What the driver can do about an alert, or Close when there is nothing to do. */
export function AlertAction({ alert }: { alert: DriverAlert }): ReactElement {
  const { t } = useTranslation("app");
  const navigation = useAppNavigation();
  const delivery = useDelivery();
  const problem = useAlertProblem(alert);
  const { missingLocationPermission } = usePermissions();
  const { requestPermission, disclosureSheet } = usePermissionRequest();
  const closeButton = <Button label={t("general.close")} variant="secondary" onPress={navigation.goBack} />;
  if (!delivery || !isEnRoute(delivery.status) || problem?.resolvedAt) return closeButton;

  const { pointId, problemKind } = alert.params;
  const point = delivery.points.find(({ id }) => id === pointId);
  if (point && isOperatorPoint(point)) return <PointButtons point={point} />;
  if (problemKind === "unplanned_stop" || problemKind === "stop_near_city_or_border") {
    return (
      <Button
        label={t("changeStatus.title")}
        icon="swap-horiz"
        onPress={() => navigation.navigate("ChangeStatus")}
      />
    );
  }
  if (problemKind !== "location_off" || !missingLocationPermission) return closeButton;
  return (
    <>
      <Button
        label={t("alerts.turnOnLocation")}
        icon="my-location"
        onPress={() => requestPermission(missingLocationPermission)}
      />
      {disclosureSheet}
    </>
  );
}
