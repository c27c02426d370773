/** Exports the production iOS and Android bundles, and fails if either contains a development-only file. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const FORBIDDEN_PATH_PATTERN = /^\/(dev|test|bench|scripts)\//;
/** Their presence proves that paths are relative to the project root, as `FORBIDDEN_PATH_PATTERN` assumes. */
const EXPECTED_SOURCES = ['/index.ts', '/src/services/location/phone-location.ts'];
const EXPECTED_ASSETS = ['/assets/fonts/Inter-Bold.ttf', '/assets/geo/boundaries.bin'];

interface Metadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'daymark-bundles-'));

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(join(outputDirectory, path), 'utf8')) as Value;
}

function stripProjectRoot(path: string): string {
  return path.startsWith(`${process.cwd()}/`) ? path.slice(process.cwd().length) : path;
}

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no Linux ARM build, and bytecode does not affect which modules are bundled.
  const options = ['--no-bytecode', '--source-maps', '--dump-assetmap', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...platformArguments, ...options], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkPaths(label: string, paths: string[], expectedPaths: string[]): void {
  const errors = [
    ...paths.filter((path) => FORBIDDEN_PATH_PATTERN.test(path)).map((path) => `forbidden path: ${path}`),
    ...expectedPaths.filter((path) => !paths.includes(path)).map((path) => `missing path: ${path}`),
  ];
  console.log(`${errors.length === 0 ? 'ok    ' : 'FAILED'} ${label}, ${paths.length} files`);
  for (const error of errors) console.log(`       ${error}`);
  if (errors.length > 0) process.exitCode = 1;
}

try {
  exportBundles();
  for (const platform of PLATFORMS) {
    const { bundle } = readJson<Metadata>('metadata.json').fileMetadata[platform];
    const megabytes = (statSync(join(outputDirectory, bundle)).size / 1e6).toFixed(1);
    const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
    checkPaths(`${platform}: ${megabytes} MB`, sources, EXPECTED_SOURCES);
  }
  const assets = Object.values(readJson<Record<string, { files: string[] }>>('assetmap.json'));
  checkPaths('assets', assets.flatMap(({ files }) => files).map(stripProjectRoot), EXPECTED_ASSETS);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
