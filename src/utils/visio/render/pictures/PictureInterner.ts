import type { TimeSlicer } from '../../../tasks/TimeSlicer';

const SAMPLE_COUNT = 64;
/** About 5 ms of comparing on Hermes. */
const CHUNK_BYTES = 128 * 1024;

/** Equal pictures have equal keys, and different ones rarely do. A hash would have to read every byte. */
function getSampleKey(bytes: Uint8Array): string {
  let key = `${bytes.length}`;
  for (let index = 0; index < SAMPLE_COUNT; index++)
    key += ` ${bytes[Math.floor((index * bytes.length) / SAMPLE_COUNT)]}`;
  return key;
}

function areChunksEqual(first: Uint8Array, second: Uint8Array, startOffset: number): boolean {
  const endOffset = Math.min(startOffset + CHUNK_BYTES, first.length);
  for (let offset = startOffset; offset < endOffset; offset++) {
    if (first[offset] !== second[offset]) return false;
  }
  return true;
}

/**
 * Gives the equal pictures of a page one identity, so that they are decoded and written once. A file can store a copy
 * of the picture for each shape, as every .vsd file does.
 */
export class PictureInterner {
  private readonly bytesByKey = new Map<string, Uint8Array>();

  /** Returns the first array with the content of `bytes`. */
  async internBytes(bytes: Uint8Array, timeSlicer: TimeSlicer): Promise<Uint8Array> {
    const key = getSampleKey(bytes);
    const knownBytes = this.bytesByKey.get(key) ?? bytes;
    this.bytesByKey.set(key, knownBytes);
    for (let offset = 0; knownBytes !== bytes && offset < bytes.length; offset += CHUNK_BYTES) {
      if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
      if (!areChunksEqual(knownBytes, bytes, offset)) return bytes;
    }
    return knownBytes;
  }
}
