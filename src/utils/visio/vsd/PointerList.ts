import { ByteReader } from '../../binary/ByteReader';
import { enforceLimit } from '../../limits';
import { applyOrder, readData, type Chunk } from './Chunk';

/** Locates a stream in the `VisioDocument` stream. */
export interface StreamPointer {
  type: number;
  /** The pointer's index in its list. */
  id: number;
  /** The offset of the stream that holds that list. */
  listOffset: number;
  offset: number;
  length: number;
  flags: number;
}

const POINTER_LENGTH = 18;
const UNUSED_POINTER_TYPE = 0;

/** The contents of a stream that points to other streams. Pointers are read on demand. */
export class PointerList {
  private readonly reader: ByteReader;
  private readonly pointerCount: number;
  private readonly orderCount: number;
  private readonly firstPointerOffset: number;

  constructor(
    list: Chunk,
    private readonly listOffset: number,
  ) {
    this.reader = new ByteReader(readData(list));
    const headerLength = this.reader.readUint32();
    // The header ends with the length of the order, the number of pointers and four unused bytes.
    this.orderCount = this.reader.seek(headerLength - 4).readUint32();
    this.pointerCount = this.reader.readUint32();
    this.firstPointerOffset = this.reader.skip(4).offset;
    this.reader.skip(this.pointerCount * POINTER_LENGTH);
  }

  getPointer(id: number): StreamPointer | undefined {
    if (id < 0 || id >= this.pointerCount) return undefined;
    const pointer = readPointer(this.seekPointer(id), id, this.listOffset);
    return pointer.type === UNUSED_POINTER_TYPE ? undefined : pointer;
  }

  /** Returns the pointers that are in use, in the list's order. */
  getPointers(): StreamPointer[] {
    const pointers: StreamPointer[] = [];
    for (let id = 0; id < this.pointerCount; id++) {
      const pointer = this.getPointer(id);
      if (!pointer) continue;
      pointers.push(pointer);
      enforceLimit('partCount', pointers.length);
    }
    return this.orderCount > 1 ? applyOrder(pointers, this.seekPointer(this.pointerCount), this.orderCount) : pointers;
  }

  private seekPointer(id: number): ByteReader {
    return this.reader.seek(this.firstPointerOffset + id * POINTER_LENGTH);
  }
}

export function readPointer(reader: ByteReader, id: number, listOffset: number): StreamPointer {
  return {
    type: reader.readUint32(),
    id,
    listOffset,
    offset: reader.skip(4).readUint32(),
    length: reader.readUint32(),
    flags: reader.readUint16(),
  };
}

export function findPointer(pointers: StreamPointer[], type: number): StreamPointer | undefined {
  return pointers.find(pointer => pointer.type === type);
}
