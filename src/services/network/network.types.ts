export interface Network {
  /** False only when the device knows that it has no connection. Asks no server. */
  isOnline(): Promise<boolean>;
}
