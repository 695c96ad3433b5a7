// easysax ships no types. These cover the part of its API that parseXml uses.
declare module 'easysax' {
  type StartTagListener = (
    name: string,
    /** Returns true for a tag without attributes. */
    getAttributes: () => Record<string, string> | true,
    isEmptyElement: boolean,
    getTagText: () => string,
  ) => void;

  export default class Parser {
    constructor(options: { autoEntity: boolean });
    on(event: 'startNode', listener: StartTagListener): void;
    on(event: 'endNode', listener: () => void): void;
    on(event: 'textNode' | 'cdata', listener: (text: string) => void): void;
    on(event: 'error', listener: (message: string) => void): void;
    write(chunk: string): void;
    end(): void;
  }
}
