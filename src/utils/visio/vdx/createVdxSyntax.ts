import { createListReader, createTextReader, type ElementReader, type XmlAttributes } from '../../xml/ElementReader';
import type { ForeignData, Row, Section, Sheet } from '../model/shapeSheet';
import { createRow, createSection, parseInteger } from '../sheetXml/attributes';
import type { SheetSyntax } from '../sheetXml/SheetSyntax';
import { CellListReader, type FontNamesById } from './CellListReader';
import { decodeForeignData } from './decodeForeignData';

/** Elements whose children are cells of the sheet itself. Those that only matter while editing are left out. */
const CELL_GROUP_NAMES = new Set([
  'DocProps',
  'Fill',
  'Foreign',
  'Group',
  'Image',
  'LayerMem',
  'Layout',
  'Line',
  'Misc',
  'PageLayout',
  'PageProps',
  'PrintProps',
  'StyleProp',
  'TextBlock',
  'TextXForm',
  'XForm',
  'XForm1D',
]);

const SECTION_NAMES_BY_ROW_NAME = new Map([
  ['Annotation', 'Annotation'],
  ['Char', 'Character'],
  ['Field', 'Field'],
  ['Hyperlink', 'Hyperlink'],
  ['Layer', 'Layer'],
  ['Para', 'Paragraph'],
  ['Prop', 'Property'],
  ['Reviewer', 'Reviewer'],
  ['Tabs', 'Tabs'],
  ['User', 'User'],
]);

const GEOMETRY_CELL_NAMES = new Set(['NoFill', 'NoLine', 'NoShow', 'NoSnap', 'NoQuickDrag']);

/**
 * The 2007 and 2010 extensions repeat a core element under another prefix, as in `vx:Char` and `v14:Geom`, so a section
 * or row that the sheet already has receives the further cells.
 */
export function createVdxSyntax(fontNamesById: FontNamesById): SheetSyntax {
  return {
    readSheetChild(sheet, name, getAttributes) {
      if (CELL_GROUP_NAMES.has(name)) return new CellListReader(sheet.cells, fontNamesById);
      if (name === 'Geom') return createGeometryReader(getGeometrySection(sheet, getAttributes()), fontNamesById);
      const sectionName = SECTION_NAMES_BY_ROW_NAME.get(name);
      if (sectionName === undefined) return undefined;
      const row = getRow(addSection(sheet, createSection(sectionName, {})), getAttributes());
      return name === 'Tabs' ? createTabsReader(row, fontNamesById) : new CellListReader(row.cells, fontNamesById);
    },
    createForeignDataReader: setLoader => createTextReader(base64 => setLoader(createPictureLoader(base64))),
  };
}

function getGeometrySection(sheet: Sheet, attributes: XmlAttributes): Section {
  const section = createSection('Geometry', attributes);
  if (attributes.IX === undefined) section.index = sheet.sections.filter(({ name }) => name === 'Geometry').length;
  // A shape converted from CAD has thousands of sections, in ascending order, so those skip the search.
  const lastSection: Section | undefined = sheet.sections[sheet.sections.length - 1];
  if (lastSection?.name !== 'Geometry' || lastSection.index >= section.index) return addSection(sheet, section);
  sheet.sections.push(section);
  return section;
}

/** Returns the sheet's section with the name and index of `section`, which is added when there is none. */
function addSection(sheet: Sheet, section: Section): Section {
  const existingSection = sheet.sections.find(({ name, index }) => index === section.index && name === section.name);
  if (!existingSection) sheet.sections.push(section);
  return existingSection ?? section;
}

function getRow(section: Section, attributes: XmlAttributes): Row {
  const row = createRow(attributes, attributes.NameU ?? attributes.Name, undefined);
  row.index ??= parseInteger(attributes.ID) ?? (row.name === undefined ? section.rows.length : undefined);
  const existingRow = section.rows.find(({ index, name }) => index === row.index && name === row.name);
  if (!existingRow) section.rows.push(row);
  return existingRow ?? row;
}

function createGeometryReader(section: Section, fontNamesById: FontNamesById): ElementReader {
  const sectionCellsReader = new CellListReader(section.cells, fontNamesById);
  return {
    readChild(name, getAttributes) {
      if (GEOMETRY_CELL_NAMES.has(name)) return sectionCellsReader.readChild(name, getAttributes);
      const row = createRow(getAttributes(), undefined, name);
      section.rows.push(row);
      return new CellListReader(row.cells, fontNamesById);
    },
  };
}

/** The model numbers the cells of each tab stop from 1, as in `Position1` and `Alignment1`. */
function createTabsReader(row: Row, fontNamesById: FontNamesById): ElementReader {
  let tabNumber = 0;
  return createListReader('Tab', attributes => {
    tabNumber = (parseInteger(attributes.IX) ?? tabNumber) + 1;
    return new CellListReader(row.cells, fontNamesById, String(tabNumber));
  });
}

function createPictureLoader(base64: string): ForeignData['loadBytes'] {
  let bytes: Uint8Array | undefined;
  return async timeSlicer => (bytes ??= await decodeForeignData(base64, timeSlicer));
}
