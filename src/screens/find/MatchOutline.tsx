import type { ReactElement } from 'react';
import { Rect as SvgRect } from 'react-native-svg';
import { inflateRect, type Rect } from '../../utils/graphics/geometry';

// Pages are white in both themes, so these colors are the same in both.
export const MATCH_COLOR = '#FFC800';
export const CURRENT_MATCH_COLOR = '#F57C00';
/** The tint shows the current word on a shape that has the color of its outline. */
const TINT_OPACITY = 0.3;

interface MatchOutlineProps {
  /** In page points. */
  rect: Rect;
  /** The overlay's dp per point. */
  scale: number;
  isCurrent: boolean;
  /** `rect` is a whole shape and not a word, so it is never tinted. */
  isShape?: boolean;
}

/** Marks a match in a viewport's page overlay. */
export function MatchOutline({ rect, scale, isCurrent, isShape }: MatchOutlineProps): ReactElement {
  return (
    <SvgRect
      testID={isCurrent ? 'current-match-outline' : 'match-outline'}
      {...inflateRect(rect, 3 / scale)}
      rx={5 / scale}
      fill={isCurrent && !isShape ? MATCH_COLOR : 'none'}
      fillOpacity={TINT_OPACITY}
      stroke={isCurrent ? CURRENT_MATCH_COLOR : MATCH_COLOR}
      strokeWidth={(isCurrent ? 3 : 2) / scale}
    />
  );
}
