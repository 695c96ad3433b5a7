import type { Rect } from '../graphics/geometry';
import type { Path } from '../graphics/path';

/** Returns the bytes of `assets/fonts/<fileName>`. */
export type FontLoader = (fileName: string) => Promise<Uint8Array>;

/** One bundled font file. Lengths are in font units, with y pointing up from the baseline. */
export interface FontFace {
  /** Unique among the bundled fonts. */
  readonly postScriptName: string;
  readonly unitsPerEm: number;
  readonly ascent: number;
  /** Negative below the baseline. */
  readonly descent: number;
  readonly capHeight: number;
  readonly italicAngle: number;
  readonly bounds: Rect;
  getAdvanceWidth(glyphId: number): number;
  getGlyphPath(glyphId: number): Path;
  createSubset(): FontSubset;
}

export interface FontSubset {
  /** Returns the glyph's id in the subset. */
  includeGlyph(glyphId: number): number;
  /** Returns a TrueType file with the included glyphs. */
  encode(): Uint8Array;
}
