import type { DisplayList, PathItem, PatternPaint, SolidPaint } from '../../../graphics/displayList';
import { createScale } from '../../../graphics/matrix';
import { createPolylinePath, createRectPath, type Path } from '../../../graphics/path';

// Visio paints a hatch as a tile of 8 by 8 screen pixels, upright on the page. Lengths here are in those pixels.
const TILE_SIZE = 8;
const POINTS_PER_PIXEL = 0.75;

type LineDirection = 'horizontal' | 'vertical' | 'rising' | 'falling';

/** `spacing` is measured along the edge of the tile. */
interface LineHatch {
  directions: LineDirection[];
  spacing: number;
  width: number;
}

const LINE_HATCHES: Record<number, LineHatch | undefined> = {
  2: { directions: ['rising'], spacing: 8, width: 1 },
  3: { directions: ['horizontal', 'vertical'], spacing: 8, width: 1 },
  4: { directions: ['rising', 'falling'], spacing: 8, width: 1 },
  5: { directions: ['falling'], spacing: 8, width: 1 },
  6: { directions: ['horizontal'], spacing: 8, width: 1 },
  7: { directions: ['vertical'], spacing: 8, width: 1 },
  13: { directions: ['horizontal'], spacing: 4, width: 2 },
  14: { directions: ['vertical'], spacing: 4, width: 2 },
  15: { directions: ['falling'], spacing: 4, width: Math.SQRT2 },
  16: { directions: ['rising'], spacing: 4, width: Math.SQRT2 },
  19: { directions: ['horizontal'], spacing: 4, width: 1 },
  20: { directions: ['vertical'], spacing: 4, width: 1 },
  21: { directions: ['falling'], spacing: 4, width: Math.SQRT1_2 },
  22: { directions: ['rising'], spacing: 4, width: Math.SQRT1_2 },
  23: { directions: ['horizontal', 'vertical'], spacing: 4, width: 1 },
  24: { directions: ['rising', 'falling'], spacing: 4, width: 0.6 },
};

/** One byte for each row of pixels, from the top. A set bit has the foreground color. */
const DOT_HATCHES: Record<number, number[] | undefined> = {
  8: [0x77, 0xdd, 0x77, 0xdd, 0x77, 0xdd, 0x77, 0xdd],
  9: [0x55, 0xaa, 0x55, 0xaa, 0x55, 0xaa, 0x55, 0xaa],
  10: [0x88, 0x22, 0x88, 0x22, 0x88, 0x22, 0x88, 0x22],
  11: [0x88, 0x00, 0x22, 0x00, 0x88, 0x00, 0x22, 0x00],
  12: [0x10, 0x00, 0x01, 0x00, 0x10, 0x00, 0x01, 0x00],
  17: [0x99, 0x66, 0x66, 0x99, 0x99, 0x66, 0x66, 0x99],
  18: [0xff, 0x66, 0xff, 0x99, 0xff, 0x66, 0xff, 0x99],
};

/** Creates the hatches of one page. Equal hatches share a paint, so that a writer embeds their tile once. */
export class HatchCache {
  private readonly paintsByKey = new Map<string, PatternPaint | undefined>();

  /** Returns the foreground of `FillPattern` 2 to 24, with transparent gaps. */
  findPaint(fillPattern: number, foreground: SolidPaint): PatternPaint | undefined {
    const key = `${fillPattern},${foreground.color},${foreground.opacity}`;
    if (!this.paintsByKey.has(key)) this.paintsByKey.set(key, createHatchPaint(fillPattern, foreground));
    return this.paintsByKey.get(key);
  }
}

function createHatchPaint(fillPattern: number, foreground: SolidPaint): PatternPaint | undefined {
  const lineHatch = LINE_HATCHES[fillPattern];
  const dotRows = DOT_HATCHES[fillPattern];
  const item = lineHatch ? drawLines(lineHatch, foreground) : dotRows && drawDots(dotRows, foreground);
  if (!item) return undefined;
  const tile: DisplayList = { width: TILE_SIZE, height: TILE_SIZE, items: [item] };
  return { type: 'pattern', tile, transform: createScale(POINTS_PER_PIXEL, POINTS_PER_PIXEL) };
}

function drawLines({ directions, spacing, width }: LineHatch, paint: SolidPaint): PathItem {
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

function drawDots(rows: readonly number[], fill: SolidPaint): PathItem {
  const path: Path = [];
  rows.forEach((bits, y) => {
    for (let x = 0; x < TILE_SIZE; x++) {
      if (bits & (0x80 >> x)) path.push(...createRectPath({ x, y, width: 1, height: 1 }));
    }
  });
  return { type: 'path', path, fill };
}
