export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** A local notification. */
export interface Notice {
  /** Scheduling a notice replaces a pending one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The link path that a tap opens. */
  path: string;
  /** The instant at which it is shown; null for at once. */
  at: number | null;
}

export interface Notifier {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  schedule(notice: Notice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every pending notice and removes those on show. */
  clear(): Promise<void>;
  /** Reports the path of each tapped notice, one that launched the app included. Gives a way to stop. */
  onOpen(listener: (path: string) => void): () => void;
}
