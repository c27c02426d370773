/** A refusal whose message is written for the user. */
export class UserError extends Error {}

/** What to show for a failure. Other errors' text stays off the screen, since it can quote a position. */
export function messageOf(error: unknown, fallback: string): string {
  return error instanceof UserError ? error.message : fallback;
}
