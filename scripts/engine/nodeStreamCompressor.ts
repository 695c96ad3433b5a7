import { deflateSync } from 'node:zlib';
import type { StreamCompressor } from '../../src/utils/pdf/StreamCompressor';

/** The `StreamCompressor` of scripts and tests. */
export const nodeStreamCompressor: StreamCompressor = {
  compressContent: async content => new Uint8Array(deflateSync(content)),
};
