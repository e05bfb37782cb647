import { createContext, use } from "react";

import { type ColorScheme, type ColorToken, getPalette } from "@/theme.config";

export interface Theme {
  scheme: ColorScheme;
  palette: Record<ColorToken, string>;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: "light", palette: getPalette("light") },
  dark: { scheme: "dark", palette: getPalette("dark") },
};

export const SchemeContext = createContext<ColorScheme>("light");

/** For props that take a colour value; styles use the token classes. */
export function useTheme(): Theme {
  return THEMES[use(SchemeContext)];
}
