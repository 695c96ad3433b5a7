import { readdirSync } from 'node:fs';
import { FONT_DIRECTORY } from '../../../../scripts/engine/readFontFile';
import { FALLBACK_FAMILIES } from './bundledFamilies';
import { findSubstitution } from './findSubstitution';
import { SUBSTITUTION_TABLE } from './substitutionTable';

describe('findSubstitution', () => {
  it.each([
    ['times new roman', 'Times New Roman'],
    ['TimesNewRomanPSMT', 'Times New Roman'],
    ['Arial Cyr', 'Arial'],
    ['Angsana New (Thai)', 'Angsana New'],
    ['ArialMT_5', 'Arial'],
    ['@宋体', 'SimSun'],
    ['"Brand Sans", Verdana, serif', 'Verdana'],
    ['SegoeUI-Semibold', 'Calibri'],
  ])('treats %s as %s', (name, family) => {
    expect(findSubstitution(name)).toMatchObject(findSubstitution(family));
  });

  it('takes the style from a PostScript name', () => {
    expect(findSubstitution('Helvetica-BoldOblique')).toMatchObject({ isBold: true, isItalic: true });
  });

  it('condenses the substitute for a narrow family', () => {
    expect(findSubstitution('Arial Narrow').horizontalScale).toBe(0.82);
  });

  it.each(['Brand Sans', 'Bold', '', 'constructor'])('has no substitution for "%s"', name => {
    expect(findSubstitution(name)).toBeUndefined();
  });

  it('refers only to bundled files', () => {
    const families = [...SUBSTITUTION_TABLE.map(([, substitution]) => substitution.family), ...FALLBACK_FAMILIES];
    const names = families.flatMap(({ regular, bold, italic, boldItalic }) => [regular, bold, italic, boldItalic]);

    expect(readdirSync(FONT_DIRECTORY)).toEqual(
      expect.arrayContaining(names.filter(Boolean).map(name => `${name}.ttf`)),
    );
  });
});
