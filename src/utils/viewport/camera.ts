// A worklet captures the functions that it calls when it is defined, so each one here follows those that it uses.
import { clamp, type Point } from '../graphics/geometry';
import type { PageTransform } from './pageTransform';
import { roundToPixel, type PageFrame, type ViewportLayout } from './viewportLayout';

const STANDARD_MAX_ZOOM = 32;
/** In dp per point. A wall-sized page zooms beyond `STANDARD_MAX_ZOOM`, until its small print is legible. */
const SMALL_PRINT_SCALE = 4;
/** In dp per point. A tile is scaled by the inverse, and Android ignores a transform of less than 1/316. */
const MAX_SCALE = 256;
/** Zooms whose ratio is this close to 1 count as equal. */
export const ZOOM_TOLERANCE = 0.001;

/** Maps the layout to the screen: screen = layout × zoom + offset. Pages are fitted at zoom 1. */
export type Camera = { zoom: number; offsetX: number; offsetY: number };

export interface Range {
  min: number;
  max: number;
}

export interface PageRange {
  firstIndex: number;
  lastIndex: number;
}

export function isFitted(camera: Camera): boolean {
  'worklet';
  return Math.abs(camera.zoom - 1) < ZOOM_TOLERANCE;
}

export function clampPageIndex(layout: ViewportLayout, pageIndex: number): number {
  'worklet';
  return clamp(pageIndex, 0, layout.frames.length - 1);
}

export function getPageFrame(layout: ViewportLayout, pageIndex: number): PageFrame {
  'worklet';
  return layout.frames[clampPageIndex(layout, pageIndex)];
}

export function getPageTransform(layout: ViewportLayout, camera: Camera, pageIndex: number): PageTransform {
  'worklet';
  const frame = getPageFrame(layout, pageIndex);
  return {
    x: frame.x * camera.zoom + camera.offsetX,
    y: frame.y * camera.zoom + camera.offsetY,
    scale: frame.scale * camera.zoom,
  };
}

/** Returns the page under `screenPoint`, or the nearest one. */
export function findPageIndex(layout: ViewportLayout, camera: Camera, screenPoint: Point): number {
  'worklet';
  const isPaged = layout.mode === 'paged';
  const coordinate = (isPaged ? screenPoint.x - camera.offsetX : screenPoint.y - camera.offsetY) / camera.zoom;
  let lowIndex = 0;
  let highIndex = layout.frames.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const frame = layout.frames[middleIndex];
    const nextFrame = layout.frames[middleIndex + 1];
    const gapCenter = (isPaged ? frame.x + frame.width + nextFrame.x : frame.y + frame.height + nextFrame.y) / 2;
    if (coordinate < gapCenter) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

export function getVisiblePageRange(layout: ViewportLayout, camera: Camera): PageRange {
  'worklet';
  const { width, height } = layout.size;
  let firstIndex = findPageIndex(layout, camera, { x: 0, y: 0 });
  let lastIndex = findPageIndex(layout, camera, { x: width, y: height });
  const isOffscreen = (pageIndex: number): boolean => {
    const { x, y } = getPageTransform(layout, camera, pageIndex);
    const frame = layout.frames[pageIndex];
    return x >= width || y >= height || x + frame.width * camera.zoom <= 0 || y + frame.height * camera.zoom <= 0;
  };
  if (firstIndex < lastIndex && isOffscreen(firstIndex)) firstIndex += 1;
  if (firstIndex < lastIndex && isOffscreen(lastIndex)) lastIndex -= 1;
  return { firstIndex, lastIndex };
}

export function getZoomRange(layout: ViewportLayout, pageIndex: number): Range {
  'worklet';
  const { scale } = getPageFrame(layout, pageIndex);
  const max = clamp(STANDARD_MAX_ZOOM, SMALL_PRINT_SCALE / scale, MAX_SCALE / scale);
  return { min: layout.minZoom, max: Math.max(1, max) };
}

/** Returns the offsets on one axis at which the content rests. In a paged layout the content is one page. */
export function getOffsetRange(layout: ViewportLayout, pageIndex: number, zoom: number, axis: 'x' | 'y'): Range {
  'worklet';
  const { contentArea, clearArea } = layout;
  const isColumn = layout.mode === 'continuous' && layout.frames.length > 1;
  const content = isColumn ? layout.bounds : getPageFrame(layout, pageIndex);
  const side = axis === 'x' ? 'width' : 'height';
  const contentStart = content[axis] * zoom;
  const contentLength = content[side] * zoom;

  const freeLength = contentArea[side] - contentLength;
  const centeringLength = isColumn && axis === 'y' ? 0 : Math.max(0, freeLength) / 2;
  const max = contentArea[axis] + centeringLength - contentStart;
  const min = max + Math.min(0, freeLength);
  // Any part of the content can also be moved out from under a sheet or panel.
  return {
    min: Math.min(min, clearArea[axis] + clearArea[side] - contentStart - contentLength),
    max: Math.max(max, clearArea[axis] - contentStart),
  };
}

/** Returns the page at the center, or toward the top or bottom as the scroll position nears that end. */
export function findCurrentPageIndex(layout: ViewportLayout, camera: Camera): number {
  'worklet';
  const { x, y, width, height } = layout.contentArea;
  const { min, max } = getOffsetRange(layout, 0, camera.zoom, 'y');
  const rampLength = Math.max(1, Math.min(height, max - min) / 2);
  const startFraction = clamp((max - camera.offsetY) / rampLength, 0, 1);
  const endFraction = max > min ? 1 - clamp((camera.offsetY - min) / rampLength, 0, 1) : 0;
  return findPageIndex(layout, camera, { x: x + width / 2, y: y + (height * (startFraction + endFraction)) / 2 });
}

/** Changes the zoom and keeps the content under `focalPoint` there. */
export function zoomAroundPoint(camera: Camera, zoom: number, focalPoint: Point): Camera {
  'worklet';
  const factor = zoom / camera.zoom;
  return {
    zoom,
    offsetX: focalPoint.x - (focalPoint.x - camera.offsetX) * factor,
    offsetY: focalPoint.y - (focalPoint.y - camera.offsetY) * factor,
  };
}

/** Moves the offsets into their ranges and onto whole pixels, where page images are not resampled. */
export function clampOffsets(layout: ViewportLayout, pageIndex: number, camera: Camera): Camera {
  'worklet';
  const rangeX = getOffsetRange(layout, pageIndex, camera.zoom, 'x');
  const rangeY = getOffsetRange(layout, pageIndex, camera.zoom, 'y');
  return {
    zoom: camera.zoom,
    offsetX: roundToPixel(clamp(camera.offsetX, rangeX.min, rangeX.max), layout.pixelRatio),
    offsetY: roundToPixel(clamp(camera.offsetY, rangeY.min, rangeY.max), layout.pixelRatio),
  };
}
