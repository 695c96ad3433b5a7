import { rasterizeItems } from '../../../test/builders/pictures/rasterize';
import { createSolidPaint } from '../graphics/displayList';
import { IDENTITY_MATRIX } from '../graphics/matrix';
import { RegionOutline } from './RegionOutline';

it('leaves a hole where a band splits and joins again', async () => {
  const outline = new RegionOutline(IDENTITY_MATRIX);
  outline.addRect(0, 0, 90, 30);
  outline.addRect(0, 30, 30, 60);
  outline.addRect(60, 30, 90, 60);
  outline.addRect(0, 60, 90, 90);

  const getColor = await rasterizeItems([{ type: 'path', path: outline.finishPath(), fill: createSolidPaint(0) }]);

  expect([15, 45, 75].map(x => getColor(x, 45))).toEqual(['#000000', 'none', '#000000']);
});
