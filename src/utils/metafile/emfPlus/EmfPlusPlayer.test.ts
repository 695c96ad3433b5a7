import { createSolidImage, GREEN } from '../../../../test/builders/pictures/bitmaps';
import { buildEmf, emf } from '../../../../test/builders/pictures/emf';
import { emfPlus } from '../../../../test/builders/pictures/emfPlus';
import { drawMetafile } from '../../../../test/builders/pictures/rasterize';
import { getPathBounds } from '../../../../test/builders/shapeSheetRendering';
import { listGlyphs } from '../../../../test/builders/textRendering';

const OPAQUE_RED = 0xffff0000;
const OPAQUE_BLUE = 0xff0000ff;
const GDI_RECTANGLE = emf.drawRectangle(0, 0, 100, 100);
const LINE_WITH_ARROWHEAD = emfPlus.drawLine(OPAQUE_RED, 1, { endCap: 0x14 });

function drawRecords(...records) {
  return drawMetafile(buildEmf(emfPlus.beginFile(), ...records));
}

describe('GDI records', () => {
  it('skips the GDI copy of a record', async () => {
    const { getColor } = await drawRecords(emfPlus.fillRect(0x99ff0000), GDI_RECTANGLE);

    expect(getColor(50, 50)).toBe('#ff000099');
  });

  it('draws the GDI records that follow GetDC', async () => {
    const { getColor } = await drawRecords(emfPlus.getDeviceContext(), emf.selectBrush(GREEN), GDI_RECTANGLE);

    expect(getColor(50, 50)).toBe('#00ff00');
  });

  it('draws only the copy of an unsupported record, with the state of the skipped copies', async () => {
    const skippedCopy = [...emf.selectBrush(GREEN), GDI_RECTANGLE];

    const { leafItems, warnings } = await drawRecords(
      skippedCopy,
      LINE_WITH_ARROWHEAD,
      GDI_RECTANGLE,
      emfPlus.saveState(),
      skippedCopy,
    );

    expect([leafItems.map(item => item.fill.color), warnings]).toEqual([[GREEN], []]);
  });

  it('warns of an unsupported record in a file without copies', async () => {
    const { warnings } = await drawMetafile(buildEmf(emfPlus.beginFile({ isDual: false }), LINE_WITH_ARROWHEAD));

    expect(warnings).toEqual([{ type: 'undrawableImage', detail: 'EMF+ line end marker is not supported' }]);
  });
});

describe('state', () => {
  it('applies the world transform and then the page unit', async () => {
    const { leafItems } = await drawRecords(
      emfPlus.setPageUnit(3),
      emfPlus.setWorldTransform(1, 0, 0, 1, 9, 0),
      emfPlus.fillRect(OPAQUE_RED, [0, 0, 36, 72]),
    );

    expect(getPathBounds(leafItems[0].path)).toEqual({ left: 12, top: 0, right: 60, bottom: 96 });
  });

  it('scales the width of a pen', async () => {
    const { leafItems } = await drawRecords(
      emfPlus.setWorldTransform(2, 0, 0, 2, 0, 0),
      emfPlus.drawLine(OPAQUE_RED, 3),
    );

    expect(leafItems[0].stroke.width).toBe(6);
  });

  it.each([
    { name: 'replace', combineMode: 0, expectedXs: [37, 62] },
    { name: 'intersect', combineMode: 1, expectedXs: [37] },
    { name: 'union', combineMode: 2, expectedXs: [12, 37, 62] },
    { name: 'xor', combineMode: 3, expectedXs: [12, 62] },
    { name: 'exclude', combineMode: 4, expectedXs: [12] },
    { name: 'complement', combineMode: 5, expectedXs: [62] },
  ])('combines two clips by $name', async ({ combineMode, expectedXs }) => {
    const clips = [emfPlus.setClipRect(0, [0, 0, 50, 100]), emfPlus.setClipRect(combineMode, [25, 0, 50, 100])];

    const { getColor } = await drawRecords(clips, emfPlus.fillRect(OPAQUE_RED));

    expect([12, 37, 62, 87].filter(x => getColor(x, 50) !== 'none')).toEqual(expectedXs);
  });

  it('restores a saved clip', async () => {
    const { getColor } = await drawRecords(
      emfPlus.saveState(),
      emfPlus.setClipRect(1, [0, 0, 1, 1]),
      emfPlus.restoreState(),
      emfPlus.fillRect(OPAQUE_RED),
    );

    expect(getColor(50, 50)).toBe('#ff0000');
  });
});

