import { listTaxAnswers, saveTaxAnswers } from '@/features/reports/services/tax-answers.service';
import {
  createPeriodSchema,
  createResidenceSchema,
  createWorkSchema,
  filerSchema,
} from '@/features/reports/utils/tax-schemas';
import { fromIso } from '@/utils/day';
import { openApp } from '../../support/app';
import { parseRange } from '../../support/reports';

describe('saveTaxAnswers', () => {
  test('keeps a separate row per year', async () => {
    const { db } = (await openApp()).core;
    await saveTaxAnswers(db, 2025, { test: 'residence' });
    await saveTaxAnswers(db, 2026, { employmentCountry: 'PT' });
    expect(await listTaxAnswers(db)).toMatchObject([
      { taxYear: 2025, test: 'residence', employmentCountry: null },
      { taxYear: 2026, test: 'presence', employmentCountry: 'PT' },
    ]);
  });

  test('merges concurrent changes to one year', async () => {
    const { db } = (await openApp()).core;
    await Promise.all([
      saveTaxAnswers(db, 2025, { test: 'residence' }),
      saveTaxAnswers(db, 2025, { housing: 'room' }),
    ]);
    expect(await listTaxAnswers(db)).toMatchObject([{ test: 'residence', housing: 'room' }]);
  });

  test('rejects a row that a backup could not restore', async () => {
    const { db } = (await openApp()).core;
    await expect(saveTaxAnswers(db, 2025, { employmentCountry: 'ZZ' })).rejects.toThrow('Choose a country.');
  });
});

test.each([
  ['2024-01-01', false],
  ['2024-01-02', true],
  ['2025-12-31', true],
  ['2026-01-01', false],
])('a period that starts on %s overlaps 2025: %s', (start, expected) => {
  expect(createPeriodSchema(2025).isValidSync({ start: fromIso(start) })).toBe(expected);
});

describe('residence schema', () => {
  const schema = createResidenceSchema(2025, fromIso('2026-03-01'));
  const validFields = {
    country: 'PT',
    start: fromIso('2023-05-01'),
    isOngoing: true,
    end: null,
    housing: 'room',
  };

  test.each([
    ['The IRS doesn’t treat this as a foreign country.', { country: 'PR' }],
    ['This is after the 2025 tax year.', { start: fromIso('2026-01-01') }],
    ['Enter the day you moved away.', { isOngoing: false }],
    ['This is before the 2025 tax year.', { isOngoing: false, end: fromIso('2024-12-31') }],
    ['This date is in the future.', { isOngoing: false, end: fromIso('2026-03-02') }],
    ['This can’t be before the day', { isOngoing: false, ...parseRange('2025-06-01', '2025-05-31') }],
    ['Choose the kind of home.', { housing: undefined }],
  ])('rejects with "%s"', (message, changes) => {
    expect(() => schema.validateSync({ ...validFields, ...changes })).toThrow(message);
  });

  test('discards the end date of an ongoing residence', () => {
    expect(schema.validateSync({ ...validFields, end: fromIso('2025-06-01') }).end).toBeNull();
  });
});

test.each([
  ['These dates hold only 11 days.', { days: 12, income: 0 }],
  ['Income needs at least one business day.', { days: 0, income: 100 }],
  ['Enter a whole number.', { days: NaN, income: 0 }],
])('the US work schema rejects with "%s"', (message, fields) => {
  const schema = createWorkSchema(parseRange('2025-06-10', '2025-06-20'));
  expect(() => schema.validateSync(fields)).toThrow(message);
});

test('the filer schema composes combining accents', () => {
  expect(filerSchema.validateSync({ filerName: 'Jose\u0301' }).filerName).toBe('Jos\u00e9');
});

test('the filer schema rejects a script that the form cannot print', () => {
  expect(() => filerSchema.validateSync({ filerName: '山田' })).toThrow('Use Latin letters');
});
