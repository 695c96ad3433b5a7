import RedoIcon from 'lucide-react-native/icons/redo-2';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { AnnotationEditor } from '../../../store/annotations/AnnotationEditor';
import { findChangedAnnotation } from '../../../store/annotations/editHistory';
import { IconButton } from '../../components/IconButton';
import type { PdfNavigation } from '../usePdfNavigation';

interface HistoryButtonsProps {
  editor: AnnotationEditor;
  navigation: PdfNavigation;
}

/** Undo and Redo. Each pans to the annotation that it changed, unless that is already in view. */
export function HistoryButtons({ editor, navigation }: HistoryButtonsProps): ReactElement {
  const { t } = useTranslation('annotator');
  const canUndo = useStore(editor.history, ({ undoStack }) => undoStack.length > 0);
  const canRedo = useStore(editor.history, ({ redoStack }) => redoStack.length > 0);

  function applyAndReveal(applyStep: () => void): void {
    const previousAnnotations = editor.annotations;
    applyStep();
    const annotation = findChangedAnnotation(previousAnnotations, editor.annotations);
    if (!annotation) return;
    const { pageIndex, rect } = annotation;
    navigation.viewportRef.current?.revealRect({ pageIndex, rect, keepsZoom: true });
  }

  return (
    <>
      <IconButton
        icon={UndoIcon}
        label={t('undo')}
        disabled={!canUndo}
        onPress={() => applyAndReveal(() => editor.undoEdit())}
      />
      <IconButton
        icon={RedoIcon}
        label={t('redo')}
        disabled={!canRedo}
        onPress={() => applyAndReveal(() => editor.redoEdit())}
      />
    </>
  );
}
