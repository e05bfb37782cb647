import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

import { getColorVariables, tailwindTheme } from "../theme.config";
import { FONT_FAMILIES } from "./src/ui/font-families";

export default {
  content: { relative: true, files: ["./index.html", "./src/**/*.{ts,tsx}", "../common/presentation/*.ts"] },
  theme: {
    extend: {
      ...tailwindTheme,
      borderColor: { DEFAULT: "rgb(var(--color-border))" },
      fontFamily: { sans: FONT_FAMILIES },
      keyframes: {
        "fade-in": { from: { opacity: "0" } },
        "slide-in": { from: { opacity: "0", transform: "translateY(6px)" } },
      },
      animation: { "fade-in": "fade-in 120ms ease-out", "slide-in": "slide-in 160ms ease-out" },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": getColorVariables("light"),
        "@media (prefers-color-scheme: dark)": { ":root": getColorVariables("dark") },
      }),
    ),
  ],
} satisfies Config;
