import type { Photos } from '@/services/photos/photos.types';

export const browserPhotos: Photos = {};
