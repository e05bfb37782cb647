import { Fragment, type ReactElement } from "react";

import { POINT_APPEARANCE } from "@/common/presentation/appearance";
import type { MapProps } from "@/lib/device/map";
import { getPalette } from "@/theme.config";

import { MapLine } from "./map-line";
import { PointMarker, TruckMarker } from "./map-markers";

const TRACK_GAP_ALPHA = "59";

export function MapFeatures({
  position,
  route,
  track,
  points,
  nextPointId,
  colorScheme,
}: MapProps): ReactElement {
  const palette = getPalette(colorScheme);
  const lines = [
    { coordinates: route.driven, color: palette.textSecondary },
    { coordinates: route.remaining, color: palette.brand },
    ...track.map(({ coordinates, isGap }) => ({
      coordinates,
      color: isGap ? `${palette.brand}${TRACK_GAP_ALPHA}` : palette.brand,
    })),
  ].filter(({ coordinates }) => coordinates.length > 1);
  // On Android, an inserted feature overwrites the one at its index, so each new set of features mounts as a whole.
  const featureSetKey = [lines.length, position !== null, ...points.map(({ id }) => id)].join();

  return (
    <Fragment key={featureSetKey}>
      {lines.map((line, index) => (
        <MapLine key={index} {...line} />
      ))}
      {position && <TruckMarker position={position} />}
      {points.map((point) => (
        <PointMarker
          key={point.id}
          point={point}
          isNext={point.id === nextPointId}
          radiusColor={palette[POINT_APPEARANCE[point.type].tone]}
        />
      ))}
    </Fragment>
  );
}
