import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useFormatContext } from "@/hooks/use-settings";
import { useTrackingHealth } from "@/hooks/use-trip";

import { formatHealthLine, getHealthAppearance } from "./describe-health";
import { HealthSheet } from "./health-sheet";

export function HealthLine(): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const health = useTrackingHealth();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, tone } = getHealthAppearance(health);
  const isHealthy = health.level === "ok";
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsSheetOpen(true)}
        className="min-h-12 flex-row items-center gap-2 py-1 pl-4 pr-3 active:opacity-60"
      >
        <Icon name={icon} color={tone} size={20} />
        <Text
          variant={isHealthy ? "secondary" : "secondaryLabel"}
          tone={isHealthy ? undefined : tone}
          numberOfLines={2}
          className="flex-1"
        >
          {formatHealthLine(t, format, health)}
        </Text>
        <Icon name="chevron-right" color="textSecondary" size={20} />
      </Pressable>
      {isSheetOpen && <HealthSheet health={health} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
