const { withInfoPlist } = require('expo/config-plugins');

/**
 * expo-task-manager declares the `fetch` mode for every app. Daymark has no such task, and App Review
 * refuses a mode that is not used.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return mod;
  });
