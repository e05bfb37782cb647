import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { Guide } from "@/components/guide/guide";
import { useSettingsUpdate } from "@/components/settings/use-settings-update";

export function GuideScreen(): ReactElement {
  const { t } = useTranslation("app");
  const updateSettings = useSettingsUpdate();
  return <Guide finishLabel={t("guide.finish")} onFinish={() => updateSettings({ onboardingSeen: true })} />;
}

export function GuideReplayScreen({ navigation }: ScreenProps<"GuideReplay">): ReactElement {
  const { t } = useTranslation("app");
  return <Guide finishLabel={t("general.done")} onFinish={navigation.goBack} />;
}
