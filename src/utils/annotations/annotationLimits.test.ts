import { createAnnotation } from '../../../test/builders/annotations';
import { applyLimits } from './annotationLimits';

it.each([
  [0.1, 0.5],
  [0.5, 0.5],
  [20, 20],
  [21, 20],
])('limits strokeWidth %d to %d', (strokeWidth, expected) => {
  expect(applyLimits(createAnnotation('line', { strokeWidth })).strokeWidth).toBe(expected);
});

it.each([
  [0, 0.1],
  [0.1, 0.1],
  [1, 1],
  [1.5, 1],
])('limits opacity %d to %d', (opacity, expected) => {
  expect(applyLimits(createAnnotation('line', { opacity })).opacity).toBe(expected);
});

it.each([2000, 2001])('limits a text of %d characters to 2000', length => {
  expect(applyLimits(createAnnotation('note', { text: 'a'.repeat(length) })).text).toHaveLength(2000);
});

it('does not cut a surrogate pair at the text limit', () => {
  const text = `${'a'.repeat(1999)}😀`;

  expect(applyLimits(createAnnotation('note', { text })).text).toBe('a'.repeat(1999));
});

it('turns blank text into null', () => {
  expect(applyLimits(createAnnotation('oval', { text: ' \n' })).text).toBeNull();
});
