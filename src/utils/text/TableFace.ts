import { fromBase64 } from '@exodus/bytes/base64.js';
import type { FontFace, FontMetrics, FontSubset, ShapedGlyph } from './FontFace';
import type { GlyphTable } from './GlyphTable';

/**
 * A face that takes its common glyphs from a table, and needs its font file only for the others. On Hermes, starting
 * fontkit and reading a file with it takes as long as drawing a typical page.
 */
export class TableFace implements FontFace {
  readonly metrics: FontMetrics;
  private fileFace?: FontFace;

  constructor(
    readonly postScriptName: string,
    private readonly table: GlyphTable,
    private readonly loadFileFace: () => Promise<FontFace>,
  ) {
    this.metrics = table.metrics;
  }

  isLoaded(codePoint: number): boolean {
    return this.fileFace !== undefined || codePoint in this.table.glyphIdsByCodePoint;
  }

  async loadFile(): Promise<FontFace> {
    return (this.fileFace ??= await this.loadFileFace());
  }

  findGlyphId(codePoint: number): number | undefined {
    return (this.table.glyphIdsByCodePoint[codePoint] ?? this.getFileFace().findGlyphId(codePoint)) || undefined;
  }

  shapeWord(word: string): ShapedGlyph[] {
    return this.getFileFace().shapeWord(word);
  }

  getAdvanceWidth(glyphId: number): number {
    return this.table.glyphsById[glyphId]?.advanceWidth ?? this.getFileFace().getAdvanceWidth(glyphId);
  }

  getGlyphPathData(glyphId: number): string {
    return this.table.glyphsById[glyphId]?.pathData ?? this.getFileFace().getGlyphPathData(glyphId);
  }

  async createSubset(glyphIds: readonly number[]): Promise<FontSubset> {
    for (const { originalGlyphIds, fileLength, compressedBase64 } of this.table.subsets) {
      const subsetGlyphIds = glyphIds.map(glyphId => originalGlyphIds.indexOf(glyphId));
      if (subsetGlyphIds.includes(-1)) continue;
      return { glyphIds: subsetGlyphIds, fileLength, isCompressed: true, bytes: fromBase64(compressedBase64) };
    }
    return (await this.loadFile()).createSubset(glyphIds);
  }

  private getFileFace(): FontFace {
    if (!this.fileFace) throw new Error(`the file of font ${this.postScriptName} is not loaded`);
    return this.fileFace;
  }
}
