import {
  createSolidPaint,
  type DisplayItem,
  type GlyphRunItem,
  type ImageItem,
  type Paint,
  type PathItem,
  type SolidPaint,
} from '../../../graphics/displayList';
import { getGlyphOutline } from '../../../graphics/glyphTransform';
import { createTranslation, getMeanScale } from '../../../graphics/matrix';
import { transformPath } from '../../../graphics/path';
import { findImageOutline } from '../pictures/imageOutlines';

export interface SilhouetteStyle {
  paint: SolidPaint;
  /** The standard deviation of a Gaussian blur, in points. */
  blurDeviation: number;
  /** How far the silhouette extends beyond the items, in points. */
  spread: number;
  /** Called for a picture with transparent pixels, whose outline is unknown. */
  onOmittedImage(): void;
}

const MIN_BLUR_DEVIATION_PT = 0.25;
/** Opaque copies would have a sharp edge. */
const MAX_BLURRED_OPACITY = 0.9;
/** Fewer items are shorter to repeat than to store once and refer to. */
const MIN_SHARED_ITEM_COUNT = 8;
const HATCH_COVERAGE = 0.25;

/** The silhouette of a group leaves out those of its members, or nested groups would multiply the items at each level. */
const silhouettes = new WeakSet<DisplayItem[]>();

/** Returns the items of a group that draws `items` in one color, as a shadow or a glow. */
export function createSilhouette(items: readonly DisplayItem[], style: SilhouetteStyle): DisplayItem[] {
  const silhouette = createBlurredCopies(items, style);
  silhouettes.add(silhouette);
  return silhouette;
}

/** PDF has no blur, so a blurred silhouette is the sum of faint copies on a circle with the same standard deviation. */
function createBlurredCopies(items: readonly DisplayItem[], style: SilhouetteStyle): DisplayItem[] {
  const { paint, blurDeviation } = style;
  if (blurDeviation < MIN_BLUR_DEVIATION_PT) return recolorItems(items, style);
  const copyCount = blurDeviation <= 1.5 ? 4 : blurDeviation <= 4 ? 8 : 12;
  const copyOpacity = 1 - (1 - Math.min(paint.opacity, MAX_BLURRED_OPACITY)) ** (1 / copyCount);
  const copy = recolorItems(items, { ...style, paint: createSolidPaint(paint.color, copyOpacity) });
  const radius = blurDeviation * Math.SQRT2;
  return Array.from({ length: copy.length > 0 ? copyCount : 0 }, (_, index) => {
    // The quarter step gives every copy its own x and its own y, which smooths horizontal and vertical edges most.
    const angle = (2 * Math.PI * (index + 0.25)) / copyCount;
    return {
      type: 'group',
      items: copy,
      hasSharedItems: copy.length >= MIN_SHARED_ITEM_COUNT,
      transform: createTranslation(radius * Math.cos(angle), radius * Math.sin(angle)),
    };
  });
}

function recolorItems(items: readonly DisplayItem[], style: SilhouetteStyle): DisplayItem[] {
  return items.flatMap((item): DisplayItem[] => {
    if (item.type === 'path') return [recolorPath(item, style)];
    if (item.type === 'glyphRun') return [recolorPath(convertGlyphsToPath(item), style)];
    if (item.type === 'image') return recolorImage(item, style);
    if (silhouettes.has(item.items)) return [];
    const { transform, clip, opacity } = item;
    const scale = transform ? getMeanScale(transform) || 1 : 1;
    const children = recolorItems(item.items, scale === 1 ? style : { ...style, spread: style.spread / scale });
    return transform || clip || opacity !== undefined
      ? [{ type: 'group', items: children, transform, clip, opacity }]
      : children;
  });
}

function recolorPath(item: PathItem, { paint, spread }: SilhouetteStyle): PathItem {
  const { fill, stroke } = item;
  const recoloredItem = {
    ...item,
    fill: fill && recolorPaint(fill, paint),
    stroke: stroke && { ...stroke, paint: recolorPaint(stroke.paint, paint) },
  };
  if (spread > 0)
    recoloredItem.stroke = { paint, width: (stroke?.width ?? 0) + 2 * spread, cap: 'round', join: 'round' };
  return recoloredItem;
}

function recolorImage({ image, transform, opacity }: ImageItem, style: SilhouetteStyle): DisplayItem[] {
  const outline = findImageOutline(image);
  if (!outline) {
    style.onOmittedImage();
    return [];
  }
  const path = transformPath(transform, outline);
  return [recolorPath({ type: 'path', path, fill: createSolidPaint(style.paint.color, opacity) }, style)];
}

/** Outlines keep the copy out of the PDF's searchable text. */
function convertGlyphsToPath(run: GlyphRunItem): PathItem {
  const path = run.glyphs.flatMap(glyph => getGlyphOutline(run, glyph));
  return { type: 'path', path, fill: run.fill };
}

/** A silhouette is as transparent as the paint that casts it. */
function recolorPaint(original: Paint, { color, opacity }: SolidPaint): Paint {
  if (original.type === 'solid') return createSolidPaint(color, opacity * original.opacity);
  if (original.type === 'pattern') return createSolidPaint(color, opacity * HATCH_COVERAGE);
  if (original.stops.every(stop => stop.opacity === 1)) return createSolidPaint(color, opacity);
  return { ...original, stops: original.stops.map(stop => ({ ...stop, color, opacity: opacity * stop.opacity })) };
}
