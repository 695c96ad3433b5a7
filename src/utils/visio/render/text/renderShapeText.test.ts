import { buildPage, buildRow, buildSection, buildShape } from '../../../../../test/builders/shapeSheet';
import { getPathBounds } from '../../../../../test/builders/shapeSheetRendering';
import { buildTextShape, renderTextDocument, renderTextShape } from '../../../../../test/builders/textRendering';

describe('text block', () => {
  it.each([
    [0, 9],
    [1, 39],
    [2, 69],
  ])('puts the baseline for VerticalAlign %d at %d', async (VerticalAlign, expectedY) => {
    expect((await renderTextShape({ text: 'a\n', cells: { VerticalAlign } })).glyphs[0].y).toBe(expectedY);
  });

  it('starts the text inside the margins', async () => {
    const { glyphs } = await renderTextShape({ text: 'a', cells: { LeftMargin: 0.25, TopMargin: 0.125 } });

    expect(glyphs[0]).toMatchObject({ x: 18, y: 18 });
  });

  it('starts centered text at the left margin when the margins leave no room', async () => {
    const cells = { LeftMargin: 1.5, RightMargin: 1.5 };

    const { glyphs } = await renderTextShape({ text: 'a', cells, paragraph: { HorzAlign: 1 } });

    expect(glyphs[0].x).toBe(108);
  });

  it('turns the block about its pin', async () => {
    const cells = { TxtPinX: 1, TxtPinY: 0, TxtLocPinX: 0, TxtLocPinY: 1, TxtAngle: Math.PI / 2 };

    expect((await renderTextShape({ text: 'a', cells })).glyphs[0]).toMatchObject({ x: 81, y: 72, angle: -90 });
  });

  it.each([{ FlipX: 1 }, { FlipY: 1 }, { FlipX: 1, FlipY: 1 }])('keeps the text readable under %j', async cells => {
    const { glyphs } = await renderTextShape({ text: 'a', cells });

    expect(glyphs[0]).toMatchObject({ x: 0, y: 9, angle: 0, isMirrored: false });
  });

  it('keeps the text readable in a flipped group', async () => {
    const group = buildShape({ id: 2, type: 'Group', cells: { FlipY: 1 }, children: [buildTextShape({ text: 'a' })] });

    const { glyphs } = await renderTextDocument({ pages: [buildPage({ shapes: [group] })] });

    expect(glyphs[0]).toMatchObject({ angle: 0, isMirrored: false });
  });

  it('scales the block but not the font or the margins on a scaled page', async () => {
    const { glyphs } = await renderTextShape(
      { text: 'ab', cells: { RightMargin: 0.25 }, paragraph: { HorzAlign: 2 } },
      { PageScale: 1, DrawingScale: 2 },
    );

    expect(glyphs.map(glyph => glyph.x)).toEqual([42, 48]);
  });

  it.each([
    { widthPt: 40, heightPt: 12, expectedBaseline: 9 },
    { widthPt: 40, heightPt: 13, expectedBaseline: 21 },
    { widthPt: 30, heightPt: 12, expectedBaseline: 21 },
  ])(
    'ends 42 points of text at the baseline $expectedBaseline in a block of $widthPt by $heightPt',
    async ({ widthPt, heightPt, expectedBaseline }) => {
      const cells = { Width: widthPt / 72, Height: heightPt / 72, PinY: 10, LocPinY: heightPt / 72 };

      const { findGlyph } = await renderTextShape({ text: 'one six', cells });

      expect(findGlyph('x').y).toBe(expectedBaseline);
    },
  );

  it('does not wrap in a block that is sized to its text', async () => {
    const TxtWidth = { value: 0.1, formula: 'MAX(TEXTWIDTH(TheText),5*Char.Size)' };

    const { findGlyph } = await renderTextShape({ text: 'a b', cells: { TxtWidth } });

    expect(findGlyph('b')).toMatchObject({ x: 75, y: 9 });
  });

  it('runs vertical text down from the top right, with upright ideographs', async () => {
    const { glyphs } = await renderTextShape({
      text: '泵a',
      cells: { TextDirection: 1 },
      character: { Font: 'SimSun' },
    });

    expect(glyphs).toMatchObject([{ x: 133, y: 8.59, angle: 0 }, { angle: 90 }]);
  });

  it('fills one rectangle behind all lines', async () => {
    const { paths } = await renderTextShape({ text: 'abc\nd', cells: { TextBkgnd: '#ffff00' } });

    expect(paths.map(item => getPathBounds(item.path))).toEqual([{ left: 0, top: 0, right: 18, bottom: 24 }]);
  });

  it('gives the background its color and transparency', async () => {
    const { paths } = await renderTextShape({ text: 'a', cells: { TextBkgnd: '#ffff00', TextBkgndTrans: 0.25 } });

    expect(paths[0].fill).toMatchObject({ color: 0xffff00, opacity: 0.75 });
  });

  it('draws no background for blank text', async () => {
    expect((await renderTextShape({ text: ' \n', cells: { TextBkgnd: '#ffff00' } })).paths).toEqual([]);
  });

  it('draws nothing under HideText', async () => {
    expect((await renderTextShape({ text: 'a', cells: { HideText: 1 } })).glyphs).toEqual([]);
  });

  it('names the shape in a font warning', async () => {
    const { warnings } = await renderTextShape({ id: 7, text: 'a', character: { Font: 'Brand Sans' } });

    expect(warnings).toEqual([{ type: 'unknownFont', detail: 'Brand Sans', shapeId: 7 }]);
  });
});

