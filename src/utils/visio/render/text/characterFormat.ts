import { BLACK, type Color } from '../../../graphics/color';
import { POINTS_PER_INCH } from '../../../graphics/units';
import type { DecorationStyle, TextStyle } from '../../../text/richText';
import type { ResolvedCells } from '../../inheritance/ResolvedShape';
import { readCellPaint } from '../cellPaint';

/** The bits of the `Style` cell. */
export const STYLE = {
  bold: 1,
  italic: 2,
  underline: 4,
  smallCapitals: 8,
  complexScriptBold: 16,
  complexScriptItalic: 32,
};

/** By the value of the `Pos` cell. */
const POSITIONS: readonly TextStyle['position'][] = [undefined, 'superscript', 'subscript'];

const DEFAULT_FAMILY = 'Calibri';
const DEFAULT_SIZE_IN = 12 / POINTS_PER_INCH;

/** What the shape or its layer imposes on all of its text. */
export interface SharedTextStyle {
  color?: Color;
  isVertical: boolean;
}

/** Returns undefined for a cell that names no font, which is 0 or empty. */
export function findFontFamily(row: ResolvedCells, cellName: string): string | undefined {
  const family = row.getString(cellName);
  return family && Number.isNaN(Number(family)) ? family : undefined;
}

/** Reads a cell whose value is a length if positive, a multiple of `fontSize` if negative, and `fontSize` if 0. */
export function getRelativeSize(row: ResolvedCells, cellName: string, fontSize: number): number {
  const value = row.getNumber(cellName, 0);
  return value > 0 ? value * POINTS_PER_INCH : fontSize * (-value || 1);
}

/** Returns the style that a Character row gives to Latin text. */
export function readTextStyle(row: ResolvedCells, { color, isVertical }: SharedTextStyle): TextStyle {
  const styleBits = row.getNumber('Style', 0);
  const paint = readCellPaint(row, 'Color', BLACK);
  const horizontalScale = row.getNumber('FontScale', 1);
  return {
    family:
      findFontFamily(row, 'Font') ??
      findFontFamily(row, 'AsianFont') ??
      findFontFamily(row, 'ComplexScriptFont') ??
      DEFAULT_FAMILY,
    isBold: (styleBits & STYLE.bold) !== 0,
    isItalic: (styleBits & STYLE.italic) !== 0,
    fontSize: Math.max(0, row.getNumber('Size', DEFAULT_SIZE_IN)) * POINTS_PER_INCH,
    color: color ?? paint.color,
    opacity: paint.opacity,
    underline: getDecoration((styleBits & STYLE.underline) !== 0, row.getBoolean('DblUnderline')),
    strikethrough: getDecoration(row.getBoolean('Strikethru'), row.getBoolean('DoubleStrikethrough')),
    overline: getDecoration(row.getBoolean('Overline'), false),
    letterSpacing: row.getNumber('Letterspace', 0) * POINTS_PER_INCH,
    horizontalScale: horizontalScale > 0 ? horizontalScale : 1,
    position: POSITIONS[row.getNumber('Pos', 0)],
    isVertical,
  };
}

function getDecoration(isSingle: boolean, isDouble: boolean): DecorationStyle | undefined {
  if (isDouble) return 'double';
  return isSingle ? 'single' : undefined;
}
