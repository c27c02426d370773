import { suggestCountries } from '@/features/days/utils/suggest-countries';
import { fromIso } from '@/utils/day';
import { openApp } from '../../support/app';

test('a day in a long gap suggests the countries on both sides, then home', async () => {
  const app = await openApp({
    today: '2025-05-31',
    stays: [
      { country: 'FR', start: '2025-01-01', end: '2025-01-31' },
      { country: 'IT', start: '2025-05-01', end: '2025-05-31' },
    ],
  });
  expect(suggestCountries(app.ledger(), fromIso('2025-03-15'))).toEqual(['FR', 'IT', 'US']);
});
