import fontkit from '@pdf-lib/fontkit';
import { decodePDFRawStream, PDFDict, PDFDocument, PDFName } from 'pdf-lib';
import countryNames from '@/constants/country-names.generated.json';
import { findBlankForm } from '@/features/reports/utils/irs/blank-forms';
import { fillForm } from '@/features/reports/utils/irs/fill-form';
import { buildFormEntries } from '@/features/reports/utils/irs/form-entries';
import { filerSchema } from '@/features/reports/utils/tax-schemas';
import { fromIso } from '@/utils/day';
import { nodeAssets } from '../../../dev/node/assets';
import FIELDS from '../../fixtures/f2555-2025-fields.json';
import { createStay, EXPAT_2025 } from '../../fixtures/report-scenarios';
import { openApp } from '../../support/app';
import { createResidenceAnswers, getFiling, parseRange, readFormFields } from '../../support/reports';

const NAME_FIELD = 'topmostSubform[0].Page1[0].f1_1[0]';
const ONE_US_VISIT = {
  today: '2026-09-01',
  stays: [
    createStay('TR', '2025-01-01', '2025-12-10'),
    createStay('US', '2025-12-10', '2025-12-20'),
    createStay('ST', '2025-12-20', '2026-09-01'),
  ],
};
const US_WORK = [{ country: 'US', ...parseRange('2025-12-10', '2025-12-20'), days: 4, income: 2400 }];

const fill2025 = async (scenario, answers?) =>
  fillForm(getFiling(await openApp(scenario), 2025, answers), nodeAssets);

const zipRow = (names, values) => Object.fromEntries(values.map((value, index) => [names[index], value]));

test('a physical presence form reads back field for field', async () => {
  const answers = { filerName: 'Łukasz İnönü', periodStart: fromIso('2025-08-14'), usWork: US_WORK };
  expect(await readFormFields(await fill2025(ONE_US_VISIT, answers))).toEqual({
    [NAME_FIELD]: 'Łukasz İnönü',
    [FIELDS['16.from']]: '08/14/2025',
    [FIELDS['16.through']]: '08/13/2026',
    [FIELDS['17']]: 'Türkiye',
    ...zipRow(FIELDS['18'][0], ['Türkiye', '01/01/2025', '12/10/2025', '118']),
    ...zipRow(FIELDS['18'][1], ['United States', '12/10/2025', '12/20/2025', '9', '4', '2,400']),
    ...zipRow(FIELDS['18'][2], ['São Tomé and Príncipe', '12/20/2025', 'Continues', '236']),
    [FIELDS['37']]: '130,000',
    [FIELDS['38']]: '140',
    [FIELDS['39.whole']]: '0',
    [FIELDS['39.decimals']]: '384',
    [FIELDS['40']]: '49,920',
  });
});

test('a bona fide residence form reads back field for field', async () => {
  const answers = { ...createResidenceAnswers('TR', '2023-05-01'), usWork: US_WORK };
  expect(await readFormFields(await fill2025(ONE_US_VISIT, answers))).toEqual({
    [FIELDS['10.began']]: '05/01/2023',
    [FIELDS['10.ended']]: 'Continues',
    [FIELDS['11'].b]: true,
    ...zipRow(FIELDS['14'][0], ['12/10/2025', '12/20/2025', '4', '2,400']),
    [FIELDS['37']]: '130,000',
    [FIELDS['38']]: '365',
    [FIELDS['39.whole']]: '1',
    [FIELDS['39.decimals']]: '000',
    [FIELDS['40']]: '130,000',
  });
});

test('line 18 has the prescribed statement when there is no travel', async () => {
  const values = await readFormFields(
    await fill2025({ stays: [createStay('PT', '2025-01-01', '2025-12-31')] }),
  );
  expect(`${values[FIELDS['18'][0][0]]} ${values[FIELDS['18'][1][0]]}`).toBe(
    'Physically present in a foreign country or countries for the entire 12-month period.',
  );
});

test('refuses a year whose form is not bundled', async () => {
  const filing = getFiling(await openApp(ONE_US_VISIT), 2026);
  await expect(fillForm(filing, nodeAssets)).rejects.toThrow('filing.year 2026');
});

test('rows past the third overflow when line 18 has more than four', async () => {
  const entries = buildFormEntries(getFiling(await openApp(EXPAT_2025), 2025), findBlankForm(2025).fields);
  expect(entries.overflowRows.map(([country]) => country)).toEqual([
    'Türkiye',
    'Curaçao',
    'São Tomé and Príncipe',
    'Portugal',
  ]);
});

describe('a form with seven visits', () => {
  let pdf;
  beforeAll(async () => {
    pdf = await PDFDocument.load(await fill2025(EXPAT_2025));
  });

  function loadEmbeddedFont() {
    const descriptor = pdf.context
      .enumerateIndirectObjects()
      .map(([, object]) => object)
      .find(
        (object) => object instanceof PDFDict && /Inter/.test(String(object.get(PDFName.of('FontName')))),
      );
    return fontkit.create(decodePDFRawStream(descriptor.lookup(PDFName.of('FontFile2'))).decode());
  }

  test('has one continuation sheet after the form’s three pages', () => {
    expect(pdf.getPageCount()).toBe(4);
  });

  test('refers to the sheet in the last row of line 18', () => {
    expect(pdf.getForm().getTextField(FIELDS['18'][3][0]).getText()).toBe('See attached');
  });

  test('leaves a filled field editable', () => {
    expect(pdf.getForm().getTextField(FIELDS['40']).isReadOnly()).toBe(false);
  });

  test('embeds an outline for every character of a country name or a valid filer name', () => {
    const font = loadEmbeddedFont();
    const nameCharacters = Array.from({ length: 0x2020 }, (_, code) => String.fromCharCode(code))
      .filter((character) => filerSchema.isValidSync({ filerName: character }))
      .map((character) => filerSchema.cast({ filerName: character }).filerName)
      .join('');
    const characters = new Set((nameCharacters + Object.values(countryNames).join('')).replace(/\s/g, ''));
    const missingCharacters = [...characters].filter((character) => {
      const glyph = font.glyphForCodePoint(character.codePointAt(0));
      return glyph.id === 0 || glyph.path.commands.length === 0;
    });
    expect(missingCharacters).toEqual([]);
  });
});
