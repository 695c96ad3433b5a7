import type { ReactNode } from 'react';
import { G } from 'react-native-svg';
import { useStore } from 'zustand';
import { AnnotationShape } from '../overlay/AnnotationShape';
import type { ControllerProps } from '../useToolState';
import { ScreenSvg } from './ScreenSvg';

/** Draws the annotation that is being drawn, moved or resized. It is the only component that renders during a drag. */
export function DragLayer({ controller }: ControllerProps): ReactNode {
  const preview = useStore(controller.state, state => state.dragPreview);
  if (!preview) return null;
  const { x, y, scale } = preview.pageTransform;
  return (
    <ScreenSvg>
      <G transform={`translate(${x} ${y}) scale(${scale})`}>
        <AnnotationShape documentId={controller.editor.documentId} annotation={preview.annotation} />
      </G>
    </ScreenSvg>
  );
}
