import { appendAll } from '../../appendAll';
import type { Color } from '../../graphics/color';
import { createSolidPaint } from '../../graphics/displayList';
import { getRectCenter, normalizeRect, type Point, type Rect } from '../../graphics/geometry';
import { getDeterminant, transformPoint } from '../../graphics/matrix';
import { createRectPath, createRoundedRectPath, type Path } from '../../graphics/path';
import { createArcPath, type ArcClosure } from '../arcPath';
import { createClosedFigure } from '../pointPaths';
import type { Coordinates } from '../readValues';
import type { DeviceContext } from './DeviceContext';

/** The arc runs between the rays from the center of `rect` through `start` and `end`. */
export interface GdiArc {
  rect: Rect;
  start: Point;
  end: Point;
}

export function createGdiArcPath({ state }: DeviceContext, { rect, start, end }: GdiArc, closure: ArcClosure): Path {
  const center = getRectCenter(rect);
  const getDirection = ({ x, y }: Point): Point => ({ x: x - center.x, y: y - center.y });
  // The direction holds on the device, also when the window mirrors the logical coordinates.
  const isWindowMirrored = getDeterminant(state.transform) * getDeterminant(state.mapping.worldTransform) < 0;
  const arc = {
    bounds: normalizeRect(rect),
    startDirection: getDirection(start),
    endDirection: getDirection(end),
    isClockwise: state.isArcClockwise !== isWindowMirrored,
  };
  return createArcPath(arc, closure);
}

export function drawArc(device: DeviceContext, arc: GdiArc, closure: ArcClosure): void {
  device.drawPath(createGdiArcPath(device, arc, closure), closure === 'open' ? 'stroke' : 'fillAndStroke');
}

export function drawRoundedRect(device: DeviceContext, rect: Rect, cornerDiameter: Point): void {
  const bounds = normalizeRect(rect);
  const radiusX = Math.min(Math.abs(cornerDiameter.x), bounds.width) / 2;
  const radiusY = Math.min(Math.abs(cornerDiameter.y), bounds.height) / 2;
  device.drawPath(createRoundedRectPath(bounds, radiusX, radiusY), 'fillAndStroke');
}

export function drawPolygons(device: DeviceContext, polygons: Coordinates[]): void {
  const path: Path = [];
  for (const coordinates of polygons) appendAll(path, createClosedFigure(coordinates));
  device.drawPath(path, 'fillAndStroke');
}

export function drawPixel(device: DeviceContext, point: Point, color: Color): void {
  const { a: width, d: height } = device.deviceToOutput;
  const path = createRectPath({ ...transformPoint(device.state.transform, point), width, height });
  device.addItem({ type: 'path', path, fill: createSolidPaint(color) });
}
