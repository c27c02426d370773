import type { Box, XY } from '../types/geometry.types';
import type { Label, LabelKind } from '../types/map.types';
import { containsBox, createBox, crossesBox, intersectsBox } from './geometry';

export interface LabelCandidate extends Pick<Label, 'kind' | 'text'> {
  /** The position that the label describes. */
  anchor: XY;
}

type Side = 'left' | 'right' | 'above' | 'below' | 'center';

interface LabelMetrics {
  /** An estimate, because React Native cannot measure text before rendering it. */
  characterWidth: number;
  horizontalPadding: number;
  height: number;
  /** The distance between the anchor and the label's nearest edge. */
  gap: number;
  /** The positions relative to the anchor, in order of preference. */
  sides: readonly Side[];
}

const PILL_METRICS: LabelMetrics = {
  characterWidth: 6.4,
  horizontalPadding: 9,
  height: 22,
  gap: 15,
  sides: ['left', 'right', 'above', 'below'],
};

export const LABEL_METRICS: Record<LabelKind, LabelMetrics> = {
  today: PILL_METRICS,
  date: PILL_METRICS,
  city: {
    characterWidth: 6.2,
    horizontalPadding: 2,
    height: 16,
    gap: 4,
    sides: ['right', 'left', 'above', 'below'],
  },
  country: {
    characterWidth: 8.6,
    horizontalPadding: 4,
    height: 20,
    gap: 0,
    sides: ['center', 'above', 'below'],
  },
  sea: { characterWidth: 6.3, horizontalPadding: 4, height: 20, gap: 0, sides: ['center', 'above', 'below'] },
};

/** The side of the square that a route marker occupies. */
const MARKER_SIZE = 12;
/** The gap for a city whose dot is at or near a route marker. */
const MARKED_CITY_GAP = 12;
const CITY_DOT_SIZE = 6;

export function estimateLabelWidth(kind: LabelKind, text: string): number {
  const { characterWidth, horizontalPadding } = LABEL_METRICS[kind];
  return text.length * characterWidth + 2 * horizontalPadding;
}

function positionLabel({ kind, text, anchor }: LabelCandidate, side: Side, gap: number): Label {
  const width = estimateLabelWidth(kind, text);
  const { height } = LABEL_METRICS[kind];
  const createLabel = (offsetX: number, offsetY: number, align: Label['align']): Label => {
    const box = createBox({ x: anchor.x + offsetX, y: anchor.y + offsetY }, width, height);
    return { kind, text, box, align, dot: null };
  };
  switch (side) {
    case 'left':
      return createLabel(-gap - width / 2, 0, 'right');
    case 'right':
      return createLabel(gap + width / 2, 0, 'left');
    case 'above':
      return createLabel(0, -gap - height / 2, 'center');
    case 'below':
      return createLabel(0, gap + height / 2, 'center');
    case 'center':
      return createLabel(0, 0, 'center');
  }
}

interface Constraints {
  /** Every label must be inside this box. */
  bounds: Box;
  /** The areas under the map's controls. */
  reservedBoxes: readonly Box[];
  markers: readonly XY[];
  /** The vertices of the route line. A label covers it only when no other side is free. */
  route: readonly XY[];
}

/** Positions `candidates` in priority order, and drops those that collide or repeat an earlier text. */
export function layOutLabels(
  candidates: readonly LabelCandidate[],
  { bounds, reservedBoxes, markers, route }: Constraints,
): Label[] {
  const markerBoxes = markers.map((marker) => createBox(marker, MARKER_SIZE));
  const occupiedBoxes = [...reservedBoxes];
  const touchesMarker = (box: Box): boolean => markerBoxes.some((other) => intersectsBox(box, other));
  const isOccupied = (box: Box): boolean => occupiedBoxes.some((other) => intersectsBox(box, other));
  const coversRoute = (box: Box): boolean =>
    route.some((vertex, index) => crossesBox(route[index - 1] ?? vertex, vertex, box));
  const labels = new Map<string, Label>();

  for (const candidate of candidates) {
    const dotBox = candidate.kind === 'city' ? createBox(candidate.anchor, CITY_DOT_SIZE) : null;
    if (labels.has(candidate.text) || (dotBox && isOccupied(dotBox))) continue;

    const metrics = LABEL_METRICS[candidate.kind];
    const isUnderMarker = dotBox !== null && touchesMarker(dotBox);
    const gap = isUnderMarker ? MARKED_CITY_GAP : metrics.gap;
    const freeLabels = metrics.sides
      .map((side) => positionLabel(candidate, side, gap))
      .filter(({ box }) => containsBox(bounds, box) && !isOccupied(box) && !touchesMarker(box));
    const label = freeLabels.find(({ box }) => !coversRoute(box)) ?? freeLabels[0];
    if (!label) continue;

    labels.set(label.text, dotBox && !isUnderMarker ? { ...label, dot: candidate.anchor } : label);
    occupiedBoxes.push(label.box);
    if (dotBox) occupiedBoxes.push(dotBox);
  }
  return [...labels.values()];
}
