import fc from 'fast-check';
import { createAlerts } from '@/features/alerts/services/alerts.service';
import { HOUR_MS } from '@/utils/day';
import { createZoneOffsetReader } from '@/utils/zone-offset';
import { addRules } from '../../../dev/scenario/rules';
import { openApp } from '../../support/app';
import { advanceClock, captureFix, openPaidApp } from '../../support/paid-app';
import { DAY_85, SCHENGEN } from '../../support/schengen-scenarios';
import { getPendingAlerts, getShownTitles } from './support';

const FIRST_REMINDER = 'Schengen Area: 3 days left';

async function publishAfterRestart({ core, services, visas, subscriptions }) {
  const alerts = await createAlerts(core, services, visas, subscriptions);
  await alerts.publish();
}

test('each alert is delivered exactly once for any sequence of fixes and alert-hour changes', async () => {
  const step = fc.record({
    elapsedHours: fc.integer({ min: 1, max: 30 }),
    alertHour: fc.integer({ min: 0, max: 23 }),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 16 }), async (steps) => {
    const app = await openPaidApp(DAY_85);
    for (const { elapsedHours, alertHour } of steps) {
      await captureFix(
        app,
        new Date(app.services.clock.now() + elapsedHours * HOUR_MS).toISOString(),
        'Berlin',
      );
      await app.core.settings.update({ alertHour });
      await app.refresh();
    }
    advanceClock(app, '2027-03-01T00:00Z');
    expect(getShownTitles(app)).toEqual([
      FIRST_REMINDER,
      'Schengen Area: 1 day left',
      'Schengen Area: today is your last safe day',
      'Schengen Area: over the limit',
    ]);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

test('a restart does not repeat a delivered alert', async () => {
  const app = await openPaidApp(DAY_85);
  advanceClock(app, '2027-01-09T10:00Z');
  await app.resume();
  await publishAfterRestart(app);
  expect(getShownTitles(app)).toEqual([FIRST_REMINDER]);
});

test('a restart schedules the alerts that the OS dropped', async () => {
  const app = await openPaidApp(DAY_85);
  app.services.notifier.pending.clear();
  await publishAfterRestart(app);
  expect(getPendingAlerts(app)).toHaveLength(4);
});

test('moving west after 9:00 does not repeat the reminder', async () => {
  const app = await openPaidApp(DAY_85);
  advanceClock(app, '2027-01-09T09:30Z');
  app.services.clock.offsetMin = -60;
  await app.resume();
  advanceClock(app, '2027-01-09T12:00Z');
  expect(getShownTitles(app)).toEqual([FIRST_REMINDER]);
});

test('moving east past 9:00 sends the skipped reminder immediately', async () => {
  const app = await openPaidApp(DAY_85);
  advanceClock(app, '2027-01-09T08:00Z');
  app.services.clock.offsetMin = 120;
  await app.resume();
  expect(getShownTitles(app)).toEqual([FIRST_REMINDER]);
});

test('reminders stay at 9:00 local time across a daylight-saving transition', async () => {
  // Day 90 is March 31. Berlin changes from UTC+1 to UTC+2 on March 28.
  const app = await openPaidApp({
    stays: [{ country: 'DE', start: '2027-01-01', end: '2027-01-07' }],
    rules: SCHENGEN,
  });
  app.services.clock.readZone = () => createZoneOffsetReader('Europe/Berlin');
  await app.resume();
  expect(getPendingAlerts(app).slice(1, 3)).toEqual([
    ['2027-03-24T08:00', 'Schengen Area: 7 days left'],
    ['2027-03-28T07:00', 'Schengen Area: 3 days left'],
  ]);
});

test('a reminder that the OS is late to deliver is not cancelled', async () => {
  const app = await openPaidApp(DAY_85);
  app.services.clock.instant = Date.parse('2027-01-09T09:05Z');
  await app.resume();
  advanceClock(app, '2027-01-09T09:20Z');
  expect(getShownTitles(app)).toEqual([FIRST_REMINDER]);
});

test('an immediate alert that the OS rejects is retried', async () => {
  const app = await openPaidApp({ ...DAY_85, rules: [] });
  const schedule = jest
    .spyOn(app.services.notifier, 'schedule')
    .mockRejectedValue(new Error('Scheduling failed.'));
  await addRules(app.visas, [{ countries: ['DE'], maxDays: 30, windowDays: 180 }]);
  await app.refresh();
  schedule.mockRestore();
  await app.refresh();
  expect(getShownTitles(app)).toEqual(['Germany: over the limit']);
});

describe('with 20 rules that need 120 alerts', () => {
  const rules = Array.from({ length: 20 }, (_, index) => ({
    countries: ['DE'],
    maxDays: 101 + index,
    windowDays: 180,
  }));

  test('at most 64 notifications are pending', async () => {
    const app = await openPaidApp({ ...DAY_85, rules });
    expect(app.services.notifier.pending.size).toBeGreaterThan(50);
    expect(app.services.notifier.pending.size).toBeLessThanOrEqual(64);
  });

  test('later refreshes schedule the remainder', async () => {
    const app = await openPaidApp({ ...DAY_85, rules });
    for (const date of ['2027-01-20', '2027-01-28', '2027-02-05'])
      await captureFix(app, `${date}T12:00Z`, 'Berlin');
    advanceClock(app, '2027-03-01T00:00Z');
    expect(getShownTitles(app)).toHaveLength(120);
  });
});

test('the free tier schedules nothing', async () => {
  const app = await openApp(DAY_85);
  await app.alerts.setEnabled(true);
  await app.refresh();
  expect(getPendingAlerts(app)).toEqual([]);
});

test('a reminder missed today without permission is sent once permission is granted', async () => {
  const app = await openPaidApp(DAY_85);
  app.services.notifier.status = 'denied';
  await app.resume();
  advanceClock(app, '2027-01-09T12:00Z');
  expect(getShownTitles(app)).toEqual([]);
  app.services.notifier.status = 'granted';
  await app.resume();
  expect(getShownTitles(app)).toEqual([FIRST_REMINDER]);
});

test('alerts delivered under a clock that was set ahead are scheduled again once it is corrected', async () => {
  const app = await openPaidApp(DAY_85);
  advanceClock(app, '2027-02-07T23:00Z');
  await app.resume();
  advanceClock(app, '2027-01-07T23:30Z');
  await app.resume();
  expect(getPendingAlerts(app)).toHaveLength(4);
});
