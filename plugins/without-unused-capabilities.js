const { withEntitlementsPlist, withInfoPlist, withPlugins } = require("expo/config-plugins");

/** expo-notifications adds the remote push entitlement, but every notification is local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
}

/** expo-task-manager adds the background fetch mode, which neither of the app's tasks uses. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return mod;
  });
}

module.exports = (config) => withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch]);
