import { createTextReader, type ElementReader, type XmlAttributes } from '../../xml/ElementReader';
import type { TextToken } from '../model/shapeSheet';
import { parseInteger } from './attributes';

const INDENTATION_PATTERN = /^\n[ \t]+$/;

/** Reads a `Text` element, whose empty children mark where formatting runs start. */
export class ShapeTextReader implements ElementReader {
  /** `indentation` is the white space before the element's start tag. */
  constructor(
    private readonly tokens: TextToken[],
    private readonly indentation: string,
  ) {}

  readChild(name: string, getAttributes: () => XmlAttributes): ElementReader | undefined {
    const rowIndex = parseInteger(getAttributes().IX) ?? 0;
    if (name === 'fld')
      return createTextReader(cachedText => this.tokens.push({ type: 'field', rowIndex, cachedText }));
    if (name === 'cp') this.tokens.push({ type: 'character', rowIndex });
    if (name === 'pp') this.tokens.push({ type: 'paragraph', rowIndex });
    if (name === 'tp') this.tokens.push({ type: 'tabs', rowIndex });
    return undefined;
  }

  readText(text: string): void {
    const lastToken: TextToken | undefined = this.tokens[this.tokens.length - 1];
    if (lastToken?.type === 'text') lastToken.text += text;
    else this.tokens.push({ type: 'text', text });
  }

  /** An XML formatter can indent the markers too. Visio writes no indentation, so its own text is never changed. */
  close(): void {
    const firstToken: TextToken | undefined = this.tokens[0];
    if (firstToken?.type !== 'text' || !INDENTATION_PATTERN.test(this.indentation)) return;
    if (!firstToken.text.startsWith(this.indentation)) return;
    const outerIndentationPattern = new RegExp(`^${this.indentation}[ \t]*|${this.indentation}[ \t]*$`, 'g');
    for (const token of this.tokens.splice(0)) {
      if (token.type === 'text') token.text = token.text.replace(outerIndentationPattern, '');
      if (token.type !== 'text' || token.text !== '') this.tokens.push(token);
    }
  }
}
