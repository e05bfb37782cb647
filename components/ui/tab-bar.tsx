import type { BottomTabBarProps, BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";

import { CountBadge } from "./badge";
import { Text } from "./text";

const ICON_SIZE_DP = 27;

/** Unlike the stock tab bar, it grows with the system text size and shows a pressed state on iOS. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      testID="tab-bar"
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key]?.options ?? {}}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({
  options: { title, tabBarBadge = 0, tabBarIcon },
  isSelected,
  onPress,
}: TabProps): ReactElement {
  const { t } = useTranslation("app");
  const { palette } = useTheme();
  const unreadCount = Number(tabBarBadge);
  const tone = isSelected ? "brandText" : "textSecondary";
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? `${title}, ${t("general.unread", { count: unreadCount })}` : title}
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center pb-1 pt-2 active:opacity-60"
    >
      <View>
        {tabBarIcon?.({ focused: isSelected, color: palette[tone], size: ICON_SIZE_DP })}
        <View className="absolute -top-1.5 left-4 w-12 items-start">
          <CountBadge count={unreadCount} />
        </View>
      </View>
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        className="font-semibold"
      >
        {title}
      </Text>
    </Pressable>
  );
}
