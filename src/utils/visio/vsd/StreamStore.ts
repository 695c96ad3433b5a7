import { ByteReader } from '../../binary/ByteReader';
import { VisioFormatError } from '../errors';
import type { Chunk } from './Chunk';
import { decompress } from './decompress';
import type { FileVersion } from './parseChunks';
import { PointerList, readPointer, type StreamPointer } from './PointerList';

export const StreamFlag = { foregroundPage: 0x01, compressed: 0x02, chunked: 0x80 } as const;

const ROOT_POINTER_OFFSET = 0x24;
const DECOMPRESSED_LENGTH_PREFIX_LENGTH = 4;
// Enough for the pointers to a million names.
const MAX_TABLE_STREAM_LENGTH = 16 * 1024 * 1024;

/** The streams into which Visio divides the `VisioDocument` stream. */
export class StreamStore {
  readonly rootPointer: StreamPointer;
  readonly byteLength: number;
  private readonly reader: ByteReader;
  private readonly usedPointersByOffset = new Map<number, StreamPointer>();
  private usedByteCount = 0;

  constructor(
    documentStream: Uint8Array,
    readonly fileVersion: FileVersion,
  ) {
    this.reader = new ByteReader(documentStream);
    this.byteLength = documentStream.length;
    this.rootPointer = readPointer(this.reader.seek(ROOT_POINTER_OFFSET), 0, ROOT_POINTER_OFFSET);
  }

  readStoredBytes(pointer: StreamPointer): Uint8Array {
    const storedBytes = this.reader.seek(pointer.offset).readBytes(pointer.length);
    if (pointer.length > 0) this.registerPointer(pointer);
    return storedBytes;
  }

  /** Reads the first `storedLength` bytes of a small stream that is not chunked, without the streams that it points to. */
  readStream(pointer: StreamPointer, storedLength: number = pointer.length): Chunk {
    if (storedLength > MAX_TABLE_STREAM_LENGTH) {
      throw new VisioFormatError(`length ${storedLength} is too large for stream type 0x${pointer.type.toString(16)}`);
    }
    const storedBytes = this.readStoredBytes(pointer).subarray(0, storedLength);
    return createStreamChunk(pointer, pointer.flags & StreamFlag.compressed ? decompress(storedBytes) : storedBytes);
  }

  readPointerList(pointer: StreamPointer): PointerList {
    return new PointerList(this.readStream(pointer), pointer.offset);
  }

  /** An absent list has no pointers. */
  readPointers(listPointer: StreamPointer | undefined): StreamPointer[] {
    return listPointer ? this.readPointerList(listPointer).getPointers() : [];
  }

  /**
   * A stream has one pointer and overlaps no other stream. Enforcing that ends cycles, and keeps a file from
   * decompressing to more than `MAX_EXPANSION` times its size.
   */
  private registerPointer(pointer: StreamPointer): void {
    const usedPointer = this.usedPointersByOffset.get(pointer.offset);
    if (usedPointer?.listOffset === pointer.listOffset && usedPointer.id === pointer.id) return;
    if (usedPointer || this.usedByteCount + pointer.length > this.byteLength) {
      throw new VisioFormatError(`stream at offset ${pointer.offset} is referenced repeatedly`);
    }
    this.usedPointersByOffset.set(pointer.offset, pointer);
    this.usedByteCount += pointer.length;
  }
}

/** Presents the decompressed `bytes` of a stream that is not chunked as a chunk, whose data has the same layout. */
export function createStreamChunk({ type, id, flags }: StreamPointer, bytes: Uint8Array): Chunk {
  const dataOffset = flags & StreamFlag.compressed ? DECOMPRESSED_LENGTH_PREFIX_LENGTH : 0;
  return { type, id, reader: new ByteReader(bytes), dataOffset, dataLength: bytes.length - dataOffset, children: [] };
}
