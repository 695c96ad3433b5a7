import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { PDFContext, PDFStream } from 'pdf-lib';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import type { PdfDictionary } from './pdfObjects';
import type { StreamCompressor } from './StreamCompressor';

/** Compressing a shorter stream saves too little to pay for a round trip to the compressor. */
const MIN_COMPRESSED_BYTES = 8 * 1024;

/** Creates the streams of one document. */
export class StreamEncoder {
  constructor(
    private readonly context: PDFContext,
    private readonly options: { streamCompressor: StreamCompressor; timeSlicer: TimeSlicer },
  ) {}

  /** A string must be ASCII. */
  async createStream(content: string | Uint8Array, dictionary?: PdfDictionary): Promise<PDFStream> {
    const { streamCompressor, timeSlicer } = this.options;
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    if (content.length < MIN_COMPRESSED_BYTES) {
      return this.context.stream(typeof content === 'string' ? utf8fromString(content) : content, dictionary);
    }
    const bytes = await streamCompressor.compressContent(content, timeSlicer.signal);
    return this.context.stream(bytes, { ...dictionary, Filter: 'FlateDecode' });
  }
}
