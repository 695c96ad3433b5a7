import Parser from 'easysax';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import { AttributeCache } from './AttributeCache';
import { decodeText, normalizeLineBreaks } from './decodeText';
import { getLocalName, type ElementReader, type XmlAttributes } from './ElementReader';
import { XmlSyntaxError } from './XmlSyntaxError';

/** About 3 ms of parsing on Hermes. */
const CHUNK_LENGTH = 32 * 1024;

interface ParseProgress {
  elementCount: number;
}

/**
 * Parses `xml`, and passes its root element to `documentReader.readChild`. Entities that a DTD declares are never
 * expanded. When this rejects with `XmlSyntaxError`, the readers have received everything before the error.
 */
export async function parseXml(xml: string, documentReader: ElementReader, timeSlicer?: TimeSlicer): Promise<void> {
  const progress: ParseProgress = { elementCount: 0 };
  const parser = createParser(documentReader, progress);
  let chunkLength = CHUNK_LENGTH;
  let startIndex = 0;
  while (startIndex < xml.length) {
    // A chunk ends before a tag, because the parser searches an unfinished text again with every chunk.
    const nextTagIndex = xml.indexOf('<', startIndex + chunkLength);
    const endIndex = nextTagIndex === -1 ? xml.length : nextTagIndex;
    const previousElementCount = progress.elementCount;
    parser.write(xml.slice(startIndex, endIndex));
    // It also searches an unfinished comment, CDATA section or tag again. Doubling keeps the total time linear.
    chunkLength = progress.elementCount > previousElementCount ? CHUNK_LENGTH : 2 * chunkLength;
    startIndex = endIndex;
    if (timeSlicer?.isSliceExpired()) await timeSlicer.startNextSlice();
  }
  parser.end();
  if (progress.elementCount === 0) throw new XmlSyntaxError('XML has no root element');
}

function createParser(documentReader: ElementReader, progress: ParseProgress): Parser {
  const parser = new Parser({ autoEntity: false });
  const ancestorReaders: ElementReader[] = [];
  let reader = documentReader;
  let skippedDepth = 0;

  const attributeCache = new AttributeCache();
  let parseAttributes: () => Record<string, string> | true;
  let getTagText: () => string;
  const getAttributes = (): XmlAttributes => attributeCache.getAttributes(getTagText(), parseAttributes);

  parser.on('startNode', (qualifiedName, parseTagAttributes, _isEmptyElement, getStartTagText) => {
    progress.elementCount++;
    parseAttributes = parseTagAttributes;
    getTagText = getStartTagText;
    const childReader = skippedDepth === 0 && reader.readChild?.(getLocalName(qualifiedName), getAttributes);
    if (childReader) {
      ancestorReaders.push(reader);
      reader = childReader;
    } else {
      skippedDepth++;
    }
  });
  parser.on('endNode', () => {
    if (skippedDepth > 0) {
      skippedDepth--;
    } else {
      reader.close?.();
      reader = ancestorReaders.pop() ?? documentReader;
    }
  });
  parser.on('textNode', text => {
    if (skippedDepth === 0) reader.readText?.(decodeText(text));
  });
  parser.on('cdata', text => {
    if (skippedDepth === 0) reader.readText?.(normalizeLineBreaks(text));
  });
  parser.on('error', message => {
    throw new XmlSyntaxError(`XML is not well-formed: ${message}`);
  });
  return parser;
}
