import { type ReactElement, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { MdAdsClick } from "react-icons/md";

import { DeliveryLayers, listCoordinates } from "@/desk/src/map/delivery-layers";
import { DeskMap } from "@/desk/src/map/desk-map";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { toMapPoints } from "@/desk/src/stops/stop-values";

import type { DeliveryValues } from "./delivery-values";
import type { RoutePlan } from "./use-route-plan";
import type { StopList } from "./use-stop-list";

export function EditorMap({
  routePlan,
  stopList,
}: {
  routePlan: RoutePlan;
  stopList: StopList;
}): ReactElement {
  const { t } = useLocalization();
  const stops = useWatch<DeliveryValues, "stops">({ name: "stops" });
  const generatedPoints = routePlan.preview.data?.points;
  const points = useMemo(() => [...toMapPoints(stops), ...(generatedPoints ?? [])], [stops, generatedPoints]);
  const geometry = { routeLine: routePlan.routeLine, points };
  return (
    <div className="relative min-w-0 flex-1">
      <DeskMap
        subjectKey={`${routePlan.importCount}:${stopList.offMapAdditionCount}`}
        subjectCoordinates={listCoordinates(geometry)}
        cursor="crosshair"
        onClick={({ lngLat }) => stopList.addStop({ lat: lngLat.lat, lon: lngLat.wrap().lng }, "map")}
      >
        <DeliveryLayers {...geometry} />
      </DeskMap>
      <p className="pointer-events-none absolute left-3 top-3 mr-16 flex items-center gap-2 rounded-xl border bg-surface px-3 py-2 text-[13px] font-medium shadow-sm">
        <MdAdsClick size={18} className="shrink-0 text-brandText" aria-hidden />
        {t("editor.mapHint")}
      </p>
    </div>
  );
}
