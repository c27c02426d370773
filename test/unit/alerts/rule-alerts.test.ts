import { deleteAllData } from '@/features/backup/services/delete-all';
import { addStays } from '@/features/stays/services/stay.service';
import { fromIso } from '@/utils/day';
import { advanceClock, captureFix, openPaidApp } from '../../support/paid-app';
import { DAY_85, IN_LONDON, SCHENGEN } from '../../support/schengen-scenarios';
import { getPendingAlerts, getShownTitles } from './support';

const getRule = (app) => app.visas.store.getState().rules[0];

const findPending = (app, title) =>
  [...app.services.notifier.pending.values()].find((notice) => notice.title === title);

async function updateRule(app, changes) {
  await app.visas.save({ ...getRule(app), ...changes }, getRule(app).id);
  await app.refresh();
}

describe('a background fix that crosses into Schengen on January 8', () => {
  let app;
  beforeAll(async () => {
    app = await openPaidApp(IN_LONDON);
    await captureFix(app, '2027-01-08T12:00Z', 'Paris');
  });

  // 24 days of January, 28 of February, 31 of March and 7 of April make 90.
  test('sends the last safe day immediately', () => {
    expect(getShownTitles(app)).toEqual(['Schengen Area: you can stay until Apr 7']);
  });

  test('schedules the default reminders and the overstay alert at 9:00', () => {
    expect(getPendingAlerts(app)).toEqual([
      ['2027-03-24T09:00', 'Schengen Area: 14 days left'],
      ['2027-03-31T09:00', 'Schengen Area: 7 days left'],
      ['2027-04-04T09:00', 'Schengen Area: 3 days left'],
      ['2027-04-06T09:00', 'Schengen Area: 1 day left'],
      ['2027-04-07T09:00', 'Schengen Area: today is your last safe day'],
      ['2027-04-08T09:00', 'Schengen Area: over the limit'],
    ]);
  });

  test('links the alerts to the rule', () => {
    const expectedPath = `visas/rule/${getRule(app).id}`;
    expect(app.services.notifier.shown[0].path).toBe(expectedPath);
    expect(findPending(app, 'Schengen Area: 7 days left').path).toBe(expectedPath);
  });

  test('words each reminder for its delivery date', () => {
    expect(findPending(app, 'Schengen Area: 1 day left').body).toBe('Leave by Apr 7. Apr 8 would be day 91.');
    expect(findPending(app, 'Schengen Area: today is your last safe day').body).toBe(
      'Leave today. Apr 8 would be day 91.',
    );
  });
});

test('crossing an internal Schengen border sends no entry alert', async () => {
  const app = await openPaidApp(DAY_85);
  await captureFix(app, '2027-01-08T12:00Z', 'Paris');
  expect(getShownTitles(app)).toEqual([]);
});

test('the first fix after installation sends no entry alert', async () => {
  const app = await openPaidApp({ rules: SCHENGEN });
  await captureFix(app, '2027-01-08T12:00Z', 'Paris');
  expect(getShownTitles(app)).toEqual([]);
});

test('entering during an exempt period sends no entry alert', async () => {
  const app = await openPaidApp(IN_LONDON);
  await updateRule(app, { exemptions: [{ start: fromIso('2027-01-01'), end: fromIso('2027-12-31') }] });
  await captureFix(app, '2027-01-08T12:00Z', 'Paris');
  expect(getShownTitles(app)).toEqual([]);
});

test.each([
  [89, '2026-12-28', 'Schengen Area: today is your last safe day'],
  [90, '2026-12-29', 'Schengen Area: over the limit'],
])('entering at 3:00 with %d days used sends one immediate alert', async (_usedDays, end, expectedTitle) => {
  const stays = [
    { country: 'DE', start: '2026-10-01', end },
    { country: 'GB', start: end, end: '2027-01-07' },
  ];
  const app = await openPaidApp({ stays, rules: SCHENGEN });
  await captureFix(app, '2027-01-08T03:00Z', 'Paris');
  expect(getShownTitles(app)).toEqual([expectedTitle]);
  await captureFix(app, '2027-01-08T12:00Z', 'Paris');
  expect(getShownTitles(app)).toEqual([expectedTitle]);
});

test('the remaining reminders arrive with the app closed', async () => {
  const app = await openPaidApp(DAY_85);
  advanceClock(app, '2027-01-17T00:00Z');
  expect(getShownTitles(app)).toEqual([
    'Schengen Area: 3 days left',
    'Schengen Area: 1 day left',
    'Schengen Area: today is your last safe day',
    'Schengen Area: over the limit',
  ]);
});

