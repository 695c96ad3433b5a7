import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { FontLibrary } from '../../src/utils/text/FontLibrary';

export const FONT_DIRECTORY = path.resolve(__dirname, '../../assets/fonts');

export function loadFontFile(fileName: string) {
  return readFile(path.join(FONT_DIRECTORY, fileName));
}

export const testFontLibrary = new FontLibrary(loadFontFile);
