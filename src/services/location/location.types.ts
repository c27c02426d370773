import { MINUTE_MS } from '@/utils/day';
import type { Fix } from './fix.types';

export type CaptureMode = 'low' | 'precise';
export type AccessGrant = 'while-using' | 'always';
export type FixHandler = (fixes: Fix[]) => Promise<void>;

/** The app's location permission, as the OS reports it. */
export interface LocationAccess {
  level: 'none' | AccessGrant;
  /** Whether the OS reports that it would prompt for the next level. */
  canAsk: boolean;
  /** False when the user grants only approximate location. */
  precise: boolean;
  /** The device-wide location switch. */
  servicesOn: boolean;
}

/** Maximum age at which a fix is still the device's current position, so the device's time zone applies to it. */
export const FRESH_FIX_MS = 10 * MINUTE_MS;

export interface Location {
  /** Sets the handler for every fix, foreground or background. Called once, while the bundle loads. */
  onFixes(handler: FixHandler): void;
  getAccess(): Promise<LocationAccess>;
  /** Shows the OS permission prompt, if the OS still allows it, and resolves after the answer. */
  requestAccess(grant: AccessGrant): Promise<void>;
  /** Opens the settings page closest to the device-wide location switch. */
  openServicesSettings(): Promise<void>;
  /** Starts as much capture as the current permission allows. Calling it again renews the registrations. */
  start(mode: CaptureMode): Promise<void>;
  /** Passes the current position to the handler. Resolves to false on a timeout or an error; never rejects. */
  samplePosition(): Promise<boolean>;
  /** After this resolves, the handler is not running and is not called until the next `start`. */
  stop(): Promise<void>;
}
