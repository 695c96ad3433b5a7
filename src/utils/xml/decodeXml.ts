import { getBOMEncoding, isomorphicDecode, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import { XmlSyntaxError } from './XmlSyntaxError';

/** About 10 ms of decoding on Hermes. */
const CHUNK_BYTES = 512 * 1024;
const MAX_DECLARATION_BYTES = 256;
const ENCODING_DECLARATION_PATTERN = /<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)/;

/** Returns the encoding that the byte order mark or XML declaration of `bytes` names. */
export function getXmlEncoding(bytes: Uint8Array): string {
  return getBOMEncoding(bytes) ?? getDeclaredEncoding(bytes);
}

export async function decodeXml(
  bytes: Uint8Array,
  timeSlicer?: TimeSlicer,
  encoding: string = getXmlEncoding(bytes),
): Promise<string> {
  const decoder = new TextDecoder(encoding);
  const texts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    if (timeSlicer?.isSliceExpired()) await timeSlicer.startNextSlice();
    const endOffset = offset + CHUNK_BYTES;
    texts.push(decoder.decode(bytes.subarray(offset, endOffset), { stream: endOffset < bytes.length }));
  }
  return texts.join('');
}

function getDeclaredEncoding(bytes: Uint8Array): string {
  // Without its zero bytes, a UTF-16 declaration reads as ASCII.
  const declaration = isomorphicDecode(bytes.subarray(0, MAX_DECLARATION_BYTES)).split('\0').join('');
  const label = ENCODING_DECLARATION_PATTERN.exec(declaration)?.[1] ?? 'utf-8';
  const encoding = normalizeEncoding(label);
  // The Encoding Standard maps the labels of withdrawn encodings to "replacement".
  if (encoding === null || encoding === 'replacement') throw new XmlSyntaxError(`encoding "${label}" is unknown`);
  return encoding;
}
