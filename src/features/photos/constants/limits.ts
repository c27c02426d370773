/** A photo's plausibility depends on the photos and records within this many days of it. */
export const CONTEXT_DAYS = 3;
