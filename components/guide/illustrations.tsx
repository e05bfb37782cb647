import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { Bubble, BubbleText } from "@/components/chat/bubble";
import { CheckMark } from "@/components/checklist/check-mark";
import { StatusChip } from "@/components/status/status-chip";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsShortWindow } from "@/hooks/use-is-short-window";

const EXAMPLE_CODE = "AB34 CD56";
const EXAMPLE_ITEMS = [
  { key: "tyres", isDone: true },
  { key: "documents", isDone: true },
  { key: "load", isDone: false },
] as const;

export function CodeIllustration(): ReactElement {
  const { t } = useTranslation("app");
  return (
    <>
      <RingedIcon icon="qr-code-2" isOptional />
      <Bubble isOwn={false} className="border border-border bg-surface">
        <BubbleText isOwn={false} text={t("guide.code.example", { code: EXAMPLE_CODE })} />
      </Bubble>
      <Card className="items-center border-2 border-brand py-5">
        <Text variant="title" className="tracking-[4px]">
          {EXAMPLE_CODE}
        </Text>
      </Card>
    </>
  );
}

export function ChecklistIllustration(): ReactElement {
  const { t } = useTranslation("app");
  return (
    <>
      <RingedIcon icon="checklist" isOptional />
      {EXAMPLE_ITEMS.map(({ key, isDone }) => (
        <Card key={key} isHighlighted={!isDone} className="flex-row items-center gap-3 py-3">
          <CheckMark isChecked={isDone} />
          <Text variant="label" className="flex-1">
            {t(`guide.checklist.${key}`)}
          </Text>
          {!isDone && <Icon name="photo-camera" color="brandText" />}
        </Card>
      ))}
    </>
  );
}

export function PowerIllustration(): ReactElement {
  const { t } = useTranslation("app");
  return (
    <>
      <View className="-mx-4 justify-center">
        <View className="absolute left-0 right-0 h-1.5 flex-row">
          <View className="flex-1 bg-textSecondary" />
          <View className="flex-1 bg-brand" />
        </View>
        <RingedIcon icon="local-shipping" />
      </View>
      <Banner icon="power" tone="warning" title={t("trip.powerTitle")} message={t("trip.powerMessage")} />
    </>
  );
}

export function StatusIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RingedIcon icon="forum" isOptional />
      <Bubble isOwn={false} className="border border-border bg-surface">
        <BubbleText isOwn={false} text={t("phrase.all_well")} />
      </Bubble>
      <Bubble isOwn>
        <BubbleText isOwn text={t("phrase.traffic_jam")} />
      </Bubble>
      <View className="items-center pt-1">
        <StatusChip status="DELAYED" />
      </View>
    </>
  );
}

/** An optional one is left out on a short screen, where the rest of the illustration needs the room. */
function RingedIcon({ icon, isOptional }: { icon: IconName; isOptional?: boolean }): ReactElement | null {
  const isShortWindow = useIsShortWindow();
  if (isOptional && isShortWindow) return null;
  return (
    <View className={mergeClasses("self-center rounded-full bg-brand/10 p-4", !isShortWindow && "my-3 p-6")}>
      <View className="rounded-full bg-brand/20 p-4">
        <View className="rounded-full bg-brand p-5">
          <Icon name={icon} color="onBrand" size={isShortWindow ? 36 : 48} />
        </View>
      </View>
    </View>
  );
}
