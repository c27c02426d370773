import type { CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';

export type AccuracyMode = 'low' | 'precise';
/** What dates a point: the device's time when it was taken, or the time zone at its position. */
export type TimeZoneMode = 'device' | 'position';
export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
  onboardingDone: boolean;
  trackingOn: boolean;
  accuracyMode: AccuracyMode;
  /** Whether to remind the user after days with no fix. */
  silenceReminder: boolean;
  homeCountry: CountryCode;
  taxHomeStart: Day | null;
  timeZoneMode: TimeZoneMode;
  appearance: Appearance;
  alertsOn: boolean;
  /** How many days before the last safe day each alert comes; 0 is the day itself. */
  alertLeadDays: number[];
  /** The local hour of alerts, 0 to 23. */
  alertHour: number;
  /** Visa presets that Home has offered already. */
  offeredPresets: string[];
}

export const DEFAULT_SETTINGS: Settings = {
  onboardingDone: false,
  trackingOn: true,
  accuracyMode: 'low',
  silenceReminder: true,
  homeCountry: 'US',
  taxHomeStart: null,
  timeZoneMode: 'device',
  appearance: 'system',
  alertsOn: false,
  alertLeadDays: [14, 7, 3, 1, 0],
  alertHour: 9,
  offeredPresets: [],
};
