import type { ByteReader } from '../../binary/ByteReader';
import { createSolidPaint, type Paint, type PathItem, type SolidPaint } from '../../graphics/displayList';
import { IDENTITY_MATRIX, type Matrix } from '../../graphics/matrix';
import type { Path } from '../../graphics/path';
import { readMatrix } from '../readValues';

/** `transform` maps the brush's coordinates to output coordinates. */
export interface Brush {
  getPaint(outputPath: Path, transform: Matrix): Paint;
  /** Present when a paint only approximates the brush. Returns the items that draw all of it. */
  getItems?(transform: Matrix): PathItem[];
}

/** The BrushData flags ([MS-EMFPLUS] 2.1.2.1). */
export const BRUSH_FLAGS = {
  path: 0x1,
  transform: 0x2,
  presetColors: 0x4,
  blendFactors: 0x8 | 0x10,
  focusScales: 0x40,
};

export function createConstantBrush(paint: Paint): Brush {
  return { getPaint: () => paint };
}

export function readColor(reader: ByteReader): SolidPaint {
  const argb = reader.readUint32();
  return createSolidPaint(argb & 0xffffff, (argb >>> 24) / 255);
}

export function readBrushTransform(reader: ByteReader, flags: number): Matrix {
  return flags & BRUSH_FLAGS.transform ? readMatrix(reader) : IDENTITY_MATRIX;
}
