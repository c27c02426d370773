import {
  type ClipperLibWrapper,
  ClipType,
  EndType,
  JoinType,
  loadNativeClipperLibInstanceAsync,
  NativeClipperLibRequestedFormat,
  PolyFillType,
  type PolyNode,
} from 'js-angusj-clipper';
import type { Point, Shape } from '../types';

/** The maximum deviation of a round join from a true arc, in the input's units. */
const ARC_TOLERANCE = 10;

/** Wraps the Clipper library's polygon operations. */
export class Clipper {
  private constructor(private readonly library: ClipperLibWrapper) {}

  static async load(): Promise<Clipper> {
    return new Clipper(await loadNativeClipperLibInstanceAsync(NativeClipperLibRequestedFormat.WasmOnly));
  }

  /** Creates a shape from `rings` of any winding order, by the even-odd rule. */
  createShape(rings: Point[][]): Shape {
    return this.clipShapes(ClipType.Union, rings, [], PolyFillType.EvenOdd);
  }

  uniteShapes(a: Shape, b: Shape): Shape {
    return this.clipShapes(ClipType.Union, [...a, ...b], []);
  }

  intersectShapes(a: Shape, b: Shape): Shape {
    return this.clipShapes(ClipType.Intersection, a, b);
  }

  subtractShape(a: Shape, b: Shape): Shape {
    return this.clipShapes(ClipType.Difference, a, b);
  }

  /** Returns `shape` expanded by `distance`. */
  bufferShape(shape: Shape, distance: number): Shape {
    return this.offsetPaths(shape, distance, EndType.ClosedPolygon);
  }

  /** Returns the area within `distance` of open `paths`, which may be single points. */
  bufferPaths(paths: Point[][], distance: number): Shape {
    return this.offsetPaths(paths, distance, EndType.OpenRound);
  }

  /** Returns the connected components of `shape`, each an outer ring followed by its holes. */
  getComponents(shape: Shape): Shape[] {
    if (shape.length === 0) return [];
    const tree = this.library.clipToPolyTree({
      clipType: ClipType.Union,
      subjectFillType: PolyFillType.NonZero,
      subjectInputs: [{ data: shape, closed: true }],
    });
    const collectComponents = (outer: PolyNode): Shape[] => [
      [outer, ...outer.childs].map((node) => [...node.contour]),
      ...outer.childs.flatMap((hole) => hole.childs.flatMap(collectComponents)),
    ];
    return tree.childs.flatMap(collectComponents);
  }

  private clipShapes(clipType: ClipType, subject: Shape, clip: Shape, fill = PolyFillType.NonZero): Shape {
    // Clipper throws when `subject` has zero area.
    if (subject.every((ring) => this.library.area(ring) === 0)) return [];
    return this.library.clipToPaths({
      clipType,
      subjectFillType: fill,
      subjectInputs: [{ data: subject, closed: true }],
      clipInputs: clip.length > 0 ? [{ data: clip }] : [],
    });
  }

  private offsetPaths(paths: Point[][], delta: number, endType: EndType): Shape {
    const offsetInputs = [{ data: paths, joinType: JoinType.Round, endType }];
    return this.library.offsetToPaths({ delta, arcTolerance: ARC_TOLERANCE, offsetInputs }) ?? [];
  }
}
