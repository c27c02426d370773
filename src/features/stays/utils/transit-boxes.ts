import type { Ledger } from '@/features/days/types/day.types';
import type { Stay } from '@/features/days/types/edit.types';
import { isForeign } from '@/features/days/utils/foreign';
import { recordOn } from '@/features/days/utils/ledger';
import type { Day } from '@/utils/day';
import type { StayFields } from './stay-schema';

/** A day that the form offers to mark in transit. */
export interface TransitBox {
  day: Day;
  ticked: boolean;
  /** The day beside it that was spent wholly at home, when that is why it is offered. */
  homeDay: Day | null;
  /** Another stay or the day's own edit marks it, so this form cannot clear it. */
  locked: boolean;
}

function isWhollyHome(ledger: Ledger, day: Day): boolean {
  const countries = recordOn(ledger, day)?.countries ?? [];
  return countries.length > 0 && !countries.some((country) => isForeign(country, ledger.home));
}

/** The days at home on either side of a full foreign day that was set by hand. The journey must lie on one of the two. */
function homeDaysBeside(ledger: Ledger, day: Day): Day[] {
  const record = recordOn(ledger, day);
  if (record?.source !== 'manual' || !record.isFullForeignDay) return [];
  return [day - 1, day + 1].filter((other) => isWhollyHome(ledger, other));
}

/**
 * The stay's end days, and each foreign day that it puts beside a day at home, with the ticks they start with.
 * `unmarked` is the history with the stay and none of its marks, and `saved` is the stay before an edit.
 */
export function transitBoxes(before: Ledger, unmarked: Ledger, stay: StayFields, saved?: Stay): TransitBox[] {
  const isFromStay = (day: Day): boolean =>
    day >= stay.start && day <= stay.end && !!recordOn(unmarked, day)?.countries.includes(stay.country);
  const boxes: TransitBox[] = [];
  for (let day = stay.start - 1; day <= stay.end + 1; day += 1) {
    const homeDays = homeDaysBeside(unmarked, day).filter((home) => isFromStay(day) || isFromStay(home));
    if (homeDays.length === 0 && day !== stay.start && day !== stay.end) continue;

    const locked = recordOn(unmarked, day)?.inTransit === true;
    // An edit leaves standing what the user has answered before, either way.
    const answered = saved ? homeDaysBeside(before, day) : [];
    const wasMarked = saved !== undefined && recordOn(before, day)?.inTransit === true;
    const ticked = locked || wasMarked || homeDays.some((home) => !answered.includes(home));
    boxes.push({ day, ticked, locked, homeDay: homeDays[0] ?? null });
  }
  return boxes;
}
