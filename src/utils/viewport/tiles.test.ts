import { buildCameraState, buildLayout, buildZoomedState } from '../../../test/support/viewportState';
import { getPageTransform } from './camera';
import { toScreenRect } from './pageTransform';
import { MAX_BASE_TILE_PIXELS, planBaseTile, planDetailTile } from './tiles';

it('plans the base tile at the fitted size in screen pixels', () => {
  expect(planBaseTile(buildLayout(), 0)).toEqual({
    region: { x: 0, y: 0, width: 800, height: 600 },
    sizePx: { width: 800, height: 600 },
    sizeDp: { width: 400, height: 300 },
    scale: 0.5,
  });
});

it('limits the memory of the base tile on a large screen', () => {
  const size = { width: 1366, height: 1024 };

  const { sizePx } = planBaseTile(
    buildLayout({ mode: 'continuous', size, pageSizes: [{ width: 595, height: 842 }] }),
    0,
  );

  expect(sizePx.width * sizePx.height).toBeLessThanOrEqual(MAX_BASE_TILE_PIXELS);
});

it('plans no detail tile for a fitted page', () => {
  const { layout, camera } = buildCameraState({ pageIndex: 0 });

  expect(planDetailTile(layout, camera, 0)).toBeUndefined();
});

it('plans no detail tile for a page that is off screen', () => {
  const { layout, camera } = buildZoomedState(4);

  expect(planDetailTile(layout, camera, 1)).toBeUndefined();
});

it('keeps the detail tile at the size of the screen and its margin at zoom 32', () => {
  const { layout, camera } = buildZoomedState(16);

  expect(planDetailTile(layout, camera, 0)?.sizeDp).toEqual({ width: 424 + 64, height: 824 + 64 });
});

it('maps each pixel of a detail tile to one screen pixel at a fractional pixel ratio', () => {
  const pixelRatio = 2.625;
  const { layout, camera } = buildZoomedState(0.77, { pixelRatio });

  const { region, sizePx } = planDetailTile(layout, camera, 0)!;

  const { x, y, width, height } = toScreenRect(getPageTransform(layout, camera, 0), region);
  const expectedPixels = [Math.round(x * pixelRatio), Math.round(y * pixelRatio), sizePx.width, sizePx.height];
  expect([x, y, width, height].map(dp => dp * pixelRatio)).toEqual(expectedPixels.map(px => expect.closeTo(px)));
});

it('ends a detail tile at the edges of the page', () => {
  const { layout, camera } = buildZoomedState(1);

  expect(planDetailTile(layout, camera, 0)?.region).toMatchObject({ y: 0, height: 600 });
});
