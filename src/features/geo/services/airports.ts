import { openFile } from '../utils/bytes';
import { distanceM, METRES_PER_LAT, metresPerLon } from '../utils/distance';
import {
  AIRPORT_BYTES,
  AIRPORT_RADIUS_M,
  AIRPORT_UNITS_PER_DEGREE,
  airportBand,
  AIRPORTS_AT,
  AIRPORTS_SIGNATURE,
  HEADER_BYTES,
} from '../utils/file-format';

const LAT_REACH = AIRPORT_RADIUS_M / METRES_PER_LAT;

/** Reads the airport file: bands of latitude, each listing by longitude the airports within reach of it. */
export class Airports {
  private readonly view: DataView;

  constructor(bytes: Uint8Array) {
    this.view = openFile(bytes, AIRPORTS_SIGNATURE);
  }

  isNear(lat: number, lon: number): boolean {
    const band = airportBand(lat);
    const end = this.bandStart(band + 1);
    const lonReach = AIRPORT_RADIUS_M / metresPerLon(Math.min(90, Math.abs(lat) + LAT_REACH));
    const first = this.firstEastOf(lon - lonReach, this.bandStart(band), end);
    for (let index = first; index < end && this.lonOf(index) <= lon + lonReach; index++) {
      const airport = { lat: this.latOf(index), lon: this.lonOf(index) };
      if (Math.abs(airport.lat - lat) > LAT_REACH) continue;
      if (distanceM({ lat, lon }, airport) <= AIRPORT_RADIUS_M) return true;
    }
    return false;
  }

  private firstEastOf(lon: number, start: number, end: number): number {
    let low = start;
    let high = end;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.lonOf(middle) < lon) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private bandStart(band: number): number {
    return this.view.getUint16(HEADER_BYTES + band * 2, true);
  }

  private lonOf(index: number): number {
    return this.view.getInt32(AIRPORTS_AT + index * AIRPORT_BYTES, true) / AIRPORT_UNITS_PER_DEGREE;
  }

  private latOf(index: number): number {
    return this.view.getInt32(AIRPORTS_AT + index * AIRPORT_BYTES + 4, true) / AIRPORT_UNITS_PER_DEGREE;
  }
}
