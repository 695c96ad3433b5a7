import { ANSI_CHARSET } from '../../binary/windowsText';
import { BLACK, createColor, WHITE, type Color } from '../../graphics/color';
import type { Stroke } from '../../graphics/displayList';
import type { Dib } from '../../images/dib';
import type { Path } from '../../graphics/path';
import { DASH_PATTERNS } from '../patterns';

export interface Pen {
  type: 'pen';
  /** Absent for the pen that draws nothing. */
  color?: Color;
  /** In logical units. 0 is a hairline. */
  width: number;
  cap: Stroke['cap'];
  join: Stroke['join'];
  /** In line widths. */
  dashPattern?: number[];
}

export interface Brush {
  type: 'brush';
  /** Absent for a bitmap brush and for the brush that fills nothing. */
  color?: Color;
  hatchStyle?: number;
  bitmap?: Dib;
  /** Whether the text and background colors replace the two colors of `bitmap`. */
  isMonochrome?: boolean;
}

export interface Font {
  type: 'font';
  family: string;
  /** In logical units. A negative height is the em size, and a positive one the ascent plus the descent. */
  height: number;
  /** The average character width, or 0 for the font's own proportions. */
  width: number;
  /** Counterclockwise, in tenths of a degree. */
  escapement: number;
  weight: number;
  isItalic: boolean;
  isUnderlined: boolean;
  isStruckOut: boolean;
  charset: number;
}

export interface Region {
  type: 'region';
  path: Path;
}

/** An `ignored` object, such as a palette, only occupies its index in the object table. */
export type GdiObject = Pen | Brush | Font | Region | { type: 'ignored' };

// The PenStyle and BrushStyle enumerations ([MS-EMF] 2.1.25, [MS-WMF] 2.1.1.4).
const PEN_STYLE_MASK = 0xf;
const NULL_PEN_STYLE = 5;
const PEN_CAP_SHIFT = 8;
const PEN_JOIN_SHIFT = 12;
const PEN_CAPS: Stroke['cap'][] = ['round', 'square', 'butt', 'round'];
const PEN_JOINS: Stroke['join'][] = ['round', 'bevel', 'miter', 'round'];
export const NULL_BRUSH_STYLE = 1;
const HATCHED_BRUSH_STYLE = 2;

export function createPen(penStyle: number, width: number, color: Color): Pen {
  const lineStyle = penStyle & PEN_STYLE_MASK;
  return {
    type: 'pen',
    color: lineStyle === NULL_PEN_STYLE ? undefined : color,
    width: Math.abs(width),
    cap: PEN_CAPS[(penStyle >> PEN_CAP_SHIFT) & 3],
    join: PEN_JOINS[(penStyle >> PEN_JOIN_SHIFT) & 3],
    dashPattern: DASH_PATTERNS[lineStyle],
  };
}

export function createBrush(brushStyle: number, color: Color, hatchStyle: number): Brush {
  if (brushStyle === NULL_BRUSH_STYLE) return { type: 'brush' };
  return { type: 'brush', color, hatchStyle: brushStyle === HATCHED_BRUSH_STYLE ? hatchStyle : undefined };
}

export const WHITE_BRUSH: Brush = { type: 'brush', color: WHITE };
export const BLACK_BRUSH: Brush = { type: 'brush', color: BLACK };
export const BLACK_PEN = createPen(0, 0, BLACK);
export const SYSTEM_FONT: Font = {
  type: 'font',
  family: 'Arial',
  height: 16,
  width: 0,
  escapement: 0,
  weight: 400,
  isItalic: false,
  isUnderlined: false,
  isStruckOut: false,
  charset: ANSI_CHARSET,
};
const FIXED_FONT: Font = { ...SYSTEM_FONT, family: 'Courier New' };

/** In the order of the StockObject enumeration ([MS-EMF] 2.1.31). */
export const STOCK_OBJECTS: (GdiObject | undefined)[] = [
  WHITE_BRUSH,
  ...[0xc0, 0x80, 0x40].map((gray): Brush => ({ type: 'brush', color: createColor(gray, gray, gray) })),
  BLACK_BRUSH,
  { type: 'brush' },
  createPen(0, 0, WHITE),
  BLACK_PEN,
  createPen(NULL_PEN_STYLE, 0, BLACK),
  undefined,
  FIXED_FONT,
  FIXED_FONT,
  SYSTEM_FONT,
  SYSTEM_FONT,
  SYSTEM_FONT,
  undefined,
  FIXED_FONT,
  SYSTEM_FONT,
];
