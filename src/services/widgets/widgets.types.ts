import type { Tone } from '@/theme/colors';
import type { Day } from '@/utils/day';

/** The fields common to both panes. Every string is display-ready text. */
export interface WidgetPane {
  /** A country code or "EU". Android renders it as an SVG flag; iOS renders `emoji`. */
  flag: string | null;
  emoji: string | null;
  title: string;
  headline: string;
  tone: Tone;
  /** From 0 to 1. Null hides the progress bar. */
  progress: number | null;
  /** The accessibility label. */
  summary: string;
  /** The deep link that a tap opens. */
  link: string;
}

/** The current country and the 330-day count. */
export interface WidgetCount extends WidgetPane {
  value: string;
  valueLabel: string;
  caption: string;
  /** Set when the data is stale or the counted period has closed. */
  warning: string | null;
}

/** The nearest visa deadline. */
export interface WidgetVisa extends WidgetPane {
  /** Rendered before `date`, on the same line. */
  detail: string;
  date: string | null;
  usage: string | null;
}

export interface WidgetEntry {
  day: Day;
  count: WidgetCount;
  visa: WidgetVisa;
}

/** Rendered when no entry applies. It never contains travel data. */
export interface WidgetMessage {
  title: string;
  body: string;
  locked: boolean;
  link: string;
}

/** The widgets' only input. targets/widget/Snapshot.swift decodes the same fields. */
export interface WidgetSnapshot {
  /** One entry per consecutive local date, starting on the date of publication. */
  entries: WidgetEntry[];
  /** Rendered after the last entry's date, or always when `entries` is empty. */
  message: WidgetMessage;
}

export interface Widgets {
  /** Stores `snapshot` and reloads the widgets. Does nothing if it equals the stored snapshot. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
}
