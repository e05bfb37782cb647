import type { ReactElement } from "react";
import { MdCheckCircle, MdDelete, MdRoute, MdUploadFile } from "react-icons/md";

import { POINTS_MAX_COUNT } from "@/common/api/input-limits";
import { joinDetails } from "@/common/format/join-details";
import { formatDistance } from "@/common/format/measurements";
import { POINT_APPEARANCE } from "@/common/presentation/appearance";
import { formatPointName } from "@/common/presentation/describe-point";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { ROUTE_FILE_MAX_MB } from "@/desk/src/route-import/route-file-error";
import { Badge } from "@/desk/src/ui/badge";
import { IconButton } from "@/desk/src/ui/button";
import { IconTile } from "@/desk/src/ui/icon-tile";
import { ErrorNotice, Notice } from "@/desk/src/ui/notice";
import { SHARED_ICONS } from "@/desk/src/ui/shared-icons";

import { EditorSection } from "./editor-section";
import type { RoutePlan } from "./use-route-plan";

interface RouteSectionProps {
  routePlan: RoutePlan;
  onRemove(): void;
}

export function RouteSection({ routePlan, onRemove }: RouteSectionProps): ReactElement {
  const { t } = useLocalization();
  return (
    <EditorSection title={t("route.title")} description={t("route.description")}>
      {routePlan.routeLine?.length ? (
        <RouteCard routePlan={routePlan} onRemove={onRemove} />
      ) : (
        <button
          type="button"
          className="flex w-full items-center gap-3 rounded-button border border-dashed border-mapBorder p-3 text-left transition hover:border-brand hover:bg-brand/7"
          onClick={routePlan.dropzone.open}
        >
          <IconTile icon={MdUploadFile} tone="brandText" />
          <span>
            <span className="block font-semibold">{t("route.chooseFile")}</span>
            <span className="text-[13px] text-textSecondary">
              {t("route.formats", { megabytes: ROUTE_FILE_MAX_MB })}
            </span>
          </span>
        </button>
      )}
      <ImportOutcome routePlan={routePlan} />
    </EditorSection>
  );
}

function RouteCard({
  routePlan: { routeLine, preview, dropzone },
  onRemove,
}: RouteSectionProps): ReactElement {
  const { t, format } = useLocalization();
  return (
    <div className="space-y-3 rounded-button border p-3">
      <div className="flex items-center gap-1">
        <IconTile icon={MdRoute} tone="brandText" />
        <div className="ml-2 flex-1">
          <p className="font-semibold">
            {preview.data ? formatDistance(format, preview.data.lengthKm) : t("route.title")}
          </p>
          <p className="text-[13px] text-textSecondary">
            {joinDetails(
              t("route.vertexCount", { count: routeLine?.length ?? 0 }),
              preview.data?.points.length === 0 && t("route.noGeneratedPoints"),
            )}
          </p>
        </div>
        <IconButton
          size="small"
          variant="ghost"
          icon={MdUploadFile}
          label={t("route.replace")}
          onClick={dropzone.open}
        />
        <IconButton
          size="small"
          variant="ghost"
          icon={MdDelete}
          label={t("route.remove")}
          onClick={onRemove}
        />
      </div>
      <ErrorNotice error={preview.error} />
      <ul aria-label={t("route.generatedPoints")} className="flex flex-wrap gap-1.5 empty:hidden">
        {preview.data?.points.map((point, index) => (
          <li key={index} className="flex">
            <Badge
              tone={POINT_APPEARANCE[point.type].tone}
              icon={SHARED_ICONS[POINT_APPEARANCE[point.type].icon]}
            >
              {formatPointName(format, point)}
            </Badge>
          </li>
        ))}
      </ul>
    </div>
  );
}

function ImportOutcome({ routePlan }: { routePlan: RoutePlan }): ReactElement | null {
  const { t } = useLocalization();
  const { fileName, result, error } = routePlan.lastImport;
  if (error) {
    const cause = t(`route.error.${error.code}`, {
      value: error.value,
      megabytes: ROUTE_FILE_MAX_MB,
      max: POINTS_MAX_COUNT,
    });
    return <Notice tone="danger">{`${fileName}: ${cause}`}</Notice>;
  }
  if (result?.routeLine.length !== 0) return null;
  return <Notice tone="success" icon={MdCheckCircle}>{`${fileName}: ${t("route.onlyStops")}`}</Notice>;
}
