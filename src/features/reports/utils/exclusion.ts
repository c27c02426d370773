import { rangeLength, yearRange } from '@/utils/day';
import type { Exclusion } from '../types/filing.types';

/** The maximum exclusion in dollars, by tax year. */
const CAPS: Record<number, number | undefined> = {
  2015: 100_800,
  2016: 101_300,
  2017: 102_100,
  2018: 103_900,
  2019: 105_900,
  2020: 107_600,
  2021: 108_700,
  2022: 112_000,
  2023: 120_000,
  2024: 126_500,
  2025: 130_000,
  2026: 132_900,
};

/** Prorates the cap by `days`. Line 40 uses line 39 as printed, so the fraction is rounded first. */
export function computeExclusion(year: number, days: number): Exclusion {
  const cap = CAPS[year] ?? null;
  const thousandths = Math.round((days * 1000) / rangeLength(yearRange(year)));
  return {
    cap,
    days,
    fraction: (thousandths / 1000).toFixed(3),
    limit: cap === null ? null : Math.round((cap * thousandths) / 1000),
  };
}
