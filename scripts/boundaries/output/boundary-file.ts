import assert from 'node:assert';
import Pbf from 'pbf';
import type { Region } from '@/features/geo/types/region.types';
import {
  BLOCK_INDEX_OFFSET,
  BLOCK_SIZE,
  BLOCKS_OFFSET,
  BOUNDARIES_SIGNATURE,
  BOX_SHIFT,
  CELL_TABLE_POINTER_OFFSET,
  LABEL_BYTES,
  LABELS_OFFSET,
  MAX_LABELS,
} from '@/features/geo/utils/file-format';
import { GRID_SIZE } from '@/features/geo/utils/grid';
import { splitPath } from '../geometry/paths';
import type { Line, TracedCell } from '../types';
import { createFile } from './file';

/** Lines are split so that a lookup can skip most of a border by bounding box, and a length fits a byte. */
const MAX_EDGES_PER_LINE = 32;
/** A side mask must be positive as a 32-bit integer. */
const MAX_LABELS_PER_CELL = 31;
const MAX_UINT8 = 255;

/** @param cells Every cell, in row-major order from the south-west. */
export function encodeBoundaries(cells: TracedCell[]): Buffer {
  // The blank text of international waters sorts first, so its index is SEA_LABEL.
  const labelTexts = [...new Set(cells.flatMap(({ regions }) => regions.map(formatLabel)))].sort();
  assert(labelTexts.length <= MAX_LABELS, `Label count ${labelTexts.length} exceeds ${MAX_LABELS}.`);

  const records: Buffer[] = [];
  const entries = cells.map((cell) => {
    const labels = cell.regions.map((region) => labelTexts.indexOf(formatLabel(region)));
    if (cell.lines.length === 0) return labels[cell.defaultIndex]!;
    records.push(encodeCell(cell, labels));
    return MAX_LABELS + records.length - 1;
  });

  const { blockIndexes, blockEntries } = deduplicateBlocks(entries);
  const tableOffset = BLOCKS_OFFSET + blockEntries.length * 2;
  let recordOffset = tableOffset + (records.length + 1) * 4;
  const file = createFile(BOUNDARIES_SIGNATURE, recordOffset + Buffer.concat(records).length);
  file.writeUInt32LE(tableOffset, CELL_TABLE_POINTER_OFFSET);
  file.write(labelTexts.join(''), LABELS_OFFSET, 'ascii');
  encodeUint16s(blockIndexes).copy(file, BLOCK_INDEX_OFFSET);
  encodeUint16s(blockEntries).copy(file, BLOCKS_OFFSET);
  records.forEach((record, index) => {
    file.writeUInt32LE(recordOffset, tableOffset + index * 4);
    recordOffset += record.copy(file, recordOffset);
  });
  file.writeUInt32LE(recordOffset, tableOffset + records.length * 4);
  return file;
}

/** Returns the concatenated entries of the distinct blocks, and each grid block's index among those. */
function deduplicateBlocks(entries: number[]): { blockIndexes: number[]; blockEntries: number[] } {
  const indexByKey = new Map<string, number>();
  const blockIndexes: number[] = [];
  const blockEntries: number[] = [];
  for (let row = 0; row < GRID_SIZE; row += BLOCK_SIZE) {
    for (let column = 0; column < GRID_SIZE; column += BLOCK_SIZE) {
      const rowStarts = Array.from({ length: BLOCK_SIZE }, (_, index) => (row + index) * GRID_SIZE + column);
      const block = rowStarts.flatMap((start) => entries.slice(start, start + BLOCK_SIZE));
      const key = block.join();
      if (!indexByKey.has(key)) {
        indexByKey.set(key, indexByKey.size);
        blockEntries.push(...block);
      }
      blockIndexes.push(indexByKey.get(key)!);
    }
  }
  return { blockIndexes, blockEntries };
}

function encodeUint16s(values: number[]): Buffer {
  const bytes = Buffer.alloc(values.length * 2);
  values.forEach((value, index) => bytes.writeUInt16LE(value, index * 2));
  return bytes;
}

function formatLabel(region: Region | null): string {
  const text = region ? region.country + region.zone : '';
  assert(text.length <= LABEL_BYTES, `Label "${text}" exceeds ${LABEL_BYTES} bytes.`);
  return text.padEnd(LABEL_BYTES);
}

function encodeCell({ defaultIndex, lines }: TracedCell, labels: number[]): Buffer {
  assert(
    labels.length <= MAX_LABELS_PER_CELL,
    `Cell label count ${labels.length} exceeds ${MAX_LABELS_PER_CELL}.`,
  );
  const encodedLines = lines.flatMap(({ sideMask, points }) =>
    splitPath(points, MAX_EDGES_PER_LINE).map((subpath) => encodeLine({ sideMask, points: subpath })),
  );
  return Buffer.concat([Buffer.of(labels.length, defaultIndex), encodeUint16s(labels), ...encodedLines]);
}

function encodeLine({ sideMask, points }: Line): Buffer {
  const writer = new Pbf();
  writer.writeSVarint(sideMask);
  points.forEach(({ x, y }, index) => {
    writer.writeSVarint(x - (points[index - 1]?.x ?? 0));
    writer.writeSVarint(y - (points[index - 1]?.y ?? 0));
  });
  const body = writer.finish();
  const box = [...encodeRange(points.map(({ y }) => y)), ...encodeRange(points.map(({ x }) => x))];
  return Buffer.concat([Buffer.of(...box, body.length), body]);
}

function encodeRange(coordinates: number[]): number[] {
  const bounds = [Math.min(...coordinates), Math.max(...coordinates)];
  return bounds.map((bound) => Math.min(MAX_UINT8, bound >> BOX_SHIFT));
}
