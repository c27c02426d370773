const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/**
 * Documents contains the database and reports, Library the geofence center, and an app group's Library the
 * widget snapshot. `isExcludedFromBackup` is set at each launch, because iOS can reset it.
 * @param {string[]} appGroups
 */
const createSwiftExclusion = (appGroups) => `    let appGroups: [String] = ${JSON.stringify(appGroups)}
    var excludedDirectories = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)
    excludedDirectories += FileManager.default.urls(for: .libraryDirectory, in: .userDomainMask)
    for group in appGroups {
      if let container = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: group) {
        excludedDirectories.append(container.appendingPathComponent("Library", isDirectory: true))
      }
    }
    for var directory in excludedDirectories {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? directory.setResourceValues(values)
    }`;

/** @type {ConfigPlugin} */
const withoutICloud = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-cloud-backups',
      src: mod.modResults.contents,
      newSrc: createSwiftExclusion(mod.ios?.entitlements?.['com.apple.security.application-groups'] ?? []),
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

/** @type {ConfigPlugin} */
const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const directory = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(directory, { recursive: true });
      writeFileSync(join(directory, 'data_extraction_rules.xml'), EXTRACTION_RULES);
      return mod;
    },
  ]);

/**
 * From Android 12, `allowBackup: false` no longer stops a transfer to another device.
 * @type {ConfigPlugin}
 */
const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

/**
 * Keeps travel data out of the backups that both systems make by default.
 * @type {ConfigPlugin}
 */
module.exports = (config) => withPlugins(config, [withoutICloud, withRulesFile, withRulesInManifest]);
