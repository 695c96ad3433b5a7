import { utf8fromString } from '@exodus/bytes/utf8.js';
import { PDFDict, PDFHeader, PDFName, PDFStream, type PDFContext, type PDFObject, type PDFRef } from 'pdf-lib';
import { concatBytes } from '../binary/concatBytes';
import type { TimeSlicer } from '../tasks/TimeSlicer';

const LINEARIZED_KEY = PDFName.of('Linearized');
const FREE_ENTRY = '0000000000 65535 f \n';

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

function formatEntry({ generationNumber }: PDFRef, offset: number): string {
  return `${String(offset).padStart(10, '0')} ${String(generationNumber).padStart(5, '0')} n \n`;
}

/**
 * Writes the file structure (ISO 32000-1, 7.5). pdf-lib's `save` cannot be canceled, and copies streams byte by byte,
 * which takes Hermes 70 ms per MB.
 */
export async function serializePdf(context: PDFContext, timeSlicer: TimeSlicer): Promise<Uint8Array> {
  const sink = new ByteSink();
  // Readers report an error for a reference to an object that has no entry, so unused numbers are listed as free.
  const entries = new Array<string>(context.largestObjectNumber + 1).fill(FREE_ENTRY);
  sink.writeObject(PDFHeader.forVersion(1, 7));
  sink.writeText('\n');
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    // The linearization dictionary holds offsets into the original file, which Poppler would follow.
    if (object instanceof PDFDict && object.has(LINEARIZED_KEY)) continue;
    entries[ref.objectNumber] = formatEntry(ref, sink.offset);
    sink.writeText(`${ref.objectNumber} ${ref.generationNumber} obj\n`);
    if (object instanceof PDFStream) sink.writeStream(object);
    else sink.writeObject(object);
    sink.writeText('\nendobj\n');
  }

  const crossReferenceOffset = sink.offset;
  const { Root, Info, ID } = context.trailerInfo;
  sink.writeText(`xref\n0 ${entries.length}\n${entries.join('')}trailer\n`);
  sink.writeObject(context.obj({ Size: entries.length, Root, Info, ID }));
  sink.writeText(`\nstartxref\n${crossReferenceOffset}\n%%EOF\n`);
  return concatBytes(sink.chunks);
}
