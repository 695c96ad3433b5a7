import { testFontLibrary } from '../../../test/builders/fontLibrary';
import { joinGlyphTexts, listGlyphs, MONOSPACED_STYLE } from '../../../test/builders/textRendering';
import { layoutTextLine, layoutTextParagraphs } from './layoutPlainText';

async function layoutLine(text, style = {}, options = {}) {
  const layout = await layoutTextLine(testFontLibrary, text, { ...MONOSPACED_STYLE, ...style }, options);
  return { ...layout, glyphs: listGlyphs(layout.items) };
}

describe('layoutTextLine', () => {
  // Each width is in thousandths of an em, as Visio's PDF export gives it for the original font.
  it.each([
    [{ family: 'Calibri' }, 'Te', 985],
    [{ family: 'Arial', isItalic: true }, 'т', 833],
    [{ family: 'Arial' }, 'قالب', 1417],
    [{ family: 'Segoe UI Semibold' }, '10', 957],
    [{ family: 'Segoe UI', isItalic: true }, 'Mo', 1353],
    [{ family: 'SimSun' }, 'iW泵', 2000],
    [{ family: 'SimSun' }, '“…', 2000],
    [{ family: 'Cordia New' }, 'ภาพ', 1250],
    [{ family: 'Symbol' }, '\u00b7', 460],
  ])('measures %j "%s" with the original widths', async (style, text, expectedWidth) => {
    const { width } = await layoutLine(text, { ...style, fontSize: 1000 });

    expect(width).toBeCloseTo(expectedWidth, 0);
  });

  it('reports the cell of the original font', async () => {
    const { ascent, descent } = await layoutLine('A', { family: 'Segoe UI', fontSize: 1000 });

    expect([ascent, descent]).toEqual([1079, 251]);
  });

  it('condenses a letter that is wider than its cell', async () => {
    const { glyphs } = await layoutLine('W', { family: 'SimSun' });

    expect(glyphs[0].run.horizontalScale).toBeCloseTo(500 / 944, 2);
  });

  it('extends a centered letter to the end of its cell', async () => {
    const { glyphs } = await layoutLine('i', { family: 'SimSun' });

    expect(glyphs[0].x + glyphs[0].advance).toBeCloseTo(5, 1);
  });

  it('gives a no-break space the width of a space', async () => {
    const { width } = await layoutLine('\u00a0', { family: 'Calibri', fontSize: 1000 });

    expect(width).toBeCloseTo(226, 0);
  });

  it.each([
    ['Ж', 'OpenSans-Regular'],
    ['한', 'DroidSansFallback'],
    ['א', 'OpenSans-Regular'],
    ['⚠', 'DejaVuSans'],
  ])('takes %s, which the substitute lacks, from %s', async (character, postScriptName) => {
    const { glyphs } = await layoutLine(character, { family: 'Segoe UI' });

    expect(glyphs[0].run.font.postScriptName).toBe(postScriptName);
  });

  it.each([
    ['Symbol', 'W', 'Ω'],
    ['Wingdings', '\u201a', '➁'],
    ['Wingdings', '\u00fc', '✓'],
    ['Wingdings', '\uf0fc', '✓'],
  ])('maps %s code %j to %s', async (family, code, expectedText) => {
    expect(joinGlyphTexts((await layoutLine(code, { family })).glyphs)).toBe(expectedText);
  });

  it('synthesizes the styles that a family has no file for', async () => {
    const { glyphs } = await layoutLine('泵', { isBold: true, isItalic: true, fontSize: 35 });

    expect(glyphs[0].run).toMatchObject({ outlineWidth: 1, slant: 0.2126 });
  });

  it('draws no glyph for a format character', async () => {
    expect(joinGlyphTexts((await layoutLine('a\u200e\ufeff\rb')).glyphs)).toBe('ab');
  });

  it('draws a Persian word that contains a zero-width non-joiner', async () => {
    expect((await layoutLine('می\u200cخواهم')).warnings).toEqual([]);
  });

  it('warns about a font without a substitute', async () => {
    const { warnings } = await layoutLine('A', { family: 'Brand Sans' });

    expect(warnings).toEqual([{ type: 'unknownFont', detail: 'Brand Sans' }]);
  });

  it('does not warn about an unknown font that draws only spaces', async () => {
    expect((await layoutLine(' ', { family: 'Brand Sans' })).warnings).toEqual([]);
  });

  it('warns once about a character that no font has', async () => {
    expect((await layoutLine('𓀀𓀀')).warnings).toEqual([{ type: 'missingGlyph', detail: '𓀀' }]);
  });

  it('positions glyphs by explicit advances', async () => {
    const { glyphs, width } = await layoutLine('abc', {}, { advances: [10, 20, 30] });

    expect([...glyphs.map(glyph => glyph.x), width]).toEqual([0, 10, 30, 60]);
  });

  it('takes one explicit advance for a symbol that maps to a surrogate pair', async () => {
    const { glyphs } = await layoutLine('00', { family: 'Wingdings' }, { advances: [10, 20] });

    expect(glyphs.map(glyph => glyph.x)).toEqual([0, 10]);
  });
});

describe('layoutTextParagraphs', () => {
  it('measures wrapped text with any line ending', async () => {
    const layout = await layoutTextParagraphs(testFontLibrary, 'one two six\r\nten', MONOSPACED_STYLE, { width: 60 });

    expect(layout).toMatchObject({ width: expect.closeTo(42, 1), height: expect.closeTo(36) });
  });

  it('draws a letter and its combining accent as one glyph', async () => {
    const layout = await layoutTextParagraphs(testFontLibrary, 'e\u0301', MONOSPACED_STYLE, { width: 60 });

    expect(listGlyphs(layout.items)).toMatchObject([{ text: '\u00e9' }]);
  });

  it('takes the direction of a paragraph from its first letter', async () => {
    const layout = await layoutTextParagraphs(testFontLibrary, 'אב P1', MONOSPACED_STYLE, { width: 60 });

    expect(joinGlyphTexts(listGlyphs(layout.items))).toBe('P1 בא');
  });
});
