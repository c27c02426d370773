import { UserError } from '@/utils/errors';

export function createNotABackupError(): UserError {
  return new UserError('It isn’t a Daymark backup. Choose the ZIP file that “Back up now” made.');
}

export function createDamagedError(cause: string): UserError {
  return new UserError(`This backup is damaged: ${cause}. Try another copy of it.`);
}

/** Names `location` and `fieldPath` but never the value, which could be a coordinate. */
export function createInvalidValueError(location: string, fieldPath?: string): UserError {
  return createDamagedError(
    fieldPath ? `“${fieldPath}” is missing or not valid in ${location}` : `${location} has the wrong form`,
  );
}
