import { isListType, isRowType } from '../../../src/utils/visio/vsd/chunkTypes';
import { StreamFlag } from '../../../src/utils/visio/vsd/StreamStore';

export interface ChunkDefinition {
  type: number;
  /** Defaults to the chunk's index among its siblings. */
  id?: number;
  /** For a list, this is its header. */
  data?: Buffer;
  children?: ChunkDefinition[];
  order?: number[];
}

export interface StreamDefinition {
  type: number;
  id?: number;
  flags?: number;
  /** The stream's contents are a chunk tree, or data, or a list of streams with `data` as its header. */
  chunk?: ChunkDefinition;
  data?: Buffer;
  streams?: StreamDefinition[];
  order?: number[];
  /** Changes the contents before they are compressed. */
  damage?: (bytes: Buffer, streamOffset: number) => Buffer;
}

const FILE_HEADER_LENGTH = 0x36;
const POINTER_LENGTH = 18;

export function encodeInt32s(...values: number[]): Buffer {
  return Buffer.from(Int32Array.from(values).buffer);
}

export function encodeFloat64s(...values: number[]): Buffer {
  return Buffer.from(Float64Array.from(values).buffer);
}

/** Returns the `VisioDocument` stream. */
export function encodeDocumentStream(root: StreamDefinition, fileVersion: number, isCompressed: boolean): Buffer {
  const fileHeader = Buffer.alloc(FILE_HEADER_LENGTH);
  const parts: Buffer[] = [fileHeader];
  let nextOffset = FILE_HEADER_LENGTH;

  /** Appends the stream to the file, and returns its pointer. */
  function appendStream(stream: StreamDefinition): Buffer {
    let bytes = encodeContents(stream);
    bytes = stream.damage?.(bytes, nextOffset) ?? bytes;
    if (isCompressed) bytes = encodeLiterals(stream.chunk ? bytes : Buffer.concat([encodeInt32s(bytes.length), bytes]));
    const flags =
      (stream.flags ?? 0) | (stream.chunk ? StreamFlag.chunked : 0) | (isCompressed ? StreamFlag.compressed : 0);
    const pointer = encodeInt32s(stream.type, 0, nextOffset, bytes.length, flags).subarray(0, POINTER_LENGTH);
    parts.push(bytes);
    nextOffset += bytes.length;
    return pointer;
  }

  function encodeContents({ chunk, data = Buffer.alloc(0), streams, order = [] }: StreamDefinition): Buffer {
    if (chunk) return encodeChunk(chunk, -1, 0, fileVersion);
    if (!streams) return data;
    const pointers: Buffer[] = [];
    for (const stream of streams) pointers[stream.id ?? pointers.length] = appendStream(stream);
    const header = Buffer.concat([data, encodeInt32s(order.length, pointers.length, 0)]);
    return Buffer.concat([
      encodeInt32s(header.length, 0),
      header,
      ...Array.from(pointers, pointer => pointer ?? Buffer.alloc(POINTER_LENGTH)),
      encodeInt32s(...order),
    ]);
  }

  fileHeader.write('Visio (TM) Drawing\r\n');
  fileHeader[0x1a] = fileVersion;
  appendStream(root).copy(fileHeader, 0x24);
  return Buffer.concat(parts);
}

export function encodeChunk(chunk: ChunkDefinition, index: number, level: number, fileVersion: number): Buffer {
  const { type, id = index, data = Buffer.alloc(0), children = [], order = [] } = chunk;
  const orderBytes = encodeInt32s(...order);
  const hasSeparator = fileVersion === 11 && (isListType(type) || isRowType(type));
  return Buffer.concat([
    encodeInt32s(type, id, children.length, data.length + orderBytes.length),
    Buffer.of(level, 0, 0),
    isListType(type) ? encodeInt32s(data.length, orderBytes.length) : Buffer.alloc(0),
    data,
    orderBytes,
    Buffer.alloc(hasSeparator ? 4 : 0),
    ...children.map((child, childIndex) => encodeChunk(child, childIndex, level + 1, fileVersion)),
  ]);
}

/** Returns valid compressed data that has no matches. */
function encodeLiterals(bytes: Buffer): Buffer {
  const output = Buffer.alloc(bytes.length + Math.ceil(bytes.length / 8), 0xff);
  for (let group = 0; group * 8 < bytes.length; group++) bytes.copy(output, group * 9 + 1, group * 8, group * 8 + 8);
  return output;
}
