import type { Point, Rect } from '../graphics/geometry';

/** Where a page is on screen: its top-left corner in the viewport's dp, and its `scale` in dp per point. */
export interface PageTransform extends Point {
  scale: number;
}

export function toScreenPoint(transform: PageTransform, pagePoint: Point): Point {
  'worklet';
  return { x: transform.x + pagePoint.x * transform.scale, y: transform.y + pagePoint.y * transform.scale };
}

export function toPagePoint(transform: PageTransform, screenPoint: Point): Point {
  'worklet';
  return { x: (screenPoint.x - transform.x) / transform.scale, y: (screenPoint.y - transform.y) / transform.scale };
}

export function toScreenRect(transform: PageTransform, pageRect: Rect): Rect {
  'worklet';
  const { x, y } = toScreenPoint(transform, pageRect);
  return { x, y, width: pageRect.width * transform.scale, height: pageRect.height * transform.scale };
}
