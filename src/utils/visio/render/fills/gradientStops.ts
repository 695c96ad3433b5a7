import { mixColors, WHITE, type Color } from '../../../graphics/color';
import { reverseStops, type GradientStop } from '../../../graphics/displayList';
import { clamp } from '../../../graphics/geometry';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import { readCellPaint } from '../cellPaint';

// Visio ignores further rows, as its ShapeSheet reference says for both gradient sections.
const MAX_STOP_COUNT = 10;
const DISPLAY_GAMMA = 2.2;
const EASED_INTERVAL_COUNT = 8;

export function readGradientStops(shape: ResolvedShape, sectionName: 'FillGradient' | 'LineGradient'): GradientStop[] {
  const stops: GradientStop[] = [];
  for (const row of shape.getRows(sectionName).slice(0, MAX_STOP_COUNT)) {
    // The Theme style has ten rows, and those past the theme's last stop have no value.
    if (row.getString('GradientStopPosition') === undefined) continue;
    const offset = clamp(row.getNumber('GradientStopPosition', 0), 0, 1);
    // Visio ignores a stop that lies before the previous one, and all that follow it.
    if (stops.length > 0 && offset < stops[stops.length - 1].offset) break;
    const { color, opacity } = readCellPaint(row, 'GradientStopColor', WHITE);
    stops.push({ offset, color, opacity });
  }
  return easeTwoColorGradient(stops);
}

/** Visio blends a gradient from one opaque color to another along an S curve, in linear light. */
export function easeTwoColorGradient(stops: GradientStop[]): GradientStop[] {
  const [first, last] = stops;
  if (stops.length !== 2 || first.offset > 0 || last.offset < 1 || first.color === last.color) return stops;
  if (first.opacity < 1 || last.opacity < 1) return stops;
  return Array.from({ length: EASED_INTERVAL_COUNT + 1 }, (_, index) => {
    const offset = index / EASED_INTERVAL_COUNT;
    return {
      offset,
      color: mixInLinearLight(first.color, last.color, (1 - Math.cos(offset * Math.PI)) / 2),
      opacity: 1,
    };
  });
}

/** Returns the stops of a gradient that runs through `stops` in both directions from the offset `center`. */
export function mirrorStops(stops: readonly GradientStop[], center: number): GradientStop[] {
  const stopsBefore = reverseStops(stops).map(stop => ({ ...stop, offset: center * stop.offset }));
  const stopsAfter = stops.map(stop => ({ ...stop, offset: center + (1 - center) * stop.offset }));
  return [...(center > 0 ? stopsBefore : []), ...(center < 1 ? stopsAfter : [])];
}

function mixInLinearLight(startColor: Color, endColor: Color, ratio: number): Color {
  return mixColors(
    startColor,
    endColor,
    (a, b) => (a ** DISPLAY_GAMMA * (1 - ratio) + b ** DISPLAY_GAMMA * ratio) ** (1 / DISPLAY_GAMMA),
  );
}
