import type { Point } from '../../../graphics/geometry';
import type { Path, PathSegment } from '../../../graphics/path';

export interface ControlPoint extends Point {
  knot: number;
  weight: number;
}

/** Visio stores one knot with each control point, and `lastKnot`. The rest of the knot vector is implied. */
export interface Nurbs {
  degree: number;
  controlPoints: readonly ControlPoint[];
  lastKnot: number;
}

/** The highest degree that Visio accepts. */
const MAX_DEGREE = 25;
/** Equal knots can differ, because a cell has more digits than the arguments of a NURBS function. */
const KNOT_TOLERANCE = 1e-9;
/** A knot span of a rational curve, or of one above degree 3, is not a cubic curve, so several approximate it. */
const CURVES_PER_INEXACT_SPAN = 4;

/** Returns the segments that follow the first control point. As in Visio, an invalid curve is a straight line. */
export function createNurbsPath(nurbs: Nurbs): Path {
  const { x, y } = nurbs.controlPoints[nurbs.controlPoints.length - 1];
  if (!isValid(nurbs)) return [{ type: 'line', x, y }];
  const { degree } = nurbs;
  const isPeriodic = nurbs.controlPoints[degree].knot - nurbs.controlPoints[0].knot > KNOT_TOLERANCE;
  const { controlPoints, knots } = isPeriodic ? expandPeriodicCurve(nurbs) : expandClampedCurve(nurbs);
  const isCubic = degree <= 3 && controlPoints.every(point => point.weight === controlPoints[0].weight);
  const curveCount = isCubic ? 1 : CURVES_PER_INEXACT_SPAN;

  const path: Path = [];
  for (let span = degree; span < controlPoints.length; span++) {
    const step = (knots[span + 1] - knots[span]) / curveCount;
    for (let curveIndex = 0; step > KNOT_TOLERANCE && curveIndex < curveCount; curveIndex++) {
      const samples = [0, 1 / 3, 2 / 3, 1].map(fraction =>
        evaluateSpan(controlPoints, knots, degree, span, knots[span] + step * (curveIndex + fraction)),
      );
      // A periodic curve is a closed loop that passes through none of its control points.
      if (isPeriodic && path.length === 0) path.push({ type: 'move', x: samples[0].x, y: samples[0].y });
      path.push(fitCubic(samples));
    }
  }
  return path.length > 0 ? path : [{ type: 'line', x, y }];
}

function isValid({ degree, controlPoints, lastKnot }: Nurbs): boolean {
  if (!Number.isInteger(degree) || degree < 1 || degree > MAX_DEGREE || degree >= controlPoints.length) return false;
  return controlPoints.every(
    ({ knot, weight }, index) => weight > 0 && knot <= (controlPoints[index + 1]?.knot ?? lastKnot) + KNOT_TOLERANCE,
  );
}

interface ExpandedCurve {
  controlPoints: readonly ControlPoint[];
  knots: number[];
}

function expandClampedCurve({ degree, controlPoints, lastKnot }: Nurbs): ExpandedCurve {
  const trailingKnots = new Array<number>(degree + 1).fill(lastKnot);
  return { controlPoints, knots: controlPoints.map(point => point.knot).concat(trailingKnots) };
}

function expandPeriodicCurve({ degree, controlPoints, lastKnot }: Nurbs): ExpandedCurve {
  const period = lastKnot - controlPoints[0].knot;
  const leadingPoints = controlPoints.slice(-degree).map(point => ({ ...point, knot: point.knot - period }));
  const trailingKnots = controlPoints.slice(0, degree + 1).map(point => point.knot + period);
  const wrappedPoints = leadingPoints.concat(controlPoints);
  return { controlPoints: wrappedPoints, knots: wrappedPoints.map(point => point.knot).concat(trailingKnots) };
}

/** De Boor's algorithm, in homogeneous coordinates. */
function evaluateSpan(
  controlPoints: readonly ControlPoint[],
  knots: readonly number[],
  degree: number,
  span: number,
  parameter: number,
): Point {
  const firstIndex = span - degree;
  const points = controlPoints
    .slice(firstIndex, span + 1)
    .map(({ x, y, weight }) => ({ x: x * weight, y: y * weight, weight }));
  for (let level = 1; level <= degree; level++) {
    for (let index = degree; index >= level; index--) {
      const lowKnot = knots[firstIndex + index];
      const ratio = (parameter - lowKnot) / (knots[span + 1 + index - level] - lowKnot);
      const previous = points[index - 1];
      const point = points[index];
      point.x = previous.x + (point.x - previous.x) * ratio;
      point.y = previous.y + (point.y - previous.y) * ratio;
      point.weight = previous.weight + (point.weight - previous.weight) * ratio;
    }
  }
  const { x, y, weight } = points[degree];
  return { x: x / weight, y: y / weight };
}

/** Returns the cubic curve that passes through four points at the parameters 0, 1/3, 2/3 and 1. */
function fitCubic([start, first, second, end]: Point[]): PathSegment {
  return {
    type: 'cubic',
    x1: (-5 * start.x + 18 * first.x - 9 * second.x + 2 * end.x) / 6,
    y1: (-5 * start.y + 18 * first.y - 9 * second.y + 2 * end.y) / 6,
    x2: (2 * start.x - 9 * first.x + 18 * second.x - 5 * end.x) / 6,
    y2: (2 * start.y - 9 * first.y + 18 * second.y - 5 * end.y) / 6,
    x: end.x,
    y: end.y,
  };
}
