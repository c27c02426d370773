import { overlap, type Day, type DayRange } from '@/utils/day';
import type { DayRecord, Evidence } from '../types/day.types';
import type { Span } from '../types/point.types';
import { UNTOUCHED } from './hand-days';
import { resolveRecordedDay, type HandEnd } from './recorded-day';
import { resolveSilence } from './silent-days';
import { buildTrack, countedSpans, type Step } from './track';

/** Clocks differ by up to 28 hours, so only dates this far apart are sure to be in order of time. */
const DATE_OVERLAP = 3;

/** The earliest span in time among those dated on or after the step's own date. */
function earliestFrom(step: Step): Span {
  let earliest = step;
  while (earliest.before && earliest.before.span.day >= step.span.day) earliest = earliest.before;
  return earliest.span;
}

/** Works out each date of a range, as if nothing lay outside it. */
function resolveRange(evidence: Evidence, range: DayRange): DayRecord[] {
  const records: DayRecord[] = [];
  let latest: Span | undefined;
  let handEnd: HandEnd | undefined;
  let eve: Step | undefined;

  function fillSilence(end: Day, after: Span | undefined): void {
    for (const record of resolveSilence(
      { start: range.start + records.length, end, before: latest, after },
      evidence,
    )) {
      if (record.source === 'manual' || evidence.hand.get(record.day)?.inTransit) {
        handEnd = { day: record.day, country: record.primaryCountry };
      }
      records.push(record);
    }
  }

  buildTrack(evidence, range).forEach((steps, index) => {
    const day = range.start + index;
    const first = steps[0];
    const last = steps[steps.length - 1];
    if (first && last) {
      if (records.length < index) fillSilence(day - 1, earliestFrom(first));
      const hand = evidence.hand.get(day) ?? UNTOUCHED;
      records.push(resolveRecordedDay({ day, hand, steps, first, last, eve, handEnd }, evidence));
      if (!latest || last.span.to > latest.to) latest = last.span;
    }
    eve = last;
  });
  fillSilence(range.end, undefined);
  return records;
}

function isKnown({ traces, hand }: Evidence, day: Day): boolean {
  return traces.has(day) || hand.has(day);
}

/** Narrows a range that holds every known date to: the first known date through the date after the last. */
function extentWithin(evidence: Evidence, { start, end }: DayRange): DayRange | null {
  while (start <= end && !isKnown(evidence, start)) start += 1;
  while (end >= start && !isKnown(evidence, end)) end -= 1;
  return start <= end ? { start, end: end + 1 } : null;
}

/** Widens a range past the nearest counted point on each side: nothing further off bears on it. */
function widen(evidence: Evidence, range: DayRange, extent: DayRange): DayRange {
  let start = range.start - DATE_OVERLAP;
  let end = range.end + DATE_OVERLAP;
  while (start > extent.start && countedSpans(evidence, start).length === 0) start -= 1;
  while (end < extent.end && countedSpans(evidence, end).length === 0) end += 1;
  return overlap({ start: start - DATE_OVERLAP, end: end + DATE_OVERLAP }, extent);
}

/** Every date from the first known one, and then one more that stands for any later date. */
export function resolveDays(evidence: Evidence): DayRecord[] {
  const known = { start: Infinity, end: -Infinity };
  const include = (_: unknown, day: Day): void => {
    if (day < known.start) known.start = day;
    if (day > known.end) known.end = day;
  };
  evidence.traces.forEach(include);
  evidence.hand.forEach(include);
  const extent = extentWithin(evidence, known);
  return extent ? resolveRange(evidence, extent) : [];
}

/** Equals `resolveDays`, but works out only the dates that a change to the traces in `changed` can reach. */
export function updateDays(
  previous: readonly DayRecord[],
  evidence: Evidence,
  changed: DayRange,
): DayRecord[] {
  const firstDay = previous[0]?.day ?? changed.start;
  const extent = extentWithin(evidence, {
    start: Math.min(firstDay, changed.start),
    end: Math.max(firstDay + previous.length, changed.end),
  });
  if (!extent) return [];
  const affected = widen(evidence, changed, extent);
  const context = widen(evidence, affected, extent);
  const unchanged = (start: Day, end: Day): DayRecord[] =>
    start > end ? [] : previous.slice(start - firstDay, end - firstDay + 1);
  return unchanged(extent.start, affected.start - 1).concat(
    resolveRange(evidence, context).slice(affected.start - context.start, affected.end - context.start + 1),
    unchanged(affected.end + 1, extent.end),
  );
}
