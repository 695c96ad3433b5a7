import { createFolder, getListedItem, importFiles, waitForThumbnails } from '../../scripts/browser/libraryActions';
import type { PreviewApp } from '../../scripts/browser/PreviewApp';
import { buildVsdx } from '../builders/vsdx/buildVsdx';
import { createRectangle } from '../builders/vsdx/diagramSpec';
import { openApp } from './support/openApp';

function createFilledDiagram(name: string, color: string) {
  const shape = createRectangle({ x: 0, y: 0, width: 11, height: 8.5, cells: { FillForegnd: color } });
  return { name, bytes: buildVsdx({ pages: [{ shapes: [shape] }] }) };
}

const FILES = [createFilledDiagram('Red.vsdx', '#ff0000'), createFilledDiagram('Blue.vsdx', '#0000ff')];

/** Returns the red, green and blue of the center pixel, each rounded to 0 or 1. */
function readThumbnailColor(app: PreviewApp, fileName: string) {
  return getListedItem(app, fileName)
    .locator('img')
    .evaluate((image: HTMLImageElement) =>
      image.decode().then(() => {
        const context = new OffscreenCanvas(1, 1).getContext('2d')!;
        context.drawImage(image, -image.naturalWidth / 2, -image.naturalHeight / 2);
        return Array.from(context.getImageData(0, 0, 1, 1).data.slice(0, 3), channel => Math.round(channel / 255));
      }),
    );
}

it("shows each document's own first page as its thumbnail", async () => {
  const app = await openApp();

  await importFiles(app, FILES);

  expect(await readThumbnailColor(app, 'Red.vsdx')).toEqual([1, 0, 0]);
  expect(await readThumbnailColor(app, 'Blue.vsdx')).toEqual([0, 0, 1]);
});

it('files a document by long press, and still has it there after a restart', async () => {
  const app = await openApp();
  await createFolder(app, 'Site A');
  await importFiles(app, FILES);

  await app.touchScreen.longPressElement(getListedItem(app, 'Red.vsdx'));
  await app.tapButton('Move');
  await app.tapButton('Site A Empty');
  await app.tapButton('Move here');
  await app.waitForText('Moved to Site A');
  await app.page.reload();
  await getListedItem(app, 'Site A').tap();

  await getListedItem(app, 'Red.vsdx').waitFor();
  expect(await getListedItem(app, 'Blue.vsdx').count()).toBe(0);
});

it('lays documents out side by side on a tablet', async () => {
  const app = await openApp('tablet');

  await importFiles(app, FILES);
  await waitForThumbnails(app, FILES.length);

  const [redBox, blueBox] = await Promise.all(FILES.map(({ name }) => getListedItem(app, name).boundingBox()));
  expect(redBox!.y).toBe(blueBox!.y);
});
