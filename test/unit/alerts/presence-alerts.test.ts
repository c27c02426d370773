import { presenceOf } from '@/features/presence/utils/presence';
import { advanceClock, captureFix, openPaidApp } from '../../support/paid-app';
import { getPendingAlerts, getShownTitles } from './support';

const createScenario = (start) => ({ stays: [{ country: 'MX', start, end: '2027-01-07' }] });

describe('reaching 330 days', () => {
  // February 12 through December 31 is 323 days, so January 7 is day 330.
  const DAY_330 = createScenario('2026-02-12');

  test('is scheduled for the morning after the 330th day', async () => {
    const app = await openPaidApp(DAY_330);
    expect(getPendingAlerts(app)).toEqual([['2027-01-08T09:00', 'You reached 330 days']]);
  });

  test('is not scheduled before the 330th day has a record', async () => {
    const app = await openPaidApp(createScenario('2026-02-13'));
    advanceClock(app, '2027-01-08T12:00Z');
    await app.resume();
    expect(getPendingAlerts(app)).toEqual([]);
  });

  test('is cancelled when the 330th day ends in the US', async () => {
    const app = await openPaidApp(DAY_330);
    await captureFix(app, '2027-01-07T23:30Z', 'New York');
    expect(getPendingAlerts(app).flat()).not.toContain('You reached 330 days');
  });

  test('is sent once while the user stays qualified', async () => {
    const app = await openPaidApp(DAY_330);
    for (const date of ['01-08', '01-09', '02-11', '02-12', '02-13', '03-15']) {
      await captureFix(app, `2027-${date}T12:00Z`, 'Mexico City');
    }
    expect(getShownTitles(app)).toEqual(['You reached 330 days']);
  });

  test('is not sent for a period that qualified months ago', async () => {
    const app = await openPaidApp(createScenario('2025-01-01'));
    expect([...getShownTitles(app), ...getPendingAlerts(app)]).toEqual([]);
  });
});

describe('after arriving in the US on January 8', () => {
  async function openAfterArrival(firstDayAbroad) {
    const app = await openPaidApp(createScenario(firstDayAbroad));
    await captureFix(app, '2027-01-08T18:00Z', 'New York');
    return app;
  }

  test('a full trailing year is warned as its 35 days run out on February 11', async () => {
    const app = await openAfterArrival('2025-01-01');
    expect(getPendingAlerts(app)).toEqual([
      ['2027-02-05T09:00', '7 US days left'],
      ['2027-02-09T09:00', '3 US days left'],
      ['2027-02-11T09:00', '1 US day left'],
    ]);
  });

  test('a first period is warned as its 35 days run out on February 11', async () => {
    const app = await openAfterArrival('2026-09-01');
    expect(getPendingAlerts(app)).toEqual([
      ['2027-02-04T09:00', '7 US days left'],
      ['2027-02-08T09:00', '3 US days left'],
      ['2027-02-10T09:00', '1 US day left'],
      ['2027-02-11T09:00', 'No US days left'],
    ]);
  });

  test.each([
    ['homeDaysLeft', '2025-01-01', '2027-02-05'],
    ['spareDays', '2026-09-01', '2027-02-04'],
  ])('the delivered alert matches %s on Home', async (field, firstDayAbroad, dueDate) => {
    const app = await openAfterArrival(firstDayAbroad);
    await captureFix(app, `${dueDate}T15:00Z`, 'New York');
    expect(presenceOf(app.ledger())[field]).toBe(7);
    expect(getShownTitles(app)).toEqual(['7 US days left']);
  });

  test('leaving the US cancels the warnings', async () => {
    const app = await openAfterArrival('2025-01-01');
    await captureFix(app, '2027-01-12T18:00Z', 'Mexico City');
    expect(getPendingAlerts(app)).toEqual([]);
  });

  test('a one-week vacation produces no warnings', async () => {
    expect(getPendingAlerts(await openAfterArrival('2027-01-01'))).toEqual([]);
  });
});
