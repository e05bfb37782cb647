import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PastDeliveryList } from "@/components/settings/past-delivery-list";
import { Screen } from "@/components/ui/screen";
import { NavigationBar, ScreenTitle } from "@/components/ui/screen-header";

export function PastDeliveriesScreen(): ReactElement {
  const { t } = useTranslation("app");
  return (
    <Screen>
      <NavigationBar />
      <View className="px-4 pb-3">
        <ScreenTitle title={t("pastDeliveries.title")} subtitle={t("pastDeliveries.subtitle")} />
      </View>
      <PastDeliveryList />
    </Screen>
  );
}
