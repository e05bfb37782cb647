import { type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { PROVIDER_GOOGLE } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import type { MapProps } from "@/lib/device/map";

import { MAP_STYLES } from "./google-map-style";
import { listContentCoordinates } from "./map-content";
import { MapFeatures } from "./map-features";
import { convertCoordinate } from "./map-line";

const FOLLOW_ZOOM = 10;
/** Fitting a single point would otherwise zoom in to a few metres. */
const MAX_ZOOM = 17;
const FIT_PADDING = { top: 24, right: 24, bottom: 24, left: 24 };

export function GoogleMap(props: MapProps): ReactElement {
  const { position, route, track, points, cameraMode, colorScheme, onDrag } = props;
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [isMapCreated, setIsMapCreated] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  // On Android, padding or a camera move throws before the native map exists and has a size.
  const isReady = isMapCreated && hasLayout;

  useEffect(() => {
    const map = mapRef.current;
    if (!map || !isReady || cameraMode === "free") return;
    if (cameraMode === "follow" && position) {
      const camera = { center: convertCoordinate([position.lon, position.lat]), zoom: FOLLOW_ZOOM };
      if (isMotionReduced) map.setCamera(camera);
      else map.animateCamera(camera);
      return;
    }
    const coordinates = listContentCoordinates({ position, route, track, points }).map(convertCoordinate);
    if (coordinates.length > 0)
      map.fitToCoordinates(coordinates, { edgePadding: FIT_PADDING, animated: false });
  }, [isReady, cameraMode, isMotionReduced, position, route, track, points]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel}
      customMapStyle={MAP_STYLES[colorScheme]}
      // Android reads this only at creation, so MAP_STYLES alone follows the scheme.
      userInterfaceStyle="light"
      mapPadding={isReady ? props.edgePadding : undefined}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={Boolean(onDrag)}
      zoomEnabled={Boolean(onDrag)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapCreated(true)}
      onLayout={({ nativeEvent }) => setHasLayout((hadLayout) => hadLayout || nativeEvent.layout.height > 0)}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onDrag?.()}
    >
      {isReady && <MapFeatures {...props} />}
    </MapView>
  );
}
