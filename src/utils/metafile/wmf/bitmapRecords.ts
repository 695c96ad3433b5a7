import type { ByteReader } from '../../binary/ByteReader';
import { readDib, type Dib } from '../../images/dib';
import type { DeviceContext } from '../gdi/DeviceContext';
import { checkColorUsage, createDibSource, drawScanLines, transferBits } from '../gdi/drawBitmap';
import type { RecordHandlers } from '../Playback';
import { readReversedPoint, readReversedSizedRect, RECORD_HEADER_BYTES } from './readWmf';
import { WMF_RECORDS } from './wmfRecordTypes';

const RESERVED_BYTES = 2;

function readTrailingDib(reader: ByteReader): Dib {
  return readDib(reader.readBytes(reader.remainingBytes));
}

/** The high byte of a record's type is the number of 16-bit parameters that it has without a bitmap. */
function hasBitmap({ bytes }: ByteReader): boolean {
  return bytes.length > RECORD_HEADER_BYTES + 2 * bytes[RECORD_HEADER_BYTES - 1];
}

function transferBlock(reader: ByteReader, device: DeviceContext, isStretched: boolean): void {
  const operationCode = reader.readUint32();
  const sourceArea = isStretched ? readReversedSizedRect(reader) : readReversedPoint(reader);
  const target = readReversedSizedRect(reader.skip(hasBitmap(reader) ? 0 : RESERVED_BYTES));
  const source = hasBitmap(reader) ? { dib: readTrailingDib(reader), rect: { ...target, ...sourceArea } } : undefined;
  transferBits(device, target, operationCode, source);
}

/** The colors of a device-dependent bitmap are those of a device that the file does not describe. */
function transferDeviceBlock(reader: ByteReader, device: DeviceContext, isStretched: boolean): void {
  if (hasBitmap(reader)) device.warnOfOmission('device-dependent bitmap');
  else transferBlock(reader, device, isStretched);
}

export const BITMAP_RECORD_HANDLERS: RecordHandlers<DeviceContext> = {
  [WMF_RECORDS.patBlt]: (reader, device) => {
    const operationCode = reader.readUint32();
    transferBits(device, readReversedSizedRect(reader), operationCode);
  },
  [WMF_RECORDS.bitBlt]: (reader, device) => transferDeviceBlock(reader, device, false),
  [WMF_RECORDS.stretchBlt]: (reader, device) => transferDeviceBlock(reader, device, true),
  [WMF_RECORDS.dibBitBlt]: (reader, device) => transferBlock(reader, device, false),
  [WMF_RECORDS.dibStretchBlt]: (reader, device) => transferBlock(reader, device, true),
  [WMF_RECORDS.stretchDib]: (reader, device) => {
    const operationCode = reader.readUint32();
    checkColorUsage(device, reader.readUint16());
    const sourceRect = readReversedSizedRect(reader);
    const target = readReversedSizedRect(reader);
    transferBits(device, target, operationCode, createDibSource(readTrailingDib(reader), sourceRect));
  },
  [WMF_RECORDS.setDibToDev]: (reader, device) => {
    checkColorUsage(device, reader.readUint16());
    const rowCount = reader.readUint16();
    const startRowIndex = reader.readUint16();
    const sourceOrigin = readReversedPoint(reader);
    const { x, y, width, height } = readReversedSizedRect(reader);
    const rect = { ...sourceOrigin, width, height };
    drawScanLines(device, { x, y }, { dib: readTrailingDib(reader), rect, startRowIndex, rowCount });
  },
};
