const { withPlugins } = require('expo/config-plugins');

const photosPermission =
  'Daymark reads where and when your photos were taken, to fill days that are missing from your travel history. Your photos stay on this phone.';

/**
 * Requests read access to photos and their positions, and no camera, microphone, video or audio access.
 * WRITE_EXTERNAL_STORAGE remains because expo-media-library refuses to read without it before Android 13.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withPlugins(config, [
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: false,
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
        granularPermissions: ['photo'],
      },
    ],
    ['expo-image-picker', { photosPermission, cameraPermission: false, microphonePermission: false }],
  ]);
