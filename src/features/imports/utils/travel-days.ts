import { recordOn } from '@/features/days/utils/ledger';
import type { StayDraft } from '@/features/stays/services/stay.service';
import { transitBoxes } from '@/features/stays/utils/transit-boxes';
import type { Day } from '@/utils/day';
import type { ImportPlan } from '../types/import.types';

/**
 * Returns the end days of imported stays that would count as full foreign days although they probably include a
 * journey from or to home: those in `homeTravelDays`, and those that the stay form would mark by default.
 */
export function findTravelDays({ draft, preview }: ImportPlan, homeTravelDays: readonly Day[]): Day[] {
  const daysAdjacentToHome = draft.stays
    .flatMap((stay) => transitBoxes(preview.before, preview.after, stay))
    .filter((box) => box.ticked)
    .map((box) => box.day);
  const endDays = new Set(draft.stays.flatMap(({ start, end }) => [start, end]));
  return [...new Set(daysAdjacentToHome.concat(homeTravelDays))]
    .filter((day) => {
      const record = recordOn(preview.after, day);
      return endDays.has(day) && record?.source === 'manual' && record.isFullForeignDay;
    })
    .sort((a, b) => a - b);
}

export function markTravelDays(stays: readonly StayDraft[], travelDays: readonly Day[]): StayDraft[] {
  const days = new Set(travelDays);
  return stays.map((stay) => ({
    ...stay,
    transitDays: [...new Set([stay.start, stay.end])].filter((day) => days.has(day)),
  }));
}
