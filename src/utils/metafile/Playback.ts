import { ByteReader, OutOfBoundsError } from '../binary/ByteReader';
import type { Color } from '../graphics/color';
import type { DisplayItem, DisplayList } from '../graphics/displayList';
import type { Rect, Size } from '../graphics/geometry';
import type { Matrix } from '../graphics/matrix';
import type { RenderWarning } from '../graphics/RenderWarning';
import type { BitmapContext } from '../images/BitmapContext';
import type { Dib } from '../images/dib';
import { ImageFormatError } from '../images/ImageFormatError';
import { enforceLimit } from '../limits';
import type { FontLibrary } from '../text/FontLibrary';
import type { Clip } from './clip';

export interface MetafileContext extends BitmapContext {
  fontLibrary: FontLibrary;
  addWarning(warning: RenderWarning): void;
}

/** The bitwise operation that combines an operation's pixels with those already drawn. */
export type MixMode = 'copy' | 'and' | 'or' | 'xor';

export interface ItemOperation {
  type: 'item';
  item: DisplayItem;
  opacity?: number;
  mixMode: MixMode;
  clip: Clip;
}

export interface BitmapOperation {
  type: 'bitmap';
  dib: Dib;
  /** As in `ImageItem`. */
  transform: Matrix;
  opacity?: number;
  hasPremultipliedAlpha?: boolean;
  transparentColor?: Color;
  mixMode: MixMode;
  clip: Clip;
}

/** One drawing call, in output coordinates. */
export type DrawOperation = ItemOperation | BitmapOperation;

/** The state that the record handlers of one metafile share. */
export interface Playback {
  context: MetafileContext;
  /** The size that the metafile's frame is scaled to, in points. */
  outputSize: Size;
  operations: DrawOperation[];
  /** The tiles of the bitmap brushes. They stay empty until `composeOperations` encodes their bitmaps. */
  brushTiles: { dib: Dib; tile: DisplayList }[];
  /** Shared with the nested metafiles, which count each time that they are drawn. */
  playedTotals: { recordCount: number; byteCount: number };
  playNestedMetafile(bytes: Uint8Array, outputSize: Size): Promise<MetafileDrawing>;
}

export interface MetafileDrawing {
  items: DisplayItem[];
  /** The frame in the pixels by which GDI+ crops the metafile. A WMF file without a placeable header has none. */
  pixelFrame?: Rect;
}

/** A record gets its reader only when it is played, because many are skipped. */
export interface MetafileRecord {
  type: number;
  fileBytes: Uint8Array;
  offset: number;
  byteCount: number;
}

/** A handler returns a promise only when it has to wait, so that most records allocate none. */
export type RecordHandlers<Target> = Record<number, (reader: ByteReader, target: Target) => void | Promise<void>>;

/** The width of a line that is one pixel wide on every device. */
export const HAIRLINE_WIDTH_PT = 0.25;
/** Windows draws no line thinner than a pixel, so the lines of a picture that is scaled down must stay visible. */
export const MIN_LINE_WIDTH_PT = 0.1;

/** The reader covers the whole record, and stands at `startOffset` in it. */
export function createRecordReader({ fileBytes, offset, byteCount }: MetafileRecord, startOffset: number): ByteReader {
  return new ByteReader(fileBytes.subarray(offset, offset + byteCount)).seek(startOffset);
}

export function warnOfOmission({ context }: Playback, feature: string): void {
  context.addWarning({ type: 'undrawableImage', detail: `${feature} is not supported` });
}

export function isDamageError(error: unknown): error is Error {
  return error instanceof OutOfBoundsError || error instanceof ImageFormatError;
}

/** Turns an error that damaged data causes into a warning, and rethrows any other. */
export function containDamage({ context }: Playback, error: unknown): void {
  if (!isDamageError(error)) throw error;
  context.addWarning({ type: 'undrawableImage', detail: `metafile record is damaged: ${error.message}` });
}

/** Plays the records that `readRecord` returns until it returns undefined. A damaged record is skipped. */
export async function playRecords<Entry>(
  playback: Playback,
  readRecord: () => Entry | undefined,
  playRecord: (record: Entry) => void | Promise<void>,
): Promise<void> {
  const { timeSlicer } = playback.context;
  for (;;) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    let record: Entry | undefined;
    try {
      record = readRecord();
      const promise = record === undefined ? undefined : playRecord(record);
      if (promise) await promise;
    } catch (error) {
      containDamage(playback, error);
    }
    if (record === undefined) return;
    enforceLimit('metafileRecords', ++playback.playedTotals.recordCount);
  }
}
