import { countryInSentence, searchCountries } from '@/utils/countries';
import { flagSvg } from '@/utils/flags';

test.each([
  ['UK', 'GB'],
  ['usa', 'US'],
  ['Turkey', 'TR'],
  ['curacao', 'CW'],
  ['saint lucia', 'LC'],
  ['zeal', 'NZ'],
  ['port', 'PT'],
])('the first search result for %s is %s', (query, expected) => {
  expect(searchCountries(query)[0]).toBe(expected);
});

test('an empty query lists the 249 ISO countries and Kosovo', () => {
  expect(searchCountries('')).toHaveLength(250);
});

test('every country has a flag', () => {
  expect(searchCountries('').filter((code) => !flagSvg(code))).toEqual([]);
});

test.each([
  ['GB', 'the United Kingdom'],
  ['NL', 'the Netherlands'],
  ['DO', 'the Dominican Republic'],
  ['ES', 'Spain'],
])('%s in a sentence is "%s"', (code, expected) => {
  expect(countryInSentence(code)).toBe(expected);
});
