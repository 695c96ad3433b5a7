import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { FontLibrary } from '../../src/utils/text/FontLibrary';
import type { EngineEnvironment } from '../../src/utils/visio/Diagram';
import { nodeImageProcessor } from './nodeImageProcessor';

const FONT_DIRECTORY = path.resolve(__dirname, '../../assets/fonts');

export function createNodeEnvironment(): EngineEnvironment {
  return {
    fontLibrary: new FontLibrary(fileName => readFile(path.join(FONT_DIRECTORY, fileName))),
    imageProcessor: nodeImageProcessor,
    yieldToEventLoop: () => setImmediate(),
  };
}
