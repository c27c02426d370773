import {
  AIRPORT_BANDS,
  AIRPORT_BYTES,
  AIRPORT_RADIUS_M,
  AIRPORT_UNITS_PER_DEGREE,
  airportBand,
  AIRPORTS_AT,
  AIRPORTS_SIGNATURE,
  HEADER_BYTES,
} from '@/features/geo/utils/file-format';
import { getBoundingBox, padBox } from '../geometry/boxes';
import type { LonLat } from '../types';
import { createFile } from './file';

export function encodeAirports(airports: LonLat[]): Buffer {
  const bands = Array.from({ length: AIRPORT_BANDS }, (): LonLat[] => []);
  for (const [lon, lat] of airports) {
    const [west, south, east, north] = padBox(getBoundingBox([[lon, lat]]), AIRPORT_RADIUS_M);
    for (const band of bands.slice(airportBand(south), airportBand(north) + 1)) {
      band.push([lon, lat]);
      // A copy shifted by 360 degrees lets the reader ignore the antimeridian.
      if (west < -180) band.push([lon + 360, lat]);
      if (east > 180) band.push([lon - 360, lat]);
    }
  }

  const file = createFile(AIRPORTS_SIGNATURE, AIRPORTS_AT + bands.flat().length * AIRPORT_BYTES);
  let recordCount = 0;
  bands.forEach((band, index) => {
    for (const [lon, lat] of band.sort(([a], [b]) => a - b)) {
      const offset = AIRPORTS_AT + recordCount * AIRPORT_BYTES;
      recordCount += 1;
      file.writeInt32LE(Math.round(lon * AIRPORT_UNITS_PER_DEGREE), offset);
      file.writeInt32LE(Math.round(lat * AIRPORT_UNITS_PER_DEGREE), offset + 4);
    }
    file.writeUInt16LE(recordCount, HEADER_BYTES + (index + 1) * 2);
  });
  return file;
}
