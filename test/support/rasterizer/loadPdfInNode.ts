import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';
import type { FileSystem, StoragePath } from '../../../src/api/device/FileSystem';
import { UnreadablePdfError } from '../../../src/api/rasterizer/PageRasterizer';
import type { LoadedDocument } from '../../../src/api/rasterizer/webview/LoadedDocument';

type PdfModule = typeof import('../../../src/api/rasterizer/webview/pdf/loadPdf');

const PDFJS_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));

/** What the script needs of a browser for everything but drawing. Every character measures the same. */
const BROWSER_GLOBALS = {
  process: undefined,
  DOMMatrix: class {},
  navigator: { platform: '', userAgent: '' },
  document: { createElement: () => ({ getContext: () => ({ measureText: () => ({ width: 1 }) }) }) },
};

let pdfModule: PdfModule | undefined;

function compilePdfModule(): PdfModule {
  const { PDF_SCRIPT } = require('../../../src/api/rasterizer/pdfScript.generated');
  const runScript = compileFunction(`${PDF_SCRIPT}; return pdfModule;`, Object.keys(BROWSER_GLOBALS));
  return runScript(...Object.values(BROWSER_GLOBALS));
}

/** Opens a PDF with the script that the WebView runs. */
export async function loadPdfInNode(fileSystem: FileSystem, path: StoragePath): Promise<LoadedDocument> {
  const bytes = await fileSystem.readFile(path);
  pdfModule ??= compilePdfModule();
  const result = await pdfModule.loadPdf({
    sizeBytes: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
    readAsset: async assetPath => readFileSync(join(PDFJS_DIRECTORY, assetPath)),
    onReadError: () => undefined,
  });
  if (result.status !== 'loaded') throw new UnreadablePdfError(result.status, result.message);
  return result.document;
}
