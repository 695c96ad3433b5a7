import type { Point } from '../graphics/geometry';
import type { PathSegment } from '../graphics/path';

type CubicSegment = Extract<PathSegment, { type: 'cubic' }>;

/**
 * Returns the curves that follow a move to `points[0]`. They form a quadratic B-spline, which passes between the samples
 * and so evens out a finger's jitter. A single point gives a curve of length 0, which a round cap draws as a dot.
 */
export function smoothInk(points: readonly Point[]): CubicSegment[] {
  'worklet';
  const segments: CubicSegment[] = [];
  let start = points[0];
  for (let index = Math.min(1, points.length - 1); index < points.length; index++) {
    const control = points[index];
    const next = points[index + 1] ?? control;
    const end = { x: (control.x + next.x) / 2, y: (control.y + next.y) / 2 };
    segments.push({
      type: 'cubic',
      x1: (start.x + 2 * control.x) / 3,
      y1: (start.y + 2 * control.y) / 3,
      x2: (end.x + 2 * control.x) / 3,
      y2: (end.y + 2 * control.y) / 3,
      x: end.x,
      y: end.y,
    });
    start = end;
  }
  return segments;
}
