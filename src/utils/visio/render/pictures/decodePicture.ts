import { createImageDisplayList, type DisplayList } from '../../../graphics/displayList';
import type { Size } from '../../../graphics/geometry';
import type { Matrix } from '../../../graphics/matrix';
import type { RenderWarning } from '../../../graphics/RenderWarning';
import { decodeBitmap, transcodeImage } from '../../../images/decodeBitmap';
import { detectPictureFormat } from '../../../images/detectPictureFormat';
import { MAX_EMBEDDED_LONG_SIDE_PX, type EncodedImage } from '../../../images/ImageProcessor';
import { getPlaybackSize, validateMatrix } from '../../../metafile/coordinates';
import type { ResolvedCells } from '../../inheritance/ResolvedShape';
import type { ForeignData } from '../../model/shapeSheet';
import type { RenderContext } from '../RenderContext';
import { getBitmapOpacity, getOmittedFilterWarnings, getToneCurve } from './bitmapAdjustments';
import { PictureCache } from './PictureCache';

export interface Picture {
  displayList: DisplayList;
  warnings: RenderWarning[];
  /** Whether other shapes with this picture get the same items. */
  hasSharedItems?: boolean;
}

/** About 600 dpi. */
const SVG_PIXELS_PER_POINT = 8;

const previewCache = new PictureCache<Uint8Array>();
const bitmapCache = new PictureCache<EncodedImage>();
const metafileCache = new PictureCache<Picture>();

function loadOlePreview(bytes: Uint8Array): Promise<Uint8Array> {
  return previewCache.getOrCreate(bytes, '', async () =>
    (await import('./extractOlePreview')).extractOlePreview(bytes),
  );
}

/** Visio applies the cells of the Image Properties section to bitmaps only. */
async function loadBitmap(bytes: Uint8Array, cells: ResolvedCells, context: RenderContext): Promise<Picture> {
  const originalImage = await bitmapCache.getOrCreate(bytes, '', () => decodeBitmap(bytes, context));
  const toneCurve = getToneCurve(cells);
  const adjustImage = (): Promise<EncodedImage> => transcodeImage(originalImage.bytes, context, { toneCurve });
  const image = toneCurve ? await bitmapCache.getOrCreate(bytes, toneCurve.join(), adjustImage) : originalImage;

  return {
    displayList: createImageDisplayList(image, getBitmapOpacity(cells)),
    warnings: getOmittedFilterWarnings(cells),
  };
}

/** Lucidchart stores its icons as SVG files. */
async function rasterizeSvg(bytes: Uint8Array, { width, height }: Size, context: RenderContext): Promise<Uint8Array> {
  const maxLongSidePx = Math.min(Math.ceil(SVG_PIXELS_PER_POINT * Math.max(width, height)), MAX_EMBEDDED_LONG_SIDE_PX);
  const image = await bitmapCache.getOrCreate(bytes, `${maxLongSidePx}`, () =>
    transcodeImage(bytes, context, { maxLongSidePx }),
  );
  return image.bytes;
}

function loadMetafile(bytes: Uint8Array, size: Size, context: RenderContext): Promise<Picture> {
  return metafileCache.getOrCreate(bytes, `${size.width} ${size.height}`, async () => {
    const { playMetafile } = await import('../../../metafile/playMetafile');
    const warningsByDetail = new Map<string, RenderWarning>();
    const addWarning = (warning: RenderWarning): void => void warningsByDetail.set(warning.detail, warning);
    const { items } = await playMetafile(bytes, size, { ...context, addWarning });
    return { displayList: { ...size, items }, warnings: Array.from(warningsByDetail.values()), hasSharedItems: true };
  });
}

/** `placement` maps the unit square to the picture's frame on the page. */
export async function decodePicture(
  foreignData: ForeignData,
  { cells, placement }: { cells: ResolvedCells; placement: Matrix },
  context: RenderContext,
): Promise<Picture> {
  validateMatrix(placement);
  const storedBytes = await foreignData.loadBytes(context.timeSlicer);
  const ownBytes = detectPictureFormat(storedBytes) === 'ole' ? await loadOlePreview(storedBytes) : storedBytes;
  const bytes = await context.pictureInterner.internBytes(ownBytes, context.timeSlicer);
  const format = detectPictureFormat(bytes);
  if (format === 'emf' || format === 'wmf') return loadMetafile(bytes, getPlaybackSize(placement), context);
  if (format === 'svg')
    return loadBitmap(await rasterizeSvg(bytes, getPlaybackSize(placement), context), cells, context);
  if (format !== undefined || foreignData.type !== 'Ink') return loadBitmap(bytes, cells, context);
  const { decodeInk } = await import('../../../images/ink/decodeInk');
  return { displayList: await decodeInk(bytes, context.timeSlicer), warnings: [] };
}
