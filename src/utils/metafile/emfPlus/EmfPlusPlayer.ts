import { ByteReader } from '../../binary/ByteReader';
import type { Matrix } from '../../graphics/matrix';
import { playRecords, warnOfOmission, type Playback } from '../Playback';
import { readPoint32 } from '../readValues';
import { DRAWING_RECORD_HANDLERS } from './drawingRecords';
import { EMF_PLUS_RECORDS } from './emfPlusRecordTypes';
import { Graphics, type EmfPlusHandlers } from './Graphics';
import { IMAGE_RECORD_HANDLERS } from './imageRecords';
import { STATE_RECORD_HANDLERS } from './stateRecords';
import { UnsupportedFeatureError } from './UnsupportedFeatureError';

interface EmfPlusRecord {
  type: number;
  flags: number;
  /** Covers the whole record, and stands at its first parameter. */
  reader: ByteReader;
}

const RECORD_HEADER_BYTES = 12;
const DUAL_FILE_FLAG = 0x1;
const RESOLUTION_OFFSET = 20;

const RECORD_HANDLERS: Partial<EmfPlusHandlers> = {
  ...STATE_RECORD_HANDLERS,
  ...DRAWING_RECORD_HANDLERS,
  ...IMAGE_RECORD_HANDLERS,
};
// GDI+ has already wrapped the text and computed the splines in the GDI copies of these records.
for (const name of ['drawString', 'drawCurve', 'drawClosedCurve', 'fillClosedCurve'] as const) {
  RECORD_HANDLERS[EMF_PLUS_RECORDS[name]] = () => {
    throw new UnsupportedFeatureError(`record ${name}`);
  };
}

function readRecord(reader: ByteReader): EmfPlusRecord | undefined {
  if (reader.remainingBytes < RECORD_HEADER_BYTES) return undefined;
  const { offset } = reader;
  const type = reader.readUint16();
  const flags = reader.readUint16();
  const byteCount = reader.readUint32();
  return { type, flags, reader: new ByteReader(reader.seek(offset).readBytes(byteCount)).seek(RECORD_HEADER_BYTES) };
}

/** Plays the EMF+ records of one EMF file, and tells when the GDI records between them have to be drawn. */
export class EmfPlusPlayer {
  /** True before the first EMF+ record, after a GetDC record and after a record that only its GDI copy can draw. */
  needsGdiRecords = true;
  private isDualFile = false;
  /** The GDI copy of a nested metafile includes that file's own EMF+ records, from its header to its end. */
  private fileDepth = 0;
  private readonly graphics: Graphics;

  constructor(
    private readonly playback: Playback,
    deviceToOutput: Matrix,
  ) {
    this.graphics = new Graphics(playback, deviceToOutput);
  }

  playRecords(bytes: Uint8Array): Promise<void> {
    const reader = new ByteReader(bytes);
    return playRecords(
      this.playback,
      () => readRecord(reader),
      record => this.playRecord(record),
    );
  }

  private playRecord({ type, flags, reader }: EmfPlusRecord): void | Promise<void> {
    if (type === EMF_PLUS_RECORDS.header) this.fileDepth++;
    const isNested = this.fileDepth > 1;
    if (type === EMF_PLUS_RECORDS.endOfFile) this.fileDepth--;
    if (isNested) return;

    this.needsGdiRecords = type === EMF_PLUS_RECORDS.getDc;
    if (type === EMF_PLUS_RECORDS.header) {
      this.isDualFile = (flags & DUAL_FILE_FLAG) !== 0;
      this.graphics.pixelsPerInch = readPoint32(reader.seek(RESOLUTION_OFFSET));
    }
    try {
      const promise = RECORD_HANDLERS[type]?.(reader, this.graphics, flags);
      if (promise) return promise.catch(error => this.fallBackToGdi(error));
    } catch (error) {
      this.fallBackToGdi(error);
    }
  }

  private fallBackToGdi(error: unknown): void {
    if (!(error instanceof UnsupportedFeatureError)) throw error;
    if (this.isDualFile) this.needsGdiRecords = true;
    else warnOfOmission(this.playback, `EMF+ ${error.message}`);
  }
}
