import { openFile } from '@/features/geo/utils/bytes';
import { HEADER_BYTES } from '@/features/geo/utils/file-format';
import type { Assets } from '@/services/assets/assets.types';
import type { CountryCode } from '@/utils/countries';
import { memoize, once, onceAsync } from '@/utils/memoize';
import type { Atlas, Mainland, Tile } from '../types/atlas.types';
import {
  ATLAS_PATH,
  ATLAS_SIGNATURE,
  getTileIndex,
  MAINLANDS_INDEX,
  OFFSET_BYTES,
} from '../utils/atlas-format';

/** Validates the header of `bytes`. Each record is parsed on first use and then cached. */
function openAtlas(bytes: Uint8Array): Atlas {
  const view = openFile(bytes, ATLAS_SIGNATURE);
  const decoder = new TextDecoder();
  const getOffset = (index: number): number => view.getUint32(HEADER_BYTES + OFFSET_BYTES * index, true);
  const parseRecord = (index: number): unknown =>
    JSON.parse(decoder.decode(bytes.subarray(getOffset(index), getOffset(index + 1))));

  const getMainlands = once(() => parseRecord(MAINLANDS_INDEX) as Record<CountryCode, Mainland>);
  const tileCache: Record<number, Tile> = {};
  return {
    getTile(zoom, column, row) {
      const index = getTileIndex(zoom, column, row);
      return (tileCache[index] ??= parseRecord(index) as Tile);
    },
    getMainland(country) {
      const mainland = getMainlands()[country];
      if (!mainland) throw new Error(`${ATLAS_PATH} has no mainland for country ${country}.`);
      return mainland;
    },
  };
}

const getAtlasLoader = memoize((assets: Assets) =>
  onceAsync(async () => openAtlas(await assets.read(ATLAS_PATH))),
);

/** Reads the atlas file on the first call, and again only after a failure. */
export function loadAtlas(assets: Assets): Promise<Atlas> {
  return getAtlasLoader(assets)();
}
