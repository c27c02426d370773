import { DAY_MS } from '@/utils/day';
import { advanceClock, captureFix, openPaidApp } from '../../support/paid-app';
import { IN_LONDON } from '../../support/schengen-scenarios';
import { getPendingAlerts, getShownTitles } from './support';

/** Opens the app on January 11 with a plan that expired at noon on January 10. */
async function openAfterExpiry({ online }) {
  const app = await openPaidApp(IN_LONDON);
  app.services.billing.expiresAt = Date.parse('2027-01-10T12:00Z');
  await app.resume();
  app.services.network.online = online;
  advanceClock(app, '2027-01-11T12:00Z');
  await app.resume();
  return app;
}

test('a lapse is announced once', async () => {
  const app = await openAfterExpiry({ online: true });
  await captureFix(app, '2027-01-12T12:00Z', 'London');
  expect(getShownTitles(app)).toEqual(['Visa alerts are off']);
});

test('an unconfirmed plan schedules a warning for the day before its 7-day grace period ends', async () => {
  const app = await openAfterExpiry({ online: false });
  expect(getPendingAlerts(app)).toEqual([['2027-01-16T09:00', 'Visa alerts are about to pause']]);
});

test('a confirmed renewal cancels the warning', async () => {
  const app = await openAfterExpiry({ online: false });
  app.services.billing.expiresAt += 365 * DAY_MS;
  app.services.network.online = true;
  await app.resume();
  expect(getPendingAlerts(app)).toEqual([]);
});
