import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import {
  handleTouchesCancel,
  handleTouchesDown,
  handleTouchesMove,
  handleTouchesUp,
  IDLE_TOUCH_STATE,
  type TouchInput,
} from '../../utils/viewport/touchRecognizer';
import type { SharedCamera } from './sharedCamera';
import { useTouchListener } from './useTouchListener';
import type { ViewportTool, ViewportTouch } from './ViewportProps';

const MS_PER_SECOND = 1000;
/** react-native-screens gives the back swipe precedence only over scroll views, so any other pan competes with it. */
const BACK_SWIPE_EDGE_DP = 20;

interface ViewportGestureDetectorProps {
  sharedCamera: SharedCamera;
  tool?: ViewportTool;
  isBackSwipeDisabled?: boolean;
  onTap(touch: ViewportTouch): void;
  children: ReactNode;
}

function toTouchInput({ changedTouches, pointerType }: GestureTouchEvent): TouchInput {
  'worklet';
  return { changedTouches, isStylus: pointerType === PointerType.STYLUS, timeMs: Date.now() };
}

/** Reads the raw touches of one Pan gesture, because composed Pinch and Pan gestures let the focal point slip. */
export function ViewportGestureDetector({
  sharedCamera,
  tool,
  isBackSwipeDisabled,
  onTap,
  children,
}: ViewportGestureDetectorProps): ReactElement {
  const listener = useTouchListener(sharedCamera, tool, onTap);
  const touchState = useSharedValue(IDLE_TOUCH_STATE);
  const isTrackpadScroll = useSharedValue(false);
  const hitSlopLeft = Platform.OS === 'ios' && !isBackSwipeDisabled ? -BACK_SWIPE_EDGE_DP : 0;

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .hitSlop({ left: hitSlopLeft })
        .enableTrackpadTwoFingerGesture(true)
        .onTouchesDown(event => touchState.set(handleTouchesDown(touchState.get(), toTouchInput(event), listener)))
        .onTouchesMove(event => touchState.set(handleTouchesMove(touchState.get(), toTouchInput(event), listener)))
        .onTouchesUp(event => touchState.set(handleTouchesUp(touchState.get(), toTouchInput(event), listener)))
        .onTouchesCancelled(() => touchState.set(handleTouchesCancel(touchState.get(), listener)))
        // A trackpad or a mouse wheel activates the gesture without any touch.
        .onStart(() => {
          isTrackpadScroll.set(touchState.get().phase === 'idle');
          if (isTrackpadScroll.get()) listener.onTransformStart();
        })
        .onUpdate(({ x, y, translationX, translationY }) => {
          if (!isTrackpadScroll.get()) return;
          const translation = { x: translationX, y: translationY };
          listener.onTransform({ origin: { x, y }, translation, scaleFactor: 1, isPinch: false });
        })
        .onEnd(({ x, y, velocityX, velocityY }) => {
          if (!isTrackpadScroll.get()) return;
          const velocity = { x: velocityX / MS_PER_SECOND, y: velocityY / MS_PER_SECOND };
          listener.onRelease({ focalPoint: { x, y }, velocity });
        }),
    [listener, touchState, isTrackpadScroll, hitSlopLeft],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="viewport-surface" collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
