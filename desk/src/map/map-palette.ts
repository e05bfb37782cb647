import { createContext, use } from "react";

import { getPalette } from "@/theme.config";

export type Palette = ReturnType<typeof getPalette>;

/** WebGL layers cannot read CSS variables, so they take colour values from this context. */
export const MapPaletteContext = createContext<Palette>(getPalette("light"));

export function useMapPalette(): Palette {
  return use(MapPaletteContext);
}
