import UTIF from 'utif2';
import { getErrorMessage } from '../errors';
import { ImageFormatError } from './ImageFormatError';
import type { RgbaPixels } from './pixelOperations';
import { TIFF_TAGS, TiffDirectory } from './TiffDirectory';
import { validateCompressedSize, validateImageSize } from './validateImageSize';

const EXTENT_TAG_NAMES = ['stripOffsets', 'stripByteCounts', 'tileOffsets', 'tileByteCounts', 'jpegByteCount'] as const;

/** utif2 returns a blank image for other values, and reports no error. */
const SUPPORTED_VALUES: [keyof typeof TIFF_TAGS, number[]][] = [
  ['bitsPerSample', [1, 2, 4, 8, 16]],
  ['samplesPerPixel', [1, 2, 3, 4, 5]],
  ['compression', [1, 2, 3, 4, 5, 6, 7, 8, 32773, 32946]],
  ['colorModel', [0, 1, 2, 3, 5, 6]],
  ['planeLayout', [1]],
];

function validateDirectory(directory: UTIF.IFD, byteCount: number): void {
  const getValues = (name: keyof typeof TIFF_TAGS): number[] =>
    Object.values(directory[`t${TIFF_TAGS[name]}`] ?? []).map(Number);
  const getValue = (name: keyof typeof TIFF_TAGS): number => getValues(name)[0] ?? 1;
  if (!EXTENT_TAG_NAMES.flatMap(getValues).every(value => value >= 0 && value <= byteCount)) {
    throw new ImageFormatError(`a strip or tile exceeds byteCount ${byteCount}`);
  }
  const size = { width: getValue('width'), height: getValue('height') };
  const tileSize = { width: getValue('tileWidth'), height: getValue('tileHeight') };
  for (const declaredSize of [size, tileSize]) {
    validateImageSize(declaredSize);
    validateCompressedSize(declaredSize, byteCount);
  }
  for (const [name, values] of SUPPORTED_VALUES) {
    if (!values.includes(getValue(name))) throw new ImageFormatError(`${name} ${getValue(name)} is not supported`);
  }
}

/** Decodes the first page. */
export function decodeTiff(bytes: Uint8Array): RgbaPixels {
  try {
    const buffer = new TiffDirectory(bytes).isolatePage();
    const [directory] = UTIF.decode(buffer);
    validateDirectory(directory, bytes.length);
    UTIF.decodeImage(buffer, directory);
    validateImageSize(directory);
    return { width: directory.width, height: directory.height, data: UTIF.toRGBA8(directory) };
  } catch (error) {
    throw new ImageFormatError(`TIFF cannot be decoded: ${getErrorMessage(error)}`);
  }
}
