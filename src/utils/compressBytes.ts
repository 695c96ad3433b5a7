import { zlibSync } from 'fflate';

/** The default level takes twice as long, for 8% less output. */
const COMPRESSION_LEVEL = 2;

/**
 * Returns a zlib stream. The WebView uses this too, because the `CompressionStream` of iOS 16.4 truncates its output
 * without an error (https://webkit.org/b/254021).
 */
export function compressBytes(bytes: Uint8Array): Uint8Array {
  return zlibSync(bytes, { level: COMPRESSION_LEVEL });
}
