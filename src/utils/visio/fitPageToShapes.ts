import {
  containsPoint,
  getBoundingRect,
  getRectCorners,
  inflateRect,
  type Point,
  type Rect,
} from '../graphics/geometry';
import { IDENTITY_MATRIX, transformPoint } from '../graphics/matrix';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import { getFileProblem } from './fileProblem';
import type { DocumentResolver } from './inheritance/DocumentResolver';
import type { ResolvedShape } from './inheritance/ResolvedShape';
import { findShapeOutline } from './inspect/findShapeOutline';
import type { Page } from './model/VisioDocument';
import { getShapeBox, getShapeToPage } from './render/shapeTransform';

/** The `DrawingResizeType` of a page that grows with its shapes. */
const AUTOMATIC_RESIZE_TYPE = 1;
const MARGIN_IN = 0.5;

/**
 * Sizes a page whose writer left that to Visio, so that no shape is cut off. Dia states no page size, and Lucidchart
 * marks a page as growing automatically without growing it. Every page that Visio saved keeps its size.
 */
export async function fitPageToShapes(resolver: DocumentResolver, page: Page, timeSlicer: TimeSlicer): Promise<void> {
  const pageRect = { x: 0, y: 0, width: getNumber(page, 'PageWidth'), height: getNumber(page, 'PageHeight') };
  const hasSize = pageRect.width > 0 && pageRect.height > 0;
  const isGrowing = getNumber(page, 'DrawingResizeType') === AUTOMATIC_RESIZE_TYPE;
  if (hasSize && !(isGrowing && resolver.document.visioVersion === null)) return;

  const corners = await listShapeCorners(resolver, page, timeSlicer);
  const outsideCorners = hasSize ? corners.filter(corner => !containsPoint(pageRect, corner)) : corners;
  if (outsideCorners.length === 0) return;
  const outsideRect = inflateRect(getBoundingRect(outsideCorners), MARGIN_IN);
  resizePage(page, hasSize ? getBoundingRect([pageRect, outsideRect].flatMap(getRectCorners)) : outsideRect);
}

function getNumber(page: Page, cellName: string): number {
  return Number(page.pageSheet.cells.get(cellName)?.value);
}

async function listShapeCorners(resolver: DocumentResolver, page: Page, timeSlicer: TimeSlicer): Promise<Point[]> {
  try {
    const { shapes } = await resolver.resolvePage(page, timeSlicer);
    return shapes.filter(shape => shape.type !== 'Guide').flatMap(getShapeCorners);
  } catch (error) {
    // A damaged page fails when it is drawn, and the other pages still open.
    if (getFileProblem(error) === 'damaged') return [];
    throw error;
  }
}

/** Includes the vertices of the geometry, which Dia draws outside the shape's box. */
function getShapeCorners(shape: ResolvedShape): Point[] {
  const shapeToDrawing = getShapeToPage(shape, IDENTITY_MATRIX);
  const outline = findShapeOutline(shape, shapeToDrawing);
  const subpaths = outline ? outline.filledSubpaths.concat(outline.strokedSubpaths) : [];
  const boxCorners = getRectCorners(getShapeBox(shape)).map(corner => transformPoint(shapeToDrawing, corner));
  return boxCorners.concat(subpaths.flatMap(({ start, segments }) => [start, ...segments]));
}

/** `rect` is in the page's present drawing coordinates. */
function resizePage(page: Page, rect: Rect): void {
  page.pageSheet.cells.set('PageWidth', { value: rect.width }).set('PageHeight', { value: rect.height });
  const loadStoredContents = page.loadContents.bind(page);
  page.loadContents = async timeSlicer => {
    const contents = await loadStoredContents(timeSlicer);
    for (const { cells } of contents.shapes) {
      cells.set('PinX', { value: Number(cells.get('PinX')?.value ?? 0) - rect.x });
      cells.set('PinY', { value: Number(cells.get('PinY')?.value ?? 0) - rect.y });
    }
    return contents;
  };
}
