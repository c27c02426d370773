import type { AccessGrant, LocationAccess } from '@/services/location/location.types';
import type { NotificationPermission } from '@/services/notifier/notifier.types';

/** How capture stands. All but `working` are faults that the user can mend. */
export type Health =
  | 'off'
  | 'services-off'
  | 'denied'
  | 'while-using'
  /** The system refused to start it. */
  | 'failed'
  /** No fix for days. */
  | 'silent'
  | 'approximate'
  | 'working';

/** What the health of capture is judged by. */
export interface TrackingFacts {
  /** Whether the settings call for capture. */
  wanted: boolean;
  access: LocationAccess;
  failed: boolean;
  /** The later of the last fix and the moment when capture was turned on; null while it is off. */
  quietSince: number | null;
}

export interface TrackingState extends TrackingFacts {
  health: Health;
  lastFixAt: number | null;
  /** The prompt that the user last agreed to see. */
  asked: AccessGrant | null;
  notifications: NotificationPermission;
}
