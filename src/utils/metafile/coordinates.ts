import { clamp, type Point, type Rect, type Size } from '../graphics/geometry';
import type { Matrix } from '../graphics/matrix';
import { ImageFormatError } from '../images/ImageFormatError';

/** Far above any real scale or offset, and low enough that the product of a few matrices stays finite. */
const MAX_MATRIX_COMPONENT = 1e15;
const MIN_PLAYBACK_SIDE_PT = 1;
const MAX_PLAYBACK_SIDE_PT = 16_384;

export function validateMatrix(matrix: Matrix): Matrix {
  const { a, b, c, d, e, f } = matrix;
  if (!(Math.hypot(a, b, c, d, e, f) < MAX_MATRIX_COMPONENT)) {
    throw new ImageFormatError(`matrix ${[a, b, c, d, e, f].join(' ')} is out of range`);
  }
  return matrix;
}

/** Returns the transform that maps `source` onto `target`. A negative width or height mirrors. */
export function mapRect(source: Rect, target: Rect): Matrix {
  const a = target.width / source.width;
  const d = target.height / source.height;
  return validateMatrix({ a, b: 0, c: 0, d, e: target.x - a * source.x, f: target.y - d * source.y });
}

/** The width and height are negative where `end` comes before `start`. */
export function createRectBetween(start: Point, end: Point): Rect {
  return { x: start.x, y: start.y, width: end.x - start.x, height: end.y - start.y };
}

/**
 * Returns the size at which to play a metafile when `placement` maps the unit square to its frame. The scale is
 * rounded to a power of two, so that similar placements can share one result.
 */
export function getPlaybackSize({ a, b, c, d }: Matrix): Size {
  const placedWidth = clamp(Math.hypot(a, b), MIN_PLAYBACK_SIDE_PT, MAX_PLAYBACK_SIDE_PT);
  const placedHeight = clamp(Math.hypot(c, d), MIN_PLAYBACK_SIDE_PT, MAX_PLAYBACK_SIDE_PT);
  const width = 2 ** Math.round(Math.log2(placedWidth));
  return { width, height: width * Number((placedHeight / placedWidth).toPrecision(2)) };
}
