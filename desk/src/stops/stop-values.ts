import { z } from "zod/v3";

import type { PointInput, PointType } from "@/common/api";
import { PointTypeSchema } from "@/common/api/generated/schemas.gen";
import {
  NAME_MAX_LENGTH,
  NOTE_MAX_LENGTH,
  POINT_MAX_RADIUS_M,
  POINT_MIN_RADIUS_M,
} from "@/common/api/input-limits";
import type { LatLon } from "@/desk/src/map/geometry";
import type { MapPoint } from "@/desk/src/map/point-layers";
import type { Localization } from "@/desk/src/preferences/localization";
import { createDateTimeSchema, formatDateTimeInput, parseDateTimeInput } from "@/desk/src/ui/date-time-field";
import { createRequiredTextSchema, createTextSchema } from "@/desk/src/ui/text-schema";

import { formatCoordinates, parseCoordinates } from "./parse-coordinates";

/** A point as its form fields hold it. */
export interface StopValues {
  /** Set for a point that already exists. */
  pointId?: string;
  name: string;
  type: PointType;
  coordinates: string;
  radiusM: number;
  dueAt: string;
  note: string;
}

/** A position with whatever else its source knows: a saved location, an imported waypoint or an existing point. */
export type StopSource = LatLon & Partial<Omit<PointInput, "id">>;

export const EMPTY_STOP: StopValues = {
  name: "",
  type: "task",
  coordinates: "",
  radiusM: 200,
  dueAt: "",
  note: "",
};

export function createStopSchema({ t, format }: Localization): z.ZodType<StopValues> {
  const { integer } = format.numberFormats;
  const radiusMessage = t("stop.radiusRange", {
    min: integer.format(POINT_MIN_RADIUS_M),
    max: integer.format(POINT_MAX_RADIUS_M),
  });
  return z.object({
    pointId: z.string().optional(),
    name: createRequiredTextSchema(format, NAME_MAX_LENGTH),
    type: z.enum(PointTypeSchema.enum),
    coordinates: z.string().refine(parseCoordinates, t("stop.invalidCoordinates")),
    radiusM: z
      .number({ message: radiusMessage })
      .int(radiusMessage)
      .min(POINT_MIN_RADIUS_M, radiusMessage)
      .max(POINT_MAX_RADIUS_M, radiusMessage),
    dueAt: createDateTimeSchema(t),
    note: createTextSchema(format, NOTE_MAX_LENGTH),
  });
}

export function createStopValues(source: StopSource): StopValues {
  return {
    name: source.name ?? "",
    type: source.type ?? EMPTY_STOP.type,
    coordinates: formatCoordinates(source),
    radiusM: source.radiusM ?? EMPTY_STOP.radiusM,
    dueAt: formatDateTimeInput(source.dueAt),
    note: source.note ?? "",
  };
}

export function toPointInput({
  pointId,
  name,
  type,
  coordinates,
  radiusM,
  dueAt,
  note,
}: StopValues): PointInput {
  const position = parseCoordinates(coordinates);
  if (!position) throw new Error(`convert stop "${name}": coordinates "${coordinates}" were not validated`);
  return {
    id: pointId,
    name,
    type,
    ...position,
    radiusM,
    dueAt: parseDateTimeInput(dueAt),
    note: note || null,
  };
}

/** Omits the stops whose coordinates are not valid yet. */
export function toMapPoints(stops: StopValues[]): MapPoint[] {
  return stops.flatMap(({ name, type, coordinates, radiusM }) => {
    const position = parseCoordinates(coordinates);
    return position ? [{ name, type, ...position, radiusM: Math.min(radiusM || 0, POINT_MAX_RADIUS_M) }] : [];
  });
}
