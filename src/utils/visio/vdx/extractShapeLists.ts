import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding.js';
import { concatBytes } from '../../binary/concatBytes';
import type { TimeSlicer } from '../../tasks/TimeSlicer';

interface ExtractedShapeLists {
  /** The document with each outermost `Shapes` element replaced by an empty one that has a `ListIndex` attribute. */
  outline: Uint8Array;
  /** The replaced elements. The last one is unclosed when the file is truncated. */
  shapeLists: Uint8Array[];
}

const CHUNK_BYTES = 256 * 1024;
const TAG_START_BYTE = '<'.charCodeAt(0);
const ELEMENT_NAME = 'Shapes';
const TAG_PATTERN = /<(\/?)(?:[\w.-]+:)?Shapes(?:\s[^<>]*?)?(\/?)>/y;
const COMMENT_OR_CDATA_PATTERN = /<!--[\s\S]*?(-->|$)|<!\[CDATA\[[\s\S]*?(\]\]>|$)/g;

/**
 * A .vdx is one XML document, of which the shapes are nearly all. Cutting them out with substring searches lets each
 * page and master be decoded and parsed on demand, like the parts of a .vsdx. The markup of `bytes` must be ASCII.
 */
export async function extractShapeLists(bytes: Uint8Array, timeSlicer: TimeSlicer): Promise<ExtractedShapeLists> {
  const outlineParts: Uint8Array[] = [];
  const shapeLists: Uint8Array[] = [];
  let copiedLength = 0;
  let listOffset = 0;
  let depth = 0;

  function extractList(endOffset: number): void {
    const placeholder = isomorphicEncode(`<Shapes ListIndex="${shapeLists.length}"/>`);
    outlineParts.push(bytes.subarray(copiedLength, listOffset), placeholder);
    shapeLists.push(bytes.subarray(listOffset, endOffset));
    copiedLength = endOffset;
  }

  const maskLiteralMarkup = createLiteralMarkupMask();
  for (let chunkOffset = 0; chunkOffset < bytes.length;) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    const nextTagOffset = bytes.indexOf(TAG_START_BYTE, chunkOffset + CHUNK_BYTES);
    const chunk = bytes.subarray(chunkOffset, nextTagOffset === -1 ? bytes.length : nextTagOffset);
    for (const match of findShapeListTags(maskLiteralMarkup(isomorphicDecode(chunk)))) {
      const [tag, endTagSlash, emptyTagSlash] = match;
      if (endTagSlash && --depth === 0) extractList(chunkOffset + match.index + tag.length);
      if (!endTagSlash && !emptyTagSlash && depth++ === 0) listOffset = chunkOffset + match.index;
    }
    chunkOffset += chunk.length;
  }
  if (depth > 0) extractList(bytes.length);
  return { outline: concatBytes([...outlineParts, bytes.subarray(copiedLength)]), shapeLists };
}

function findShapeListTags(xml: string): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  let nameIndex = xml.indexOf(ELEMENT_NAME);
  while (nameIndex !== -1) {
    TAG_PATTERN.lastIndex = xml.lastIndexOf('<', nameIndex);
    const match = TAG_PATTERN.exec(xml);
    if (match) matches.push(match);
    const nextTagIndex = xml.indexOf('<', nameIndex);
    nameIndex = nextTagIndex === -1 ? -1 : xml.indexOf(ELEMENT_NAME, nextTagIndex);
  }
  return matches;
}

/** The mask replaces the comments and CDATA sections of successive chunks with spaces, so every `<` starts a tag. */
function createLiteralMarkupMask(): (chunk: string) => string {
  let unclosedMarkupStart = '';

  function maskMarkup(markup: string, commentEnd?: string, cdataEnd?: string): string {
    if (commentEnd === '') unclosedMarkupStart = '<!--';
    if (cdataEnd === '') unclosedMarkupStart = '<![CDATA[';
    return ' '.repeat(markup.length);
  }

  return chunk => {
    const xml = unclosedMarkupStart + chunk;
    unclosedMarkupStart = '';
    return xml.includes('<!') ? xml.replace(COMMENT_OR_CDATA_PATTERN, maskMarkup).slice(-chunk.length) : xml;
  };
}
