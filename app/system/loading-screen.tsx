import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BrandMark } from "@/components/ui/brand-mark";

/** Continues the splash screen while the stored state loads. */
export function LoadingScreen(): ReactElement {
  const { t } = useTranslation("app");
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("general.loading")}
      className="flex-1 items-center justify-center bg-background"
    >
      <BrandMark size={96} />
    </View>
  );
}
