import type { Ledger } from '@/features/days/types/day.types';
import { rangeLength, type DayRange } from '@/utils/day';
import { formatMonth, formatNumber, formatRange, plural } from '@/utils/format';
import type { PhotoDay } from '../types/backfill.types';
import { findGap } from './scan-scope';

/** A `month` group holds days before the first recorded day, which belong to no gap. */
type GroupIdentity = { title: string } & (
  { kind: 'warning' | 'assumed' | 'month' } | { kind: 'gap'; gap: DayRange }
);

export type DayGroup = GroupIdentity & { photoDays: PhotoDay[] };

function identifyGroup({ day, record, warning }: PhotoDay, ledger: Ledger): GroupIdentity {
  if (warning) return { kind: 'warning', title: 'Were you really there?' };
  if (record?.source === 'assumed') return { kind: 'assumed', title: 'Assumed days' };
  const gap = record && findGap(ledger, day);
  if (gap) return { kind: 'gap', title: formatRange(gap, ledger.today), gap };
  return { kind: 'month', title: formatMonth(day) };
}

/** Groups ascending `photoDays` for review: the days with a warning first, then the newest group first. */
export function groupPhotoDays(photoDays: readonly PhotoDay[], ledger: Ledger): DayGroup[] {
  const groupsByTitle = new Map<string, DayGroup>();
  for (const photoDay of photoDays) {
    const identity = identifyGroup(photoDay, ledger);
    const group = groupsByTitle.get(identity.title) ?? { ...identity, photoDays: [] };
    group.photoDays.push(photoDay);
    groupsByTitle.set(identity.title, group);
  }
  const groups = [...groupsByTitle.values()].reverse();
  return [
    ...groups.filter(({ kind }) => kind === 'warning'),
    ...groups.filter(({ kind }) => kind !== 'warning'),
  ];
}

export function describeGroup(group: DayGroup): string {
  const dayCount = group.photoDays.length;
  switch (group.kind) {
    case 'warning':
      return 'These may be someone else’s photos';
    case 'assumed':
      return `Photos confirm ${plural(dayCount, 'day')}`;
    case 'gap':
      return `Photos for ${formatNumber(dayCount)} of ${plural(rangeLength(group.gap), 'gap day')}`;
    case 'month':
      return `Photos for ${plural(dayCount, 'day')}`;
  }
}
