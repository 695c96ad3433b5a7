// The record types are literals from [MS-WMF].
import { packDib, type DibParts } from './bitmaps';
import { encodeColorRef, encodeInt16s, encodeInt32s, joinAligned } from './littleEndian';

function buildWmfRecord(type: number, ...parts: Uint8Array[]) {
  const body = joinAligned(parts, 2);
  return Buffer.concat([encodeInt32s(3 + body.length / 2), encodeInt16s(type), body]);
}

export function buildWmf(...records: Uint8Array[]) {
  return Buffer.concat([encodeInt16s(1, 9, 0x300, 0, 0, 0, 0, 0, 0), ...records, buildWmfRecord(0)]);
}

/** The placeable header declares bounds of 100 by 100 logical units. */
export function buildPlaceableWmf(...records: Uint8Array[]) {
  return Buffer.concat([encodeInt32s(0x9ac6cdd7), encodeInt16s(0, 0, 0, 100, 100, 96, 0, 0, 0), buildWmf(...records)]);
}

/** The builder takes the parameters in the order of the GDI call, and stores them in reverse. */
function defineReversedRecord(type: number) {
  return (...values: number[]) => buildWmfRecord(type, encodeInt16s(...values.reverse()));
}

export const wmf = {
  paintRegion: defineReversedRecord(0x012b),
  selectObject: defineReversedRecord(0x012d),
  setTextAlignment: defineReversedRecord(0x012e),
  deleteObject: defineReversedRecord(0x01f0),
  setWindowOrigin: defineReversedRecord(0x020b),
  setWindowExtent: defineReversedRecord(0x020c),
  intersectClipRect: defineReversedRecord(0x0416),
  drawRectangle: defineReversedRecord(0x041b),
  drawPie: defineReversedRecord(0x081a),
  drawPolygon: (...coordinates: number[]) =>
    buildWmfRecord(0x0324, encodeInt16s(coordinates.length / 2, ...coordinates)),

  createPalette: () => buildWmfRecord(0x00f7, encodeInt16s(0x300, 0)),
  createBrush: (color: number) => buildWmfRecord(0x02fc, encodeInt16s(0), encodeColorRef(color), encodeInt16s(0)),
  createFont: (charset: number) =>
    buildWmfRecord(
      0x02fb,
      encodeInt16s(-10, 0, 0, 0, 400),
      Buffer.of(0, 0, 0, charset, 0, 0, 0, 0),
      Buffer.from('Arial\0'),
    ),
  /** Each scan is its top, bottom, left and right. */
  createRegion: (scans: number[][]) =>
    buildWmfRecord(
      0x06ff,
      encodeInt16s(0, 6, 0, 0, 0, scans.length, 2, 0, 0, 0, 0),
      ...scans.map(scan => encodeInt16s(2, ...scan, 2)),
    ),

  drawText: (bytes: number[], x: number, y: number, advances: number[] = []) =>
    buildWmfRecord(
      0x0a32,
      encodeInt16s(y, x, bytes.length, 0),
      joinAligned([Buffer.from(bytes)], 2),
      encodeInt16s(...advances),
    ),
  /** Stretches a bitmap of `size` by `size` pixels over 100 by 100 units. */
  drawBitmap: (dib: DibParts, size: number) =>
    buildWmfRecord(0x0b41, encodeInt32s(0xcc0020), encodeInt16s(size, size, 0, 0, 100, 100, 0, 0), packDib(dib)),
  embedEmf: (bytes: Uint8Array) =>
    buildWmfRecord(
      0x0626,
      encodeInt16s(15, 34 + bytes.length),
      Buffer.from('WMFC'),
      encodeInt32s(1, 0x10000),
      encodeInt16s(0),
      encodeInt32s(0, 1, bytes.length, 0, bytes.length),
      bytes,
    ),
};
