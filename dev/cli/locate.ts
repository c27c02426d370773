/** Prints the country of each row of a CSV with `lat` and `lon` columns, or `-` for international waters. */
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import Papa from 'papaparse';
import { loadGeo } from '@/features/geo/services/geo.service';
import type { Position } from '@/features/geo/utils/distance';
import { nodeAssets } from '../node/assets';

interface Row {
  line: number;
  cells: string[];
}

interface Axis {
  name: string;
  heading: RegExp;
  limit: number;
}

const LATITUDE: Axis = { name: 'latitude', heading: /^lat(itude)?$/i, limit: 90 };
const LONGITUDE: Axis = { name: 'longitude', heading: /^(lon|lng|long|longitude)$/i, limit: 180 };
const SEPARATORS = [',', ';', '\t', '|'];
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

function readRows(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  let line = 1;
  for (const cells of Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter }).data) {
    if (cells.some((cell) => cell.trim())) rows.push({ line, cells: cells.map((cell) => cell.trim()) });
    // A quoted cell can run over several lines.
    line += cells.join('').split('\n').length;
  }
  return rows;
}

function columnOf(header: Row, axis: Axis): number {
  return header.cells.findIndex((cell) => axis.heading.test(cell));
}

function readDegrees(row: Row, header: Row, axis: Axis): number {
  const cell = row.cells[columnOf(header, axis)];
  if (!cell) throw new Error(`Line ${row.line}: the ${axis.name} is missing.`);
  // Degrees never reach a thousand, so a comma inside a cell can only be a decimal mark.
  const text = cell.replace(',', '.').replace('−', '-');
  if (!DECIMAL.test(text)) {
    throw new Error(`Line ${row.line}: the ${axis.name} is not a number. Write degrees, such as -12.345.`);
  }
  if (Math.abs(Number(text)) > axis.limit) {
    throw new Error(`Line ${row.line}: the ${axis.name} is outside -${axis.limit} to ${axis.limit}.`);
  }
  return Number(text);
}

function readPositions(text: string): Position[] {
  for (const separator of SEPARATORS) {
    const rows = readRows(text, separator);
    const header = rows.find((row) => columnOf(row, LATITUDE) >= 0 && columnOf(row, LONGITUDE) >= 0);
    if (!header) continue;
    return rows.slice(rows.indexOf(header) + 1).map((row) => {
      if (row.cells.slice(header.cells.length).some(Boolean)) {
        throw new Error(
          `Line ${row.line}: more cells than the header. Quote any cell that holds "${separator}".`,
        );
      }
      return { lat: readDegrees(row, header, LATITUDE), lon: readDegrees(row, header, LONGITUDE) };
    });
  }
  throw new Error('No header row names the columns "lat" and "lon".');
}

async function main(path: string | undefined): Promise<void> {
  if (!path) throw new Error('Usage: npm run -s locate -- FILE.csv');
  // npm runs scripts in the project root, and passes the caller's working directory as INIT_CWD.
  const positions = readPositions(await readFile(resolve(process.env.INIT_CWD ?? '.', path), 'utf8'));
  const geo = await loadGeo(nodeAssets);
  process.stdout.write(positions.map(({ lat, lon }) => `${geo.countryAt(lat, lon) ?? '-'}\n`).join(''));
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
