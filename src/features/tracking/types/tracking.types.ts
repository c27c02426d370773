import type { AccessGrant, LocationAccess } from '@/services/location/location.types';
import type { NotificationPermission } from '@/services/notifier/notifier.types';

/** Capture status. Every value except `working` has a recovery action. */
export type Health =
  | 'off'
  | 'services-off'
  | 'denied'
  | 'while-using'
  /** `Location.start` rejected. */
  | 'failed'
  /** No fix for `SILENCE_MS`. */
  | 'silent'
  | 'approximate'
  | 'working';

export interface HealthInputs {
  /** Whether the settings enable capture. */
  isEnabled: boolean;
  access: LocationAccess;
  hasStartFailed: boolean;
  /** The later of the last fix and the time capture started; null while capture is off. */
  silentSince: number | null;
}

export interface TrackingState extends HealthInputs {
  health: Health;
  lastFixAt: number | null;
  /** The permission level of the most recent prompt. */
  lastRequestedGrant: AccessGrant | null;
  notificationPermission: NotificationPermission;
}
