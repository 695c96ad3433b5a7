import { nanoid } from 'nanoid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SqlDatabase } from '../../api/device/SqlDatabase';
import {
  compareZOrder,
  type Annotation,
  type AnnotationDraft,
  type PageGeometry,
} from '../../utils/annotations/Annotation';
import { applyLimits } from '../../utils/annotations/annotationLimits';
import { buildAnnotationChanges } from '../database/annotationRepository';
import { buildDocumentUpdate, findDocument } from '../database/documentRepository';
import { Autosaver } from './Autosaver';
import { createHistory, recordEdit, redoEdit, undoEdit, type EditHistory, type Snapshot } from './editHistory';

/** The annotations of one open PDF, with undo and autosave. Edits with the same `gestureId` are undone together. */
export class AnnotationEditor {
  readonly history: StoreApi<EditHistory>;
  readonly autosaver: Autosaver<Snapshot>;

  constructor(
    private readonly database: SqlDatabase,
    readonly documentId: string,
    readonly pages: readonly PageGeometry[],
    storedAnnotations: Snapshot,
  ) {
    this.history = createStore(() => createHistory(storedAnnotations));
    this.autosaver = new Autosaver(storedAnnotations, change => this.writeChange(change));
    this.history.subscribe(({ annotations }) => this.autosaver.setValue(annotations));
  }

  get annotations(): Snapshot {
    return this.history.getState().annotations;
  }

  findAnnotation(annotationId: string | undefined): Annotation | undefined {
    return this.annotations.find(({ id }) => id === annotationId);
  }

  addAnnotation(draft: AnnotationDraft, gestureId?: symbol): Annotation {
    const now = new Date().toISOString();
    const zIndex = this.annotations.reduce((maximum, other) => Math.max(maximum, other.zIndex), 0) + 1;
    const annotation = applyLimits({ ...draft, id: nanoid(), zIndex, createdAt: now, updatedAt: now });
    this.recordEdit([...this.annotations, annotation].sort(compareZOrder), gestureId);
    return annotation;
  }

  updateAnnotation(annotationId: string, changes: Partial<AnnotationDraft>, gestureId?: symbol): void {
    const updatedAt = new Date().toISOString();
    const annotations = this.annotations.map(annotation =>
      annotation.id === annotationId ? applyLimits({ ...annotation, ...changes, updatedAt }) : annotation,
    );
    this.recordEdit(annotations, gestureId);
  }

  removeAnnotation(annotationId: string, gestureId?: symbol): void {
    const annotations = this.annotations.filter(({ id }) => id !== annotationId);
    this.recordEdit(annotations, gestureId);
  }

  undoEdit(): void {
    this.history.setState(undoEdit);
  }

  redoEdit(): void {
    this.history.setState(redoEdit);
  }

  private recordEdit(annotations: Snapshot, gestureId: symbol | undefined): void {
    this.history.setState(history => recordEdit(history, annotations, gestureId));
  }

  private async writeChange(change: { stored: Snapshot; current: Snapshot }): Promise<void> {
    const { database, documentId } = this;
    const statements = buildAnnotationChanges(documentId, this.pages, change);
    if (statements.length === 0) return;
    try {
      const documentUpdate = buildDocumentUpdate(documentId, { updatedAt: new Date().toISOString() });
      await database.runTransaction([...statements, documentUpdate]);
    } catch (error) {
      // The user can delete the document while a failed save awaits its retry, and then nothing is left to save.
      if (await findDocument(database, documentId)) throw error;
    }
  }
}
