import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { clampPageIndex } from '../../utils/viewport/camera';
import type { CameraMove, CameraState } from '../../utils/viewport/cameraGestures';
import { planLayoutTransition, planTargetTransition } from '../../utils/viewport/cameraTransitions';
import type { ViewportLayout } from '../../utils/viewport/viewportLayout';
import { getPosition, getVisibleRect, resolveTarget, type ViewportTarget } from '../../utils/viewport/viewportPosition';
import { startTransition, type CameraReport, type SharedCamera } from './sharedCamera';
import type { ViewportHandle } from './ViewportProps';

interface ViewportCamera {
  sharedCamera: SharedCamera;
  report: CameraReport;
  handle: ViewportHandle;
}

/** Owns the camera, and connects its UI-thread state to React. */
export function useViewportCamera(layout: ViewportLayout, initialTarget: ViewportTarget): ViewportCamera {
  const [report, setReport] = useState<CameraReport>(() => {
    const camera = resolveTarget(layout, initialTarget);
    const position = getPosition(layout, camera, clampPageIndex(layout, initialTarget.pageIndex));
    return { camera, position, isMoving: false };
  });
  const restingStateRef = useRef<CameraState>({ layout, camera: report.camera, pageIndex: report.position.pageIndex });
  // Bars and sheets are measured after the command that comes with them, so it is resolved again on each new layout.
  const activeTargetRef = useRef<ViewportTarget | undefined>(initialTarget);

  const sharedLayout = useSharedValue(layout);
  const camera = useSharedValue(report.camera);
  const pinnedPageIndex = useSharedValue<number | undefined>(report.position.pageIndex);
  const lastMove = useSharedValue<CameraMove>({ camera: report.camera, pageIndex: report.position.pageIndex });

  const sharedCamera = useMemo<SharedCamera>(
    () => ({
      layout: sharedLayout,
      camera,
      pinnedPageIndex,
      lastMove,
      onReport(nextReport) {
        setReport(nextReport);
        // A command has set the resting state already, and this report can be older than that command.
        if (activeTargetRef.current) return;
        const { pageIndex } = nextReport.position;
        restingStateRef.current = { ...restingStateRef.current, camera: nextReport.camera, pageIndex };
      },
      onUserMove() {
        activeTargetRef.current = undefined;
      },
    }),
    [sharedLayout, camera, pinnedPageIndex, lastMove],
  );

  useLayoutEffect(() => {
    if (layout === restingStateRef.current.layout) return;
    const transition = planLayoutTransition(restingStateRef.current, layout, activeTargetRef.current);
    restingStateRef.current = { ...transition, layout };
    scheduleOnUI(startTransition, sharedCamera, transition, layout);
  }, [layout, sharedCamera]);

  const handle = useMemo<ViewportHandle>(() => {
    const showTarget = (target: ViewportTarget): void => {
      const transition = planTargetTransition(restingStateRef.current, target);
      activeTargetRef.current = target;
      restingStateRef.current = { ...restingStateRef.current, ...transition };
      scheduleOnUI(startTransition, sharedCamera, transition);
    };
    return {
      goToPage: pageIndex => showTarget({ pageIndex }),
      revealRect: showTarget,
      setPosition: showTarget,
      getPosition() {
        const state = restingStateRef.current;
        return getPosition(state.layout, state.camera, state.pageIndex);
      },
      getVisibleRect() {
        const state = restingStateRef.current;
        return getVisibleRect(state.layout, state.camera, state.pageIndex);
      },
    };
  }, [sharedCamera]);

  return { sharedCamera, report, handle };
}
