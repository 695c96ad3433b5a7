import { windows1252toString } from '@exodus/bytes/single-byte.js';
import { codePoint as findDingbat } from 'dingbat-to-unicode';
import type { RenderWarning } from '../../graphics/RenderWarning';
import type { FontkitFace } from '../FontkitFace';
import type { FontRequest } from '../richText';
import {
  FALLBACK_FAMILIES,
  findScriptFamily,
  NOTO_THAI,
  type BundledFamily,
  type StyleVariants,
} from './bundledFamilies';
import { isInvisible, isShapedWord, splitClusters } from './clusters';
import { alignEastAsianForm, isFullWidthSymbol } from './eastAsianForms';
import { findSubstitution } from './findSubstitution';
import type { VerticalMetrics } from './originalMetrics';
import { SubstituteFace, type SubstituteGlyph } from './SubstituteFace';
import { CALIBRI, type Substitution } from './substitutionTable';

const NO_BREAK_SPACE = '\u00a0';
const SPACE: DecodedCharacter = { code: 0x20, character: ' ' };

/** Windows maps the 256 character codes of a symbol font to U+F000 and up. */
const SYMBOL_CODE_OFFSET = 0xf000;
/** It also takes the Windows-1252 character with the same code, such as U+0178 for 0x9F. */
const ANSI_CHARACTERS = windows1252toString(Uint8Array.from({ length: 256 }, (_, code) => code));

interface DecodedCharacter {
  /** The original font's code, which differs from the code point of `character` in a symbol font. */
  code: number;
  character: string;
}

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
    private readonly loadFontFace: (postScriptName: string) => Promise<FontkitFace>,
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
        await this.loadFace(this.selectFamily(this.decodeCharacter(cluster).character));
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
    const face = this.facesByFamily.get(this.selectFamily(decodedCharacter.character));
    if (!face) return undefined;
    const glyphs = isShapedWord(cluster)
      ? face.shapeWord(cluster)
      : [this.createGlyph(face, cluster, decodedCharacter)];
    this.glyphsByCluster.set(cluster, glyphs);
    return glyphs;
  }

  /** Decodes the first character of `cluster`. */
  private decodeCharacter(cluster: string): DecodedCharacter {
    // fontkit reads past the end of the file for the no-break space of Carlito, which is its last glyph.
    if (cluster === NO_BREAK_SPACE || isInvisible(cluster)) return SPACE;
    const codePoint = getCodePoint(cluster);
    const { symbolEncoding } = this.substitution;
    const symbolCode = getSymbolCode(codePoint);
    const symbol = symbolEncoding ? findDingbat(symbolEncoding, symbolCode) : undefined;
    return symbol
      ? { code: symbolCode, character: symbol.string }
      : { code: codePoint, character: String.fromCodePoint(codePoint) };
  }

  /** Returns the first family in the order of preference that has `character` or is not yet loaded. */
  private selectFamily(character: string): BundledFamily {
    const { family, fallbackFamily } = this.substitution;
    for (const candidate of [findScriptFamily(character), family, fallbackFamily, ...FALLBACK_FAMILIES]) {
      if (!candidate) continue;
      const face = this.facesByFamily.get(candidate);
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

  private async loadFace(family: BundledFamily): Promise<void> {
    const { sizeScale = 1, horizontalScale, widths = {} } = this.substitution;
    const isPrimary = family === this.substitution.family || family === this.substitution.fallbackFamily;
    const usesBoldFile = this.isBold && family.bold !== undefined;
    const fontFace = await this.loadFontFace(selectVariant(family, usesBoldFile, this.isItalic) ?? family.regular);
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

/** Returns -1 for a character that no symbol font has. */
function getSymbolCode(codePoint: number): number {
  return codePoint >= SYMBOL_CODE_OFFSET
    ? codePoint - SYMBOL_CODE_OFFSET
    : ANSI_CHARACTERS.indexOf(String.fromCharCode(codePoint));
}

/** An italic style that `variants` lacks falls back to the upright style of the same weight. */
function selectVariant<T>(variants: StyleVariants<T>, isBold: boolean, isItalic: boolean): T | undefined {
  const upright = isBold ? variants.bold : variants.regular;
  const italic = isBold ? variants.boldItalic : variants.italic;
  return isItalic ? (italic ?? upright) : upright;
}
