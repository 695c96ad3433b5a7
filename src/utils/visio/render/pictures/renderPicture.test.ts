import { nodeImageProcessor } from '../../../../../scripts/engine/nodeImageProcessor';
import { BLUE, BLUE_SVG, buildBlockDib, GREEN, packDib, RED } from '../../../../../test/builders/pictures/bitmaps';
import { buildInk, buildInkStroke, INK_PEN } from '../../../../../test/builders/pictures/ink';
import { encodeInt32s } from '../../../../../test/builders/pictures/littleEndian';
import { createTestContext, listLeafItems, rasterizeItems } from '../../../../../test/builders/pictures/rasterize';
import { buildPlaceableWmf, wmf } from '../../../../../test/builders/pictures/wmf';
import { buildPolylineGeometry, buildShape, resolveShape } from '../../../../../test/builders/shapeSheet';
import { getPathBounds } from '../../../../../test/builders/shapeSheetRendering';
import { buildCompoundFile } from '../../../../../test/builders/vsd/buildVsd';
import { EnvironmentError } from '../../../errors';
import { detectPictureFormat } from '../../../images/detectPictureFormat';
import { renderPicture } from './renderPicture';

const SHAPE_TO_PAGE = { a: 100, b: 0, c: 0, d: -100, e: 0, f: 100 };
const RED_OVER_BLUE = packDib(buildBlockDib([[RED], [BLUE]]));
const SVG_WITH_ENTITY = `<!DOCTYPE svg [<!ENTITY a "b">]>${BLUE_SVG}`;
const GREEN_METAFILE = buildPlaceableWmf(
  wmf.createBrush(GREEN),
  wmf.selectObject(0),
  wmf.drawRectangle(0, 0, 100, 100),
);

/** Draws a shape of one inch that fills the raster. */
async function drawPicture(bytes, { cells, sections, type = 'Bitmap', imageProcessor = nodeImageProcessor } = {}) {
  const foreignData = { type, loadBytes: async () => bytes };
  const shape = await resolveShape(
    buildShape({ id: 7, cells: { Width: 1, Height: 1, ...cells }, sections: sections ?? [], foreignData }),
  );
  const context = { ...createTestContext(), imageProcessor };
  const items = await renderPicture(shape, SHAPE_TO_PAGE, context);
  return { leafItems: listLeafItems(items), warnings: context.warnings, getColor: await rasterizeItems(items) };
}

it('draws a bitmap upright', async () => {
  const { getColor } = await drawPicture(RED_OVER_BLUE);

  expect([getColor(50, 25), getColor(50, 75)]).toEqual(['#ff0000', '#0000ff']);
});

it('crops a picture to its shape', async () => {
  const { getColor } = await drawPicture(RED_OVER_BLUE, {
    cells: { Width: 0.5, ImgWidth: 1, ImgHeight: 2, ImgOffsetY: -1 },
  });

  expect([getColor(25, 75), getColor(75, 75)]).toEqual(['#ff0000', 'none']);
});

it('clips a picture to the hidden geometry that ClippingPath names', async () => {
  const sections = [
    buildPolylineGeometry(
      [
        [0, 0],
        [1, 0],
        [0, 1],
      ],
      { NoShow: 1 },
    ),
  ];

  const { getColor } = await drawPicture(GREEN_METAFILE, { cells: { ClippingPath: 'Geometry1.Path' }, sections });

  expect([getColor(25, 75), getColor(75, 25)]).toEqual(['#00ff00', 'none']);
});

it.each([
  ['a bitmap', RED_OVER_BLUE, '#ff000099'],
  ['no metafile', GREEN_METAFILE, '#00ff00'],
])('applies Transparency to %s', async (_, bytes, expected) => {
  expect((await drawPicture(bytes, { cells: { Transparency: 0.4 } })).getColor(50, 25)).toBe(expected);
});

it.each([
  [{ Brightness: 0.75 }, '#e0e0e0'],
  [{ Contrast: 0.25 }, '#707070'],
  [{ Gamma: 2 }, '#9c9c9c'],
])('adjusts the gray level 0x60 by %j', async (cells, expected) => {
  expect((await drawPicture(packDib(buildBlockDib([[0x606060]])), { cells })).getColor(50, 50)).toBe(expected);
});

