import type { MapStyleElement } from "react-native-maps";

import { type ColorScheme, getPalette } from "@/theme.config";

/** Shops and transit lines would compete with the delivery's own points. */
const HIDDEN_FEATURES: MapStyleElement[] = [
  { featureType: "poi", stylers: [{ visibility: "off" }] },
  { featureType: "transit", stylers: [{ visibility: "off" }] },
];

function createDarkStyle(): MapStyleElement[] {
  const palette = getPalette("dark");
  return [
    { elementType: "geometry", stylers: [{ color: palette.mapLand }] },
    { elementType: "labels.text.fill", stylers: [{ color: palette.textSecondary }] },
    { elementType: "labels.text.stroke", stylers: [{ color: palette.mapLand }] },
    {
      featureType: "administrative",
      elementType: "geometry.stroke",
      stylers: [{ color: palette.mapBorder }],
    },
    { featureType: "road", elementType: "geometry", stylers: [{ color: palette.fill }] },
    { featureType: "road.highway", elementType: "geometry.fill", stylers: [{ color: palette.mapBorder }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: palette.mapWater }] },
  ];
}

export const MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: HIDDEN_FEATURES,
  dark: [...createDarkStyle(), ...HIDDEN_FEATURES],
};
