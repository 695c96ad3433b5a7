import createBidi, { type EmbeddingLevels } from 'bidi-js';
import type { ParagraphStyle } from '../richText';
import type { LayoutGlyph } from './LayoutGlyph';

/** Stands in for a glyph without characters, because a combining mark takes the direction of the glyph before it. */
const COMBINING_MARK = '\u0301';

const bidi = createBidi();

/** Applies the Unicode Bidirectional Algorithm to the glyphs of a paragraph. */
export class BidiParagraph {
  readonly isRightToLeft: boolean;
  /** One UTF-16 unit per glyph, so that character indexes are glyph indexes. */
  private readonly text: string;
  private readonly embeddingLevels: EmbeddingLevels;

  constructor(
    private readonly glyphs: readonly LayoutGlyph[],
    direction: ParagraphStyle['direction'],
  ) {
    this.text = glyphs.map(({ glyph }) => glyph.text.charAt(0) || COMBINING_MARK).join('');
    this.embeddingLevels = bidi.getEmbeddingLevels(this.text, direction);
    this.isRightToLeft = this.embeddingLevels.paragraphs[0].level === 1;
  }

  /** Returns the glyphs of one line from left to right. */
  getVisualOrder(startIndex: number, endIndex: number): LayoutGlyph[] {
    const { levels } = this.embeddingLevels;
    const lineGlyphs = this.glyphs
      .slice(startIndex, endIndex)
      .map((glyph, index) => (levels[startIndex + index] % 2 === 1 ? mirrorGlyph(glyph) : glyph));
    for (const [firstIndex, lastIndex] of bidi.getReorderSegments(
      this.text,
      this.embeddingLevels,
      startIndex,
      endIndex - 1,
    )) {
      const segment = lineGlyphs.slice(firstIndex - startIndex, lastIndex - startIndex + 1);
      segment.forEach((glyph, offset) => (lineGlyphs[lastIndex - startIndex - offset] = glyph));
    }
    return lineGlyphs;
  }
}

function mirrorGlyph(layoutGlyph: LayoutGlyph): LayoutGlyph {
  const { glyph } = layoutGlyph;
  const mirroredCharacter = bidi.getMirroredCharacter(glyph.text);
  const glyphId = mirroredCharacter ? glyph.face.fontFace.findGlyphId(mirroredCharacter.charCodeAt(0)) : undefined;
  return glyphId === undefined ? layoutGlyph : { ...layoutGlyph, glyph: { ...glyph, glyphId } };
}
