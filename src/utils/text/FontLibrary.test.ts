import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { create } from 'fontkit';
import { FONT_DIRECTORY, readFontFile } from '../../../scripts/engine/readFontFile';
import { FontLibrary } from './FontLibrary';

describe('FontLibrary', () => {
  it('loads no file for Latin text in a common font', async () => {
    const fontLoader = jest.fn(readFontFile);
    const font = await new FontLibrary(fontLoader).loadFont({ family: 'Calibri' });

    await font.loadGlyphs('Écluse\u00a07 – 90°');

    expect(fontLoader).not.toHaveBeenCalled();
  });

  it('draws Latin and Greek letters with one face', async () => {
    const font = await new FontLibrary(readFontFile).loadFont({ family: 'Calibri' });

    const [latinGlyph, greekGlyph] = await font.loadGlyphs('PΩ');

    expect(greekGlyph.face).toBe(latinGlyph.face);
  });

  it('loads only the file that the text needs', async () => {
    const fontLoader = jest.fn(readFontFile);
    const font = await new FontLibrary(fontLoader).loadFont({ family: 'Calibri', isBold: true });

    await font.loadGlyphs('Αντλία');

    expect(fontLoader.mock.calls).toEqual([['Carlito-Bold.ttf']]);
  });

  it('loads a file once for two families that share it', async () => {
    const fontLoader = jest.fn(readFontFile);
    const fontLibrary = new FontLibrary(fontLoader);
    const fonts = await Promise.all(['Arial', 'Helvetica'].map(family => fontLibrary.loadFont({ family })));

    await Promise.all(fonts.map(font => font.loadGlyphs('Αντλία')));

    expect(fontLoader).toHaveBeenCalledTimes(1);
  });

  it('retries a file whose load failed', async () => {
    const fontLoader = jest.fn(readFontFile).mockRejectedValueOnce(new Error('read failed'));
    const font = await new FontLibrary(fontLoader).loadFont({ family: 'Arial' });
    await expect(font.loadGlyphs('Ω')).rejects.toThrow('read failed');

    await expect(font.loadGlyphs('Ω')).resolves.toHaveLength(1);
  });
});

describe('bundled fonts', () => {
  const fileNames = readdirSync(FONT_DIRECTORY).filter(fileName => fileName.endsWith('.ttf'));

  it.each(fileNames)('%s has its PostScript name', async fileName => {
    expect(`${create(await readFontFile(fileName)).postscriptName}.ttf`).toBe(fileName);
  });

  it('take at most 15 MB', () => {
    const sizes = fileNames.map(fileName => statSync(path.join(FONT_DIRECTORY, fileName)).size);

    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(15_000_000);
  });
});
