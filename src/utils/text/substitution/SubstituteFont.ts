import type { RenderWarning } from '../../graphics/RenderWarning';
import type { FontFace } from '../FontFace';
import type { FontRequest } from '../richText';
import {
  FALLBACK_FAMILIES,
  findScriptFamily,
  NOTO_THAI,
  type BundledFamily,
  type StyleVariants,
} from './bundledFamilies';
import { isBlank, isInvisible, isShapedWord, splitClusters } from './clusters';
import { alignEastAsianForm, isFullWidthSymbol } from './eastAsianForms';
import { findSubstitution } from './findSubstitution';
import type { VerticalMetrics } from './originalMetrics';
import { SubstituteFace, type SubstituteGlyph } from './SubstituteFace';
import { CALIBRI, type Substitution } from './substitutionTable';
import { decodeSymbol, type DecodedCharacter } from './decodeSymbol';

const SPACE: DecodedCharacter = { code: 0x20, character: ' ' };

/** One style of an original font, drawn with whichever bundled faces have its characters. */
export class SubstituteFont {
  readonly metrics: VerticalMetrics;
  private readonly substitution: Substitution;
  private readonly unknownFamily?: string;
  private readonly isBold: boolean;
  private readonly isItalic: boolean;
  private readonly facesByFamily: Map<BundledFamily, SubstituteFace> = new Map();
  private readonly glyphsByCluster: Map<string, SubstituteGlyph[]> = new Map();

  constructor(
    request: FontRequest,
    private readonly loadFontFace: (postScriptName: string, codePoint: number) => Promise<FontFace>,
  ) {
    const substitution = findSubstitution(request.family);
    this.unknownFamily = substitution ? undefined : request.family;
    // Office also draws a missing font in Calibri.
    this.substitution = substitution ?? CALIBRI;
    this.metrics = this.substitution.metrics;
    this.isBold = Boolean(request.isBold || this.substitution.isBold);
    this.isItalic = Boolean(request.isItalic || this.substitution.isItalic);
  }

  /** Returns the result of `loadGlyphs` without a promise, or undefined if `text` needs a face that is not loaded. */
  findGlyphs(text: string): SubstituteGlyph[] | undefined {
    const clusters = splitClusters(text);
    const glyphs: SubstituteGlyph[] = [];
    for (let clusterIndex = 0; clusterIndex < clusters.length; clusterIndex++) {
      const clusterGlyphs = this.findClusterGlyphs(clusters[clusterIndex]);
      if (!clusterGlyphs) return undefined;
      for (let index = 0; index < clusterGlyphs.length; index++) glyphs.push(clusterGlyphs[index]);
    }
    return glyphs;
  }

  /** Returns the glyphs of `text` in logical order. Like GDI, it applies no kerning and no ligatures to Latin text. */
  async loadGlyphs(text: string): Promise<SubstituteGlyph[]> {
    const glyphs: SubstituteGlyph[] = [];
    for (const cluster of splitClusters(text)) {
      let clusterGlyphs = this.findClusterGlyphs(cluster);
      while (!clusterGlyphs) {
        await this.loadNextFace(this.decodeCharacter(cluster).character);
        clusterGlyphs = this.findClusterGlyphs(cluster);
      }
      for (const glyph of clusterGlyphs) glyphs.push(glyph);
    }
    return glyphs;
  }

  /** Returns what is approximated when `glyphs` are drawn. */
  getWarnings(glyphs: readonly SubstituteGlyph[]): RenderWarning[] {
    const missingCharacters = new Set(glyphs.filter(glyph => glyph.glyphId === 0).map(glyph => glyph.text));
    const warnings = Array.from(missingCharacters, (detail): RenderWarning => ({ type: 'missingGlyph', detail }));
    if (this.unknownFamily !== undefined && glyphs.some(glyph => glyph.text.trim() !== '')) {
      warnings.push({ type: 'unknownFont', detail: this.unknownFamily });
    }
    return warnings;
  }

