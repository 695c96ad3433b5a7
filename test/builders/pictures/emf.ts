// The record types are literals from [MS-EMF], so that a wrong constant in the player fails a test.
import type { DibParts } from './bitmaps';
import { encodeColorRef, encodeFloat32s, encodeInt16s, encodeInt32s, joinAligned } from './littleEndian';

export const NO_BOUNDS = encodeInt32s(0, 0, 0, 0);

export function buildEmfRecord(type: number, ...parts: Uint8Array[]) {
  const body = joinAligned(parts, 4);
  return Buffer.concat([encodeInt32s(type, 8 + body.length), body]);
}

/** The frame is 100 by 100 device pixels. */
export function buildEmf(...records: (Uint8Array | Uint8Array[])[]) {
  const frame = encodeInt32s(0, 0, 9900, 9900);
  const deviceSize = encodeInt32s(1000, 1000, 1000, 1000);
  const header = buildEmfRecord(1, NO_BOUNDS, frame, Buffer.from(' EMF'), Buffer.alloc(28), deviceSize);
  return Buffer.concat([header, ...records.flat(), buildEmfRecord(14, encodeInt32s(0, 16, 20))]);
}

function defineIntegerRecord(type: number) {
  return (...values: number[]) => buildEmfRecord(type, encodeInt32s(...values));
}

function definePointRecord(type: number) {
  return (...coordinates: number[]) =>
    buildEmfRecord(type, NO_BOUNDS, encodeInt32s(coordinates.length / 2), encodeInt16s(...coordinates));
}

function encodeBitmapReference({ info, pixels }: DibParts, offset: number) {
  return encodeInt32s(offset, info.length, offset + info.length, pixels.length);
}

function getWholeRect({ info }: DibParts) {
  return [0, 0, info.readInt32LE(4), info.readInt32LE(8)];
}

const selectObject = defineIntegerRecord(37);

export const emf = {
  setWindowExtent: defineIntegerRecord(9),
  setWindowOrigin: defineIntegerRecord(10),
  setViewportExtent: defineIntegerRecord(11),
  setMapMode: defineIntegerRecord(17),
  setBackgroundMode: defineIntegerRecord(18),
  setFillMode: defineIntegerRecord(19),
  setPenOperation: defineIntegerRecord(20),
  setTextAlignment: defineIntegerRecord(22),
  moveTo: defineIntegerRecord(27),
  excludeClipRect: defineIntegerRecord(29),
  intersectClipRect: defineIntegerRecord(30),
  saveState: defineIntegerRecord(33),
  restoreState: defineIntegerRecord(34),
  drawEllipse: defineIntegerRecord(42),
  drawRectangle: defineIntegerRecord(43),
  drawPie: defineIntegerRecord(47),
  lineTo: defineIntegerRecord(54),
  beginPath: defineIntegerRecord(59),
  endPath: defineIntegerRecord(60),
  selectClipPath: defineIntegerRecord(67),
  selectClipRegion: defineIntegerRecord(75),
  drawPolygon: definePointRecord(86),
  drawBezierTo: definePointRecord(88),
  fillPath: () => buildEmfRecord(62, NO_BOUNDS),
  setWorldTransform: (...matrix: number[]) => buildEmfRecord(35, encodeFloat32s(...matrix)),

  selectBrush: (color: number, brushStyle = 0, hatchStyle = 0) => [
    buildEmfRecord(39, encodeInt32s(1, brushStyle), encodeColorRef(color), encodeInt32s(hatchStyle)),
    selectObject(1),
  ],
  selectBitmapBrush: (dib: DibParts) => [
    buildEmfRecord(94, encodeInt32s(4, 0), encodeBitmapReference(dib, 32), dib.info, dib.pixels),
    selectObject(4),
  ],
  selectPen: (color: number, width: number, penStyle = 0) => [
    buildEmfRecord(38, encodeInt32s(2, penStyle, width, 0), encodeColorRef(color)),
    selectObject(2),
  ],
  selectGeometricPen: (color: number, width: number, penStyle: number) => [
    buildEmfRecord(
      95,
      encodeInt32s(2, 0, 0, 0, 0, 0x10000 | penStyle, width, 0),
      encodeColorRef(color),
      encodeInt32s(0, 0),
    ),
    selectObject(2),
  ],
  selectFont: ({ family = 'Courier New', height = -10, escapement = 0 } = {}) => [
    buildEmfRecord(
      82,
      encodeInt32s(3, height, 0, escapement, 0, 400, 0, 0),
      joinAligned([Buffer.from(family, 'utf16le')], 64),
    ),
    selectObject(3),
  ],

  drawText: (text: string, x: number, y: number, { advance = 6, options = 0 } = {}) => {
    const textBytes = joinAligned([Buffer.from(text, 'utf16le')], 4);
    const fields = encodeInt32s(1, 0, 0, x, y, text.length, 76, options, 0, 0, 0, 0, 76 + textBytes.length);
    return buildEmfRecord(84, NO_BOUNDS, fields, textBytes, encodeInt32s(...Array(text.length).fill(advance)));
  },

  /** Stretches `sourceRect` over the whole frame. */
  drawBitmap: (dib: DibParts, rasterOperation = 0xcc0020, sourceRect = getWholeRect(dib)) =>
    buildEmfRecord(
      81,
      NO_BOUNDS,
      encodeInt32s(0, 0, ...sourceRect),
      encodeBitmapReference(dib, 80),
      encodeInt32s(0, rasterOperation, 100, 100),
      dib.info,
      dib.pixels,
    ),
  blendBitmap: (dib: DibParts) =>
    buildEmfRecord(
      114,
      NO_BOUNDS,
      encodeInt32s(0, 0, 100, 100),
      Buffer.of(0, 0, 255, 1),
      encodeInt32s(0, 0),
      encodeFloat32s(1, 0, 0, 1, 0, 0),
      encodeInt32s(0, 0),
      encodeBitmapReference(dib, 108),
      encodeInt32s(...getWholeRect(dib).slice(2)),
      dib.info,
      dib.pixels,
    ),
  /** Combines the brush with the whole frame. */
  transferBrush: (rasterOperation: number) =>
    buildEmfRecord(76, NO_BOUNDS, encodeInt32s(0, 0, 100, 100, rasterOperation), Buffer.alloc(56)),
};
