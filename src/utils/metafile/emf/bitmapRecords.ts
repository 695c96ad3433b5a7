import type { ByteReader } from '../../binary/ByteReader';
import type { Rect } from '../../graphics/geometry';
import { transformPoint } from '../../graphics/matrix';
import { readDib, type Dib } from '../../images/dib';
import { createRectBetween } from '../coordinates';
import type { DeviceContext } from '../gdi/DeviceContext';
import {
  checkColorUsage,
  createDibSource,
  drawBitmap,
  drawScanLines,
  transferBits,
  type BitmapSource,
} from '../gdi/drawBitmap';
import type { RecordHandlers } from '../Playback';
import { readColorRef, readMatrix, readPoint32, readSizedRect } from '../readValues';
import { BOUNDS_BYTES, EMF_RECORDS } from './emfRecordTypes';

export const BITMAP_REFERENCE_BYTES = 16;
const BACKGROUND_COLOR_BYTES = 4;

function readReferencedBytes(reader: ByteReader): Uint8Array {
  const offset = reader.readUint32();
  return reader.bytes.subarray(offset, offset + reader.readUint32());
}

/** Reads the offset and size, within the record, of a bitmap's header and then of its pixels. */
export function readReferencedBitmap(reader: ByteReader): Dib | undefined {
  const infoBytes = readReferencedBytes(reader);
  const pixelBytes = readReferencedBytes(reader);
  return infoBytes.length === 0 ? undefined : readDib(infoBytes, pixelBytes);
}

/** Reads the fields that the block transfer records share. A record that does not stretch passes `unstretchedRect`. */
function readSource(reader: ByteReader, device: DeviceContext, unstretchedRect?: Rect): BitmapSource | undefined {
  const start = readPoint32(reader);
  const transform = readMatrix(reader);
  const colorUsage = reader.skip(BACKGROUND_COLOR_BYTES).readUint32();
  const dib = readReferencedBitmap(reader);
  if (dib) checkColorUsage(device, colorUsage);
  const extent = unstretchedRect ? { x: unstretchedRect.width, y: unstretchedRect.height } : readPoint32(reader);
  const end = { x: start.x + extent.x, y: start.y + extent.y };
  return dib && { dib, rect: createRectBetween(transformPoint(transform, start), transformPoint(transform, end)) };
}

function readTarget(reader: ByteReader): Rect {
  return readSizedRect(reader.skip(BOUNDS_BYTES));
}

export const BITMAP_RECORD_HANDLERS: RecordHandlers<DeviceContext> = {
  [EMF_RECORDS.bitBlt]: (reader, device) => {
    const target = readTarget(reader);
    transferBits(device, target, reader.readUint32(), readSource(reader, device, target));
  },
  [EMF_RECORDS.stretchBlt]: (reader, device) =>
    transferBits(device, readTarget(reader), reader.readUint32(), readSource(reader, device)),
  [EMF_RECORDS.alphaBlend]: (reader, device) => {
    const target = readTarget(reader);
    const [, , constantAlpha, alphaFormat] = reader.readBytes(4);
    const source = readSource(reader, device);
    if (!source) return;
    const hasPremultipliedAlpha = alphaFormat !== 0 && source.dib.bitsPerPixel === 32;
    drawBitmap(device, target, source, { mixMode: 'copy', opacity: constantAlpha / 255, hasPremultipliedAlpha });
  },
  [EMF_RECORDS.transparentBlt]: (reader, device) => {
    const target = readTarget(reader);
    const transparentColor = readColorRef(reader);
    const source = readSource(reader, device);
    if (source) drawBitmap(device, target, source, { mixMode: 'copy', transparentColor });
  },
  [EMF_RECORDS.stretchDiBits]: (reader, device) => {
    const origin = readPoint32(reader.skip(BOUNDS_BYTES));
    const sourceRect = readSizedRect(reader);
    const dib = readReferencedBitmap(reader);
    checkColorUsage(device, reader.readUint32());
    const operationCode = reader.readUint32();
    const target = { ...origin, width: reader.readInt32(), height: reader.readInt32() };
    transferBits(device, target, operationCode, dib && createDibSource(dib, sourceRect));
  },
  [EMF_RECORDS.setDiBitsToDevice]: (reader, device) => {
    const origin = readPoint32(reader.skip(BOUNDS_BYTES));
    const rect = readSizedRect(reader);
    const dib = readReferencedBitmap(reader);
    checkColorUsage(device, reader.readUint32());
    const startRowIndex = reader.readUint32();
    if (dib) drawScanLines(device, origin, { dib, rect, startRowIndex, rowCount: reader.readUint32() });
  },
};
