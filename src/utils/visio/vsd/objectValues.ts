import { ByteReader } from '../../binary/ByteReader';
import type { Cell } from '../model/shapeSheet';
import { readFiniteNumber } from './damage';
import { UNIT_NAMES_BY_CODE } from './units';

export type CurveEncoding = 'polyline' | 'nurbs';

// A value that does not fit in its cell is stored as an object, which starts with its class id.
const CLASS_ID_LENGTH = 16;
// A polyline point is x and y. A NURBS control point adds its knot and its weight.
const NUMBERS_PER_POINT: Record<CurveEncoding, number> = { polyline: 2, nurbs: 4 };
const AREA_UNIT_NAMES = ['AC', 'HA'];

/** Returns the arguments of the `POLYLINE` or `NURBS` function whose result is the object `bytes`. */
export function readCurveArguments(encoding: CurveEncoding, bytes: Uint8Array): number[] {
  const reader = new ByteReader(bytes).skip(CLASS_ID_LENGTH);
  const lastKnotAndDegree = encoding === 'nurbs' ? [readFiniteNumber(reader), reader.readUint16()] : [];
  const xType = reader.readUint8();
  const yType = reader.readUint8();
  const numbers = [...lastKnotAndDegree, xType, yType];
  const numberCount = reader.readUint32() * NUMBERS_PER_POINT[encoding];
  for (let index = 0; index < numberCount; index++) numbers.push(readFiniteNumber(reader));
  return numbers;
}

export function formatCurve(encoding: CurveEncoding, curveArguments: number[]): Cell {
  return { value: `${encoding.toUpperCase()}(${curveArguments.join(',')})` };
}

/** Reads an area or a volume, in square or cubic inches, with a display unit such as `FT^2`. */
export function readMultidimensionalValue(reader: ByteReader): Cell {
  const value = readFiniteNumber(reader.skip(CLASS_ID_LENGTH));
  const unitName = UNIT_NAMES_BY_CODE[reader.readUint8()] ?? 'IN';
  return { value, unit: AREA_UNIT_NAMES.includes(unitName) ? unitName : `${unitName}^${reader.readUint8()}` };
}
