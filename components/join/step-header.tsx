import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { mergeClasses } from "@/common/presentation/merge-classes";
import { NavigationBar } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";

const STEPS = ["code", "checklist", "permissions"] as const;

interface StepHeaderProps {
  step: (typeof STEPS)[number];
  onBack?: () => void;
}

export function StepHeader({ step, onBack }: StepHeaderProps): ReactElement {
  const { t } = useTranslation("app");
  const stepIndex = STEPS.indexOf(step);
  return (
    <NavigationBar onBack={onBack}>
      <View className="flex-1 flex-row gap-1.5 pl-1">
        {STEPS.map((name, index) => (
          <View
            key={name}
            className={mergeClasses(
              "h-1.5 flex-1 rounded-full",
              index <= stepIndex ? "bg-brand" : "bg-border",
            )}
          />
        ))}
      </View>
      <Text variant="secondary">{t("general.step", { step: stepIndex + 1, total: STEPS.length })}</Text>
    </NavigationBar>
  );
}
