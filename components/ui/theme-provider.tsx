import { vars } from "nativewind";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { getColorVariables } from "@/theme.config";

const COLOR_VARIABLES = { light: vars(getColorVariables("light")), dark: vars(getColorVariables("dark")) };

/** Sets the variables behind the token classes for the system's colour scheme. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { scheme } = useTheme();
  return (
    <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
      {children}
    </View>
  );
}
