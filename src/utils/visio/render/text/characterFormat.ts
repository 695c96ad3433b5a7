import { BLACK, type Color } from '../../../graphics/color';
import { clamp } from '../../../graphics/geometry';
import { POINTS_PER_INCH } from '../../../graphics/units';
import type { DecorationStyle, TextSpan, TextStyle } from '../../../text/richText';
import { COMPLEX_SCRIPT_RANGES, EAST_ASIAN_PATTERN, EAST_ASIAN_RANGES } from '../../../text/scripts';
import type { ResolvedCells } from '../../inheritance/ResolvedShape';

/** The bits of the `Style` cell. */
const STYLE = { bold: 1, italic: 2, underline: 4, smallCapitals: 8, complexScriptBold: 16, complexScriptItalic: 32 };

/** The values of the `Case` cell. */
const CASE = { allCapitals: 1, initialCapitals: 2 };

/** By the value of the `Pos` cell. */
const POSITIONS: readonly TextStyle['position'][] = [undefined, 'superscript', 'subscript'];

const DEFAULT_FAMILY = 'Calibri';
const DEFAULT_SIZE_IN = 12 / POINTS_PER_INCH;
const SMALL_CAPITALS_SCALE = 0.8;

const COMPLEX_SCRIPT = COMPLEX_SCRIPT_RANGES.join('');
const OTHER_SCRIPT_PATTERN = new RegExp(
  `([${EAST_ASIAN_RANGES}]+|[${COMPLEX_SCRIPT}][${COMPLEX_SCRIPT}\\u200c\\u200d]*)`,
);

/** Visio starts a word only after these characters, and not after a period or a bracket. */
const WORD_SEPARATOR_PATTERN = /[\s\u00ad\u200b!?|}-]/;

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
    color: color ?? row.getColor('Color', BLACK),
    opacity: 1 - clamp(row.getNumber('ColorTrans', 0), 0, 1),
    underline: getDecoration((styleBits & STYLE.underline) !== 0, row.getBoolean('DblUnderline')),
    strikethrough: getDecoration(row.getBoolean('Strikethru'), row.getBoolean('DoubleStrikethrough')),
    overline: getDecoration(row.getBoolean('Overline'), false),
    letterSpacing: row.getNumber('Letterspace', 0) * POINTS_PER_INCH,
    horizontalScale: horizontalScale > 0 ? horizontalScale : 1,
    position: POSITIONS[row.getNumber('Pos', 0)],
    isVertical,
  };
}

/** Applies the `Case` cell. `precedingText` is the text before `text` in its paragraph. */
export function applyCase(text: string, row: ResolvedCells, precedingText: string): string {
  const textCase = row.getNumber('Case', 0);
  if (textCase === CASE.allCapitals) return text.toUpperCase();
  if (textCase !== CASE.initialCapitals) return text;
  return text.replace(/\S/g, (character, index: number) => {
    const previousCharacter = index > 0 ? text[index - 1] : precedingText.slice(-1);
    return previousCharacter === '' || WORD_SEPARATOR_PATTERN.test(previousCharacter)
      ? character.toUpperCase()
      : character;
  });
}

/** Splits `text` where its Character row calls for another font or size than `style` has. */
export function createSpans(text: string, row: ResolvedCells, style: TextStyle): TextSpan[] {
  const hasSmallCapitals = (row.getNumber('Style', 0) & STYLE.smallCapitals) !== 0;
  if (!hasSmallCapitals && !OTHER_SCRIPT_PATTERN.test(text)) return [{ text, style }];
  // The pattern's capture group puts the parts in other scripts at the odd indexes.
  return text.split(OTHER_SCRIPT_PATTERN).flatMap((part, index) => {
    if (index % 2 === 1) return { text: part, style: getScriptStyle(part, row, style) };
    return hasSmallCapitals && part !== '' ? createSmallCapitalSpans(part, style) : { text: part, style };
  });
}

function getDecoration(isSingle: boolean, isDouble: boolean): DecorationStyle | undefined {
  if (isDouble) return 'double';
  return isSingle ? 'single' : undefined;
}

function getScriptStyle(text: string, row: ResolvedCells, style: TextStyle): TextStyle {
  if (EAST_ASIAN_PATTERN.test(text)) return { ...style, family: findFontFamily(row, 'AsianFont') ?? style.family };
  const family = findFontFamily(row, 'ComplexScriptFont');
  const fontSize = getRelativeSize(row, 'ComplexScriptSize', style.fontSize);
  if (family === undefined) return { ...style, fontSize };
  const styleBits = row.getNumber('Style', 0);
  return {
    ...style,
    family,
    fontSize,
    isBold: (styleBits & STYLE.complexScriptBold) !== 0,
    isItalic: (styleBits & STYLE.complexScriptItalic) !== 0,
  };
}

function createSmallCapitalSpans(text: string, style: TextStyle): TextSpan[] {
  const smallStyle = { ...style, glyphScale: SMALL_CAPITALS_SCALE };
  const spans: TextSpan[] = [];
  for (const character of text) {
    const capital = character.toUpperCase();
    const characterStyle = capital === character ? style : smallStyle;
    const lastSpan: TextSpan | undefined = spans[spans.length - 1];
    if (lastSpan?.style === characterStyle) lastSpan.text += capital;
    else spans.push({ text: capital, style: characterStyle });
  }
  return spans;
}
