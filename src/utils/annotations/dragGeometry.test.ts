import fc from 'fast-check';
import { createAnnotation, TEST_PAGE } from '../../../test/builders/annotations';
import { containsPoint, getRectCorners, inflateRect } from '../graphics/geometry';
import { dragGeometry } from './dragGeometry';

const ZOOM = { pageSize: TEST_PAGE, scale: 1 };
const TOP_LEFT = 0;
const BOTTOM_RIGHT = 2;

it('moves the points of a stroke with its body', () => {
  const { points } = dragGeometry(createAnnotation('ink'), 'body', { x: 10, y: -20 }, ZOOM);

  expect(points).toEqual([
    { x: 110, y: 80 },
    { x: 310, y: 180 },
  ]);
});

it('resizes an oval around the opposite corner', () => {
  const { rect } = dragGeometry(createAnnotation('oval'), TOP_LEFT, { x: 100, y: -50 }, ZOOM);

  expect(rect).toEqual({ x: 200, y: 50, width: 100, height: 150 });
});

it.each(['image', 'stamp', 'note'] as const)('keeps the proportions of a resized %s', type => {
  const { rect } = dragGeometry(createAnnotation(type), BOTTOM_RIGHT, { x: 125, y: 0 }, ZOOM);

  expect(rect).toEqual({ x: 100, y: 100, width: 300, height: 150 });
});

it('moves only the dragged end of an arrow', () => {
  const { points } = dragGeometry(createAnnotation('arrow'), 1, { x: -250, y: 0 }, ZOOM);

  expect(points).toEqual([
    { x: 100, y: 100 },
    { x: 50, y: 200 },
  ]);
});

it('stops at a minimum size when a corner is dragged past the opposite one', () => {
  const { rect } = dragGeometry(createAnnotation('rectangle'), BOTTOM_RIGHT, { x: -500, y: -500 }, ZOOM);

  expect(rect).toEqual({ x: 100, y: 100, width: 10, height: 10 });
});

it('stretches a horizontal stroke, whose height is 0', () => {
  const stroke = createAnnotation('ink', {
    points: [
      { x: 100, y: 100 },
      { x: 200, y: 100 },
    ],
  });

  expect(dragGeometry(stroke, BOTTOM_RIGHT, { x: 100, y: 30 }, ZOOM).points?.[1]).toEqual({ x: 300, y: 100 });
});

it('keeps every annotation on its page, whatever is dragged how far', () => {
  const pageRect = inflateRect({ x: 0, y: 0, ...TEST_PAGE }, 1e-6);
  const distance = fc.integer({ min: -2000, max: 2000 });
  const property = fc.property(
    fc.constantFrom('ink', 'arrow', 'oval', 'image'),
    fc.constantFrom('body', 0, 1),
    fc.record({ x: distance, y: distance }),
    (type, target, offset) => {
      const { rect } = dragGeometry(createAnnotation(type), target, offset, ZOOM);
      return getRectCorners(rect).every(corner => containsPoint(pageRect, corner));
    },
  );

  fc.assert(property, { seed: 1 });
});
