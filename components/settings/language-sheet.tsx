import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { LANGUAGE_NAMES, LANGUAGES } from "@/common/i18n/languages";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useSettings } from "@/hooks/use-settings";

import { useSettingsUpdate } from "./use-settings-update";

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("app");
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  return (
    <Sheet appearance={{ icon: "translate", tone: "info" }} title={t("settings.language")} onClose={onClose}>
      <ListGroup>
        {[null, ...LANGUAGES].map((language) => (
          <Pressable
            key={language ?? "device"}
            role="radio"
            aria-checked={language === settings.language}
            className="active:opacity-60"
            onPress={() => {
              updateSettings({ language });
              onClose();
            }}
          >
            <ListRow
              title={language ? LANGUAGE_NAMES[language] : t("settings.deviceLanguage")}
              trailing={language === settings.language && <Icon name="check" color="brandText" />}
            />
          </Pressable>
        ))}
      </ListGroup>
    </Sheet>
  );
}
