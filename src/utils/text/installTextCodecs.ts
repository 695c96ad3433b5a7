import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding.js';

// fontkit constructs both globals while it loads, and Hermes has no TextDecoder.
const globalScope = globalThis as { TextDecoder?: unknown; TextEncoder?: unknown };
globalScope.TextDecoder ??= TextDecoder;
globalScope.TextEncoder ??= TextEncoder;
