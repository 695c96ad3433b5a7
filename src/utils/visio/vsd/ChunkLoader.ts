import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { VisioFormatError } from '../errors';
import type { Chunk } from './Chunk';
import { ChunkType, isListType } from './chunkTypes';
import { getDamageReason } from './damage';
import { decompressInSlices } from './decompress';
import { parseChunks, type ChunkTree } from './parseChunks';
import { createStreamChunk, readPointers, StreamFlag, type StreamPointer, type StreamStore } from './StreamStore';

// The deepest real path is master, shape, section, row.
const MAX_STREAM_DEPTH = 8;
const FIRST_PREFIX_LENGTH = 2048;
const PREFIX_GROWTH_FACTOR = 4;

/** Loads streams with all their descendants, whether those are stored as chunks or as further streams. */
export class ChunkLoader {
  // Streams never overlap, so reading more than the file holds means that pointers form a cycle or repeat.
  private unreadByteCount: number;

  constructor(
    private readonly store: StreamStore,
    private readonly timeSlicer: TimeSlicer,
  ) {
    this.unreadByteCount = store.byteLength;
  }

  async loadTree(pointer: StreamPointer, depth: number = 0): Promise<ChunkTree> {
    const storedBytes = this.readStoredBytes(pointer, depth);
    if (pointer.flags & StreamFlag.chunked) return this.parseStream(pointer, storedBytes);
    // A master's other streams are its icon and its prompt.
    const isNeeded = ({ type }: StreamPointer): boolean => pointer.type !== ChunkType.master || isListType(type);
    return this.loadStreams(pointer, storedBytes, isNeeded, depth);
  }

  /** Loads a page or master up to the end of its page sheet, which precedes its shapes. */
  async loadDrawingHead(pointer: StreamPointer): Promise<Chunk> {
    const storedBytes = this.readStoredBytes(pointer, 0);
    if (!(pointer.flags & StreamFlag.chunked)) {
      return (await this.loadStreams(pointer, storedBytes, ({ type }) => type === ChunkType.pageSheet, 0)).root;
    }
    for (let prefixLength = FIRST_PREFIX_LENGTH; ; prefixLength *= PREFIX_GROWTH_FACTOR) {
      const { root } = await this.parseStream(pointer, storedBytes.subarray(0, prefixLength));
      const isPageSheetComplete = root.children.slice(0, -1).some(({ type }) => type === ChunkType.pageSheet);
      if (isPageSheetComplete || prefixLength >= storedBytes.length) return root;
    }
  }

  private readStoredBytes(pointer: StreamPointer, depth: number): Uint8Array {
    const storedBytes = this.store.readStoredBytes(pointer);
    this.unreadByteCount -= storedBytes.length;
    if (depth > MAX_STREAM_DEPTH || this.unreadByteCount < 0) {
      throw new VisioFormatError(`stream at offset ${pointer.offset} is referenced repeatedly`);
    }
    return storedBytes;
  }

  private async parseStream(pointer: StreamPointer, storedBytes: Uint8Array): Promise<ChunkTree> {
    const tree = await parseChunks(
      await this.decompress(pointer, storedBytes),
      this.store.fileVersion,
      this.timeSlicer,
    );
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
    let damageReason: string | undefined;
    for (const childPointer of isListType(root.type) ? readPointers(root).filter(isNeeded) : []) {
      try {
        const child = await this.loadTree(childPointer, depth + 1);
        root.children.push(child.root);
        damageReason ??= child.damageReason;
      } catch (error) {
        damageReason = getDamageReason(error);
      }
    }
    return { root, damageReason };
  }

  private async decompress(pointer: StreamPointer, storedBytes: Uint8Array): Promise<Uint8Array> {
    if (!(pointer.flags & StreamFlag.compressed)) return storedBytes;
    const bytes = await decompressInSlices(storedBytes, this.timeSlicer);
    const isWholeStream = storedBytes.length === pointer.length;
    if (isWholeStream) this.store.countInflatedStream(pointer, bytes);
    return bytes;
  }
}
