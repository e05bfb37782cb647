import { memo, type ReactElement } from "react";
import { type LatLng, Polyline } from "react-native-maps";

import type { Coordinate } from "@/common/api";

interface MapLineProps {
  coordinates: Coordinate[];
  color: string;
}

const LINE_WIDTH = 5;

export function convertCoordinate([longitude, latitude]: Coordinate): LatLng {
  return { latitude, longitude };
}

export const MapLine = memo(function MapLine({ coordinates, color }: MapLineProps): ReactElement {
  return (
    <Polyline coordinates={coordinates.map(convertCoordinate)} strokeColor={color} strokeWidth={LINE_WIDTH} />
  );
});
