import { prepareImport } from '@/features/imports/services/prepare-import';
import { NON_INTERACTIVE_CALLBACKS } from '../../../dev/node/import-file';
import { fileOf } from '../../fakes/file-picker';
import { openApp } from '../../support/app';
import { readFixture } from '../../support/imports';

let app;
beforeAll(async () => {
  app = await openApp({ today: '2025-07-01' });
});

const prepareFiles = (...files) => prepareImport(app.core, files, NON_INTERACTIVE_CALLBACKS);

test.each([
  ['an empty file', ' \n', 'This file is empty.'],
  ['a ZIP archive or workbook', 'PK\x03\x04\x14\0', 'Unzip an archive'],
  ['UTF-16 text', Buffer.from('\ufeffFrance\t2025-04-02\t2025-04-23', 'utf16le'), 'isn’t UTF-8 text'],
  [
    'a country name in Latin-1',
    Buffer.from('Country,Start,End\nTürkiye,2025-04-02,2025-04-23', 'latin1'),
    'isn’t UTF-8 text',
  ],
  ['KML', '<?xml version="1.0"?><kml></kml>', 'isn’t a Google Timeline export'],
  ['text with no dates', 'Milk,2\nEggs,12', 'no column of dates'],
  ['a spreadsheet of coordinates', 'date,lat,lon\n2025-04-02,38.7,-9.1', 'lists positions'],
  ['Timeline Edits.json', '{"timelineEdits":[{"deviceId":"1"}]}', 'export your Timeline from there'],
  ['unrelated JSON', '{"settings":{}}', 'No travel history was found'],
  ['an export with no entries', '{"semanticSegments":[]}', 'No travel history was found'],
  [
    'a spreadsheet with only invalid rows',
    'Country,Start,End\nAtlantis,2025-04-02,2025-04-23',
    'Line 2: “Atlantis” isn’t a country',
  ],
])('rejects %s with the cause', async (_, content, expectedMessage) => {
  await expect(prepareFiles(fileOf(content))).rejects.toThrow(expectedMessage);
});

describe('limits', () => {
  test('rejects a file over 2 GB without reading it', async () => {
    const file = { ...fileOf(''), size: 2 ** 31 + 1, read: jest.fn() };
    await expect(prepareFiles(file)).rejects.toThrow('over the limit of 2 GB');
    expect(file.read).not.toHaveBeenCalled();
  });

  test.each([
    ['JSON nesting', () => `{"locations":${'['.repeat(100_000)}`, 'limit of 64 levels'],
    ['XML nesting', () => `<gpx>${'<a>'.repeat(100_000)}`, 'limit of 64 levels'],
    ['entry size', () => `{"locations":["${'x'.repeat(17 * 2 ** 20)}`, 'limit of 16 MB'],
    ['spreadsheet size', () => 'x'.repeat(10 * 2 ** 20 + 1), 'limit of 10 MB'],
    ['row count', () => 'FR,2025-04-02\n'.repeat(50_001), 'limit of 50,000 rows'],
    ['total days', () => 'FR,1925-04-02,2025-04-02\n'.repeat(3), 'limit of 100,000 days'],
  ])('names the limit on %s', async (_, createContent, expectedMessage) => {
    await expect(prepareFiles(fileOf(createContent()))).rejects.toThrow(expectedMessage);
  });
});

test('names the failing file when several are selected', async () => {
  const files = [fileOf(readFixture('track.gpx'), 'april.gpx'), fileOf('', 'may.gpx')];
  await expect(prepareFiles(...files)).rejects.toThrow('may.gpx: This file is empty.');
});

test('closes every selected file after a failure', async () => {
  const files = [fileOf(''), fileOf(readFixture('track.gpx'))];
  await expect(prepareFiles(...files)).rejects.toThrow();
  expect(files.map((file) => file.closed)).toEqual([true, true]);
});
