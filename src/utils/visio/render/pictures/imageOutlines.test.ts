import { createSolidImage } from '../../../../../test/builders/pictures/bitmaps';
import { flattenItems, getPathBounds } from '../../../../../test/builders/shapeSheetRendering';
import type { ShapeSpec } from '../../../../../test/builders/vsdx/diagramSpec';
import { openTestDiagram } from '../../../../../test/builders/vsdx/openTestDiagram';

const FRAME_CELLS = { Width: 1, Height: 1, PinX: 0.5, PinY: 0.5 };
const ALWAYS_SHOW_SHADOW = 2;

/** Returns a picture of one inch whose right half is transparent. */
async function createPicture(effectCells: Record<string, number> = {}) {
  const bytes = await createSolidImage('red', 50, 100).extend({ right: 50, background: '#0000' }).png().toBuffer();
  return { cells: { ...FRAME_CELLS, ...effectCells }, picture: { type: 'Bitmap' as const, bytes } };
}

async function renderShape(shape: ShapeSpec) {
  const diagram = await openTestDiagram({ pages: [{ shapes: [shape] }] });
  const { displayList, warnings } = await diagram.buildDisplayList(0, { target: 'print' });
  const effectItem = flattenItems(displayList.items).find(item => item.type === 'path');
  return { warnings, effectBounds: effectItem && getPathBounds(effectItem.path) };
}

const OPAQUE_HALF_WITHOUT_WARNING = { effectBounds: { left: 0, right: 36 }, warnings: [] };

it('lets only the opaque part of a picture cast a shadow', async () => {
  expect(await renderShape(await createPicture({ ShdwPattern: 1 }))).toMatchObject(OPAQUE_HALF_WITHOUT_WARNING);
});

it('draws a glow around the opaque part of a picture', async () => {
  expect(await renderShape(await createPicture({ GlowSize: 0.01 }))).toMatchObject(OPAQUE_HALF_WITHOUT_WARNING);
});

it('includes a picture in the shadow of its group', async () => {
  const cells = { ...FRAME_CELLS, ShdwPattern: 1, ShapeShdwShow: ALWAYS_SHOW_SHADOW };

  expect(await renderShape({ cells, children: [await createPicture()] })).toMatchObject(OPAQUE_HALF_WITHOUT_WARNING);
});

it('omits the shadow of a picture with damaged pixels, with a warning', async () => {
  const shape = await createPicture({ ShdwPattern: 1 });
  const dataOffset = shape.picture.bytes.indexOf('IDAT') + 4;
  shape.picture.bytes.fill(0, dataOffset, dataOffset + 16);

  expect((await renderShape(shape)).warnings).toMatchObject([{ detail: 'shadow of a transparent picture' }]);
});
