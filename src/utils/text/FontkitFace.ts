import { RADIANS_PER_DEGREE } from '../graphics/units';
import './installTextCodecs';
import { create, type Font, type GlyphRun, type PathCommand } from 'fontkit';
import type { Point, Rect } from '../graphics/geometry';
import { createQuadraticSegment, type Path } from '../graphics/path';
import type { FontFace, FontSubset } from './FontFace';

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

export interface ShapedGlyph {
  glyphId: number;
  /** The characters that the glyph stands for. It is empty for the second glyph of one character. */
  text: string;
  advance: number;
  offsetX: number;
  /** Positive above the baseline. */
  offsetY: number;
}

export class FontkitFace implements FontFace {
  readonly unitsPerEm: number;
  readonly ascent: number;
  readonly descent: number;
  readonly capHeight: number;
  readonly italicAngle: number;
  readonly bounds: Rect;
  private readonly font: Font;

  constructor(
    readonly postScriptName: string,
    bytes: Uint8Array,
  ) {
    this.font = create(bytes);
    const { unitsPerEm, hhea, bbox, capHeight } = this.font;
    this.unitsPerEm = unitsPerEm;
    this.ascent = hhea.ascent;
    this.descent = hhea.descent;
    // An OS/2 table older than version 2 has no cap height.
    this.capHeight = capHeight || hhea.ascent;
    // `font.italicAngle` decodes every glyph name in the `post` table, which takes up to 55 ms on Hermes.
    this.italicAngle = Math.atan2(-hhea.caretSlopeRun, hhea.caretSlopeRise) / RADIANS_PER_DEGREE;
    this.bounds = { x: bbox.minX, y: bbox.minY, width: bbox.width, height: bbox.height };
  }

  findGlyphId(codePoint: number): number | undefined {
    return this.font.glyphForCodePoint(codePoint).id || undefined;
  }

  getAdvanceWidth(glyphId: number): number {
    return this.font.getGlyph(glyphId).advanceWidth;
  }

  getGlyphPath(glyphId: number): Path {
    return convertOutline(this.font.getGlyph(glyphId).path.commands);
  }

  createSubset(): FontSubset {
    return this.font.createSubset();
  }

  /** Applies the font's OpenType rules to a word in one script. The result is in logical order and font units. */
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

/** TrueType outlines consist of lines and quadratic curves. */
function convertOutline(commands: readonly PathCommand[]): Path {
  let end: Point = { x: 0, y: 0 };
  return commands.map(({ command, args }) => {
    if (command === 'closePath') return { type: 'close' };
    const start = end;
    end = { x: args[args.length - 2], y: args[args.length - 1] };
    if (command === 'quadraticCurveTo') return createQuadraticSegment(start, { x: args[0], y: args[1] }, end);
    return { type: command === 'moveTo' ? 'move' : 'line', x: end.x, y: end.y };
  });
}
