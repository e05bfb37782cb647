import { Layer, Source } from "@vis.gl/react-maplibre";
import type { Feature } from "geojson";
import type { ExpressionSpecification } from "maplibre-gl";
import { type ReactElement, useMemo } from "react";

import type { FleetPosition } from "@/common/api";
import { STATUS_APPEARANCE } from "@/common/presentation/appearance";
import { FONT_FAMILIES } from "@/desk/src/ui/font-families";

import { createFeature, createFeatureCollection, toCoordinate } from "./geometry";
import { type Palette, useMapPalette } from "./map-palette";

export const FLEET_SOURCE_ID = "kilopost-fleet";
export const TRUCK_LAYER_ID = "kilopost-trucks";
export const CLUSTER_LAYER_ID = "kilopost-truck-clusters";

const IS_CLUSTER: ExpressionSpecification = ["has", "point_count"];

interface FleetLayersProps {
  positions: readonly FleetPosition[] | undefined;
  /** Omitted here, because it has a marker of its own. */
  selectedDeliveryId?: string;
}

/** Every active truck with its heading and status. A cluster that hides a problem has a red ring. */
export function FleetLayers({ positions, selectedDeliveryId }: FleetLayersProps): ReactElement {
  const palette = useMapPalette();
  const trucks = useMemo(() => {
    const otherPositions = (positions ?? []).filter(({ deliveryId }) => deliveryId !== selectedDeliveryId);
    return createFeatureCollection(otherPositions.map((position) => createTruckFeature(position, palette)));
  }, [positions, selectedDeliveryId, palette]);

  return (
    <Source
      id={FLEET_SOURCE_ID}
      type="geojson"
      data={trucks}
      cluster
      clusterRadius={36}
      clusterProperties={{ hasProblem: ["any", ["get", "hasProblem"]] }}
    >
      <Layer
        id={CLUSTER_LAYER_ID}
        type="circle"
        filter={IS_CLUSTER}
        paint={{
          "circle-color": palette.text,
          "circle-radius": ["step", ["get", "point_count"], 12, 10, 14, 100, 17],
          "circle-stroke-color": ["case", ["get", "hasProblem"], palette.danger, palette.surface],
          "circle-stroke-width": ["case", ["get", "hasProblem"], 4, 2],
        }}
      />
      <Layer
        id="kilopost-truck-cluster-counts"
        type="symbol"
        filter={IS_CLUSTER}
        layout={{
          "text-field": ["get", "point_count"],
          "text-font": FONT_FAMILIES,
          "text-size": 12,
          "text-allow-overlap": true,
        }}
        paint={{ "text-color": palette.surface, "text-halo-color": palette.surface, "text-halo-width": 0.25 }}
      />
      <Layer
        id={TRUCK_LAYER_ID}
        type="circle"
        filter={["!", IS_CLUSTER]}
        paint={{
          "circle-color": ["get", "color"],
          "circle-radius": 10.5,
          "circle-stroke-color": palette.surface,
          "circle-stroke-width": 2,
        }}
      />
      <Layer
        id="kilopost-truck-icons"
        type="symbol"
        filter={["!", IS_CLUSTER]}
        layout={{
          "icon-image": ["get", "icon"],
          "icon-rotate": ["get", "rotation"],
          "icon-size": 0.66,
          "icon-allow-overlap": true,
        }}
        paint={{ "icon-color": palette.surface }}
      />
    </Source>
  );
}

function createTruckFeature(position: FleetPosition, palette: Palette): Feature {
  const { deliveryId, status, heading } = position;
  const hasProblem = position.hasOpenProblem || status === "PROBLEM";
  const icon = hasProblem ? "kilopost-exclamation" : selectMovementIcon(position);
  return createFeature(
    { type: "Point", coordinates: toCoordinate(position) },
    {
      deliveryId,
      hasProblem,
      icon,
      rotation: icon === "kilopost-heading" ? heading : 0,
      color: palette[hasProblem ? "danger" : STATUS_APPEARANCE[status].tone],
    },
  );
}

function selectMovementIcon({ status, heading }: FleetPosition): string {
  if (status === "STOPPED") return "kilopost-pause";
  return heading === null ? "kilopost-dot" : "kilopost-heading";
}
