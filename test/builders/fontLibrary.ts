import { readFontFile } from '../../scripts/engine/readFontFile';
import { FontLibrary } from '../../src/utils/text/FontLibrary';

export const testFontLibrary = new FontLibrary(readFontFile);
