/** The system font of macOS, Windows, Android and Linux desktops, for the page and the map's labels. */
export const FONT_FAMILIES = [
  "-apple-system",
  "BlinkMacSystemFont",
  "Segoe UI",
  "Roboto",
  "Inter",
  "sans-serif",
];
