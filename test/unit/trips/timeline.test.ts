import { addStays } from '@/features/stays/services/stay.service';
import { buildTimeline, findSelectedTrip, formatRowDates } from '@/features/trips/utils/timeline';
import { tripsOf } from '@/features/trips/utils/trips';
import { fromIso, toIso } from '@/utils/day';
import { openApp } from '../../support/app';

const HISTORY = {
  today: '2025-02-10',
  stays: [
    { country: 'FR', start: '2024-12-01', end: '2024-12-20' },
    { country: 'ES', start: '2024-12-20', end: '2025-01-10' },
    { country: 'FR', start: '2025-01-15', end: '2025-01-31' },
    { country: 'GB', start: '2025-01-31', end: '2025-02-10' },
  ],
};

function formatItem(item) {
  if (item.kind === 'year') return `${item.year}: ${item.summary}`;
  if (item.kind === 'gap') return `gap ${toIso(item.gap.start)} ${toIso(item.gap.end)}`;
  return `${item.trip.country} ${item.trip.days}`;
}

let ledger;
beforeAll(async () => {
  ledger = (await openApp(HISTORY)).ledger();
});

describe('buildTimeline', () => {
  test('lists trips and gaps newest first under their start year', () => {
    expect(buildTimeline(ledger, null).map(formatItem)).toEqual([
      '2025: 2 trips · 2 countries',
      'GB 11',
      'FR 17',
      'gap 2025-01-11 2025-01-14',
      '2024: 2 trips · 2 countries',
      'ES 22',
      'FR 20',
    ]);
  });

  test('omits other countries and gaps when filtered', () => {
    expect(buildTimeline(ledger, 'FR').map(formatItem)).toEqual([
      '2025: 1 trip',
      'FR 17',
      '2024: 1 trip',
      'FR 20',
    ]);
  });

  test('flags the first and last row of each year', () => {
    const items = buildTimeline(ledger, null);
    expect(items.filter((item) => item.first).map(formatItem)).toEqual(['GB 11', 'ES 22']);
    expect(items.filter((item) => item.last).map(formatItem)).toEqual(['gap 2025-01-11 2025-01-14', 'FR 20']);
  });

  test('lists a one-day stopover below the trip that starts on the same date', async () => {
    const app = await openApp({
      today: '2025-02-10',
      stays: [
        { country: 'DE', start: '2025-02-01', end: '2025-02-10' },
        { country: 'BE', start: '2025-02-01', end: '2025-02-01' },
      ],
    });
    expect(buildTimeline(app.ledger(), null).slice(1).map(formatItem)).toEqual(['DE 10', 'BE 1']);
  });
});

describe('findSelectedTrip', () => {
  test('defaults to the latest trip', () => {
    expect(findSelectedTrip(ledger, null, null).country).toBe('GB');
  });

  test('defaults to the latest trip that matches the filter', () => {
    expect(findSelectedTrip(ledger, null, 'FR').start).toBe(fromIso('2025-01-15'));
  });

  test('follows the chosen trip when an edit changes its start', async () => {
    const app = await openApp(HISTORY);
    const [chosenTrip] = tripsOf(app.ledger());
    await addStays(app.core, [{ country: 'FR', start: fromIso('2024-11-20'), end: fromIso('2024-11-30') }]);
    expect(findSelectedTrip(app.ledger(), chosenTrip, null).start).toBe(fromIso('2024-11-20'));
  });
});

test.each([
  ['2025-02-10', '2025-02-10', 'Today'],
  ['2025-01-31', '2025-02-10', 'Jan 31 – today'],
  ['2024-12-20', '2025-02-10', 'Dec 20, 2024 – today'],
  ['2024-12-01', '2024-12-20', 'Dec 1 – 20'],
  ['2024-12-20', '2025-01-10', 'Dec 20, 2024 – Jan 10, 2025'],
])('formatRowDates formats %s to %s as "%s"', (start, end, expected) => {
  expect(formatRowDates({ start: fromIso(start), end: fromIso(end) }, fromIso('2025-02-10'))).toBe(expected);
});
