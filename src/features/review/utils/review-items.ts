import type { DayRecord, Ledger } from '@/features/days/types/day.types';
import { claimableDaysOf, gapsOf } from '@/features/days/utils/ledger';
import type { Day, DayRange } from '@/utils/day';

export type ReviewItem = { key: string } & (
  { kind: 'heading'; aside: string } | { kind: 'gap'; range: DayRange } | { kind: 'claim'; record: DayRecord }
);

function createSection(caption: string, aside: string, items: readonly ReviewItem[]): ReviewItem[] {
  return items.length > 0 ? [{ kind: 'heading', key: caption, aside }, ...items] : [];
}

const toGapItem = (range: DayRange): ReviewItem => ({ kind: 'gap', key: `gap ${range.start}`, range });
const toClaimItem = (record: DayRecord): ReviewItem => ({
  kind: 'claim',
  key: `claim ${record.day}`,
  record,
});

/** Lists the gap that contains `selectedDay`, then the other gaps and the claimable days, each newest first. */
export function listReviewItems(ledger: Ledger, selectedDay: Day | null): ReviewItem[] {
  const isSelected = ({ start, end }: DayRange): boolean =>
    selectedDay !== null && start <= selectedDay && selectedDay <= end;
  const selectedGaps = gapsOf(ledger).filter(isSelected).map(toGapItem);
  const otherGaps = gapsOf(ledger)
    .filter((gap) => !isSelected(gap))
    .map(toGapItem)
    .reverse();
  const claims = claimableDaysOf(ledger).map(toClaimItem).reverse();
  return [
    ...createSection('This gap', 'Not counted until filled', selectedGaps),
    ...createSection(selectedGaps.length > 0 ? 'Other gaps' : 'Gaps', 'Not counted until filled', otherGaps),
    ...createSection('Days that may count', 'Yours to decide', claims),
  ];
}
