import { getArea, uniteRects } from '../../graphics/geometry';
import { planPageTiles } from './pageTiles';

const A4_PAGE = { width: 595, height: 842 };
const A1_PAGE = { width: 2384, height: 1684 };

it('plans one tile for an A4 page', () => {
  expect(planPageTiles([A4_PAGE])).toMatchObject([[{ sizePx: { width: 1428, height: 2021 } }]]);
});

it('covers a large page with tiles of at most 2,048 pixels', () => {
  const [tiles] = planPageTiles([A1_PAGE]);

  expect(Math.max(...tiles.flatMap(({ sizePx }) => [sizePx.width, sizePx.height]))).toBe(2048);
  expect(uniteRects(tiles.map(tile => tile.region))).toEqual({
    x: 0,
    y: 0,
    width: expect.closeTo(2384, 0),
    height: expect.closeTo(1684, 0),
  });
});

it('lowers the resolution of a long document to about 300 million pixels', () => {
  const tiles = planPageTiles(Array(400).fill(A4_PAGE)).flat();

  expect(tiles.reduce((sum, tile) => sum + getArea(tile.sizePx), 0) / 1e6).toBeCloseTo(300, -1);
});
