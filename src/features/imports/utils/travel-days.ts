import { recordOn } from '@/features/days/utils/ledger';
import type { StayDraft } from '@/features/stays/services/stay.service';
import { transitBoxes } from '@/features/stays/utils/transit-boxes';
import type { Day } from '@/utils/day';
import type { ImportPlan } from '../types/import.types';

function hasChangedCountries({ before, after }: ImportPlan['preview'], day: Day): boolean {
  return String(recordOn(before, day)?.countries ?? []) !== String(recordOn(after, day)?.countries ?? []);
}

/**
 * Returns the manual days that would count as full foreign days although they probably include a journey from or
 * to home: those in `homeTravelDays`, and those that the stay form would mark by default. A day is omitted
 * unless the import changes it or an adjacent day, so that an earlier decision about it stands.
 */
export function findTravelDays({ draft, preview }: ImportPlan, homeTravelDays: readonly Day[]): Day[] {
  const daysAdjacentToHome = draft.stays
    .flatMap((stay) => transitBoxes(preview.before, preview.after, stay))
    .filter((box) => box.ticked)
    .map((box) => box.day);
  return [...new Set(daysAdjacentToHome.concat(homeTravelDays))]
    .filter((day) => {
      const record = recordOn(preview.after, day);
      const isAffected = [day - 1, day, day + 1].some((other) => hasChangedCountries(preview, other));
      return isAffected && record?.source === 'manual' && record.isFullForeignDay;
    })
    .sort((a, b) => a - b);
}

/**
 * Returns the draft's stays with `travelDays` marked in transit. A mark on a day that is not a new stay's first
 * or last is stored on an additional one-day stay, so that undoing the import removes it.
 */
export function markTravelDays({ draft, preview }: ImportPlan, travelDays: readonly Day[]): StayDraft[] {
  const endDays = new Set(draft.stays.flatMap(({ start, end }) => [start, end]));
  const newEndDays = new Set(
    travelDays.filter((day) => endDays.has(day) && hasChangedCountries(preview, day)),
  );
  const stays: StayDraft[] = draft.stays.map((stay) => ({
    ...stay,
    transitDays: [...new Set([stay.start, stay.end])].filter((day) => newEndDays.has(day)),
  }));
  for (const day of travelDays) {
    const country = recordOn(preview.after, day)?.primaryCountry;
    if (country && !newEndDays.has(day)) stays.push({ country, start: day, end: day, transitDays: [day] });
  }
  return stays;
}
