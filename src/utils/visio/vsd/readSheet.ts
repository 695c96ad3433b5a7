import type { Cells, Row, Section, Sheet } from '../model/shapeSheet';
import { CellReader } from './CellReader';
import { findChild, readOptionalId, seekData, type Chunk } from './Chunk';
import { ChunkType } from './chunkTypes';
import { readFiniteNumber } from './damage';
import type { DocumentTables } from './DocumentTables';
import { TAB_STOP_LENGTH } from './rowLayouts';

const FILL_STYLE_OFFSET = 34;
const LINE_STYLE_OFFSET = 42;
export const TEXT_STYLE_OFFSET = 50;

const TAB_STOP_COUNT_OFFSET = 4;
const FIRST_TAB_STOP_OFFSET = 5;

interface SectionLayout {
  name: string;
  readRows(list: Chunk, cellReader: CellReader): Row[];
}

const SECTION_LAYOUTS: Record<number, SectionLayout | undefined> = {
  [ChunkType.characterList]: { name: 'Character', readRows: readIndexedRows },
  [ChunkType.paragraphList]: { name: 'Paragraph', readRows: readIndexedRows },
  [ChunkType.tabsList]: { name: 'Tabs', readRows: readTabsRows },
  [ChunkType.fieldList]: { name: 'Field', readRows: readIndexedRows },
  [ChunkType.layerList]: { name: 'Layer', readRows: readIndexedRows },
  [ChunkType.propertyList]: { name: 'Property', readRows: readNamedRows },
  [ChunkType.hyperlinkList]: { name: 'Hyperlink', readRows: readNamedRows },
  // Only the names of these rows are used, so they have no layout.
  [ChunkType.userList]: { name: 'User', readRows: readNamedRows },
};

/** Reads the cells and sections of a shape, style sheet or page sheet. */
export function readSheet(sheetChunk: Chunk, tables: DocumentTables): Sheet {
  const cellReader = new CellReader(sheetChunk, tables);
  const cells: Cells = new Map();
  const sections: Section[] = [];
  let geometryCount = 0;
  for (const list of sheetChunk.children) {
    const layout = SECTION_LAYOUTS[list.type];
    if (list.type === ChunkType.singleRowList) {
      for (const row of list.children) cellReader.readRow(row, cells);
    } else if (list.type === ChunkType.geometryList) {
      sections.push(readGeometry(list, geometryCount++, cellReader));
    } else if (layout) {
      sections.push(createSection(layout.name, 0, layout.readRows(list, cellReader)));
    }
  }
  return {
    cells,
    sections,
    lineStyleId: readOptionalId(sheetChunk, LINE_STYLE_OFFSET),
    fillStyleId: readOptionalId(sheetChunk, FILL_STYLE_OFFSET),
    textStyleId: readOptionalId(sheetChunk, TEXT_STYLE_OFFSET),
  };
}

export function createSection(name: string, index: number, rows: Row[]): Section {
  return { name, index, isDeleted: false, cells: new Map(), rows };
}

function readGeometry(list: Chunk, index: number, cellReader: CellReader): Section {
  const section = createSection('Geometry', index, []);
  const { rows } = section;
  for (const row of list.children) {
    if (row.type === ChunkType.geometryFlags) {
      cellReader.readRow(row, section.cells);
    } else {
      const type = cellReader.tables.rowFormatsByType[row.type]?.geometryType;
      rows.push({ index: rows.length + 1, type, isDeleted: false, cells: cellReader.readRow(row) });
    }
  }
  return section;
}

function readIndexedRows(list: Chunk, cellReader: CellReader): Row[] {
  return list.children.map((row, index) => ({ index, isDeleted: false, cells: cellReader.readRow(row) }));
}

function readNamedRows(list: Chunk, cellReader: CellReader): Row[] {
  const rows = list.children.filter(row => row.type !== ChunkType.nameIndex);
  if (rows.length === 0) return [];
  const getNames = cellReader.tables.readNameIndex(findChild(list, ChunkType.nameIndex));
  return rows.map(row => {
    const names = getNames(row.id);
    const name = names.universalName ?? names.name ?? `Row_${row.id}`;
    return { name, isDeleted: false, cells: cellReader.readRow(row) };
  });
}

function readTabsRows(list: Chunk): Row[] {
  return list.children.map((row, index) => ({ index, isDeleted: false, cells: readTabStops(row) }));
}

function readTabStops(row: Chunk): Cells {
  const cells: Cells = new Map();
  const stopCount = seekData(row, TAB_STOP_COUNT_OFFSET, 1).readUint8();
  for (let index = 0; index < stopCount; index++) {
    const reader = seekData(row, FIRST_TAB_STOP_OFFSET + index * TAB_STOP_LENGTH, TAB_STOP_LENGTH);
    cells.set(`Position${index + 1}`, { value: readFiniteNumber(reader.skip(1)) });
    cells.set(`Alignment${index + 1}`, { value: reader.readUint8() });
  }
  return cells;
}
