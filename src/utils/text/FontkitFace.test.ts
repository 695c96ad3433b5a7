import { create } from 'fontkit';
import { readFontFile } from '../../../scripts/engine/readFontFile';
import { parseGlyphPath } from '../graphics/parseGlyphPath';
import { FontkitFace } from './FontkitFace';

async function openFace(postScriptName: string) {
  return new FontkitFace(postScriptName, await readFontFile(`${postScriptName}.ttf`));
}

describe('FontkitFace', () => {
  it('returns one closed contour for each ring of a letter', async () => {
    const face = await openFace('Arimo-Regular');

    const path = parseGlyphPath(face.getGlyphPathData(face.findGlyphId('8'.charCodeAt(0))));

    expect(path.filter(segment => segment.type === 'close')).toHaveLength(3);
  });

  it('has no glyph id for a character that the font lacks', async () => {
    const face = await openFace('Selawik-Regular');

    expect(face.findGlyphId('Ж'.charCodeAt(0))).toBeUndefined();
  });

  it('reports a negative angle for an italic face', async () => {
    expect((await openFace('Arimo-Italic')).metrics.italicAngle).toBeCloseTo(-12, 0);
  });

  it('keeps the outline of an ideograph in a subset', async () => {
    const face = await openFace('DroidSansFallback');
    const glyphId = face.findGlyphId('泵'.charCodeAt(0));

    const subset = await face.createSubset([glyphId]);

    expect(create(subset.bytes).getGlyph(subset.glyphIds[0]).path.toSVG()).toBe(face.getGlyphPathData(glyphId));
  });

  it('gives an Arabic letter its initial, medial and final forms', async () => {
    const face = await openFace('NotoNaskhArabic-Regular');

    const glyphIds = face.shapeWord('ببب').map(glyph => glyph.glyphId);

    expect(glyphIds).toEqual([0xfe91, 0xfe92, 0xfe90].map(codePoint => face.findGlyphId(codePoint)));
  });

  it('joins a letter whose glyph was first used by id', async () => {
    const referenceFace = await openFace('NotoNaskhArabic-Regular');
    const face = await openFace('NotoNaskhArabic-Regular');
    face.getGlyphPathData(referenceFace.findGlyphId('ب'.charCodeAt(0)));

    expect(face.shapeWord('ببب')).toEqual(referenceFace.shapeWord('ببب'));
  });

  it.each([
    ['NotoNaskhArabic-Regular', 'السَّلام'],
    ['NotoNaskhArabic-Regular', '\u06c0\u065f'],
    ['Arimo-Regular', 'שָׁלוֹם'],
    ['NotoSerifThai-Regular', 'น้ำประปา'],
    ['NotoSansDevanagari-Regular', 'क्षत्रिय'],
    ['NotoSansBengali-Regular', 'কোম্পানি'],
    ['NotoSansTamil-Regular', 'கொள்கை'],
  ])('spells the word with the glyph texts of %s', async (postScriptName, word) => {
    const glyphs = (await openFace(postScriptName)).shapeWord(word);

    expect(glyphs.map(glyph => glyph.text).join('')).toBe(word);
  });

  it('gives the text of Thai marks to their consonant', async () => {
    const glyphs = (await openFace('NotoSerifThai-Regular')).shapeWord('ที่');

    expect(glyphs.map(glyph => glyph.text)).toEqual(['ที่', '', '']);
  });
});
