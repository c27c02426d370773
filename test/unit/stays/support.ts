import { recordOn } from '@/features/days/utils/ledger';
import { readStays } from '@/features/stays/services/stay.service';
import { tripsOf } from '@/features/trips/utils/trips';
import { fromIso, toIso } from '@/utils/day';

export const TODAY = '2025-06-30';

/** Builds the form's value with its default choices. */
export function createEntry(country, start, end, choices = {}) {
  return {
    country,
    start: fromIso(start),
    end: fromIso(end),
    ongoing: true,
    replaces: false,
    transit: {},
    ...choices,
  };
}

export const listStays = (app) => app.core.db.read(readStays);

export const listTrips = (app) =>
  tripsOf(app.ledger()).map(({ country, start, end }) => `${country} ${toIso(start)} ${toIso(end)}`);

export const listTransitDates = (app) =>
  app
    .ledger()
    .days.filter((record) => record.inTransit)
    .map((record) => toIso(record.day));

export const getRecord = (app, date) => recordOn(app.ledger(), fromIso(date));
