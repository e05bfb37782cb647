import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { MapProps } from "@/lib/device/map";

export function BlankMap({ edgePadding }: Pick<MapProps, "edgePadding">): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className="absolute inset-0 items-center justify-center gap-1 bg-mapLand px-4"
      style={{ paddingTop: edgePadding.top, paddingBottom: edgePadding.bottom }}
    >
      <Icon name="map" color="textSecondary" size={32} />
      <Text variant="secondary">{t("mapUnavailable")}</Text>
    </View>
  );
}
