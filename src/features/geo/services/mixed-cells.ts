import { BOX_SHIFT, CELL_TABLE_POINTER_OFFSET, LINE_HEADER_BYTES, MAX_LABELS } from '../utils/file-format';

/** A circle in a cell's own units, which differ in length on the two axes. */
export interface CellCircle {
  x: number;
  y: number;
  metresPerX: number;
  metresPerY: number;
  radiusM: number;
}

/**
 * Reads the cells that hold more than one label, each named by its grid entry. Such a cell lists its
 * labels, then the lines between them. A set of its labels is a bit mask over that list, and each line
 * carries the set on its two sides.
 */
export class MixedCells {
  private readonly tableOffset: number;
  private cursor = 0;

  constructor(
    private readonly bytes: Uint8Array,
    private readonly view: DataView,
  ) {
    this.tableOffset = view.getUint32(CELL_TABLE_POINTER_OFFSET, true);
  }

  /** Comes in from the west with the cell's default label, and changes sides at each line on the way. */
  labelAt(entry: number, x: number, y: number): number {
    const { bytes } = this;
    const start = this.readCellOffset(entry);
    const end = this.readCellOffset(entry + 1);
    const boxX = x >> BOX_SHIFT;
    const boxY = y >> BOX_SHIFT;
    let inside = 1 << bytes[start + 1]!;
    for (let line = this.firstLine(start); line < end; line += LINE_HEADER_BYTES + bytes[line + 4]!) {
      if (boxY >= bytes[line]! && boxY <= bytes[line + 1]! && boxX >= bytes[line + 2]!) {
        inside ^= this.sidesCrossed(line, x, y);
      }
    }
    // A sliver between simplified lines can hold several labels or none. The first wins; the sea is last.
    return this.label(start, inside === 0 ? 0 : 31 - Math.clz32(inside & -inside));
  }

  /** The labels on both sides of every line that the circle touches; null when it touches none. */
  labelsTouched(entry: number, circle: CellCircle): number[] | null {
    const { bytes } = this;
    const start = this.readCellOffset(entry);
    const end = this.readCellOffset(entry + 1);
    const south = boxOf(circle.y - circle.radiusM / circle.metresPerY);
    const north = boxOf(circle.y + circle.radiusM / circle.metresPerY);
    const west = boxOf(circle.x - circle.radiusM / circle.metresPerX);
    const east = boxOf(circle.x + circle.radiusM / circle.metresPerX);
    let touched = 0;
    for (let line = this.firstLine(start); line < end; line += LINE_HEADER_BYTES + bytes[line + 4]!) {
      if (north < bytes[line]! || south > bytes[line + 1]!) continue;
      if (east < bytes[line + 2]! || west > bytes[line + 3]!) continue;
      const lineEnd = this.enter(line);
      const sides = this.nextNumber();
      if (sides & ~touched && this.touches(lineEnd, circle)) touched |= sides;
    }
    if (touched === 0) return null;
    const labels: number[] = [];
    for (let index = 0; touched >> index; index++) {
      if ((touched >> index) & 1) labels.push(this.label(start, index));
    }
    return labels;
  }

  private sidesCrossed(line: number, x: number, y: number): number {
    const end = this.enter(line);
    const sides = this.nextNumber();
    let crossed = 0;
    let fromX = this.nextNumber();
    let fromY = this.nextNumber();
    while (this.cursor < end) {
      const dx = this.nextNumber();
      const dy = this.nextNumber();
      if (fromY > y !== fromY + dy > y && fromX + (dx * (y - fromY)) / dy <= x) crossed ^= sides;
      fromX += dx;
      fromY += dy;
    }
    return crossed;
  }

  /** Measures in metres from the circle's centre to the nearest point of each edge. */
  private touches(end: number, { x, y, metresPerX, metresPerY, radiusM }: CellCircle): boolean {
    let fromX = (this.nextNumber() - x) * metresPerX;
    let fromY = (this.nextNumber() - y) * metresPerY;
    while (this.cursor < end) {
      const dx = this.nextNumber() * metresPerX;
      const dy = this.nextNumber() * metresPerY;
      const foot = -(fromX * dx + fromY * dy) / (dx * dx + dy * dy);
      const along = foot < 0 ? 0 : foot > 1 ? 1 : foot;
      const nearX = fromX + along * dx;
      const nearY = fromY + along * dy;
      if (nearX * nearX + nearY * nearY <= radiusM * radiusM) return true;
      fromX += dx;
      fromY += dy;
    }
    return false;
  }

  private readCellOffset(entry: number): number {
    return this.view.getUint32(this.tableOffset + (entry - MAX_LABELS) * 4, true);
  }

  private label(start: number, index: number): number {
    return this.view.getUint16(start + 2 + index * 2, true);
  }

  private firstLine(start: number): number {
    return start + 2 + this.bytes[start]! * 2;
  }

  /** Moves the cursor to a line's numbers, and returns where they end. */
  private enter(line: number): number {
    this.cursor = line + LINE_HEADER_BYTES;
    return this.cursor + this.bytes[line + 4]!;
  }

  /** Reads a zigzag varint. */
  private nextNumber(): number {
    let value = 0;
    for (let shift = 0; ; shift += 7) {
      const byte = this.bytes[this.cursor++]!;
      value |= (byte & 0x7f) << shift;
      if (!(byte & 0x80)) return (value >>> 1) ^ -(value & 1);
    }
  }
}

function boxOf(units: number): number {
  return Math.floor(units / (1 << BOX_SHIFT));
}
