import './installTextCodecs';
import { create, type Font, type GlyphRun } from 'fontkit';
import { RADIANS_PER_DEGREE } from '../graphics/units';
import type { FontFace, FontMetrics, FontSubset, ShapedGlyph } from './FontFace';

// fontkit 2 has these signatures, and @types/fontkit lacks them.
declare module 'fontkit' {
  function create(bytes: Uint8Array): Font;
  interface Font {
    layout(glyphs: Pick<Glyph, 'id' | 'codePoints'>[], features?: Record<string, boolean>): GlyphRun;
  }
  interface Subset {
    includeGlyph(glyphId: number): number;
  }
}

export class FontkitFace implements FontFace {
  readonly metrics: FontMetrics;
  private readonly font: Font;

  constructor(
    readonly postScriptName: string,
    bytes: Uint8Array,
  ) {
    this.font = create(bytes);
    const { unitsPerEm, hhea, bbox, capHeight } = this.font;
    this.metrics = {
      unitsPerEm,
      ascent: hhea.ascent,
      descent: hhea.descent,
      // An OS/2 table older than version 2 has no cap height.
      capHeight: capHeight || hhea.ascent,
      // `font.italicAngle` decodes every glyph name in the `post` table, which takes up to 55 ms on Hermes.
      italicAngle: Math.atan2(-hhea.caretSlopeRun, hhea.caretSlopeRise) / RADIANS_PER_DEGREE,
      bounds: { x: bbox.minX, y: bbox.minY, width: bbox.width, height: bbox.height },
    };
  }

  isLoaded(): boolean {
    return true;
  }

  findGlyphId(codePoint: number): number | undefined {
    return this.font.glyphForCodePoint(codePoint).id || undefined;
  }

  getAdvanceWidth(glyphId: number): number {
    return this.font.getGlyph(glyphId).advanceWidth;
  }

  getGlyphPathData(glyphId: number): string {
    return this.font.getGlyph(glyphId).path.toSVG();
  }

  async createSubset(glyphIds: readonly number[]): Promise<FontSubset> {
    const subset = this.font.createSubset();
    const subsetGlyphIds = glyphIds.map(glyphId => subset.includeGlyph(glyphId));
    const bytes = subset.encode();
    return { glyphIds: subsetGlyphIds, fileLength: bytes.length, isCompressed: false, bytes };
  }

  shapeWord(word: string): ShapedGlyph[] {
    const { glyphs, positions, direction } = this.layoutWord(word);
    if (direction === 'rtl') {
      glyphs.reverse();
      positions.reverse();
    }
    const texts = distributeCharacters(
      word,
      glyphs.map(glyph => String.fromCodePoint(...glyph.codePoints)),
    );
    const shapedGlyphs = positions.map(({ xAdvance, xOffset, yOffset }, index) => ({
      glyphId: glyphs[index].id,
      text: texts[index],
      advance: xAdvance,
      offsetX: xOffset,
      offsetY: yOffset,
    }));
    if (direction !== 'rtl') moveMarkTextToBases(shapedGlyphs);
    return shapedGlyphs;
  }

  private layoutWord(word: string): GlyphRun {
    // Given a string, fontkit would take the code points from its glyph cache, where a glyph first used by id has none.
    const glyphs = Array.from(word, character => {
      const codePoint = character.charCodeAt(0);
      return { id: this.findGlyphId(codePoint) ?? 0, codePoints: [codePoint] };
    });
    try {
      return this.font.layout(glyphs);
    } catch {
      // fontkit throws for a mark on a glyph without an anchor for it, which OpenType allows.
      return this.font.layout(glyphs, { mark: false, mkmk: false });
    }
  }
}

/**
 * PDF readers take a mark that is off the baseline for a new word, so its base carries its text. Right-to-left text
 * keeps one character per glyph, because readers reverse the characters within a glyph too.
 */
function moveMarkTextToBases(glyphs: readonly ShapedGlyph[]): void {
  for (let index = glyphs.length - 1; index > 0; index--) {
    if (glyphs[index].advance !== 0) continue;
    glyphs[index - 1].text += glyphs[index].text;
    glyphs[index].text = '';
  }
}

/**
 * Splits `word` into one part per glyph, so that the parts in order spell `word`. `glyphTexts` is only a hint, because
 * fontkit keeps the code points of a glyph's first use, and Indic scripts reorder their glyphs.
 */
function distributeCharacters(word: string, glyphTexts: readonly string[]): string[] {
  let offset = 0;
  return glyphTexts.map((glyphText, index) => {
    const remainingGlyphCount = glyphTexts.length - index;
    if (remainingGlyphCount === 1) return word.slice(offset);
    const isMatch = glyphText !== '' && word.startsWith(glyphText, offset);
    if (!isMatch && remainingGlyphCount > word.length - offset) return '';
    const text = word.slice(offset, offset + Math.max(1, glyphText.length));
    offset += text.length;
    return text;
  });
}
