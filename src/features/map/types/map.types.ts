import type { CountryCode } from '@/utils/countries';
import type { Day, DayRange } from '@/utils/day';
import type { Atlas } from './atlas.types';
import type { Box, XY } from './geometry.types';

/** `x` and `y` are the world coordinates at the viewport's centre. `scale` is the world's width in points. */
export interface Camera extends XY {
  scale: number;
}

/** A counted point of a trip, in world coordinates. */
export interface Waypoint extends XY {
  day: Day;
}

export interface MapTrip extends DayRange {
  country: CountryCode;
}

/** The camera-independent input for drawing one trip. */
export interface Scene extends MapTrip {
  atlas: Atlas;
  today: Day;
  /** Sorted by time. `x` is continuous across the antimeridian, so it can leave the range 0 to 1. */
  waypoints: Waypoint[];
  /** The bounds of `waypoints`, or of the country's mainland when there are none. */
  bounds: Box;
}

/** Consecutive waypoints that share one marker at the current scale, in viewport coordinates. */
export interface Stop extends XY {
  firstDay: Day;
  lastDay: Day;
}

export type LabelKind = 'today' | 'date' | 'city' | 'country' | 'sea';

/** A positioned label, in viewport coordinates. */
export interface Label {
  kind: LabelKind;
  text: string;
  /** The position of a city's dot. Null for other labels, and for a city under a route marker. */
  dot: XY | null;
  /** The estimated extent of the text. */
  box: Box;
  /** The edge of `box` that the rendered text is aligned to. */
  align: 'left' | 'center' | 'right';
}

/** The SVG paths of one tile, and the transform from tile units to viewport coordinates. */
export interface TileDrawing {
  key: string;
  origin: XY;
  pointsPerUnit: number;
  landPath: string;
  selectedPath: string;
  lakePath: string;
}

/** Everything that is drawn for one camera, in viewport coordinates. */
export interface Frame {
  tiles: TileDrawing[];
  /** The vertices of the route line, sorted by time. */
  stops: Stop[];
  /** The stops that get a marker, excluding the last stop. */
  markers: XY[];
  /** The position of a country that has no waypoints and is too small to see at this scale. */
  locator: XY | null;
  labels: Label[];
}
