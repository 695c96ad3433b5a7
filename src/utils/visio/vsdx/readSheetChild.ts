import type { ElementReader, XmlAttributes } from '../../xml/ElementReader';
import type { Cells, Section, Sheet } from '../model/shapeSheet';
import { createRow, createSection } from '../sheetXml/attributes';

/** Sections that only matter while a drawing is edited. */
const SKIPPED_SECTION_NAMES = new Set(['Actions', 'ActionTag', 'Connection', 'ConnectionABCD', 'Control', 'Scratch']);

/** Reads a `Cell` or `Section` element into `sheet`. */
export function readSheetChild(
  sheet: Sheet,
  name: string,
  getAttributes: () => XmlAttributes,
): ElementReader | undefined {
  if (name === 'Section') return readSection(sheet, getAttributes());
  if (name === 'Cell') addCell(sheet.cells, getAttributes());
  return undefined;
}

function addCell(cells: Cells, { N: name, V: value, F: formula, U: unit }: XmlAttributes): void {
  // A cell without a value inherits one.
  if (name !== undefined && value !== undefined) cells.set(name, { value, formula, unit });
}

function readSection(sheet: Sheet, attributes: XmlAttributes): ElementReader | undefined {
  if (attributes.N === undefined || SKIPPED_SECTION_NAMES.has(attributes.N)) return undefined;
  const section = createSection(attributes.N, attributes);
  sheet.sections.push(section);
  return {
    readChild(name, getAttributes) {
      if (name === 'Row') return readRow(section, getAttributes());
      if (name === 'Cell') addCell(section.cells, getAttributes());
      return undefined;
    },
  };
}

function readRow(section: Section, attributes: XmlAttributes): ElementReader {
  const row = createRow(attributes, attributes.N, attributes.T);
  section.rows.push(row);
  return {
    readChild(name, getAttributes) {
      if (name === 'Cell') addCell(row.cells, getAttributes());
      return undefined;
    },
  };
}