it('warns that a blur is omitted', async () => {
  const { warnings } = await drawPicture(RED_OVER_BLUE, { cells: { Blur: 0.5 } });

  expect(warnings).toEqual([{ type: 'omittedEffect', detail: 'Blur', shapeId: 7 }]);
});

it('draws the preview of an embedded object', async () => {
  const presentation = Buffer.concat([
    encodeInt32s(-1, 3, 4, 1, -1, 2, 0, 100, 100, GREEN_METAFILE.length),
    GREEN_METAFILE,
  ]);

  const { getColor } = await drawPicture(buildCompoundFile({ '\x02OlePres000': presentation }), { type: 'Object' });

  expect(getColor(50, 50)).toBe('#00ff00');
});

it.each([
  '',
  '\ufeff<?xml version="1.0"?>\n<!-- icon -->\n',
  '<!-- [MIT] <a@example.com> -->',
  '<!DOCTYPE svg PUBLIC "-//W3C//DTD SVG 1.1//EN" "svg11.dtd">',
])('draws an SVG file that starts with %j', async prolog => {
  expect((await drawPicture(Buffer.from(prolog + BLUE_SVG))).getColor(50, 50)).toBe('#0000ff');
});

it('rasterizes an SVG file for its size on the page', async () => {
  expect((await drawPicture(Buffer.from(BLUE_SVG))).leafItems).toMatchObject([{ image: { width: 1024 } }]);
});

it('draws ink', async () => {
  const { getColor } = await drawPicture(buildInk(INK_PEN, buildInkStroke([0, 100], [0, 100])), { type: 'Ink' });

  expect([getColor(25, 25), getColor(75, 25)]).toEqual(['#0000ff', 'none']);
});

it.each([
  ['bitmap', RED_OVER_BLUE, 'image'],
  ['metafile', GREEN_METAFILE, 'path'],
])('decodes a %s that two shapes share once', async (_, bytes, propertyName) => {
  const first = await drawPicture(bytes);
  const second = await drawPicture(bytes, { cells: { Width: 1.1, Height: 1.1 } });

  expect(second.leafItems[0][propertyName]).toBe(first.leafItems[0][propertyName]);
});

it.each([
  ['an empty picture', new Uint8Array()],
  ['an SVG file that declares an entity', Buffer.from(SVG_WITH_ENTITY)],
  ['an SVG file that declares an entity after a comment', Buffer.from(`<!-- ><svg -->${SVG_WITH_ENTITY}`)],
  ['an SVG file that resembles a WebP file', Buffer.from(`<!--    WEBP-->${SVG_WITH_ENTITY}`)],
  ['an object without a preview', buildCompoundFile({ Contents: Uint8Array.of(1) })],
])('draws %s as its bounding box, with a warning', async (_, bytes) => {
  const { leafItems, warnings } = await drawPicture(bytes);

  expect(getPathBounds(leafItems[0].path)).toEqual({ left: 0, top: 0, right: 100, bottom: 100 });
  expect(warnings).toMatchObject([{ type: 'undrawableImage', shapeId: 7 }]);
});

describe('a failure of the image processor', () => {
  /** Fails the first `failureCount` requests for an SVG file, and no other request. */
  function createFailingProcessor(failureCount) {
    const transcodeImage = jest.fn(async (bytes, options) => {
      if (detectPictureFormat(bytes) === 'svg' && failureCount-- > 0) throw new EnvironmentError('timeout');
      return nodeImageProcessor.transcodeImage(bytes, options);
    });
    return { transcodeImage };
  }

  it('leaves no warning when it occurs once', async () => {
    const { warnings } = await drawPicture(Buffer.from(BLUE_SVG), { imageProcessor: createFailingProcessor(1) });

    expect(warnings).toEqual([]);
  });

  it('becomes a warning when one picture always causes it', async () => {
    const { warnings } = await drawPicture(Buffer.from(BLUE_SVG), { imageProcessor: createFailingProcessor(Infinity) });

    expect(warnings).toMatchObject([{ type: 'undrawableImage', shapeId: 7 }]);
  });

  it('is not repeated for another shape with that picture', async () => {
    const bytes = Buffer.from(BLUE_SVG);
    const imageProcessor = createFailingProcessor(Infinity);
    await drawPicture(bytes, { imageProcessor });
    imageProcessor.transcodeImage.mockClear();

    await drawPicture(bytes, { imageProcessor });

    expect(imageProcessor.transcodeImage).not.toHaveBeenCalled();
  });
});
