import { clamp, getBoundingRect, getFitScale, type Point, type Rect, type Size } from '../graphics/geometry';
import { createTranslation, transformPoint, transformRect, type Matrix } from '../graphics/matrix';
import type { AnnotationGeometry } from './Annotation';

export function createPointsGeometry(points: Point[]): AnnotationGeometry {
  return { rect: getBoundingRect(points), points };
}

export function transformGeometry(matrix: Matrix, { rect, points }: AnnotationGeometry): AnnotationGeometry {
  return { rect: transformRect(matrix, rect), points: points && points.map(point => transformPoint(matrix, point)) };
}

/** Returns the transform that maps `source` onto `target`. A side of length 0 is not scaled. */
export function getRectMapping(source: Rect, target: Rect): Matrix {
  const a = source.width === 0 ? 1 : target.width / source.width;
  const d = source.height === 0 ? 1 : target.height / source.height;
  return { a, b: 0, c: 0, d, e: target.x - source.x * a, f: target.y - source.y * d };
}

export function clampPointToPage({ x, y }: Point, pageSize: Size): Point {
  'worklet';
  return { x: clamp(x, 0, pageSize.width), y: clamp(y, 0, pageSize.height) };
}

/** Moves `rect` onto the page. One that is larger than the page shrinks, and keeps its proportions. */
export function fitRectInPage(rect: Rect, pageSize: Size): Rect {
  const scale = Math.min(1, getFitScale(rect, pageSize));
  const width = rect.width * scale;
  const height = rect.height * scale;
  return { x: clamp(rect.x, 0, pageSize.width - width), y: clamp(rect.y, 0, pageSize.height - height), width, height };
}

/** Returns the rectangle of `size` that is as close to `center` as the page allows. */
export function centerRectInPage(center: Point, { width, height }: Size, pageSize: Size): Rect {
  return fitRectInPage({ x: center.x - width / 2, y: center.y - height / 2, width, height }, pageSize);
}

/** Moves `geometry` by `offset`, and stops at the edges of the page. */
export function moveGeometry(geometry: AnnotationGeometry, offset: Point, pageSize: Size): AnnotationGeometry {
  const { x, y, width, height } = geometry.rect;
  const translation = createTranslation(
    clamp(offset.x, -x, pageSize.width - width - x),
    clamp(offset.y, -y, pageSize.height - height - y),
  );
  return transformGeometry(translation, geometry);
}
