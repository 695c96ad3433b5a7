// The cells by which a sheet selects from a theme. They are read as stored, because a theme never supplies them.
import type { CellSource } from '../inheritance/CellSource';

/** Which of a file's themes and variants a sheet uses ([MS-VSDX] 2.2.7.4.2 and 2.2.7.4.6). Scheme 0 is no theme. */
export interface ThemeIndexes {
  colorScheme: number;
  fontScheme: number;
  effectScheme: number;
  connectorScheme: number;
  colorVariant: number;
  styleVariant: number;
}

/** Which of a theme's styles and colors a sheet uses ([MS-VSDX] 2.2.7.4.4). */
export interface QuickStyle {
  isConnector: boolean;
  fillMatrix: number;
  lineMatrix: number;
  effectsMatrix: number;
  fontMatrix: number;
  fillColor: number;
  lineColor: number;
  shadowColor: number;
  fontColor: number;
  variationFlags: number;
}

/** From this value on, a quick style cell selects an entry of the theme's variant. */
export const FIRST_VARIANT_INDEX = 100;
/** A theme cell with this value takes the value of the shape's group or page. */
const PARENT_THEME_INDEX = 65534;
const QUICK_STYLE_TYPES = { automatic: 0, twoDimensional: 2 };

export function readThemeIndexes(cells: CellSource, parent: ThemeIndexes | undefined): ThemeIndexes {
  return {
    colorScheme: readThemeIndex(cells, 'ColorSchemeIndex', parent?.colorScheme),
    fontScheme: readThemeIndex(cells, 'FontSchemeIndex', parent?.fontScheme),
    effectScheme: readThemeIndex(cells, 'EffectSchemeIndex', parent?.effectScheme),
    connectorScheme: readThemeIndex(cells, 'ConnectorSchemeIndex', parent?.connectorScheme),
    colorVariant: readThemeIndex(cells, 'VariationColorIndex', parent?.colorVariant),
    styleVariant: readThemeIndex(cells, 'VariationStyleIndex', parent?.styleVariant),
  };
}

export function readQuickStyle(cells: CellSource): QuickStyle {
  const type = readInteger(cells, 'QuickStyleType', QUICK_STYLE_TYPES.automatic);
  return {
    isConnector:
      type === QUICK_STYLE_TYPES.automatic
        ? cells.get('BeginX') !== undefined
        : type !== QUICK_STYLE_TYPES.twoDimensional,
    fillMatrix: readInteger(cells, 'QuickStyleFillMatrix', FIRST_VARIANT_INDEX),
    lineMatrix: readInteger(cells, 'QuickStyleLineMatrix', FIRST_VARIANT_INDEX),
    effectsMatrix: readInteger(cells, 'QuickStyleEffectsMatrix', FIRST_VARIANT_INDEX),
    fontMatrix: readInteger(cells, 'QuickStyleFontMatrix', FIRST_VARIANT_INDEX),
    fillColor: readInteger(cells, 'QuickStyleFillColor', FIRST_VARIANT_INDEX),
    lineColor: readInteger(cells, 'QuickStyleLineColor', FIRST_VARIANT_INDEX),
    shadowColor: readInteger(cells, 'QuickStyleShadowColor', FIRST_VARIANT_INDEX),
    fontColor: readInteger(cells, 'QuickStyleFontColor', FIRST_VARIANT_INDEX),
    variationFlags: readInteger(cells, 'QuickStyleVariation', 0),
  };
}

function readThemeIndex(cells: CellSource, cellName: string, parentIndex: number = 0): number {
  const index = readInteger(cells, cellName, PARENT_THEME_INDEX);
  return index === PARENT_THEME_INDEX ? parentIndex : index;
}

function readInteger(cells: CellSource, cellName: string, defaultValue: number): number {
  const value = Number(cells.get(cellName)?.value);
  return Number.isInteger(value) ? value : defaultValue;
}
