const withAppleTargets = require('@bacons/apple-targets/app.plugin');
const { default: withAndroidWidgets } = require('react-native-android-widget/app.plugin');
const withPrivateBitmaps = require('./with-widgets-private-bitmaps');

const ANDROID_WIDGET_DEFAULTS = {
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'none',
  // Android's minimum. Each update renders the snapshot entry for the current date.
  updatePeriodMillis: 30 * 60 * 1000,
};

const ANDROID_OPTIONS = {
  fonts: ['Medium', 'Bold', 'ExtraBold'].map((weight) => `./assets/fonts/Inter-${weight}.ttf`),
  widgets: [
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: 'DayCountWidget',
      label: 'Days abroad',
      description: 'Your country and your 330-day count.',
      previewImage: './targets/android/day-count.png',
      minWidth: '110dp',
      targetCellWidth: 2,
    },
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: 'VisaDeadlineWidget',
      label: 'Days and visa deadline',
      description: 'Your 330-day count and your nearest visa deadline.',
      previewImage: './targets/android/visa-deadline.png',
      minWidth: '250dp',
      targetCellWidth: 4,
    },
  ],
};

/** Adds the app group whose user defaults pass the snapshot from the app to the extension in targets/widget. */
function withAppGroup(config) {
  const { bundleIdentifier, entitlements } = config.ios;
  config.ios.entitlements = {
    ...entitlements,
    'com.apple.security.application-groups': [`group.${bundleIdentifier}`],
  };
  return config;
}

module.exports = (config) =>
  withPrivateBitmaps(withAndroidWidgets(withAppleTargets(withAppGroup(config)), ANDROID_OPTIONS));
