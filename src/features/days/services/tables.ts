import { defineTable } from '@/db/table';
import type { DayEdit, Stay } from '../types/edit.types';
import type { Point } from '../types/point.types';

export const pointsTable = defineTable<Point>('points', {
  timestamp: 'plain',
  source: 'plain',
  lat: 'plain',
  lon: 'plain',
  tzOffsetMin: 'plain',
  accuracyM: 'plain',
  speed: 'plain',
  altitude: 'plain',
  batchId: 'plain',
  createdAt: 'plain',
  countryCode: 'plain',
  nearbyCountries: 'plain',
  nearAirport: 'boolean',
  zoneOffsetMin: 'plain',
  verdict: 'plain',
  countedIn: 'plain',
});

export const staysTable = defineTable<Stay>('stays', {
  id: 'plain',
  sequence: 'plain',
  country: 'plain',
  start: 'plain',
  end: 'plain',
  transitDays: 'json',
  ongoing: 'boolean',
  replaces: 'boolean',
  batchId: 'plain',
  savedAt: 'plain',
});

export const dayEditsTable = defineTable<DayEdit>('day_edits', {
  day: 'plain',
  overrideCountry: 'plain',
  overriddenAt: 'plain',
  inTransit: 'boolean',
  claimed: 'boolean',
  deletions: 'json',
});
