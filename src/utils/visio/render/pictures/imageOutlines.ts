import { unzlibSync } from 'fflate';
import { UNIT_SQUARE } from '../../../graphics/displayBounds';
import type { DisplayItem } from '../../../graphics/displayList';
import { createScale } from '../../../graphics/matrix';
import { createRectPath, transformPath, type Path } from '../../../graphics/path';
import type { BitmapContext } from '../../../images/BitmapContext';
import { ImageFormatError } from '../../../images/ImageFormatError';
import type { EncodedImage } from '../../../images/ImageProcessor';
import { processPicture } from '../../../images/processPicture';
import { readPngInfo } from '../../../images/readPngInfo';
import { RegionOutline } from '../../../metafile/RegionOutline';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';

/** Hermes traces this many pixels within one time slice. */
const TRACED_LONG_SIDE_PX = 160;
/** At this scale, `RegionOutline` smooths the steps of single pixels. */
const SMOOTHING_TRANSFORM = createScale(0.1, 0.1);
const MIN_OPAQUE_ALPHA = 128;

const outlinesByImage = new WeakMap<EncodedImage, Path>();

/** Returns the outline of the pixels that are more opaque than transparent, in the unit square. */
async function traceOpaquePixels(image: EncodedImage, context: BitmapContext): Promise<Path> {
  const options = { maxLongSidePx: TRACED_LONG_SIDE_PX, isGrayscale: true, signal: context.timeSlicer.signal };
  const { width, height, alphaBytes } = await processPicture(context, () =>
    context.imageProcessor.extractSamples(image.bytes, options),
  );
  if (!alphaBytes) return createRectPath(UNIT_SQUARE);

  const alphaSamples = unzlibSync(alphaBytes);
  const outline = new RegionOutline(SMOOTHING_TRANSFORM);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const left = x;
      while (x < width && alphaSamples[y * width + x] >= MIN_OPAQUE_ALPHA) x++;
      if (x > left) outline.addRect(left, y, x, y + 1);
    }
  }
  return transformPath(createScale(1 / width, 1 / height), outline.finishPath());
}

function containsPicture(shape: ResolvedShape): boolean {
  return shape.foreignData !== undefined || shape.children.some(containsPicture);
}

/** Whether the shape has a shadow or glow that can follow the outline of a picture. */
export function needsImageOutlines(shape: ResolvedShape): boolean {
  if (shape.foreignData === undefined && shape.children.length === 0) return false;
  return (shape.getBoolean('ShdwPattern') || shape.getNumber('GlowSize', 0) > 0) && containsPicture(shape);
}

/** Returns the opaque part in the unit square. That of an image with transparency needs `traceImageOutlines` first. */
export function findImageOutline(image: EncodedImage): Path | undefined {
  const hasTransparency = image.mimeType === 'image/png' && readPngInfo(image.bytes).hasTransparency;
  return hasTransparency ? outlinesByImage.get(image) : createRectPath(UNIT_SQUARE);
}

function listImages(items: readonly DisplayItem[]): EncodedImage[] {
  return items.flatMap(item =>
    item.type === 'group' ? listImages(item.items) : item.type === 'image' ? item.image : [],
  );
}

export async function traceImageOutlines(items: readonly DisplayItem[], context: BitmapContext): Promise<void> {
  for (const image of listImages(items)) {
    try {
      if (!findImageOutline(image)) outlinesByImage.set(image, await traceOpaquePixels(image, context));
    } catch (error) {
      // An image with damaged pixels has no outline, so its effect is omitted with a warning.
      if (!(error instanceof ImageFormatError)) throw error;
    }
  }
}
