import { BLACK, formatHexColor, getColorChannels, parseHexColor, WHITE, type Color } from '../../graphics/color';
import type { XmlElement } from '../../xml/XmlElement';
import type { ResolvedCells } from '../inheritance/ResolvedShape';
import {
  applyEffectStyle,
  applyFillStyle,
  applyFontScheme,
  applyFontStyle,
  applyLineStyle,
  applyLineStyleExtension,
} from './formatStyles';
import { readSchemeColor, type ColorContext } from './themeColor';
import type { ThemedValues } from './ThemedValues';
import type { ThemeSelection } from './themeSelection';
import { findElement, findExtension, readNumber } from './themeXml';

/** The cells that choose among the styles and colors of a theme ([MS-VSDX] 2.2.7.4.4). */
export const QUICK_STYLE_CELL_NAMES = [
  'QuickStyleFillMatrix',
  'QuickStyleLineMatrix',
  'QuickStyleEffectsMatrix',
  'QuickStyleFontMatrix',
  'QuickStyleFillColor',
  'QuickStyleLineColor',
  'QuickStyleShadowColor',
  'QuickStyleFontColor',
  'QuickStyleVariation',
];

/** From this value on, a quick style cell selects an entry of the theme's variant. */
const FIRST_VARIANT_INDEX = 100;
const SCHEME_COLOR_NAMES = ['dk1', 'lt1', 'accent1', 'accent2', 'accent3', 'accent4', 'accent5', 'accent6'];
const BACKGROUND_COLOR_INDEX = 8;

/** The bits of `QuickStyleVariation`, each with the color that it keeps visible against the page. */
const CONTRAST_FLAGS_BY_CELL_NAME = { 'Character.Color': 2, LineColor: 4, FillForegnd: 8 };
const MIN_LUMINANCE_DIFFERENCE = 0.1666;
const MAX_DARK_BACKGROUND_LUMINANCE = 0.7292;

/** Sets the values that the quick style cells of `cells` select from `theme`. */
export function applyQuickStyle(values: ThemedValues, cells: ResolvedCells, theme: ThemeSelection): void {
  function selectStyle(styles: XmlElement[], cellName: string, variantAttribute: string): XmlElement | undefined {
    let position = cells.getNumber(cellName, FIRST_VARIANT_INDEX);
    if (position >= FIRST_VARIANT_INDEX) {
      position = readNumber(theme.variantStyles[position - FIRST_VARIANT_INDEX], variantAttribute, 1);
    }
    return styles[Math.min(position, styles.length) - 1];
  }

  function selectColors(cellName: string, defaultColor: Color): ColorContext {
    const placeholderColor = findQuickStyleColor(cells.getNumber(cellName, FIRST_VARIANT_INDEX), theme) ?? defaultColor;
    return { colorScheme: theme.colorScheme, placeholderColor };
  }

  const fill = selectStyle(theme.fillStyles, 'QuickStyleFillMatrix', 'fillIdx');
  if (fill) applyFillStyle(values, fill, selectColors('QuickStyleFillColor', WHITE));
  const lineExtension = selectStyle(theme.lineStyleExtensions, 'QuickStyleLineMatrix', 'lineIdx');
  if (lineExtension) applyLineStyleExtension(values, lineExtension);
  const line = selectStyle(theme.lineStyles, 'QuickStyleLineMatrix', 'lineIdx');
  if (line) applyLineStyle(values, line, selectColors('QuickStyleLineColor', BLACK));
  const effect = selectStyle(theme.effectStyles, 'QuickStyleEffectsMatrix', 'effectIdx');
  if (effect) applyEffectStyle(values, effect, selectColors('QuickStyleShadowColor', BLACK));
  const font = selectStyle(theme.fontStyles, 'QuickStyleFontMatrix', 'fontIdx');
  if (font) applyFontStyle(values, font, selectColors('QuickStyleFontColor', BLACK));
  if (theme.fontScheme) applyFontScheme(values, theme.fontScheme);

  const backgroundColor = findQuickStyleColor(BACKGROUND_COLOR_INDEX, theme) ?? WHITE;
  ensureContrast(values, cells.getNumber('QuickStyleVariation', 0), backgroundColor);
}

function findQuickStyleColor(colorIndex: number, { colorScheme, variantColors }: ThemeSelection): Color | undefined {
  // Variant colors are numbered from 100, and again from 200.
  if (colorIndex >= FIRST_VARIANT_INDEX) return readSchemeColor(variantColors[colorIndex % FIRST_VARIANT_INDEX]);
  if (colorIndex === BACKGROUND_COLOR_INDEX) return readSchemeColor(findExtension(colorScheme, 'bkgnd'));
  return readSchemeColor(findElement(colorScheme, SCHEME_COLOR_NAMES[colorIndex]));
}

/** Replaces a color that is too close to the page's, such as the white label below a blue icon. */
function ensureContrast(values: ThemedValues, variationFlags: number, backgroundColor: Color): void {
  const backgroundLuminance = getLuminance(backgroundColor);
  const getContrast = (color: Color): number => Math.abs(getLuminance(color) - backgroundLuminance);
  const entries = Object.entries(CONTRAST_FLAGS_BY_CELL_NAME);
  const colors = entries.map(([cellName]) => parseHexColor(String(values.get(cellName))));
  entries.forEach(([cellName, flag], index) => {
    const color = colors[index];
    if (!(variationFlags & flag) || color === undefined || getContrast(color) >= MIN_LUMINANCE_DIFFERENCE) return;
    const [, lineColor = color, fillColor = color] = colors;
    const shapeColor = getContrast(fillColor) > getContrast(lineColor) ? fillColor : lineColor;
    values.set(cellName, formatHexColor(backgroundLuminance <= MAX_DARK_BACKGROUND_LUMINANCE ? WHITE : shapeColor));
  });
}

function getLuminance(color: Color): number {
  const { red, green, blue } = getColorChannels(color);
  return (Math.max(red, green, blue) + Math.min(red, green, blue)) / (2 * 255);
}
