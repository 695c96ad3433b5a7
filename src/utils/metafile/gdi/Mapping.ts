import type { Point } from '../../graphics/geometry';
import { multiplyMatrices, type Matrix } from '../../graphics/matrix';
import { MILLIMETERS_PER_INCH, TWIPS_PER_INCH } from '../../graphics/units';

/** How GDI maps logical coordinates to device pixels. */
export interface Mapping {
  worldTransform: Matrix;
  mapMode: number;
  windowOrigin: Point;
  windowExtent: Point;
  viewportOrigin: Point;
  viewportExtent: Point;
  pixelsPerMillimeter: Point;
}

export const MAP_MODES = {
  text: 1,
  lowMetric: 2,
  highMetric: 3,
  lowEnglish: 4,
  highEnglish: 5,
  twips: 6,
  isotropic: 7,
  anisotropic: 8,
};

const MILLIMETERS_PER_UNIT: Record<number, number | undefined> = {
  [MAP_MODES.lowMetric]: 0.1,
  [MAP_MODES.highMetric]: 0.01,
  [MAP_MODES.lowEnglish]: MILLIMETERS_PER_INCH / 100,
  [MAP_MODES.highEnglish]: MILLIMETERS_PER_INCH / 1000,
  [MAP_MODES.twips]: MILLIMETERS_PER_INCH / TWIPS_PER_INCH,
};

function getPageScale({ mapMode, windowExtent, viewportExtent, pixelsPerMillimeter }: Mapping): Point {
  const unitLength = MILLIMETERS_PER_UNIT[mapMode];
  if (unitLength) return { x: unitLength * pixelsPerMillimeter.x, y: -unitLength * pixelsPerMillimeter.y };
  const x = viewportExtent.x / windowExtent.x;
  const y = viewportExtent.y / windowExtent.y;
  if (mapMode === MAP_MODES.anisotropic) return { x, y };
  if (mapMode !== MAP_MODES.isotropic) return { x: 1, y: 1 };
  const scale = Math.min(Math.abs(x), Math.abs(y));
  return { x: Math.sign(x) * scale, y: Math.sign(y) * scale };
}

export function getLogicalToDevice(mapping: Mapping): Matrix {
  const { windowOrigin, viewportOrigin, worldTransform } = mapping;
  const { x: a, y: d } = getPageScale(mapping);
  const e = viewportOrigin.x - a * windowOrigin.x;
  const f = viewportOrigin.y - d * windowOrigin.y;
  return multiplyMatrices({ a, b: 0, c: 0, d, e, f }, worldTransform);
}
