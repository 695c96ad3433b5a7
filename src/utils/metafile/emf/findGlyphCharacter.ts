import { decodeCharsetText } from '../../binary/windowsText';

interface GlyphRange {
  firstIndex: number;
  lastIndex: number;
  /** The character code of the glyph at `firstIndex`. */
  firstCode: number;
}

const MACINTOSH_CHARSET = 77;

/** These fonts start with the standard Macintosh glyph order. */
const MACINTOSH_ORDER_FAMILIES = /^(arial|times new roman|courier new|segoe ui|tahoma|verdana)/i;
const MACINTOSH_RANGES: GlyphRange[] = [
  { firstIndex: 3, lastIndex: 97, firstCode: 0x20 },
  { firstIndex: 98, lastIndex: 171, firstCode: 0x80 },
];

/** The three core fonts of Windows also agree on the indexes of their Cyrillic, Hebrew and shaped Arabic letters. */
const CORE_FAMILIES = /^(arial|times new roman|courier new)$/i;
const CORE_UNICODE_RANGES: GlyphRange[] = [
  { firstIndex: 0x23a, lastIndex: 0x279, firstCode: 0x0410 },
  { firstIndex: 0x2a0, lastIndex: 0x2ba, firstCode: 0x05d0 },
  { firstIndex: 0x381, lastIndex: 0x3fc, firstCode: 0xfe81 },
];

function findCode(ranges: GlyphRange[], glyphIndex: number): number | undefined {
  const range = ranges.find(({ firstIndex, lastIndex }) => glyphIndex >= firstIndex && glyphIndex <= lastIndex);
  return range && range.firstCode + glyphIndex - range.firstIndex;
}

/** A glyph index refers to the original font, which is not available, so only a known glyph order gives a character. */
export function findGlyphCharacter(family: string, glyphIndex: number): string | undefined {
  const macintoshCode = MACINTOSH_ORDER_FAMILIES.test(family) ? findCode(MACINTOSH_RANGES, glyphIndex) : undefined;
  if (macintoshCode) return decodeCharsetText(Uint8Array.of(macintoshCode), MACINTOSH_CHARSET);
  const codePoint = CORE_FAMILIES.test(family) ? findCode(CORE_UNICODE_RANGES, glyphIndex) : undefined;
  return codePoint ? String.fromCharCode(codePoint) : undefined;
}
