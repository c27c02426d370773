import { createZoneOffsetReader } from '@/utils/zone-offset';
import type { Clock } from './clock.types';

export const phoneClock: Clock = {
  now: () => Date.now(),
  readZone: () => createZoneOffsetReader(),
};
