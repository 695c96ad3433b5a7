import {
  ARABIC_RANGES,
  BENGALI_RANGES,
  DEVANAGARI_RANGES,
  EAST_ASIAN_PATTERN,
  TAMIL_RANGES,
  THAI_RANGES,
} from '../scripts';

/** One value per style of a family. */
export interface StyleVariants<T> {
  regular?: T;
  bold?: T;
  italic?: T;
  boldItalic?: T;
}

/** The PostScript names of a family in `assets/fonts`. A style without a file is synthesized. */
export interface BundledFamily extends StyleVariants<string> {
  regular: string;
  /** Brings the glyphs to the size that the Windows fonts for this script have. */
  sizeScale?: number;
}

function createUprightFamily(name: string): BundledFamily {
  return { regular: `${name}-Regular`, bold: `${name}-Bold` };
}

function createFullFamily(name: string): BundledFamily {
  return { ...createUprightFamily(name), italic: `${name}-Italic`, boldItalic: `${name}-BoldItalic` };
}

export const ARIMO: BundledFamily = createFullFamily('Arimo');
export const CALADEA: BundledFamily = createFullFamily('Caladea');
export const CARLITO: BundledFamily = createFullFamily('Carlito');
export const COUSINE: BundledFamily = { regular: 'Cousine-Regular' };
export const DEJAVU_SANS: BundledFamily = { regular: 'DejaVuSans', bold: 'DejaVuSans-Bold' };
export const INTER: BundledFamily = createUprightFamily('Inter');
export const LIBERATION_SERIF: BundledFamily = { ...createFullFamily('LiberationSerif'), regular: 'LiberationSerif' };
export const OPEN_SANS: BundledFamily = createUprightFamily('OpenSans');
export const ROBOTO: BundledFamily = createUprightFamily('Roboto');
export const SELAWIK: BundledFamily = createUprightFamily('Selawik');
export const NOTO_THAI: BundledFamily = createUprightFamily('NotoSerifThai');

const DROID_SANS_FALLBACK: BundledFamily = { regular: 'DroidSansFallback' };

const SCRIPT_FAMILIES: readonly { pattern: RegExp; family: BundledFamily }[] = [
  { pattern: EAST_ASIAN_PATTERN, family: DROID_SANS_FALLBACK },
  { pattern: new RegExp(`[${ARABIC_RANGES}]`), family: { regular: 'NotoNaskhArabic-Regular', sizeScale: 0.92 } },
  { pattern: new RegExp(`[${THAI_RANGES}]`), family: NOTO_THAI },
  { pattern: new RegExp(`[${DEVANAGARI_RANGES}]`), family: { regular: 'NotoSansDevanagari-Regular' } },
  { pattern: new RegExp(`[${BENGALI_RANGES}]`), family: { regular: 'NotoSansBengali-Regular' } },
  { pattern: new RegExp(`[${TAMIL_RANGES}]`), family: { regular: 'NotoSansTamil-Regular' } },
];

/** Searched in this order for a character that a substitute lacks. */
export const FALLBACK_FAMILIES: readonly BundledFamily[] = [
  ARIMO,
  DEJAVU_SANS,
  { regular: 'NotoSansSymbols-Regular' },
  { regular: 'NotoSansSymbols2-Regular' },
  DROID_SANS_FALLBACK,
];

/** Returns the family that draws the script of `character` whatever font a document names, if there is one. */
export function findScriptFamily(character: string): BundledFamily | undefined {
  return SCRIPT_FAMILIES.find(({ pattern }) => pattern.test(character))?.family;
}
