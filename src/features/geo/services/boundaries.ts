import type { CountryCode } from '@/utils/countries';
import type { Region } from '../types/region.types';
import { openFile, readAscii } from '../utils/bytes';
import { METRES_PER_LAT, metresPerLon } from '../utils/distance';
import {
  BLOCK_INDEX_OFFSET,
  BLOCK_SHIFT,
  BLOCK_SIZE,
  BLOCKS_OFFSET,
  BLOCKS_PER_ROW,
  BOUNDARIES_SIGNATURE,
  LABEL_BYTES,
  LABELS_OFFSET,
  MAX_LABELS,
  SEA_LABEL,
} from '../utils/file-format';
import { CELL_SHIFT, CELL_UNITS, GRID_SIZE, gridX, gridY, UNITS_PER_LAT, UNITS_PER_LON } from '../utils/grid';
import { MixedCells } from './mixed-cells';

/** A wider circle is searched only this far, which bounds the work for a fix with an absurd accuracy. */
const MAX_RADIUS_M = 200_000;

const NO_COUNTRIES: readonly CountryCode[] = Object.freeze([]);
const METRES_PER_Y = METRES_PER_LAT / UNITS_PER_LAT;

/** Answers from the bytes of the boundary file, without unpacking it. */
export class Boundaries {
  private readonly view: DataView;
  private readonly mixed: MixedCells;
  private readonly regions = new Array<Region | undefined>(MAX_LABELS);

  constructor(private readonly bytes: Uint8Array) {
    this.view = openFile(bytes, BOUNDARIES_SIGNATURE);
    this.mixed = new MixedCells(bytes, this.view);
  }

  /** Null in international waters. */
  regionAt(lat: number, lon: number): Region | null {
    const x = gridX(lon);
    const y = gridY(lat);
    const column = x >> CELL_SHIFT;
    const row = y >> CELL_SHIFT;
    return this.regionIn(this.readEntry(column, row), x - column * CELL_UNITS, y - row * CELL_UNITS);
  }

  /**
   * Within one cell, a circle reaches the label at the cell's nearest point, and any other label only
   * across a line that it touches.
   */
  countriesNear(lat: number, lon: number, accuracyM: number): readonly CountryCode[] {
    if (!(accuracyM > 0)) return NO_COUNTRIES;
    const radiusM = accuracyM < MAX_RADIUS_M ? accuracyM : MAX_RADIUS_M;
    const centreX = gridX(lon);
    const centreY = gridY(lat);
    const metresPerX = metresPerLon(lat) / UNITS_PER_LON;
    const reachX = Math.min(radiusM / metresPerX, 180 * UNITS_PER_LON);
    const west = (centreX - reachX - 1) >> CELL_SHIFT;
    const east = (centreX + reachX) >> CELL_SHIFT;
    const south = gridY(lat - radiusM / METRES_PER_LAT) >> CELL_SHIFT;
    const north = gridY(lat + radiusM / METRES_PER_LAT) >> CELL_SHIFT;

    let reached = NO_COUNTRIES;
    for (let row = south; row <= north; row++) {
      for (let column = west; column <= east; column++) {
        const entry = this.readEntry((column + GRID_SIZE) % GRID_SIZE, row);
        const x = centreX - column * CELL_UNITS;
        const y = centreY - row * CELL_UNITS;
        const nearX = intoCell(x);
        const nearY = intoCell(y);
        if (nearX !== x || nearY !== y) {
          if (Math.hypot((nearX - x) * metresPerX, (nearY - y) * METRES_PER_Y) > radiusM) continue;
          reached = including(reached, this.regionIn(entry, nearX, nearY));
        }
        if (entry < MAX_LABELS) continue;
        const labels = this.mixed.labelsTouched(entry, {
          x,
          y,
          metresPerX,
          metresPerY: METRES_PER_Y,
          radiusM,
        });
        if (labels) for (const label of labels) reached = including(reached, this.region(label));
      }
    }
    return reached.length === 0 ? reached : excluding(reached, this.regionAt(lat, lon));
  }

  private readEntry(column: number, row: number): number {
    const gridBlockIndex = (row >> BLOCK_SHIFT) * BLOCKS_PER_ROW + (column >> BLOCK_SHIFT);
    const storedBlockIndex = this.view.getUint16(BLOCK_INDEX_OFFSET + gridBlockIndex * 2, true);
    const entryIndex =
      (storedBlockIndex * BLOCK_SIZE + (row % BLOCK_SIZE)) * BLOCK_SIZE + (column % BLOCK_SIZE);
    return this.view.getUint16(BLOCKS_OFFSET + entryIndex * 2, true);
  }

  private regionIn(entry: number, x: number, y: number): Region | null {
    return this.region(entry < MAX_LABELS ? entry : this.mixed.labelAt(entry, x, y));
  }

  private region(label: number): Region | null {
    if (label === SEA_LABEL) return null;
    return (this.regions[label] ??= this.readRegion(label));
  }

  private readRegion(label: number): Region {
    const text = readAscii(this.bytes, LABELS_OFFSET + label * LABEL_BYTES, LABEL_BYTES);
    return { country: text.slice(0, 2), zone: text.slice(2).trimEnd() };
  }
}

function intoCell(units: number): number {
  return units < 0 ? 0.5 : units >= CELL_UNITS ? CELL_UNITS - 0.5 : units;
}

function including(countries: readonly CountryCode[], region: Region | null): readonly CountryCode[] {
  return region === null || countries.includes(region.country) ? countries : [...countries, region.country];
}

function excluding(countries: readonly CountryCode[], own: Region | null): readonly CountryCode[] {
  const others = countries.filter((country) => country !== own?.country);
  return others.length === 0 ? NO_COUNTRIES : others.sort();
}
