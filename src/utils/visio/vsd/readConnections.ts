import type { Connection } from '../model/VisioDocument';
import { findChild, type Chunk } from './Chunk';
import { ChunkType } from './chunkTypes';
import { BlockKind, findBlock, readConnectionPointShapeId, readTriggerShapeId } from './formulas';
import type { FileVersion } from './parseChunks';

const ENDS = [
  { cellName: 'BeginX', cellIndex: 0, triggerCellIndex: 11 },
  { cellName: 'EndX', cellIndex: 2, triggerCellIndex: 12 },
];

/**
 * The file has no list of connections. An end that is glued to a connection point refers to it in its formula, and one
 * that is glued to a whole shape refers to that shape in its trigger cell.
 */
export function readConnections(shape: Chunk, fileVersion: FileVersion): Connection[] {
  const singleRows = findChild(shape, ChunkType.singleRowList);
  const endpoints = findChild(singleRows, ChunkType.endpoints);
  if (!endpoints) return [];
  const miscellaneous = findChild(singleRows, ChunkType.miscellaneous);
  const connections: Connection[] = [];
  for (const { cellName, cellIndex, triggerCellIndex } of ENDS) {
    const formula = findBlock(endpoints, BlockKind.formula, cellIndex, fileVersion);
    if (!formula) continue;
    const toShapeId =
      readConnectionPointShapeId(formula) ??
      readTriggerShapeId(miscellaneous && findBlock(miscellaneous, BlockKind.formula, triggerCellIndex, fileVersion));
    if (toShapeId !== undefined) connections.push({ fromShapeId: shape.id, fromCellName: cellName, toShapeId });
  }
  return connections;
}
