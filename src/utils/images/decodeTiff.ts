import UTIF from 'utif2';
import { getErrorMessage } from '../errors';
import { LimitExceededError } from '../limits';
import { ImageFormatError } from './ImageFormatError';
import type { RgbaPixels } from './pixelOperations';
import { validateCompressedSize, validateImageSize } from './validateImageSize';

const LITTLE_ENDIAN_MARK = 0x49;
const DIRECTORY_POINTER_OFFSET = 4;
const ENTRY_BYTES = 12;
const TAGS = {
  width: 256,
  height: 257,
  bitsPerSample: 258,
  compression: 259,
  colorModel: 262,
  stripOffsets: 273,
  samplesPerPixel: 277,
  stripByteCounts: 279,
  planeLayout: 284,
  tileWidth: 322,
  tileHeight: 323,
  tileOffsets: 324,
  tileByteCounts: 325,
  subdirectories: 330,
  jpegByteCount: 514,
  lastImageTag: 532,
};

const EXTENT_TAG_NAMES = ['stripOffsets', 'stripByteCounts', 'tileOffsets', 'tileByteCounts', 'jpegByteCount'] as const;

/** utif2 returns a blank image for other values, and reports no error. */
const SUPPORTED_VALUES: [keyof typeof TAGS, number[]][] = [
  ['bitsPerSample', [1, 2, 4, 8, 16]],
  ['samplesPerPixel', [1, 2, 3, 4, 5]],
  ['compression', [1, 2, 3, 4, 5, 6, 7, 8, 32773, 32946]],
  ['colorModel', [0, 1, 2, 3, 5, 6]],
  ['planeLayout', [1]],
];

/**
 * utif2 follows every pointer and trusts every count, so a damaged file can keep it busy for ever. Returns a copy in
 * which the first page's directory has only the entries that describe its pixels, and no successor.
 */
function isolateFirstPage(bytes: Uint8Array): ArrayBuffer {
  const copy = new Uint8Array(bytes);
  const view = new DataView(copy.buffer);
  const isLittleEndian = bytes[0] === LITTLE_ENDIAN_MARK;
  const directoryOffset = view.getUint32(DIRECTORY_POINTER_OFFSET, isLittleEndian);
  const getEntryOffset = (index: number): number => directoryOffset + 2 + index * ENTRY_BYTES;

  let keptCount = 0;
  for (let index = 0; index < view.getUint16(directoryOffset, isLittleEndian); index++) {
    const offset = getEntryOffset(index);
    const tag = view.getUint16(offset, isLittleEndian);
    const valueCount = view.getUint32(offset + 4, isLittleEndian);
    if (tag === TAGS.subdirectories || tag > TAGS.lastImageTag) continue;
    if (valueCount > bytes.length) throw new ImageFormatError(`tag ${tag} has valueCount ${valueCount}`);
    copy.copyWithin(getEntryOffset(keptCount++), offset, offset + ENTRY_BYTES);
  }
  view.setUint16(directoryOffset, keptCount, isLittleEndian);
  view.setUint32(getEntryOffset(keptCount), 0);
  return copy.buffer;
}

function validateDirectory(directory: UTIF.IFD, byteCount: number): void {
  const getValues = (name: keyof typeof TAGS): number[] => Object.values(directory[`t${TAGS[name]}`] ?? []).map(Number);
  const getValue = (name: keyof typeof TAGS): number => getValues(name)[0] ?? 1;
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
    const buffer = isolateFirstPage(bytes);
    const [directory] = UTIF.decode(buffer);
    validateDirectory(directory, bytes.length);
    UTIF.decodeImage(buffer, directory);
    validateImageSize(directory);
    return { width: directory.width, height: directory.height, data: UTIF.toRGBA8(directory) };
  } catch (error) {
    if (error instanceof LimitExceededError) throw error;
    throw new ImageFormatError(`TIFF cannot be decoded: ${getErrorMessage(error)}`);
  }
}
