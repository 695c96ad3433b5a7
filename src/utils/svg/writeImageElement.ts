import { toBase64 } from '@exodus/bytes/base64.js';
import type { EncodedImage } from '../images/ImageProcessor';
import type { TimeSlicer } from '../tasks/TimeSlicer';

/** A multiple of 3, so that only the last chunk has padding. */
const CHUNK_BYTES = 3 * 32 * 1024;

/** Encodes in time slices, because a photo takes Hermes about half a second. */
export async function writeImageElement(
  { mimeType, bytes, width, height }: EncodedImage,
  id: string,
  timeSlicer: TimeSlicer,
): Promise<string> {
  let base64 = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    base64 += toBase64(bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  const attributes = `id="${id}" width="${width}" height="${height}" preserveAspectRatio="none"`;
  return `<image ${attributes} href="data:${mimeType};base64,${base64}"></image>`;
}
