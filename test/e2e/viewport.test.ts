import type { PreviewApp } from '../../scripts/browser/PreviewApp';
import { importAndOpenDiagram, waitForPageBounds } from '../../scripts/browser/viewerActions';
import { getDistance, getRectCenter, inflateRect, type Point } from '../../src/utils/graphics/geometry';
import { buildVsdx } from '../builders/vsdx/buildVsdx';
import { createRectangle } from '../builders/vsdx/diagramSpec';
import { decodeImage } from '../support/rasterizer/decodeImage';
import { openApp } from './support/openApp';

const PAGE = { widthIn: 11.69, heightIn: 8.27 };
/** A red square that is 1.6 dp wide on the fitted page. In inches from the bottom left. */
const MARKER = { x: 7.3, y: 5.1, width: 0.05, height: 0.05 };
const RED = [255, 0, 0, 255];
const SELECTION_COLOR = [0x0a, 0x6b, 0x74, 255];
const PIXEL_RATIO = 2;

async function openMarkedDiagram() {
  const marker = createRectangle({ ...MARKER, cells: { FillForegnd: '#FF0000', LinePattern: 0 }, data: { Tag: 'M1' } });
  const app = await openApp();
  await importAndOpenDiagram(app, {
    name: 'Plan.vsdx',
    bytes: buildVsdx({ pages: [{ ...PAGE, shapes: [marker] }, PAGE] }),
  });
  return app;
}

async function locateMarker(app: PreviewApp): Promise<Point> {
  const bounds = await waitForPageBounds(app);
  const dpPerInch = bounds.width / PAGE.widthIn;
  const { x, y } = getRectCenter(MARKER);
  return { x: bounds.x + x * dpPerInch, y: bounds.y + (PAGE.heightIn - y) * dpPerInch };
}

async function zoomToMaximum(app: PreviewApp) {
  await app.touchScreen.pinchFingers(await locateMarker(app), 6, 240);
  await waitForPageBounds(app);
}

/** Waits until the detail tile has one image pixel per screen pixel, and captures the screen around the marker. */
async function captureMarker(app: PreviewApp) {
  const center = await locateMarker(app);
  await app.page.waitForFunction(() => {
    const image = document.querySelector<HTMLImageElement>('[data-testid="detail-tile"] img');
    return image && Math.abs(image.getBoundingClientRect().width * devicePixelRatio - image.naturalWidth) < 1;
  });
  return decodeImage(await app.page.screenshot({ clip: inflateRect({ ...center, width: 0, height: 0 }, 60) }));
}

it('keeps the page point between two fingers that spread and move', async () => {
  const app = await openMarkedDiagram();
  const { x, y } = await locateMarker(app);

  await app.touchScreen.dispatchTouches('touchStart', [
    { x: x - 15, y },
    { x: x + 15, y },
  ]);
  await app.touchScreen.dispatchTouches('touchMove', [
    { x: 50, y: 250 },
    { x: 250, y: 450 },
  ]);

  expect(getDistance(await locateMarker(app), { x: 150, y: 350 })).toBeLessThan(0.5);
});

it('draws edges without blur at zoom 32', async () => {
  const app = await openMarkedDiagram();
  const fittedWidth = (await waitForPageBounds(app)).width;

  await zoomToMaximum(app);

  const expectedWidthPx = (MARKER.width / PAGE.widthIn) * fittedWidth * 32 * PIXEL_RATIO;
  const { width } = (await captureMarker(app)).findColorBounds(RED)!;
  // Each of the two edges can cover one pixel in part.
  expect(Math.abs(expectedWidthPx - width)).toBeLessThan(2);
});

it('centers an overlay on its shape within a pixel at zoom 32', async () => {
  const app = await openMarkedDiagram();
  await zoomToMaximum(app);

  await app.touchScreen.tapPoint(await locateMarker(app));
  await app.waitForText('M1');

  const image = await captureMarker(app);
  const [markerCenter, outlineCenter] = [RED, SELECTION_COLOR].map(color =>
    getRectCenter(image.findColorBounds(color)!),
  );
  expect(getDistance(markerCenter, outlineCenter)).toBeLessThan(1);
});

it('pans a zoomed page by the distance of the finger instead of turning it', async () => {
  const app = await openMarkedDiagram();
  await zoomToMaximum(app);
  const { x, y } = await locateMarker(app);

  await app.touchScreen.dragFinger({ x: 340, y: 300 }, { x: 40, y: 400 });

  expect(getDistance(await locateMarker(app), { x: x - 300, y: y + 100 })).toBeLessThan(0.5);
});

it('brings the next page to where the fitted page was on a swipe', async () => {
  const app = await openMarkedDiagram();
  const firstPageBounds = await waitForPageBounds(app);

  await app.touchScreen.swipeFinger({ x: 340, y: 400 }, { x: 80, y: 410 });

  expect(await waitForPageBounds(app, 1)).toEqual(firstPageBounds);
});
