import { EnvironmentError, getErrorMessage } from '../errors';
import type { FontFace, FontLoader } from './FontFace';
import type { TableFace } from './TableFace';
import type { FontRequest } from './richText';
import type { SubstituteFont } from './substitution/SubstituteFont';

/** The bundled fonts. Each file, and the code that reads it, loads on first use. */
export class FontLibrary {
  private readonly fileFacesByName: Map<string, Promise<FontFace>> = new Map();
  private readonly tableFacesByName: Map<string, Promise<TableFace | undefined>> = new Map();
  private readonly fontsByKey: Map<string, Promise<SubstituteFont>> = new Map();

  constructor(
    private readonly fontLoader: FontLoader,
    private readonly yieldToEventLoop?: () => Promise<void>,
  ) {}

  private async readFontFile(fileName: string): Promise<Uint8Array> {
    try {
      return await this.fontLoader(fileName);
    } catch (error) {
      throw new EnvironmentError(`font file ${fileName} cannot be read: ${getErrorMessage(error)}`);
    }
  }

  private loadFileFace(postScriptName: string): Promise<FontFace> {
    return loadOnce(this.fileFacesByName, postScriptName, async () => {
      const [bytes, { FontkitFace }] = await Promise.all([
        this.readFontFile(`${postScriptName}.ttf`),
        import('./FontkitFace'),
      ]);
      const face = new FontkitFace(postScriptName, bytes);
      // fontkit's initialization and a face's first glyph each take longer than a time slice.
      await this.yieldToEventLoop?.();
      return face;
    });
  }

  private loadTableFace(postScriptName: string): Promise<TableFace | undefined> {
    return loadOnce(this.tableFacesByName, postScriptName, async () => {
      const { findGlyphTable } = await import('./glyphTables.generated');
      const { TableFace } = await import('./TableFace');
      const table = findGlyphTable(postScriptName);
      return table && new TableFace(postScriptName, table, () => this.loadFileFace(postScriptName));
    });
  }

  /** Returns the same face for every `codePoint`, with as much of it loaded as `codePoint` needs. */
  private async loadFace(postScriptName: string, codePoint: number): Promise<FontFace> {
    const tableFace = await this.loadTableFace(postScriptName);
    if (!tableFace) return this.loadFileFace(postScriptName);
    if (!tableFace.isLoaded(codePoint)) await tableFace.loadFile();
    return tableFace;
  }

  /** Returns the substitute for the font that a document names. */
  loadFont(request: FontRequest): Promise<SubstituteFont> {
    const key = `${request.isBold ? 'bold' : ''}/${request.isItalic ? 'italic' : ''}/${request.family}`;
    return loadOnce(this.fontsByKey, key, async () => {
      const { SubstituteFont } = await import('./substitution/SubstituteFont');
      return new SubstituteFont(request, (postScriptName, codePoint) => this.loadFace(postScriptName, codePoint));
    });
  }
}

/** A rejected load leaves the cache, so that the next call retries it. */
function loadOnce<T>(cache: Map<string, Promise<T>>, key: string, load: () => Promise<T>): Promise<T> {
  let promise = cache.get(key);
  if (!promise) {
    promise = load();
    cache.set(key, promise);
    promise.catch(() => cache.delete(key));
  }
  return promise;
}
