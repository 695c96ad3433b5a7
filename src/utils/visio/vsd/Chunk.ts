import type { ByteReader } from '../../binary/ByteReader';
import { enforceLimit } from '../../limits';
import { VisioFormatError } from '../errors';

/** A node of the file's tree. Its data is a range of a decompressed stream, which many chunks share. */
export interface Chunk {
  type: number;
  /** Unique among the chunk's siblings. */
  id: number;
  reader: ByteReader;
  dataOffset: number;
  dataLength: number;
  /** Children that the list's order names come first, in that order. */
  children: readonly Chunk[];
}

/** Positions the chunk's reader at `offset` in its data, where `byteCount` bytes must remain. */
export function seekData(chunk: Chunk, offset: number, byteCount: number): ByteReader {
  if (offset + byteCount > chunk.dataLength) {
    throw new VisioFormatError(
      `offset ${offset + byteCount} exceeds dataLength ${chunk.dataLength} of chunk type 0x${chunk.type.toString(16)}`,
    );
  }
  return chunk.reader.seek(chunk.dataOffset + offset);
}

/** Returns the chunk's data from `offset` to its end. */
export function readData(chunk: Chunk, offset: number = 0): Uint8Array {
  return seekData(chunk, offset, 0).readBytes(chunk.dataLength - offset);
}

/** Reads a reference to a page, master, shape or style. A negative one refers to nothing. */
export function readOptionalId(chunk: Chunk, offset: number): number | undefined {
  const id = seekData(chunk, offset, 4).readInt32();
  return id < 0 ? undefined : id;
}

export function findChild(parent: Chunk | undefined, type: number): Chunk | undefined {
  if (!parent) return undefined;
  const { children } = parent;
  for (let index = 0; index < children.length; index++) {
    if (children[index].type === type) return children[index];
  }
  return undefined;
}

/** Reads `idCount` ids, and returns the `items` that have them in that order, followed by the other items. */
export function applyOrder<Item extends { id: number }>(items: Item[], reader: ByteReader, idCount: number): Item[] {
  const { view, offset } = reader;
  reader.skip(4 * idCount);
  let orderedCount = 0;
  while (orderedCount < idCount && items[orderedCount]?.id === view.getInt32(offset + 4 * orderedCount, true)) {
    orderedCount++;
  }
  if (orderedCount === idCount) return items;

  enforceLimit('elementCount', idCount);
  const ranksById = new Map<number, number>();
  for (let rank = 0; rank < idCount; rank++) ranksById.set(view.getInt32(offset + 4 * rank, true), rank);
  return items
    .map((item, index) => ({ item, rank: ranksById.get(item.id) ?? idCount + index }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
