import { type ReactElement, useEffect, useState } from "react";
import { MdSensors, MdSensorsOff } from "react-icons/md";

import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { Badge } from "@/desk/src/ui/badge";

const BADGE_APPEARANCE = {
  live: { tone: "success", icon: MdSensors },
  connecting: { tone: "textSecondary", icon: MdSensors },
  lost: { tone: "warning", icon: MdSensorsOff },
} as const;

type ConnectionState = keyof typeof BADGE_APPEARANCE;

/** Longer than the reconnection that follows each access token's expiry. */
const GRACE_PERIOD_MS = 4_000;

export function useConnectionState(isConnected: boolean): ConnectionState {
  const [isLost, setIsLost] = useState(false);
  useEffect(() => {
    if (isConnected) return;
    const timer = setTimeout(() => setIsLost(true), GRACE_PERIOD_MS);
    return () => {
      clearTimeout(timer);
      setIsLost(false);
    };
  }, [isConnected]);
  if (isConnected) return "live";
  return isLost ? "lost" : "connecting";
}

export function ConnectionBadge({ state }: { state: ConnectionState }): ReactElement {
  const { t } = useLocalization();
  return <Badge {...BADGE_APPEARANCE[state]}>{t(`connection.${state}`)}</Badge>;
}
