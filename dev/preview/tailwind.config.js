const appConfig = require("../../tailwind.config");

/** @type {import("tailwindcss").Config} */
module.exports = {
  ...appConfig,
  content: [...appConfig.content.map((pattern) => `../../${pattern}`), "./{panel,phone}/*.tsx"],
};
