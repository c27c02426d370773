import { tripsIn } from '@/features/reports/utils/trip-list';
import { ruleStatus } from '@/features/visas/utils/rule-status';
import { yearRange } from '@/utils/day';
import { openApp } from '../../support/app';
import { createPresetRule, createTrip } from '../../support/visa-fixtures';

/** Opens the app on March 10 with a trip to France planned for March 1 to 31. */
async function openAppWithPlan() {
  const app = await openApp({
    today: '2025-03-10',
    stays: [{ country: 'GB', start: '2025-02-01', end: '2025-02-28' }],
  });
  await app.planner.save(createTrip('FR', '2025-03-01', '2025-03-31'), 'france');
  return app;
}

const getCountries = (planner) => planner.store.getState().plans.map((plan) => plan.country);

test('a planned trip uses no visa days, even after it has started', async () => {
  const app = await openAppWithPlan();
  await app.reload();
  expect(ruleStatus(app.ledger(), createPresetRule('schengen')).used).toBe(0);
});

test('a planned trip is not exported as travel', async () => {
  const app = await openAppWithPlan();
  await app.reload();
  expect(tripsIn(app.ledger(), yearRange(2025)).map((trip) => trip.country)).toEqual(['GB']);
});

test.each([
  ['has ended', '2025-01-01', '2025-01-31', 'This date has passed'],
  ['ends before it starts', '2025-05-10', '2025-05-01', 'can’t be before the first'],
  ['ends over five years ahead', '2030-03-01', '2030-03-11', 'up to five years ahead'],
  ['starts over five years ago', '2015-05-01', '2025-05-10', 'over five years ago'],
  ['overlaps another', '2025-03-30', '2025-04-10', 'overlaps your trip to France, Mar 1 – 31'],
])('a trip that %s is rejected', async (_, start, end, message) => {
  const { planner } = await openAppWithPlan();
  await expect(planner.save(createTrip('IT', start, end))).rejects.toThrow(message);
});

test('two trips may share a travel day', async () => {
  const { planner } = await openAppWithPlan();
  await planner.save(createTrip('IT', '2025-03-31', '2025-04-10'));
  expect(getCountries(planner)).toEqual(['FR', 'IT']);
});

test('an updated trip does not overlap its previous version', async () => {
  const { planner } = await openAppWithPlan();
  await planner.save(createTrip('ES', '2025-03-05', '2025-04-05'), 'france');
  expect(getCountries(planner)).toEqual(['ES']);
});

test('deleting a trip can be undone', async () => {
  const { planner } = await openAppWithPlan();
  const undo = await planner.remove('france');
  expect(getCountries(planner)).toEqual([]);
  await undo();
  expect(getCountries(planner)).toEqual(['FR']);
});
