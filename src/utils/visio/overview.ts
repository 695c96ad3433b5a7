// Visio shows the shapes around a page on screen, but does not print them. Where they are much of the drawing, the
// screen shows an overview: the whole drawing, scaled down to the page's size, with the printed area outlined.

import { createSolidPaint, type DisplayItem, type Stroke } from '../graphics/displayList';
import { getFitScale, getRectCenter, inflateRect, intersectRects, uniteRects, type Rect } from '../graphics/geometry';
import { transformRect, type Matrix } from '../graphics/matrix';
import { createRectPath } from '../graphics/path';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import type { RenderedPage } from './Diagram';
import type { ResolvedShape } from './inheritance/ResolvedShape';
import type { Page } from './model/VisioDocument';
import { getPageRect, getPageTransform } from './render/pageSize';
import { isShapeOmitted } from './render/placement';
import { getShapeBox, getShapeToPage } from './render/shapeTransform';

// Fewer shapes than this beside a page are spares that the author set aside.
const MIN_OUTSIDE_SHAPE_COUNT = 10;
const MIN_OUTSIDE_SHAPE_SHARE = 0.25;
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
  for (const shape of shapes) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    if (isShapeOmitted(shape, 'screen')) continue;
    boxes.push(transformRect(getShapeToPage(shape, drawingToPage), getShapeBox(shape)));
  }
  const outsideCount = boxes.filter(box => !isOnPage(box, pageRect)).length;
  if (outsideCount < Math.max(MIN_OUTSIDE_SHAPE_COUNT, MIN_OUTSIDE_SHAPE_SHARE * boxes.length)) return undefined;

  const drawingRect = inflateRect(uniteRects([pageRect, ...boxes]), MARGIN_PT);
  const scale = getFitScale(drawingRect, pageRect);
  if (scale < MIN_SCALE) return undefined;
  const { x, y } = getRectCenter(drawingRect);
  return { a: scale, b: 0, c: 0, d: scale, e: pageRect.width / 2 - scale * x, f: pageRect.height / 2 - scale * y };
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
  return {
    displayList: { width, height, items },
    links: links.map(({ rect, target }) => ({ rect: transformRect(transform, rect), target })),
    warnings,
  };
}
