import { parseHexColor } from '../../graphics/color';
import { enforceLimit } from '../../limits';
import { createListReader, type ElementReader, type XmlAttributes } from '../../xml/ElementReader';
import type { VisioDocument } from '../model/VisioDocument';
import { createSheet, createStyleSheet, parseInteger } from './attributes';
import { createSheetReader, type SheetChildReader } from './SheetSyntax';

/** The children of `VisioDocument` that VSDX and VDX have in common. */
export type DocumentTables = Pick<VisioDocument, 'colorsByIndex' | 'styleSheetsById' | 'documentSheet'>;

export function createDocumentTables(): DocumentTables {
  return { colorsByIndex: new Map(), styleSheetsById: new Map() };
}

export function createDocumentTablesReader(
  tables: DocumentTables,
  readSheetChild: SheetChildReader,
): Required<Pick<ElementReader, 'readChild'>> {
  function addColor(attributes: XmlAttributes): void {
    const index = parseInteger(attributes.IX);
    const color = parseHexColor(attributes.RGB ?? '');
    if (index !== undefined && color !== undefined) tables.colorsByIndex.set(index, color);
  }

  function readStyleSheet(attributes: XmlAttributes): ElementReader {
    const styleSheet = createStyleSheet(attributes);
    tables.styleSheetsById.set(styleSheet.id, styleSheet);
    enforceLimit('partCount', tables.styleSheetsById.size);
    return createSheetReader(styleSheet, readSheetChild);
  }

  return {
    readChild(name, getAttributes) {
      if (name === 'Colors') return createListReader('ColorEntry', addColor);
      if (name === 'StyleSheets') return createListReader('StyleSheet', readStyleSheet);
      if (name !== 'DocumentSheet') return undefined;
      tables.documentSheet = createSheet(getAttributes());
      return createSheetReader(tables.documentSheet, readSheetChild);
    },
  };
}
