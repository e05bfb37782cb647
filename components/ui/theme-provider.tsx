import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import type { PropsWithChildren, ReactElement } from "react";
import { useColorScheme, View } from "react-native";

import { SchemeContext } from "@/hooks/use-theme";
import { type ColorScheme, getColorVariables } from "@/theme.config";

const COLOR_VARIABLES = { light: vars(getColorVariables("light")), dark: vars(getColorVariables("dark")) };

/** Applies `scheme` to the token classes, `useTheme` and the status bar. */
export function ThemeProvider({
  scheme,
  children,
}: PropsWithChildren<{ scheme: ColorScheme }>): ReactElement {
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}

export function SystemThemeProvider({ children }: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  return <ThemeProvider scheme={scheme}>{children}</ThemeProvider>;
}
