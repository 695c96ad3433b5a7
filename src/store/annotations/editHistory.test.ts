import { createAnnotation } from '../../../test/builders/annotations';
import {
  createHistory,
  findChangedAnnotation,
  MAX_UNDO_STEP_COUNT,
  recordEdit,
  redoEdit,
  undoEdit,
} from './editHistory';

const [oval, line] = [createAnnotation('oval'), createAnnotation('line')];
const emptyHistory = createHistory([]);
const historyWithTwoEdits = recordEdit(recordEdit(emptyHistory, [oval]), [oval, line]);

it('undoes one edit at a time', () => {
  expect(undoEdit(historyWithTwoEdits).annotations).toEqual([oval]);
});

it('redoes edits in their original order', () => {
  expect(redoEdit(undoEdit(undoEdit(historyWithTwoEdits))).annotations).toEqual([oval]);
});

it('has nothing to redo after a new edit', () => {
  expect(recordEdit(undoEdit(historyWithTwoEdits), []).redoStack).toEqual([]);
});

it.each([undoEdit, redoEdit])('ignores %p without a step', applyStep => {
  expect(applyStep(emptyHistory)).toBe(emptyHistory);
});

describe('the edits of one gesture', () => {
  const gestureId = Symbol();
  const history = recordEdit(emptyHistory, [oval], gestureId);

  it('are undone together', () => {
    expect(undoEdit(recordEdit(history, [oval, line], gestureId)).annotations).toEqual([]);
  });

  it('leave no step when they cancel out', () => {
    expect(recordEdit(history, [], gestureId).undoStack).toEqual([]);
  });
});

it('drops the oldest step beyond the limit', () => {
  let history = emptyHistory;
  for (let index = 0; index <= MAX_UNDO_STEP_COUNT; index++) history = recordEdit(history, [createAnnotation('oval')]);

  expect(history.undoStack).toHaveLength(MAX_UNDO_STEP_COUNT);
  expect(history.undoStack).not.toContain(emptyHistory.annotations);
});

describe('findChangedAnnotation', () => {
  it('returns an added annotation', () => {
    expect(findChangedAnnotation([oval], [oval, line])).toBe(line);
  });

  it('returns a removed annotation', () => {
    expect(findChangedAnnotation([oval, line], [oval])).toBe(line);
  });

  it('returns the current version of a moved annotation', () => {
    const movedOval = { ...oval, rect: { ...oval.rect, x: 0 } };

    expect(findChangedAnnotation([line, oval], [line, movedOval])).toBe(movedOval);
  });
});
