import { ByteReader } from '../../binary/ByteReader';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { VisioFormatError } from '../errors';
import { applyOrder, seekData, type Chunk } from './Chunk';
import { isListType, isRowType } from './chunkTypes';
import { getDamageReason } from './damage';

export type FileVersion = 6 | 11;

export interface ChunkTree {
  root: Chunk;
  /** Set when `root` lacks the chunks that could not be read. */
  damageReason?: string;
}

const CHUNK_HEADER_LENGTH = 19;
// The two lengths at the start of a list's data are not counted in its chunk header.
const LIST_PREFIX_LENGTH = 8;
const VERSION_11_SEPARATOR_LENGTH = 4;
const CHUNKS_PER_BATCH = 1000;

/** Parses a stream that holds a tree of chunks in depth-first order. */
export async function parseChunks(
  bytes: Uint8Array,
  fileVersion: FileVersion,
  timeSlicer: TimeSlicer,
): Promise<ChunkTree> {
  const parser = new ChunkParser(bytes, fileVersion);
  const root = parser.parseChunk();
  let damageReason: string | undefined;
  try {
    while (parser.parseBatch()) {
      if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    }
  } catch (error) {
    damageReason = getDamageReason(error);
  }
  parser.closeLists(0);
  return { root, damageReason };
}

interface OpenList {
  chunk: Chunk;
  orderOffset: number;
  orderCount: number;
}

class ChunkParser {
  private readonly reader: ByteReader;
  private readonly separatorLength: number;
  /** The ancestors of the next chunk, by level. */
  private readonly openLists: OpenList[] = [];
  private nextOffset = 0;

  constructor(bytes: Uint8Array, fileVersion: FileVersion) {
    this.reader = new ByteReader(bytes);
    this.separatorLength = fileVersion === 11 ? VERSION_11_SEPARATOR_LENGTH : 0;
  }

  /** Returns false at the end of the stream. */
  parseBatch(): boolean {
    const endOffset = this.reader.bytes.length;
    for (let count = 0; count < CHUNKS_PER_BATCH; count++) {
      if (this.nextOffset >= endOffset) return false;
      this.parseChunk();
    }
    return true;
  }

  parseChunk(): Chunk {
    const { reader, openLists, nextOffset } = this;
    const type = reader.seek(nextOffset).readUint32();
    const id = reader.readInt32();
    const isList = isListType(type);
    const dataLength = reader.skip(4).readUint32() + (isList ? LIST_PREFIX_LENGTH : 0);
    const level = reader.readUint16();
    reader.skip(1 + dataLength);
    if (level > openLists.length || (level === 0 && nextOffset > 0)) {
      throw new VisioFormatError(`chunk at offset ${nextOffset} has level ${level} and no parent`);
    }

    const dataOffset = nextOffset + CHUNK_HEADER_LENGTH;
    const chunk: Chunk = { type, id, reader, dataOffset, dataLength, children: [] };
    if (level < openLists.length) this.closeLists(level);
    if (isList) this.openList(chunk);
    if (level > 0) openLists[level - 1].chunk.children.push(chunk);
    this.nextOffset = dataOffset + dataLength + (isList || isRowType(type) ? this.separatorLength : 0);
    return chunk;
  }

  /** Puts the children of each open list at `level` or deeper in order. */
  closeLists(level: number): void {
    const { openLists } = this;
    for (let index = level; index < openLists.length; index++) {
      const { chunk, orderOffset, orderCount } = openLists[index];
      if (orderCount > 1) chunk.children = applyOrder(chunk.children, this.reader.seek(orderOffset), orderCount);
    }
    openLists.length = level;
  }

  private openList(chunk: Chunk): void {
    const headerLength = this.reader.seek(chunk.dataOffset).readUint32();
    const orderLength = this.reader.readUint32();
    const orderOffset = seekData(chunk, LIST_PREFIX_LENGTH + headerLength, orderLength).offset;
    this.openLists.push({ chunk, orderOffset, orderCount: orderLength >>> 2 });
  }
}
