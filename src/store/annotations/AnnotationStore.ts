import type { Annotation, PageGeometry } from '../../utils/annotations/Annotation';
import { SerialQueue } from '../../utils/tasks/SerialQueue';
import { countAnnotations, listAnnotations, type AnnotationCounts } from '../database/annotationRepository';
import { invalidateLibrary } from '../files/libraryQueries';
import type { StoreContext } from '../StoreContext';
import { AnnotationEditor } from './AnnotationEditor';
import { removeUnusedImages } from './annotationImages';
import { subscribeToDefaultColor } from './toolStyles';

export interface AnnotationContext extends StoreContext {
  annotations: AnnotationStore;
}

interface EditorEntry {
  editor: AnnotationEditor;
  referenceCount: number;
}

/** Holds the editor of each open PDF. An editor whose save has failed outlives its screen, until a retry succeeds. */
export class AnnotationStore {
  private readonly entriesByDocumentId = new Map<string, EditorEntry>();
  /** Keeps the release of an editor, which removes files, apart from the next opening of its document. */
  private readonly queue = new SerialQueue();
  private readonly unsubscribeFunctions: (() => void)[];

  constructor(private readonly context: StoreContext) {
    this.unsubscribeFunctions = [
      context.services.foregroundStatus.subscribe(() => void this.savePendingEdits()),
      subscribeToDefaultColor(context.preferences),
    ];
  }

  /** Each call that resolves needs its own `closeEditor`. */
  openEditor(documentId: string, pages: readonly PageGeometry[]): Promise<AnnotationEditor> {
    return this.queue.runTask(async () => {
      const entry = this.entriesByDocumentId.get(documentId) ?? (await this.createEntry(documentId, pages));
      entry.referenceCount++;
      return entry.editor;
    });
  }

  /** Saves at once. It never rejects, and the editor's save state tells the outcome. */
  async closeEditor({ documentId, autosaver }: AnnotationEditor): Promise<void> {
    const entry = this.entriesByDocumentId.get(documentId);
    if (entry) entry.referenceCount--;
    await autosaver.saveNow();
    await this.queue.waitUntilIdle();
  }

  /** Returns the annotations on `pages`, which are the document's first pages or all of them, with unsaved edits. */
  async listAnnotations(documentId: string, pages: readonly PageGeometry[]): Promise<Annotation[]> {
    const editor = this.entriesByDocumentId.get(documentId)?.editor;
    if (!editor) return listAnnotations(this.context.database, documentId, pages);
    return editor.annotations.filter(({ pageIndex }) => pageIndex < pages.length);
  }

  /** Includes unsaved edits. */
  async countAnnotations(documentId: string): Promise<AnnotationCounts> {
    const annotations = this.entriesByDocumentId.get(documentId)?.editor.annotations;
    if (!annotations) return countAnnotations(this.context.database, documentId);
    return { annotationCount: annotations.length, textCount: annotations.filter(({ text }) => text !== null).length };
  }

  /** Never rejects. */
  async savePendingEdits(): Promise<void> {
    await Promise.all(Array.from(this.entriesByDocumentId.values(), ({ editor }) => editor.autosaver.saveNow()));
  }

  /** Rejects with the reason when the document's rows still lack an edit after another attempt to save. */
  async ensureSaved(documentId: string): Promise<void> {
    const autosaver = this.entriesByDocumentId.get(documentId)?.editor.autosaver;
    await autosaver?.saveNow();
    const state = autosaver?.state.getState();
    if (state?.status === 'failed') throw state.error;
  }

  async dispose(): Promise<void> {
    this.unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    await this.savePendingEdits();
    await this.queue.waitUntilIdle();
    this.entriesByDocumentId.forEach(({ editor }) => editor.autosaver.cancelScheduledSave());
  }

  private async createEntry(documentId: string, pages: readonly PageGeometry[]): Promise<EditorEntry> {
    const { database } = this.context;
    const editor = new AnnotationEditor(
      database,
      documentId,
      pages,
      await listAnnotations(database, documentId, pages),
    );
    const entry = { editor, referenceCount: 0 };
    editor.autosaver.state.subscribe(() => void this.queue.runTask(() => this.releaseIfUnused(documentId)));
    this.entriesByDocumentId.set(documentId, entry);
    return entry;
  }

  private async releaseIfUnused(documentId: string): Promise<void> {
    const entry = this.entriesByDocumentId.get(documentId);
    if (!entry || entry.referenceCount > 0 || entry.editor.autosaver.state.getState().status !== 'saved') return;
    this.entriesByDocumentId.delete(documentId);
    // Files is covered until now. Refreshing it after every save would capture thumbnails while the user draws.
    void invalidateLibrary(this.context);
    // The undo steps end with the editor. This also removes what a killed process left behind.
    await removeUnusedImages(this.context, documentId, entry.editor.annotations);
  }
}
