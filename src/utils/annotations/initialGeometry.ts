// The geometry of new annotations. `scale` is the zoom in dp per point, so a size in dp is legible on any page.
import { clamp, getBoundingRect, getRectCenter, type Point, type Size } from '../graphics/geometry';
import type { AnnotationGeometry, DrawingType } from './Annotation';
import { centerRectInPage, clampPointToPage, createPointsGeometry, moveGeometry } from './annotationGeometry';
import { MAX_STROKE_WIDTH, MIN_STROKE_WIDTH, STROKE_WIDTH_STEP } from './annotationLimits';

/** A drag along a line of text has no height, and still has to cover that line. */
const MIN_DRAWN_SIDE_DP = 14;
export const INITIAL_NOTE_SIZE_DP: Size = { width: 24, height: 24 };
const DUPLICATE_OFFSET_DP = 16;
/** A stroke width holds while the zoom is within this factor of the zoom at which it was chosen. */
const STROKE_ZOOM_TOLERANCE = 2;

export interface PageZoom {
  pageSize: Size;
  scale: number;
}

export interface StrokeWidthChoice {
  strokeWidth: number;
  /** The zoom at which `strokeWidth` was chosen. */
  referenceScale: number;
}

/** Returns the chosen width, adapted so that it neither vanishes on a fitted plan nor covers a magnified detail. */
export function getLegibleStrokeWidth({ strokeWidth, referenceScale }: StrokeWidthChoice, scale: number): number {
  'worklet';
  const nearestScale = clamp(scale, referenceScale / STROKE_ZOOM_TOLERANCE, referenceScale * STROKE_ZOOM_TOLERANCE);
  const stepCount = Math.round((strokeWidth * nearestScale) / scale / STROKE_WIDTH_STEP);
  return clamp(stepCount * STROKE_WIDTH_STEP, MIN_STROKE_WIDTH, MAX_STROKE_WIDTH);
}

/** `touchPoints` are the samples of an ink stroke, and the start and end of the drag for the other types. */
export function createDrawnGeometry(
  type: DrawingType,
  touchPoints: Point[],
  { pageSize, scale }: PageZoom,
): AnnotationGeometry {
  const points = touchPoints.map(point => clampPointToPage(point, pageSize));
  if (type === 'ink' || type === 'line' || type === 'arrow') return createPointsGeometry(points);
  const bounds = getBoundingRect(points);
  const minSide = MIN_DRAWN_SIDE_DP / scale;
  const size = { width: Math.max(bounds.width, minSide), height: Math.max(bounds.height, minSide) };
  return { rect: centerRectInPage(getRectCenter(bounds), size, pageSize), points: null };
}

export function createArtworkGeometry(center: Point, sizeDp: Size, { pageSize, scale }: PageZoom): AnnotationGeometry {
  const size = { width: sizeDp.width / scale, height: sizeDp.height / scale };
  return { rect: centerRectInPage(center, size, pageSize), points: null };
}

/** Offsets the copy toward the center of the page, where there is room for it. */
export function createDuplicateGeometry(
  original: AnnotationGeometry,
  { pageSize, scale }: PageZoom,
): AnnotationGeometry {
  const center = getRectCenter(original.rect);
  const distance = DUPLICATE_OFFSET_DP / scale;
  const offset = {
    x: center.x > pageSize.width / 2 ? -distance : distance,
    y: center.y > pageSize.height / 2 ? -distance : distance,
  };
  return moveGeometry(original, offset, pageSize);
}
