import type { TimeSlicer } from '../../tasks/TimeSlicer';

export interface ExtractedShapeLists {
  /** The document with each outermost `Shapes` element replaced by an empty one that has a `ListIndex` attribute. */
  outlineXml: string;
  /** The source of each replaced element, in chunks. The last element is unclosed when the file is truncated. */
  shapeLists: string[][];
}

const ELEMENT_NAME = 'Shapes';
const TAG_PATTERN = /<(\/?)(?:[\w.-]+:)?Shapes(?:\s[^<>]*?)?(\/?)>/y;
const COMMENT_OR_CDATA_PATTERN = /<!--[\s\S]*?(-->|$)|<!\[CDATA\[([\s\S]*?)(\]\]>|$)/g;

/**
 * A .vdx is one XML document, of which the shapes are nearly all. Cutting them out with substring searches lets each
 * page and master be parsed on demand, like the parts of a .vsdx. No tag may span two of `xmlChunks`.
 */
export async function extractShapeLists(
  xmlChunks: readonly string[],
  timeSlicer: TimeSlicer,
): Promise<ExtractedShapeLists> {
  const outlineChunks: string[] = [];
  const shapeLists: string[][] = [];
  const removeLiteralMarkup = createLiteralMarkupFilter();
  let targetChunks = outlineChunks;
  let depth = 0;

  for (const xmlChunk of xmlChunks) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    const xml = removeLiteralMarkup(xmlChunk);
    let copiedLength = 0;
    for (const match of findShapeListTags(xml)) {
      const [tag, endTagSlash, emptyTagSlash] = match;
      if (endTagSlash && --depth === 0) {
        targetChunks.push(xml.slice(copiedLength, match.index), tag);
        copiedLength = match.index + tag.length;
        targetChunks = outlineChunks;
      } else if (!endTagSlash && !emptyTagSlash && depth++ === 0) {
        outlineChunks.push(xml.slice(copiedLength, match.index), `<Shapes ListIndex="${shapeLists.length}"/>`);
        copiedLength = match.index;
        targetChunks = [];
        shapeLists.push(targetChunks);
      }
    }
    targetChunks.push(copiedLength === 0 ? xml : xml.slice(copiedLength));
  }
  return { outlineXml: outlineChunks.join(''), shapeLists };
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

/** The filter drops the comments and escapes the CDATA sections of successive chunks, so that every `<` starts a tag. */
function createLiteralMarkupFilter(): (xmlChunk: string) => string {
  let unclosedMarkupStart = '';

  function replaceMarkup(_markup: string, commentEnd?: string, cdataText: string = '', cdataEnd?: string): string {
    if (commentEnd === '') unclosedMarkupStart = '<!--';
    if (cdataEnd === '') unclosedMarkupStart = '<![CDATA[';
    return cdataText.replace(/&/g, '&amp;').replace(/</g, '&lt;');
  }

  return xmlChunk => {
    const xml = unclosedMarkupStart + xmlChunk;
    unclosedMarkupStart = '';
    return xml.includes('<!') ? xml.replace(COMMENT_OR_CDATA_PATTERN, replaceMarkup) : xml;
  };
}
