import { ByteReader } from '../../binary/ByteReader';
import type { Point, Rect } from '../../graphics/geometry';
import { enforceLimit } from '../../limits';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { createRectBetween } from '../coordinates';
import type { MetafileRecord } from '../Playback';
import { readCornerRect, readPoint16 } from '../readValues';
import { WMF_RECORDS } from './wmfRecordTypes';

export interface WmfFile {
  /** The picture's bounds in logical units, if the file has a placeable header. */
  bounds?: Rect;
  records: MetafileRecord[];
  isTruncated: boolean;
}

const PLACEABLE_SIGNATURE = 0x9ac6cdd7;
const PLACEABLE_BOUNDS_OFFSET = 6;
const PLACEABLE_HEADER_BYTES = 22;
const HEADER_BYTES = 18;
export const RECORD_HEADER_BYTES = 6;

export async function readWmf(bytes: Uint8Array, timeSlicer: TimeSlicer): Promise<WmfFile> {
  const reader = new ByteReader(bytes);
  const isPlaceable = reader.readUint32() === PLACEABLE_SIGNATURE;
  const bounds = isPlaceable ? readCornerRect(reader.seek(PLACEABLE_BOUNDS_OFFSET), readPoint16) : undefined;
  const headerOffset = isPlaceable ? PLACEABLE_HEADER_BYTES : 0;
  // GDI+ pads the placeable header by one word, which moves the header's own size from its second word to its third.
  const paddingBytes = reader.seek(headerOffset + 4).readUint16() === HEADER_BYTES / 2 ? 2 : 0;
  reader.seek(headerOffset + paddingBytes + HEADER_BYTES);

  const records: MetafileRecord[] = [];
  while (reader.remainingBytes >= RECORD_HEADER_BYTES) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    const { offset, remainingBytes } = reader;
    const byteCount = 2 * reader.readUint32();
    const type = reader.readUint16();
    if (type === WMF_RECORDS.endOfFile) break;
    if (byteCount < RECORD_HEADER_BYTES || byteCount > remainingBytes) return { bounds, records, isTruncated: true };
    reader.seek(offset + byteCount);
    records.push({ type, fileBytes: bytes, offset, byteCount });
    enforceLimit('metafileRecords', records.length);
  }
  return { bounds, records, isTruncated: false };
}

// Most records store the parameters of their GDI call in reverse order.

export function readReversedPoint(reader: ByteReader): Point {
  const y = reader.readInt16();
  return { x: reader.readInt16(), y };
}

export function readReversedCornerRect(reader: ByteReader): Rect {
  const end = readReversedPoint(reader);
  return createRectBetween(readReversedPoint(reader), end);
}

export function readReversedSizedRect(reader: ByteReader): Rect {
  const { x: width, y: height } = readReversedPoint(reader);
  return { ...readReversedPoint(reader), width, height };
}