describe('Character row', () => {
  it.each([
    [{ Font: 'Calibri', Style: 3 }, { font: { postScriptName: 'Carlito-BoldItalic' } }],
    [{ Font: 0 }, { font: { postScriptName: 'Carlito-Regular' } }],
    [{ Color: '#ff0000', ColorTrans: 0.5 }, { fill: { color: 0xff0000, opacity: 0.5 } }],
    [{ FontScale: 0.5 }, { horizontalScale: 0.5 }],
  ])('applies %j', async (character, expectedRun) => {
    expect((await renderTextShape({ text: 'a', character })).glyphs[0].run).toMatchObject(expectedRun);
  });

  it('adds letter spacing after each character', async () => {
    expect((await renderTextShape({ text: 'ab', character: { Letterspace: 2 / 72 } })).glyphs[1].x).toBe(8);
  });

  it.each([
    [1, 6],
    [2, 10.4],
  ])('shrinks and shifts text with Pos %d', async (Pos, expectedY) => {
    const { glyphs } = await renderTextShape({ text: '2', character: { Font: 'Calibri', Pos } });

    expect(glyphs[0]).toMatchObject({ y: expectedY, run: { fontSize: 6.5 } });
  });

  it.each([
    [1, 'AIR-COOLED UNIT.A'],
    [2, 'Air-Cooled Unit.a'],
  ])('applies Case %d', async (Case, expectedText) => {
    expect((await renderTextShape({ text: 'air-cooled unit.a', character: { Case } })).text).toBe(expectedText);
  });

  it('draws lowercase letters as small capitals', async () => {
    const { glyphs } = await renderTextShape({ text: 'Ab', character: { Style: 8 } });

    expect(glyphs.map(glyph => `${glyph.text}${glyph.run.fontSize}`)).toEqual(['A10', 'B8']);
  });

  it.each([
    ['zh-CN', 10],
    ['en-US', 6],
  ])('gives a quotation mark in %s an advance of %d', async (LangID, expectedX) => {
    const { findGlyph } = await renderTextShape({ text: '“a', character: { AsianFont: 'SimSun', LangID } });

    expect(findGlyph('a').x).toBe(expectedX);
  });

  it('counts the Latin font of the paragraph mark in a line of ideographs', async () => {
    const character = { Font: 'Calibri', AsianFont: 'SimSun', Size: 12 / 72 };

    expect((await renderTextShape({ text: '泵\n', character })).glyphs[0].y).toBeCloseTo(0.75 * 16, 1);
  });

  it('gives a complex script its own font, size and weight', async () => {
    const character = { ComplexScriptFont: 'Arial', ComplexScriptSize: -2, Style: 16 };

    const { glyphs } = await renderTextShape({ text: 'aא', character });

    expect(glyphs.map(({ run }) => `${run.font.postScriptName} ${run.fontSize}`)).toEqual([
      'Cousine-Regular 10',
      'Arimo-Bold 20',
    ]);
  });
});

describe('Paragraph row', () => {
  it('centers text whose HorzAlign is out of range', async () => {
    expect((await renderTextShape({ text: 'ab', paragraph: { HorzAlign: -1 } })).glyphs[0].x).toBe(66);
  });

  it.each([
    [-2, 20],
    [0, 10],
    [0.25, 18],
  ])('spaces lines with SpLine %d by %d points', async (SpLine, expectedDistance) => {
    const { glyphs } = await renderTextShape({ text: 'a\nb', paragraph: { SpLine } });

    expect(glyphs[1].y - glyphs[0].y).toBe(expectedDistance);
  });

  it('stops a negative indent at the edge of the block', async () => {
    const { glyphs } = await renderTextShape({ text: 'a', cells: { LeftMargin: 0.1 }, paragraph: { IndFirst: -1 } });

    expect(glyphs[0].x).toBe(0);
  });

  it.each([
    [{ Bullet: 1 }, '•a'],
    [{ Bullet: 7 }, '✓a'],
    [{ Bullet: 1, BulletStr: '+' }, '+a'],
  ])('draws the bullet of %j', async (paragraph, expectedText) => {
    expect((await renderTextShape({ text: 'a', paragraph })).text).toBe(expectedText);
  });

  it.each([
    ['the hanging indent', { IndLeft: 0.25, IndFirst: -0.25 }, 18],
    ['TextPosAfterBullet', { IndLeft: 0.25, IndFirst: -0.25, TextPosAfterBullet: 0.4 }, 28.8],
    ['the next default tab stop', {}, 36],
    ['the end of a wide bullet', { IndLeft: 0.1, IndFirst: -0.1, BulletStr: 'No.' }, 18],
  ])('starts the text after a bullet at %s', async (_description, cells, expectedX) => {
    const { findGlyph } = await renderTextShape({ text: 'a', paragraph: { Bullet: 1, ...cells } });

    expect(findGlyph('a').x).toBe(expectedX);
  });

  it.each([0, 1])('reads tab stops that are numbered from %d', async number => {
    const tabs = buildSection('Tabs', [buildRow({ [`Position${number}`]: 1, [`Alignment${number}`]: 2 })]);

    expect((await renderTextShape({ text: '\ta', sections: [tabs] })).findGlyph('a').x).toBe(66);
  });
});
