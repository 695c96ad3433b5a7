import { createTextReader, type ElementReader, type XmlAttributes } from '../../xml/ElementReader';
import type { TextToken } from '../model/shapeSheet';
import { parseInteger } from './attributes';

/** Reads a `Text` element, whose empty children mark where formatting runs start. */
export class ShapeTextReader implements ElementReader {
  constructor(private readonly tokens: TextToken[]) {}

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
}
