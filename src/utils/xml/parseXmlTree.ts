import { getLocalName, type ElementReader, type XmlAttributes } from './ElementReader';
import { parseXml } from './parseXml';
import type { XmlElement } from './XmlElement';

/** Returns the root element of a small document. Large documents go through `parseXml`, which builds no tree. */
export async function parseXmlTree(xml: string): Promise<XmlElement> {
  const document: XmlElement = { name: '', attributes: {}, children: [], text: '' };
  await parseXml(xml, new TreeReader(document));
  return document.children[0];
}

class TreeReader implements ElementReader {
  constructor(private readonly element: XmlElement) {}

  readChild(name: string, getAttributes: () => XmlAttributes): ElementReader {
    const child: XmlElement = { name, attributes: {}, children: [], text: '' };
    const attributes = getAttributes();
    for (const attributeName in attributes) child.attributes[getLocalName(attributeName)] = attributes[attributeName];
    this.element.children.push(child);
    return new TreeReader(child);
  }

  readText(text: string): void {
    this.element.text += text;
  }
}
