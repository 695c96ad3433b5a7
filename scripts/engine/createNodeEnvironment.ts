import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { FontLibrary } from '../../src/utils/text/FontLibrary';
import type { EngineEnvironment } from '../../src/utils/visio/Diagram';
import { nodeImageProcessor } from './nodeImageProcessor';

const FONT_DIRECTORY = path.resolve(__dirname, '../../assets/fonts');

export function readFontFile(fileName: string): Promise<Uint8Array> {
  return readFile(path.join(FONT_DIRECTORY, fileName));
}

export function createNodeEnvironment(): EngineEnvironment {
  return {
    fontLibrary: new FontLibrary(readFontFile),
    imageProcessor: nodeImageProcessor,
    yieldToEventLoop: () => setImmediate(),
  };
}
