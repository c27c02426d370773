import type { PointSource } from '@/features/days/types/point.types';

/** A record rather than an array, so that a new `PointSource` is a compile error until it is listed. */
const SOURCE_SET: Record<PointSource, true> = { background: true, import: true, photo: true, manual: true };

export const POINT_SOURCES = Object.keys(SOURCE_SET) as PointSource[];
