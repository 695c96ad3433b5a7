import type { PatternPaint, SolidPaint } from '../graphics/displayList';
import { createHatchPattern, drawHatchLines, HATCH_TILE_RECT, type LineDirection } from '../graphics/hatch';
import { createRectPath } from '../graphics/path';

/** In the order of the HatchStyle enumeration, whose first six members GDI and GDI+ share. */
const HATCH_DIRECTIONS: LineDirection[][] = [
  ['horizontal'],
  ['vertical'],
  ['falling'],
  ['rising'],
  ['horizontal', 'vertical'],
  ['falling', 'rising'],
];

/** Dash and gap lengths in line widths, for the solid, dash, dot, dash-dot and dash-dot-dot styles. */
export const DASH_PATTERNS: (number[] | undefined)[] = [undefined, [3, 1], [1, 1], [3, 1, 1, 1], [3, 1, 1, 1, 1, 1]];

/** Returns undefined for a `hatchStyle` that GDI does not have. */
export function createHatchPaint(
  hatchStyle: number,
  linePaint: SolidPaint,
  background: SolidPaint | undefined,
): PatternPaint | undefined {
  const directions = HATCH_DIRECTIONS[hatchStyle];
  if (!directions) return undefined;
  return createHatchPattern([
    { type: 'path', path: createRectPath(HATCH_TILE_RECT), fill: background },
    drawHatchLines({ directions, spacing: HATCH_TILE_RECT.width, width: 1 }, linePaint),
  ]);
}
