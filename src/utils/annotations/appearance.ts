import { createSolidPaint, type DisplayItem, type DisplayList } from '../graphics/displayList';
import { getBoundingRect, getDistance, getFitScale, inflateRect, type Point, type Rect } from '../graphics/geometry';
import { createEllipsePath, createPolylinePath, createRectPath, type Path } from '../graphics/path';
import { hasStroke, type AnnotationDraft } from './Annotation';
import { parseAnnotationColor } from './annotationColors';
import { smoothInk } from './smoothInk';

const ARROWHEAD_LENGTH_PER_STROKE_WIDTH = 6;
const ARROWHEAD_HALF_ANGLE = Math.PI / 6.5;
/** react-native-svg has no multiply blend, so even a highlight at full opacity has to let the page show through. */
const MAX_HIGHLIGHT_ALPHA = 0.6;

/** Returns one barb's end, the tip and the other barb's end. */
function getArrowheadPoints([start, tip]: Point[], strokeWidth: number): Point[] {
  const length = Math.min(strokeWidth * ARROWHEAD_LENGTH_PER_STROKE_WIDTH, getDistance(start, tip) / 2);
  const shaftAngle = Math.atan2(start.y - tip.y, start.x - tip.x);
  const getBarbEnd = (angle: number): Point => ({
    x: tip.x + length * Math.cos(angle),
    y: tip.y + length * Math.sin(angle),
  });
  return [getBarbEnd(shaftAngle - ARROWHEAD_HALF_ANGLE), tip, getBarbEnd(shaftAngle + ARROWHEAD_HALF_ANGLE)];
}

function createStrokePath({ type, rect, points, strokeWidth }: AnnotationDraft): Path {
  if (!points) return type === 'oval' ? createEllipsePath(rect) : createRectPath(rect);
  if (type === 'ink') return [{ type: 'move', ...points[0] }, ...smoothInk(points)];
  const arrowhead = type === 'arrow' ? getArrowheadPoints(points, strokeWidth) : [];
  return [...createPolylinePath(points), ...createPolylinePath(arrowhead)];
}

export function getPaintAlpha({ type, opacity }: AnnotationDraft): number {
  return type === 'highlight' ? opacity * MAX_HIGHLIGHT_ALPHA : opacity;
}

/** Returns a rectangle that contains all that the annotation paints. */
export function getAppearanceBounds({ type, rect, points, strokeWidth }: AnnotationDraft): Rect {
  if (!hasStroke(type)) return rect;
  const isArrow = type === 'arrow' && points !== null;
  const pathBounds = isArrow ? getBoundingRect([...points, ...getArrowheadPoints(points, strokeWidth)]) : rect;
  return inflateRect(pathBounds, strokeWidth);
}

/**
 * Returns how `annotation` looks, in the displayed page's coordinates. The screen, appearance streams and flattened
 * pages all draw this. A note, stamp or image shows its `artwork`, and nothing without it.
 */
export function buildAppearance(annotation: AnnotationDraft, artwork?: DisplayList): DisplayItem[] {
  const { type, rect, strokeWidth: width } = annotation;
  const opacity = getPaintAlpha(annotation);
  const paint = createSolidPaint(parseAnnotationColor(annotation.color), opacity);
  if (hasStroke(type)) {
    return [
      { type: 'path', path: createStrokePath(annotation), stroke: { paint, width, cap: 'round', join: 'round' } },
    ];
  }
  if (type === 'highlight') {
    return [
      { type: 'group', blendMode: 'multiply', items: [{ type: 'path', path: createRectPath(rect), fill: paint }] },
    ];
  }
  if (!artwork) return [];
  const scale = getFitScale(artwork, rect);
  const transform = { a: scale, b: 0, c: 0, d: scale, e: rect.x, f: rect.y };
  return [{ type: 'group', transform, opacity, items: artwork.items, hasSharedItems: true }];
}
