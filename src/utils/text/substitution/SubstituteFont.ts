import type { RenderWarning } from '../../graphics/RenderWarning';
import type { FontkitFace } from '../FontkitFace';
import type { FontRequest } from '../richText';
import { COMPLEX_SCRIPT_RANGES, JOINERS } from '../scripts';
import {
  FALLBACK_FAMILIES,
  findScriptFamily,
  NOTO_THAI,
  type BundledFamily,
  type StyleVariants,
} from './bundledFamilies';
import { alignEastAsianForm, isFullWidthSymbol } from './eastAsianForms';
import { findSubstitution } from './findSubstitution';
import type { VerticalMetrics } from './originalMetrics';
import { SubstituteFace, type SubstituteGlyph } from './SubstituteFace';
import { CALIBRI, type Substitution } from './substitutionTable';

const SHAPED_WORD = COMPLEX_SCRIPT_RANGES.map(ranges => `[${ranges}][${ranges}${JOINERS}]*`).join('|');
const SHAPED_WORD_PATTERN = new RegExp(`^(?:${SHAPED_WORD})`);

/** A cluster is the unit that is mapped to glyphs and cached: a word in a complex script, or any other character. */
const CLUSTER_PATTERN = new RegExp(`${SHAPED_WORD}|[\\ud800-\\udbff][\\udc00-\\udfff]|[^]`, 'g');
const LONG_CLUSTER_PATTERN = new RegExp(`[${COMPLEX_SCRIPT_RANGES.join('')}\\ud800-\\udbff]`);

/** Control characters, the soft hyphen, joiners, direction marks and variation selectors. */
const INVISIBLE_PATTERN =
  /[^ -~\u00a0-\uffff]|[\u00ad\u200b-\u200f\u2028-\u202e\u2060-\u206f\ufeff\ufffc]|[\ufe00-\ufe0f]/;
const NO_BREAK_SPACE = '\u00a0';
const SPACE_CODE_POINT = 0x20;

/** Windows maps the 256 character codes of a symbol font to U+F000 and up. */
const SYMBOL_CODE_OFFSET = 0xf000;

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

  /** Returns the result of `loadGlyphs` without a promise, or undefined if a cluster of `text` is not yet cached. */
  findCachedGlyphs(text: string): SubstituteGlyph[] | undefined {
    const clusters = splitClusters(text);
    const glyphs: SubstituteGlyph[] = [];
    for (let clusterIndex = 0; clusterIndex < clusters.length; clusterIndex++) {
      const clusterGlyphs = this.glyphsByCluster.get(clusters[clusterIndex]);
      if (!clusterGlyphs) return undefined;
      for (let index = 0; index < clusterGlyphs.length; index++) glyphs.push(clusterGlyphs[index]);
    }
    return glyphs;
  }

  /** Returns the glyphs of `text` in logical order. Like GDI, it applies no kerning and no ligatures to Latin text. */
  async loadGlyphs(text: string): Promise<SubstituteGlyph[]> {
    const glyphs: SubstituteGlyph[] = [];
    for (const cluster of splitClusters(text)) {
      const clusterGlyphs = this.glyphsByCluster.get(cluster) ?? (await this.mapCluster(cluster));
      this.glyphsByCluster.set(cluster, clusterGlyphs);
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

  private async mapCluster(cluster: string): Promise<SubstituteGlyph[]> {
    const primaryFace = await this.loadFace(this.substitution.family);
    if (INVISIBLE_PATTERN.test(cluster)) {
      const space = primaryFace.createGlyph(cluster, primaryFace.fontFace.findGlyphId(SPACE_CODE_POINT));
      return [{ ...space, advance: 0, isInvisible: true }];
    }
    // fontkit reads past the end of the file for the no-break space of Carlito, which is its last glyph.
    const { code, character } = await this.decodeCharacter(cluster === NO_BREAK_SPACE ? ' ' : cluster);
    const { symbolEncoding, hasEastAsianForms } = this.substitution;
    const text = symbolEncoding ? character : cluster;
    const face = await this.findFace(character);
    if (!face) return [primaryFace.createGlyph(text)];
    if (SHAPED_WORD_PATTERN.test(cluster)) return face.shapeWord(cluster);
    const originalAdvance =
      hasEastAsianForms && isFullWidthSymbol(character) ? 1 : primaryFace.findOriginalAdvance(code);
    const glyph = face.createGlyph(text, face.fontFace.findGlyphId(getCodePoint(character)), originalAdvance);
    return [hasEastAsianForms ? alignEastAsianForm(glyph) : { ...glyph, sourceLength: cluster.length }];
  }

  /** Loads faces in the order of preference until one has `character`. */
  private async findFace(character: string): Promise<SubstituteFace | undefined> {
    const { family, fallbackFamily } = this.substitution;
    for (const candidate of [findScriptFamily(character), family, fallbackFamily, ...FALLBACK_FAMILIES]) {
      const face = candidate && (this.facesByFamily.get(candidate) ?? (await this.loadFace(candidate)));
      if (face?.fontFace.findGlyphId(getCodePoint(character)) !== undefined) return face;
    }
    return undefined;
  }

  /** Returns the original font's code for the first character of `cluster`, and the Unicode character that it shows. */
  private async decodeCharacter(cluster: string): Promise<{ code: number; character: string }> {
    const codePoint = getCodePoint(cluster);
    const { symbolEncoding } = this.substitution;
    if (symbolEncoding) {
      const dingbats = await import('dingbat-to-unicode');
      const code = codePoint >= SYMBOL_CODE_OFFSET ? codePoint - SYMBOL_CODE_OFFSET : codePoint;
      const symbol = dingbats.codePoint(symbolEncoding, code);
      if (symbol) return { code, character: symbol.string };
    }
    return { code: codePoint, character: String.fromCodePoint(codePoint) };
  }

  private async loadFace(family: BundledFamily): Promise<SubstituteFace> {
    const cachedFace = this.facesByFamily.get(family);
    if (cachedFace) return cachedFace;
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
    return face;
  }
}

function splitClusters(text: string): readonly string[] {
  return LONG_CLUSTER_PATTERN.test(text) ? (text.match(CLUSTER_PATTERN) ?? []) : text.split('');
}

function getCodePoint(text: string): number {
  return text.codePointAt(0) ?? SPACE_CODE_POINT;
}

/** An italic style that `variants` lacks falls back to the upright style of the same weight. */
function selectVariant<T>(variants: StyleVariants<T>, isBold: boolean, isItalic: boolean): T | undefined {
  const upright = isBold ? variants.bold : variants.regular;
  const italic = isBold ? variants.boldItalic : variants.italic;
  return isItalic ? (italic ?? upright) : upright;
}
