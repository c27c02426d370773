import { ValidationError, type Schema } from 'yup';
import { createDamagedError, createInvalidValueError } from './backup-errors';

export function serializeJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

export function parseJson(fileName: string, text: string): unknown {
  try {
    // `trim` also removes the byte order mark that Windows editors add.
    return JSON.parse(text.trim());
  } catch {
    throw createDamagedError(`${fileName} is not valid JSON`);
  }
}

/** Validates `value` without type coercion. `location` identifies the value in the error message. */
export function validateValue<Value>(schema: Schema<Value>, value: unknown, location: string): Value {
  try {
    return schema.validateSync(value, { strict: true });
  } catch (error) {
    throw createInvalidValueError(location, ValidationError.isError(error) ? error.path : undefined);
  }
}
