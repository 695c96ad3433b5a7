import {
  getBoundingRect,
  getRectCenter,
  getRectCorners,
  inflateRect,
  intersectRects,
  uniteRects,
  type Rect,
} from '../../utils/graphics/geometry';
import type { RectTarget } from '../../utils/viewport/viewportPosition';
import type { PageObject } from '../../utils/visio/inspect/PageIndex';
import type { LocatedObject } from './ViewedDiagram';

const READABLE_FONT_SIZE_DP = 15;
/** In font sizes. Twice this fills a phone's width while the text is still readable. */
const MAX_RADIUS_AROUND_TEXT = 12;

/** Returns an object's bounds with a margin, and with the start of a label that lies outside them. */
export function getObjectExtent({ bounds, textAnchor }: PageObject): Rect {
  if (!textAnchor) return inflateRect(bounds, 1);
  return inflateRect(getBoundingRect([...getRectCorners(bounds), textAnchor]), textAnchor.fontSize);
}

/**
 * Returns the target that shows `wordRect`, or else the start of an object's text, at a readable size, with as much of
 * the object as fits around it.
 */
export function getObjectTarget({ pageIndex, object }: LocatedObject, wordRect?: Rect): RectTarget {
  const { textAnchor } = object;
  if (!textAnchor) return { pageIndex, rect: getObjectExtent(object) };
  const { fontSize } = textAnchor;
  const focusRect = wordRect ?? getBoundingRect([textAnchor]);
  const textRect = inflateRect(getBoundingRect([getRectCenter(focusRect)]), MAX_RADIUS_AROUND_TEXT * fontSize);
  return {
    pageIndex,
    rect: intersectRects(uniteRects([getObjectExtent(object), focusRect]), textRect) ?? textRect,
    readableScale: READABLE_FONT_SIZE_DP / fontSize,
  };
}
