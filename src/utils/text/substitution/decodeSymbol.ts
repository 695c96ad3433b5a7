import { windows1252toString } from '@exodus/bytes/single-byte.js';
import { codePoint as findDingbat } from 'dingbat-to-unicode';

/** Windows maps the 256 character codes of a symbol font to U+F000 and up. */
const SYMBOL_CODE_OFFSET = 0xf000;
/** It also takes the Windows-1252 character with the same code, such as U+0178 for 0x9F. */
const ANSI_CHARACTERS = windows1252toString(Uint8Array.from({ length: 256 }, (_, code) => code));

export interface DecodedCharacter {
  /** The original font's code, which differs from the code point of `character` in a symbol font. */
  code: number;
  character: string;
}

/** Returns the Unicode equivalent of what the symbol font `symbolEncoding` shows for `codePoint`, if there is one. */
export function decodeSymbol(symbolEncoding: string, codePoint: number): DecodedCharacter | undefined {
  const code =
    codePoint >= SYMBOL_CODE_OFFSET
      ? codePoint - SYMBOL_CODE_OFFSET
      : ANSI_CHARACTERS.indexOf(String.fromCharCode(codePoint));
  const symbol = findDingbat(symbolEncoding, code);
  return symbol && { code, character: symbol.string };
}
