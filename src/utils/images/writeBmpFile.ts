import { concatBytes } from '../binary/concatBytes';
import { DIB_COMPRESSIONS, FILE_HEADER_BYTES, INFO_HEADER_BYTES, type Dib } from './dib';

const FILE_SIGNATURE = Uint8Array.of(0x42, 0x4d);
const V4_HEADER_BYTES = 108;
const SRGB_COLOR_SPACE = 0x73524742;
/** The color space's end points and gamma values, which sRGB does not use. */
const CALIBRATION_FIELDS: number[] = Array(12).fill(0);
const PLANE_COUNT = 1;

function encodeInt32s(values: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(4 * values.length));
  values.forEach((value, index) => view.setInt32(4 * index, value, true));
  return new Uint8Array(view.buffer);
}

/** Returns the header, followed by the palette or the channel masks. Only the V4 header has an alpha mask. */
function getInfoFields(dib: Dib): number[] {
  const { width, height, isTopDown, bitsPerPixel, channelMasks, pixelBytes } = dib;
  const isUncompressed = dib.compression === DIB_COMPRESSIONS.none || dib.compression === DIB_COMPRESSIONS.bitFields;
  const hasMasks = isUncompressed && (bitsPerPixel === 16 || bitsPerPixel === 32);
  const hasAlpha = hasMasks && channelMasks[3] !== 0;
  const palette = bitsPerPixel <= 8 ? dib.palette.slice(0, 1 << bitsPerPixel) : [];
  const header = {
    headerBytes: hasAlpha ? V4_HEADER_BYTES : INFO_HEADER_BYTES,
    width,
    signedHeight: isTopDown ? -height : height,
    planeCountAndBitsPerPixel: PLANE_COUNT | (bitsPerPixel << 16),
    compression: hasMasks ? DIB_COMPRESSIONS.bitFields : dib.compression,
    pixelByteCount: pixelBytes.length,
    horizontalResolution: 0,
    verticalResolution: 0,
    colorCount: palette.length,
    importantColorCount: 0,
  };
  if (hasAlpha) return [...Object.values(header), ...channelMasks, SRGB_COLOR_SPACE, ...CALIBRATION_FIELDS];
  return [...Object.values(header), ...(hasMasks ? channelMasks.slice(0, 3) : palette)];
}

export function writeBmpFile(dib: Dib): Uint8Array {
  const infoBytes = encodeInt32s(getInfoFields(dib));
  const pixelOffset = FILE_HEADER_BYTES + infoBytes.length;
  const fileHeaderFields = encodeInt32s([pixelOffset + dib.pixelBytes.length, 0, pixelOffset]);
  return concatBytes([FILE_SIGNATURE, fileHeaderFields, infoBytes, dib.pixelBytes]);
}
