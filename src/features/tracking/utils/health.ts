import type { AccessGrant } from '@/services/location/location.types';
import { DAY_MS } from '@/utils/day';
import type { Health, TrackingFacts, TrackingState } from '../types/tracking.types';

export const SILENT_DAYS = 3;
export const SILENCE_MS = SILENT_DAYS * DAY_MS;

/** The fault that has to be mended first. */
export function healthOf({ wanted, access, failed, quietSince }: TrackingFacts, now: number): Health {
  if (!wanted) return 'off';
  // With the phone's switch off, iOS also reports the app as denied.
  if (!access.servicesOn) return 'services-off';
  if (access.level === 'none') return 'denied';
  if (access.level === 'while-using') return 'while-using';
  if (failed) return 'failed';
  if (quietSince !== null && now - quietSince >= SILENCE_MS) return 'silent';
  return access.precise ? 'working' : 'approximate';
}

/** The prompt that the system would still show; null when there is none, and only its settings can give more. */
export function nextPrompt({ access, asked }: Pick<TrackingState, 'access' | 'asked'>): AccessGrant | null {
  if (!access.canAsk || access.level === 'always') return null;
  if (access.level === 'none') return 'while-using';
  // iOS shows this prompt once, yet after a relaunch reports that it would show it again.
  return asked === 'always' ? null : 'always';
}
