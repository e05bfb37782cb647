/** The only colour tokens of the app and the desk. */
const colorTokens = {
  brand: { light: "#FF6A00", dark: "#FF6A00" },
  onBrand: { light: "#111315", dark: "#111315" },
  brandText: { light: "#B43C0B", dark: "#FF8533" },

  background: { light: "#F6F6F7", dark: "#111315" },
  surface: { light: "#FFFFFF", dark: "#1C1F22" },
  fill: { light: "#E9EBEE", dark: "#303338" },
  border: { light: "#DFE2E6", dark: "#303338" },
  text: { light: "#1A1A1A", dark: "#F3F4F6" },
  textSecondary: { light: "#565E6B", dark: "#B4B9C1" },

  success: { light: "#137036", dark: "#34D372" },
  warning: { light: "#92500A", dark: "#FBBF24" },
  danger: { light: "#B91C1C", dark: "#F98080" },
  info: { light: "#1D4ED8", dark: "#6AAEFB" },
  accent: { light: "#6D28D9", dark: "#B39DFF" },

  // Camera, photo viewer, dialog backdrops and QR codes are the same in both schemes.
  scrim: { light: "#000000", dark: "#000000" },
  onScrim: { light: "#FFFFFF", dark: "#FFFFFF" },

  mapLand: { light: "#ECEEE8", dark: "#1B1F24" },
  mapWater: { light: "#CBDCEA", dark: "#0E1620" },
  mapBorder: { light: "#9AA1AA", dark: "#59616B" },
};

/** @typedef {keyof typeof colorTokens} ColorToken */
/** @typedef {"light" | "dark"} ColorScheme */

/**
 * @param {ColorScheme} scheme
 * @returns {Record<ColorToken, string>}
 */
function getPalette(scheme) {
  const entries = Object.entries(colorTokens).map(([token, values]) => [token, values[scheme]]);
  return Object.fromEntries(entries);
}

/**
 * Each value is "red green blue", so that a class such as `bg-danger/10` can add an alpha channel.
 * @param {ColorScheme} scheme
 * @returns {Record<`--color-${string}`, string>}
 */
function getColorVariables(scheme) {
  const entries = Object.entries(getPalette(scheme)).map(([token, hex]) => {
    const channels = [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16));
    return [`--color-${token}`, channels.join(" ")];
  });
  return Object.fromEntries(entries);
}

/** The `theme.extend` that every Tailwind configuration starts from. */
const tailwindTheme = {
  colors: Object.fromEntries(
    Object.keys(colorTokens).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
  ),
  opacity: { 7: "0.07", 12: "0.12", 13: "0.13" },
  borderRadius: { tile: "13px", button: "16px", card: "18px" },
};

module.exports = { colorTokens, getPalette, getColorVariables, tailwindTheme };
