import { ByteReader } from '../../binary/ByteReader';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { VisioFormatError } from '../errors';
import { applyOrder, type Chunk } from './Chunk';
import type { ChunkTotals } from './ChunkTotals';
import { isListType, isRowType, mapChunkTypes } from './chunkTypes';
import { getDamageReason } from './damage';

export type FileVersion = 6 | 11;

export interface ChunkTree {
  root: Chunk;
  /** Set when `root` lacks the chunks that could not be read. */
  damageReason?: string;
}

const ID_OFFSET = 4;
const DATA_LENGTH_OFFSET = 12;
const LEVEL_OFFSET = 16;
const CHUNK_HEADER_LENGTH = 19;
// The two lengths at the start of a list's data are not counted in its chunk header.
const LIST_PREFIX_LENGTH = 8;
const VERSION_11_SEPARATOR_LENGTH = 4;
const CHUNKS_PER_BATCH = 1000;
const NO_CHILDREN: readonly Chunk[] = [];

const IS_LIST_BY_TYPE = mapChunkTypes(isListType);
const IS_ROW_BY_TYPE = mapChunkTypes(isRowType);

/** Parses a stream that holds a tree of chunks in depth-first order. */
export async function parseChunks(
  bytes: Uint8Array,
  fileVersion: FileVersion,
  totals: ChunkTotals,
  timeSlicer: TimeSlicer,
): Promise<ChunkTree> {
  const parser = new ChunkParser(bytes, fileVersion, totals);
  const root = parser.parseChunk();
  let damageReason: string | undefined;
  try {
    while (parser.parseBatch()) {
      totals.enforceLimits();
      if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    }
  } catch (error) {
    damageReason = getDamageReason(error);
  }
  totals.enforceLimits();
  parser.closeLists(0);
  return { root, damageReason };
}

interface OpenList {
  chunk: Chunk;
  children: Chunk[];
  orderOffset: number;
  orderCount: number;
}

class ChunkParser {
  private readonly reader: ByteReader;
  private readonly byteLength: number;
  private readonly separatorLength: number;
  /** The ancestors of the next chunk, by level. The entries from `openListCount` on are outdated. */
  private readonly openLists: OpenList[] = [];
  private openListCount = 0;
  private nextOffset = 0;

  constructor(
    bytes: Uint8Array,
    fileVersion: FileVersion,
    private readonly totals: ChunkTotals,
  ) {
    this.reader = new ByteReader(bytes);
    this.byteLength = bytes.length;
    this.separatorLength = fileVersion === 11 ? VERSION_11_SEPARATOR_LENGTH : 0;
  }

  /** Returns false at the end of the stream. */
  parseBatch(): boolean {
    for (let count = 0; count < CHUNKS_PER_BATCH; count++) {
      if (this.nextOffset >= this.byteLength) return false;
      this.parseChunk();
    }
    return true;
  }

  parseChunk(): Chunk {
    const { reader, nextOffset } = this;
    const { view } = reader;
    const dataOffset = nextOffset + CHUNK_HEADER_LENGTH;
    if (dataOffset > this.byteLength) throw this.createTruncationError(CHUNK_HEADER_LENGTH);
    const type = view.getUint32(nextOffset, true);
    const isList = IS_LIST_BY_TYPE[type];
    const dataLength = view.getUint32(nextOffset + DATA_LENGTH_OFFSET, true) + (isList ? LIST_PREFIX_LENGTH : 0);
    if (dataOffset + dataLength > this.byteLength) throw this.createTruncationError(CHUNK_HEADER_LENGTH + dataLength);
    const level = view.getUint16(nextOffset + LEVEL_OFFSET, true);
    if (level > this.openListCount || (level === 0 && nextOffset > 0)) {
      throw new VisioFormatError(`chunk at offset ${nextOffset} has level ${level} and no parent`);
    }

    const id = view.getInt32(nextOffset + ID_OFFSET, true);
    const chunk: Chunk = { type, id, reader, dataOffset, dataLength, children: NO_CHILDREN };
    if (level < this.openListCount) this.closeLists(level);
    if (isList) this.openList(chunk);
    if (level > 0) {
      const parent = this.openLists[level - 1];
      parent.children.push(chunk);
      this.totals.addChunk(chunk, parent.chunk.type);
    }
    this.nextOffset = dataOffset + dataLength + (isList || IS_ROW_BY_TYPE[type] ? this.separatorLength : 0);
    return chunk;
  }

  /** Gives each open list at `level` or deeper its children, in order. */
  closeLists(level: number): void {
    for (let index = level; index < this.openListCount; index++) {
      const { chunk, children, orderOffset, orderCount } = this.openLists[index];
      chunk.children = orderCount > 1 ? applyOrder(children, this.reader.seek(orderOffset), orderCount) : children;
    }
    this.openListCount = level;
  }

  private openList(chunk: Chunk): void {
    const { view } = this.reader;
    const orderStart = LIST_PREFIX_LENGTH + view.getUint32(chunk.dataOffset, true);
    const orderLength = view.getUint32(chunk.dataOffset + 4, true);
    if (orderStart + orderLength > chunk.dataLength) {
      throw new VisioFormatError(
        `order of the list at offset ${this.nextOffset} exceeds dataLength ${chunk.dataLength}`,
      );
    }
    const orderOffset = chunk.dataOffset + orderStart;
    this.openLists[this.openListCount++] = { chunk, children: [], orderOffset, orderCount: orderLength >>> 2 };
  }

  private createTruncationError(chunkLength: number): VisioFormatError {
    const { byteLength, nextOffset } = this;
    return new VisioFormatError(
      `chunkLength ${chunkLength} exceeds remainingBytes ${byteLength - nextOffset} at offset ${nextOffset}`,
    );
  }
}
