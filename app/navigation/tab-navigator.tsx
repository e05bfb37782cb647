import { type BottomTabNavigationOptions, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SettingsScreen } from "@/app/settings/settings-screen";
import { AlertsScreen } from "@/app/trip/alerts-screen";
import { ChatScreen } from "@/app/trip/chat-screen";
import { TasksScreen } from "@/app/trip/tasks-screen";
import { TripScreen } from "@/app/trip/trip-screen";
import { Icon, type IconName } from "@/components/ui/icon";
import { TabBar } from "@/components/ui/tab-bar";
import { useUnreadAlertCount } from "@/hooks/use-alerts";
import { useUnreadMessageCount } from "@/hooks/use-chat";
import { TabContext } from "@/hooks/use-is-in-tab";

import type { TabParamList } from "./routes";

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation("app");
  const unreadMessageCount = useUnreadMessageCount();
  const unreadAlertCount = useUnreadAlertCount();
  return (
    <TabContext value>
      <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        <Tabs.Screen
          name="Trip"
          component={TripScreen}
          options={createTabOptions(t("tab.trip"), "local-shipping")}
        />
        <Tabs.Screen
          name="Tasks"
          component={TasksScreen}
          options={createTabOptions(t("tab.tasks"), "flag")}
        />
        <Tabs.Screen
          name="Chat"
          component={ChatScreen}
          options={createTabOptions(t("tab.chat"), "chat", unreadMessageCount)}
        />
        <Tabs.Screen
          name="Alerts"
          component={AlertsScreen}
          options={createTabOptions(t("tab.alerts"), "notifications", unreadAlertCount)}
        />
        <Tabs.Screen
          name="Settings"
          component={SettingsScreen}
          options={createTabOptions(t("tab.settings"), "settings")}
        />
      </Tabs.Navigator>
    </TabContext>
  );
}

function createTabOptions(title: string, icon: IconName, unreadCount = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: unreadCount,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={icon} size={size} color={focused ? "brandText" : "textSecondary"} />
    ),
  };
}
