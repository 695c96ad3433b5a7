import { ByteReader } from '../../binary/ByteReader';
import type { Point, Rect } from '../../graphics/geometry';
import { MILLIMETERS_PER_INCH, SCREEN_PIXELS_PER_INCH } from '../../graphics/units';
import { ImageFormatError } from '../../images/ImageFormatError';
import { enforceLimit } from '../../limits';
import { mapRect } from '../coordinates';
import { EmfPlusPlayer } from '../emfPlus/EmfPlusPlayer';
import { DeviceContext } from '../gdi/DeviceContext';
import { createRecordReader, playRecords, type MetafileRecord, type Playback, type RecordHandlers } from '../Playback';
import { readCornerRect, readPoint32 } from '../readValues';
import { BITMAP_RECORD_HANDLERS } from './bitmapRecords';
import { DRAWING_RECORD_HANDLERS } from './drawingRecords';
import { EMF_RECORDS } from './emfRecordTypes';
import { OBJECT_RECORD_HANDLERS } from './objectRecords';
import { STATE_RECORD_HANDLERS } from './stateRecords';
import { TEXT_RECORD_HANDLERS } from './textRecords';

const RECORD_HEADER_BYTES = 8;
/** The size of a comment's data and the identifier of its format. */
const COMMENT_HEADER_BYTES = 8;
const EMF_PLUS_IDENTIFIER = 0x2b464d45;
const DEVICE_SIZE_OFFSET = 72;
const FRAME_UNITS_PER_MILLIMETER = 100;
const SCREEN_PIXELS_PER_MILLIMETER = SCREEN_PIXELS_PER_INCH / MILLIMETERS_PER_INCH;

const RECORD_HANDLERS: Partial<RecordHandlers<DeviceContext>> = {
  ...STATE_RECORD_HANDLERS,
  ...OBJECT_RECORD_HANDLERS,
  ...DRAWING_RECORD_HANDLERS,
  ...BITMAP_RECORD_HANDLERS,
  ...TEXT_RECORD_HANDLERS,
};
for (const name of ['extFloodFill', 'widenPath', 'frameRgn', 'invertRgn', 'maskBlt', 'plgBlt'] as const) {
  RECORD_HANDLERS[EMF_RECORDS[name]] = (_reader, device) => device.warnOfOmission(`EMF record ${name}`);
}

/** Some writers leave the size of the reference device 0. */
function getResolution(pixelCount: number, millimeters: number): number {
  return pixelCount > 0 && millimeters > 0 ? pixelCount / millimeters : SCREEN_PIXELS_PER_MILLIMETER;
}

function readHeader(bytes: Uint8Array): { pixelFrame: Rect; pixelsPerMillimeter: Point } {
  const reader = new ByteReader(bytes).seek(RECORD_HEADER_BYTES);
  const bounds = readCornerRect(reader);
  const frame = readCornerRect(reader);
  const devicePixels = readPoint32(reader.seek(DEVICE_SIZE_OFFSET));
  const deviceMillimeters = readPoint32(reader);
  const pixelsPerMillimeter = {
    x: getResolution(devicePixels.x, deviceMillimeters.x),
    y: getResolution(devicePixels.y, deviceMillimeters.y),
  };

  const scaleX = pixelsPerMillimeter.x / FRAME_UNITS_PER_MILLIMETER;
  const scaleY = pixelsPerMillimeter.y / FRAME_UNITS_PER_MILLIMETER;
  const scaledFrame = {
    x: frame.x * scaleX,
    y: frame.y * scaleY,
    width: frame.width * scaleX,
    height: frame.height * scaleY,
  };
  const { x, y, width, height } = frame.width === 0 && frame.height === 0 ? bounds : scaledFrame;
  // Both rectangles include their last row and column of pixels.
  return { pixelFrame: { x, y, width: width + 1, height: height + 1 }, pixelsPerMillimeter };
}

