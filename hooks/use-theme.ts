import { createContext, use } from "react";
import { useColorScheme } from "react-native";

import { type ColorScheme, type ColorToken, getPalette } from "@/theme.config";

export interface Theme {
  scheme: ColorScheme;
  palette: Record<ColorToken, string>;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: "light", palette: getPalette("light") },
  dark: { scheme: "dark", palette: getPalette("dark") },
};

/** Overrides the system's colour scheme for a subtree. */
export const ForcedSchemeContext = createContext<ColorScheme | null>(null);

/** For props that take a colour value; styles use the token classes. */
export function useTheme(): Theme {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return THEMES[use(ForcedSchemeContext) ?? systemScheme];
}
