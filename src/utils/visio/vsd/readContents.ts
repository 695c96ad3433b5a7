import { enforceLimit } from '../../limits';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { VisioFormatError } from '../errors';
import type { Shape } from '../model/shapeSheet';
import type { Connection, PageContents } from '../model/VisioDocument';
import { findChild, readOptionalId, seekData, type Chunk } from './Chunk';
import { ChunkType } from './chunkTypes';
import { getDamageReason } from './damage';
import type { ChunkTree, FileVersion } from './parseChunks';
import { readConnections } from './readConnections';
import { INSTANCE_ROOT_OFFSET, readShape, SHAPE_TYPES, type ShapeContext } from './readShape';
import { countCharacters } from './readText';

interface PendingShape {
  shapeId: number;
  siblings: Shape[];
  /** The master of the nearest ancestor that has one. */
  ancestorMasterId?: number;
  depth: number;
}

/** A page or master stores its shapes side by side, whatever group they belong to. */
export function indexShapeChunks(drawing: Chunk, fileVersion: FileVersion): Map<number, Chunk> {
  const shapesById = new Map<number, Chunk>();
  let characterCount = 0;
  for (const child of drawing.children) {
    if (!SHAPE_TYPES[child.type]) continue;
    shapesById.set(child.id, child);
    characterCount += countCharacters(child, fileVersion);
  }
  enforceLimit('shapesPerPage', shapesById.size);
  enforceLimit('charactersPerPage', characterCount);
  return shapesById;
}

/** Builds the shape tree of a page or master. A shape that cannot be read is left out and reported. */
export async function readContents(
  drawing: ChunkTree,
  context: ShapeContext,
  timeSlicer: TimeSlicer,
): Promise<PageContents> {
  const pageSheet = findChild(drawing.root, ChunkType.pageSheet);
  if (!pageSheet) throw new VisioFormatError(drawing.damageReason ?? `drawing ${drawing.root.id} has no page sheet`);
  const getNames = context.tables.readNameIndex(findChild(pageSheet, ChunkType.nameIndex));
  const unreadShapesById = indexShapeChunks(drawing.root, context.tables.fileVersion);
  const shapes: Shape[] = [];
  const connections: Connection[] = [];
  const queue: PendingShape[] = readSubshapeIds(pageSheet).map(shapeId => ({ shapeId, siblings: shapes, depth: 1 }));

  function addShape({ shapeId, siblings, ancestorMasterId, depth }: PendingShape): void {
    enforceLimit('nestingDepth', depth);
    const chunk = unreadShapesById.get(shapeId);
    if (!chunk) throw new VisioFormatError(`shapeId ${shapeId} is missing or has more than one parent`);
    unreadShapesById.delete(shapeId);

    const { name, universalName } = getNames(shapeId);
    const shape = readShape(chunk, name ?? universalName, context);
    const masterId = shape.masterId ?? ancestorMasterId;
    // The file names the master in each subshape of an instance, and the model only in its outermost shape.
    if (masterId === ancestorMasterId && readOptionalId(chunk, INSTANCE_ROOT_OFFSET) !== shapeId) {
      shape.masterId = undefined;
    }
    siblings.push(shape);
    for (const connection of readConnections(chunk, context.tables.fileVersion)) connections.push(connection);

    const subshapeIds = readSubshapeIds(chunk);
    for (const subshapeId of subshapeIds) {
      queue.push({ shapeId: subshapeId, siblings: shape.children, ancestorMasterId: masterId, depth: depth + 1 });
    }
  }

  let { damageReason } = drawing;
  for (let index = 0; index < queue.length; index++) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    try {
      addShape(queue[index]);
    } catch (error) {
      const reason = getDamageReason(error);
      damageReason ??= reason;
    }
  }
  return { shapes, connections, damageReason };
}

/** Returns the ids from back to front. */
function readSubshapeIds(sheet: Chunk | undefined): number[] {
  return findChild(sheet, ChunkType.subshapeList)?.children.map(row => seekData(row, 0, 4).readInt32()) ?? [];
}
