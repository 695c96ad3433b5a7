// The value types that the WMF, EMF and EMF+ formats share.
import { OutOfBoundsError, type ByteReader } from '../binary/ByteReader';
import { createColor, type Color } from '../graphics/color';
import type { Point, Rect } from '../graphics/geometry';
import type { Matrix } from '../graphics/matrix';
import { ImageFormatError } from '../images/ImageFormatError';
import { createRectBetween } from './coordinates';

/** The last byte of a COLORREF that the PALETTEINDEX macro has made. */
const PALETTE_INDEX_MARKER = 1;

type PointReader = (reader: ByteReader) => Point;

/** The x and the y of each point of a list. On Hermes, an object per point costs more than drawing it. */
export type Coordinates = ArrayLike<number>;
export type CoordinateType = Int16ArrayConstructor | Int32ArrayConstructor | Float32ArrayConstructor;

export function readFloat(reader: ByteReader): number {
  const value = reader.readFloat32();
  if (!Number.isFinite(value))
    throw new ImageFormatError(`value ${value} before offset ${reader.offset} is not finite`);
  return value;
}

export function readArray<Value>(reader: ByteReader, count: number, readValue: (reader: ByteReader) => Value): Value[] {
  if (count > reader.remainingBytes) {
    throw new OutOfBoundsError(`count ${count} exceeds remainingBytes ${reader.remainingBytes}`);
  }
  const values: Value[] = [];
  for (let index = 0; index < count; index++) values.push(readValue(reader));
  return values;
}

/** Metafiles are little-endian, like every processor that the app runs on. */
export function readCoordinates(reader: ByteReader, pointCount: number, ArrayType: CoordinateType): Coordinates {
  // The copy is aligned, which a typed array requires.
  const { buffer } = new Uint8Array(reader.readBytes(2 * pointCount * ArrayType.BYTES_PER_ELEMENT));
  const coordinates = new ArrayType(buffer);
  if (ArrayType === Float32Array && !areFinite(coordinates)) {
    throw new ImageFormatError(`a coordinate before offset ${reader.offset} is not finite`);
  }
  return coordinates;
}

function areFinite(coordinates: Coordinates): boolean {
  let sum = 0;
  for (let index = 0, { length } = coordinates; index < length; index++) sum += coordinates[index];
  return Number.isFinite(sum);
}

export function readPoint16(reader: ByteReader): Point {
  return { x: reader.readInt16(), y: reader.readInt16() };
}

export function readPoint32(reader: ByteReader): Point {
  return { x: reader.readInt32(), y: reader.readInt32() };
}

export function readFloatPoint(reader: ByteReader): Point {
  return { x: readFloat(reader), y: readFloat(reader) };
}

/** Reads left, top, right and bottom. */
export function readCornerRect(reader: ByteReader, readPoint: PointReader = readPoint32): Rect {
  return createRectBetween(readPoint(reader), readPoint(reader));
}

/** Reads left, top, width and height. */
export function readSizedRect(reader: ByteReader, readPoint: PointReader = readPoint32): Rect {
  const { x, y } = readPoint(reader);
  const { x: width, y: height } = readPoint(reader);
  return { x, y, width, height };
}

export function readMatrix(reader: ByteReader): Matrix {
  const [a, b, c, d, e, f] = readArray(reader, 6, readFloat);
  return { a, b, c, d, e, f };
}

export function readColorRef(reader: ByteReader): Color {
  const bytes = reader.readBytes(4);
  if (bytes[3] === PALETTE_INDEX_MARKER) throw new ImageFormatError(`color is the logical palette entry ${bytes[0]}`);
  return createColor(bytes[0], bytes[1], bytes[2]);
}
