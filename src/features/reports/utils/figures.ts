import { formatNumber } from '@/utils/format';
import type { Figure } from '../types/report.types';

export function createCountFigure(count: number, singularLabel: string, pluralLabel: string): Figure {
  return { label: count === 1 ? singularLabel : pluralLabel, value: formatNumber(count) };
}
