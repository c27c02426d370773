import type { Exports } from '@/services/exports/exports.types';

export const browserExports: Exports = {};
