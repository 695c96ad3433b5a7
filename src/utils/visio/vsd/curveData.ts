import { ByteReader } from '../../binary/ByteReader';
import { VisioFormatError } from '../errors';
import type { Cell } from '../model/shapeSheet';

export type CurveEncoding = 'polyline' | 'nurbs';

// A polyline point is x and y. A NURBS control point adds its knot and its weight.
const NUMBERS_PER_POINT: Record<CurveEncoding, number> = { polyline: 2, nurbs: 4 };

/** Returns the arguments of the `POLYLINE` or `NURBS` function whose result is `bytes`. */
export function readCurveArguments(encoding: CurveEncoding, bytes: Uint8Array): number[] {
  const reader = new ByteReader(bytes);
  const lastKnotAndDegree = encoding === 'nurbs' ? [reader.readFloat64(), reader.readUint16()] : [];
  const xType = reader.readUint8();
  const yType = reader.readUint8();
  const numbers = [...lastKnotAndDegree, xType, yType];
  const numberCount = reader.readUint32() * NUMBERS_PER_POINT[encoding];
  for (let index = 0; index < numberCount; index++) numbers.push(reader.readFloat64());
  return numbers;
}

export function formatCurve(encoding: CurveEncoding, numbers: number[]): Cell {
  if (!numbers.every(Number.isFinite)) throw new VisioFormatError(`${encoding} has an argument that is not finite`);
  return { value: `${encoding.toUpperCase()}(${numbers.join(',')})` };
}
