import { appendAll } from '../../appendAll';
import { enforceLimit } from '../../limits';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { VisioFormatError } from '../errors';
import type { Chunk } from './Chunk';
import { ChunkTotals } from './ChunkTotals';
import { ChunkType, isListType } from './chunkTypes';
import { getDamageReason, isDamageError } from './damage';
import { decompressInSlices, measureOutputLength } from './decompress';
import { parseChunks, type ChunkTree } from './parseChunks';
import { PointerList, type StreamPointer } from './PointerList';
import { createStreamChunk, StreamFlag, type StreamStore } from './StreamStore';

// The deepest real path is master, shape, section, row.
const MAX_STREAM_DEPTH = 8;
const FIRST_PREFIX_LENGTH = 1024;
const PREFIX_GROWTH_FACTOR = 4;
// Beyond this the whole stream is read, which is measured against the limit before it is decompressed.
const MAX_PREFIX_LENGTH = 1024 * 1024;

/** Loads streams with all their descendants, whether those are stored as chunks or as further streams. */
export class ChunkLoader {
  constructor(
    private readonly store: StreamStore,
    private readonly totals: ChunkTotals,
    private readonly timeSlicer: TimeSlicer,
  ) {}

  async loadTree(pointer: StreamPointer, depth: number = 0): Promise<ChunkTree> {
    if (depth > MAX_STREAM_DEPTH) throw new VisioFormatError(`stream at offset ${pointer.offset} has depth ${depth}`);
    const storedBytes = this.store.readStoredBytes(pointer);
    if (pointer.flags & StreamFlag.chunked) return this.parseStream(pointer, storedBytes, this.totals);
    // A master's other streams are its icon and its prompt.
    const isNeeded = ({ type }: StreamPointer): boolean => pointer.type !== ChunkType.master || isListType(type);
    return this.loadStreams(pointer, storedBytes, isNeeded, depth);
  }

  /** Loads a page or master up to the end of its page sheet, which precedes its shapes. */
  async loadDrawingHead(pointer: StreamPointer): Promise<Chunk> {
    const storedBytes = this.store.readStoredBytes(pointer);
    if (!(pointer.flags & StreamFlag.chunked)) {
      return (await this.loadStreams(pointer, storedBytes, ({ type }) => type === ChunkType.pageSheet, 0)).root;
    }
    for (let prefixLength = FIRST_PREFIX_LENGTH; ; prefixLength *= PREFIX_GROWTH_FACTOR) {
      const prefix = prefixLength > MAX_PREFIX_LENGTH ? storedBytes : storedBytes.subarray(0, prefixLength);
      const { root } = await this.parseStream(pointer, prefix, new ChunkTotals());
      const isPageSheetComplete = root.children.slice(0, -1).some(({ type }) => type === ChunkType.pageSheet);
      if (isPageSheetComplete || prefix.length === storedBytes.length) return root;
    }
  }

  /** Returns `precedingLength` plus what the trees of `rootPointers` decompress to. It decompresses only lists. */
  async measureTrees(rootPointers: readonly StreamPointer[], precedingLength: number): Promise<number> {
    let outputLength = precedingLength;
    const totals = new ChunkTotals();
    const pointers = [...rootPointers];
    for (const pointer of pointers) {
      try {
        if (pointer.flags & StreamFlag.compressed) {
          outputLength = await measureOutputLength(this.store.readStoredBytes(pointer), this.timeSlicer, outputLength);
        }
        const childPointers = isPointerList(pointer) ? this.store.readPointers(pointer) : [];
        totals.addStreams(childPointers.length);
        appendAll(pointers, childPointers);
      } catch (error) {
        // `loadTree` reports the damage.
        if (!isDamageError(error)) throw error;
      }
    }
    return outputLength;
  }

  private async parseStream(pointer: StreamPointer, storedBytes: Uint8Array, totals: ChunkTotals): Promise<ChunkTree> {
    const bytes = await this.decompress(pointer, storedBytes);
    const tree = await parseChunks(bytes, this.store.fileVersion, totals, this.timeSlicer);
    tree.root.id = pointer.id;
    return tree;
  }

  private async loadStreams(
    pointer: StreamPointer,
    storedBytes: Uint8Array,
    isNeeded: (childPointer: StreamPointer) => boolean,
    depth: number,
  ): Promise<ChunkTree> {
    const root = createStreamChunk(pointer, await this.decompress(pointer, storedBytes));
    if (!isPointerList(pointer)) return { root };
    enforceLimit('inflatedDrawingBytes', root.dataLength);
    const childPointers = new PointerList(root, pointer.offset).getPointers().filter(isNeeded);
    this.totals.addStreams(childPointers.length);
    const children: Chunk[] = [];
    let damageReason: string | undefined;
    for (const childPointer of childPointers) {
      try {
        const child = await this.loadTree(childPointer, depth + 1);
        children.push(child.root);
        this.totals.addChunk(child.root, root.type);
        this.totals.enforceLimits();
        damageReason ??= child.damageReason;
      } catch (error) {
        damageReason = getDamageReason(error);
      }
    }
    root.children = children;
    return { root, damageReason };
  }

  private decompress(pointer: StreamPointer, storedBytes: Uint8Array): Uint8Array | Promise<Uint8Array> {
    return pointer.flags & StreamFlag.compressed ? decompressInSlices(storedBytes, this.timeSlicer) : storedBytes;
  }
}

function isPointerList({ type, flags }: StreamPointer): boolean {
  return isListType(type) && !(flags & StreamFlag.chunked);
}
