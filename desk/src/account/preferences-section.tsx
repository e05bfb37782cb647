import { Switch } from "radix-ui";
import type { ReactElement } from "react";

import { type Language, type Units, updateProfile } from "@/common/api";
import { client } from "@/desk/src/api/session";
import { useAction } from "@/desk/src/api/use-action";
import { LanguageOptions } from "@/desk/src/preferences/language-select";
import { useLocalization } from "@/desk/src/preferences/localization-provider";
import { usePreferences } from "@/desk/src/preferences/preferences-store";
import { SelectField } from "@/desk/src/ui/fields";

import { SettingsSection } from "./settings-section";
import { useNotificationSetting } from "./use-notification-setting";

export function PreferencesSection(): ReactElement {
  const { t, format } = useLocalization();
  const notifications = useNotificationSetting();
  // The server writes this operator's e-mail in the account's language.
  const saveAccountLanguage = useAction((language: Language) =>
    updateProfile({ client, body: { language } }),
  );

  function changeLanguage(language: Language): void {
    usePreferences.setState({ language });
    saveAccountLanguage.mutate(language);
  }

  return (
    <SettingsSection title={t("account.preferences")} description={t("account.preferencesDescription")}>
      <div className="grid grid-cols-2 gap-4">
        <SelectField
          label={t("field.language")}
          value={format.language}
          onChange={(event) => changeLanguage(event.target.value as Language)}
        >
          <LanguageOptions />
        </SelectField>
        <SelectField
          label={t("account.units")}
          value={format.units}
          onChange={(event) => usePreferences.setState({ units: event.target.value as Units })}
        >
          <option value="km">{t("account.kilometres")}</option>
          <option value="mi">{t("account.miles")}</option>
        </SelectField>
        <label className="col-span-2 flex items-center justify-between gap-6 border-t pt-4">
          <span>
            <span className="block font-semibold">{t("account.notifications")}</span>
            <span className="text-[13px] text-textSecondary">
              {notifications.isBlocked
                ? t("account.notificationsBlocked")
                : t("account.notificationsDescription")}
            </span>
          </span>
          <Switch.Root
            checked={notifications.isEnabled}
            disabled={notifications.isBlocked}
            onCheckedChange={notifications.setEnabled}
            className="w-11 shrink-0 rounded-full bg-mapBorder p-0.5 transition disabled:opacity-40 data-[state=checked]:bg-brand"
          >
            <Switch.Thumb className="block size-5 rounded-full bg-onScrim transition data-[state=checked]:translate-x-5" />
          </Switch.Root>
        </label>
      </div>
    </SettingsSection>
  );
}
