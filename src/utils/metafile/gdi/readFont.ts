import type { ByteReader } from '../../binary/ByteReader';
import { decodeCharsetText, decodeUtf16Text, truncateAtNull } from '../../binary/windowsText';
import { readArray } from '../readValues';
import { SYSTEM_FONT, type Font } from './gdiObjects';

const MAX_FAMILY_LENGTH = 32;
/** Output precision, clipping precision, quality and pitch. */
const RENDERING_HINT_BYTES = 4;

/** Reads a LOGFONT structure. WMF has 16-bit numbers and a name in the font's code page, EMF 32 bits and UTF-16. */
export function readFont(reader: ByteReader, format: 'wmf' | 'emf'): Font {
  const isWide = format === 'emf';
  const [height, width, escapement, , weight] = readArray(reader, 5, () =>
    isWide ? reader.readInt32() : reader.readInt16(),
  );
  const [isItalic, isUnderlined, isStruckOut] = readArray(reader, 3, () => reader.readUint8() !== 0);
  const charset = reader.readUint8();
  const { offset } = reader.skip(RENDERING_HINT_BYTES);
  const nameBytes = reader.bytes.subarray(offset, offset + MAX_FAMILY_LENGTH * (isWide ? 2 : 1));
  const name = truncateAtNull(isWide ? decodeUtf16Text(nameBytes) : decodeCharsetText(nameBytes, charset));
  const family = name === '' ? SYSTEM_FONT.family : name;
  return { type: 'font', family, height, width, escapement, weight, isItalic, isUnderlined, isStruckOut, charset };
}
