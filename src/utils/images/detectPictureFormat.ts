export type BitmapFormat = 'png' | 'jpeg' | 'gif' | 'webp' | 'tiff' | 'bmp' | 'dib' | 'ico';
export type PictureFormat = BitmapFormat | 'svg' | 'emf' | 'wmf' | 'ole';

/** Each signature is a string of byte values. The weak ones come last. */
const SIGNATURES: { format: PictureFormat; prefix?: string; signature: string; offset?: number }[] = [
  { format: 'png', signature: '\x89PNG' },
  { format: 'jpeg', signature: '\xff\xd8\xff' },
  { format: 'gif', signature: 'GIF8' },
  { format: 'webp', prefix: 'RIFF', signature: 'WEBP', offset: 8 },
  { format: 'tiff', signature: 'II*\x00' },
  { format: 'tiff', signature: 'MM\x00*' },
  { format: 'emf', signature: ' EMF', offset: 40 },
  { format: 'ole', signature: '\xd0\xcf\x11\xe0' },
  { format: 'bmp', signature: 'BM' },
  // A WMF starts with the placeable header, or else with its storage type and header size.
  { format: 'wmf', signature: '\xd7\xcd\xc6\x9a' },
  { format: 'wmf', signature: '\x01\x00\x09\x00' },
  { format: 'wmf', signature: '\x02\x00\x09\x00' },
  { format: 'ico', signature: '\x00\x00\x01\x00' },
  // A DIB starts with the size of its header, which has four versions.
  { format: 'dib', signature: '\x0c\x00\x00\x00' },
  { format: 'dib', signature: '\x28\x00\x00\x00' },
  { format: 'dib', signature: '\x6c\x00\x00\x00' },
  { format: 'dib', signature: '\x7c\x00\x00\x00' },
];
const SIGNATURE_BYTES = 44;

const SVG_HEAD_BYTES = 2048;
const PROLOG_PART_PATTERNS = {
  whiteSpace: /\s/,
  processingInstruction: /<\?(?:(?!\?>)[^])*\?>/,
  comment: /<!--(?:(?!-->)[^])*-->/,
  // An internal subset, in brackets, does not match, because the decoder would expand the entities that it declares.
  documentType: /<!DOCTYPE(?:[^>["']|"[^"]*"|'[^']*')*>/,
};
const PROLOG_PART_SOURCES = Object.values(PROLOG_PART_PATTERNS).map(pattern => pattern.source);
const SVG_START_PATTERN = new RegExp(`^(?:\xef\xbb\xbf)?(?:${PROLOG_PART_SOURCES.join('|')})*<svg[\\s>]`);

function readByteString(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

/** Identifies a picture by its content, because drawings contain pictures with the wrong name or declared type. */
export function detectPictureFormat(bytes: Uint8Array): PictureFormat | undefined {
  const header = readByteString(bytes, 0, SIGNATURE_BYTES);
  const match = SIGNATURES.find(
    ({ prefix = '', signature, offset }) => header.startsWith(prefix) && header.startsWith(signature, offset),
  );
  if (match) return match.format;
  return SVG_START_PATTERN.test(readByteString(bytes, 0, SVG_HEAD_BYTES)) ? 'svg' : undefined;
}
