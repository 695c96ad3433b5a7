import { BLACK, WHITE, type Color } from '../../graphics/color';
import { DEFAULT_MITER_LIMIT } from '../../graphics/displayBounds';
import type { Point } from '../../graphics/geometry';
import { IDENTITY_MATRIX, type Matrix } from '../../graphics/matrix';
import { NO_CLIP, type Clip } from '../clip';
import { BLACK_PEN, SYSTEM_FONT, WHITE_BRUSH, type Brush, type Font, type Pen } from './gdiObjects';
import { MAP_MODES, type Mapping } from './Mapping';

export const OPAQUE_BACKGROUND_MODE = 2;
export const FILL_MODES = { alternate: 1, winding: 2 };
/** The members of the BinaryRasterOperation enumeration that drawings use ([MS-WMF] 2.1.1.2). */
export const PEN_OPERATIONS = { black: 1, xor: 7, and: 9, none: 11, copy: 13, or: 15, white: 16 };

/** What GDI saves and restores. A change replaces a value and never modifies it. */
export interface GdiState {
  mapping: Mapping;
  /** Maps logical coordinates to output coordinates. It follows from `mapping`. */
  transform: Matrix;
  clip: Clip;
  /** A second clip, which the clipping records cannot widen. */
  metaClip: Clip;
  pen: Pen;
  brush: Brush;
  font: Font;
  position: Point;
  textColor: Color;
  textAlignment: number;
  backgroundColor: Color;
  backgroundMode: number;
  fillMode: number;
  penOperation: number;
  miterLimit: number;
  isArcClockwise: boolean;
}

export function createInitialState(deviceToOutput: Matrix, pixelsPerMillimeter: Point): GdiState {
  const origin = { x: 0, y: 0 };
  const unitExtent = { x: 1, y: 1 };
  return {
    mapping: {
      worldTransform: IDENTITY_MATRIX,
      mapMode: MAP_MODES.text,
      windowOrigin: origin,
      windowExtent: unitExtent,
      viewportOrigin: origin,
      viewportExtent: unitExtent,
      pixelsPerMillimeter,
    },
    transform: deviceToOutput,
    clip: NO_CLIP,
    metaClip: NO_CLIP,
    pen: BLACK_PEN,
    brush: WHITE_BRUSH,
    font: SYSTEM_FONT,
    position: origin,
    textColor: BLACK,
    textAlignment: 0,
    backgroundColor: WHITE,
    backgroundMode: OPAQUE_BACKGROUND_MODE,
    fillMode: FILL_MODES.alternate,
    penOperation: PEN_OPERATIONS.copy,
    miterLimit: DEFAULT_MITER_LIMIT,
    isArcClockwise: false,
  };
}
