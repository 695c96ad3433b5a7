import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { ToolController } from '../../../store/annotations/ToolController';
import { clampPointToPage } from '../../../utils/annotations/annotationGeometry';
import { getDistance, type Point } from '../../../utils/graphics/geometry';
import type { ViewportTool, ViewportTouch } from '../../viewport/ViewportProps';
import { canStartDrawing } from './toolTouches';

/** Samples that lie closer together record only the jitter of the finger. */
const MIN_SAMPLE_DISTANCE_DP = 2;

export interface InkStroke {
  start: ViewportTouch;
  /** In the page's points. */
  points: Point[];
  isFinished: boolean;
}

function clearFinishedStroke(stroke: SharedValue<InkStroke | undefined>): void {
  'worklet';
  if (stroke.get()?.isFinished) stroke.set(undefined);
}

/** Returns the tool that records freehand strokes on the UI thread, and the stroke that is being drawn. */
export function useInkTool(
  controller: ToolController,
  isStylusOnly: boolean,
): { inkTool: ViewportTool; inkStroke: SharedValue<InkStroke | undefined> } {
  const inkStroke = useSharedValue<InkStroke | undefined>(undefined);

  const inkTool = useMemo((): ViewportTool => {
    // A worklet cannot capture `controller`, which is a class instance, so it gets plain data and these functions.
    const pageSizes = controller.editor.pages.map(({ width, height }) => ({ width, height }));
    const reportTouchStart = (isStylus: boolean): void => controller.handleTouchStart(isStylus);
    const commitStroke = (start: ViewportTouch, points: Point[]): void => {
      controller.placeInk(start, points);
      // The live stroke stays until the page overlay has drawn its replacement.
      requestAnimationFrame(() => scheduleOnUI(clearFinishedStroke, inkStroke));
    };

    return {
      onTouchDown: touch => {
        'worklet';
        if (!canStartDrawing(touch, isStylusOnly)) return false;
        inkStroke.set({ start: touch, points: [touch.pagePoint], isFinished: false });
        scheduleOnRN(reportTouchStart, touch.isStylus);
        return true;
      },
      onTouchMove: touch => {
        'worklet';
        const stroke = inkStroke.get();
        if (!stroke) return;
        const point = clampPointToPage(touch.pagePoint, pageSizes[touch.pageIndex]);
        const distanceDp = getDistance(stroke.points[stroke.points.length - 1], point) * touch.scale;
        if (distanceDp >= MIN_SAMPLE_DISTANCE_DP) inkStroke.set({ ...stroke, points: stroke.points.concat(point) });
      },
      onTouchUp: () => {
        'worklet';
        const stroke = inkStroke.get();
        if (!stroke || stroke.isFinished) return;
        inkStroke.set({ ...stroke, isFinished: true });
        scheduleOnRN(commitStroke, stroke.start, stroke.points);
      },
      onTouchCancel: () => {
        'worklet';
        inkStroke.set(undefined);
      },
    };
  }, [controller, inkStroke, isStylusOnly]);

  return { inkTool, inkStroke };
}
