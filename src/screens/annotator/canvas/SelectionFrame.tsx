import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { Annotation } from '../../../utils/annotations/Annotation';
import {
  getFrameRect,
  getHandlePoints,
  getSelectionShape,
  type SelectionShape,
} from '../../../utils/annotations/selectionHandles';
import { clamp, type Size } from '../../../utils/graphics/geometry';
import { toScreenPoint, toScreenRect, type PageTransform } from '../../../utils/viewport/pageTransform';
import { LIGHT_COLORS } from '../../theme/colors';
import { usePageTransform } from '../../viewport/usePageTransform';

const HANDLE_DIAMETER = 16;
const BORDER_WIDTH = 2;

interface PartProps {
  shape: SelectionShape;
  pageTransform: DerivedValue<PageTransform>;
}

function Handle({ shape, pageTransform, handleIndex }: PartProps & { handleIndex: number }): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const transform = pageTransform.get();
    const { x, y } = toScreenPoint(transform, getHandlePoints(shape, transform.scale)[handleIndex]);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View testID="selection-handle" style={[styles.handle, animatedStyle]} />;
}

function Border({ shape, pageTransform, viewportSize }: PartProps & { viewportSize: Size }): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const transform = pageTransform.get();
    const { x, y, width, height } = toScreenRect(transform, getFrameRect(shape, transform.scale));
    // The view ends just outside the viewport, so that it stays small at any zoom.
    const margin = 2 * BORDER_WIDTH;
    const left = clamp(x, -margin, viewportSize.width);
    const top = clamp(y, -margin, viewportSize.height);
    const right = clamp(x + width, 0, viewportSize.width + margin);
    const bottom = clamp(y + height, 0, viewportSize.height + margin);
    return { left, top, width: right - left, height: bottom - top };
  });
  return <Animated.View style={[styles.border, animatedStyle]} />;
}

/** Follows the page on the UI thread. It takes no touches, because the drag tool finds the handles itself. */
export function SelectionFrame({
  selection,
  viewportSize,
}: {
  selection: Annotation;
  viewportSize: Size;
}): ReactElement {
  const partProps = { shape: getSelectionShape(selection), pageTransform: usePageTransform(selection.pageIndex) };
  return (
    <>
      {!partProps.shape.endPoints && <Border {...partProps} viewportSize={viewportSize} />}
      {getHandlePoints(partProps.shape, 1).map((_point, handleIndex) => (
        <Handle key={handleIndex} {...partProps} handleIndex={handleIndex} />
      ))}
    </>
  );
}

// Pages stay white in dark mode, so what lies on them takes the light colors.
const styles = StyleSheet.create({
  border: { position: 'absolute', borderWidth: BORDER_WIDTH, borderColor: LIGHT_COLORS.primary, pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    left: -HANDLE_DIAMETER / 2,
    top: -HANDLE_DIAMETER / 2,
    width: HANDLE_DIAMETER,
    height: HANDLE_DIAMETER,
    borderRadius: HANDLE_DIAMETER / 2,
    borderWidth: 2.5,
    borderColor: LIGHT_COLORS.primary,
    backgroundColor: LIGHT_COLORS.page,
    pointerEvents: 'none',
  },
});