test('a second overstay in one visit is reported after the limit was extended', async () => {
  const app = await openPaidApp(DAY_85);
  await captureFix(app, '2027-01-13T12:00Z', 'Berlin');
  await updateRule(app, { maxDays: 95 });
  await captureFix(app, '2027-01-18T01:00Z', 'Berlin');
  expect(getPendingAlerts(app)).toEqual([['2027-01-18T09:00', 'Schengen Area: over the limit']]);
});

test('a reminder states the worst-case date when the window has unknown days', async () => {
  // 83 recorded days put day 90 on January 14. The two gap days would move it to January 12.
  const stays = [
    { country: 'DE', start: '2026-10-15', end: '2026-10-31' },
    { country: 'DE', start: '2026-11-03', end: '2027-01-07' },
  ];
  const app = await openPaidApp({ stays, rules: SCHENGEN });
  expect(findPending(app, 'Schengen Area: 3 days left').body).toBe(
    'Leave by Jan 14. Jan 15 would be day 91. With 2 unknown days, leave by Jan 12 to be sure.',
  );
  expect(findPending(app, 'Schengen Area: 1 day left').body).toContain('you may be over already');
});

test('a rule that counts midnights says to leave on the first day over the limit', async () => {
  const app = await openPaidApp(DAY_85);
  await updateRule(app, { counting: 'midnight' });
  expect(getPendingAlerts(app).at(-1)).toEqual(['2027-01-13T09:00', 'Schengen Area: leave today']);
});

test.each([
  ['leaving the area', (app) => captureFix(app, '2027-01-08T08:00Z', 'London')],
  ['removing the rule', (app) => app.visas.remove(getRule(app).id)],
  ['deactivating the rule', (app) => updateRule(app, { active: false })],
  ['deleting all data', (app) => deleteAllData(app, app.services)],
  ['disabling alerts', (app) => app.alerts.setEnabled(false)],
  [
    'a lapse',
    (app) => {
      app.services.billing.expiresAt = app.services.clock.now();
      return app.subscriptions.verify();
    },
  ],
])('%s cancels every pending alert', async (_name, applyChange) => {
  const app = await openPaidApp(DAY_85);
  expect(getPendingAlerts(app)).toHaveLength(4);
  await applyChange(app);
  await app.refresh();
  expect(getPendingAlerts(app)).toEqual([]);
});

test('a manual stay that the user left today schedules nothing', async () => {
  const app = await openPaidApp({ rules: SCHENGEN });
  await addStays(app.core, [
    { country: 'DE', start: fromIso('2026-10-15'), end: fromIso('2027-01-07'), ongoing: false },
  ]);
  await app.refresh();
  expect(getPendingAlerts(app)).toEqual([]);
});

test('changing the lead days and the hour reschedules the reminders', async () => {
  const app = await openPaidApp(DAY_85);
  await app.core.settings.update({ alertLeadDays: [2], alertHour: 18 });
  await app.refresh();
  expect(getPendingAlerts(app)).toEqual([
    ['2027-01-10T18:00', 'Schengen Area: 2 days left'],
    ['2027-01-13T18:00', 'Schengen Area: over the limit'],
  ]);
});

test('unknown days that could end the stay before the first reminder get their own alert', async () => {
  // Day 90 from January 1 is March 31. The 20 gap days of December 12 to 31 would move it to March 11.
  const stays = [
    { country: 'GB', start: '2026-12-01', end: '2026-12-11' },
    { country: 'DE', start: '2027-01-01', end: '2027-01-07' },
  ];
  const app = await openPaidApp({ stays, rules: SCHENGEN });
  expect(findPending(app, 'Schengen Area: maybe only 3 days left')).toMatchObject({
    at: Date.parse('2027-03-08T09:00Z'),
    body: 'You have 20 unknown days. If you spent them in the Schengen Area, your last safe day is Mar 11.',
  });
});

test('the entry alert of a tax rule does not read as permission to stay', async () => {
  // Night 184 from January 8 is July 10.
  const app = await openPaidApp({ ...IN_LONDON, rules: [{ preset: 'portugal-tax' }] });
  await captureFix(app, '2027-01-08T12:00Z', 'Lisbon');
  expect(app.services.notifier.shown).toMatchObject([
    {
      title: 'Portugal tax residence: within the limit until Jul 9',
      body: '1 of 183 nights used. Your visa has its own limit.',
    },
  ]);
});
