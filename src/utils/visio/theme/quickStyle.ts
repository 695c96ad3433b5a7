import { BLACK, WHITE, type Color } from '../../graphics/color';
import { ensureContrast } from './ensureContrast';
import {
  applyEffectStyle,
  applyFillStyle,
  applyFontScheme,
  applyFontStyle,
  applyLineStyle,
  applyLineStyleExtension,
} from './formatStyles';
import { FIRST_VARIANT_INDEX, type QuickStyle } from './selectorCells';
import { readSchemeColor, type ColorContext } from './themeColor';
import type { ThemedValues } from './ThemedValues';
import type { ThemeSelection } from './themeSelection';
import { findElement, findExtension, readNumber } from './themeXml';

const SCHEME_COLOR_NAMES = ['dk1', 'lt1', 'accent1', 'accent2', 'accent3', 'accent4', 'accent5', 'accent6'];
const BACKGROUND_COLOR_INDEX = 8;
/** Variant colors are numbered from 100, and again from 200. A monotone variant reduces only the former to one color. */
const FIRST_MULTICOLOR_VARIANT_INDEX = 200;

/** Returns the values that `quickStyle` selects from `theme`. */
export function evaluateQuickStyle(quickStyle: QuickStyle, theme: ThemeSelection): ThemedValues {
  const values: ThemedValues = new Map();
  const getColors = (colorIndex: number): ColorContext => ({
    colorScheme: theme.colorScheme,
    placeholderColor: findQuickStyleColor(colorIndex, theme) ?? BLACK,
  });

  const fillIndex = getStyleIndex(quickStyle.fillMatrix, 'fillIdx', theme);
  const fill = theme.fillStyles[fillIndex];
  const fillExtension = theme.fillStyleExtensions[fillIndex];
  if (fill) applyFillStyle(values, fill, getColors(quickStyle.fillColor));
  if (fillExtension) values.set('FillPattern', readNumber(fillExtension, 'pattern', 1));

  const lineIndex = getStyleIndex(quickStyle.lineMatrix, 'lineIdx', theme);
  const line = theme.lineStyles[lineIndex];
  const lineExtension = theme.lineStyleExtensions[lineIndex];
  if (line) applyLineStyle(values, line, getColors(quickStyle.lineColor));
  if (lineExtension) applyLineStyleExtension(values, lineExtension);

  const effect = theme.effectStyles[getStyleIndex(quickStyle.effectsMatrix, 'effectIdx', theme)];
  if (effect) applyEffectStyle(values, effect, getColors(quickStyle.shadowColor));

  const font = theme.fontStyles[getStyleIndex(quickStyle.fontMatrix, 'fontIdx', theme)];
  if (font) applyFontStyle(values, font, getColors(quickStyle.fontColor));
  if (theme.fontScheme) applyFontScheme(values, theme.fontScheme);

  ensureContrast(values, quickStyle.variationFlags, findQuickStyleColor(BACKGROUND_COLOR_INDEX, theme) ?? WHITE);
  return values;
}

/** Returns -1 for matrix value 0, which selects no style. */
function getStyleIndex(matrixValue: number, variantAttribute: string, { styleVariant }: ThemeSelection): number {
  if (matrixValue < FIRST_VARIANT_INDEX) return matrixValue - 1;
  return readNumber(styleVariant?.children[matrixValue - FIRST_VARIANT_INDEX], variantAttribute, 1) - 1;
}

function findQuickStyleColor(colorIndex: number, { colorScheme, colorVariant }: ThemeSelection): Color | undefined {
  if (colorIndex === BACKGROUND_COLOR_INDEX) return readSchemeColor(findExtension(colorScheme, 'bkgnd'));
  if (colorIndex < FIRST_VARIANT_INDEX)
    return readSchemeColor(findElement(colorScheme, SCHEME_COLOR_NAMES[colorIndex]));
  const isMonotone = colorIndex < FIRST_MULTICOLOR_VARIANT_INDEX && readNumber(colorVariant, 'monotone') === 1;
  const variantColorIndex = isMonotone ? 0 : colorIndex % FIRST_VARIANT_INDEX;
  return readSchemeColor(
    colorVariant?.children[variantColorIndex] ?? findElement(colorScheme, `accent${variantColorIndex + 1}`),
  );
}
