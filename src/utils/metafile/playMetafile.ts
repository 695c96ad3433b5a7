import { inflateRect, type Rect, type Size } from '../graphics/geometry';
import { createRectPath } from '../graphics/path';
import { detectPictureFormat } from '../images/detectPictureFormat';
import { ImageFormatError } from '../images/ImageFormatError';
import { enforceLimit } from '../limits';
import { composeOperations } from './composeOperations';
import { playEmf } from './emf/playEmf';
import { HAIRLINE_WIDTH_PT, type MetafileContext, type MetafileDrawing, type Playback } from './Playback';
import { extractEmbeddedEmf } from './wmf/extractEmbeddedEmf';
import { playWmf } from './wmf/playWmf';
import { readWmf } from './wmf/readWmf';

/** Each copy and paste between programs can wrap a metafile in another. */
const MAX_NESTING_DEPTH = 8;
/** Each playback counts as this many records, because setting it up costs far more than a record. */
const RECORDS_PER_PLAYBACK = 100;

/** Returns the `pixelFrame` of `MetafileDrawing`. */
async function collectOperations(bytes: Uint8Array, playback: Playback): Promise<Rect | undefined> {
  if (detectPictureFormat(bytes) === 'emf') return playEmf(bytes, playback);
  const wmfFile = await readWmf(bytes, playback.context.timeSlicer);
  const emfBytes = extractEmbeddedEmf(wmfFile);
  await (emfBytes ? playEmf(emfBytes, playback) : playWmf(wmfFile, playback));
  return wmfFile.bounds;
}

/** Converts an EMF or WMF file to display items whose frame is the rectangle from (0, 0) to `outputSize`. */
export async function playMetafile(
  bytes: Uint8Array,
  outputSize: Size,
  context: MetafileContext,
  nestingDepth: number = 0,
  playedTotals: Playback['playedTotals'] = { recordCount: 0, byteCount: 0 },
): Promise<MetafileDrawing> {
  if (nestingDepth > MAX_NESTING_DEPTH) throw new ImageFormatError(`metafile has nestingDepth ${nestingDepth}`);
  playedTotals.recordCount += RECORDS_PER_PLAYBACK;
  playedTotals.byteCount += bytes.length;
  enforceLimit('inflatedPartBytes', playedTotals.byteCount);
  const playback: Playback = {
    context,
    outputSize,
    operations: [],
    brushTiles: [],
    playedTotals,
    playNestedMetafile: (nestedBytes, nestedSize) =>
      playMetafile(nestedBytes, nestedSize, context, nestingDepth + 1, playedTotals),
  };
  const pixelFrame = await collectOperations(bytes, playback);
  const items = await composeOperations(playback);
  const path = createRectPath(inflateRect({ x: 0, y: 0, ...outputSize }, HAIRLINE_WIDTH_PT));
  return {
    items: items.length === 0 ? [] : [{ type: 'group', items, clip: { path, fillRule: 'nonzero' } }],
    pixelFrame,
  };
}
