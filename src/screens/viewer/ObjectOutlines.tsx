import type { ReactElement, ReactNode } from 'react';
import { Polygon, Polyline, Rect as SvgRect } from 'react-native-svg';
import { inflateRect, intersectRects } from '../../utils/graphics/geometry';
import type { PageObject } from '../../utils/visio/inspect/PageIndex';
import { CURRENT_MATCH_COLOR, MATCH_COLOR, MatchOutline } from '../find/MatchOutline';
import { LIGHT_COLORS } from '../theme/colors';
import type { PageOverlayInfo } from '../viewport/ViewportProps';
import { getObjectExtent } from './getObjectTarget';
import type { GetMatchRects } from './useMatchRects';
import type { LocatedObject } from './ViewedDiagram';

/** Each outline is a native view, and one letter can match thousands of shapes. Zooming in shows the others. */
const MAX_OUTLINE_COUNT = 300;
/** Pages stay white in dark mode. */
const SELECTION_COLOR = LIGHT_COLORS.primary;

export interface MarkedObjects {
  matches: readonly LocatedObject[];
  currentMatch: LocatedObject | undefined;
  getMatchRects: GetMatchRects;
  selection: LocatedObject | undefined;
}

/** Returns the outlines that fall in one tile of a page, or null when there are none. */
export function renderObjectOutlines(
  { matches, currentMatch, getMatchRects, selection }: MarkedObjects,
  { pageIndex, region, scale }: PageOverlayInfo,
): ReactNode {
  const isInTile = (located: LocatedObject | undefined): located is LocatedObject =>
    located?.pageIndex === pageIndex && intersectRects(getObjectExtent(located.object), region) !== undefined;

  function renderMatch(match: LocatedObject): ReactElement[] {
    const { object } = match;
    const outlineProps = { scale, isCurrent: match === currentMatch };
    const rects = getMatchRects(match);
    if (rects.length > 0) {
      return rects
        .filter(rect => intersectRects(rect, region))
        .slice(0, MAX_OUTLINE_COUNT)
        .map((rect, index) => <MatchOutline key={`${object.id}/${index}`} {...outlineProps} rect={rect} />);
    }
    return object === selection?.object
      ? []
      : [<ObjectMatchOutline key={object.id} {...outlineProps} object={object} />];
  }

  const outlines: ReactElement[] = [];
  for (const match of matches) {
    if (outlines.length >= MAX_OUTLINE_COUNT) break;
    if (match !== currentMatch && isInTile(match)) outlines.push(...renderMatch(match));
  }
  if (isInTile(currentMatch)) outlines.push(...renderMatch(currentMatch));
  if (isInTile(selection)) outlines.push(<SelectionOutline key="selection" object={selection.object} scale={scale} />);
  return outlines.length > 0 ? outlines : null;
}

interface OutlineProps {
  object: PageObject;
  scale: number;
}

function isAxisAlignedBox({ isLine, outline: [first, second] }: PageObject): boolean {
  return !isLine && (first.x === second.x || first.y === second.y);
}

function ObjectMatchOutline({ object, scale, isCurrent }: OutlineProps & { isCurrent: boolean }): ReactElement {
  if (isAxisAlignedBox(object))
    return <MatchOutline rect={object.bounds} scale={scale} isCurrent={isCurrent} isShape />;
  return <PathOutline object={object} scale={scale} color={isCurrent ? CURRENT_MATCH_COLOR : MATCH_COLOR} />;
}

function SelectionOutline({ object, scale }: OutlineProps): ReactElement {
  if (!isAxisAlignedBox(object)) return <PathOutline object={object} scale={scale} color={SELECTION_COLOR} />;
  return (
    <SvgRect
      testID="selection-outline"
      {...inflateRect(object.bounds, 5 / scale)}
      rx={7 / scale}
      fill="none"
      stroke={SELECTION_COLOR}
      strokeWidth={2.5 / scale}
    />
  );
}

/** Follows a line or a rotated box, translucent so that the line below it stays visible. */
function PathOutline({ object, scale, color }: OutlineProps & { color: string }): ReactElement {
  const Shape = object.isLine ? Polyline : Polygon;
  return (
    <Shape
      points={object.outline.map(({ x, y }) => `${x},${y}`).join(' ')}
      fill="none"
      stroke={color}
      strokeOpacity={0.5}
      strokeWidth={7 / scale}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
