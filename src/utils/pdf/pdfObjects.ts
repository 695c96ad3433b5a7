import { utf8fromString } from '@exodus/bytes/utf8.js';
import { Zlib } from 'fflate';
import type { PDFContext, PDFRawStream } from 'pdf-lib';
import { formatMatrix, formatNumber } from '../graphics/formatNumber';
import type { Rect } from '../graphics/geometry';
import type { Matrix } from '../graphics/matrix';
import { concatBytes } from '../images/concatBytes';
import type { TimeSlicer } from '../tasks/TimeSlicer';

/** A dictionary as pdf-lib accepts it. A string value becomes a name. */
export type PdfDictionary = NonNullable<Parameters<PDFContext['stream']>[1]>;

const COMPRESSION_LEVEL = 1;
const COMPRESSION_CHUNK_BYTES = 32 * 1024;

export function toPdfNumber(value: number): number {
  return Number(formatNumber(value));
}

export function toPdfRect({ x, y, width, height }: Rect): number[] {
  return [x, y, x + width, y + height].map(toPdfNumber);
}

export function toPdfMatrix(matrix: Matrix): number[] {
  return formatMatrix(matrix).split(' ').map(Number);
}

export interface StreamDefinition {
  /** A string must be ASCII. */
  content: string | Uint8Array;
  dictionary?: PdfDictionary;
}

export async function createCompressedStream(
  context: PDFContext,
  { content, dictionary }: StreamDefinition,
  timeSlicer: TimeSlicer,
): Promise<PDFRawStream> {
  const bytes = typeof content === 'string' ? utf8fromString(content) : content;
  const compressedChunks: Uint8Array[] = [];
  const compressor = new Zlib({ level: COMPRESSION_LEVEL }, chunk => compressedChunks.push(chunk));
  for (let offset = 0; offset < bytes.length; offset += COMPRESSION_CHUNK_BYTES) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    compressor.push(bytes.subarray(offset, offset + COMPRESSION_CHUNK_BYTES));
  }
  compressor.push(new Uint8Array(), true);
  return context.stream(concatBytes(compressedChunks), { ...dictionary, Filter: 'FlateDecode' });
}
