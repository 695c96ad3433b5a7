import { getBoundingRect, getRectCorners, type Point, type Rect } from '../../graphics/geometry';
import { transformPoint, transformRect, type Matrix } from '../../graphics/matrix';
import { flattenSubpath } from '../render/geometry/polyline';
import { getShapeBox } from '../render/shapeTransform';
import { getLengthPt, readTextBlock } from '../render/text/textBlock';
import { findShapeOutline } from './findShapeOutline';
import type { InspectedShape } from './InspectedShape';
import type { PageObject, TextAnchor } from './PageIndex';
import type { ObjectShapes } from './splitIntoObjects';

const LINES_PER_CURVE = 6;
/** The position in the text block by the value of `HorzAlign` or `VerticalAlign`. Justified text starts at 0. */
const ALIGNMENT_FACTORS: readonly (number | undefined)[] = [0, 0.5, 1];
const DEFAULT_FONT_SIZE_PT = 12;

export function getObjectGeometry(shapes: ObjectShapes): Pick<PageObject, 'outline' | 'bounds' | 'isLine'> {
  const route = findLineRoute(shapes[0]);
  const outline = (route ?? getBoxOutline(shapes)).map(roundPoint);
  return { outline, bounds: roundRect(getBoundingRect(outline)), isLine: route !== undefined };
}

export function getTextAnchor({ shape, placement }: InspectedShape): TextAnchor {
  const { blockToPage, textArea } = readTextBlock(shape, placement.shapeToPage, placement.isFlippedY);
  const factorX = ALIGNMENT_FACTORS[shape.getTextRow('Paragraph', 0).getNumber('HorzAlign', 1)] ?? 0;
  const factorY = ALIGNMENT_FACTORS[shape.getNumber('VerticalAlign', 1)] ?? 0;
  const anchor = { x: textArea.x + factorX * textArea.width, y: textArea.y + factorY * textArea.height };
  const fontSize = getLengthPt(shape.getTextRow('Character', 0), 'Size') || DEFAULT_FONT_SIZE_PT;
  return { ...roundPoint(transformPoint(blockToPage, anchor)), fontSize: roundLength(fontSize) };
}

/** `transform` scales uniformly and translates. */
export function transformObject(object: PageObject, transform: Matrix): PageObject {
  const { outline, bounds, textAnchor } = object;
  return {
    ...object,
    outline: outline.map(point => roundPoint(transformPoint(transform, point))),
    bounds: roundRect(transformRect(transform, bounds)),
    textAnchor: textAnchor && {
      ...roundPoint(transformPoint(transform, textAnchor)),
      fontSize: roundLength(textAnchor.fontSize * transform.a),
    },
  };
}

function getBoxOutline(shapes: ObjectShapes): Point[] {
  const { width, height } = getShapeBox(shapes[0].shape);
  if (width !== 0 && height !== 0) return getBoxCorners(shapes[0]);
  // A group's own box can be empty while its members have a size.
  return getRectCorners(getBoundingRect(shapes.flatMap(getBoxCorners)));
}

function getBoxCorners({ shape, placement }: InspectedShape): Point[] {
  return getRectCorners(getShapeBox(shape)).map(corner => transformPoint(placement.shapeToPage, corner));
}

/** Returns the route of a one-dimensional shape that is drawn as a line, unlike a wall or a block arrow. */
function findLineRoute({ shape, placement }: InspectedShape): Point[] | undefined {
  const outline = shape.getCell('BeginX') && findShapeOutline(shape, placement.shapeToPage);
  if (!outline || outline.filledSubpaths.length > 0) return undefined;
  const [subpath] = outline.strokedSubpaths;
  return subpath && !subpath.isClosed ? flattenSubpath(subpath, LINES_PER_CURVE) : undefined;
}

/** Keeps the stored index small. Adding 0 turns -0, which JSON cannot store, into 0. */
function roundLength(lengthPt: number): number {
  return Math.round(lengthPt * 100) / 100 + 0;
}

function roundPoint({ x, y }: Point): Point {
  return { x: roundLength(x), y: roundLength(y) };
}

function roundRect(rect: Rect): Rect {
  return { ...roundPoint(rect), width: roundLength(rect.width), height: roundLength(rect.height) };
}
