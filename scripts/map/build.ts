/** Writes assets/map/atlas.bin. See docs/map.md. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadGeo } from '@/features/geo/services/geo.service';
import { HEADER_BYTES } from '@/features/geo/utils/file-format';
import { ATLAS_PATH, ATLAS_SIGNATURE, MAX_ZOOM, OFFSET_BYTES } from '@/features/map/utils/atlas-format';
import { nodeAssets } from '../../dev/node/assets';
import { readCities } from './cities';
import { readLakes, readLands } from './lands';
import { findMainlands } from './mainlands';
import { readSeas } from './seas';
import { buildTiles } from './tiles';

const OUTPUT_PATH = join(__dirname, '../../assets', ATLAS_PATH);
/** Six decimals of a world coordinate are 40 m at the equator. */
const DECIMAL_COUNT = 6;

function encodeRecord(record: unknown): Buffer {
  const roundNumber = (_key: string, value: unknown): unknown =>
    typeof value === 'number' ? Number(value.toFixed(DECIMAL_COUNT)) : value;
  return Buffer.from(JSON.stringify(record, roundNumber));
}

function encodeAtlas(records: readonly unknown[]): Buffer {
  const buffers = records.map(encodeRecord);
  const header = Buffer.alloc(HEADER_BYTES + OFFSET_BYTES * (buffers.length + 1));
  let offset = header.length;
  for (let index = 0; index <= buffers.length; index += 1) {
    header.writeUInt32LE(offset, HEADER_BYTES + OFFSET_BYTES * index);
    offset += buffers[index]?.length ?? 0;
  }
  header.write(ATLAS_SIGNATURE);
  header.writeUInt32LE(offset, ATLAS_SIGNATURE.length);
  return Buffer.concat([header, ...buffers]);
}

async function buildAtlas(): Promise<void> {
  const geo = await loadGeo(nodeAssets);
  const layers = { seas: readSeas(geo), lands: readLands(geo), lakes: readLakes(), cities: readCities() };
  const mainlands = findMainlands(layers.lands, layers.cities);
  const tiles = Array.from({ length: MAX_ZOOM + 1 }, (_, zoom) => buildTiles(layers, zoom)).flat();
  const atlas = encodeAtlas([...tiles, mainlands]);
  writeFileSync(OUTPUT_PATH, atlas);
  console.log(`Wrote ${tiles.length} tiles (${atlas.length} bytes) to assets/${ATLAS_PATH}`);
}

void buildAtlas();
