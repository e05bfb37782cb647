import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CheckMark } from "@/components/checklist/check-mark";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import type { IconAppearance } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useIsUnplugged, usePermissions } from "@/hooks/use-device-status";
import type { PermissionKind } from "@/lib/device/permissions";

import { usePermissionRequest } from "./use-permission-request";

interface PermissionItem extends IconAppearance {
  kind: PermissionKind;
}

const PERMISSION_ITEMS: readonly PermissionItem[] = [
  { kind: "foregroundLocation", icon: "near-me", tone: "info" },
  { kind: "backgroundLocation", icon: "my-location", tone: "brandText" },
  { kind: "preciseLocation", icon: "place", tone: "info" },
  { kind: "locationServices", icon: "satellite-alt", tone: "info" },
  { kind: "notifications", icon: "notifications", tone: "accent" },
  { kind: "batteryExemption", icon: "battery-saver", tone: "success" },
];

/** The permission that blocks tracking comes first, then the other missing ones, then the granted ones. */
export function PermissionList(): ReactElement {
  const { grants, missingLocationPermission } = usePermissions();
  const isUnplugged = useIsUnplugged();
  const { requestPermission, disclosureSheet } = usePermissionRequest();
  const blockingItem = PERMISSION_ITEMS.find(({ kind }) => kind === missingLocationPermission);
  // The battery exemption is listed only while it is missing, because iOS has no such setting.
  const listedItems = PERMISSION_ITEMS.filter(({ kind }) => kind !== "batteryExemption" || !grants[kind]);
  const otherItems = listedItems
    .filter((item) => item !== blockingItem)
    .sort((first, second) => Number(grants[first.kind]) - Number(grants[second.kind]));
  const isPowerFirst = isUnplugged && !blockingItem;

  return (
    <>
      {blockingItem && (
        <Card isHighlighted className="py-1">
          <PermissionRow item={blockingItem} isGranted={false} isBlocking onFix={requestPermission} />
        </Card>
      )}
      {isPowerFirst && <PowerAdvice isUnplugged />}
      <ListGroup>
        {otherItems.map((item) => (
          <PermissionRow
            key={item.kind}
            item={item}
            isGranted={grants[item.kind]}
            onFix={requestPermission}
          />
        ))}
      </ListGroup>
      {!isPowerFirst && <PowerAdvice isUnplugged={isUnplugged} />}
      {disclosureSheet}
    </>
  );
}

interface PermissionRowProps {
  item: PermissionItem;
  isGranted: boolean;
  isBlocking?: boolean;
  onFix: (kind: PermissionKind) => void;
}

function PermissionRow({ item, isGranted, isBlocking, onFix }: PermissionRowProps): ReactElement {
  const { t } = useTranslation("app");
  const title = t(`permissions.${item.kind}.title`);
  if (isGranted) {
    const detail = t(item.kind === "locationServices" ? "permissions.on" : "permissions.allowed");
    return <ListRow appearance={item} title={title} detail={detail} trailing={<CheckMark isChecked />} />;
  }
  return (
    <ListRow
      appearance={item}
      title={title}
      detail={t(`permissions.${item.kind}.reason`)}
      trailing={
        <Button
          label={t("permissions.fix")}
          accessibilityLabel={`${t("permissions.fix")}: ${title}`}
          variant={isBlocking ? "primary" : "secondary"}
          isCompact
          className="px-3"
          onPress={() => onFix(item.kind)}
        />
      }
    />
  );
}

function PowerAdvice({ isUnplugged }: { isUnplugged: boolean }): ReactElement {
  const { t } = useTranslation("app");
  return (
    <ListGroup>
      <ListRow
        appearance={{ icon: "power", tone: "warning" }}
        title={t(isUnplugged ? "permissions.power.unpluggedTitle" : "permissions.power.title")}
        detail={t(isUnplugged ? "permissions.power.advice" : "permissions.power.connected")}
        trailing={!isUnplugged && <CheckMark isChecked />}
      />
    </ListGroup>
  );
}
