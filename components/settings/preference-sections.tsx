import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Units } from "@/common/api";
import { LANGUAGE_NAMES } from "@/common/i18n/languages";
import { Chip } from "@/components/ui/chip";
import { ListGroup } from "@/components/ui/list-group";
import { LinkRow, ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormatContext, useSettings } from "@/hooks/use-settings";

import { LanguageSheet } from "./language-sheet";
import { useSettingsUpdate } from "./use-settings-update";

const UNITS: readonly Units[] = ["km", "mi"];

export function PreferenceSections(): ReactElement {
  return (
    <>
      <DrivingSection />
      <DisplaySection />
    </>
  );
}

function DrivingSection(): ReactElement {
  const { t } = useTranslation("app");
  const navigation = useAppNavigation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  return (
    <ListGroup title={t("settings.drivingSection")}>
      <LinkRow
        appearance={{ icon: "notifications", tone: "accent" }}
        title={t("alertSettings.title")}
        onPress={() => navigation.navigate("AlertSettings")}
      />
      <SwitchRow
        appearance={{ icon: "volume-up", tone: "info" }}
        title={t("settings.speakAlerts")}
        detail={t("settings.speakAlertsDetail")}
        isOn={settings.speakAlerts}
        onChange={(speakAlerts) => updateSettings({ speakAlerts })}
      />
      <SwitchRow
        appearance={{ icon: "light-mode", tone: "warning" }}
        title={t("settings.keepAwake")}
        detail={t("settings.keepAwakeDetail")}
        isOn={settings.keepAwake}
        onChange={(keepAwake) => updateSettings({ keepAwake })}
      />
      <LinkRow
        appearance={{ icon: "verified-user", tone: "success" }}
        title={t("settings.permissions")}
        onPress={() => navigation.navigate("PermissionSettings")}
      />
    </ListGroup>
  );
}

function DisplaySection(): ReactElement {
  const { t } = useTranslation("app");
  const format = useFormatContext();
  const updateSettings = useSettingsUpdate();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <>
      <ListGroup title={t("settings.displaySection")}>
        <LinkRow
          appearance={{ icon: "translate", tone: "info" }}
          title={t("settings.language")}
          detail={LANGUAGE_NAMES[format.language]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <ListRow
          appearance={{ icon: "straighten", tone: "brandText" }}
          title={t("settings.units")}
          trailing={
            <View role="radiogroup" className="flex-row gap-2">
              {UNITS.map((units) => (
                <Chip
                  key={units}
                  label={format.t(`unit.${units}`)}
                  isSelected={units === format.units}
                  onPress={() => updateSettings({ units })}
                />
              ))}
            </View>
          }
        />
      </ListGroup>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </>
  );
}
