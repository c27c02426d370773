/** Exports the production iOS and Android bundles, and fails if either holds anything that must not ship. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const NOT_SHIPPED = /^\/(dev|test|bench|scripts)\//;
/** Finding these shows that the paths have the form that the pattern above expects. */
const SHIPPED = ['/index.ts', '/src/services/location/phone-location.ts'];

interface Metadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

const folder = mkdtempSync(join(tmpdir(), 'daymark-bundles-'));
const readJson = <Value>(path: string): Value =>
  JSON.parse(readFileSync(join(folder, path), 'utf8')) as Value;
const fromRoot = (path: string): string =>
  path.startsWith(`${process.cwd()}/`) ? path.slice(process.cwd().length) : path;

function exportBundles(): void {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Hermes' compiler has no build for Linux on Arm, and bytecode changes nothing about what is bundled.
  const options = ['--no-bytecode', '--source-maps', '--dump-assetmap', '--output-dir', folder];
  execFileSync('npx', ['expo', 'export', ...platforms, ...options], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function check(what: string, paths: string[], expected: string[]): void {
  const faults = [
    ...paths.filter((path) => NOT_SHIPPED.test(path)).map((path) => `holds ${path}`),
    ...expected.filter((path) => !paths.includes(path)).map((path) => `lacks ${path}`),
  ];
  console.log(`${faults.length === 0 ? 'ok    ' : 'FAILED'} ${what}, ${paths.length} files`);
  for (const fault of faults) console.log(`       ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}

try {
  exportBundles();
  for (const platform of PLATFORMS) {
    const { bundle } = readJson<Metadata>('metadata.json').fileMetadata[platform];
    const megabytes = (statSync(join(folder, bundle)).size / 1e6).toFixed(1);
    check(`${platform}: ${megabytes} MB`, readJson<{ sources: string[] }>(`${bundle}.map`).sources, SHIPPED);
  }
  const assets = Object.values(readJson<Record<string, { files: string[] }>>('assetmap.json'));
  check('assets', assets.flatMap(({ files }) => files).map(fromRoot), ['/assets/fonts/Inter-Bold.ttf']);
} finally {
  rmSync(folder, { recursive: true, force: true });
}
