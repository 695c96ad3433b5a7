import { decodeText } from './decodeText';
import type { XmlAttributes } from './ElementReader';
import { XmlSyntaxError } from './XmlSyntaxError';

const MAX_TAG_COUNT = 10_000;
/** easysax accepts a missing quote or `>`, and then reads the elements that follow as part of the tag. */
const START_TAG_PATTERN = /^<[^\s<]+(?:\s(?:\s*[^\s<"'=]+\s*=\s*(?:"[^"]*"|'[^']*'))*)?\s*\/?>$/;

/** Three quarters of a drawing's tags repeat an earlier one. They share its attributes, which saves time and memory. */
export class AttributeCache {
  private readonly attributesByTagText = new Map<string, XmlAttributes>();

  /** `parseAttributes` returns true for a tag without attributes. */
  getAttributes(tagText: string, parseAttributes: () => Record<string, string> | true): XmlAttributes {
    const cachedAttributes = this.attributesByTagText.get(tagText);
    if (cachedAttributes) return cachedAttributes;

    if (!START_TAG_PATTERN.test(tagText)) {
      throw new XmlSyntaxError(`start tag of length ${tagText.length} is not well-formed`);
    }
    const parsedAttributes = parseAttributes();
    const attributes = parsedAttributes === true ? {} : parsedAttributes;
    if (tagText.includes('&') || tagText.includes('\r')) {
      for (const name in attributes) attributes[name] = decodeText(attributes[name]);
    }
    if (this.attributesByTagText.size === MAX_TAG_COUNT) this.attributesByTagText.clear();
    this.attributesByTagText.set(tagText, attributes);
    return attributes;
  }
}
