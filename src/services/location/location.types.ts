import { MINUTE_MS } from '@/utils/day';
import type { Fix } from './fix.types';

export type CaptureMode = 'low' | 'precise';
export type AccessGrant = 'while-using' | 'always';

/** What the system lets the app know about its position. */
export interface LocationAccess {
  level: 'none' | AccessGrant;
  /** Whether the system says that it would prompt for the next level. */
  canAsk: boolean;
  /** False when the user shares only an approximate position. */
  precise: boolean;
  /** The switch for the whole phone. */
  servicesOn: boolean;
}

/** A fix up to this old says where the phone is now, so the phone's present time zone applies to it. */
export const FRESH_FIX_MS = 10 * MINUTE_MS;

export interface Location {
  /** Names what receives every fix, in the foreground or the background. Called once, as the app loads. */
  onFixes(receive: (fixes: Fix[]) => Promise<void>): void;
  access(): Promise<LocationAccess>;
  /** Shows the system's prompt, if it still will, and waits for the answer. */
  request(grant: AccessGrant): Promise<void>;
  /** Goes as near to the phone's location switch as the system lets an app go. */
  openServicesSettings(): Promise<void>;
  /** Captures as much as the present access allows. Calling it again renews the registration. */
  start(mode: CaptureMode): Promise<void>;
  /** Hands the present position to the receiver, and gives whether one came in time. Never rejects. */
  sample(): Promise<boolean>;
  /** Once this resolves, nothing is being received, and nothing will be until the next `start`. */
  stop(): Promise<void>;
}
