import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const inputDirectory = mkdtempSync(join(tmpdir(), 'locate-'));
afterAll(() => rmSync(inputDirectory, { recursive: true }));

function runLocate(csv) {
  writeFileSync(join(inputDirectory, 'points.csv'), csv);
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/cli/locate.ts', 'points.csv'], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: inputDirectory },
  });
}

test.each([
  ['a plain file', 'lat,lon\n-22.56,17.08\n35,-40\n'],
  [
    'a spreadsheet export',
    '\ufeffMy places, 2025\r\n\r\nName;LAT;Lon\r\nWindhoek;-22,56;17,08\r\n;;\r\nSea;35;-40',
  ],
])('prints a line for each row of %s', (_name, csv) => {
  expect(runLocate(csv)).toMatchObject({ status: 0, stdout: 'NA\n-\n' });
});

test.each([
  ['a missing latitude', 'lat,lon,name\n1,2,"two\nlines"\n\n,3\n', 'Line 5: the latitude is missing.'],
  ['a non-numeric longitude', 'lat,lon\n1,east\n', 'Line 2: the longitude is not a number.'],
  ['an out-of-range latitude', 'lat,lon\n91,2\n', 'Line 2: the latitude is outside -90 to 90.'],
  ['unquoted decimal commas', 'lat,lon\n48,85,2,35\n', 'Line 2: more cells than the header.'],
  ['a file with no header', '48.85,2.35\n', 'No header row'],
])('rejects %s', (_name, csv, expectedMessage) => {
  expect(runLocate(csv)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
