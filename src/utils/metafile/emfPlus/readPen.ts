import type { ByteReader } from '../../binary/ByteReader';
import type { Stroke } from '../../graphics/displayList';
import { getMeanScale } from '../../graphics/matrix';
import { DASH_PATTERNS } from '../patterns';
import type { Playback } from '../Playback';
import { readArray, readFloat, readMatrix } from '../readValues';
import { readBrush } from './readBrush';
import { VERSION_BYTES } from './readGeometry';
import type { Brush } from './brushData';
import { UnsupportedFeatureError } from './UnsupportedFeatureError';

export interface Pen extends Pick<Stroke, 'width' | 'cap' | 'join' | 'miterLimit'> {
  brush: Brush;
  /** The UnitType of `width`. */
  unit: number;
  /** In line widths. */
  dashPattern?: number[];
}

/** The PenData flags ([MS-EMFPLUS] 2.1.2.7). Each announces a field, and the fields follow in this order. */
const PEN_FLAGS = {
  transform: 0x1,
  startCap: 0x2,
  endCap: 0x4,
  join: 0x8,
  miterLimit: 0x10,
  lineStyle: 0x20,
  dashCap: 0x40,
  dashOffset: 0x80,
  dashLengths: 0x100,
  alignment: 0x200,
  compoundLine: 0x400,
  customCaps: 0x800 | 0x1000,
};
/** Flat, square, round and triangle. The other caps are markers such as arrowheads. */
const LINE_CAPS: (Stroke['cap'] | undefined)[] = ['butt', 'square', 'round', 'round'];
const LINE_JOINS: (Stroke['join'] | undefined)[] = ['miter', 'bevel', 'round'];

export async function readPen(reader: ByteReader, playback: Playback): Promise<Pen> {
  // A type field, which is always 0, follows the version.
  const flags = reader.skip(VERSION_BYTES + 4).readUint32();
  const readOptionalField = (flag: number): number => (flags & flag ? reader.readUint32() : 0);
  const readLength = (): number => Math.abs(readFloat(reader));

  const unit = reader.readUint32();
  const width = readLength() * (flags & PEN_FLAGS.transform ? getMeanScale(readMatrix(reader)) : 1);
  const cap = LINE_CAPS[readOptionalField(PEN_FLAGS.startCap)];
  const endCap = LINE_CAPS[readOptionalField(PEN_FLAGS.endCap)];
  if (!cap || !endCap || flags & PEN_FLAGS.customCaps) throw new UnsupportedFeatureError('line end marker');
  if (flags & PEN_FLAGS.compoundLine) throw new UnsupportedFeatureError('compound line');

  const join = LINE_JOINS[readOptionalField(PEN_FLAGS.join)] ?? 'miter';
  const miterLimit = flags & PEN_FLAGS.miterLimit ? Math.max(1, readLength()) : undefined;
  const lineStyle = readOptionalField(PEN_FLAGS.lineStyle);
  readOptionalField(PEN_FLAGS.dashCap);
  readOptionalField(PEN_FLAGS.dashOffset);
  const dashPattern =
    flags & PEN_FLAGS.dashLengths ? readArray(reader, reader.readUint32(), readLength) : DASH_PATTERNS[lineStyle];
  readOptionalField(PEN_FLAGS.alignment);
  return { unit, width, cap, join, miterLimit, dashPattern, brush: await readBrush(reader, playback) };
}
