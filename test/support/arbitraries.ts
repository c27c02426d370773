import fc from 'fast-check';
import { DAY_MS, fromIso, MINUTE_MS } from '@/utils/day';

export const FIRST_DAY = fromIso('2025-01-01');

/** Positions that trigger every point rule. */
const POSITIONS = Object.values({
  lisbon: { lat: 38.7, lon: -9.2, tzOffsetMin: 0 },
  lisbonAirport: { lat: 38.7742, lon: -9.1342, tzOffsetMin: 0 },
  madrid: { lat: 40.4168, lon: -3.7038, tzOffsetMin: 60 },
  newYorkAirport: { lat: 40.6413, lon: -73.7781, tzOffsetMin: -300 },
  mexicanBorder: { lat: 32.525, lon: -117.035, tzOffsetMin: -480 },
  mexicanBorderLowAccuracy: { lat: 32.525, lon: -117.035, tzOffsetMin: -480, accuracyM: 3000 },
  usBorderLowAccuracy: { lat: 32.5505, lon: -117.04, tzOffsetMin: -480, accuracyM: 3000 },
  usBorder: { lat: 32.5505, lon: -117.04, tzOffsetMin: -480 },
  atlantic: { lat: 40, lon: -20, tzOffsetMin: -60 },
  airborneOverFrance: { lat: 47, lon: 2, tzOffsetMin: 60, speed: 240 },
  aucklandAirport: { lat: -37.0082, lon: 174.785, tzOffsetMin: 780 },
  tahitiAirport: { lat: -17.5537, lon: -149.607, tzOffsetMin: -600 },
});

const MINUTES_PER_DAY = 1440;

const intervalMinutesArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.integer({ min: 1, max: 25 }) },
  { weight: 5, arbitrary: fc.integer({ min: 60, max: 1500 }) },
  { weight: 2, arbitrary: fc.integer({ min: 1500, max: 9000 }) },
  { weight: 1, arbitrary: fc.integer({ min: 33 * MINUTES_PER_DAY, max: 38 * MINUTES_PER_DAY }) },
);

const stepArbitrary = fc.record({
  intervalMinutes: intervalMinutesArbitrary,
  position: fc.constantFrom(...POSITIONS),
  /** When not 0, the step reuses the position of the fix this many steps back. */
  repeatDistance: fc.constantFrom(0, 1, 2),
});

/** Fixes sorted by timestamp. */
export const fixesArbitrary = fc
  .array(stepArbitrary, { minLength: 1, maxLength: 45, size: 'max' })
  .map((steps) => {
    const fixes = [];
    let timestamp = FIRST_DAY * DAY_MS;
    for (const { intervalMinutes, position, repeatDistance } of steps) {
      timestamp += intervalMinutes * MINUTE_MS;
      const repeatedFix = fixes[fixes.length - repeatDistance];
      fixes.push({ accuracyM: 20, ...(repeatedFix ?? position), timestamp });
    }
    return fixes;
  });

/** The same fixes sorted by timestamp and in a random order. */
export const shuffledFixesArbitrary = fixesArbitrary.chain((sortedFixes) =>
  fc.record({
    sortedFixes: fc.constant(sortedFixes),
    shuffledFixes: fc.shuffledSubarray(sortedFixes, { minLength: sortedFixes.length }),
  }),
);

export const countryArbitrary = fc.constantFrom('PT', 'ES', 'US', 'MX', 'PR');

export const dayArbitrary = fc.integer({ min: FIRST_DAY - 5, max: FIRST_DAY + 70 });

export const stayArbitrary = fc
  .tuple(countryArbitrary, dayArbitrary, fc.nat(30))
  .map(([country, start, extraDays]) => ({ country, start, end: start + extraDays }));
