import { buildRectItem } from '../../../../../test/builders/pictures/displayItems';
import { createSolidPaint } from '../../../graphics/displayList';
import { createScale } from '../../../graphics/matrix';
import { createSilhouette } from './silhouette';

it('spreads by the same distance on the page inside a scaled group', () => {
  const group = { type: 'group', transform: createScale(0.5, 0.5), items: [buildRectItem(0, [0, 0, 9, 9])] };

  const [{ items }] = createSilhouette([group], { paint: createSolidPaint(0), blurDeviation: 0, spread: 3 });

  expect(items[0].stroke.width).toBe(12);
});
