import type { XmlElement } from '../../xml/XmlElement';
import { findElement, findExtension, readNumber } from './themeXml';

/** The cells that choose among the themes of a file and their variants ([MS-VSDX] 2.2.7.4.2 and 2.2.7.4.6). */
export const THEME_CELL_NAMES = [
  'ColorSchemeIndex',
  'FontSchemeIndex',
  'EffectSchemeIndex',
  'ConnectorSchemeIndex',
  'VariationColorIndex',
  'VariationStyleIndex',
] as const;

export type ThemeCellName = (typeof THEME_CELL_NAMES)[number];

/** The theme components of one sheet. They can come from different theme parts. A sheet without a theme has none. */
export interface ThemeSelection {
  colorScheme?: XmlElement;
  fontScheme?: XmlElement;
  variantColors: XmlElement[];
  variantStyles: XmlElement[];
  fillStyles: XmlElement[];
  lineStyles: XmlElement[];
  lineStyleExtensions: XmlElement[];
  effectStyles: XmlElement[];
  fontStyles: XmlElement[];
}

const NO_THEME_INDEX = 0;

export function selectTheme(
  themeRoots: readonly XmlElement[],
  getIndex: (cellName: ThemeCellName) => number,
  isConnector: boolean,
): ThemeSelection {
  const themes = themeRoots.map(root => findElement(root, 'themeElements'));

  function findTheme(cellName: ThemeCellName, schemeName: string): XmlElement | undefined {
    const schemeIndex = getIndex(cellName);
    if (schemeIndex === NO_THEME_INDEX) return undefined;
    return themes.find(theme => readSchemeIndex(theme, schemeName) === schemeIndex) ?? themes[0];
  }

  const colorScheme = findElement(findTheme('ColorSchemeIndex', 'clrScheme'), 'clrScheme');
  const effectTheme = findTheme('EffectSchemeIndex', 'fmtSchemeEx');
  const formatTheme = isConnector ? findTheme('ConnectorSchemeIndex', 'fmtConnectorSchemeEx') : effectTheme;
  const formatScheme = isConnector
    ? findExtension(formatTheme, 'fmtConnectorScheme')
    : findElement(formatTheme, 'fmtScheme');
  const lineStylesName = isConnector ? 'fmtConnectorSchemeLineStyles' : 'fmtSchemeLineStyles';
  const fontStylesName = isConnector ? 'connectorFontStyles' : 'fontStyles';
  return {
    colorScheme,
    fontScheme: findElement(findTheme('FontSchemeIndex', 'fontScheme'), 'fontScheme'),
    variantColors: getVariant(findExtension(colorScheme, 'variationClrSchemeLst'), getIndex('VariationColorIndex')),
    variantStyles: getVariant(findExtension(effectTheme, 'variationStyleSchemeLst'), getIndex('VariationStyleIndex')),
    fillStyles: getList(formatScheme, 'fillStyleLst'),
    lineStyles: getList(formatScheme, 'lnStyleLst'),
    // This list alone has an entry for matrix position 0, which means no quick style.
    lineStyleExtensions: getList(findExtension(formatTheme, 'lineStyles'), lineStylesName).slice(1),
    effectStyles: getList(formatScheme, 'effectStyleLst'),
    fontStyles: getList(findExtension(formatTheme, 'fontStylesGroup'), fontStylesName),
  };
}

function readSchemeIndex(theme: XmlElement | undefined, schemeName: string): number {
  const scheme = findElement(theme, schemeName) ?? findExtension(theme, schemeName);
  return readNumber(findElement(scheme, 'schemeID') ?? findExtension(scheme, 'schemeID'), 'schemeEnum');
}

function getList(parent: XmlElement | undefined, listName: string): XmlElement[] {
  return findElement(parent, listName)?.children ?? [];
}

function getVariant(variantList: XmlElement | undefined, variantIndex: number): XmlElement[] {
  return (variantList?.children[variantIndex] ?? variantList?.children[0])?.children ?? [];
}
