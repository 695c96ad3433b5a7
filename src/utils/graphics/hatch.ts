// Visio and GDI both paint a hatch as a tile of 8 by 8 screen pixels, whatever the scale. Lengths are in those pixels.

import type { DisplayItem, PathItem, PatternPaint, SolidPaint } from './displayList';
import type { Rect } from './geometry';
import { createScale, type Matrix } from './matrix';
import { createPolylinePath, createRectPath, type Path } from './path';
import { POINTS_PER_INCH, SCREEN_PIXELS_PER_INCH } from './units';

const TILE_SIZE = 8;
export const HATCH_TILE_RECT: Rect = { x: 0, y: 0, width: TILE_SIZE, height: TILE_SIZE };
const POINTS_PER_PIXEL = POINTS_PER_INCH / SCREEN_PIXELS_PER_INCH;
export const PIXELS_TO_POINTS: Matrix = createScale(POINTS_PER_PIXEL, POINTS_PER_PIXEL);

export type LineDirection = 'horizontal' | 'vertical' | 'rising' | 'falling';

/** `spacing` is measured along the edge of the tile. */
export interface LineHatch {
  directions: LineDirection[];
  spacing: number;
  width: number;
}

export function createHatchPattern(items: DisplayItem[]): PatternPaint {
  return { type: 'pattern', tile: { width: TILE_SIZE, height: TILE_SIZE, items }, transform: PIXELS_TO_POINTS };
}

export function drawHatchLines({ directions, spacing, width }: LineHatch, paint: SolidPaint): PathItem {
  const path: Path = [];
  // Diagonal lines that start in the neighboring tiles also cross this one.
  for (let position = spacing / 2 - TILE_SIZE; position < 2 * TILE_SIZE; position += spacing) {
    path.push(...directions.flatMap(direction => createLine(direction, position)));
  }
  return { type: 'path', path, stroke: { paint, width, cap: 'butt', join: 'miter' } };
}

function createLine(direction: LineDirection, position: number): Path {
  const slope = { horizontal: 0, vertical: 0, rising: -1, falling: 1 }[direction];
  const points = [-1, TILE_SIZE + 1].map(x => ({ x, y: position + slope * x }));
  return createPolylinePath(direction === 'vertical' ? points.map(({ x, y }) => ({ x: y, y: x })) : points);
}

/** `rows` has one byte for each row of pixels, from the top. A set bit is painted. */
export function drawHatchDots(rows: readonly number[], fill: SolidPaint): PathItem {
  const path: Path = [];
  rows.forEach((bits, y) => {
    for (let x = 0; x < TILE_SIZE; x++) {
      if (bits & (0x80 >> x)) path.push(...createRectPath({ x, y, width: 1, height: 1 }));
    }
  });
  return { type: 'path', path, fill };
}
