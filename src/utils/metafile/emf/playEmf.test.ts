import { BLUE, buildBlockDib, buildColorDib, buildDib, GREEN, RED } from '../../../../test/builders/pictures/bitmaps';
import { buildEmf, buildEmfRecord, emf, NO_BOUNDS } from '../../../../test/builders/pictures/emf';
import { encodeInt16s, encodeInt32s } from '../../../../test/builders/pictures/littleEndian';
import { drawMetafile } from '../../../../test/builders/pictures/rasterize';
import { getPathBounds } from '../../../../test/builders/shapeSheetRendering';
import { joinGlyphTexts, listGlyphs } from '../../../../test/builders/textRendering';
import { BLACK, WHITE } from '../../graphics/color';

const FILL_FRAME_RED = [...emf.selectBrush(RED), emf.drawRectangle(0, 0, 100, 100)];

function drawRecords(...records) {
  return drawMetafile(buildEmf(...records));
}

describe('shapes', () => {
  it('leaves the background clear', async () => {
    const { getColor } = await drawRecords(emf.selectBrush(RED), emf.drawEllipse(0, 0, 100, 100));

    expect([getColor(50, 50), getColor(5, 5)]).toEqual(['#ff0000', 'none']);
  });

  it('draws a pie counterclockwise', async () => {
    const { leafItems } = await drawRecords(emf.drawPie(0, 0, 100, 60, 100, 30, 50, 0));

    expect(getPathBounds(leafItems[0].path)).toEqual({ left: 50, top: 0, right: 100, bottom: 30 });
  });

  it('draws a PolyDraw record whose last point closes the figure', async () => {
    const pointTypes = Buffer.of(6, 2, 3);

    const { leafItems } = await drawRecords(
      buildEmfRecord(92, NO_BOUNDS, encodeInt32s(3), encodeInt16s(10, 10, 90, 10, 50, 80), pointTypes),
    );

    expect(getPathBounds(leafItems[0].path)).toEqual({ left: 10, top: 10, right: 90, bottom: 80 });
  });

  it('joins the records of a path into one figure', async () => {
    const figure = [emf.moveTo(0, 0), emf.lineTo(50, 0), emf.drawBezierTo(60, 0, 60, 40, 50, 40)];

    const { leafItems } = await drawRecords(emf.beginPath(), figure, emf.endPath(), emf.fillPath());

    expect(leafItems.map(item => item.path.map(segment => segment.type))).toEqual([['move', 'line', 'cubic']]);
  });

  it.each([
    [1, 'none'],
    [2, '#ffffff'],
  ])('fills nested figures by fill mode %d', async (fillMode, expected) => {
    const figures = [emf.drawRectangle(0, 0, 100, 100), emf.drawRectangle(20, 20, 80, 80)];

    const { getColor } = await drawRecords(
      emf.setFillMode(fillMode),
      emf.beginPath(),
      figures,
      emf.endPath(),
      emf.fillPath(),
    );

    expect(getColor(50, 50)).toBe(expected);
  });

  it('scales the width and the dashes of a pen', async () => {
    const { leafItems } = await drawRecords(
      emf.setWorldTransform(2, 0, 0, 2, 0, 0),
      emf.selectPen(BLUE, 3, 1),
      emf.lineTo(9, 9),
    );

    expect(leafItems[0].stroke).toMatchObject({ paint: { color: BLUE }, width: 6, dashLengths: [18, 6] });
  });

  it('draws a pen of width 0 as a hairline', async () => {
    const { leafItems } = await drawRecords(emf.selectPen(BLUE, 0), emf.lineTo(9, 9));

    expect(leafItems[0].stroke.width).toBe(0.25);
  });

  it('leaves the gaps of a hatch clear in the transparent background mode', async () => {
    const { getColor } = await drawRecords(
      emf.setBackgroundMode(1),
      emf.selectBrush(RED, 2, 0),
      emf.drawRectangle(0, 0, 99, 99),
    );

    expect([getColor(50, 12), getColor(50, 15)]).toEqual(['none', expect.stringMatching(/^#ff0000/)]);
  });

  it('fills a rectangle with a vertical gradient', async () => {
    const vertices = [
      encodeInt32s(0, 0),
      encodeInt16s(0xff00, 0, 0, 0),
      encodeInt32s(100, 100),
      encodeInt16s(0, 0, 0xff00, 0),
    ];

    const { getColor } = await drawRecords(
      buildEmfRecord(118, NO_BOUNDS, encodeInt32s(2, 1, 1), ...vertices, encodeInt32s(0, 1, 0)),
    );

    expect([getColor(90, 0), getColor(10, 99)]).toEqual(['#fe0001', '#0100fe']);
  });
});

describe('coordinates', () => {
  it.each([
    { name: 'anisotropic', mapMode: 8, expected: { left: 0, top: 75, right: 50, bottom: 100 } },
    { name: 'isotropic', mapMode: 7, expected: { left: 0, top: 75, right: 25, bottom: 100 } },
  ])('maps an $name window whose y axis points up', async ({ mapMode, expected }) => {
    const mapping = [
      emf.setMapMode(mapMode),
      emf.setWindowOrigin(0, 400),
      emf.setWindowExtent(200, -400),
      emf.setViewportExtent(100, 100),
    ];

    const { leafItems } = await drawRecords(mapping, emf.drawRectangle(0, 0, 100, 100));

    expect(getPathBounds(leafItems[0].path)).toEqual(expected);
  });

  it('restores the state from several levels back', async () => {
    const states = [RED, GREEN, BLUE].flatMap(color => [...emf.selectBrush(color), emf.saveState()]);

    const { getColor } = await drawRecords(states, emf.restoreState(-2), emf.drawRectangle(0, 0, 100, 100));

    expect(getColor(50, 50)).toBe('#00ff00');
  });
});

describe('clipping', () => {
  it('intersects and excludes rectangles', async () => {
    const { getColor } = await drawRecords(
      emf.intersectClipRect(0, 0, 60, 100),
      emf.excludeClipRect(0, 0, 30, 100),
      FILL_FRAME_RED,
    );

    expect([getColor(15, 50), getColor(45, 50), getColor(75, 50)]).toEqual(['none', '#ff0000', 'none']);
  });

  it('takes any number of intersected rectangles', async () => {
    const { getColor } = await drawRecords(Array(500).fill(emf.intersectClipRect(0, 0, 50, 100)), FILL_FRAME_RED);

    expect([getColor(25, 50), getColor(75, 50)]).toEqual(['#ff0000', 'none']);
  });

  it('clips to a path without drawing it', async () => {
    const clip = [emf.beginPath(), emf.drawPolygon(0, 0, 100, 0, 0, 100), emf.endPath(), emf.selectClipPath(5)];

    const { getColor, leafItems } = await drawRecords(clip, FILL_FRAME_RED);

    expect([getColor(20, 20), getColor(80, 80), leafItems.length]).toEqual(['#ff0000', 'none', 1]);
  });

  it('removes the clip when an absent region replaces it', async () => {
    const { getColor } = await drawRecords(
      emf.intersectClipRect(0, 0, 1, 1),
      emf.selectClipRegion(0, 5),
      FILL_FRAME_RED,
    );

    expect(getColor(50, 50)).toBe('#ff0000');
  });
});

describe('text', () => {
  const BASELINE = 24;

  async function drawGlyphs(...records) {
    return listGlyphs((await drawRecords(emf.selectFont(), ...records)).items);
  }

  it('places each character by the stored advances', async () => {
    const glyphs = await drawGlyphs(emf.setTextAlignment(BASELINE), emf.drawText('ab', 10, 50, { advance: 20 }));

    expect(glyphs).toMatchObject([
      { text: 'a', x: 10, y: 50, run: { fontSize: 10 } },
      { text: 'b', x: 30, y: 50 },
    ]);
  });

  it('hangs centered text from its top', async () => {
    const [glyph] = await drawGlyphs(emf.setTextAlignment(6), emf.drawText('ab', 50, 50));

    expect(glyph).toMatchObject({ x: 44, y: 58.33 });
  });

  it('continues at the current position', async () => {
    const glyphs = await drawGlyphs(
      emf.setTextAlignment(BASELINE | 1),
      emf.moveTo(10, 50),
      emf.drawText('a', 0, 0),
      emf.drawText('b', 0, 0),
    );

    expect(glyphs.map(glyph => glyph.x)).toEqual([10, 16]);
  });

  it('takes a positive height as the ascent plus the descent', async () => {
    const [glyph] = await drawGlyphs(emf.selectFont({ height: 34 }), emf.drawText('a', 0, 0));

    expect(glyph.run.fontSize).toBeCloseTo(30, 1);
  });

  it('turns counterclockwise by the escapement', async () => {
    const [glyph] = await drawGlyphs(emf.selectFont({ escapement: 900 }), emf.drawText('a', 50, 50));

    expect(glyph.angle).toBe(-90);
  });

  it('stays upright in a window whose y axis points up', async () => {
    const [glyph] = await drawGlyphs(emf.setMapMode(8), emf.setWindowExtent(1, -1), emf.drawText('a', 50, -50));

    expect(glyph).toMatchObject({ angle: 0, isMirrored: false });
  });

  it('resolves the glyph indexes of a core font', async () => {
    const glyphs = await drawGlyphs(emf.drawText('\x24\x14\u023b', 0, 0, { options: 0x10 }));

    expect(joinGlyphTexts(glyphs)).toBe('A1Б');
  });

  it('warns of glyph indexes in an unknown order', async () => {
    const { warnings } = await drawRecords(
      emf.selectFont({ family: 'Calibri' }),
      emf.drawText('\x24', 0, 0, { options: 0x10 }),
    );

    expect(warnings).toMatchObject([{ type: 'undrawableImage' }]);
  });
});

describe('bitmaps', () => {
  const [COPY, INVERTED_COPY, AND, OR, XOR] = [0xcc0020, 0x330008, 0x8800c6, 0xee0086, 0x660046];

  it('counts the source rectangle from the bottom row', async () => {
    const dib = buildBlockDib([
      [RED, GREEN],
      [BLUE, WHITE],
    ]);

    const { getColor } = await drawRecords(emf.drawBitmap(dib, COPY, [0, 0, 10, 10]));

    expect(getColor(50, 50)).toBe('#0000ff');
  });

  it.each([
    { name: 'AND, OR', operations: [AND, OR], colors: [BLACK, WHITE, RED, BLACK] },
    { name: 'AND, XOR', operations: [AND, XOR], colors: [BLACK, WHITE, RED, BLACK] },
    { name: 'OR, AND', operations: [OR, AND], colors: [WHITE, BLACK, RED, WHITE] },
    { name: 'XOR, AND, XOR', operations: [XOR, AND, XOR], colors: [RED, BLUE, BLACK, WHITE, RED, BLUE] },
    { name: 'AND', operations: [AND], colors: [RED, WHITE] },
  ])('turns the sequence $name into one transparent image', async ({ operations, colors }) => {
    const records = operations.map((operation, index) =>
      emf.drawBitmap(buildBlockDib([colors.slice(2 * index, 2 * index + 2)]), operation),
    );

    const { getColor, leafItems } = await drawRecords(records);

    expect([getColor(25, 50), getColor(75, 50), leafItems.length]).toEqual(['#ff0000', 'none', 1]);
  });

  it('inverts the palette of a bitmap that is large enough for the image processor', async () => {
    const dib = buildColorDib(Array(100).fill(Array(100).fill(RED)));

    const { getColor } = await drawRecords(emf.drawBitmap(dib, INVERTED_COPY));

    expect(getColor(50, 50)).toBe('#00ffff');
  });

  it('turns a dithered outline between two XOR fills into a translucent shape', async () => {
    const xorFill = [...emf.selectBrush(RED), emf.transferBrush(0x5a0049)];
    const mask = [
      emf.setPenOperation(9),
      ...emf.selectBitmapBrush(buildColorDib([[BLACK, WHITE]])),
      emf.drawRectangle(0, 0, 50, 100),
    ];

    const { getColor } = await drawRecords(xorFill, mask, xorFill);

    expect([getColor(25, 50), getColor(75, 50)]).toEqual(['#ff00007f', 'none']);
  });

  it('blends a bitmap with premultiplied alpha', async () => {
    const rows = Array(10).fill(Array(10).fill([0, 0, 0x80, 0x80]).flat());

    const { getColor } = await drawRecords(emf.blendBitmap(buildDib({ width: 10, bitsPerPixel: 32, rows })));

    expect(getColor(50, 50)).toBe('#ff000080');
  });
});

describe('bad input', () => {
  it.each([
    ['a record that is too short', emf.drawRectangle(0, 0)],
    ['a transform that is not a number', emf.setWorldTransform(NaN, 0, 0, 1, 0, 0)],
    ['a flood fill', buildEmfRecord(53, encodeInt32s(0, 0, 0, 0))],
  ])('warns of %s and draws what follows', async (_, record) => {
    const { getColor, warnings } = await drawRecords(record, FILL_FRAME_RED);

    expect([getColor(50, 50), warnings.map(warning => warning.type)]).toEqual(['#ff0000', ['undrawableImage']]);
  });

  it('warns of a truncated file and draws what precedes the cut', async () => {
    const bytes = buildEmf(FILL_FRAME_RED, emf.drawRectangle(0, 0, 1, 1));

    const { getColor, warnings } = await drawMetafile(bytes.subarray(0, -24));

    expect([getColor(50, 50), warnings.length]).toEqual(['#ff0000', 1]);
  });
});

it('warns of a bitmap whose colors are indexes into a logical palette', async () => {
  const colorUsageOffset = 64;
  const record = emf.drawBitmap(buildColorDib([[RED]]));
  record.writeUInt32LE(1, colorUsageOffset);

  expect((await drawRecords(record)).warnings).toMatchObject([{ detail: 'logical palette is not supported' }]);
});

it('warns of a brush whose color is an index into a logical palette', async () => {
  const { warnings } = await drawRecords(buildEmfRecord(39, encodeInt32s(1, 0, 0x01000005, 0)));

  expect(warnings).toMatchObject([{ detail: expect.stringContaining('logical palette entry 5') }]);
});
