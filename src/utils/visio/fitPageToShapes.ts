import {
  containsPoint,
  getBoundingRect,
  getRectCorners,
  inflateRect,
  uniteRects,
  type Point,
  type Rect,
} from '../graphics/geometry';
import { IDENTITY_MATRIX, transformPoint, type Matrix } from '../graphics/matrix';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import { getFileProblem } from './fileProblem';
import type { DocumentResolver } from './inheritance/DocumentResolver';
import type { ResolvedShape } from './inheritance/ResolvedShape';
import { findShapeOutline } from './inspect/findShapeOutline';
import type { Page } from './model/VisioDocument';
import { flattenSubpath } from './render/geometry/polyline';
import { getShapeBox, getShapeToPage } from './render/shapeTransform';

/** The `DrawingResizeType` of a page that grows with its shapes. */
const AUTOMATIC_RESIZE_TYPE = 1;
const MARGIN_IN = 0.5;
const LINES_PER_CURVE = 2;

/**
 * Sizes a page whose writer left that to Visio, so that no shape is cut off. Dia states no page size, and Lucidchart
 * marks a page as growing automatically without growing it. Every page that Visio saved keeps its size.
 */
export async function fitPageToShapes(resolver: DocumentResolver, page: Page, timeSlicer: TimeSlicer): Promise<void> {
  const pageRect = { x: 0, y: 0, width: getNumber(page, 'PageWidth'), height: getNumber(page, 'PageHeight') };
  const hasSize = pageRect.width > 0 && pageRect.height > 0;
  const isGrowing = getNumber(page, 'DrawingResizeType') === AUTOMATIC_RESIZE_TYPE;
  if (hasSize && !(isGrowing && resolver.document.visioVersion === null)) return;

  const shapes = await resolveShapes(resolver, page, timeSlicer);
  const outsideRects: Rect[] = [];
  for (const shape of shapes) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    const points = getDrawnPoints(shape, IDENTITY_MATRIX).filter(point => !hasSize || !containsPoint(pageRect, point));
    if (points.length > 0) outsideRects.push(getBoundingRect(points));
  }
  if (outsideRects.length === 0) return;
  const outsideRect = inflateRect(uniteRects(outsideRects), MARGIN_IN);
  resizePage(page, shapes, hasSize ? uniteRects([pageRect, outsideRect]) : outsideRect);
}

function getNumber(page: Page, cellName: string): number {
  return Number(page.pageSheet.cells.get(cellName)?.value);
}

async function resolveShapes(
  resolver: DocumentResolver,
  page: Page,
  timeSlicer: TimeSlicer,
): Promise<readonly ResolvedShape[]> {
  try {
    return (await resolver.resolvePage(page, timeSlicer)).shapes;
  } catch (error) {
    // A page that is damaged or past a limit fails when it is drawn, and the other pages still open.
    if (getFileProblem(error) !== 'unexpectedError') return [];
    throw error;
  }
}

/** Measures the geometry itself, because exporters draw outside a shape's box, or leave most of the box empty. */
function getDrawnPoints(shape: ResolvedShape, parentToDrawing: Matrix): Point[] {
  if (shape.type === 'Guide') return [];
  const shapeToDrawing = getShapeToPage(shape, parentToDrawing);
  const outline = findShapeOutline(shape, shapeToDrawing);
  const subpaths = outline ? outline.filledSubpaths.concat(outline.strokedSubpaths) : [];
  const fillsBox = shape.foreignData !== undefined || shape.text.some(token => token.type === 'text');
  const boxCorners = fillsBox ? getRectCorners(getShapeBox(shape)) : [];
  return [
    ...subpaths.flatMap(subpath => flattenSubpath(subpath, LINES_PER_CURVE)),
    ...boxCorners.map(corner => transformPoint(shapeToDrawing, corner)),
    ...shape.children.flatMap(child => getDrawnPoints(child, shapeToDrawing)),
  ];
}

/** `rect` is in the page's present drawing coordinates. */
function resizePage(page: Page, shapes: readonly ResolvedShape[], rect: Rect): void {
  page.pageSheet.cells.set('PageWidth', { value: rect.width }).set('PageHeight', { value: rect.height });
  // A shape can inherit its pin from its master, so the resolved pins are moved.
  const pins = shapes.map(shape => ({
    x: shape.getNumber('PinX', 0) - rect.x,
    y: shape.getNumber('PinY', 0) - rect.y,
  }));
  const loadStoredContents = page.loadContents.bind(page);
  page.loadContents = async timeSlicer => {
    const contents = await loadStoredContents(timeSlicer);
    contents.shapes
      .filter(shape => !shape.isDeleted)
      .forEach(({ cells }, index) => cells.set('PinX', { value: pins[index].x }).set('PinY', { value: pins[index].y }));
    return contents;
  };
}
