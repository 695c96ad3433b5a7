import { approximateArc } from '../../../graphics/approximateArc';
import { getDistance, type Point } from '../../../graphics/geometry';
import { createRotation, createScale, multiplyMatrices, transformPoint } from '../../../graphics/matrix';
import { transformPath, type Path } from '../../../graphics/path';

/** Below this sine of the angle between its three points, an arc is a straight line. */
const COLLINEAR_TOLERANCE = 1e-7;
const MIN_AXIS_RATIO = 1e-6;

/** It starts on the first axis, where the dashes of an ellipse begin. */
const UNIT_CIRCLE: Path = [
  { type: 'move', x: 1, y: 0 },
  ...approximateArc({ x: 0, y: 0 }, 1, 0, 2 * Math.PI),
  { type: 'close' },
];

/** Returns the segments of the circular arc from `start` to `end` whose midpoint is `bow` to the right of the chord. */
export function createBowedArc(start: Point, end: Point, bow: number): Path {
  const chordLength = getDistance(start, end);
  if (chordLength === 0) return [{ type: 'line', x: end.x, y: end.y }];
  const midpoint = {
    x: (start.x + end.x) / 2 + (bow * (end.y - start.y)) / chordLength,
    y: (start.y + end.y) / 2 - (bow * (end.x - start.x)) / chordLength,
  };
  return createCircularArc(start, midpoint, end);
}

/** `axisAngle` is the direction of the major axis, and `axisRatio` its length divided by that of the minor axis. */
export function createEllipticalArc(
  start: Point,
  through: Point,
  end: Point,
  axisAngle: number,
  axisRatio: number,
): Path {
  if (Math.abs(axisRatio) < MIN_AXIS_RATIO) return [{ type: 'line', x: end.x, y: end.y }];
  const toCircle = multiplyMatrices(createScale(1 / axisRatio, 1), createRotation(-axisAngle));
  const fromCircle = multiplyMatrices(createRotation(axisAngle), createScale(axisRatio, 1));
  const arc = createCircularArc(
    transformPoint(toCircle, start),
    transformPoint(toCircle, through),
    transformPoint(toCircle, end),
  );
  return transformPath(fromCircle, arc);
}

/** Returns the closed ellipse around `center` whose two axes end at the given points. */
export function createEllipse(center: Point, firstAxisEnd: Point, secondAxisEnd: Point): Path {
  const fromUnitCircle = {
    a: firstAxisEnd.x - center.x,
    b: firstAxisEnd.y - center.y,
    c: secondAxisEnd.x - center.x,
    d: secondAxisEnd.y - center.y,
    e: center.x,
    f: center.y,
  };
  return transformPath(fromUnitCircle, UNIT_CIRCLE);
}

function createCircularArc(start: Point, through: Point, end: Point): Path {
  const throughX = through.x - start.x;
  const throughY = through.y - start.y;
  const endX = end.x - start.x;
  const endY = end.y - start.y;
  const throughSquared = throughX * throughX + throughY * throughY;
  const endSquared = endX * endX + endY * endY;
  const crossProduct = throughX * endY - throughY * endX;
  if (Math.abs(crossProduct) <= COLLINEAR_TOLERANCE * Math.max(throughSquared, endSquared)) {
    return [{ type: 'line', x: end.x, y: end.y }];
  }
  const centerX = (endY * throughSquared - throughY * endSquared) / (2 * crossProduct);
  const centerY = (throughX * endSquared - endX * throughSquared) / (2 * crossProduct);
  const startAngle = Math.atan2(-centerY, -centerX);
  let sweepAngle = Math.atan2(endY - centerY, endX - centerX) - startAngle;
  if (sweepAngle * crossProduct < 0) sweepAngle += Math.sign(crossProduct) * 2 * Math.PI;
  const center = { x: start.x + centerX, y: start.y + centerY };
  return approximateArc(center, Math.hypot(centerX, centerY), startAngle, sweepAngle);
}
