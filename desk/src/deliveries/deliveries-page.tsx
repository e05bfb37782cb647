import type { ReactElement } from "react";
import { useNavigate, useParams } from "react-router";

import { DocumentTitle } from "@/desk/src/app/document-title";
import { useLocalization } from "@/desk/src/preferences/localization-provider";

import { DeliveryPanel } from "./detail/delivery-panel";
import { FleetMap } from "./fleet-map";
import { DeliveryListPanel } from "./list/delivery-list-panel";
import { useDeliveryPath } from "./use-delivery-path";

export function DeliveriesPage(): ReactElement {
  const { t } = useLocalization();
  const { deliveryId, section } = useParams();
  const navigate = useNavigate();
  const getDeliveryPath = useDeliveryPath();
  return (
    <>
      <DocumentTitle title={t("navigation.deliveries")} />
      <h1 className="sr-only">{t("navigation.deliveries")}</h1>
      <DeliveryListPanel selectedDeliveryId={deliveryId} />
      {deliveryId && <DeliveryPanel key={deliveryId} deliveryId={deliveryId} section={section} />}
      <FleetMap selectedDeliveryId={deliveryId} onSelect={(id) => navigate(getDeliveryPath(id))} />
    </>
  );
}
