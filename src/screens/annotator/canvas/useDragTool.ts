import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Drag, ToolController } from '../../../store/annotations/ToolController';
import { isDrawingType } from '../../../utils/annotations/Annotation';
import { findDragTarget, getSelectionShape } from '../../../utils/annotations/selectionHandles';
import type { ViewportTool, ViewportTouch } from '../../viewport/ViewportProps';
import { useToolState } from '../useToolState';
import { canStartDrawing, getTouchedPageTransform } from './toolTouches';

/**
 * Returns the tool that draws shapes and highlights, and moves and resizes the selection. The UI thread decides which
 * touches it claims, and `controller` computes their result, so that the preview has the annotation's real appearance.
 */
export function useDragTool(controller: ToolController): ViewportTool {
  const { tool, selection, isStylusOnly = false } = useToolState(controller);
  const isDrawing = isDrawingType(tool);
  const activeDrag = useSharedValue<Omit<Drag, 'endPoint'> | undefined>(undefined);

  return useMemo((): ViewportTool => {
    // A worklet cannot capture `controller`, which is a class instance, so it gets plain data and these functions.
    const shape = selection && getSelectionShape(selection);
    const selectionPageIndex = selection?.pageIndex;
    const reportTouchStart = (isStylus: boolean): void => controller.handleTouchStart(isStylus);
    const previewDrag = (drag?: Drag): void => controller.previewDrag(drag);
    const commitDrag = (drag: Drag): void => controller.commitDrag(drag);
    const reportTap = (touch: ViewportTouch): void => {
      controller.previewDrag(undefined);
      void controller.handleTap(touch);
    };

    return {
      onTouchDown: touch => {
        'worklet';
        const isOnSelectionPage = shape !== undefined && touch.pageIndex === selectionPageIndex;
        const target = isOnSelectionPage ? findDragTarget(shape, touch.pagePoint, touch.scale) : undefined;
        const isClaimed = isDrawing ? canStartDrawing(touch, isStylusOnly) : target !== undefined;
        if (!isClaimed) return false;
        activeDrag.set({ start: touch, target, pageTransform: getTouchedPageTransform(touch) });
        scheduleOnRN(reportTouchStart, touch.isStylus);
        return true;
      },
      onTouchMove: touch => {
        'worklet';
        const drag = activeDrag.get();
        if (drag) scheduleOnRN(previewDrag, { ...drag, endPoint: touch.pagePoint });
      },
      onTouchUp: (touch, isTap) => {
        'worklet';
        const drag = activeDrag.get();
        activeDrag.set(undefined);
        if (isTap) scheduleOnRN(reportTap, touch);
        else if (drag) scheduleOnRN(commitDrag, { ...drag, endPoint: touch.pagePoint });
      },
      onTouchCancel: () => {
        'worklet';
        activeDrag.set(undefined);
        scheduleOnRN(previewDrag);
      },
    };
  }, [controller, activeDrag, selection, isDrawing, isStylusOnly]);
}
