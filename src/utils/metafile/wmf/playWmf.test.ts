import { BLUE, buildBlockDib, GREEN, RED } from '../../../../test/builders/pictures/bitmaps';
import { buildEmf, emf } from '../../../../test/builders/pictures/emf';
import { drawMetafile } from '../../../../test/builders/pictures/rasterize';
import { buildPlaceableWmf, buildWmf, wmf } from '../../../../test/builders/pictures/wmf';
import { flattenItems, getPathBounds } from '../../../../test/builders/shapeSheetRendering';
import { listGlyphs } from '../../../../test/builders/textRendering';
import { ImageFormatError } from '../../images/ImageFormatError';

const FILL_FRAME = wmf.drawRectangle(0, 0, 100, 100);

function drawRecords(...records) {
  return drawMetafile(buildPlaceableWmf(...records));
}

it('takes its frame from the placeable header', async () => {
  const { leafItems } = await drawRecords(wmf.drawRectangle(10, 20, 30, 40));

  expect(getPathBounds(leafItems[0].path)).toEqual({ left: 10, top: 20, right: 30, bottom: 40 });
});

it('takes its frame from its window', async () => {
  const bytes = buildWmf(
    wmf.setWindowOrigin(100, 400),
    wmf.setWindowExtent(200, -400),
    wmf.drawPolygon(100, 0, 200, 0, 200, 100),
  );

  const { leafItems } = await drawMetafile(bytes);

  expect(getPathBounds(leafItems[0].path)).toEqual({ left: 0, top: 75, right: 50, bottom: 100 });
});

it('rejects a file without a frame', async () => {
  await expect(drawMetafile(buildWmf(FILL_FRAME))).rejects.toThrow(ImageFormatError);
});

it('gives a new object the lowest free index', async () => {
  const objects = [wmf.createBrush(RED), wmf.createBrush(GREEN), wmf.deleteObject(0), wmf.createBrush(BLUE)];

  const { getColor } = await drawRecords(...objects, wmf.selectObject(0), FILL_FRAME);

  expect(getColor(50, 50)).toBe('#0000ff');
});

it('counts a palette as an object', async () => {
  const { getColor } = await drawRecords(wmf.createPalette(), wmf.createBrush(RED), wmf.selectObject(1), FILL_FRAME);

  expect(getColor(50, 50)).toBe('#ff0000');
});

it('reads the parameters of a pie', async () => {
  const { leafItems } = await drawRecords(wmf.drawPie(0, 0, 100, 60, 50, 0, 0, 30));

  expect(getPathBounds(leafItems[0].path)).toEqual({ left: 0, top: 0, right: 50, bottom: 30 });
});

it('clips to a rectangle', async () => {
  const { getColor } = await drawRecords(wmf.intersectClipRect(0, 0, 50, 100), FILL_FRAME);

  expect([getColor(25, 75), getColor(75, 25)]).toEqual(['#ffffff', 'none']);
});

it('keeps the steps of a region', async () => {
  const { getColor } = await drawRecords(
    wmf.createRegion([
      [0, 50, 0, 20],
      [50, 100, 0, 100],
    ]),
    wmf.paintRegion(0),
  );

  expect([getColor(10, 25), getColor(22, 48), getColor(98, 52)]).toEqual(['#ffffff', 'none', '#ffffff']);
});

it('smooths the steps of a region that are too small to see', async () => {
  const scans = Array.from({ length: 1000 }, (_, y) => [y, y + 1, 0, y + 1]);

  const { items } = await drawRecords(wmf.setWindowExtent(10_000, 10_000), wmf.createRegion(scans), wmf.paintRegion(0));

  const { path } = flattenItems(items).find(item => item.type === 'path');
  expect(path.length).toBeLessThan(120);
  expect(getPathBounds(path)).toEqual({ left: 0, top: 0, right: 10, bottom: 10 });
});

it('adds the advances of both bytes of a Shift JIS character', async () => {
  const text = wmf.drawText([0x90, 0x7d, 0x41], 10, 50, [12, 8, 7]);

  const { items } = await drawRecords(wmf.createFont(128), wmf.selectObject(0), wmf.setTextAlignment(24), text);

  expect(listGlyphs(items)).toMatchObject([
    { text: '図', x: 10, y: 50 },
    { text: 'A', x: 30 },
  ]);
});

it('draws a bitmap', async () => {
  const { getColor } = await drawRecords(
    wmf.drawBitmap(
      buildBlockDib([
        [RED, GREEN],
        [BLUE, BLUE],
      ]),
      20,
    ),
  );

  expect([getColor(25, 25), getColor(75, 25), getColor(25, 75)]).toEqual(['#ff0000', '#00ff00', '#0000ff']);
});

it('prefers the EMF file that it was converted from', async () => {
  const original = buildEmf(emf.selectBrush(GREEN), emf.drawRectangle(0, 0, 100, 100));

  const { getColor } = await drawRecords(wmf.embedEmf(original), FILL_FRAME);

  expect(getColor(50, 50)).toBe('#00ff00');
});
