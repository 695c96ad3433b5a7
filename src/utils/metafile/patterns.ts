import type { DisplayItem, PatternPaint, SolidPaint } from '../graphics/displayList';
import { createScale } from '../graphics/matrix';
import { createRectPath, type Path } from '../graphics/path';
import type { EncodedImage } from '../images/ImageProcessor';

/** Brush patterns are made of device pixels, whatever the picture's scale. A screen pixel is 1/96 inch. */
const PIXEL_TO_POINTS = createScale(0.75, 0.75);
const HATCH_SIZE = { width: 8, height: 8 };

function createLine(startX: number, startY: number, endX: number, endY: number): Path {
  return [
    { type: 'move', x: startX, y: startY },
    { type: 'line', x: endX, y: endY },
  ];
}

const HORIZONTAL = createLine(0, 4, 8, 4);
const VERTICAL = createLine(4, 0, 4, 8);
const FALLING = [...createLine(0, 4, 4, 8), ...createLine(4, 0, 8, 4)];
const RISING = [...createLine(0, 4, 4, 0), ...createLine(4, 8, 8, 4)];
/** In the order of the HatchStyle enumeration, whose first six members GDI and GDI+ share. */
const HATCH_PATHS = [HORIZONTAL, VERTICAL, FALLING, RISING, [...HORIZONTAL, ...VERTICAL], [...FALLING, ...RISING]];

/** Dash and gap lengths in line widths, for the solid, dash, dot, dash-dot and dash-dot-dot styles. */
export const DASH_PATTERNS: (number[] | undefined)[] = [undefined, [3, 1], [1, 1], [3, 1, 1, 1], [3, 1, 1, 1, 1, 1]];

/** Returns undefined for a `hatchStyle` that GDI does not have. */
export function createHatchPaint(
  hatchStyle: number,
  linePaint: SolidPaint,
  background: SolidPaint | undefined,
): PatternPaint | undefined {
  const path = HATCH_PATHS[hatchStyle];
  if (!path) return undefined;
  const items: DisplayItem[] = [
    { type: 'path', path: createRectPath({ x: 0, y: 0, ...HATCH_SIZE }), fill: background },
    { type: 'path', path, stroke: { paint: linePaint, width: 1, cap: 'square', join: 'miter' } },
  ];
  return { type: 'pattern', tile: { ...HATCH_SIZE, items }, transform: PIXEL_TO_POINTS };
}

export function createImagePaint(image: EncodedImage): PatternPaint {
  const { width, height } = image;
  const items: DisplayItem[] = [{ type: 'image', image, transform: createScale(width, height), opacity: 1 }];
  return { type: 'pattern', tile: { width, height, items }, transform: PIXEL_TO_POINTS };
}
