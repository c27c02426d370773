import type { Fix } from './fix.types';

export interface Location {
  /** Names what receives every fix, in the foreground or the background. Called once, as the app loads. */
  onFixes(receive: (fixes: Fix[]) => Promise<void>): void;
}
