import type { Location } from './location.types';

export const phoneLocation: Location = { onFixes: () => undefined };
