import { TextDecoder } from '@exodus/bytes/encoding.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { utf16toStringLoose } from '@exodus/bytes/utf16.js';

export const ANSI_CHARSET = 0;
const SYMBOL_CHARSET = 2;

export const ANSI_CODE_PAGE = 1252;

// The CharacterSet enumeration of [MS-WMF] 2.1.1.5, and the code page that Windows uses for each member.
const CODE_PAGES = [
  { charset: 77, codePage: 10000, encoding: 'macintosh' },
  { charset: 128, codePage: 932, encoding: 'shift_jis' },
  { charset: 129, codePage: 949, encoding: 'euc-kr' },
  { charset: 134, codePage: 936, encoding: 'gbk' },
  { charset: 136, codePage: 950, encoding: 'big5' },
  { charset: 161, codePage: 1253, encoding: 'windows-1253' },
  { charset: 162, codePage: 1254, encoding: 'windows-1254' },
  { charset: 163, codePage: 1258, encoding: 'windows-1258' },
  { charset: 177, codePage: 1255, encoding: 'windows-1255' },
  { charset: 178, codePage: 1256, encoding: 'windows-1256' },
  { charset: 186, codePage: 1257, encoding: 'windows-1257' },
  { charset: 204, codePage: 1251, encoding: 'windows-1251' },
  { charset: 222, codePage: 874, encoding: 'windows-874' },
  { charset: 238, codePage: 1250, encoding: 'windows-1250' },
];

/**
 * Decodes text that is set in a font with the Windows character set `charset`. The ANSI and default character sets
 * use `systemCodePage`, the code page of the computer that wrote the text. The bytes of `SYMBOL_CHARSET` are glyph
 * codes, so each becomes the code point of the same value.
 */
export function decodeCharsetText(bytes: Uint8Array, charset: number, systemCodePage: number = ANSI_CODE_PAGE): string {
  if (charset === SYMBOL_CHARSET) return latin1toString(bytes);
  const entry =
    CODE_PAGES.find(entry => entry.charset === charset) ?? CODE_PAGES.find(entry => entry.codePage === systemCodePage);
  return new TextDecoder(entry?.encoding ?? 'windows-1252').decode(bytes);
}

/** Decodes UTF-16LE. An unpaired surrogate becomes U+FFFD, and a trailing odd byte is ignored. */
export function decodeUtf16Text(bytes: Uint8Array): string {
  return utf16toStringLoose(bytes.subarray(0, bytes.length & ~1), 'uint8-le');
}

/** Returns the part of `text` before its first null character. */
export function truncateAtNull(text: string): string {
  const nullIndex = text.indexOf('\0');
  return nullIndex < 0 ? text : text.slice(0, nullIndex);
}
