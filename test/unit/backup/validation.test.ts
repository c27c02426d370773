import { validateBackup } from '@/features/backup/services/validate-backup';
import { assertSizeWithinLimit } from '@/features/backup/utils/size-limits';
import { createZipWriter } from '@/features/backup/utils/zip-writer';
import { UserError } from '@/utils/errors';
import { createArchive, unzipFiles, validateArchive, zipFiles } from '../../support/backup/archives';
import { createRange, openPopulatedApp } from '../../support/backup/populate-tables';

const POINT_FILE = 'points/0001.csv';

let app;
let archive;
let files;

beforeAll(async () => {
  app = await openPopulatedApp();
  archive = await createArchive(app);
  files = await unzipFiles(archive);
});

/** Returns the user-facing message with which validation rejects `bytes`. */
async function getRejection(bytes) {
  const error = await validateArchive(app, bytes).catch((reason) => reason);
  expect(error).toBeInstanceOf(UserError);
  return error.message;
}

function replaceInFile(fileName, search, replacement) {
  return zipFiles({ ...files, [fileName]: files[fileName].replace(search, replacement) });
}

test('a valid backup reports its row counts and date range', async () => {
  expect(await validateArchive(app, archive)).toMatchObject({
    createdAt: Date.parse('2025-12-31T23:00:00Z'),
    rowCounts: { points: 6, stays: 2, dayEdits: 3, rules: 1, plans: 1, taxAnswers: 1, batches: 4 },
    dateRange: createRange('2025-01-01', '2025-09-01'),
  });
});

test.each([
  ['an empty file', () => ''],
  ['a text file', () => 'country,start,end'],
  ['a ZIP without a manifest', () => zipFiles({ 'Takeout/Records.json': '{}' })],
  ['a ZIP with another app’s manifest', () => zipFiles({ 'manifest.json': '{"manifest_version":3}' })],
])('rejects %s as not a backup', async (_, createBytes) => {
  expect(await getRejection(await createBytes())).toContain('isn’t a Daymark backup');
});

describe('format version', () => {
  test('rejects a newer version', async () => {
    const bytes = await replaceInFile('manifest.json', '"format": 1', '"format": 2');
    expect(await getRejection(bytes)).toContain('made by a newer version of Daymark');
  });

  test.each(['0', '"1"', 'null'])('rejects the unknown version %s', async (version) => {
    const bytes = await replaceInFile('manifest.json', '"format": 1', `"format": ${version}`);
    expect(await getRejection(bytes)).toContain('a format version that Daymark doesn’t know');
  });

  test('accepts the same version from a newer app', async () => {
    const bytes = await replaceInFile('manifest.json', '"appVersion": "1.0.0"', '"appVersion": "9.1.0"');
    expect((await validateArchive(app, bytes)).rowCounts.points).toBe(6);
  });
});

describe('damaged archives', () => {
  test('rejects a truncated archive', async () => {
    expect(await getRejection(archive.slice(0, archive.length / 2))).toContain('cut short, corrupted');
  });

  test('rejects a changed byte that only the checksum reveals', async () => {
    const bytes = Buffer.from(await zipFiles(files));
    bytes.write('48.722312', bytes.indexOf('38.722312'));
    expect(await getRejection(bytes)).toContain('cut short, corrupted');
  });

  test.each(['settings.json', 'stays.json', POINT_FILE])(
    'rejects an archive without %s',
    async (fileName) => {
      const bytes = await zipFiles({ ...files, [fileName]: undefined });
      expect(await getRejection(bytes)).toContain(`${fileName} is missing`);
    },
  );

  test('rejects a file with fewer rows than the manifest lists', async () => {
    const bytes = await replaceInFile(POINT_FILE, /^2025-03-02.*\r\n/m, '');
    expect(await getRejection(bytes)).toContain(`${POINT_FILE} has 5 rows and should have 6`);
  });

  test('rejects a table file that the manifest does not list', async () => {
    const bytes = await replaceInFile('manifest.json', 'stays.json', 'other.json');
    expect(await getRejection(bytes)).toContain('manifest.json doesn’t list stays.json');
  });

  test('rejects an archive that contains two backups', async () => {
    const bytes = await zipFiles({ ...files, 'older/manifest.json': files['manifest.json'] });
    expect(await getRejection(bytes)).toContain('more than one manifest.json');
  });
});

