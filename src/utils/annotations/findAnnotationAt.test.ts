import { createAnnotation } from '../../../test/builders/annotations';
import { findAnnotationAt } from './findAnnotationAt';

const hairline = createAnnotation('line', {
  strokeWidth: 0.5,
  points: [
    { x: 0, y: 150 },
    { x: 500, y: 150 },
  ],
});

it.each([0.2, 10])('hits a hairline from 15 dp away at scale %d', scale => {
  expect(findAnnotationAt([hairline], { x: 200, y: 150 + 15 / scale }, scale)).toBe(hairline);
});

it('misses a hairline from 20 dp away', () => {
  expect(findAnnotationAt([hairline], { x: 200, y: 170 }, 1)).toBeUndefined();
});

it.each(['arrow', 'oval'] as const)('misses the empty corner of the bounds of an %s', type => {
  expect(findAnnotationAt([createAnnotation(type)], { x: 299, y: 101 }, 1)).toBeUndefined();
});

it('prefers a line to the rectangle that was drawn around it', () => {
  expect(findAnnotationAt([hairline, createAnnotation('rectangle')], { x: 200, y: 155 }, 1)).toBe(hairline);
});

it('hits the smallest shape around the point when no outline is near', () => {
  const oval = createAnnotation('oval');
  const frame = createAnnotation('rectangle', { rect: { x: 0, y: 0, width: 500, height: 500 } });

  expect(findAnnotationAt([oval, frame], { x: 200, y: 150 }, 1)).toBe(oval);
});

it('hits the upper of two stamps', () => {
  const stamps = [createAnnotation('stamp'), createAnnotation('stamp')];

  expect(findAnnotationAt(stamps, { x: 200, y: 150 }, 1)).toBe(stamps[1]);
});

it('hits a hairline that crosses an image from 6 dp away', () => {
  expect(findAnnotationAt([createAnnotation('image'), hairline], { x: 200, y: 156 }, 1)).toBe(hairline);
});
