import { openApp } from '../../support/app';
import { createArchive, restoreArchive, unzipFiles, zipFiles } from '../../support/backup/archives';
import { getUserDataSnapshot } from '../../support/backup/database';
import { openPopulatedApp, TODAY } from '../../support/backup/populate-tables';

const POINT_FILE = 'points/0001.csv';

let files;
let expected;

beforeAll(async () => {
  const app = await openPopulatedApp();
  files = await unzipFiles(await createArchive(app));
  expected = await getUserDataSnapshot(app);
});

const mapFiles = (mapEntry) => Object.fromEntries(Object.entries(files).map(mapEntry));

async function expectIdenticalRestore(resavedFiles) {
  const app = await openApp({ today: TODAY });
  await restoreArchive(app, await zipFiles(resavedFiles, 'DEFLATE'));
  expect(await getUserDataSnapshot(app)).toEqual(expected);
}

test('restores the layout that macOS Finder compresses a directory to', async () => {
  await expectIdenticalRestore({
    ...mapFiles(([path, text]) => [`Sauvegarde été/${path}`, text]),
    ...mapFiles(([path]) => [`__MACOSX/Sauvegarde été/${path.replace(/[^/]+$/, '._$&')}`, '\0\x05\x16\x07']),
    'Sauvegarde été/.DS_Store': '\0\0\0\x01Bud1',
    'Sauvegarde été/points/.DS_Store': '\0\0\0\x01Bud1',
  });
});

test('restores the backslash paths that Windows PowerShell writes', async () => {
  await expectIdenticalRestore({
    ...mapFiles(([path, text]) => [`Daymark Backup (1)\\${path.replace('/', '\\')}`, text]),
    'Daymark Backup (1)\\desktop.ini': '[.ShellClassInfo]',
  });
});

test('restores files saved with a byte order mark and CRLF line endings', async () => {
  await expectIdenticalRestore(mapFiles(([path, text]) => [path, `\ufeff${text.replace(/\r?\n/g, '\r\n')}`]));
});

test.each(['2025-03-01 12:00:00Z', '2025-03-01T17:30:00.000000+05:30', '2025-03-02T01:00:00+13:00'])(
  'restores the equivalent timestamp %s',
  async (timestamp) => {
    const text = files[POINT_FILE].replace('2025-03-01T12:00:00.000Z', timestamp);
    await expectIdenticalRestore({ ...files, [POINT_FILE]: text });
  },
);

test.each([
  [
    'semicolons and decimal commas',
    (rows) => rows.map((cells) => cells.join(';').replace(/\.(\d+;)/g, ',$1')),
  ],
  ['quoted cells', (rows) => rows.map((cells) => `"${cells.join('","')}"`)],
  ['reversed columns', (rows) => rows.map((cells) => cells.reverse().join(','))],
  ['reversed rows', ([header, ...rows]) => [header, ...rows.reverse()].map((cells) => cells.join(','))],
  ['a title and empty rows', (rows) => ['Points,,,,,,,,,', ...rows.map((cells) => `${cells.join(',')}\n`)]],
])('restores a point file saved with %s', async (_, formatLines) => {
  const lines = files[POINT_FILE].trim().split('\r\n');
  const resavedLines = formatLines(lines.map((line) => line.split(',')));
  await expectIdenticalRestore({ ...files, [POINT_FILE]: resavedLines.join('\n') });
});
