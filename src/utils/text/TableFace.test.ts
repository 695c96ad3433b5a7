import { inflateSync } from 'node:zlib';
import { create } from 'fontkit';
import { readFontFile } from '../../../scripts/engine/readFontFile';
import { FontkitFace } from './FontkitFace';
import { TableFace } from './TableFace';
import { findGlyphTable } from './glyphTables.generated';

async function openFaces(postScriptName = 'Carlito-Regular') {
  const fileFace = new FontkitFace(postScriptName, await readFontFile(`${postScriptName}.ttf`));
  const loadFileFace = jest.fn(async () => fileFace);
  return { fileFace, loadFileFace, face: new TableFace(postScriptName, findGlyphTable(postScriptName), loadFileFace) };
}

function describeGlyph(face, character) {
  const glyphId = face.findGlyphId(character.charCodeAt(0));
  return { glyphId, advanceWidth: face.getAdvanceWidth(glyphId), pathData: face.getGlyphPathData(glyphId) };
}

describe('TableFace', () => {
  it.each([' ', 'P', 'é', '€', 'Ж'])(
    'has the glyph of the font file for %j without loading the file',
    async character => {
      const { face, fileFace } = await openFaces();

      expect(describeGlyph(face, character)).toEqual(describeGlyph(fileFace, character));
    },
  );

  it('needs the file for a Greek letter', async () => {
    const { face } = await openFaces();

    expect(face.isLoaded('Ω'.charCodeAt(0))).toBe(false);
  });

  it('has the glyph of the font file for a Greek letter once the file is loaded', async () => {
    const { face, fileFace } = await openFaces();

    await face.loadFile();

    expect(describeGlyph(face, 'Ω')).toEqual(describeGlyph(fileFace, 'Ω'));
  });

  it.each(['Pump 7', 'Écluse 90°', 'Насос №7', 'Αντλία P7'])('keeps the outlines of %j in a subset', async text => {
    const { face, fileFace } = await openFaces();
    const glyphs = Array.from(text, character => describeGlyph(fileFace, character));

    const subset = await face.createSubset(glyphs.map(glyph => glyph.glyphId));

    const font = create(subset.isCompressed ? inflateSync(subset.bytes) : subset.bytes);
    expect(subset.glyphIds.map(id => font.getGlyph(id).path.toSVG())).toEqual(glyphs.map(glyph => glyph.pathData));
  });

  it('creates a subset of Latin glyphs without loading the file', async () => {
    const { face, loadFileFace } = await openFaces();

    await face.createSubset([describeGlyph(face, 'é').glyphId]);

    expect(loadFileFace).not.toHaveBeenCalled();
  });
});
