import type { Notice } from '@/services/notifier/notifier.types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/day';
import { SILENCE_MS, SILENT_DAYS } from './health';

export const SILENCE_NOTICE_ID = 'tracking-silence';

const NIGHT_START_MS = 22 * HOUR_MS;
const NIGHT_DURATION_MS = 10 * HOUR_MS;

/** The reminder is due `SILENCE_MS` after `silentSince`. A time from 22:00 to 08:00 local is deferred to 08:00. */
export function createSilenceNotice(
  silentSince: number,
  getOffset: (instant: number) => number,
): Notice & { at: number } {
  const dueAt = silentSince + SILENCE_MS;
  const sinceNightStartMs = (dueAt + getOffset(dueAt) * MINUTE_MS - NIGHT_START_MS) % DAY_MS;
  return {
    id: SILENCE_NOTICE_ID,
    title: `No location for ${SILENT_DAYS} days`,
    body: 'Tracking may have stopped. Open Daymark to start it again, so that your days keep counting.',
    path: '',
    at: dueAt + Math.max(0, NIGHT_DURATION_MS - sinceNightStartMs),
  };
}
