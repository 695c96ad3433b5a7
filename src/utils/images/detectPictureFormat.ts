export type BitmapFormat = 'png' | 'jpeg' | 'gif' | 'webp' | 'tiff' | 'bmp' | 'dib' | 'ico';
export type PictureFormat = BitmapFormat | 'svg' | 'emf' | 'wmf' | 'ole';

/** Each signature is a string of byte values. The weak ones come last. */
const SIGNATURES: { format: PictureFormat; signature: string; offset?: number }[] = [
  { format: 'png', signature: '\x89PNG' },
  { format: 'jpeg', signature: '\xff\xd8\xff' },
  { format: 'gif', signature: 'GIF8' },
  { format: 'webp', signature: 'WEBP', offset: 8 },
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

const SVG_HEAD_BYTES = 2048;
/** The declaration, comments and document type before the root. A document type that can declare entities does not match. */
const SVG_START_PATTERN = /^(?:\xef\xbb\xbf)?\s*(?:<[?!][^>[]*>\s*)*<svg[\s>]/;

function isSvg(bytes: Uint8Array): boolean {
  return SVG_START_PATTERN.test(String.fromCharCode(...bytes.subarray(0, SVG_HEAD_BYTES)));
}

/** Identifies a picture by its content, because drawings contain pictures with the wrong name or declared type. */
export function detectPictureFormat(bytes: Uint8Array): PictureFormat | undefined {
  const match = SIGNATURES.find(
    ({ signature, offset = 0 }) =>
      String.fromCharCode(...bytes.subarray(offset, offset + signature.length)) === signature,
  );
  return match?.format ?? (isSvg(bytes) ? 'svg' : undefined);
}
