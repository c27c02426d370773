/** World coordinates span a Mercator square from 0 to 1. Viewport coordinates are in points. `y` grows downward. */
export interface XY {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}
