import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { POINT_APPEARANCE } from "@/common/presentation/appearance";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { NavigationBar, ScreenTitle } from "@/components/ui/screen-header";
import { ScrollScreen } from "@/components/ui/scroll-screen";

export function DataCreditsScreen(): ReactElement {
  const { t } = useTranslation("app");
  return (
    <ScrollScreen header={<NavigationBar />}>
      <ScreenTitle title={t("credits.title")} subtitle={t("credits.subtitle")} />
      <ListGroup>
        <ListRow
          appearance={{ icon: "cloud", tone: "info" }}
          title="Open-Meteo.com"
          detail={t("credits.weather")}
        />
        <ListRow appearance={POINT_APPEARANCE.city} title="GeoNames.org" detail={t("credits.cities")} />
        <ListRow appearance={POINT_APPEARANCE.border} title="Natural Earth" detail={t("credits.borders")} />
        <ListRow
          appearance={{ icon: "map", tone: "success" }}
          title="Google Maps"
          detail={t("credits.map")}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
