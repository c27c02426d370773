import fc from 'fast-check';
import { deleteAllData } from '@/features/backup/services/delete-all';
import { presenceOf } from '@/features/presence/utils/presence';
import { shortStatus } from '@/features/visas/utils/describe-rule';
import { activeStatuses } from '@/features/visas/utils/rule-status';
import { DAY_MS, fromIso, toIso } from '@/utils/day';
import { openApp } from '../../support/app';
import { advanceClock, captureFix, openPaidApp } from '../../support/paid-app';
import { DAY_85, IN_LONDON, SCHENGEN } from '../../support/schengen-scenarios';

const TODAY = fromIso('2027-01-07');

const LOCKED = {
  entries: [],
  message: {
    title: 'Your days at a glance',
    body: 'Unlock with Plus or Premium',
    locked: true,
    link: 'daymark://plans',
  },
};

const getEntries = (app) => app.services.widgets.snapshot.entries;

/** Spends January 1 to 7 in the UK, then captures a background fix in Paris on January 8. */
async function openAfterCrossing() {
  const app = await openPaidApp(IN_LONDON);
  await captureFix(app, '2027-01-08T12:00Z', 'Paris');
  return app;
}

test('a background fix that crosses into Schengen updates the snapshot', async () => {
  const [entry] = getEntries(await openAfterCrossing());
  expect(entry).toMatchObject({
    day: fromIso('2027-01-08'),
    count: { title: 'France', flag: 'FR', emoji: '🇫🇷', value: '7', headline: '323 days to go' },
    visa: {
      title: 'Schengen Area',
      emoji: '🇪🇺',
      headline: '89 days left',
      date: 'Apr 7',
      usage: '1 of 90 days used',
    },
  });
});

test('with the app closed for ten days, each entry has the deadline and count that Home would show', async () => {
  const app = await openAfterCrossing();
  const entries = getEntries(app);
  for (let daysClosed = 1; daysClosed <= 10; daysClosed += 1) {
    app.services.clock.instant += DAY_MS;
    await app.resume();
    const [status] = activeStatuses(app.ledger(), app.visas.store.getState().rules);
    expect(shortStatus(status)).toBe(`${89 - daysClosed} days left`);
    expect(entries[daysClosed]).toMatchObject({
      day: app.ledger().today,
      count: { value: String(presenceOf(app.ledger()).best.fullDays) },
      visa: { headline: shortStatus(status), date: 'Apr 7' },
    });
  }
});

test('a projected entry equals the entry computed on its date, for any stay', async () => {
  const stay = fc.record({
    startOffset: fc.oneof(fc.integer({ min: 345, max: 375 }), fc.integer({ min: 40, max: 800 })),
    endOffset: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 40 })),
  });
  const property = fc.asyncProperty(stay, async ({ startOffset, endOffset }) => {
    const stays = [{ country: 'DE', start: toIso(TODAY - startOffset), end: toIso(TODAY - endOffset) }];
    const app = await openPaidApp({ stays, rules: SCHENGEN });
    for (const projected of getEntries(app).slice(1)) {
      app.services.clock.instant += DAY_MS;
      await app.core.journal.catchUp();
      await app.refresh();
      expect(projected).toEqual(getEntries(app)[0]);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 12, examples: [[{ startOffset: 360, endOffset: 28 }]] });
});

test('the snapshot covers today and the next 14 days', async () => {
  const entries = getEntries(await openPaidApp(DAY_85));
  expect(entries.map(({ day }) => day)).toEqual(Array.from({ length: 15 }, (_, index) => TODAY + index));
});

test('the count gains today at midnight and no unrecorded day after it', async () => {
  const entries = getEntries(await openPaidApp(DAY_85));
  expect(entries.map(({ count }) => count.value)).toEqual(['84', ...Array(14).fill('85')]);
});

test('an entry is marked stale once a whole day has no record', async () => {
  const entries = getEntries(await openPaidApp(DAY_85));
  expect(entries.slice(0, 3).map(({ count }) => count.warning)).toEqual([null, null, 'As of Jan 7']);
});

test('the countdown becomes an overstay with the app closed', async () => {
  const entries = getEntries(await openPaidApp(DAY_85));
  expect(entries.slice(4, 7).map(({ visa }) => [visa.headline, visa.tone, visa.date])).toEqual([
    ['1 day left', 'warning', 'Jan 12'],
    ['Last day', 'danger', 'Jan 12'],
    ['1 day over', 'danger', null],
  ]);
});

