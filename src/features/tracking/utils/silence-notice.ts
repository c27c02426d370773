import type { Notice } from '@/services/notifier/notifier.types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/day';
import { SILENCE_MS, SILENT_DAYS } from './health';

export const SILENCE_NOTICE_ID = 'tracking-silence';

const NIGHT_STARTS_MS = 22 * HOUR_MS;
const NIGHT_MS = 10 * HOUR_MS;

/** The reminder for a silence that began at `quietSince`. One that falls at night waits until 8 AM. */
export function silenceNotice(
  quietSince: number,
  offsetAt: (instant: number) => number,
): Notice & { at: number } {
  const due = quietSince + SILENCE_MS;
  const sinceNightfall = (due + offsetAt(due) * MINUTE_MS - NIGHT_STARTS_MS) % DAY_MS;
  return {
    id: SILENCE_NOTICE_ID,
    title: `No location for ${SILENT_DAYS} days`,
    body: 'Tracking may have stopped. Open Daymark to start it again, so that your days keep counting.',
    path: '',
    at: due + Math.max(0, NIGHT_MS - sinceNightfall),
  };
}
