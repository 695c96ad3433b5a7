import { setImmediate } from 'node:timers/promises';
import { FontLibrary } from '../../src/utils/text/FontLibrary';
import type { EngineEnvironment } from '../../src/utils/visio/Diagram';
import { nodeImageProcessor } from './nodeImageProcessor';
import { nodeStreamCompressor } from './nodeStreamCompressor';
import { readFontFile } from './readFontFile';

export function createNodeEnvironment(): EngineEnvironment {
  return {
    fontLibrary: new FontLibrary(readFontFile),
    imageProcessor: nodeImageProcessor,
    streamCompressor: nodeStreamCompressor,
    yieldToEventLoop: () => setImmediate(),
  };
}
