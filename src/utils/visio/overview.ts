// Visio shows the shapes around a page on screen, but does not print them. Where they are much of the drawing, the
// screen shows an overview: the whole drawing, scaled down to the page's size, with the printed area outlined.

import { createSolidPaint, type DisplayItem, type Stroke } from '../graphics/displayList';
import {
  clamp,
  getArea,
  getFitScale,
  getRectCenter,
  inflateRect,
  intersectRects,
  uniteRects,
  type Rect,
} from '../graphics/geometry';
import { transformRect, type Matrix } from '../graphics/matrix';
import { createRectPath } from '../graphics/path';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import type { RenderedPage } from './Diagram';
import type { ResolvedShape } from './inheritance/ResolvedShape';
import type { Page } from './model/VisioDocument';
import { getPageRect, getPageTransform } from './render/pageSize';
import { isShapeOmitted } from './render/placement';
import { getShapeBounds } from './render/shapeTransform';

// Fewer shapes than this beside a page are spares that the author set aside.
const MIN_OUTSIDE_SHAPE_COUNT = 10;
const MIN_OUTSIDE_SHAPE_SHARE = 0.25;
// Spares do not lie across the edge, so a few cropped texts or pictures show that the drawing has outgrown its page.
const SUFFICIENT_CROPPED_SHAPE_COUNT = 3;
const MIN_CROPPED_AREA_SHARE = 0.1;
/** The viewer's largest zoom restores the original size. */
const MIN_SCALE = 1 / 32;
const MARGIN_PT = 36;
const PRINTED_AREA_STROKE: Stroke = {
  paint: createSolidPaint(0x808080),
  width: 0.5,
  cap: 'butt',
  join: 'miter',
  dashLengths: [3, 2],
};

/** Returns the transform from the page's points to the overview's, or undefined when the page needs no overview. */
export async function getOverviewTransform(
  page: Page,
  shapes: readonly ResolvedShape[],
  timeSlicer: TimeSlicer,
): Promise<Matrix | undefined> {
  const pageRect = getPageRect(page);
  const drawingToPage = getPageTransform(page);
  const boxes: Rect[] = [];
  let croppedCount = 0;
  for (const shape of shapes) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    if (isShapeOmitted(shape, 'screen')) continue;
    const box = getShapeBounds(shape, drawingToPage);
    boxes.push(box);
    if (isCropped(box, pageRect) && containsTextOrPicture(shape)) croppedCount++;
  }
  const outsideCount = boxes.filter(box => !isOnPage(box, pageRect)).length;
  const significantCount = MIN_OUTSIDE_SHAPE_SHARE * boxes.length;
  const needsOverview =
    outsideCount >= Math.max(MIN_OUTSIDE_SHAPE_COUNT, significantCount) ||
    croppedCount >= clamp(significantCount, 1, SUFFICIENT_CROPPED_SHAPE_COUNT);
  if (!needsOverview) return undefined;

  const drawingRect = inflateRect(uniteRects([pageRect, ...boxes]), MARGIN_PT);
  const scale = getFitScale(drawingRect, pageRect);
  if (scale < MIN_SCALE) return undefined;
  const { x, y } = getRectCenter(drawingRect);
  return { a: scale, b: 0, c: 0, d: scale, e: pageRect.width / 2 - scale * x, f: pageRect.height / 2 - scale * y };
}

function isCropped(box: Rect, pageRect: Rect): boolean {
  const overlap = intersectRects(box, pageRect);
  return overlap !== undefined && getArea(overlap) < (1 - MIN_CROPPED_AREA_SHARE) * getArea(box);
}

function containsTextOrPicture({ text, foreignData, children }: ResolvedShape): boolean {
  const hasText = text.some(token => token.type === 'text' && token.text.trim() !== '');
  return hasText || foreignData !== undefined || children.some(containsTextOrPicture);
}

export function isOnPage(bounds: Rect, pageRect: Rect): boolean {
  // A horizontal or vertical line has no area of its own.
  return intersectRects(inflateRect(bounds, 1), pageRect) !== undefined;
}

export function createOverview({ displayList, links, warnings }: RenderedPage, transform: Matrix): RenderedPage {
  const { width, height } = displayList;
  const printedArea = transformRect(transform, { x: 0, y: 0, width, height });
  const items: DisplayItem[] = [
    { type: 'group', items: displayList.items, transform },
    { type: 'path', path: createRectPath(printedArea), stroke: PRINTED_AREA_STROKE },
  ];
  const hasWarning = warnings.some(warning => warning.type === 'offPageContent');
  return {
    displayList: { width, height, items },
    links: links.map(({ rect, target }) => ({ rect: transformRect(transform, rect), target })),
    warnings: hasWarning ? warnings : [...warnings, { type: 'offPageContent', detail: 'shapes cross the page edge' }],
  };
}
