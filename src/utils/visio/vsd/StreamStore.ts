import { ByteReader } from '../../binary/ByteReader';
import { enforceLimit } from '../../limits';
import { applyOrder, readData, seekData, type Chunk } from './Chunk';
import { decompress } from './decompress';
import type { FileVersion } from './parseChunks';

/** Locates one of the streams into which Visio divides the `VisioDocument` stream. */
export interface StreamPointer {
  type: number;
  /** The pointer's index in its list. */
  id: number;
  offset: number;
  length: number;
  flags: number;
}

export const StreamFlag = { foregroundPage: 0x01, compressed: 0x02, chunked: 0x80 } as const;

const ROOT_POINTER_OFFSET = 0x24;
const POINTER_LENGTH = 18;
const UNUSED_POINTER_TYPE = 0;
const DECOMPRESSED_LENGTH_PREFIX_LENGTH = 4;

export class StreamStore {
  readonly rootPointer: StreamPointer;
  readonly byteLength: number;
  private readonly reader: ByteReader;
  private readonly inflatedStreamOffsets = new Set<number>();
  private inflatedByteCount = 0;

  constructor(
    documentStream: Uint8Array,
    readonly fileVersion: FileVersion,
  ) {
    this.reader = new ByteReader(documentStream);
    this.byteLength = documentStream.length;
    this.rootPointer = readPointer(this.reader.seek(ROOT_POINTER_OFFSET), 0);
  }

  readStoredBytes(pointer: StreamPointer): Uint8Array {
    return this.reader.seek(pointer.offset).readBytes(pointer.length);
  }

  /** Reads a small stream that is not chunked, without the streams that it points to. */
  readStream(pointer: StreamPointer): Chunk {
    const storedBytes = this.readStoredBytes(pointer);
    const bytes = pointer.flags & StreamFlag.compressed ? decompress(storedBytes) : storedBytes;
    this.countInflatedStream(pointer, bytes);
    return createStreamChunk(pointer, bytes);
  }

  /** A stream does not declare its inflated size, so each one counts when it is first read. */
  countInflatedStream({ offset }: StreamPointer, bytes: Uint8Array): void {
    if (!this.inflatedStreamOffsets.has(offset)) this.inflatedByteCount += bytes.length;
    this.inflatedStreamOffsets.add(offset);
    enforceLimit('inflatedFileBytes', this.inflatedByteCount);
  }

  /** An absent list has no pointers. */
  readPointerList(pointer: StreamPointer | undefined): StreamPointer[] {
    return pointer ? readPointers(this.readStream(pointer)) : [];
  }
}

/** Presents the decompressed `bytes` of a stream that is not chunked as a chunk, whose data has the same layout. */
export function createStreamChunk({ type, id, flags }: StreamPointer, bytes: Uint8Array): Chunk {
  const dataOffset = flags & StreamFlag.compressed ? DECOMPRESSED_LENGTH_PREFIX_LENGTH : 0;
  return { type, id, reader: new ByteReader(bytes), dataOffset, dataLength: bytes.length - dataOffset, children: [] };
}

export function readPointers(list: Chunk): StreamPointer[] {
  const headerLength = seekData(list, 0, 4).readUint32();
  // The header ends with the length of the order, the number of pointers and four unused bytes.
  const reader = new ByteReader(readData(list)).seek(headerLength - 4);
  const orderCount = reader.readUint32();
  const pointerCount = reader.readUint32();
  const pointerReader = new ByteReader(reader.skip(4).readBytes(pointerCount * POINTER_LENGTH));
  const pointers: StreamPointer[] = [];
  for (let id = 0; id < pointerCount; id++) {
    const pointer = readPointer(pointerReader, id);
    if (pointer.type !== UNUSED_POINTER_TYPE) pointers.push(pointer);
  }
  return orderCount > 1 ? applyOrder(pointers, reader, orderCount) : pointers;
}

export function findPointer(pointers: StreamPointer[], type: number): StreamPointer | undefined {
  return pointers.find(pointer => pointer.type === type);
}

function readPointer(reader: ByteReader, id: number): StreamPointer {
  return {
    type: reader.readUint32(),
    id,
    offset: reader.skip(4).readUint32(),
    length: reader.readUint32(),
    flags: reader.readUint16(),
  };
}
