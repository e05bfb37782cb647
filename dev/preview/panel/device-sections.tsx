import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { createJoinLink, isValidDeliveryCode, normalizeDeliveryCode } from "@/common/delivery/delivery-code";
import type { PhotoSubject } from "@/dev/seed/photo-drawings";
import { SAMPLE_DELIVERIES } from "@/dev/seed/sample-deliveries";
import type { BatteryState } from "@/lib/device/battery";
import type { PermissionKind } from "@/lib/device/permissions";

import type { PreviewHandle } from "../preview-handle";
import { Checkbox, ChoiceButtons, PanelButton, Section } from "./controls";

const LOW_BATTERY_PERCENT = 9;
const NORMAL_BATTERY_PERCENT = 80;

const PERMISSION_OPTIONS: Record<string, PermissionKind> = {
  Location: "foregroundLocation",
  "Location: always": "backgroundLocation",
  "Precise location": "preciseLocation",
  "Location services": "locationServices",
  Notifications: "notifications",
  "Battery exemption": "batteryExemption",
};

const SUBJECT_OPTIONS: Record<string, PhotoSubject> = {
  Document: "document",
  Cargo: "cargo",
  "Flat tyre": "tyre",
};

export function PhoneSection({ preview: { device, services } }: { preview: PreviewHandle }): ReactElement {
  const isOnline = useStore(services.store, (state) => state.isOnline);
  const isForeground = useStore(services.store, (state) => state.isForeground);
  const [battery, setBattery] = useState(device.battery.state);

  function changeBattery(changes: Partial<BatteryState>): void {
    device.battery.setState(changes);
    setBattery(device.battery.state);
  }

  return (
    <Section title="Phone">
      <Checkbox
        label="Online"
        isChecked={isOnline}
        onChange={(isChecked) => device.network.setOnline(isChecked)}
      />
      <Checkbox
        label="App in foreground"
        isChecked={isForeground}
        onChange={(isChecked) => device.appState.setForeground(isChecked)}
      />
      <Checkbox
        label="Charging"
        isChecked={battery.charging === true}
        onChange={(charging) => changeBattery({ charging })}
      />
      <Checkbox
        label={`Battery at ${LOW_BATTERY_PERCENT}%`}
        isChecked={battery.batteryPercent === LOW_BATTERY_PERCENT}
        onChange={(isLow) =>
          changeBattery({ batteryPercent: isLow ? LOW_BATTERY_PERCENT : NORMAL_BATTERY_PERCENT })
        }
      />
    </Section>
  );
}

export function PermissionSection({ preview }: { preview: PreviewHandle }): ReactElement {
  const grants = useStore(preview.services.store, (state) => state.grants);
  return (
    <Section title="Permissions">
      {Object.entries(PERMISSION_OPTIONS).map(([label, kind]) => (
        <Checkbox
          key={kind}
          label={label}
          isChecked={grants[kind]}
          onChange={(isGranted) => preview.setGrants({ [kind]: isGranted })}
        />
      ))}
    </Section>
  );
}

export function CameraSection({ preview }: { preview: PreviewHandle }): ReactElement {
  const [subject, setSubject] = useState<PhotoSubject>("document");

  function changeSubject(nextSubject: PhotoSubject): void {
    preview.setCamera({ subject: nextSubject });
    setSubject(nextSubject);
  }

  return (
    <Section title="Camera subject">
      <ChoiceButtons options={SUBJECT_OPTIONS} value={subject} onChange={changeSubject} />
    </Section>
  );
}

export function JoinLinkSection({ preview }: { preview: PreviewHandle }): ReactElement {
  const [code, setCode] = useState(SAMPLE_DELIVERIES.durenAntwerp.code);
  const link = createJoinLink(normalizeDeliveryCode(code));
  const isDisabled = !isValidDeliveryCode(code);
  return (
    <Section title="Join link" hint="To scan, first open the scanner in the app.">
      <input
        aria-label="Code of the join link"
        value={code}
        onChange={(event) => setCode(event.target.value)}
        className="h-9 w-28 rounded-[10px] border border-border bg-background px-2.5 uppercase focus:border-brand"
      />
      <PanelButton label="Scan" isDisabled={isDisabled} onClick={() => preview.scanQrCode(link)} />
      <PanelButton
        label="Open"
        isDisabled={isDisabled}
        onClick={() => preview.device.links.receiveLink(link)}
      />
    </Section>
  );
}
