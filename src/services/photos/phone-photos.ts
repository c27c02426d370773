import type { Photos } from './photos.types';

export const phonePhotos: Photos = {};
