import type { XmlElement } from '../../xml/XmlElement';
import { findElement, findExtension } from './themeXml';

/** The styles of an effect scheme or a connector scheme. A quick style matrix value of 1 selects the first of a list. */
export interface FormatScheme {
  fillStyles: XmlElement[];
  fillStyleExtensions: XmlElement[];
  lineStyles: XmlElement[];
  lineStyleExtensions: XmlElement[];
  effectStyles: XmlElement[];
  fontStyles: XmlElement[];
}

export function readFormatScheme(themeElements: XmlElement | undefined, isConnector: boolean): FormatScheme {
  const styles = isConnector
    ? findExtension(themeElements, 'fmtConnectorScheme')
    : findElement(themeElements, 'fmtScheme');
  const lineStylesName = isConnector ? 'fmtConnectorSchemeLineStyles' : 'fmtSchemeLineStyles';
  const fontStylesName = isConnector ? 'connectorFontStyles' : 'fontStyles';
  return {
    fillStyles: getList(styles, 'fillStyleLst'),
    fillStyleExtensions: isConnector ? [] : (findExtension(themeElements, 'fillStyles')?.children ?? []),
    lineStyles: getList(styles, 'lnStyleLst'),
    // This list alone has an entry for matrix value 0, which means no quick style.
    lineStyleExtensions: getList(findExtension(themeElements, 'lineStyles'), lineStylesName).slice(1),
    effectStyles: getList(styles, 'effectStyleLst'),
    fontStyles: getList(findExtension(themeElements, 'fontStylesGroup'), fontStylesName),
  };
}

function getList(parent: XmlElement | undefined, listName: string): XmlElement[] {
  return findElement(parent, listName)?.children ?? [];
}