describe('drawing', () => {
  it('strokes a path object with the pen that the record names', async () => {
    const { leafItems } = await drawRecords(emfPlus.drawPath(OPAQUE_BLUE, 3, [0, 25, 50, 25]));

    expect(leafItems).toMatchObject([
      { path: [{ x: 0 }, { x: 50 }], stroke: { paint: { color: 0x0000ff }, width: 3 } },
    ]);
  });

  it.each([
    [0, 'none'],
    [0x2000, '#ff0000'],
  ])('fills the center of a star by the path flags %d', async (pathFlags, expected) => {
    const star = [50, 0, 80, 100, 0, 35, 100, 35, 20, 100];

    const { getColor } = await drawRecords(emfPlus.fillPolygonPath(OPAQUE_RED, star, pathFlags));

    expect(getColor(50, 55)).toBe(expected);
  });

  it.each([
    { name: 'repeats', wrapMode: 0, expectedColors: [0xff0000, 0x0000ff, 0xff0000, 0x0000ff] },
    { name: 'mirrors', wrapMode: 1, expectedColors: [0xff0000, 0x0000ff, 0x0000ff, 0xff0000] },
  ])('$name a gradient that is shorter than the shape', async ({ wrapMode, expectedColors }) => {
    const { leafItems } = await drawRecords(
      emfPlus.fillWithGradient(OPAQUE_RED, OPAQUE_BLUE, { length: 50, wrapMode }),
    );

    expect(leafItems[0].fill).toMatchObject({ transform: { a: 100 }, stops: expectedColors.map(color => ({ color })) });
  });

  it('leaves gaps between the dots of a pen with round caps', async () => {
    const { leafItems } = await drawRecords(emfPlus.drawLine(OPAQUE_RED, 4, { startCap: 2, endCap: 2, lineStyle: 2 }));

    expect(leafItems[0].stroke).toMatchObject({ cap: 'round', dashLengths: [0.01, 8] });
  });

  it('places each character of a text', async () => {
    const { items } = await drawRecords(emfPlus.setWorldTransform(2, 0, 0, 2, 0, 0), emfPlus.drawText('ab', 5, 20));

    expect(listGlyphs(items)).toMatchObject([
      { text: 'a', x: 10, y: 40, run: { fontSize: 20 } },
      { text: 'b', x: 26 },
    ]);
  });

  it('keeps the transparency of an embedded PNG', async () => {
    const object = emfPlus.encodeBitmapObject(await createSolidImage('#ff000080', 10, 10).png().toBuffer());

    const { getColor } = await drawRecords(emfPlus.drawImage(object, [0, 0, 10, 10], [50, 0, 50, 100]));

    expect([getColor(25, 50), getColor(75, 50)]).toEqual(['none', '#ff000080']);
  });

  it('crops and places a nested metafile', async () => {
    const object = emfPlus.encodeMetafileObject(buildEmf(emf.selectBrush(GREEN), emf.drawRectangle(25, 0, 100, 100)));

    const { getColor } = await drawRecords(emfPlus.drawImage(object, [0, 0, 50, 100], [0, 0, 80, 100]));

    expect([getColor(30, 50), getColor(60, 50), getColor(90, 50)]).toEqual(['none', '#00ff00', 'none']);
  });
});

describe('a path gradient', () => {
  const SQUARE = [0, 0, 100, 0, 100, 100, 0, 100];

  it('has one color along a line parallel to a side of its polygon', async () => {
    const { getColor } = await drawRecords(emfPlus.fillWithPathGradient(OPAQUE_RED, OPAQUE_BLUE, SQUARE));

    expect([getColor(30, 25), getColor(50, 25), getColor(25, 70)]).toEqual(Array(3).fill('#82007d'));
  });

  it('is approximated with a warning when its polygon has many sides', async () => {
    const zigzag = Array.from({ length: 9 }, (_, index) => [10 * index, index % 2]).flat();

    const { warnings } = await drawRecords(emfPlus.fillWithPathGradient(OPAQUE_RED, OPAQUE_BLUE, zigzag));

    expect(warnings).toMatchObject([{ detail: 'EMF+ path gradient is not supported' }]);
  });
});

it('warns of an image that its attributes would tile', async () => {
  const bitmap = emfPlus.encodeBitmapObject(await createSolidImage('red').png().toBuffer());

  const { warnings } = await drawRecords(emfPlus.drawImage(bitmap, [0, 0, 40, 20], [0, 0, 100, 100]));

  expect(warnings).toMatchObject([{ detail: 'EMF+ image tiling is not supported' }]);
});

describe('a path that is filled and then stroked', () => {
  const FILL = emfPlus.fillPolygonPath(OPAQUE_RED, [0, 0, 90, 0, 0, 90]);
  const STROKE = emfPlus.strokeLastPath(OPAQUE_BLUE, 2);

  it('becomes one item', async () => {
    const { leafItems } = await drawRecords(FILL, STROKE);

    expect(leafItems).toMatchObject([{ fill: { color: 0xff0000 }, stroke: { paint: { color: 0x0000ff } } }]);
  });

  it('keeps the first stroke under a second one', async () => {
    const { leafItems } = await drawRecords(FILL, STROKE, emfPlus.strokeLastPath(OPAQUE_RED, 1));

    expect(leafItems.map(item => item.stroke.paint.color)).toEqual([0x0000ff, 0xff0000]);
  });

  it.each([
    ['another drawing', emfPlus.fillRect(OPAQUE_RED)],
    ['a transform', emfPlus.setWorldTransform(1, 0, 0, 1, 5, 5)],
    ['a clip', emfPlus.setClipRect(0, [0, 0, 9, 9])],
  ])('stays two items with %s in between', async (_, record) => {
    const { leafItems } = await drawRecords(FILL, record, STROKE);

    expect(leafItems[0].stroke).toBeUndefined();
  });
});
