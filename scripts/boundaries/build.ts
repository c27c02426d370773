/** Builds the two files in assets/geo. See docs/boundaries.md. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { GRID_SIZE } from '@/features/geo/utils/grid';
import { Cell } from './geometry/cell';
import { Clipper } from './geometry/clipper';
import { encodeAirports } from './output/airport-file';
import { encodeBoundaries } from './output/boundary-file';
import { readAirports, readCities } from './sources/places';
import { ClaimResolver } from './steps/claims';
import { HighSeas } from './steps/high-seas';
import { partitionCell } from './steps/partition';
import { traceCell } from './steps/trace';
import type { LonLat, TracedCell } from './types';

const OUTPUT_DIRECTORY = join(__dirname, '../../assets/geo');
const ROWS_PER_PROGRESS_MESSAGE = 32;

function traceGrid(clipper: Clipper, landPositions: LonLat[]): TracedCell[] {
  const resolver = new ClaimResolver(clipper);
  const highSeas = new HighSeas(clipper, landPositions);
  const cells: TracedCell[] = [];
  for (let row = 0; row < GRID_SIZE; row++) {
    if (row % ROWS_PER_PROGRESS_MESSAGE === 0) console.log(`Row ${row} of ${GRID_SIZE}`);
    for (let column = 0; column < GRID_SIZE; column++) {
      const cell = new Cell(column, row);
      const areas = partitionCell(clipper, resolver, cell, highSeas.getShape(cell));
      cells.push(traceCell(cell, areas));
    }
  }
  return cells;
}

function writeAsset(fileName: string, bytes: Buffer): void {
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), bytes);
  console.log(`${fileName}: ${bytes.length} bytes`);
}

async function main(): Promise<void> {
  const airports = await readAirports();
  const majorAirports = airports.filter(({ type }) => type !== 'small_airport');
  writeAsset('airports.bin', encodeAirports(majorAirports.map(({ position }) => position)));

  const landPositions = [...readCities(), ...airports].map(({ position }) => position);
  writeAsset('boundaries.bin', encodeBoundaries(traceGrid(await Clipper.load(), landPositions)));
}

void main();
