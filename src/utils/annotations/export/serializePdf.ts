import { utf8fromString } from '@exodus/bytes/utf8.js';
import { PDFCrossRefSection, PDFHeader, PDFStream, type PDFContext, type PDFObject } from 'pdf-lib';
import { concatBytes } from '../../images/concatBytes';
import type { TimeSlicer } from '../../tasks/TimeSlicer';

class ByteSink {
  readonly chunks: Uint8Array[] = [];
  offset = 0;

  writeBytes(bytes: Uint8Array): void {
    this.chunks.push(bytes);
    this.offset += bytes.length;
  }

  writeText(text: string): void {
    this.writeBytes(utf8fromString(text));
  }

  writeObject(object: Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>): void {
    const bytes = new Uint8Array(object.sizeInBytes());
    object.copyBytesInto(bytes, 0);
    this.writeBytes(bytes);
  }

  writeStream(stream: PDFStream): void {
    stream.updateDict();
    this.writeObject(stream.dict);
    this.writeText('\nstream\n');
    this.writeBytes(stream.getContents());
    this.writeText('\nendstream');
  }
}

/**
 * Writes the file structure (ISO 32000-1, 7.5). pdf-lib's `save` cannot be canceled, and copies the streams of a loaded
 * file byte by byte, which takes Hermes 70 ms per MB.
 */
export async function serializePdf(context: PDFContext, timeSlicer: TimeSlicer): Promise<Uint8Array> {
  const sink = new ByteSink();
  const crossReferences = PDFCrossRefSection.create();
  sink.writeObject(PDFHeader.forVersion(1, 7));
  sink.writeText('\n');
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    crossReferences.addEntry(ref, sink.offset);
    sink.writeText(`${ref.objectNumber} ${ref.generationNumber} obj\n`);
    if (object instanceof PDFStream) sink.writeStream(object);
    else sink.writeObject(object);
    sink.writeText('\nendobj\n');
  }

  const crossReferenceOffset = sink.offset;
  const { Root, Info, ID } = context.trailerInfo;
  sink.writeObject(crossReferences);
  sink.writeText('trailer\n');
  sink.writeObject(context.obj({ Size: context.largestObjectNumber + 1, Root, Info, ID }));
  sink.writeText(`\nstartxref\n${crossReferenceOffset}\n%%EOF\n`);
  return concatBytes(sink.chunks);
}
