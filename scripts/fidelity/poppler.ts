import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Size } from '../../src/utils/graphics/geometry';
import type { Word } from './textError';
import { CHANNEL_COUNT, type Raster } from './visualError';

/** `width` and `height` are in points, after the page's rotation. */
export interface PdfPage extends Size {
  pdfPath: string;
  pageNumber: number;
  isRotated: boolean;
  words: Word[];
}

const COMMAND_TIMEOUT_MS = 120_000;
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;
const WORD_PATTERN = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g;

export async function readPdfPage(pdfPath: string, pageNumber: number): Promise<PdfPage> {
  const pageInfo = String(await runOnPage('pdfinfo', pageNumber, [pdfPath]));
  const layout = String(await runOnPage('pdftotext', pageNumber, ['-q', '-bbox', pdfPath, '-']));
  const sizeMatch = /<page width="(.+?)" height="(.+?)"/.exec(layout);
  if (!sizeMatch) throw new Error(`pdftotext reported no size for pageNumber ${pageNumber} of ${pdfPath}`);
  const isRotated = /rot: +(90|270)/.test(pageInfo);
  const { width, height } = rotateSize({ width: Number(sizeMatch[1]), height: Number(sizeMatch[2]) }, isRotated);

  const words = Array.from(layout.matchAll(WORD_PATTERN), match => {
    const [left, top, right, bottom] = match.slice(1, 5).map(Number);
    const box = { x: left / width, y: top / height, width: (right - left) / width, height: (bottom - top) / height };
    // Every XML entity stands for punctuation, which is not scored.
    return { box, text: match[5].replace(/&\w+;/g, '') };
  });
  return { pdfPath, pageNumber, isRotated, width, height, words };
}

/** Antialiasing is off, so that a thin line has the same color at every subpixel position. */
export async function rasterizePdfPage({ pdfPath, pageNumber, isRotated }: PdfPage, size: Size): Promise<Raster> {
  const unrotatedSize = rotateSize(size, isRotated);
  const ppmFile = await runOnPage('pdftoppm', pageNumber, [
    ...['-q', '-aa', 'no', '-aaVector', 'no'],
    ...['-scale-to-x', unrotatedSize.width, '-scale-to-y', unrotatedSize.height],
    ...['-W', size.width, '-H', size.height, pdfPath],
  ]);
  return { ...size, pixels: ppmFile.subarray(-size.width * size.height * CHANNEL_COUNT) };
}

function rotateSize({ width, height }: Size, isRotated: boolean): Size {
  return isRotated ? { width: height, height: width } : { width, height };
}

async function runOnPage(command: string, pageNumber: number, commandArguments: (string | number)[]): Promise<Buffer> {
  const allArguments = ['-f', pageNumber, '-l', pageNumber, ...commandArguments].map(String);
  const options = { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES, timeout: COMMAND_TIMEOUT_MS } as const;
  return (await promisify(execFile)(command, allArguments, options)).stdout;
}
