import type { Rect } from '../graphics/geometry';

/** Returns the bytes of `assets/fonts/<fileName>`. */
export type FontLoader = (fileName: string) => Promise<Uint8Array>;

/** Lengths are in font units, with y pointing up from the baseline. */
export interface FontMetrics {
  readonly unitsPerEm: number;
  readonly ascent: number;
  /** Negative below the baseline. */
  readonly descent: number;
  readonly capHeight: number;
  readonly italicAngle: number;
  readonly bounds: Rect;
}

/** One bundled font file. */
export interface FontFace {
  /** Unique among the bundled fonts. */
  readonly postScriptName: string;
  readonly metrics: FontMetrics;
  /** Tells whether `findGlyphId` and `shapeWord` accept `codePoint`. `FontLibrary` loads what is missing. */
  isLoaded(codePoint: number): boolean;
  findGlyphId(codePoint: number): number | undefined;
  /** Applies the font's OpenType rules to a word in one script. The result is in logical order and font units. */
  shapeWord(word: string): ShapedGlyph[];
  getAdvanceWidth(glyphId: number): number;
  /** Returns the outline as SVG path data, with the commands M, L, Q and Z. */
  getGlyphPathData(glyphId: number): string;
  createSubset(glyphIds: readonly number[]): Promise<FontSubset>;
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

/** A TrueType file with at least the requested glyphs. */
export interface FontSubset {
  /** The id in the file of each requested glyph. */
  glyphIds: number[];
  fileLength: number;
  /** Tells whether `bytes` is a zlib stream of the file. */
  isCompressed: boolean;
  bytes: Uint8Array;
}
