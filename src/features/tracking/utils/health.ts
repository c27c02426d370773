import { DAY_MS } from '@/utils/day';
import type { Health, HealthInputs, TrackingState } from '../types/tracking.types';

export const SILENT_DAYS = 3;
export const SILENCE_MS = SILENT_DAYS * DAY_MS;

/** When several problems apply, returns the one that must be fixed first. */
export function getHealth(
  { isEnabled, access, hasStartFailed, silentSince }: HealthInputs,
  now: number,
): Health {
  if (!isEnabled) return 'off';
  // With location services off, iOS also reports the app's permission as denied.
  if (!access.servicesOn) return 'services-off';
  if (access.level === 'none') return 'denied';
  if (access.level === 'while-using') return 'while-using';
  if (hasStartFailed) return 'failed';
  if (silentSince !== null && now - silentSince >= SILENCE_MS) return 'silent';
  return access.precise ? 'working' : 'approximate';
}

/** Whether the OS would still prompt for the next permission level. If not, only its settings can grant it. */
export function canPrompt({ access, lastRequestedGrant }: TrackingState): boolean {
  if (!access.canAsk) return false;
  // iOS shows the "always" prompt once, but reports `canAsk` as true again after a relaunch.
  return access.level === 'none' || lastRequestedGrant !== 'always';
}
