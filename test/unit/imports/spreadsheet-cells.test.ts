import { ALPHA_3_TO_ALPHA_2 } from '@/constants/country-aliases';
import countryNames from '@/constants/country-names.generated.json';
import { parseCountries, parseDateCell } from '@/features/imports/utils/spreadsheet/cells';
import { fromIso } from '@/utils/day';

describe('parseDateCell', () => {
  const april23 = fromIso('2025-04-23');

  test.each([
    '2025-04-23',
    '2025/04/23',
    '2025.04.23',
    '20250423',
    '2025年4月23日',
    '23.04.2025',
    '23/04/25',
    '23-Apr-25',
    '23 April 2025',
    'Apr 23, 2025',
    'Wednesday, April 23rd, 2025',
    '23 de abril de 2025',
    '23 avr. 2025',
    '2025-04-23 00:00:00',
    '2025-04-23T23:30:00.000-05:00',
    '23/04/2025 11:30 PM',
    '45770',
    '45770,75',
  ])('reads %s as April 23, 2025', (cell) => {
    expect(parseDateCell(cell, 'day-first')).toBe(april23);
  });

  test.each(['04/23/2025', '04-23-2025', '4/23/25'])('reads %s month first', (cell) => {
    expect(parseDateCell(cell, 'month-first')).toBe(april23);
  });

  test.each(['2025-02-29', '31/04/2025', 'April 2025', '23 April', '3 jui 2025', '0225-04-23', '22', ''])(
    'rejects "%s"',
    (cell) => {
      expect(parseDateCell(cell, 'day-first')).toBeNull();
    },
  );
});

describe('parseCountries', () => {
  test.each([
    ['NA', 'NA'],
    ['fr', 'FR'],
    ['DEU', 'DE'],
    ['UK', 'GB'],
    ['U.S.A.', 'US'],
    ['UAE', 'AE'],
    ['England', 'GB'],
    ['Czech Republic', 'CZ'],
    ['TURKIYE', 'TR'],
    ['🇯🇵', 'JP'],
    ['🇯🇵 Japan', 'JP'],
    ['Paris, France', 'FR'],
    ['France (Paris)', 'FR'],
    ['Georgia, USA', 'US'],
    ['New Mexico', 'US'],
    ['Lebanon, New Hampshire', 'US'],
    ['Montana, Bulgaria', 'BG'],
    ['Korea, Republic of', 'KR'],
    ['Korea (North)', 'KP'],
    ['Samoa (American)', 'AS'],
    ['Virgin Islands, U.S.', 'VI'],
  ])('reads %s as %s', (cell, expected) => {
    expect(parseCountries(cell)).toEqual([expected]);
  });

  test.each(['N/A', 'Los Angeles, CA', 'Frankfurt (FRA)', 'Lebanon, NH', 'Congo', ''])(
    'finds no country in "%s"',
    (cell) => {
      expect(parseCountries(cell)).toEqual([]);
    },
  );

  test('reads a list of countries', () => {
    expect(parseCountries('France / Spain')).toEqual(['FR', 'ES']);
  });

  test('reads every name that the trip export writes', () => {
    expect(Object.values(countryNames).flatMap(parseCountries)).toEqual(Object.keys(countryNames));
  });

  test('reads one three-letter code for every country', () => {
    expect([...ALPHA_3_TO_ALPHA_2.keys()].flatMap(parseCountries).sort()).toEqual(
      Object.keys(countryNames).sort(),
    );
  });
});
