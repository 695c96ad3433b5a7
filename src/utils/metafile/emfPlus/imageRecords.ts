import type { ByteReader } from '../../binary/ByteReader';
import { UNIT_SQUARE } from '../../graphics/displayBounds';
import { containsPoint, getRectCorners, inflateRect, type Rect } from '../../graphics/geometry';
import { createScale, multiplyMatrices, type Matrix } from '../../graphics/matrix';
import { createRectPath, transformPath } from '../../graphics/path';
import type { EncodedImage } from '../../images/ImageProcessor';
import { createClip, NO_CLIP, type Clip } from '../clip';
import { getPlaybackSize, mapRect } from '../coordinates';
import { warnOfOmission } from '../Playback';
import { EMF_PLUS_RECORDS } from './emfPlusRecordTypes';
import type { EmfPlusHandlers, Graphics } from './Graphics';
import { readPoints, readRect } from './readGeometry';

const NO_ATTRIBUTES_INDEX = -1;
/** The unit of the source rectangle is always the pixel. */
const SOURCE_UNIT_BYTES = 4;

/** `source` is the part of an image to draw, in pixels, and `target` maps the unit square to where it goes. */
interface Placement {
  source: Rect;
  target: Matrix;
  /** Image attributes hold only how to fill the part of `source` outside the image ([MS-EMFPLUS] 2.2.1.5). */
  hasAttributes: boolean;
}

/** Returns where an image whose pixels cover `frame` goes as a whole, and the clip that crops it. */
function placeFrame(frame: Rect, { source, target }: Placement): { transform: Matrix; clip: Clip } {
  // Programs shift the source rectangle by half a pixel to make up for how GDI+ samples.
  const isCropped =
    Math.abs(Math.abs(source.width) - frame.width) > 1 || Math.abs(Math.abs(source.height) - frame.height) > 1;
  if (!isCropped && source.width > 0 && source.height > 0) return { transform: target, clip: NO_CLIP };
  const frameToUnitSquare = multiplyMatrices(mapRect(source, UNIT_SQUARE), mapRect(UNIT_SQUARE, frame));
  const clip = createClip(transformPath(target, createRectPath(UNIT_SQUARE)));
  return { transform: multiplyMatrices(target, frameToUnitSquare), clip };
}

function drawBitmap(graphics: Graphics, image: EncodedImage, placement: Placement): void {
  const frame = { x: 0, y: 0, width: image.width, height: image.height };
  const exceedsFrame = getRectCorners(placement.source).some(corner => !containsPoint(inflateRect(frame, 1), corner));
  if (placement.hasAttributes && exceedsFrame) warnOfOmission(graphics.playback, 'EMF+ image tiling');
  const { transform, clip } = placeFrame(frame, placement);
  graphics.addItem({ type: 'image', image, transform, opacity: 1 }, clip);
}

async function drawMetafile(graphics: Graphics, bytes: Uint8Array, placement: Placement): Promise<void> {
  const size = getPlaybackSize(placement.target);
  const { items, pixelFrame = placement.source } = await graphics.playback.playNestedMetafile(bytes, size);
  const { transform, clip } = placeFrame(pixelFrame, placement);
  graphics.addItem(
    { type: 'group', items, transform: multiplyMatrices(transform, createScale(1 / size.width, 1 / size.height)) },
    clip,
  );
}

function createImageHandler(readTarget: (reader: ByteReader, flags: number) => Matrix): EmfPlusHandlers[number] {
  return (reader, graphics, flags) => {
    const image = graphics.objects.getObject('image', flags);
    const hasAttributes = reader.readInt32() !== NO_ATTRIBUTES_INDEX;
    const source = readRect(reader.skip(SOURCE_UNIT_BYTES));
    const target = multiplyMatrices(graphics.getTransform(), readTarget(reader, flags));
    const placement = { source, target, hasAttributes };
    return image.type === 'bitmap'
      ? drawBitmap(graphics, image.bitmap, placement)
      : drawMetafile(graphics, image.bytes, placement);
  };
}

export const IMAGE_RECORD_HANDLERS: EmfPlusHandlers = {
  [EMF_PLUS_RECORDS.drawImage]: createImageHandler((reader, flags) => mapRect(UNIT_SQUARE, readRect(reader, flags))),
  [EMF_PLUS_RECORDS.drawImagePoints]: createImageHandler((reader, flags) => {
    // The number of points, which is always 3, comes first.
    const [x, y, topRightX, topRightY, bottomLeftX, bottomLeftY] = Array.from(readPoints(reader.skip(4), 3, flags));
    return { a: topRightX - x, b: topRightY - y, c: bottomLeftX - x, d: bottomLeftY - y, e: x, f: y };
  }),
};
