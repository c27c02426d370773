import { PhotoBackfillScreen } from './PhotoBackfillScreen';

export const PHOTO_ROUTES = {
  PhotoBackfill: { screen: PhotoBackfillScreen, linking: 'photos' },
} as const;
