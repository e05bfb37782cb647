const { withXcodeProject } = require("expo/config-plugins");

/**
 * Without a source map, Hermes embeds about 1 MB of debug information in the bundle. Android's build writes the
 * map by default.
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty("SOURCEMAP_FILE", '"$(PROJECT_DIR)/main.jsbundle.map"', "Release");
    return mod;
  });
