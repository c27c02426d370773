import type { CountryCode } from '@/utils/countries';
import { dayOf, type Day } from '@/utils/day';
import type { ZoneId } from '../types/rule.types';

export interface Zone {
  name: string;
  flag: string;
  members: readonly CountryCode[];
  /** Places with codes of their own and no border checks toward the zone. */
  openBorders: readonly CountryCode[];
  /** The first date that counts, for recent members. */
  joined: Readonly<Record<CountryCode, Day>>;
}

export const ZONES: Record<ZoneId, Zone> = {
  schengen: {
    name: 'Schengen Area',
    flag: 'EU',
    members: 'AT BE BG CH CZ DE DK EE ES FI FR GR HR HU IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(
      ' ',
    ),
    openBorders: ['AX', 'MC', 'SM', 'VA'],
    joined: { HR: dayOf(2023, 1, 1), BG: dayOf(2024, 3, 31), RO: dayOf(2024, 3, 31) },
  },
};
