export interface ExtractedShapeLists {
  /** The document with each outermost `Shapes` element replaced by an empty one that has a `ListIndex` attribute. */
  outlineXml: string;
  /** The source of the replaced elements. The last one is unclosed when the file is truncated. */
  shapeListXmls: string[];
}

const ELEMENT_NAME = 'Shapes';
const TAG_PATTERN = /<(\/?)(?:[\w.-]+:)?Shapes(?:\s[^<>]*?)?(\/?)>/y;
const COMMENT_OR_CDATA_PATTERN = /<!--[\s\S]*?(?:-->|$)|<!\[CDATA\[([\s\S]*?)(?:\]\]>|$)/g;

/**
 * A .vdx is one XML document, of which the shapes are nearly all. Cutting them out with substring searches lets each
 * page and master be parsed on demand, like the parts of a .vsdx.
 */
export function extractShapeLists(documentXml: string): ExtractedShapeLists {
  const xml = removeLiteralMarkup(documentXml);
  const shapeListXmls: string[] = [];
  let outlineXml = '';
  let copiedLength = 0;
  let listStartIndex = 0;
  let depth = 0;

  function extractList(endIndex: number): void {
    outlineXml += `${xml.slice(copiedLength, listStartIndex)}<Shapes ListIndex="${shapeListXmls.length}"/>`;
    shapeListXmls.push(xml.slice(listStartIndex, endIndex));
    copiedLength = endIndex;
  }

  let nameIndex = xml.indexOf(ELEMENT_NAME);
  while (nameIndex !== -1) {
    TAG_PATTERN.lastIndex = xml.lastIndexOf('<', nameIndex);
    const match = TAG_PATTERN.exec(xml);
    if (match) {
      const [tag, endTagSlash, emptyTagSlash] = match;
      if (endTagSlash && --depth === 0) extractList(match.index + tag.length);
      if (!endTagSlash && !emptyTagSlash && depth++ === 0) listStartIndex = match.index;
    }
    const nextTagIndex = xml.indexOf('<', nameIndex);
    nameIndex = nextTagIndex === -1 ? -1 : xml.indexOf(ELEMENT_NAME, nextTagIndex);
  }
  if (depth > 0) extractList(xml.length);
  return { outlineXml: outlineXml + xml.slice(copiedLength), shapeListXmls };
}

/** Drops comments and escapes CDATA sections, after which every `<` starts a tag. */
function removeLiteralMarkup(xml: string): string {
  if (!xml.includes('<!')) return xml;
  return xml.replace(COMMENT_OR_CDATA_PATTERN, (_markup, cdataText: string = '') =>
    cdataText.replace(/&/g, '&amp;').replace(/</g, '&lt;'),
  );
}
