import type { DayRecord } from '@/features/days/types/day.types';
import { recordOn } from '@/features/days/utils/ledger';
import type { BatchPreview } from '../types/batch.types';

/** The days that a batch alters, as they would become. */
interface BatchEffect {
  /** Days that had no record. */
  filled: DayRecord[];
  /** Recorded days that get other countries, or start or stop being full. */
  changed: DayRecord[];
}

function saysTheSame(a: DayRecord, b: DayRecord): boolean {
  return (
    a.isFullForeignDay === b.isFullForeignDay &&
    a.countries.length === b.countries.length &&
    a.countries.every((country) => b.countries.includes(country))
  );
}

export function effectOf({ before, after }: BatchPreview): BatchEffect {
  const effect: BatchEffect = { filled: [], changed: [] };
  for (const record of after.days) {
    const was = recordOn(before, record.day);
    if (was && !was.isGap) {
      if (!saysTheSame(was, record)) effect.changed.push(record);
    } else if (!record.isGap) {
      effect.filled.push(record);
    }
  }
  return effect;
}
