import type { DateOrder } from '@/utils/parse-date';

export interface Device {
  appVersion: string;
  /** The first day of the week in the device's region: 0 for Sunday to 6 for Saturday. */
  weekStart(): number;
  dateOrder(): DateOrder;
  /** A light tap felt in the hand. */
  tick(): void;
  openUrl(url: string): Promise<void>;
  /** Opens Daymark's page in the system's settings. */
  openSystemSettings(): Promise<void>;
}
