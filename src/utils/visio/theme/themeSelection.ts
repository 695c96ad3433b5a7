import type { XmlElement } from '../../xml/XmlElement';
import { createDefaultColorScheme, createDefaultFormatScheme } from './defaultSchemes';
import { readFormatScheme, type FormatScheme } from './FormatScheme';
import type { ThemeIndexes } from './selectorCells';
import { findElement, findExtension, readNumber } from './themeXml';

/** The theme components of one sheet. They can come from different theme parts. */
export interface ThemeSelection extends FormatScheme {
  colorScheme: XmlElement;
  fontScheme?: XmlElement;
  colorVariant?: XmlElement;
  styleVariant?: XmlElement;
}

const NO_THEME_INDEX = 0;

export function selectTheme(
  themeRoots: readonly XmlElement[],
  indexes: ThemeIndexes,
  isConnector: boolean,
): ThemeSelection {
  const themes = themeRoots.map(root => findElement(root, 'themeElements'));

  function findTheme(schemeName: string, schemeIndex: number): XmlElement | undefined {
    if (schemeIndex === NO_THEME_INDEX) return undefined;
    return themes.find(theme => readSchemeIndex(theme, schemeName) === schemeIndex) ?? themes[0];
  }

  const colorScheme = findElement(findTheme('clrScheme', indexes.colorScheme), 'clrScheme');
  const effectTheme = findTheme('fmtSchemeEx', indexes.effectScheme);
  const formatTheme = isConnector ? findTheme('fmtConnectorSchemeEx', indexes.connectorScheme) : effectTheme;
  return {
    ...(colorScheme && !formatTheme
      ? createDefaultFormatScheme(isConnector)
      : readFormatScheme(formatTheme, isConnector)),
    colorScheme: colorScheme ?? createDefaultColorScheme(),
    fontScheme: findElement(findTheme('fontScheme', indexes.fontScheme), 'fontScheme'),
    colorVariant: findVariant(findExtension(colorScheme, 'variationClrSchemeLst'), indexes.colorVariant),
    styleVariant: findVariant(findExtension(effectTheme, 'variationStyleSchemeLst'), indexes.styleVariant),
  };
}

function readSchemeIndex(theme: XmlElement | undefined, schemeName: string): number {
  const scheme = findElement(theme, schemeName) ?? findExtension(theme, schemeName);
  return readNumber(findElement(scheme, 'schemeID') ?? findExtension(scheme, 'schemeID'), 'schemeEnum');
}

function findVariant(variantList: XmlElement | undefined, variantIndex: number): XmlElement | undefined {
  return variantList?.children[variantIndex] ?? variantList?.children[0];
}
