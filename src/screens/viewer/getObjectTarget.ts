import { getBoundingRect, getRectCorners, inflateRect, intersectRects } from '../../utils/graphics/geometry';
import type { RectTarget } from '../../utils/viewport/viewportPosition';
import type { LocatedObject } from './ViewedDiagram';

const READABLE_FONT_SIZE_DP = 15;
/** In font sizes. Twice this fills a phone's width while the text is still readable. */
const MAX_RADIUS_AROUND_TEXT = 12;

/** Returns the target that shows an object's text at a readable size, with as much of the object as fits around it. */
export function getObjectTarget({ pageIndex, object: { bounds, textAnchor } }: LocatedObject): RectTarget {
  if (!textAnchor) return { pageIndex, rect: inflateRect(bounds, 1) };
  const { fontSize } = textAnchor;
  const objectRect = inflateRect(getBoundingRect([...getRectCorners(bounds), textAnchor]), fontSize);
  const textRect = inflateRect(getBoundingRect([textAnchor]), MAX_RADIUS_AROUND_TEXT * fontSize);
  return {
    pageIndex,
    rect: intersectRects(objectRect, textRect) ?? textRect,
    readableScale: READABLE_FONT_SIZE_DP / fontSize,
  };
}
