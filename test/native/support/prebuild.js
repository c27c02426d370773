const { execFileSync } = require('node:child_process');
const { cpSync, mkdtempSync, readdirSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const EXCLUDED_ENTRIES = [
  'node_modules',
  'ios',
  'android',
  'dist',
  'dev',
  'test',
  'test-results',
  'bench',
  'scripts',
  'docs',
];

/** Generates both native projects in a copy of the app, since prebuild also rewrites package.json. */
module.exports = async ({ rootDir }) => {
  const copy = mkdtempSync(join(tmpdir(), 'daymark-native-'));
  process.env.DAYMARK_NATIVE = copy;
  for (const name of readdirSync(rootDir)) {
    if (name.startsWith('.') || EXCLUDED_ENTRIES.includes(name)) continue;
    cpSync(join(rootDir, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(rootDir, 'node_modules'), join(copy, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
};
