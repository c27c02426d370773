import { UserError } from '@/utils/errors';
import { ERROR_MESSAGES } from '../constants/error-messages';
import type { Diagnostic } from '../types/import.types';

/** Thrown for a file that parses but yields no point or stay. The message quotes the first of `skipped`. */
export class NoHistoryError extends UserError {
  readonly skipped: Diagnostic[];

  constructor(skipped: Diagnostic[]) {
    const [first] = skipped;
    super(
      first ? `${ERROR_MESSAGES.noHistory} ${first.subject}: ${first.message}` : ERROR_MESSAGES.noHistory,
    );
    this.skipped = skipped;
  }
}
