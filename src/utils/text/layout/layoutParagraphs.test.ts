import { testFontLibrary } from '../../../../test/builders/fontLibrary';
import { getPathBounds } from '../../../../test/builders/shapeSheetRendering';
import { buildParagraph, layoutColumn, MONOSPACED_STYLE } from '../../../../test/builders/textRendering';
import { AbortError } from '../../tasks/abort';
import { TimeSlicer } from '../../tasks/TimeSlicer';
import { layoutParagraphs } from './layoutParagraphs';

describe('line breaking', () => {
  it.each([
    ['after a space', 'valve station', ['valve', 'station']],
    ['after a hyphen', 'motor-driven', ['motor-', 'driven']],
    ['after a slash', 'inlet/outlet', ['inlet/', 'outlet']],
    ['inside a word that is wider than the line', 'desalination', ['desalinati', 'on']],
    ['before a word with a period', 'at pump.local', ['at', 'pump.local']],
    ['before words that a no-break space joins', 'set to 10\u00a0kV', ['set to', '10\u00a0kV']],
    ['at a line separator', 'a\u2028b\u2028', ['a', 'b', '']],
    ['between ideographs', '一二三四五六七', ['一二三四五六', '七']],
    ['before the ideograph that a full stop follows', '一二三四五六。', ['一二三四五', '六。']],
    ['before an opening bracket', '一二三四五「六', ['一二三四五', '「六']],
    ['before a Thai consonant with its vowel', 'กกกกกกกกกกา', ['กกกกกกกกก', 'กา']],
  ])('breaks %s', async (_description, text, expectedLines) => {
    const { lineTexts } = await layoutColumn([buildParagraph(text)], 61);

    expect(lineTexts).toEqual(expectedLines);
  });

  it('puts one character on each line of a column without width', async () => {
    expect((await layoutColumn([buildParagraph('ab')], 0)).lineTexts).toEqual(['a', 'b']);
  });

  it('stops once the signal is aborted', async () => {
    const timeSlicer = new TimeSlicer(async () => {}, AbortSignal.abort());

    const layoutPromise = layoutParagraphs(testFontLibrary, [buildParagraph('a')], { width: 60, timeSlicer });

    await expect(layoutPromise).rejects.toThrow(AbortError);
  });
});

describe('line height', () => {
  it.each([
    [{ type: 'relative', value: 1.2 }, [9, 21]],
    [{ type: 'absolute', value: 20 }, [15, 35]],
  ])('puts the baseline at three quarters of %j', async (lineSpacing, expectedBaselines) => {
    const { glyphs } = await layoutColumn([buildParagraph('a\u2028b', { lineSpacing })]);

    expect(glyphs.map(glyph => glyph.y)).toEqual(expectedBaselines);
  });

  it('adds the largest ascent to the largest descent of two fonts', async () => {
    const spans = ['Calibri', 'SimSun'].map(family => ({ text: 'a', style: { family, fontSize: 12, color: 0 } }));

    const { height } = await layoutColumn([{ ...buildParagraph(''), spans }]);

    expect(height).toBeCloseTo(16, 1);
  });

  it('gives an empty paragraph the height of its font', async () => {
    expect((await layoutColumn([buildParagraph('', {}, { fontSize: 20 })])).height).toBeCloseTo(24);
  });

  it('applies paragraph spacing only between paragraphs', async () => {
    const paragraph = buildParagraph('a', { spaceBefore: 3, spaceAfter: 4 });

    expect((await layoutColumn([paragraph, paragraph])).height).toBeCloseTo(12 + 7 + 12);
  });
});

describe('alignment', () => {
  it.each([
    ['left', 0],
    ['center', 24],
    ['right', 48],
  ])('ignores trailing spaces under %s', async (alignment, expectedX) => {
    expect((await layoutColumn([buildParagraph('ab  ', { alignment })])).glyphs[0].x).toBe(expectedX);
  });

  it('justifies every line but the last', async () => {
    const { findGlyph } = await layoutColumn([buildParagraph('aaaaa b ccc d', { alignment: 'justify' })]);

    expect([findGlyph('b').x, findGlyph('d').x]).toEqual([54, 24]);
  });

  it('distributes the characters of the last line', async () => {
    const { glyphs } = await layoutColumn([buildParagraph('abc', { alignment: 'distribute' })]);

    expect(glyphs.map(glyph => glyph.x)).toEqual([0, 27, 54]);
  });

  it('indents the first line relative to the others', async () => {
    const { glyphs } = await layoutColumn([buildParagraph('a\u2028b', { startIndent: 10, firstLineIndent: -4 })]);

    expect(glyphs.map(glyph => glyph.x)).toEqual([6, 10]);
  });
});

