import type { FontkitFace, ShapedGlyph } from '../FontkitFace';
import type { WidthTable } from './originalWidths';

const WIDTH_TABLE_UNITS_PER_EM = 1000;
const NOT_DEFINED_GLYPH_ID = 0;
const FIRST_NON_LATIN_CODE_POINT = 0x100;

/** The most frequent letters, whose widths decide how much a face is stretched to match a width table. */
const WIDTH_SAMPLE = 'etaonsr';

/** Lengths are in em of the original font. */
export interface SubstituteGlyph extends ShapedGlyph {
  face: SubstituteFace;
  /** The glyph is a space that stands for a control or format character. */
  isInvisible: boolean;
  /** The number of UTF-16 units that the glyph takes in the input. In a symbol font, `text` can have more. */
  sourceLength: number;
}

export interface FaceAdjustments {
  sizeScale: number;
  horizontalScale: number;
  isSyntheticBold: boolean;
  isSyntheticItalic: boolean;
  widths?: WidthTable;
}

/** A bundled font file, scaled and spaced to stand in for an original font. */
export class SubstituteFace {
  readonly sizeScale: number;
  readonly horizontalScale: number;
  readonly isSyntheticBold: boolean;
  readonly isSyntheticItalic: boolean;
  private readonly advancesByCode: Map<number, number> = new Map();
  /** For shaped words, whose glyphs have no single character code. */
  private readonly advancesByGlyphId: Map<number, number> = new Map();

  constructor(
    readonly fontFace: FontkitFace,
    adjustments: FaceAdjustments,
  ) {
    this.sizeScale = adjustments.sizeScale;
    this.isSyntheticBold = adjustments.isSyntheticBold;
    this.isSyntheticItalic = adjustments.isSyntheticItalic;
    for (const [firstCode, widths] of Object.entries(adjustments.widths ?? {})) {
      widths.forEach((width, index) => this.addOriginalWidth(Number(firstCode) + index, width));
    }
    this.horizontalScale = this.measureWidthRatio() ?? adjustments.horizontalScale;
  }

  /** Returns the original's advance for a character code, if its width table has one. */
  findOriginalAdvance(code: number): number | undefined {
    return this.advancesByCode.get(code);
  }

  /** Centers the outline in `originalAdvance`. */
  createGlyph(text: string, glyphId: number = NOT_DEFINED_GLYPH_ID, originalAdvance?: number): SubstituteGlyph {
    const advance = this.fontFace.getAdvanceWidth(glyphId);
    return this.scaleGlyph({ glyphId, text, advance, offsetX: 0, offsetY: 0 }, originalAdvance);
  }

  shapeWord(word: string): SubstituteGlyph[] {
    return this.fontFace
      .shapeWord(word)
      .map(glyph => this.scaleGlyph(glyph, this.advancesByGlyphId.get(glyph.glyphId)));
  }

  private scaleGlyph(glyph: ShapedGlyph, originalAdvance: number | undefined): SubstituteGlyph {
    const scaleY = this.sizeScale / this.fontFace.unitsPerEm;
    const scaleX = scaleY * this.horizontalScale;
    const ownAdvance = glyph.advance * scaleX;
    const advance = originalAdvance ?? ownAdvance;
    return {
      face: this,
      isInvisible: false,
      glyphId: glyph.glyphId,
      text: glyph.text,
      sourceLength: glyph.text.length,
      advance,
      offsetX: glyph.offsetX * scaleX + (advance - ownAdvance) / 2,
      offsetY: glyph.offsetY * scaleY,
    };
  }

  private addOriginalWidth(code: number, width: number): void {
    if (width === 0) return;
    const advance = width / WIDTH_TABLE_UNITS_PER_EM;
    this.advancesByCode.set(code, advance);
    const glyphId = code >= FIRST_NON_LATIN_CODE_POINT ? this.fontFace.findGlyphId(code) : undefined;
    if (glyphId !== undefined) this.advancesByGlyphId.set(glyphId, advance);
  }

  /** Returns undefined unless both the width table and the face have `WIDTH_SAMPLE`. */
  private measureWidthRatio(): number | undefined {
    let originalWidth = 0;
    let ownWidth = 0;
    for (const character of WIDTH_SAMPLE) {
      const originalAdvance = this.advancesByCode.get(character.charCodeAt(0));
      const glyphId = originalAdvance && this.fontFace.findGlyphId(character.charCodeAt(0));
      if (!originalAdvance || !glyphId) return undefined;
      originalWidth += originalAdvance;
      ownWidth += (this.fontFace.getAdvanceWidth(glyphId) * this.sizeScale) / this.fontFace.unitsPerEm;
    }
    return originalWidth / ownWidth;
  }
}