function readRecord(reader: ByteReader): MetafileRecord | undefined {
  if (reader.remainingBytes === 0) return undefined;
  const { offset } = reader;
  const type = reader.readUint32();
  if (type === EMF_RECORDS.endOfFile) return undefined;
  const byteCount = reader.readUint32();
  if (byteCount < RECORD_HEADER_BYTES)
    throw new ImageFormatError(`byteCount ${byteCount} at offset ${offset} is too small`);
  reader.skip(byteCount - RECORD_HEADER_BYTES);
  return { type, fileBytes: reader.bytes, offset, byteCount };
}

/** Returns the EMF+ records that a comment record holds, or undefined for any other record. */
function getEmfPlusRecords(record: MetafileRecord): Uint8Array | undefined {
  if (record.type !== EMF_RECORDS.comment || record.byteCount < RECORD_HEADER_BYTES + COMMENT_HEADER_BYTES)
    return undefined;
  const reader = createRecordReader(record, RECORD_HEADER_BYTES);
  return reader.skip(4).readUint32() === EMF_PLUS_IDENTIFIER ? reader.readBytes(reader.remainingBytes) : undefined;
}

/** Much faster than playing, so that a file over the limit is refused at once. */
function enforceRecordLimit(bytes: Uint8Array): void {
  const reader = new ByteReader(bytes);
  for (let offset = 0, recordCount = 1; offset + RECORD_HEADER_BYTES <= bytes.length; recordCount++) {
    const byteCount = reader.seek(offset + 4).readUint32();
    if (byteCount < RECORD_HEADER_BYTES) return;
    enforceLimit('metafileRecords', recordCount);
    offset += byteCount;
  }
}

function startsWithEmfPlus(bytes: Uint8Array): boolean {
  const reader = new ByteReader(bytes);
  const secondRecord = readRecord(reader) && readRecord(reader);
  return secondRecord !== undefined && getEmfPlusRecords(secondRecord) !== undefined;
}

/**
 * Plays an EMF file, and returns its frame in device pixels.
 *
 * A dual file follows each EMF+ drawing record with a coarser copy in GDI records. The copies are skipped, except
 * where the EMF+ player asks for them. The GDI records skipped until then still set up the state for those.
 */
export async function playEmf(bytes: Uint8Array, playback: Playback): Promise<Rect> {
  enforceRecordLimit(bytes);
  const { pixelFrame, pixelsPerMillimeter } = readHeader(bytes);
  const deviceToOutput = mapRect(pixelFrame, { x: 0, y: 0, ...playback.outputSize });
  const device = new DeviceContext(playback, deviceToOutput, pixelsPerMillimeter);
  const emfPlusPlayer = new EmfPlusPlayer(playback, deviceToOutput);
  const skippedRecords: MetafileRecord[] = [];

  const playGdiRecord = (record: MetafileRecord): void | Promise<void> =>
    RECORD_HANDLERS[record.type]?.(createRecordReader(record, RECORD_HEADER_BYTES), device);
  const playEmfPlusRecords = async (recordBytes: Uint8Array): Promise<void> => {
    await emfPlusPlayer.playRecords(recordBytes);
    if (!emfPlusPlayer.needsGdiRecords) return;
    const records = skippedRecords.splice(0).reverse();
    device.isOutputEnabled = false;
    await playRecords(playback, () => records.pop(), playGdiRecord);
    device.isOutputEnabled = true;
  };

  // EMF+ records that start later than the second record belong to a file that was played into this one.
  const usesEmfPlus = startsWithEmfPlus(bytes);
  const reader = new ByteReader(bytes);
  await playRecords(
    playback,
    () => readRecord(reader),
    record => {
      const emfPlusBytes = usesEmfPlus ? getEmfPlusRecords(record) : undefined;
      if (emfPlusBytes) return playEmfPlusRecords(emfPlusBytes);
      if (emfPlusPlayer.needsGdiRecords) return playGdiRecord(record);
      skippedRecords.push(record);
    },
  );
  return pixelFrame;
}
