import { useQuery } from "@tanstack/react-query";
import { useMap } from "@vis.gl/react-maplibre";
import workerUrl from "maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url";
import { type ReactElement, useState, useSyncExternalStore } from "react";
import { MdAdd, MdMap, MdRemove, MdZoomOutMap } from "react-icons/md";

import type { Coordinate } from "@/common/api";
import { publicConfigQuery } from "@/desk/src/api/public-client";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { IconButton } from "@/desk/src/ui/button";
import { EmptyState } from "@/desk/src/ui/empty-state";

import { BaseMap, type BaseMapProps } from "./base-map";
import { MapCamera } from "./map-camera";

const MAP_ASSETS = {
  workerUrl,
  tileUrl: `${location.origin}${import.meta.env.BASE_URL}base-map/{z}/{x}/{y}.pbf`,
};
/** Shows enough cities around a single position to tell where it is. */
const REGION_ZOOM = 6;
const darkSchemeQuery = matchMedia("(prefers-color-scheme: dark)");

interface DeskMapProps extends Omit<BaseMapProps, "assets" | "colorScheme"> {
  /** What the camera fits whenever `subjectKey` changes. */
  subjectCoordinates: readonly Coordinate[];
  subjectKey: string;
}

/** The base map with this installation's style, the system's colour scheme and zoom buttons. */
export function DeskMap({ subjectCoordinates, subjectKey, children, ...props }: DeskMapProps): ReactElement {
  const { t } = useLocalization();
  const config = useQuery(publicConfigQuery);
  const isDark = useSyncExternalStore(subscribeToColorScheme, () => darkSchemeQuery.matches);
  const [failure, setFailure] = useState<"renderer" | "style">();
  const [fitRequestCount, setFitRequestCount] = useState(0);
  const [drawnSceneKey, setDrawnSceneKey] = useState<string>();
  const sceneKey = [subjectKey, subjectCoordinates.length > 0, isDark].join();

  const handleError: BaseMapProps["onError"] = ({ target: map, error }) => {
    console.error(error);
    if (!map) setFailure("renderer");
    else if (!map.getStyle()) setFailure("style");
  };

  if (failure === "renderer") {
    return (
      <div className="flex size-full bg-background">
        <EmptyState
          icon={MdMap}
          title={t("map.unavailableTitle")}
          description={t("map.unavailableDescription")}
        />
      </div>
    );
  }
  return (
    <div className="size-full bg-mapLand" aria-busy={drawnSceneKey !== sceneKey}>
      {config.isFetched && (
        <BaseMap
          assets={MAP_ASSETS}
          colorScheme={isDark ? "dark" : "light"}
          styleUrl={failure ? null : config.data?.mapStyleUrl}
          locale={{ "Map.Title": t("map.title"), "AttributionControl.ToggleAttribution": t("map.credits") }}
          onError={handleError}
          onIdle={() => setDrawnSceneKey(sceneKey)}
          {...props}
        >
          {children}
          <MapCamera
            maxZoom={subjectCoordinates.length === 1 ? REGION_ZOOM : undefined}
            coordinates={subjectCoordinates}
            subjectKey={`${subjectKey}:${fitRequestCount}`}
          />
          <ZoomButtons
            canFit={subjectCoordinates.length > 0}
            onFit={() => setFitRequestCount(fitRequestCount + 1)}
          />
        </BaseMap>
      )}
    </div>
  );
}

function ZoomButtons({ canFit, onFit }: { canFit: boolean; onFit(): void }): ReactElement {
  const { t } = useLocalization();
  const map = useMap().current;
  return (
    <div className="absolute right-3 top-3 z-10 mr-[--map-inset-right] flex flex-col rounded-xl border bg-surface p-0.5 shadow-sm [@media(pointer:coarse)]:*:size-11">
      <IconButton
        size="small"
        variant="ghost"
        icon={MdAdd}
        label={t("map.zoomIn")}
        onClick={() => map?.zoomIn()}
      />
      <IconButton
        size="small"
        variant="ghost"
        icon={MdRemove}
        label={t("map.zoomOut")}
        onClick={() => map?.zoomOut()}
      />
      {canFit && (
        <IconButton size="small" variant="ghost" icon={MdZoomOutMap} label={t("map.fit")} onClick={onFit} />
      )}
    </div>
  );
}

function subscribeToColorScheme(onChange: () => void): () => void {
  darkSchemeQuery.addEventListener("change", onChange);
  return () => darkSchemeQuery.removeEventListener("change", onChange);
}
