import { buildOutlineItem, buildRectItem } from '../../../test/builders/pictures/displayItems';
import { getPaintedBounds } from './displayBounds';
import { createScale } from './matrix';

it('includes the width of a stroke', () => {
  const item = buildOutlineItem(0, { width: 4, join: 'round' });

  expect(getPaintedBounds([item])).toEqual({ x: 16, y: 16, width: 68, height: 68 });
});

it('applies the transform of a group', () => {
  const group = { type: 'group', items: [buildRectItem(0, [1, 2, 3, 4])], transform: createScale(2, 10) };

  expect(getPaintedBounds([group])).toEqual({ x: 2, y: 20, width: 6, height: 40 });
});

it('has no bounds for an empty group', () => {
  expect(getPaintedBounds([{ type: 'group', items: [] }])).toBeUndefined();
});
