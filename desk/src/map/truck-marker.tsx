import { Marker } from "@vis.gl/react-maplibre";
import type { ReactElement } from "react";

import type { Position } from "@/common/api";

import { HEADING_ARROW_PATH } from "./map-icons";
import { useMapPalette } from "./map-palette";

export type TruckPosition = Pick<Position, "lat" | "lon" | "heading">;

export function TruckMarker({ position }: { position: TruckPosition }): ReactElement {
  const palette = useMapPalette();
  return (
    <Marker
      longitude={position.lon}
      latitude={position.lat}
      rotation={position.heading ?? 0}
      style={{ pointerEvents: "none" }}
    >
      <svg width={52} height={52} viewBox="-26 -26 52 52" display="block" aria-hidden>
        <circle r={26} fill={palette.brand} opacity={0.22} />
        <circle r={14.5} fill={palette.brand} stroke={palette.onScrim} strokeWidth={3} />
        {position.heading === null ? (
          <circle r={4.5} fill={palette.onBrand} />
        ) : (
          <path d={HEADING_ARROW_PATH} transform="scale(0.85) translate(-12 -12.5)" fill={palette.onBrand} />
        )}
      </svg>
    </Marker>
  );
}