  private findClusterGlyphs(cluster: string): SubstituteGlyph[] | undefined {
    const cachedGlyphs = this.glyphsByCluster.get(cluster);
    if (cachedGlyphs) return cachedGlyphs;
    const decodedCharacter = this.decodeCharacter(cluster);
    const { character } = decodedCharacter;
    const face = this.findLoadedFace(this.selectFamily(character), character);
    if (!face) return undefined;
    const glyphs = isShapedWord(cluster)
      ? face.shapeWord(cluster)
      : [this.createGlyph(face, cluster, decodedCharacter)];
    this.glyphsByCluster.set(cluster, glyphs);
    return glyphs;
  }

  /** Decodes the first character of `cluster`. */
  private decodeCharacter(cluster: string): DecodedCharacter {
    if (isBlank(cluster)) return SPACE;
    const codePoint = getCodePoint(cluster);
    const { symbolEncoding } = this.substitution;
    const symbol = symbolEncoding === undefined ? undefined : decodeSymbol(symbolEncoding, codePoint);
    return symbol ?? { code: codePoint, character: String.fromCodePoint(codePoint) };
  }

  private findLoadedFace(family: BundledFamily, character: string): SubstituteFace | undefined {
    const face = this.facesByFamily.get(family);
    return face?.fontFace.isLoaded(getCodePoint(character)) ? face : undefined;
  }

  /** Returns the first family in the order of preference that has `character` or is not yet loaded. */
  private selectFamily(character: string): BundledFamily {
    const { family, fallbackFamily } = this.substitution;
    for (const candidate of [findScriptFamily(character), family, fallbackFamily, ...FALLBACK_FAMILIES]) {
      if (!candidate) continue;
      const face = this.findLoadedFace(candidate, character);
      if (!face || face.fontFace.findGlyphId(getCodePoint(character)) !== undefined) return candidate;
    }
    return family;
  }

  private createGlyph(face: SubstituteFace, cluster: string, { code, character }: DecodedCharacter): SubstituteGlyph {
    const { symbolEncoding, hasEastAsianForms } = this.substitution;
    const originalAdvance = hasEastAsianForms && isFullWidthSymbol(character) ? 1 : face.findOriginalAdvance(code);
    const glyph = face.createGlyph(cluster, face.fontFace.findGlyphId(getCodePoint(character)), originalAdvance);
    if (isInvisible(cluster)) return { ...glyph, advance: 0, offsetX: 0, isInvisible: true };
    if (symbolEncoding) return { ...glyph, text: character };
    return hasEastAsianForms ? alignEastAsianForm(glyph) : glyph;
  }

  private async loadNextFace(character: string): Promise<void> {
    const family = this.selectFamily(character);
    const { sizeScale = 1, horizontalScale, widths = {} } = this.substitution;
    const isPrimary = family === this.substitution.family || family === this.substitution.fallbackFamily;
    const usesBoldFile = this.isBold && family.bold !== undefined;
    const postScriptName = selectVariant(family, usesBoldFile, this.isItalic) ?? family.regular;
    const fontFace = await this.loadFontFace(postScriptName, getCodePoint(character));
    if (this.facesByFamily.has(family)) return;
    const face = new SubstituteFace(fontFace, {
      // The traditional Thai fonts draw Thai as small as Latin.
      sizeScale: isPrimary || family === NOTO_THAI ? sizeScale : (family.sizeScale ?? 1),
      horizontalScale: isPrimary ? horizontalScale : 1,
      isSyntheticBold: this.isBold && !usesBoldFile,
      isSyntheticItalic: this.isItalic && family.italic === undefined,
      widths: selectVariant(widths, this.isBold, this.isItalic),
    });
    this.facesByFamily.set(family, face);
  }
}

function getCodePoint(text: string): number {
  return text.codePointAt(0) ?? SPACE.code;
}

/** An italic style that `variants` lacks falls back to the upright style of the same weight. */
function selectVariant<T>(variants: StyleVariants<T>, isBold: boolean, isItalic: boolean): T | undefined {
  const upright = isBold ? variants.bold : variants.regular;
  const italic = isBold ? variants.boldItalic : variants.italic;
  return isItalic ? (italic ?? upright) : upright;
}
