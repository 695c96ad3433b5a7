// The frame and handles of the selected annotation. These worklets take `scale` in dp per point.
import { clamp, containsPoint, getDistance, type Point, type Rect, type Size } from '../graphics/geometry';
import type { AnnotationDraft } from './Annotation';

const FRAME_PADDING_DP = 6;
const MENU_GAP_DP = 16;
const MENU_MARGIN_DP = 8;
const TOUCH_RADIUS_DP = 22;
/** On a small annotation the handles' touch areas overlap the body, which wins unless a handle is this much nearer. */
const BODY_BIAS = 2;

/** The part of an annotation's geometry that is copied to the UI thread. */
export interface SelectionShape {
  rect: Rect;
  /** The ends of a line or arrow, which has a handle on each and no frame. */
  endPoints: Point[] | null;
}

/** The index of a handle in `getHandlePoints`, or the annotation as a whole. */
export type DragTarget = number | 'body';

export function getSelectionShape({ type, rect, points }: AnnotationDraft): SelectionShape {
  return { rect, endPoints: type === 'line' || type === 'arrow' ? points : null };
}

function padRect({ x, y, width, height }: Rect, paddingDp: number, scale: number): Rect {
  'worklet';
  const padding = paddingDp / scale;
  return { x: x - padding, y: y - padding, width: width + 2 * padding, height: height + 2 * padding };
}

export function getFrameRect(shape: SelectionShape, scale: number): Rect {
  'worklet';
  return padRect(shape.rect, FRAME_PADDING_DP, scale);
}

/** Returns the end points, or the frame's corners in the order of `getRectCorners`. */
export function getHandlePoints(shape: SelectionShape, scale: number): Point[] {
  'worklet';
  if (shape.endPoints) return shape.endPoints;
  const { x: left, y: top, width, height } = getFrameRect(shape, scale);
  const right = left + width;
  const bottom = top + height;
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

function isOnBody({ rect, endPoints }: SelectionShape, point: Point, scale: number): boolean {
  'worklet';
  if (!containsPoint(padRect(rect, TOUCH_RADIUS_DP, scale), point)) return false;
  if (!endPoints) return true;
  const start = endPoints[0];
  const end = endPoints[1];
  const crossProduct = (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return Math.abs(crossProduct) * scale <= TOUCH_RADIUS_DP * getDistance(start, end);
}

/** Returns what a drag that starts at `point` changes, or undefined when it misses the selection. */
export function findDragTarget(shape: SelectionShape, point: Point, scale: number): DragTarget | undefined {
  'worklet';
  const { x, y, width, height } = shape.rect;
  const centerDistance = getDistance(point, { x: x + width / 2, y: y + height / 2 });
  const distances = getHandlePoints(shape, scale).map(handlePoint => getDistance(point, handlePoint));
  const handleDistance = Math.min(...distances);
  if (handleDistance * scale <= TOUCH_RADIUS_DP && handleDistance * BODY_BIAS <= centerDistance) {
    return distances.indexOf(handleDistance);
  }
  return isOnBody(shape, point, scale) ? 'body' : undefined;
}

/** Puts the menu below `frame`, or else above it, inside `area`. It leaves the area with the frame. All are in dp. */
export function getMenuPosition(frame: Rect, menuSize: Size, area: Rect): Point {
  'worklet';
  const maxX = area.x + area.width - menuSize.width - MENU_MARGIN_DP;
  const maxY = area.y + area.height - menuSize.height - MENU_MARGIN_DP;
  const yBelow = frame.y + frame.height + MENU_GAP_DP;
  const yAbove = frame.y - MENU_GAP_DP - menuSize.height;
  const x = clamp(frame.x + (frame.width - menuSize.width) / 2, area.x + MENU_MARGIN_DP, maxX);
  return {
    x: clamp(x, frame.x - menuSize.width, frame.x + frame.width),
    y: yBelow <= maxY ? yBelow : Math.max(yAbove, area.y + MENU_MARGIN_DP),
  };
}
