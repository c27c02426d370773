import type { Exports } from './exports.types';

export const phoneExports: Exports = {};
