import { countryName, type CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import { formatDay, formatRange } from '@/utils/format';
import type { Box, XY } from '../types/geometry.types';
import type { LabelKind, Stop } from '../types/map.types';
import { containsPosition, getDistance } from './geometry';
import { estimateLabelWidth, type LabelCandidate } from './label-layout';
import { sortLongestFirst } from './stops';
import type { VisibleTile } from './visible-tiles';

/** The smallest distance, in points, between an intermediate date label and any other date label. */
const DATE_SPACING = 50;
const MAX_DATE_LABEL_COUNT = 5;
/** A country is named where its clearance is at least this fraction of the name's width. */
const MIN_CLEARANCE_RATIO = 0.36;

/** Labels the last stop with its last date, then the first and the longest stops with their arrival dates. */
export function getDateCandidates(stops: readonly Stop[], today: Day, bounds: Box): LabelCandidate[] {
  const firstStop = stops[0];
  const lastStop = stops.at(-1);
  if (!firstStop || !lastStop) return [];

  const createCandidate = (anchor: XY, day: Day): LabelCandidate =>
    day === today
      ? { kind: 'today', text: 'Today', anchor }
      : { kind: 'date', text: formatDay(day, day), anchor };

  if (firstStop === lastStop && lastStop.lastDay !== today) {
    const range = { start: lastStop.firstDay, end: lastStop.lastDay };
    return [{ kind: 'date', text: formatRange(range, range.start), anchor: lastStop }];
  }

  const candidates = [createCandidate(lastStop, lastStop.lastDay)];
  if (firstStop !== lastStop) candidates.push(createCandidate(firstStop, firstStop.firstDay));
  for (const stop of sortLongestFirst(stops.filter((other) => containsPosition(bounds, other)))) {
    if (candidates.length === MAX_DATE_LABEL_COUNT || stop.lastDay === stop.firstDay) break;
    if (candidates.every(({ anchor }) => getDistance(anchor, stop) >= DATE_SPACING)) {
      candidates.push(createCandidate(stop, stop.firstDay));
    }
  }
  return candidates;
}

function toAnchor({ origin, pointsPerUnit }: VisibleTile, x: number, y: number): XY {
  return { x: origin.x + x * pointsPerUnit, y: origin.y + y * pointsPerUnit };
}

/** Lists the cities or seas inside `bounds` that are shown at camera scale `scale`, most prominent first. */
export function getNameCandidates(
  kind: Extract<LabelKind, 'city' | 'sea'>,
  tiles: readonly VisibleTile[],
  scale: number,
  bounds: Box,
): LabelCandidate[] {
  const candidates: (LabelCandidate & { minScale: number })[] = [];
  for (const visibleTile of tiles) {
    for (const [text, x, y, minScale] of visibleTile.tile[kind === 'city' ? 'cities' : 'seas']) {
      if (minScale > scale) break;
      const anchor = toAnchor(visibleTile, x, y);
      if (containsPosition(bounds, anchor)) candidates.push({ kind, text, anchor, minScale });
    }
  }
  return candidates.sort((a, b) => a.minScale - b.minScale);
}

/** Lists the positions where the name of a country other than `selectedCountry` fits, largest clearance first. */
export function getCountryCandidates(
  tiles: readonly VisibleTile[],
  selectedCountry: CountryCode,
  bounds: Box,
): LabelCandidate[] {
  const candidates: (LabelCandidate & { clearance: number })[] = [];
  for (const visibleTile of tiles) {
    for (const [country, x, y, clearance] of visibleTile.tile.countries) {
      const text = countryName(country);
      const anchor = toAnchor(visibleTile, x, y);
      const fits =
        clearance * visibleTile.pointsPerUnit >= MIN_CLEARANCE_RATIO * estimateLabelWidth('country', text);
      if (fits && country !== selectedCountry && containsPosition(bounds, anchor)) {
        candidates.push({ kind: 'country', text, anchor, clearance });
      }
    }
  }
  return candidates.sort((a, b) => b.clearance - a.clearance);
}
