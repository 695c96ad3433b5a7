import { getBOMEncoding, isomorphicDecode, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import { XmlSyntaxError } from './XmlSyntaxError';

/** About 10 ms of decoding on Hermes. */
const CHUNK_BYTES = 512 * 1024;
const MAX_DECLARATION_BYTES = 256;
const ENCODING_DECLARATION_PATTERN = /<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)/;

/** Decodes `bytes` in the encoding that their byte order mark or XML declaration names. */
export async function decodeXml(bytes: Uint8Array, timeSlicer?: TimeSlicer): Promise<string> {
  return (await decodeXmlChunks(bytes, timeSlicer)).join('');
}

/** Returns the text of `decodeXml` in chunks, each of which ends before a `<` or at the end of the document. */
export async function decodeXmlChunks(bytes: Uint8Array, timeSlicer?: TimeSlicer): Promise<string[]> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? getDeclaredEncoding(bytes));
  const chunks: string[] = [];
  let pendingText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    if (timeSlicer?.isSliceExpired()) await timeSlicer.startNextSlice();
    const endOffset = offset + CHUNK_BYTES;
    const isLastChunk = endOffset >= bytes.length;
    const text = decoder.decode(bytes.subarray(offset, endOffset), { stream: !isLastChunk });
    const splitIndex = isLastChunk ? text.length : text.lastIndexOf('<');
    if (splitIndex === -1) {
      pendingText += text;
    } else {
      chunks.push(pendingText + text.slice(0, splitIndex));
      pendingText = text.slice(splitIndex);
    }
  }
  return chunks;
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
