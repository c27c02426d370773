import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import * as MediaLibrary from 'expo-media-library/legacy';
import { Platform } from 'react-native';
import { parseExif } from './parse-exif';
import type { Photo, PhotoAccess, Photos, TimeRange } from './photos.types';

const PAGE_SIZE = 200;

function toAccess({ granted, status, accessPrivileges }: MediaLibrary.PermissionResponse): PhotoAccess {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'full';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

/** Only the legacy query reports a total count and excludes iCloud shared albums. Both bounds are exclusive. */
function createQuery({ startTime, endTime }: TimeRange): MediaLibrary.AssetsOptions {
  return {
    mediaType: 'photo',
    createdAfter: startTime - 1,
    createdBefore: endTime,
    sortBy: [['creationTime', true]],
  };
}

async function readLocation({ id, uri }: MediaLibrary.Asset): Promise<MediaLibrary.Location | null> {
  // On Android only the legacy call requests the unredacted file. On iOS it would download the original.
  if (Platform.OS === 'android') return (await MediaLibrary.getAssetInfoAsync(id)).location ?? null;

  return new Asset(uri).getLocation();
}

/** Never rejects, so that one damaged or deleted asset does not fail a scan. */
async function readPhoto(asset: MediaLibrary.Asset): Promise<Photo> {
  const photo: Photo = { uri: asset.uri, lat: null, lon: null, takenAt: asset.creationTime };
  try {
    const location = await readLocation(asset);
    return location ? { ...photo, lat: location.latitude, lon: location.longitude } : photo;
  } catch (error) {
    // A missing permission and an I/O failure have the same error code, and differ only in the message.
    const isWithheld = String(error).includes('ACCESS_MEDIA_LOCATION');
    return { ...photo, readError: isWithheld ? 'withheld' : 'unreadable' };
  }
}

export const phonePhotos: Photos = {
  getAccess: async () => toAccess(await MediaLibrary.getPermissionsAsync(false, ['photo'])),
  requestAccess: async () => toAccess(await MediaLibrary.requestPermissionsAsync(false, ['photo'])),
  editLimitedSelection: () => MediaLibrary.presentPermissionsPickerAsync(['photo']),
  async countPhotos(range) {
    const { totalCount } = await MediaLibrary.getAssetsAsync({ ...createQuery(range), first: 1 });
    return totalCount;
  },
  async readPage(range, cursor) {
    const page = await MediaLibrary.getAssetsAsync({
      ...createQuery(range),
      first: PAGE_SIZE,
      after: cursor,
    });
    return {
      photos: await Promise.all(page.assets.map(readPhoto)),
      nextCursor: page.hasNextPage ? page.endCursor : undefined,
    };
  },
  async pickPhotos() {
    // Android redacts the positions of picked files unless the app has ACCESS_MEDIA_LOCATION.
    if (Platform.OS === 'android' && (await phonePhotos.getAccess()) === 'undetermined') {
      await phonePhotos.requestAccess();
    }
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      exif: true,
      // Any lower quality decodes and re-encodes each image.
      quality: 1,
      // Selects Android's document picker, because its photo picker redacts positions despite the permission.
      legacy: true,
    });
    if (result.canceled) return [];
    for (const { uri, type } of result.assets) {
      // `uri` is a copy in the app's cache, except that Android returns the original when `type` is null.
      if (type) new File(uri).delete();
    }
    return result.assets.map(({ uri, exif }) => parseExif(uri, exif ?? {}));
  },
};
