import { memo, type ReactElement } from "react";
import { Platform } from "react-native";
import { Circle, type MapMarkerProps, Marker } from "react-native-maps";

import { isOperatorPoint } from "@/common/delivery/points";
import type { MapPoint, MapPosition } from "@/lib/device/map";

/** Images, because the map redraws a marker made of views on every frame or risks leaving it blank. */
const MARKER_IMAGES = {
  truck: require("@/assets/map/truck.png"),
  truckWithHeading: require("@/assets/map/truck-with-heading.png"),
  point: require("@/assets/map/point.png"),
  nextPoint: require("@/assets/map/next-point.png"),
  donePoint: require("@/assets/map/done-point.png"),
  generatedPoint: require("@/assets/map/generated-point.png"),
};

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const RADIUS_FILL_ALPHA = "1F";

/** On iOS, `image` becomes a view that is redrawn on every frame. Android has no `icon`. */
function createImageProps(image: number): Pick<MapMarkerProps, "icon" | "image"> {
  return Platform.OS === "ios" ? { icon: image } : { image };
}

function selectPointImage(point: MapPoint, isNext: boolean): number {
  if (!isOperatorPoint(point)) return MARKER_IMAGES.generatedPoint;
  if (point.state === "done") return MARKER_IMAGES.donePoint;
  return isNext ? MARKER_IMAGES.nextPoint : MARKER_IMAGES.point;
}

interface PointMarkerProps {
  point: MapPoint;
  isNext: boolean;
  radiusColor: string;
}

export const PointMarker = memo(function PointMarker({
  point,
  isNext,
  radiusColor,
}: PointMarkerProps): ReactElement {
  const center = { latitude: point.lat, longitude: point.lon };
  return (
    <>
      <Circle
        center={center}
        radius={point.radiusM}
        fillColor={`${radiusColor}${RADIUS_FILL_ALPHA}`}
        strokeColor={radiusColor}
        strokeWidth={1}
      />
      <Marker
        coordinate={center}
        title={point.name}
        {...createImageProps(selectPointImage(point, isNext))}
        anchor={CENTER_ANCHOR}
        zIndex={isNext ? 1 : 0}
      />
    </>
  );
});

export function TruckMarker({ position }: { position: MapPosition }): ReactElement {
  return (
    <Marker
      coordinate={{ latitude: position.lat, longitude: position.lon }}
      {...createImageProps(position.heading === null ? MARKER_IMAGES.truck : MARKER_IMAGES.truckWithHeading)}
      anchor={CENTER_ANCHOR}
      rotation={position.heading ?? 0}
      flat
      zIndex={2}
    />
  );
}
