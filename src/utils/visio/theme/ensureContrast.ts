import { BLACK, formatHexColor, getColorChannels, parseHexColor, WHITE, type Color } from '../../graphics/color';
import type { ThemedValues } from './ThemedValues';

/** The bits of `QuickStyleVariation`, each with the color that it keeps visible against the page. */
const FLAGS_BY_CELL_NAME = { 'Character.Color': 2, LineColor: 4, FillForegnd: 8 };
const MIN_LUMINANCE_DIFFERENCE = 0.1666;
const MAX_DARK_BACKGROUND_LUMINANCE = 0.7292;

/** Replaces a color that is too close to the page's, such as the white label below a blue icon. */
export function ensureContrast(values: ThemedValues, variationFlags: number, backgroundColor: Color): void {
  const backgroundLuminance = getLuminance(backgroundColor);
  const getContrast = (color: Color): number => Math.abs(getLuminance(color) - backgroundLuminance);
  const findColor = (cellName: string): Color | undefined => parseHexColor(String(values.get(cellName)));
  const lineColor = findColor('LineColor') ?? BLACK;
  const fillColor = findColor('FillForegnd') ?? WHITE;
  const shapeColor = getContrast(fillColor) > getContrast(lineColor) ? fillColor : lineColor;
  const replacement = backgroundLuminance <= MAX_DARK_BACKGROUND_LUMINANCE ? WHITE : shapeColor;

  for (const [cellName, flag] of Object.entries(FLAGS_BY_CELL_NAME)) {
    const color = findColor(cellName);
    if (variationFlags & flag && color !== undefined && getContrast(color) < MIN_LUMINANCE_DIFFERENCE) {
      values.set(cellName, formatHexColor(replacement));
    }
  }
}

function getLuminance(color: Color): number {
  const { red, green, blue } = getColorChannels(color);
  return (Math.max(red, green, blue) + Math.min(red, green, blue)) / (2 * 255);
}
