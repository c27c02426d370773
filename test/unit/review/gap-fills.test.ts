import { gapsOf } from '@/features/days/utils/ledger';
import {
  describeGap,
  describeMoveDay,
  getStaysForMove,
  getStaysWithoutMove,
} from '@/features/review/utils/gap-fills';
import { addStays } from '@/features/stays/services/stay.service';
import { fromIso } from '@/utils/day';
import { openApp } from '../../support/app';

/** In each, June 1 is in the US, June 2 to 4 are a gap, and June 5 (today) is in France. */
const SCENARIOS = {
  recorded: {
    fixes: [
      { at: '2025-06-01T12:00:00Z', lat: 40.71, lon: -74 },
      { at: '2025-06-05T12:00:00Z', lat: 48.86, lon: 2.35 },
    ],
  },
  manual: {
    stays: [
      { country: 'US', start: '2025-06-01', end: '2025-06-01' },
      { country: 'FR', start: '2025-06-05', end: '2025-06-05' },
    ],
  },
};

/** Fills the gap with `getStays(gap)` and returns the countries of each day. */
async function fillGap(scenario, getStays) {
  const app = await openApp({ today: '2025-06-05', ...scenario });
  const gap = describeGap(app.ledger(), gapsOf(app.ledger())[0]);
  await addStays(app.core, getStays(gap));
  return app.ledger().days.map((record) => record.countries.join('+'));
}

describe.each(Object.entries(SCENARIOS))('a gap between %s days', (_, scenario) => {
  test('staying makes the day after the gap the travel day', async () => {
    expect(await fillGap(scenario, getStaysWithoutMove)).toEqual(['US', 'US', 'US', 'US', 'US+FR']);
  });

  test.each([
    ['2025-06-01', ['US+FR', 'FR', 'FR', 'FR', 'FR']],
    ['2025-06-02', ['US', 'US+FR', 'FR', 'FR', 'FR']],
    ['2025-06-03', ['US', 'US', 'US+FR', 'FR', 'FR']],
    ['2025-06-04', ['US', 'US', 'US', 'US+FR', 'FR']],
  ])('moving on %s makes it the only travel day', async (date, expected) => {
    expect(await fillGap(scenario, (gap) => getStaysForMove(gap, fromIso(date)))).toEqual(expected);
  });
});

test.each([
  ['US', 'FR', 'The day you reached France'],
  ['FR', 'US', 'The day you left France'],
])('a move from %s to %s asks for the date at its foreign end', (before, after, expected) => {
  expect(describeMoveDay(before, after, 'US')).toBe(expected);
});