describe('tabs', () => {
  it.each([
    ['left', 100],
    ['center', 88],
    ['right', 76],
    ['decimal', 94],
  ])('aligns text to a %s stop', async (alignment, expectedX) => {
    const paragraph = buildParagraph('a\t1.25', { tabStops: [{ position: 100, alignment }] });

    expect((await layoutColumn([paragraph], 200)).findGlyph('1').x).toBe(expectedX);
  });

  it('uses the default interval after the last stop', async () => {
    const paragraph = buildParagraph('\t\ta', { tabStops: [{ position: 40, alignment: 'left' }] });

    expect((await layoutColumn([paragraph], 200)).findGlyph('a').x).toBe(72);
  });

  it('stops at a hanging indent', async () => {
    const paragraph = buildParagraph('1\ta', { startIndent: 20, firstLineIndent: -20 });

    expect((await layoutColumn([paragraph])).findGlyph('a').x).toBe(20);
  });

  it('moves centered text back from the end of the line', async () => {
    const paragraph = buildParagraph('\tabcd', { tabStops: [{ position: 58, alignment: 'center' }] });

    expect((await layoutColumn([paragraph])).findGlyph('a').x).toBeCloseTo(36, 1);
  });
});

describe('right-to-left text', () => {
  it.each([
    ['ltr', 'אב גד x', 'דג בא x'],
    ['rtl', 'אב 12 x', 'x 12 בא'],
    ['rtl', '№42', '№42'],
  ])('orders a %s paragraph "%s" as "%s"', async (direction, text, expectedText) => {
    expect((await layoutColumn([buildParagraph(text, { direction })])).text).toBe(expectedText);
  });

  it('wraps in logical order', async () => {
    expect((await layoutColumn([buildParagraph('אבגדהו זחטיכל')])).lineTexts).toEqual(['והדגבא', 'לכיטחז']);
  });

  it('mirrors a bracket and keeps its text', async () => {
    const leftToRight = await layoutColumn([buildParagraph(')')]);

    const rightToLeft = await layoutColumn([buildParagraph('א(ב)')]);

    expect(rightToLeft.findGlyph('(').glyphId).toBe(leftToRight.glyphs[0].glyphId);
  });

  it('puts the indent and the bullet on the right', async () => {
    const bullet = { text: '*', style: MONOSPACED_STYLE, minimumWidth: 20 };
    const paragraph = buildParagraph('א', { direction: 'rtl', alignment: 'right', startIndent: 10, bullet });

    const { findGlyph } = await layoutColumn([paragraph]);

    expect([findGlyph('א').x, findGlyph('*').x]).toEqual([24, 44]);
  });

  it('breaks between a letter and a digit', async () => {
    const { lineTexts } = await layoutColumn([buildParagraph('unit AB12345', { direction: 'rtl' })]);

    expect(lineTexts).toEqual(['unit AB', '12345']);
  });
});

describe('decorations', () => {
  it.each([
    ['underline', 9.75],
    ['strikethrough', 6.4],
    ['overline', 0.97],
  ])('draws the %s along the text', async (decoration, expectedTop) => {
    const { items } = await layoutColumn([buildParagraph('ab ', {}, { [decoration]: 'single' })]);

    expect(getPathBounds(items[1].path)).toMatchObject({ left: 0, right: 12, top: expectedTop });
  });

  it('leaves a tab without an underline', async () => {
    const { items } = await layoutColumn([buildParagraph('a\tb', {}, { underline: 'single' })]);

    const bounds = items.filter(item => item.type === 'path').map(item => getPathBounds(item.path));

    expect(bounds).toMatchObject([{ right: 6 }, { left: 36 }]);
  });
});
