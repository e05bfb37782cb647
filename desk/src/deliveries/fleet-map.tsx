import { type MapLayerMouseEvent, Popup } from "@vis.gl/react-maplibre";
import type { Point as PointGeometry } from "geojson";
import type { GeoJSONSource } from "maplibre-gl";
import { type ReactElement, useMemo, useState } from "react";

import type { Coordinate, FleetPosition } from "@/common/api";
import { isEnRoute } from "@/common/delivery/status";
import { joinDetails } from "@/common/format/join-details";
import { formatPointName } from "@/common/presentation/describe-point";
import { mergeClasses } from "@/common/presentation/merge-classes";
import { useDelivery, useProgress, useTrack } from "@/desk/src/api/delivery-queries";
import { useFleetPositions } from "@/desk/src/api/fleet-queries";
import { useNow } from "@/desk/src/live/use-now";
import { type DeliveryGeometry, DeliveryLayers, listCoordinates } from "@/desk/src/map/delivery-layers";
import { DeskMap } from "@/desk/src/map/desk-map";
import { CLUSTER_LAYER_ID, FLEET_SOURCE_ID, FleetLayers, TRUCK_LAYER_ID } from "@/desk/src/map/fleet-layers";
import { toCoordinate } from "@/desk/src/map/geometry";
import { POINT_LAYER_ID } from "@/desk/src/map/point-layers";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Badge, StatusBadge } from "@/desk/src/ui/badge";

import { formatLastSeen } from "./describe-delivery";

/** The truck, cluster or point under the pointer. */
interface MapTarget {
  coordinates: Coordinate;
  deliveryId?: string;
  cluster_id?: number;
  title?: string;
}

const INTERACTIVE_LAYER_IDS = [TRUCK_LAYER_ID, CLUSTER_LAYER_ID, POINT_LAYER_ID];

interface FleetMapProps {
  selectedDeliveryId?: string;
  onSelect(deliveryId: string): void;
}

export function FleetMap({ selectedDeliveryId, onSelect }: FleetMapProps): ReactElement {
  const { t } = useLocalization();
  const { data: positions, isError } = useFleetPositions();
  const geometry = useDeliveryGeometry(selectedDeliveryId);
  const [hoverTarget, setHoverTarget] = useState<MapTarget>();

  async function handleClick(event: MapLayerMouseEvent): Promise<void> {
    const target = getMapTarget(event);
    setHoverTarget(target?.title ? target : undefined);
    if (target?.deliveryId) onSelect(target.deliveryId);
    if (target?.cluster_id === undefined) return;
    const zoom = await event.target
      .getSource<GeoJSONSource>(FLEET_SOURCE_ID)
      ?.getClusterExpansionZoom(target.cluster_id);
    event.target.easeTo({ center: target.coordinates, zoom });
  }

  return (
    <div
      className={mergeClasses(
        "relative isolate min-w-0 flex-1",
        selectedDeliveryId && "min-[1180px]:[--map-inset-right:420px]",
      )}
    >
      <DeskMap
        subjectKey={selectedDeliveryId ?? "fleet"}
        subjectCoordinates={
          selectedDeliveryId ? listCoordinates(geometry) : (positions ?? []).map(toCoordinate)
        }
        interactiveLayerIds={INTERACTIVE_LAYER_IDS}
        cursor={hoverTarget && "pointer"}
        onMouseMove={(event) => setHoverTarget(getMapTarget(event))}
        onMouseLeave={() => setHoverTarget(undefined)}
        onClick={handleClick}
      >
        <DeliveryLayers {...geometry} />
        <FleetLayers positions={positions} selectedDeliveryId={selectedDeliveryId} />
        {hoverTarget && (
          <TargetPopup
            target={hoverTarget}
            truck={positions?.find(({ deliveryId }) => deliveryId === hoverTarget.deliveryId)}
          />
        )}
      </DeskMap>
      {isError && (
        <div className="absolute left-3 top-3">
          <Badge tone="warning">{t("map.positionsOutdated")}</Badge>
        </div>
      )}
    </div>
  );
}

/** Empty until the track has loaded too, so that the camera fits the whole delivery in one move. */
function useDeliveryGeometry(deliveryId: string | undefined): DeliveryGeometry {
  const { format } = useLocalization();
  const { data: delivery } = useDelivery(deliveryId);
  const { data: progress } = useProgress(delivery);
  const track = useTrack(deliveryId);
  const points = delivery?.points;
  const namedPoints = useMemo(
    () => points?.map((point) => ({ ...point, name: formatPointName(format, point) })),
    [points, format],
  );
  if (!delivery || !track.isFetched) return {};
  return {
    routeLine: delivery.routeLine,
    trackSegments: track.data?.segments,
    points: namedPoints,
    position: isEnRoute(delivery.status) ? (progress ?? delivery).lastPosition : null,
  };
}

function getMapTarget({ features }: MapLayerMouseEvent): MapTarget | undefined {
  const feature = features?.[0];
  return (
    feature && {
      ...feature.properties,
      coordinates: (feature.geometry as PointGeometry).coordinates as Coordinate,
    }
  );
}

function TargetPopup({ target, truck }: { target: MapTarget; truck?: FleetPosition }): ReactElement | null {
  const localization = useLocalization();
  const nowMs = useNow();
  const title = truck?.title ?? target.title;
  if (!title) return null;
  const [longitude, latitude] = target.coordinates;
  return (
    <Popup
      longitude={longitude}
      latitude={latitude}
      offset={18}
      closeButton={false}
      closeOnClick={false}
      maxWidth="260px"
    >
      <p className="break-words text-sm font-semibold">{title}</p>
      {truck && (
        <>
          <p className="mb-1.5 text-[13px] text-textSecondary">
            {joinDetails(truck.vehiclePlate, formatLastSeen(localization, truck.at, nowMs))}
          </p>
          <StatusBadge status={truck.status} />
        </>
      )}
    </Popup>
  );
}
