const { tailwindTheme } = require("./theme.config");

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.{ts,tsx}", "./components/**/*.{ts,tsx}", "./common/presentation/*.ts"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: { extend: tailwindTheme },
};
