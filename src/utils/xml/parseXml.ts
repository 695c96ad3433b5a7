import { Parser } from 'saxen';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import { getLocalName, type ElementReader, type XmlAttributes } from './ElementReader';
import { XmlSyntaxError } from './XmlSyntaxError';

/** About 5 ms of parsing on Hermes. */
const CHUNK_LENGTH = 16 * 1024;
const MAX_CODE_POINT = 0x10ffff;
const REFERENCE_PATTERN = /&(?:#x([0-9a-fA-F]+)|#([0-9]+)|(amp|apos|gt|lt|quot));/g;
const PREDEFINED_ENTITIES: Record<string, string> = { amp: '&', apos: "'", gt: '>', lt: '<', quot: '"' };
const SPACED_EQUALS_SIGNS = [' =', '= ', '\t=', '=\t', '\n=', '=\n'];
const SPACED_ATTRIBUTE_PATTERN = /\s=\s*["']|=\s+["']/;
const START_TAG_PATTERN = /<[^!?/](?:"[^"<]*"|'[^'<]*'|[^"'<>])*>/g;
const ATTRIBUTE_VALUE_PATTERN = /\s*=\s*("[^"]*"|'[^']*')/g;

/**
 * Parses `xml`, and passes its root element to `documentReader.readChild`. Entities that a DTD declares are never
 * expanded. When this rejects with `XmlSyntaxError`, the readers have received everything before the error.
 */
export async function parseXml(xml: string, documentReader: ElementReader, timeSlicer?: TimeSlicer): Promise<void> {
  const parser = createParser(documentReader);
  let startIndex = 0;
  while (startIndex < xml.length) {
    // saxen misreads a chunk that ends inside an attribute value, so each chunk ends before a tag.
    const nextTagIndex = xml.indexOf('<', startIndex + CHUNK_LENGTH);
    const endIndex = nextTagIndex === -1 ? xml.length : nextTagIndex;
    parser.write(normalizeChunk(xml.slice(startIndex, endIndex)));
    startIndex = endIndex;
    if (timeSlicer?.isSliceExpired()) await timeSlicer.startNextSlice();
  }
  parser.end();
}

function createParser(documentReader: ElementReader): Parser {
  const ancestorReaders: ElementReader[] = [];
  let reader = documentReader;
  let skippedDepth = 0;
  let getRawAttributes: () => Record<string, string>;

  function getAttributes(): XmlAttributes {
    const attributes = getRawAttributes();
    for (const name in attributes) attributes[name] = decodeReferences(attributes[name]);
    return attributes;
  }

  return new Parser()
    .on('openTag', (qualifiedName, getTagAttributes) => {
      getRawAttributes = getTagAttributes;
      const childReader = skippedDepth === 0 && reader.readChild?.(getLocalName(qualifiedName), getAttributes);
      if (childReader) {
        ancestorReaders.push(reader);
        reader = childReader;
      } else {
        skippedDepth++;
      }
    })
    .on('closeTag', () => {
      if (skippedDepth > 0) {
        skippedDepth--;
      } else {
        reader.close?.();
        reader = ancestorReaders.pop() ?? documentReader;
      }
    })
    .on('text', text => {
      if (skippedDepth === 0) reader.readText?.(decodeReferences(text));
    })
    .on('cdata', text => {
      if (skippedDepth === 0) reader.readText?.(text);
    })
    .on('error', error => {
      throw new XmlSyntaxError(`XML is not well-formed: ${error.message}`);
    });
}

/** saxen keeps CRLF, which XML reads as LF, and drops an attribute that has white space around its equals sign. */
function normalizeChunk(chunk: string): string {
  const text = chunk.includes('\r') ? chunk.replace(/\r\n?/g, '\n') : chunk;
  // On Hermes, these substring searches take a tenth of the time of the pattern that they guard.
  if (!SPACED_EQUALS_SIGNS.some(sign => text.includes(sign)) || !SPACED_ATTRIBUTE_PATTERN.test(text)) return text;
  return text.replace(START_TAG_PATTERN, tag => tag.replace(ATTRIBUTE_VALUE_PATTERN, '=$1'));
}

// saxen's own decoder truncates code points above U+FFFF.
function decodeReferences(text: string): string {
  return text.includes('&') ? text.replace(REFERENCE_PATTERN, decodeReference) : text;
}

function decodeReference(reference: string, hexDigits?: string, decimalDigits?: string, entityName?: string): string {
  if (entityName !== undefined) return PREDEFINED_ENTITIES[entityName];
  const codePoint = hexDigits === undefined ? Number(decimalDigits) : parseInt(hexDigits, 16);
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : reference;
}
