import { TextDecoder } from '@exodus/bytes/encoding.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { utf16toStringLoose } from '@exodus/bytes/utf16.js';

export const ANSI_CHARSET = 0;
export const SYMBOL_CHARSET = 2;

const ANSI_ENCODING = 'windows-1252';

// The CharacterSet enumeration of [MS-WMF] 2.1.1.5, and the code page that Windows uses for each member.
const ENCODINGS_BY_CHARSET: Record<number, string | undefined> = {
  77: 'macintosh',
  128: 'shift_jis',
  129: 'euc-kr',
  134: 'gbk',
  136: 'big5',
  161: 'windows-1253',
  162: 'windows-1254',
  163: 'windows-1258',
  177: 'windows-1255',
  178: 'windows-1256',
  186: 'windows-1257',
  204: 'windows-1251',
  222: 'windows-874',
  238: 'windows-1250',
};

/**
 * Decodes text that is set in a font with the Windows character set `charset`.
 * The bytes of `SYMBOL_CHARSET` are glyph codes, so each becomes the code point of the same value.
 */
export function decodeCharsetText(bytes: Uint8Array, charset: number): string {
  if (charset === SYMBOL_CHARSET) return latin1toString(bytes);
  return new TextDecoder(ENCODINGS_BY_CHARSET[charset] ?? ANSI_ENCODING).decode(bytes);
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
