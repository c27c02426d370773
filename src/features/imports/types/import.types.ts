import type { Day } from '@/utils/day';
import type { BatchDraft, BatchPreview } from './batch.types';

export interface Choice<Value extends string = string> {
  value: Value;
  title: string;
  detail?: string;
}

/** An ambiguity in a file that the user must resolve. */
export type Question = { title: string; detail: string } & (
  | { kind: 'single'; choices: Choice[] }
  | { kind: 'multiple'; choices: Choice[]; defaultValues: string[] }
  | { kind: 'country' }
);

/** Resolves with the selected `Choice.value`s, or with one country code for a `country` question. */
export type AskQuestion = (question: Question) => Promise<string[]>;

export type ImportStage = 'reading' | 'sorting' | 'counting' | 'saving';

/** An exception or rejection from either callback aborts the import. */
export interface ImportCallbacks {
  askQuestion: AskQuestion;
  /** `fraction` runs from 0 to 1 within each stage. */
  reportProgress: (stage: ImportStage, fraction: number) => void;
}

/** Awaited between units of work with the completed fraction, from 0 to 1. */
export type YieldControl = (fraction: number) => Promise<void>;

/** A user-facing message about part of a file. `subject` is "Line 7" or "12 points", for example. */
export interface Diagnostic {
  subject: string;
  message: string;
}

export interface Diagnostics {
  /** Rows and points that were left out. */
  skipped: Diagnostic[];
  /** Rows that were imported with an adjustment. */
  warnings: Diagnostic[];
}

export interface ParsedImport extends Diagnostics {
  draft: Required<BatchDraft>;
  /** Dates on which a spreadsheet says that the user left or returned home. */
  homeTravelDays: Day[];
}

/** A draft and the ledger that saving it would produce. */
export interface ImportPlan {
  draft: Required<BatchDraft>;
  preview: BatchPreview;
}

export interface ImportReview extends Diagnostics {
  /** The default plan, with likely travel days marked in transit. */
  plan: ImportPlan;
  /** The same import with no day marked in transit. */
  unmarkedPlan: ImportPlan;
  travelDays: Day[];
}
