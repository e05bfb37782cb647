import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatAge } from "@/common/format/times";
import { usePermissionRequest } from "@/components/permissions/use-permission-request";
import { ActionBanner, Banner, ErrorBanner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ValueRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useAppServices } from "@/hooks/app-context";
import { useAction } from "@/hooks/use-action";
import { usePermissions } from "@/hooks/use-device-status";
import { useFormatContext } from "@/hooks/use-settings";
import type { TrackingHealth } from "@/lib/tracking/tracking-health";

import { getHealthAppearance } from "./describe-health";

interface HealthSheetProps {
  health: TrackingHealth;
  onClose: () => void;
}

export function HealthSheet({ health, onClose }: HealthSheetProps): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const { sync } = useAppServices();
  const { grants } = usePermissions();
  const { requestPermission } = usePermissionRequest();
  const send = useAction(() => sync.sendNow());
  const { lastSentAtMs, nowMs, queuedCount, queuedFixCount, queuedCommandCount, queuedPhotoCount } = health;
  const { integer } = format.numberFormats;
  const explanation = health.cause ?? (health.level === "ok" ? "working" : "no_connection");

  return (
    <Sheet
      appearance={getHealthAppearance(health)}
      title={t(`health.${explanation}.title`)}
      message={t(`health.${explanation}.message`)}
      onClose={onClose}
      footer={
        <>
          {send.isSuccess && queuedCount === 0 && (
            <Banner icon="check-circle" tone="success" title={t("health.sendSucceeded")} />
          )}
          {send.isSuccess && queuedCount > 0 && health.cause === "no_connection" && (
            <ErrorBanner title={t("health.sendFailed")} />
          )}
          <Button
            label={t("health.sendNow")}
            icon="cloud-upload"
            isBusy={send.isPending}
            onPress={send.mutate}
          />
        </>
      }
    >
      <ListGroup>
        <ValueRow
          label={t("health.lastPosition")}
          value={lastSentAtMs === null ? t("health.notYet") : formatAge(format, lastSentAtMs, nowMs)}
        />
        <ValueRow label={t("health.queuedFixes")} value={integer.format(queuedFixCount)} />
        {queuedCommandCount > 0 && (
          <ValueRow label={t("health.queuedCommands")} value={integer.format(queuedCommandCount)} />
        )}
        {queuedPhotoCount > 0 && (
          <ValueRow label={t("health.queuedPhotos")} value={integer.format(queuedPhotoCount)} />
        )}
      </ListGroup>
      {!grants.batteryExemption && (
        <ActionBanner
          icon="battery-saver"
          tone="warning"
          title={t("permissions.batteryExemption.title")}
          message={t("permissions.batteryExemption.reason")}
          actionLabel={t("permissions.fix")}
          onPress={() => requestPermission("batteryExemption")}
        />
      )}
    </Sheet>
  );
}
