import type { Color } from '../../../graphics/color';
import type { DisplayItem, Paint } from '../../../graphics/displayList';
import type { Point, Size } from '../../../graphics/geometry';

/** The drawing of a pattern master, in points from the top-left corner of the region that repeats. */
export interface CustomPattern extends Size {
  items: DisplayItem[];
  /** The master's `PatternFlags`. */
  flags: number;
  /** The point of a line end that lies on the end of the line. */
  pin: Point;
  /** The factor by which a pattern that is marked as scaled follows the drawing scale of the page. */
  drawingScale: number;
}

export const PATTERN_CELL_NAMES = ['FillPattern', 'LinePattern', 'BeginArrow', 'EndArrow'] as const;

/** The custom patterns of one shape, by the cell that refers to each. */
export type CustomPatterns = Partial<Record<(typeof PATTERN_CELL_NAMES)[number], CustomPattern>>;

/**
 * Prepares a pattern to be drawn at `scale`, which does not affect its line widths. Its black and white parts can take
 * the paints of the shape that uses it.
 */
export function adaptPattern(
  items: readonly DisplayItem[],
  paintsByColor: ReadonlyMap<Color, Paint>,
  scale: number,
): DisplayItem[] {
  const replacePaint = (paint: Paint): Paint => (paint.type === 'solid' && paintsByColor.get(paint.color)) || paint;
  return items.map(item => {
    if (item.type === 'group') return { ...item, items: adaptPattern(item.items, paintsByColor, scale) };
    if (item.type !== 'path') return item;
    const { fill, stroke } = item;
    return {
      ...item,
      fill: fill && replacePaint(fill),
      stroke: stroke && { ...stroke, paint: replacePaint(stroke.paint), width: stroke.width / scale },
    };
  });
}
