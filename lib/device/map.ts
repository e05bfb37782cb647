import type { Coordinate, Point, TrackSegment } from "@/common/api";

export interface MapPosition {
  lat: number;
  lon: number;
  heading: number | null;
}

export type MapPoint = Pick<Point, "id" | "name" | "type" | "state" | "lat" | "lon" | "radiusM">;

/** The planned route, split at the truck. */
export interface MapRoute {
  driven: Coordinate[];
  remaining: Coordinate[];
}

/**
 * `follow` keeps `position` centred, and acts as `fit` while there is none. `fit` shows all of the track, route and
 * points. `free` leaves the camera where the user put it.
 */
export type MapCameraMode = "follow" | "fit" | "free";

/** The map fills its parent. */
export interface MapProps {
  position: MapPosition | null;
  route: MapRoute;
  track: TrackSegment[];
  points: MapPoint[];
  nextPointId: string | null;
  cameraMode: MapCameraMode;
  /** Called when the user moves the map. Without it, the map ignores gestures. */
  onDrag?: () => void;
  colorScheme: "light" | "dark";
  /** The margins, in dp, that other views cover. */
  edgePadding: { top: number; right: number; bottom: number; left: number };
  accessibilityLabel: string;
}
