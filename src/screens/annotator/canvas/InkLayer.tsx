import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getToolStyle } from '../../../store/annotations/toolStyles';
import { getLegibleStrokeWidth } from '../../../utils/annotations/initialGeometry';
import { smoothInk } from '../../../utils/annotations/smoothInk';
import { toScreenPoint } from '../../../utils/viewport/pageTransform';
import { useAppStore } from '../../hooks/useAppStore';
import { ScreenSvg } from './ScreenSvg';
import { getTouchedPageTransform } from './toolTouches';
import type { InkStroke } from './useInkTool';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH_DATA = 'M0 0';

/** Returns the path in screen coordinates. */
function formatStrokePath({ start, points }: InkStroke): string {
  'worklet';
  const pageTransform = getTouchedPageTransform(start);
  const screenPoints = points.map(point => toScreenPoint(pageTransform, point));
  const curves = smoothInk(screenPoints).map(({ x1, y1, x2, y2, x, y }) =>
    [x1, y1, x2, y2, x, y].map(coordinate => coordinate.toFixed(1)).join(' '),
  );
  return `M${start.screenPoint.x} ${start.screenPoint.y}C${curves.join('C')}`;
}

/** Draws the freehand stroke under the finger from the UI thread, without a React render. */
export function InkLayer({ inkStroke }: { inkStroke: SharedValue<InkStroke | undefined> }): ReactElement {
  const { preferences } = useAppStore();
  const toolStyle = useStore(
    preferences.state,
    useShallow(() => getToolStyle(preferences, 'ink')),
  );
  const animatedProps = useAnimatedProps(() => {
    const stroke = inkStroke.get();
    if (!stroke) return { d: EMPTY_PATH_DATA, strokeWidth: 0 };
    const { scale } = stroke.start;
    return { d: formatStrokePath(stroke), strokeWidth: getLegibleStrokeWidth(toolStyle, scale) * scale };
  });

  // The other hand can change the tool in the middle of a stroke, which then never ends.
  useEffect(() => () => inkStroke.set(undefined), [inkStroke]);

  return (
    <ScreenSvg>
      <AnimatedPath
        testID="live-ink"
        animatedProps={animatedProps}
        fill="none"
        stroke={toolStyle.color}
        strokeOpacity={toolStyle.opacity}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </ScreenSvg>
  );
}
