import { BLACK, getColorChannels, parseHexColor, WHITE, type Color } from '../graphics/color';
import { getLuma } from '../graphics/luma';

export const ANNOTATION_COLORS = {
  red: '#E5322D',
  orange: '#F57C00',
  yellow: '#FFD60A',
  green: '#1A7F45',
  blue: '#1667D9',
  purple: '#7B3FE4',
  black: '#121D22',
  white: '#FFFFFF',
};

export type AnnotationColorName = keyof typeof ANNOTATION_COLORS;

export const DARK_TEXT_COLOR: Color = 0x121d22;
const MIN_LUMA_FOR_DARK_TEXT = 140;

export function parseAnnotationColor(hexColor: string): Color {
  return parseHexColor(hexColor) ?? BLACK;
}

/** Returns the color in which text is readable on `backgroundColor`. */
export function getTextColor(backgroundColor: Color): Color {
  const { red, green, blue } = getColorChannels(backgroundColor);
  return getLuma(red, green, blue) >= MIN_LUMA_FOR_DARK_TEXT ? DARK_TEXT_COLOR : WHITE;
}