test('the visa pane links to the rule with the nearest deadline', async () => {
  const app = await openPaidApp({
    ...DAY_85,
    rules: [...SCHENGEN, { countries: ['DE'], maxDays: 87, windowDays: 365 }],
  });
  const nearestRule = app.visas.store.getState().rules[1];
  expect(getEntries(app)[0].visa).toMatchObject({
    date: 'Jan 9',
    link: `daymark://visas/rule/${nearestRule.id}`,
  });
});

test('the visa pane has no deadline outside the area', async () => {
  const app = await openPaidApp(DAY_85);
  await captureFix(app, '2027-01-08T08:00Z', 'London');
  expect(getEntries(app)[0].visa).toMatchObject({ detail: 'No stay in progress', date: null });
});

test('with no days left outside the area, the visa pane is neutral and gives the next available day', async () => {
  // October 1 leaves the 180-day window on March 30.
  const stays = [
    { country: 'DE', start: '2026-10-01', end: '2026-12-29' },
    { country: 'GB', start: '2026-12-29', end: '2027-01-07' },
  ];
  const [entry] = getEntries(await openPaidApp({ stays, rules: SCHENGEN }));
  expect(entry.visa).toMatchObject({
    headline: 'No days left',
    tone: 'neutral',
    detail: 'Wait until',
    date: 'Mar 30',
  });
});

test('an overstay in an area that the user has left does not hide the running deadline', async () => {
  const stays = [
    { country: 'DE', start: '2026-09-20', end: '2026-12-29' },
    { country: 'JP', start: '2026-12-29', end: '2027-01-07' },
  ];
  const [entry] = getEntries(await openPaidApp({ stays, rules: [...SCHENGEN, { preset: 'japan' }] }));
  expect(entry.visa).toMatchObject({ title: 'Japan', headline: '80 days left' });
});

test('the visa pane reports unknown days with the count', async () => {
  const app = await openPaidApp({
    stays: [{ country: 'DE', start: '2027-01-01', end: '2027-01-05' }],
    rules: SCHENGEN,
  });
  expect(getEntries(app)[0].visa.usage).toBe('5 of 90 days used\n2 unknown days');
});

test('without a rule the visa pane links to the Visas tab', async () => {
  const [entry] = getEntries(await openPaidApp({ ...DAY_85, rules: [] }));
  expect(entry.visa).toMatchObject({ headline: 'No rule yet', link: 'daymark://visas' });
});

test('a closed period is not presented as the current standing', async () => {
  const stays = [
    { country: 'FR', start: '2024-01-01', end: '2024-12-31' },
    { country: 'US', start: '2027-01-01', end: '2027-01-07' },
  ];
  const [entry] = getEntries(await openPaidApp({ stays }));
  expect(entry.count).toMatchObject({
    value: '366',
    headline: 'Period closed',
    warning: 'Ended Dec 31, 2024',
  });
});

test('entries stop 7 days after the plan expires', async () => {
  const app = await openPaidApp(DAY_85);
  app.services.billing.expiresAt = Date.parse('2027-01-09T12:00Z');
  await app.resume();
  expect(toIso(getEntries(app).at(-1).day)).toBe('2027-01-16');
});

describe('the snapshot has no travel data', () => {
  test('on the free tier', async () => {
    const app = await openApp(DAY_85);
    expect(app.services.widgets.snapshot).toEqual(LOCKED);
  });

  test('after deleting all data', async () => {
    const app = await openPaidApp(DAY_85);
    await deleteAllData(app, app.services);
    expect(app.services.widgets.snapshot).toEqual({
      entries: [],
      message: {
        title: 'No travel recorded yet',
        body: 'Open Daymark to start',
        locked: false,
        link: 'daymark://',
      },
    });
  });

  test('after a lapse that the store confirms', async () => {
    const app = await openPaidApp(DAY_85);
    advanceClock(app, '2028-01-08T12:00Z');
    await app.resume();
    expect(app.services.widgets.snapshot).toEqual(LOCKED);
  });

  test('after a background fix past the offline grace period', async () => {
    const app = await openPaidApp(DAY_85);
    app.services.network.online = false;
    await captureFix(app, '2028-01-15T12:00Z', 'Berlin');
    expect(app.services.widgets.snapshot).toEqual(LOCKED);
  });
});
