import type { DisplayItem } from '../../../graphics/displayList';
import type { Point } from '../../../graphics/geometry';

/** A built-in or custom line end, at its final size in points. */
export interface LineEnd {
  /** The line end is aligned with the last chord of this length. */
  length: number;
  /** How far before its end point the line stops. */
  setback: number;
  /** `direction` is the unit vector along which the line arrives at `endPoint`. */
  draw(endPoint: Point, direction: Point): DisplayItem[];
}
