import type { Location } from '@/services/location/location.types';

export const browserLocation: Location = { onFixes: () => undefined };
