import { getDocument, PDFDataRangeTransport, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFDocumentLoadingTask } from 'pdfjs-dist';
// With the worker module loaded, pdf.js parses on this thread, which has no user interface to keep responsive.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

/** Each range costs a round trip over the bridge, so this is four times the default. */
const RANGE_CHUNK_BYTES = 256 * 1024;
/** pdf.js merges adjacent chunks into one request, which is the whole file when it rebuilds a cross-reference table. */
const MAX_READ_BYTES = 2 * 1024 * 1024;
/** pdf.js downscales a larger image while it decodes it. */
const MAX_DECODED_IMAGE_BYTES = 4096 * 4096 * 4;

export interface PdfInput {
  sizeBytes: number;
  readRange(offset: number, length: number): Promise<Uint8Array>;
  /** `assetPath` is relative to the pdfjs-dist package. */
  readAsset(assetPath: string): Promise<Uint8Array>;
  /** pdf.js never asks for a range again, so the document is unusable after `readRange` has failed. */
  onReadError(error: unknown): void;
}

class InputRangeTransport extends PDFDataRangeTransport {
  constructor(private readonly input: PdfInput) {
    super(input.sizeBytes, null);
  }

  override requestDataRange(begin: number, end: number): void {
    this.deliverRange(begin, end).catch(this.input.onReadError);
  }

  private async deliverRange(begin: number, end: number): Promise<void> {
    const bytes = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += MAX_READ_BYTES) {
      bytes.set(await this.input.readRange(offset, Math.min(MAX_READ_BYTES, end - offset)), offset - begin);
    }
    this.onDataRange(begin, bytes);
  }
}

/** Starts pdf.js with every byte that it needs coming from `input`. */
export function startLoadingTask(input: PdfInput): PDFDocumentLoadingTask {
  return getDocument({
    range: new InputRangeTransport(input),
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    useWorkerFetch: false,
    // Android has no font with the metrics of Helvetica, Times or Courier.
    useSystemFonts: false,
    canvasMaxAreaInBytes: MAX_DECODED_IMAGE_BYTES,
    verbosity: VerbosityLevel.ERRORS,
    CMapReaderFactory: class {
      async fetch({ name }: { name: string }): Promise<{ cMapData: Uint8Array; isCompressed: boolean }> {
        return { cMapData: await input.readAsset(`cmaps/${name}.bcmap`), isCompressed: true };
      }
    },
    StandardFontDataFactory: class {
      fetch({ filename }: { filename: string }): Promise<Uint8Array> {
        return input.readAsset(`standard_fonts/${filename}`);
      }
    },
    WasmFactory: class {
      fetch({ filename }: { filename: string }): Promise<Uint8Array> {
        return input.readAsset(`wasm/${filename}`);
      }
    },
  });
}
