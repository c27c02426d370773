import type { Day } from '@/utils/day';
import type { Stay } from '../types/edit.types';

/** For each date, the stays that still hold on it, in the order of the day. */
export type StayLayer = Map<Day, readonly Stay[]>;

const NONE: readonly Stay[] = [];

function lay(layer: StayLayer, stay: Stay): void {
  const on = (day: Day): readonly Stay[] => layer.get(day) ?? NONE;
  const hasCountry = (day: Day, { country }: Stay): boolean =>
    on(day).some((other) => other.country === country);
  const isSameFile = (other: Stay): boolean => other.batchId !== null && other.batchId === stay.batchId;
  const isSideTrip = (other: Stay): boolean =>
    !stay.replaces && other.start > stay.start && other.end < stay.end;

  /** An end day keeps what it had, except a country that lay on its inner side only. */
  const keptAtEnd = (day: Day, inward: 1 | -1): Stay[] =>
    on(day).filter(
      (other) =>
        isSameFile(other) ||
        other.country === stay.country ||
        !hasCountry(day + inward, other) ||
        hasCountry(day - inward, other),
    );

  function inside(day: Day): Stay[] {
    const kept = on(day).filter((other) => isSameFile(other) || isSideTrip(other));
    if (kept.length === 0) return [stay];
    const beginsHere = !kept.some((other) => on(day - 1).includes(other));
    const endsHere = !kept.some((other) => on(day + 1).includes(other));
    if (endsHere) return [...kept, stay];
    return beginsHere || kept.some(isSameFile) ? [stay, ...kept] : kept;
  }

  const laid: Stay[][] = [];
  if (stay.start === stay.end) {
    laid.push([...on(stay.start), stay]);
  } else {
    laid.push([...keptAtEnd(stay.start, 1), stay]);
    for (let day = stay.start + 1; day < stay.end; day += 1) laid.push(layer.has(day) ? inside(day) : [stay]);
    laid.push([stay, ...keptAtEnd(stay.end, -1)]);
  }
  laid.forEach((stays, index) => layer.set(stay.start + index, stays));
}

/** Lays stays over each other in their order of entry, imported ones first so that hand-made ones win. */
export function layStays(stays: readonly Stay[]): StayLayer {
  const layer: StayLayer = new Map();
  const byHand = (stay: Stay): number => Number(stay.batchId === null);
  for (const stay of [...stays].sort((a, b) => byHand(a) - byHand(b) || a.sequence - b.sequence))
    lay(layer, stay);
  return layer;
}
