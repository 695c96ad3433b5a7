import type { Annotation } from '../../utils/annotations/Annotation';

export const MAX_UNDO_STEP_COUNT = 200;

/** A document's annotations from back to front. Snapshots share the objects of unchanged annotations. */
export type Snapshot = readonly Annotation[];

export interface EditHistory {
  annotations: Snapshot;
  undoStack: readonly Snapshot[];
  redoStack: readonly Snapshot[];
  /** The gesture that made the last edit, while further edits can join its undo step. */
  gestureId: symbol | undefined;
}

export function createHistory(annotations: Snapshot): EditHistory {
  return { annotations, undoStack: [], redoStack: [], gestureId: undefined };
}

function areSnapshotsEqual(a: Snapshot, b: Snapshot): boolean {
  return a.length === b.length && a.every((annotation, index) => annotation === b[index]);
}

/** Consecutive edits with the same `gestureId` form one undo step, and none when they cancel out. */
export function recordEdit(history: EditHistory, annotations: Snapshot, gestureId?: symbol): EditHistory {
  const continuesGesture = gestureId !== undefined && gestureId === history.gestureId;
  const undoStack = continuesGesture ? history.undoStack : [...history.undoStack, history.annotations];
  if (areSnapshotsEqual(annotations, undoStack[undoStack.length - 1])) {
    return { ...history, annotations, undoStack: undoStack.slice(0, -1), gestureId: undefined };
  }
  return { annotations, undoStack: undoStack.slice(-MAX_UNDO_STEP_COUNT), redoStack: [], gestureId };
}

export function undoEdit(history: EditHistory): EditHistory {
  const { annotations, undoStack, redoStack } = history;
  if (undoStack.length === 0) return history;
  return {
    annotations: undoStack[undoStack.length - 1],
    undoStack: undoStack.slice(0, -1),
    redoStack: [annotations, ...redoStack],
    gestureId: undefined,
  };
}

export function redoEdit(history: EditHistory): EditHistory {
  if (history.redoStack.length === 0) return history;
  const [annotations, ...redoStack] = history.redoStack;
  return { annotations, undoStack: [...history.undoStack, history.annotations], redoStack, gestureId: undefined };
}

/** Returns an annotation that `current` adds or changes, or else one that it removes. */
export function findChangedAnnotation(previous: Snapshot, current: Snapshot): Annotation | undefined {
  return (
    current.find(annotation => !previous.includes(annotation)) ??
    previous.find(annotation => !current.includes(annotation))
  );
}
