const { cpSync, readFileSync, rmSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withProjectBuildGradle,
} = require('expo/config-plugins');

const LIBRARY_NAME = 'react-native-android-widget';
const PROVIDER_CLASS = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const PATCHED_SOURCE_DIRECTORY = 'widget-library';

/** [pattern, replacement] pairs for RNWidget.java. */
const JAVA_REPLACEMENTS = [
  ['Uri bitmapUri = saveBitmapToDisk(widgetId, "light", bitmap);', ''],
  ['Uri darkBitmapUri = saveBitmapToDisk(widgetId, "dark", darkBitmap);', ''],
  [
    'setImageViewUri(R.id.rn_widget_image_light, bitmapUri)',
    'setImageViewBitmap(R.id.rn_widget_image_light, bitmap)',
  ],
  [
    'setImageViewUri(R.id.rn_widget_image_dark, bitmapUri)',
    'setImageViewBitmap(R.id.rn_widget_image_dark, bitmap)',
  ],
  [
    'setImageViewUri(R.id.rn_widget_image_dark, darkBitmapUri)',
    'setImageViewBitmap(R.id.rn_widget_image_dark, darkBitmap)',
  ],
  [/private Uri saveBitmapToDisk[^}]+}/, ''],
  // Two PendingIntents created in one millisecond would share a request code, which cancels the first.
  ['(int) System.currentTimeMillis()', '(int) System.nanoTime()'],
];

const GRADLE_ANCHOR = 'apply plugin: "expo-root-project"';

// The callback runs when the library applies the Android plugin, before it appends its other source directories.
const GRADLE_SOURCE_OVERRIDE = `project(':${LIBRARY_NAME}') { library ->
  library.pluginManager.withPlugin('com.android.library') {
    library.android.sourceSets.main.java.srcDirs = [rootProject.file('${PATCHED_SOURCE_DIRECTORY}')]
  }
}
`;

function replaceOnce(source, [pattern, replacement]) {
  const parts = source.split(pattern);
  if (parts.length !== 2) {
    throw new Error(`Expected 1 match for "${pattern}", found ${parts.length - 1}. Update ${__filename}.`);
  }
  return parts.join(replacement);
}

function withPatchedSource(config) {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const libraryDirectory = dirname(require.resolve(`${LIBRARY_NAME}/package.json`));
      const outputDirectory = join(mod.modRequest.platformProjectRoot, PATCHED_SOURCE_DIRECTORY);
      rmSync(outputDirectory, { recursive: true, force: true });
      cpSync(join(libraryDirectory, 'android/src/main/java'), outputDirectory, { recursive: true });
      const javaPath = join(outputDirectory, 'com/reactnativeandroidwidget/RNWidget.java');
      writeFileSync(javaPath, JAVA_REPLACEMENTS.reduce(replaceOnce, readFileSync(javaPath, 'utf8')));
      return mod;
    },
  ]);
}

function withSourceOverride(config) {
  return withProjectBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(GRADLE_SOURCE_OVERRIDE)) {
      mod.modResults.contents = replaceOnce(contents, [
        GRADLE_ANCHOR,
        `${GRADLE_SOURCE_OVERRIDE}\n${GRADLE_ANCHOR}`,
      ]);
    }
    return mod;
  });
}

function withoutImageProvider(config) {
  return withAndroidManifest(config, (mod) => {
    const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults));
    application.provider = [
      ...(application.provider ?? []).filter(({ $ }) => $['android:name'] !== PROVIDER_CLASS),
      {
        $: {
          'android:name': PROVIDER_CLASS,
          'android:authorities': '${applicationId}.rnwidget.imageprovider',
          'tools:node': 'remove',
        },
      },
    ];
    return mod;
  });
}

/**
 * react-native-android-widget serves each rendered bitmap from an exported ContentProvider, which lets any
 * app read the user's country. This plugin removes the provider and compiles a patched copy of the library's
 * Java source that passes the bitmap to the launcher in RemoteViews without writing it to disk.
 */
module.exports = (config) => withoutImageProvider(withSourceOverride(withPatchedSource(config)));
