import { concatBytes } from '../binary/concatBytes';
import type { Size } from '../graphics/geometry';
import { ImageFormatError } from './ImageFormatError';

export interface JpegInfo extends Size {
  /** 1 for gray, 3 for RGB, 4 for CMYK. */
  componentCount: number;
}

/** `bytes` starts with the two marker bytes and the two length bytes. */
interface Segment {
  marker: number;
  bytes: Uint8Array;
}

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE_BYTES = 2;
const START_OF_SCAN_MARKER = 0xda;
const EXIF_MARKER = 0xe1;
const FRAME_SIZE_OFFSET = 5;
/** Baseline, extended and progressive: the coding processes that both browsers and PDF readers decode. */
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

/** Returns the segments after the start-of-image marker. The last one is the first scan and all that follows it. */
function splitSegments(bytes: Uint8Array): Segment[] {
  const segments: Segment[] = [];
  let offset = START_OF_IMAGE_BYTES;
  while (offset + 4 <= bytes.length) {
    const marker = bytes[offset + 1];
    if (bytes[offset] !== MARKER_PREFIX || marker === MARKER_PREFIX) {
      offset++;
      continue;
    }
    if (marker === START_OF_SCAN_MARKER) return [...segments, { marker, bytes: bytes.subarray(offset) }];
    const endOffset = offset + 2 + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
    segments.push({ marker, bytes: bytes.subarray(offset, endOffset) });
    offset = endOffset;
  }
  throw new ImageFormatError(`JPEG of ${bytes.length} bytes has no scan`);
}

export function readJpegInfo(bytes: Uint8Array): JpegInfo {
  const frame = splitSegments(bytes).find(segment => START_OF_FRAME_MARKERS.includes(segment.marker))?.bytes;
  if (!frame) throw new ImageFormatError('JPEG has no baseline or progressive frame');
  const [heightHigh, heightLow, widthHigh, widthLow, componentCount] = frame.subarray(FRAME_SIZE_OFFSET);
  if (![1, 3, 4].includes(componentCount)) throw new ImageFormatError(`JPEG has componentCount ${componentCount}`);
  return { height: (heightHigh << 8) | heightLow, width: (widthHigh << 8) | widthLow, componentCount };
}

/** Removes the orientation, which browsers apply and PDF readers do not, along with the rest of the EXIF data. */
export function removeJpegExif(bytes: Uint8Array): Uint8Array {
  const allSegments = splitSegments(bytes);
  const segments = allSegments.filter(segment => segment.marker !== EXIF_MARKER);
  if (segments.length === allSegments.length) return bytes;
  return concatBytes([bytes.subarray(0, START_OF_IMAGE_BYTES), ...segments.map(segment => segment.bytes)]);
}
