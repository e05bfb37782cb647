import type { Point, Position } from "@/common/api";
import { GEOFENCE_MAX_SEGMENT_MS, GEOFENCE_REARM_FACTOR } from "@/constants/alerts";
import { calculateDistanceM, projectOntoSegment } from "@/lib/geo/geometry";

export interface GeofenceTransition {
  type: "entry" | "exit";
  point: Point;
  position: Position;
}

interface GeofenceInput {
  points: Point[];
  enteredPointIds: string[];
  /** The position before `positions`. */
  previousPosition: Position | null;
  positions: Position[];
}

interface GeofenceResult {
  transitions: GeofenceTransition[];
  enteredPointIds: string[];
}

/**
 * An entry is tested on the segment between two positions, because a truck can cross a small radius between them.
 * An exit needs twice the radius, so that jitter on the edge causes no second entry.
 */
export function evaluateGeofences(input: GeofenceInput): GeofenceResult {
  const enteredPointIds = new Set(input.enteredPointIds);
  const transitions: GeofenceTransition[] = [];
  let { previousPosition } = input;
  for (const position of input.positions) {
    const segmentStart = selectSegmentStart(previousPosition, position);
    for (const point of input.points) {
      const touchesRadius = projectOntoSegment(point, segmentStart, position).distanceM <= point.radiusM;
      if (touchesRadius && !enteredPointIds.has(point.id)) {
        enteredPointIds.add(point.id);
        transitions.push({ type: "entry", point, position });
      }
      if (enteredPointIds.has(point.id) && isBeyondRearmDistance(point, position)) {
        enteredPointIds.delete(point.id);
        transitions.push({ type: "exit", point, position });
      }
    }
    previousPosition = position;
  }
  return { transitions, enteredPointIds: [...enteredPointIds] };
}

function selectSegmentStart(previous: Position | null, current: Position): Position {
  if (!previous) return current;
  return Date.parse(current.at) - Date.parse(previous.at) <= GEOFENCE_MAX_SEGMENT_MS ? previous : current;
}

function isBeyondRearmDistance(point: Point, position: Position): boolean {
  return calculateDistanceM(point, position) > point.radiusM * GEOFENCE_REARM_FACTOR;
}