describe('invalid rows', () => {
  test.each([
    ['stays.json', 'country', '"FR"', '"XX"'],
    ['stays.json', 'end', '2025-01-31', '2024-12-31'],
    ['stays.json', 'end', '2025-01-31', '2025-02-30'],
    ['stays.json', 'start', '"2025-01-01"', '20089'],
    ['stays.json', 'ongoing', '"ongoing": false', '"ongoing": "false"'],
    ['day-edits.json', 'day', '2025-01-10', '01/10/2025'],
    ['visa-rules.json', 'maxDays', '"maxDays": 90', '"maxDays": 180'],
    ['visa-rules.json', 'exemptions[0].end', '2025-01-28', '2025-01-01'],
    ['planned-trips.json', 'country', '"IT"', '"Italy"'],
    ['tax-answers.json', 'usWork[0].income', '450', '-450'],
    ['imports.json', 'kind', '"file"', '"email"'],
  ])('%s: names %s when %s becomes %s', async (fileName, fieldPath, search, replacement) => {
    expect(await getRejection(await replaceInFile(fileName, search, replacement))).toContain(
      `“${fieldPath}” is missing or not valid in entry 1 of ${fileName}`,
    );
  });

  test.each([
    ['lat/lon', '38.722312', '98.722312'],
    ['lat/lon', '-9.149345', ''],
    ['timestamp', '2025-03-01T12', '2025-02-30T12'],
    ['timestamp', '2025-03-01T12', '2035-03-01T12'],
    ['timestamp', '2025-03-01T12:00:00.000Z', '3/1/2025 12:00'],
    ['timestamp', '2025-03-01T12:00:00.000Z', '2025-03-01 12:00:00'],
    ['tzOffsetMin', 'Z,0,', 'Z,900,'],
    ['accuracyM', ',20,', ',-20,'],
    ['speed', ',1.5,', ',fast,'],
    ['altitude', '77.25', 'Infinity'],
    ['source', 'background', 'satellite'],
    ['createdAt', ',2025-12-31T23:00:00.000Z', ''],
  ])('points: names %s, and no value, when %s becomes "%s"', async (field, search, replacement) => {
    expect(await getRejection(await replaceInFile(POINT_FILE, search, replacement))).toBe(
      `This backup is damaged: “${field}” is missing or not valid in line 2 of ${POINT_FILE}. Try another copy of it.`,
    );
  });

  test.each([
    ['settings.json', '"US"', '"USA"', '“homeCountry” is missing or not valid in settings.json'],
    ['stays.json', ']', '', 'stays.json is not valid JSON'],
    ['stays.json', /.*/s, '{}', 'stays.json has the wrong form'],
    ['stays.json', '[', '[null,', 'entry 1 of stays.json has the wrong form'],
    ['day-edits.json', '2025-01-20', '2025-01-10', 'entry 2 of day-edits.json repeats the “day”'],
    [POINT_FILE, ',lon,', ',lng,', `${POINT_FILE} has no “lon” column`],
  ])('%s: replacing %s with "%s" reports: %s', async (fileName, search, replacement, expectedCause) => {
    expect(await getRejection(await replaceInFile(fileName, search, replacement))).toContain(expectedCause);
  });
});

describe('size limits', () => {
  const createOversizedFile = () => ({ size: 150_000_001, read: jest.fn(), close: jest.fn() });

  test('rejects a file over 150 MB without reading it', async () => {
    const file = createOversizedFile();
    await expect(validateBackup(file, 0)).rejects.toThrow('A backup can be at most 150 MB.');
    expect(file.read).not.toHaveBeenCalled();
  });

  test('closes a rejected file', async () => {
    const file = createOversizedFile();
    await expect(validateBackup(file, 0)).rejects.toThrow();
    expect(file.close).toHaveBeenCalledTimes(1);
  });

  test('rejects an entry that inflates to over 20 MB', async () => {
    const bytes = await zipFiles({ ...files, 'stays.json': new Uint8Array(20_000_001) }, 'DEFLATE');
    expect(await getRejection(bytes)).toContain('Each file in a backup can be at most 20 MB.');
  });

  test('the uncompressed limit of 500 MB is inclusive', () => {
    expect(() => assertSizeWithinLimit('uncompressed', 500_000_000)).not.toThrow();
    expect(() => assertSizeWithinLimit('uncompressed', 500_000_001)).toThrow('at most 500 MB');
  });

  test('the writer rejects an entry that the reader would reject', async () => {
    const writer = createZipWriter(new Date(0));
    await expect(writer.addFile('stays.json', ' '.repeat(20_000_001))).rejects.toThrow('at most 20 MB');
  });
});
