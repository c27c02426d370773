import { formatDay, formatList } from '@/utils/format';
import type { Preset } from '../types/rule.types';
import { describeLimit } from './describe-rule';

/** Describes the limits of `presets`, which must share one purpose. */
export function describePresets(presets: readonly Preset[]): string {
  const limits = formatList(presets.map((preset) => describeLimit(preset.fields)));
  return presets[0]?.purpose === 'tax'
    ? `More than ${limits} can make you a tax resident. Your visa has its own limit.`
    : `Visitors with a US passport get up to ${limits}.`;
}

export function describeSource({ source, asOf }: Preset): string {
  return `Source: ${source}. As of ${formatDay(asOf)}.`;
}
