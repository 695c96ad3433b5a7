import { isTextBox, type Annotation } from '../../utils/annotations/Annotation';
import { fitRectInPage } from '../../utils/annotations/annotationGeometry';
import { getFitScale, type Size } from '../../utils/graphics/geometry';
import type { StoreContext } from '../StoreContext';
import type { AnnotationEditor } from './AnnotationEditor';
import { loadArtwork } from './artworkQueries';

/**
 * The editing of one note or comment. Each keystroke goes straight into the annotation, so autosave covers text that is
 * still being typed, and all of them are undone together.
 */
export class TextEdit {
  private originalArtworkSize: Size | undefined;

  constructor(
    private readonly context: StoreContext,
    private readonly editor: AnnotationEditor,
    readonly original: Annotation,
    private readonly gestureId: symbol = Symbol(),
  ) {}

  async applyChanges(changes: Partial<Pick<Annotation, 'text' | 'isTextShown'>>): Promise<void> {
    const previous = this.editor.findAnnotation(this.original.id);
    this.editor.updateAnnotation(this.original.id, changes, this.gestureId);
    const current = this.editor.findAnnotation(this.original.id);
    // Without its font the note keeps its rectangle, and the text is scaled to fit in there.
    if (previous && current && [previous, current].some(isTextBox)) await this.fitNote(current).catch(() => undefined);
  }

  /** A note without text is removed. */
  finishEdit(): void {
    const annotation = this.editor.findAnnotation(this.original.id);
    if (annotation?.type === 'note' && annotation.text === null) {
      this.editor.removeAnnotation(annotation.id, this.gestureId);
    }
  }

  /** Gives `note` the size of its artwork, at the magnification and position that the original had. */
  private async fitNote(note: Annotation): Promise<void> {
    const { context, editor, original } = this;
    const { width, height } = await loadArtwork(context, note);
    this.originalArtworkSize ??= await loadArtwork(context, original);
    if (editor.findAnnotation(note.id) !== note) return;
    const scale = getFitScale(this.originalArtworkSize, original.rect);
    const rect = { ...original.rect, width: width * scale, height: height * scale };
    editor.updateAnnotation(note.id, { rect: fitRectInPage(rect, editor.pages[note.pageIndex]) }, this.gestureId);
  }
}
