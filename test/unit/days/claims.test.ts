import { editDay } from '@/features/days/services/day-edit.service';
import { claimableDaysOf } from '@/features/days/utils/ledger';
import { presenceOf } from '@/features/presence/utils/presence';
import { tripsOf } from '@/features/trips/utils/trips';
import { toIso } from '@/utils/day';
import { toFix } from '../../../dev/scenario/apply-scenario';
import { createFix, getRecord, JUNE_2, openWithFixes } from './support';

const US_CONNECTION = [
  createFix('02T08:00', 'torontoAirport'),
  createFix('02T11:00', 'newYorkAirport'),
  createFix('02T18:00', 'nassauAirport'),
];
const FLIGHT_HOME = [createFix('02T20:00', 'torontoAirport'), createFix('03T06:00', 'newYorkAirport')];
const DEPARTURE_BY_SEA = [createFix('02T08:00', 'lisbon'), createFix('02T20:00', 'atlantic')];

async function getClaims(fixes) {
  const app = await openWithFixes(fixes);
  return Object.fromEntries(claimableDaysOf(app.ledger()).map(({ day, claim }) => [toIso(day), claim]));
}

test('a US connection between two foreign countries is claimable', async () => {
  expect(await getClaims(US_CONNECTION)).toEqual({ '2025-06-02': 'passage' });
});

test('both days of a sea passage of 23 hours 59 minutes are claimable', async () => {
  const fixes = [...DEPARTURE_BY_SEA, createFix('03T07:59', 'madrid')];
  expect(await getClaims(fixes)).toEqual({ '2025-06-02': 'passage', '2025-06-03': 'passage' });
});

test('a sea passage of 24 hours is not claimable', async () => {
  expect(await getClaims([...DEPARTURE_BY_SEA, createFix('03T08:00', 'madrid')])).toEqual({});
});

test('a round trip into the US by land is not claimable', async () => {
  const fixes = [
    createFix('02T08:00', 'tijuana'),
    createFix('02T12:00', 'escondido'),
    createFix('02T18:00', 'tijuana'),
  ];
  expect(await getClaims(fixes)).toEqual({});
});

test('a day that ends at an airport before a flight home is claimable', async () => {
  expect(await getClaims(FLIGHT_HOME)).toEqual({ '2025-06-02': 'flight-home' });
});

test('a claimed day is counted', async () => {
  const app = await openWithFixes(US_CONNECTION);
  expect(presenceOf(app.ledger()).fullDays).toBe(0);
  await editDay(app.core, JUNE_2, { claimed: true });
  expect(presenceOf(app.ledger()).fullDays).toBe(1);
});

test('a claim changes no trip', async () => {
  const app = await openWithFixes(US_CONNECTION);
  const expected = tripsOf(app.ledger());
  await editDay(app.core, JUNE_2, { claimed: true });
  expect(tripsOf(app.ledger())).toEqual(expected);
});

test('a claim stops counting when a late fix shows that the day ended in the US', async () => {
  const app = await openWithFixes(FLIGHT_HOME);
  await editDay(app.core, JUNE_2, { claimed: true });
  await app.capture([toFix(createFix('02T23:00', 'newYorkAirport'))]);
  expect(getRecord(app, JUNE_2)).toMatchObject({ isFullForeignDay: false, reason: 'home' });
});
