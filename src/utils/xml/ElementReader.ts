export type XmlAttributes = Readonly<Record<string, string | undefined>>;

/** Receives the content of one element while it is parsed. */
export interface ElementReader {
  /**
   * Returns the reader for the child's content, or undefined to skip that content. `name` is the local name.
   * `getAttributes` works during this call only.
   */
  readChild?(name: string, getAttributes: () => XmlAttributes): ElementReader | undefined;
  /** One run of text can arrive in several calls. */
  readText?(text: string): void;
  close?(): void;
}

export function getLocalName(qualifiedName: string): string {
  const colonIndex = qualifiedName.indexOf(':');
  return colonIndex === -1 ? qualifiedName : qualifiedName.slice(colonIndex + 1);
}

/** Returns a reader that passes each child named `childName` to `readItem`, and skips the other children. */
export function createListReader(
  childName: string,
  readItem: (attributes: XmlAttributes) => ElementReader | void,
): ElementReader {
  return { readChild: (name, getAttributes) => (name === childName && readItem(getAttributes())) || undefined };
}

/** Returns a reader that passes the element's whole text to `onText` when the element closes. */
export function createTextReader(onText: (text: string) => void): ElementReader {
  let elementText = '';
  return {
    readText: text => {
      elementText += text;
    },
    close: () => onText(elementText),
  };
}
