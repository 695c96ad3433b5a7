import { addPhoto, markUpSample, placeAllAnnotations, waitForAnnotator } from '../../scripts/browser/annotatorActions';
import { getListedItem } from '../../scripts/browser/libraryActions';
import type { PreviewApp } from '../../scripts/browser/PreviewApp';
import { toScreenPoints, waitForPageBounds } from '../../scripts/browser/viewerActions';
import { getRectCenter, getRectCorners } from '../../src/utils/graphics/geometry';
import { openApp } from './support/openApp';
import { waitForAssertion } from './support/waitForAssertion';

const PLACED_TYPES = ['image', 'highlight', 'ink', 'arrow', 'oval', 'rectangle', 'stamp', 'note'];

/** Returns the screen coordinates of the corners of every annotation. */
async function measureAnnotations({ page }: PreviewApp) {
  const rects = await Promise.all(
    PLACED_TYPES.map(async type => {
      await page.getByTestId(`annotation-${type}`).waitFor();
      return (await page.getByTestId(`annotation-${type}`).boundingBox())!;
    }),
  );
  return rects.flatMap(getRectCorners).flatMap(({ x, y }) => [x, y]);
}

it('places all eight annotations by touch, and finds them in the same places after a reload', async () => {
  const app = await openApp();
  await markUpSample(app);
  await placeAllAnnotations(app);
  await app.waitForText(/^Saved$/);
  const expectedCoordinates = await measureAnnotations(app);

  await app.page.reload();
  await getListedItem(app, 'Site A network.pdf').tap();
  await waitForAnnotator(app);

  expect(await measureAnnotations(app)).toEqual(expectedCoordinates.map(coordinate => expect.closeTo(coordinate, 0)));
});

describe('a new photo', () => {
  async function addPhotoToSample() {
    const app = await openApp();
    await markUpSample(app);
    await addPhoto(app);
    return { app, measurePhoto: async () => (await app.page.getByTestId('annotation-image').boundingBox())! };
  }

  it('lands on the empty paper at the top right of the sample', async () => {
    const { app, measurePhoto } = await addPhotoToSample();
    const [emptyAreaCorner] = await toScreenPoints(app, [{ x: 480, y: 290 }]);

    const { x, y, height } = await measurePhoto();

    expect(x).toBeGreaterThan(emptyAreaCorner.x);
    expect(y + height).toBeLessThan(emptyAreaCorner.y);
  });

  it('is resized by its corner handle', async () => {
    const { app, measurePhoto } = await addPhotoToSample();
    const { x, y, width, height } = await measurePhoto();

    await app.touchScreen.dragFinger({ x, y: y + height }, { x: x - width, y: y + 2 * height });

    await waitForAssertion(async () => expect((await measurePhoto()).width / width).toBeCloseTo(2, 1));
  });
});

it('draws ink under the finger before it lifts', async () => {
  const app = await openApp();
  await markUpSample(app);
  await app.tapButton('Freehand');

  await app.touchScreen.dispatchTouches('touchStart', [{ x: 60, y: 200 }]);
  for (const x of [100, 140, 180]) await app.touchScreen.dispatchTouches('touchMove', [{ x, y: 240 }]);

  const liveInk = app.page.getByTestId('live-ink').and(app.page.locator('[d*="180.0"]'));
  expect(getRectCenter((await liveInk.boundingBox())!)).toEqual({
    x: expect.closeTo(120, 0),
    y: expect.closeTo(220, 0),
  });
});

it('zooms with two fingers while a drawing tool is active, and leaves no annotation', async () => {
  const app = await openApp();
  await markUpSample(app);
  await app.tapButton('Freehand');
  const fittedBounds = await waitForPageBounds(app);

  await app.touchScreen.pinchFingers(getRectCenter(fittedBounds), 60, 180);

  expect((await waitForPageBounds(app)).width / fittedBounds.width).toBeCloseTo(3, 1);
  expect(await app.getButton('Undo').isDisabled()).toBe(true);
});
