import { containsPoint } from '../../utils/graphics/geometry';
import type { PageObject } from '../../utils/visio/inspect/PageIndex';
import { getObjectTarget } from './getObjectTarget';

function getTarget(geometry: Pick<PageObject, 'bounds' | 'textAnchor'>) {
  return getObjectTarget({ pageIndex: 0, object: geometry as PageObject });
}

it('includes a label that lies outside its shape', () => {
  const textAnchor = { x: 20, y: 60, fontSize: 10 };

  const { rect } = getTarget({ bounds: { x: 0, y: 0, width: 40, height: 40 }, textAnchor });

  expect(containsPoint(rect, textAnchor)).toBe(true);
});

it('shows only the part around the text of a large shape', () => {
  const { rect } = getTarget({
    bounds: { x: 0, y: 0, width: 2000, height: 2000 },
    textAnchor: { x: 1000, y: 1000, fontSize: 10 },
  });

  expect(rect).toEqual({ x: 880, y: 880, width: 240, height: 240 });
});

it('zooms further for smaller text', () => {
  const { readableScale } = getTarget({
    bounds: { x: 0, y: 0, width: 9, height: 9 },
    textAnchor: { x: 4, y: 4, fontSize: 2 },
  });

  expect(readableScale).toBe(7.5);
});
