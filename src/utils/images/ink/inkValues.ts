// The number encodings of Microsoft's Ink Serialized Format.
import type { ByteReader } from '../../binary/ByteReader';
import { ImageFormatError } from '../ImageFormatError';

const ALGORITHM_MASK = 0xc0;
const BIT_PACKING_ALGORITHM = 0x00;
const HUFFMAN_ALGORITHM = 0x80;
const SECOND_DIFFERENCES_FLAG = 0x20;
const PARAMETER_MASK = 0x1f;
const MAX_VARINT_BYTES = 5;

/** The format's eight codes. A code has, for each number of leading 1 bits, the number of value bits that follow. */
const HUFFMAN_BIT_COUNTS = [
  [0, 1, 2, 4, 6, 8, 12, 16, 24, 32],
  [0, 1, 1, 2, 4, 8, 12, 16, 24, 32],
  [0, 1, 1, 1, 2, 4, 8, 14, 22, 32],
  [0, 2, 2, 3, 5, 8, 12, 16, 24, 32],
  [0, 3, 4, 5, 8, 12, 16, 24, 32],
  [0, 4, 6, 8, 12, 16, 24, 32],
  [0, 6, 8, 12, 16, 24, 32],
  [0, 7, 8, 12, 16, 24, 32],
];

type BitReader = (bitCount: number) => number;

/** Reads seven bits per byte, the least significant first. The high bit marks that another byte follows. */
export function readVarint(reader: ByteReader): number {
  let value = 0;
  for (let index = 0; index < MAX_VARINT_BYTES; index++) {
    const byte = reader.readUint8();
    value += (byte & 0x7f) * 128 ** index;
    if (byte < 0x80) return value;
  }
  throw new ImageFormatError(`ink number before offset ${reader.offset} is longer than ${MAX_VARINT_BYTES} bytes`);
}

/** The lowest bit of `code` is the sign, and the other bits are the magnitude above `minimum`. */
function decodeSign(code: number, minimum: number = 0): number {
  return (minimum + Math.floor(code / 2)) * (code % 2 === 1 ? -1 : 1);
}

function createBitReader(reader: ByteReader): BitReader {
  let byte = 0;
  let remainingBitCount = 0;
  return bitCount => {
    let value = 0;
    for (let index = 0; index < bitCount; index++) {
      if (remainingBitCount === 0) {
        byte = reader.readUint8();
        remainingBitCount = 8;
      }
      value = 2 * value + ((byte >> --remainingBitCount) & 1);
    }
    return value;
  };
}

function readHuffmanValue(readBits: BitReader, bitCounts: number[]): number {
  if (readBits(1) === 0) return 0;
  let minimum = 1;
  for (const bitCount of bitCounts.slice(1)) {
    if (readBits(1) === 0) return decodeSign(readBits(bitCount), minimum);
    minimum += 2 ** (bitCount - 1);
  }
  throw new ImageFormatError('ink coordinate exceeds 32 bits');
}

function readPackedValue(readBits: BitReader, bitCount: number): number {
  return (readBits(bitCount) << (32 - bitCount)) >> (32 - bitCount);
}

/** Reads one coordinate of each of a stroke's points. */
export function readCoordinates(reader: ByteReader, pointCount: number): number[] {
  const header = reader.readUint8();
  const parameter = header & PARAMETER_MASK;
  const isHuffman = (header & ALGORITHM_MASK) === HUFFMAN_ALGORITHM && parameter < HUFFMAN_BIT_COUNTS.length;
  if (!isHuffman && (header & ALGORITHM_MASK) !== BIT_PACKING_ALGORITHM) {
    throw new ImageFormatError(`ink has unsupported compression 0x${header.toString(16)}`);
  }
  const hasSecondDifferences = isHuffman || (header & SECOND_DIFFERENCES_FLAG) !== 0;
  const readBits = createBitReader(reader);
  const readValue = (index: number): number => {
    if (isHuffman) return readHuffmanValue(readBits, HUFFMAN_BIT_COUNTS[parameter]);
    return hasSecondDifferences && index < 2
      ? decodeSign(readVarint(reader))
      : readPackedValue(readBits, parameter || 32);
  };

  const coordinates: number[] = [];
  for (let index = 0; index < pointCount; index++) {
    const prediction = hasSecondDifferences ? 2 * (coordinates[index - 1] ?? 0) - (coordinates[index - 2] ?? 0) : 0;
    coordinates.push(prediction + readValue(index));
  }
  return coordinates;
}
