import { readFile } from 'node:fs/promises';
import path from 'node:path';

export const FONT_DIRECTORY: string = path.resolve(__dirname, '../../assets/fonts');

export function readFontFile(fileName: string): Promise<Uint8Array> {
  return readFile(path.join(FONT_DIRECTORY, fileName));
}
