import type { Ledger } from '@/features/days/types/day.types';
import { isCounted, recordOn } from '@/features/days/utils/ledger';
import type { ColorName } from '@/theme/colors';
import type { Day, DayRange } from '@/utils/day';

interface Category {
  label: string;
  color: ColorName;
}

interface Segment extends Category {
  dayCount: number;
}

/** The data of a stacked bar over a date range. */
export interface DayChart {
  /** Runs of consecutive days in one category, in date order. */
  segments: Segment[];
  /** The total of each category that occurs. */
  legend: Segment[];
}

const CATEGORIES = {
  counted: { label: 'Counted', color: 'chart' },
  uncounted: { label: 'Not counted', color: 'heading' },
  unknown: { label: 'No record', color: 'warningFill' },
  future: { label: 'Still to come', color: 'border' },
} satisfies Record<string, Category>;

function getCategory(ledger: Ledger, day: Day): Category {
  if (day >= ledger.today) return CATEGORIES.future;
  const record = recordOn(ledger, day);
  if (!record || record.isGap) return CATEGORIES.unknown;
  return isCounted(ledger, record) ? CATEGORIES.counted : CATEGORIES.uncounted;
}

export function buildDayChart(ledger: Ledger, { start, end }: DayRange): DayChart {
  const segments: Segment[] = [];
  const totals = new Map<Category, number>();
  for (let day = start; day <= end; day += 1) {
    const category = getCategory(ledger, day);
    const lastSegment = segments.at(-1);
    if (lastSegment?.label === category.label) lastSegment.dayCount += 1;
    else segments.push({ ...category, dayCount: 1 });
    totals.set(category, (totals.get(category) ?? 0) + 1);
  }
  const legend = Object.values(CATEGORIES)
    .map((category) => ({ ...category, dayCount: totals.get(category) ?? 0 }))
    .filter(({ dayCount }) => dayCount > 0);
  return { segments, legend };
}
