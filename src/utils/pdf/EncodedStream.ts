import { copyStringIntoBuffer, PDFStream, type PDFContext } from 'pdf-lib';
import type { PdfDictionary } from './pdfObjects';

/** A stream whose filters are already applied. pdf-lib's own copies byte by byte, which takes Hermes 70 ms per MB. */
export class EncodedStream extends PDFStream {
  constructor(
    context: PDFContext,
    private readonly contents: Uint8Array,
    dictionary: PdfDictionary = {},
  ) {
    super(context.obj(dictionary));
  }

  override getContents(): Uint8Array {
    return this.contents;
  }

  override getContentsSize(): number {
    return this.contents.length;
  }

  override copyBytesInto(buffer: Uint8Array, startOffset: number): number {
    this.updateDict();
    let offset = startOffset + this.dict.copyBytesInto(buffer, startOffset);
    offset += copyStringIntoBuffer('\nstream\n', buffer, offset);
    buffer.set(this.contents, offset);
    offset += this.contents.length;
    offset += copyStringIntoBuffer('\nendstream', buffer, offset);
    return offset - startOffset;
  }
}
