import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ToolController, ToolState } from '../../store/annotations/ToolController';
import type { Annotation, AnnotationStyle } from '../../utils/annotations/Annotation';
import { useAppStore } from '../hooks/useAppStore';

export interface ControllerProps {
  controller: ToolController;
}

interface RenderedToolState extends Omit<ToolState, 'dragPreview'> {
  isDragging: boolean;
  selection: Annotation | undefined;
}

/** Leaves out the drag preview, which changes with every frame. */
export function useToolState({ state, editor }: ToolController): RenderedToolState {
  const toolState = useStore(
    state,
    useShallow(({ dragPreview, ...rest }) => ({ ...rest, isDragging: dragPreview !== undefined })),
  );
  const selection = useStore(editor.history, () => editor.findAnnotation(toolState.selectedId));
  return { ...toolState, selection };
}

/** Returns `controller.getStyle(scale)`, and renders again when the tool, the selection or a preference changes. */
export function useCurrentStyle(controller: ToolController, scale: number): AnnotationStyle {
  useToolState(controller);
  useStore(useAppStore().preferences.state);
  return controller.getStyle(scale);
}
