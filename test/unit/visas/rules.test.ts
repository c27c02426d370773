import { BLANK_RULE, findPreset, PRESETS } from '@/features/visas/constants/presets';
import {
  findPresetsToOffer,
  findSourcePreset,
  findSuggestedPresets,
} from '@/features/visas/utils/preset-matching';
import { ruleSchema } from '@/features/visas/utils/rule-schema';
import { fromIso } from '@/utils/day';
import { openApp } from '../../support/app';
import { createLedger, createPresetRule, createRange } from '../../support/visa-fixtures';

const VALID_FIELDS = { ...BLANK_RULE, countryCodes: ['TH'] };

describe('the rule schema', () => {
  test.each([
    ['a limit of 0', { maxDays: 0 }, 'maxDays'],
    ['an empty limit', { maxDays: null }, 'maxDays'],
    ['a limit that is not a number', { maxDays: NaN }, 'maxDays'],
    ['a limit equal to its window', { maxDays: 180 }, 'maxDays'],
    ['a yearly limit of 365', { kind: 'yearly', maxDays: 365 }, 'maxDays'],
    ['a rolling rule without a window', { windowDays: null }, 'windowDays'],
    ['a window above 3,660 days', { windowDays: 3661 }, 'windowDays'],
    ['an empty area', { countryCodes: [] }, 'countryCodes'],
    [
      'a year that starts on February 29',
      { kind: 'yearly', yearStartMonth: 2, yearStartDate: 29 },
      'yearStartDate',
    ],
    [
      'a reversed exempt period',
      { exemptions: [createRange('2025-02-01', '2025-01-01')] },
      'exemptions[0].end',
    ],
  ])('rejects %s', async (_, fields, path) => {
    await expect(ruleSchema.validate({ ...VALID_FIELDS, ...fields })).rejects.toMatchObject({ path });
  });

  test('ignores invalid values in fields that the kind does not use', async () => {
    const fields = { ...VALID_FIELDS, kind: 'visit', windowDays: NaN, yearStartDate: null };
    expect(await ruleSchema.validate(fields)).toMatchObject({ windowDays: null, yearStartDate: 1 });
  });

  test('accepts every preset', () => {
    expect(PRESETS.filter(({ fields }) => !ruleSchema.isValidSync(fields))).toEqual([]);
  });
});

describe('the visas service', () => {
  const getNames = (visas) => visas.store.getState().rules.map((rule) => rule.name);

  test('persists every field', async () => {
    const { visas } = await openApp();
    const fields = {
      ...findPreset('uk-tax').fields,
      countFrom: fromIso('2025-01-01'),
      exemptions: [createRange('2025-03-01', '2025-04-01')],
      active: false,
    };
    await visas.save(fields);
    await visas.reload();
    expect(visas.store.getState().rules).toMatchObject([fields]);
  });

  test('names an unnamed rule after its area', async () => {
    const { visas } = await openApp();
    await visas.save({ ...VALID_FIELDS, name: ' ', countryCodes: ['ES', 'PT'] });
    expect(getNames(visas)).toEqual(['Spain and Portugal']);
  });

  test('restores a deleted rule at its original index', async () => {
    const { visas } = await openApp({ rules: [{ preset: 'japan' }, { preset: 'mexico' }] });
    const undo = await visas.remove(visas.store.getState().rules[0].id);
    await undo();
    expect(getNames(visas)).toEqual(['Japan', 'Mexico']);
  });
});

describe('the preset offer', () => {
  function getOfferedIds(country, { rules = [], offeredIds = [], home = 'US' } = {}) {
    const ledger = createLedger('2025-06-01', [[country, '2025-06-01', '2025-06-01']], { home });
    return findPresetsToOffer(ledger, rules, offeredIds).map((preset) => preset.id);
  }

  test.each([
    ['ES', ['schengen']],
    ['CO', ['colombia-visit', 'colombia-year']],
    ['TH', ['thailand-tax']],
    ['PE', []],
  ])('in %s is %j', (country, expected) => {
    expect(getOfferedIds(country)).toEqual(expected);
  });

  test('is not repeated', () => {
    expect(getOfferedIds('JP', { offeredIds: ['japan'] })).toEqual([]);
  });

  test('is skipped where a rule exists, even an inactive one', () => {
    expect(getOfferedIds('JP', { rules: [createPresetRule('japan', { active: false })] })).toEqual([]);
  });

  test('includes the visa limit when only a tax rule covers the country', () => {
    expect(getOfferedIds('ES', { rules: [createPresetRule('spain-tax')] })).toEqual(['schengen']);
  });

  test('is skipped where a custom rule exists', () => {
    expect(getOfferedIds('JP', { rules: [{ ...BLANK_RULE, countryCodes: ['JP'] }] })).toEqual([]);
  });

  test('is skipped for a zone that contains the home country', () => {
    expect(getOfferedIds('FR', { home: 'DE' })).toEqual([]);
  });
});

test('suggested presets cover the last year’s countries, most recent first and without duplicates', () => {
  const ledger = createLedger('2025-06-01', [
    ['MX', '2024-01-01', '2024-02-01'],
    ['FR', '2025-01-01', '2025-01-10'],
    ['ES', '2025-01-10', '2025-01-20'],
    ['JP', '2025-03-01', '2025-03-10'],
  ]);
  expect(findSuggestedPresets(ledger, []).map((preset) => preset.id)).toEqual(['japan', 'schengen']);
});

test('a preset’s source is not cited once the rule is moved to another country', () => {
  expect(findSourcePreset(createPresetRule('japan', { countryCodes: ['KR'] }))).toBeUndefined();
});
