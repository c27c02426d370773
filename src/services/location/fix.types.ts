/** A position as it reaches the intake, from the OS, a photo or a file. */
export interface Fix {
  /** Milliseconds since 1970, UTC. */
  timestamp: number;
  lat: number;
  lon: number;
  /** Minutes east of UTC on the device that took it. Without one, the zone at the position is used. */
  tzOffsetMin?: number | null;
  accuracyM?: number | null;
  /** Metres a second. */
  speed?: number | null;
  /** Metres. */
  altitude?: number | null;
}
