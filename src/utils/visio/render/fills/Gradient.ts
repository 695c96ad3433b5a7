import type { GradientStop, SolidPaint } from '../../../graphics/displayList';
import type { Point } from '../../../graphics/geometry';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import { easeTwoColorGradient, mirrorStops, readGradientStops } from './gradientStops';

/** A gradient before it is fitted to a box. */
export type Gradient = GradientLayout & { stops: GradientStop[] };

type GradientLayout =
  /** `angle` is clockwise from the direction left to right. */
  | { type: 'linear'; angle: number }
  /** `focus` is the position of the first stop, in fractions of the box from its top-left corner. */
  | { type: 'circular' | 'elliptical' | 'rectangular'; focus: Point };

const TOP_LEFT = { x: 0, y: 0 };
const TOP = { x: 0.5, y: 0 };
const TOP_RIGHT = { x: 1, y: 0 };
const CENTER = { x: 0.5, y: 0.5 };
const BOTTOM_LEFT = { x: 0, y: 1 };
const BOTTOM = { x: 0.5, y: 1 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** `FillGradientDir` and `LineGradientDir` 1 to 13. Direction 13 follows the outline, and is exact for a rectangle. */
const DIRECTION_LAYOUTS: GradientLayout[] = [
  ...[BOTTOM_RIGHT, BOTTOM_LEFT, CENTER, BOTTOM, TOP, TOP_RIGHT, TOP_LEFT].map(focus => ({
    type: 'circular' as const,
    focus,
  })),
  ...[BOTTOM_RIGHT, BOTTOM_LEFT, CENTER, TOP_RIGHT, TOP_LEFT, CENTER].map(focus => ({
    type: 'rectangular' as const,
    focus,
  })),
];

/** `FillPattern` 25 to 40, the gradients of Visio 2010 and earlier. */
const FIRST_CLASSIC_PATTERN = 25;
const MIRRORED_CLASSIC_PATTERNS = [26, 29];
const CLASSIC_LAYOUTS: GradientLayout[] = [
  ...[0, 0, 2, 1, 1, 3].map(quarterTurns => ({ type: 'linear' as const, angle: (quarterTurns * Math.PI) / 2 })),
  ...[TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT, CENTER].map(focus => ({ type: 'rectangular' as const, focus })),
  ...[TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT, CENTER].map(focus => ({ type: 'elliptical' as const, focus })),
];

export function findStopGradient(
  shape: ResolvedShape,
  sectionName: 'FillGradient' | 'LineGradient',
): Gradient | undefined {
  if (!shape.getBoolean(sectionName === 'FillGradient' ? 'FillGradientEnabled' : 'LineGradientEnabled'))
    return undefined;
  const stops = readGradientStops(shape, sectionName);
  if (stops.length === 0) return undefined;
  const linearLayout = { type: 'linear', angle: shape.getNumber(`${sectionName}Angle`, Math.PI / 2) };
  return { ...(DIRECTION_LAYOUTS[shape.getNumber(`${sectionName}Dir`, 0) - 1] ?? linearLayout), stops };
}

export function findClassicGradient(
  shape: ResolvedShape,
  foreground: SolidPaint,
  background: SolidPaint,
): Gradient | undefined {
  const fillPattern = shape.getNumber('FillPattern', 0);
  const layout = CLASSIC_LAYOUTS[fillPattern - FIRST_CLASSIC_PATTERN];
  if (!layout) return undefined;
  const stops = [foreground, background].map(({ color, opacity }, offset) => ({ offset, color, opacity }));
  if (MIRRORED_CLASSIC_PATTERNS.includes(fillPattern)) return { ...layout, stops: mirrorStops(stops, 0.5) };
  // Easing came with Visio 2013, as did the FillGradientEnabled cell. Older drawings keep the even blend their authors saw.
  const isEased = layout.type !== 'elliptical' && shape.getCell('FillGradientEnabled') !== undefined;
  return { ...layout, stops: isEased ? easeTwoColorGradient(stops) : stops };
}
