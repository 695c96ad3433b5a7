import { containsPoint, getArea, getRectCorners, inflateRect, type Point, type Rect } from '../graphics/geometry';
import { getDistanceToPolyline, isPointInPolygon } from '../graphics/polygon';
import { hasStroke, type Annotation } from './Annotation';

const HIT_TOLERANCE_DP = 16;
/** An image or highlight never counts as nearer than this, so that a thin line across it can still be hit. */
const MIN_BACKDROP_DISTANCE_DP = 8;
const OVAL_SEGMENT_COUNT = 96;

function sampleOval({ x, y, width, height }: Rect): Point[] {
  return Array.from({ length: OVAL_SEGMENT_COUNT + 1 }, (_value, index) => {
    const angle = (2 * Math.PI * index) / OVAL_SEGMENT_COUNT;
    return { x: x + (width * (1 + Math.cos(angle))) / 2, y: y + (height * (1 + Math.sin(angle))) / 2 };
  });
}

function getOutline({ type, rect, points }: Annotation): Point[] {
  if (points) return points;
  return type === 'oval' ? sampleOval(rect) : [...getRectCorners(rect), rect];
}

/** Returns 0 where the annotation paints the page. */
function getDistanceToPaint(annotation: Annotation, point: Point): number {
  const outlineDistance = getDistanceToPolyline(point, getOutline(annotation));
  if (hasStroke(annotation.type)) return Math.max(0, outlineDistance - annotation.strokeWidth / 2);
  return containsPoint(annotation.rect, point) ? 0 : outlineDistance;
}

function findSmallestEnclosingShape(annotations: Annotation[], point: Point): Annotation | undefined {
  return annotations
    .filter(annotation => annotation.points === null && isPointInPolygon(point, getOutline(annotation)))
    .sort((a, b) => getArea(a.rect) - getArea(b.rect))[0];
}

/**
 * Returns the annotation that a tap at `point` selects: the nearest one within a finger's reach, the topmost among
 * equals, or else the oval or rectangle around the point. `annotations` are those of one page, from back to front.
 */
export function findAnnotationAt(
  annotations: readonly Annotation[],
  point: Point,
  scale: number,
): Annotation | undefined {
  const tolerance = HIT_TOLERANCE_DP / scale;
  const candidates = annotations.filter(({ rect, strokeWidth }) =>
    containsPoint(inflateRect(rect, tolerance + strokeWidth / 2), point),
  );
  let nearestAnnotation: Annotation | undefined;
  let nearestDistance = tolerance;
  for (const candidate of candidates) {
    const isBackdrop = candidate.type === 'image' || candidate.type === 'highlight';
    const distance = Math.max(getDistanceToPaint(candidate, point), isBackdrop ? MIN_BACKDROP_DISTANCE_DP / scale : 0);
    if (distance > nearestDistance) continue;
    nearestAnnotation = candidate;
    nearestDistance = distance;
  }
  return nearestAnnotation ?? findSmallestEnclosingShape(candidates, point);
}
