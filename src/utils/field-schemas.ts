import { number, string } from 'yup';
import { isCountryCode } from './countries';
import { dayOf } from './day';

/** The value of a `DateField`: a day number, or NaN for text that is no date. */
export const daySchema = number()
  .typeError('Enter a date such as Apr 23, 2025.')
  .integer()
  .min(dayOf(1900, 1, 1), 'Enter a date from 1900 on.')
  .max(dayOf(2199, 12, 31), 'Enter a date before 2200.');

export const countrySchema = string()
  .required('Choose a country.')
  .test('is-country', 'Choose a country.', isCountryCode);

export const nullableCountrySchema = string()
  .nullable()
  .defined()
  .test('is-country', 'Choose a country.', (code) => code === null || isCountryCode(code));
