import { approximateArc } from '../graphics/approximateArc';
import type { Point, Rect } from '../graphics/geometry';
import { transformPath, type Path } from '../graphics/path';
import { RADIANS_PER_DEGREE } from '../graphics/units';
import { mapRect } from './coordinates';

export type ArcClosure = 'open' | 'chord' | 'pie';

const FULL_TURN = 2 * Math.PI;
const UNIT_CIRCLE_BOUNDS: Rect = { x: -1, y: -1, width: 2, height: 2 };

export interface Arc {
  /** The bounds of the whole ellipse. */
  bounds: Rect;
  /** The directions from the center to the two ends. Equal directions give the whole ellipse. */
  startDirection: Point;
  endDirection: Point;
  /** With y pointing down. */
  isClockwise: boolean;
}

export function createArcPath({ bounds, startDirection, endDirection, isClockwise }: Arc, closure: ArcClosure): Path {
  const getAngle = ({ x, y }: Point): number => Math.atan2(y * bounds.width, x * bounds.height);
  const startAngle = getAngle(startDirection);
  const sign = isClockwise ? 1 : -1;
  const sweepAngle = sign * ((sign * (getAngle(endDirection) - startAngle) + FULL_TURN) % FULL_TURN || FULL_TURN);

  const path: Path = [
    { type: 'move', x: Math.cos(startAngle), y: Math.sin(startAngle) },
    ...approximateArc({ x: 0, y: 0 }, 1, startAngle, sweepAngle),
  ];
  if (closure === 'pie') path.push({ type: 'line', x: 0, y: 0 });
  if (closure !== 'open') path.push({ type: 'close' });
  return transformPath(mapRect(UNIT_CIRCLE_BOUNDS, bounds), path);
}

/** The angles are in degrees, clockwise from the x axis with y pointing down. */
export function createSweptArcPath(
  bounds: Rect,
  startDegrees: number,
  sweepDegrees: number,
  closure: ArcClosure,
): Path {
  if (sweepDegrees === 0) return [];
  const getDirection = (degrees: number): Point => {
    const angle = degrees * RADIANS_PER_DEGREE;
    return { x: Math.cos(angle), y: Math.sin(angle) };
  };
  const startDirection = getDirection(startDegrees);
  const endDirection = Math.abs(sweepDegrees) >= 360 ? startDirection : getDirection(startDegrees + sweepDegrees);
  return createArcPath({ bounds, startDirection, endDirection, isClockwise: sweepDegrees > 0 }, closure);
}
