import type { ElementReader, XmlAttributes } from '../../xml/ElementReader';
import type { ForeignData, Sheet } from '../model/shapeSheet';
import { createSheet, type MasterHeader, type PageHeader } from './attributes';

/** Reads a child element that holds cells or sections into `sheet`. Returns undefined for any other element. */
export type SheetChildReader = (
  sheet: Sheet,
  name: string,
  getAttributes: () => XmlAttributes,
) => ElementReader | undefined;

/** The parts of a shape that VSDX and VDX write differently. */
export interface SheetSyntax {
  readSheetChild: SheetChildReader;
  /** Returns the reader of a `ForeignData` element. It calls `setLoader` once it has located the picture. */
  createForeignDataReader(setLoader: (loadBytes: ForeignData['loadBytes']) => void): ElementReader;
}

export function createSheetReader(sheet: Sheet, readSheetChild: SheetChildReader): ElementReader {
  return { readChild: (name, getAttributes) => readSheetChild(sheet, name, getAttributes) };
}

/** Returns the reader of the `PageSheet` element of a page or pattern master. No other master's is drawn with. */
export function createPageSheetReader(
  owner: PageHeader | MasterHeader,
  attributes: XmlAttributes,
  readSheetChild: SheetChildReader,
): ElementReader | undefined {
  if ('patternFlags' in owner && owner.patternFlags === 0) return undefined;
  owner.pageSheet = createSheet(attributes);
  return createSheetReader(owner.pageSheet, readSheetChild);
}
