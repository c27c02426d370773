const { AndroidConfig, withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

function withoutPush(config) {
  const configWithoutFcm = AndroidConfig.Permissions.withBlockedPermissions(config, [
    'com.google.android.c2dm.permission.RECEIVE',
  ]);
  return withEntitlementsPlist(configWithoutFcm, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** Configures local notifications only. Mods run in reverse order, so `withoutPush` must be listed first. */
module.exports = (config) =>
  withPlugins(config, [
    withoutPush,
    ['expo-notifications', { icon: './targets/android/notification-icon.png', color: '#4A6FE3' }],
  ]);
