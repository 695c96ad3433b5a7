import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { getVisiblePageRange, type PageRange } from '../../utils/viewport/camera';
import { computeLayout } from '../../utils/viewport/viewportLayout';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { createThemedStyles } from '../theme/appTheme';
import { PageView } from './PageView';
import { SharedCameraContext } from './usePageTransform';
import { useStableValue } from './useStableValue';
import { useViewportCamera } from './useViewportCamera';
import { useVisiblePages } from './useVisiblePages';
import { ViewportGestureDetector } from './ViewportGestureDetector';
import type { ViewportProps, ViewportTouch } from './ViewportProps';

const FIRST_PAGE_TARGET = { pageIndex: 0 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function isInRange(pageIndex: number, { firstIndex, lastIndex }: PageRange, neighborCount: number): boolean {
  return pageIndex >= firstIndex - neighborCount && pageIndex <= lastIndex + neighborCount;
}

/** Fills its parent with pages that pan and zoom on the UI thread. Only the pages near the screen are mounted. */
export function Viewport(props: ViewportProps): ReactElement {
  const { mode, pages, contentInsets, obscuredInsets, onTap } = props;
  const styles = useStyles();

  // The window is the best estimate until the first layout pass.
  const window = useWindowDimensions();
  const [size, handleLayout] = useMeasuredSize({ width: window.width, height: window.height });
  const pageSizes = pages.map(({ width, height }) => ({ width, height }));
  const layoutInput = useStableValue({
    mode,
    size,
    pixelRatio: window.scale,
    pageSizes,
    contentInsets,
    obscuredInsets,
  });
  const layout = useMemo(() => computeLayout(layoutInput), [layoutInput]);

  const { sharedCamera, report, handle } = useViewportCamera(layout, props.initialTarget ?? FIRST_PAGE_TARGET);
  useImperativeHandle(props.ref, () => handle, [handle]);

  const destinationPages = getVisiblePageRange(layout, report.camera);
  const visiblePages = useVisiblePages(sharedCamera, { ...destinationPages, currentIndex: report.position.pageIndex });
  const { currentIndex } = visiblePages;
  // The neighbors of these pages are drawn ahead. A swipe that only peeks at the next page mounts nothing.
  const prefetchOrigin = mode === 'paged' ? { firstIndex: currentIndex, lastIndex: currentIndex } : visiblePages;

  const position = useStableValue(report.position);
  const notifyPositionChange = useEffectEvent(() => props.onPositionChange?.(position));
  const notifyPageChange = useEffectEvent(() => props.onPageChange?.(currentIndex));
  useEffect(() => void notifyPositionChange(), [position]);
  useEffect(() => void notifyPageChange(), [currentIndex]);

  // A tap is reported after a delay, to the handler of that time.
  const onTapRef = useRef(onTap);
  useLayoutEffect(() => {
    onTapRef.current = onTap;
    return () => (onTapRef.current = undefined);
  }, [onTap]);
  const handleTap = useCallback((touch: ViewportTouch) => onTapRef.current?.(touch), []);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    handle.goToPage(currentIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View testID="viewport" style={styles.viewport} onLayout={handleLayout}>
      <SharedCameraContext value={sharedCamera}>
        <ViewportGestureDetector
          sharedCamera={sharedCamera}
          tool={props.tool}
          isBackSwipeDisabled={props.isBackSwipeDisabled}
          onTap={handleTap}
        >
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={props.accessibilityLabel}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            style={StyleSheet.absoluteFill}
          />
          {pages.map((page, pageIndex) => {
            const isVisible = isInRange(pageIndex, visiblePages, 0) || isInRange(pageIndex, destinationPages, 0);
            if (!isVisible && !isInRange(pageIndex, prefetchOrigin, 1)) return null;
            return (
              <PageView
                key={pageIndex}
                page={page}
                pageIndex={pageIndex}
                layout={layout}
                report={report}
                isVisible={isVisible}
                renderPageOverlay={props.renderPageOverlay}
                renderFailedPage={props.renderFailedPage}
                onPageReady={props.onPageReady}
              />
            );
          })}
        </ViewportGestureDetector>
        {props.children}
      </SharedCameraContext>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
}));
