import type { FontFace, ShapedGlyph } from '../FontFace';
import type { WidthTable } from './originalWidths';

const WIDTH_TABLE_UNITS_PER_EM = 1000;
const NOT_DEFINED_GLYPH_ID = 0;

/** An outline that exceeds the original's advance by more than this factor is condensed, which starts a glyph run. */
const MAX_OVERHANG_RATIO = 1.1;

/** The most frequent letters, whose widths decide how much a face is stretched to match a width table. */
const WIDTH_SAMPLE = 'etaonsr';

/** Lengths are in em of the original font. */
export interface SubstituteGlyph extends ShapedGlyph {
  face: SubstituteFace;
  horizontalScale: number;
  /** The glyph is a space that stands for a control or format character. */
  isInvisible: boolean;
  /** The number of UTF-16 units that the glyph takes in the input. In a symbol font, `text` can have more. */
  sourceLength: number;
}

interface FaceAdjustments {
  sizeScale: number;
  horizontalScale?: number;
  isSyntheticBold: boolean;
  isSyntheticItalic: boolean;
  widths?: WidthTable;
}

/** A bundled font file, scaled and spaced to stand in for an original font. */
export class SubstituteFace {
  readonly sizeScale: number;
  readonly isSyntheticBold: boolean;
  readonly isSyntheticItalic: boolean;
  private readonly horizontalScale: number;
  private readonly advancesByCode: Map<number, number> = new Map();
  /** For shaped words, whose glyphs have no single character code. */
  private advancesByGlyphId?: Map<number | undefined, number>;

  constructor(
    readonly fontFace: FontFace,
    adjustments: FaceAdjustments,
  ) {
    this.sizeScale = adjustments.sizeScale;
    this.isSyntheticBold = adjustments.isSyntheticBold;
    this.isSyntheticItalic = adjustments.isSyntheticItalic;
    for (const [firstCode, widths] of Object.entries(adjustments.widths ?? {})) {
      widths.forEach((width, index) => {
        if (width > 0) this.advancesByCode.set(Number(firstCode) + index, width / WIDTH_TABLE_UNITS_PER_EM);
      });
    }
    this.horizontalScale = adjustments.horizontalScale ?? this.measureWidthRatio() ?? 1;
  }

  /** Returns the original's advance for a character code, if its width table has one. */
  findOriginalAdvance(code: number): number | undefined {
    return this.advancesByCode.get(code);
  }

  /** Centers the outline in `originalAdvance`. */
  createGlyph(text: string, glyphId: number = NOT_DEFINED_GLYPH_ID, originalAdvance?: number): SubstituteGlyph {
    const glyph = { glyphId, text, advance: this.fontFace.getAdvanceWidth(glyphId), offsetX: 0, offsetY: 0 };
    const scaledGlyph = this.scaleGlyph(glyph);
    if (originalAdvance === undefined) return scaledGlyph;
    if (scaledGlyph.advance > originalAdvance * MAX_OVERHANG_RATIO) return this.scaleGlyph(glyph, originalAdvance);
    return { ...scaledGlyph, advance: originalAdvance, offsetX: (originalAdvance - scaledGlyph.advance) / 2 };
  }

  /** Stretches each outline to the original's advance, so that joined letters stay joined. */
  shapeWord(word: string): SubstituteGlyph[] {
    const advancesByGlyphId = (this.advancesByGlyphId ??= this.mapAdvancesToGlyphIds());
    return this.fontFace.shapeWord(word).map(glyph => this.scaleGlyph(glyph, advancesByGlyphId.get(glyph.glyphId)));
  }

  private scaleGlyph(glyph: ShapedGlyph, targetAdvance?: number): SubstituteGlyph {
    const emPerUnit = this.sizeScale / this.fontFace.metrics.unitsPerEm;
    const horizontalScale =
      targetAdvance && glyph.advance > 0 ? targetAdvance / (glyph.advance * emPerUnit) : this.horizontalScale;
    return {
      face: this,
      glyphId: glyph.glyphId,
      text: glyph.text,
      sourceLength: glyph.text.length,
      isInvisible: false,
      horizontalScale,
      advance: glyph.advance * emPerUnit * horizontalScale,
      offsetX: glyph.offsetX * emPerUnit * horizontalScale,
      offsetY: glyph.offsetY * emPerUnit,
    };
  }

  private mapAdvancesToGlyphIds(): Map<number | undefined, number> {
    const entries = Array.from(this.advancesByCode);
    return new Map(entries.map(([code, advance]) => [this.fontFace.findGlyphId(code), advance]));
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
      ownWidth += (this.fontFace.getAdvanceWidth(glyphId) * this.sizeScale) / this.fontFace.metrics.unitsPerEm;
    }
    return originalWidth / ownWidth;
  }
}
