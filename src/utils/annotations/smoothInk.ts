import type { Point } from '../graphics/geometry';
import { createQuadraticSegment, type CubicSegment } from '../graphics/path';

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
    segments.push(createQuadraticSegment(start, control, end));
    start = end;
  }
  return segments;
}
