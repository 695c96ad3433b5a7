import type { FontMetrics } from './FontFace';

/** What scripts/buildGlyphTables.ts reads from one font file for Western European and Cyrillic text. */
export interface GlyphTable {
  metrics: FontMetrics;
  /** The id is 0 for a character that the font lacks. */
  glyphIdsByCodePoint: Record<number, number | undefined>;
  glyphsById: Record<number, { advanceWidth: number; pathData: string } | undefined>;
  /** The smallest is first. */
  subsets: PrebuiltSubset[];
}

export interface PrebuiltSubset {
  /** The id in the font file of each glyph of the subset. */
  originalGlyphIds: number[];
  fileLength: number;
  /** A zlib stream of the TrueType file. */
  compressedBase64: string;
}
