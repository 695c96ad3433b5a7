import { LIMITS } from '../../limits';
import type { Section, Shape, ShapeType } from '../model/shapeSheet';
import { findChild, readOptionalId, type Chunk } from './Chunk';
import { ChunkType } from './chunkTypes';
import type { DocumentTables } from './DocumentTables';
import { readForeignData } from './readForeignData';
import { createSection, readSheet, TEXT_STYLE_OFFSET } from './readSheet';
import { readText } from './readText';

/** What a shape can refer to outside its own chunk. */
export interface ShapeContext {
  tables: DocumentTables;
  styleSheetsById: ReadonlyMap<number, Chunk>;
  masterShapesByMasterId: ReadonlyMap<number, ReadonlyMap<number, Chunk>>;
}

export const SHAPE_TYPES: Record<number, ShapeType | undefined> = {
  [ChunkType.shape]: 'Shape',
  [ChunkType.group]: 'Group',
  [ChunkType.foreign]: 'Foreign',
  [ChunkType.guide]: 'Guide',
};

export const INSTANCE_ROOT_OFFSET = 14;
export const MASTER_OFFSET = 18;
const MASTER_SHAPE_OFFSET = 26;

/** Reads a shape without its subshapes. */
export function readShape(chunk: Chunk, name: string | undefined, context: ShapeContext): Shape {
  const { tables } = context;
  const { cells, sections, lineStyleId, fillStyleId, textStyleId } = readSheet(chunk, tables);
  const masterShape = findMasterShape(chunk, context);
  if (masterShape) deleteReplacedGeometry(sections, masterShape);
  return {
    id: chunk.id,
    name,
    type: SHAPE_TYPES[chunk.type],
    masterId: readOptionalId(chunk, MASTER_OFFSET),
    masterShapeId: readOptionalId(chunk, MASTER_SHAPE_OFFSET),
    isDeleted: false,
    cells,
    sections,
    lineStyleId,
    fillStyleId,
    textStyleId,
    text: readText(chunk, tables, tables.fileVersion === 6 ? findFirstCharacterRow(chunk, context) : undefined),
    foreignData: chunk.type === ChunkType.foreign ? readForeignData(chunk) : undefined,
    children: [],
    listsAllChildren: chunk.type === ChunkType.group,
  };
}

function findMasterShape(shape: Chunk, context: ShapeContext): Chunk | undefined {
  const masterId = readOptionalId(shape, MASTER_OFFSET);
  const masterShapeId = readOptionalId(shape, MASTER_SHAPE_OFFSET);
  if (masterId === undefined || masterShapeId === undefined) return undefined;
  return context.masterShapesByMasterId.get(masterId)?.get(masterShapeId);
}

/** An instance stores all of its geometry or none. The model merges it with the master's, so the surplus is deleted. */
function deleteReplacedGeometry(sections: Section[], masterShape: Chunk): void {
  const geometrySections = sections.filter(section => section.name === 'Geometry');
  if (geometrySections.length === 0) return;
  const masterLists = masterShape.children.filter(list => list.type === ChunkType.geometryList);
  masterLists.forEach((masterList, sectionIndex) => {
    if (sectionIndex >= geometrySections.length) {
      sections.push({ ...createSection('Geometry', sectionIndex, []), isDeleted: true });
      return;
    }
    const { rows } = geometrySections[sectionIndex];
    // The first child of a geometry list holds its flags, and rows count from 1.
    for (let index = rows.length + 1; index < masterList.children.length; index++) {
      rows.push({ index, isDeleted: true, cells: new Map() });
    }
  });
}

/** Searches the shape, and then the text styles and the master shape that it inherits from. */
function findFirstCharacterRow(shape: Chunk, context: ShapeContext): Chunk | undefined {
  let sheet: Chunk | undefined = shape;
  for (let depth = 0; sheet && depth < LIMITS.nestingDepth; depth++) {
    const row = findChild(sheet, ChunkType.characterList)?.children[0];
    if (row) return row;
    const textStyleId = readOptionalId(sheet, TEXT_STYLE_OFFSET);
    sheet = textStyleId === undefined ? findMasterShape(sheet, context) : context.styleSheetsById.get(textStyleId);
  }
  return undefined;
}
