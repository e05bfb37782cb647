import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "./icon-button";
import { Text } from "./text";

interface ScreenTitleProps {
  title: string;
  subtitle?: string | null;
  subtitleLineCount?: number;
}

export function ScreenTitle({ title, subtitle, subtitleLineCount }: ScreenTitleProps): ReactElement {
  return (
    <View className="gap-0.5 pb-1">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="secondary" numberOfLines={subtitleLineCount}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

interface ScreenHeaderProps extends ScreenTitleProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The large title that stays above a screen's scrolling content. */
export function ScreenHeader({ leading, trailing, ...title }: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-2 pt-3">
      {leading}
      <View className="flex-1">
        <ScreenTitle subtitleLineCount={2} {...title} />
      </View>
      {trailing}
    </View>
  );
}

interface BackButtonProps {
  /** Replaces going back one screen. */
  onBack?: () => void;
}

export function BackButton({ onBack }: BackButtonProps): ReactElement {
  const { t } = useTranslation("app");
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t("general.back")}
      variant="plain"
      onPress={onBack ?? navigation.goBack}
      className="-mx-3"
    />
  );
}

/** The compact header of a screen that was opened from another. */
export function NavigationBar({ onBack, children }: PropsWithChildren<BackButtonProps>): ReactElement {
  return (
    <View className="flex-row items-center gap-4 px-4 py-1">
      <BackButton onBack={onBack} />
      {children}
    </View>
  );
}
