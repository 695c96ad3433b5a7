import { utf8fromString } from '@exodus/bytes/utf8.js';
import { Zlib } from 'fflate';
import type { PDFContext, PDFStream } from 'pdf-lib';
import { concatBytes } from '../binary/concatBytes';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import type { PdfDictionary } from './pdfObjects';

/**
 * On Hermes, compressing a page takes longer than drawing it, and the size of a small file does not matter. So a
 * document's streams stay uncompressed as long as they fit in this many bytes.
 */
const UNCOMPRESSED_BUDGET_BYTES = 256 * 1024;
/** Compressing a shorter stream saves too little to pay for setting up the compressor. */
const MIN_COMPRESSED_BYTES = 1024;
const COMPRESSION_LEVEL = 1;
/** About 25 ms of compression on Hermes. */
const CHUNK_BYTES = 16 * 1024;

/** Creates the streams of one document. */
export class StreamEncoder {
  private remainingBudgetBytes = UNCOMPRESSED_BUDGET_BYTES;

  constructor(
    private readonly context: PDFContext,
    private readonly timeSlicer: TimeSlicer,
  ) {}

  /** A string must be ASCII. */
  async createStream(content: string | Uint8Array, dictionary?: PdfDictionary): Promise<PDFStream> {
    const isCompressed = content.length > Math.max(this.remainingBudgetBytes, MIN_COMPRESSED_BYTES);
    if (!isCompressed) this.remainingBudgetBytes -= content.length;

    const outputChunks: Uint8Array[] = [];
    const compressor = isCompressed
      ? new Zlib({ level: COMPRESSION_LEVEL }, chunk => outputChunks.push(chunk))
      : undefined;
    for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
      if (this.timeSlicer.isSliceExpired()) await this.timeSlicer.startNextSlice();
      const chunk = content.slice(offset, offset + CHUNK_BYTES);
      const bytes = typeof chunk === 'string' ? utf8fromString(chunk) : chunk;
      if (compressor) compressor.push(bytes, offset + CHUNK_BYTES >= content.length);
      else outputChunks.push(bytes);
    }
    return this.context.stream(concatBytes(outputChunks), {
      ...dictionary,
      Filter: compressor && 'FlateDecode',
    });
  }
}
