import type { TimeZoneMode } from '@/features/settings/types/settings.types';
import type { Day } from '@/utils/day';
import type { DayTrace, Point, PointSource, Span } from '../types/point.types';
import { dateOf } from './place-fix';

const DIRECTNESS: Record<PointSource, number> = { background: 3, import: 2, photo: 1, manual: 0 };

/** Sums up judged points, sorted by time, as one trace a date. */
export function traceDays(points: readonly Point[], mode: TimeZoneMode): DayTrace[] {
  const traces = new Map<Day, DayTrace>();
  let span: Span | undefined;
  for (const point of points) {
    const { timestamp, source, verdict, countedIn, nearAirport } = point;
    const day = dateOf(point, mode);
    let trace = traces.get(day);
    if (!trace) traces.set(day, (trace = { day, pointCount: 0, source: 'manual', spans: [] }));
    trace.pointCount += 1;
    if (verdict === 'stray' || verdict === 'superseded') continue;

    if (DIRECTNESS[source] > DIRECTNESS[trace.source]) trace.source = source;
    const airborne = verdict === 'airborne';
    if (span?.day === day && span.country === countedIn && span.airborne === airborne) {
      span.to = timestamp;
      span.toAirport = nearAirport;
    } else {
      span = {
        day,
        country: countedIn,
        airborne,
        from: timestamp,
        to: timestamp,
        fromAirport: nearAirport,
        toAirport: nearAirport,
      };
      trace.spans.push(span);
    }
  }
  return [...traces.values()];
}
