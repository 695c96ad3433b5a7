import { isomorphicDecode, legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { XmlSyntaxError } from './XmlSyntaxError';

const MAX_DECLARATION_BYTES = 256;
const ENCODING_DECLARATION_PATTERN = /<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)/;

/** Decodes `bytes` in the encoding that their byte order mark or XML declaration names. */
export function decodeXml(bytes: Uint8Array): string {
  // Without its zero bytes, a UTF-16 declaration reads as ASCII.
  const declaration = isomorphicDecode(bytes.subarray(0, MAX_DECLARATION_BYTES).filter(byte => byte !== 0));
  const encodingLabel = ENCODING_DECLARATION_PATTERN.exec(declaration)?.[1] ?? 'utf-8';
  const encoding = normalizeEncoding(encodingLabel);
  if (encoding === null) throw new XmlSyntaxError(`encoding "${encodingLabel}" is unknown`);
  return legacyHookDecode(bytes, encoding);
}
