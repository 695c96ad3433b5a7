import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { createEmptySheet, type Sheet } from '../model/shapeSheet';
import type { Connection, Master, Page, VisioDocument } from '../model/VisioDocument';
import { ThemeResolver } from '../theme/ThemeResolver';
import { ColorTable } from './ColorTable';
import { enforceContentLimits, sumContentSizes, type ContentSize } from './ContentSize';
import { InheritedShape } from './InheritedShape';
import { InheritedSheet } from './InheritedSheet';
import { MasterLibrary } from './MasterLibrary';
import { getRecoverableErrorMessage } from './recoverableErrors';
import type { ResolvedShape, ResolvedSheet } from './ResolvedShape';
import type { ShapeChain } from './ShapeChain';
import { SheetChain } from './SheetChain';
import { StyleResolver } from './StyleResolver';

export interface ResolvedDrawing {
  pageSheet: ResolvedSheet;
  /** Back to front. */
  shapes: readonly ResolvedShape[];
  /** Set when the page, a master that it uses or the theme could not be read completely. */
  damageReason?: string;
}

export interface ResolvedPage extends ResolvedDrawing {
  connections: readonly Connection[];
  /** The glued connectors for which the file stores no route. */
  unroutedConnectorIds?: readonly number[];
}

/** Applies inheritance to the pages of one document. Masters, styles and themes are cached; pages are not. */
export interface DocumentResolver {
  readonly document: VisioDocument;
  resolvePage(page: Page, timeSlicer: TimeSlicer): Promise<ResolvedPage>;
  /** Returns the drawing of a master that defines a custom pattern or line end. */
  resolveMaster(master: Master, timeSlicer: TimeSlicer): Promise<ResolvedDrawing>;
}

interface LoadedThemes {
  themeResolver: ThemeResolver;
  damageReason?: string;
}

export function createDocumentResolver(document: VisioDocument): DocumentResolver {
  const styleResolver = new StyleResolver(document.styleSheetsById, new ColorTable(document.colorsByIndex));
  const masterLibrary = new MasterLibrary(document.mastersById, styleResolver);
  const sharedSizesByKey = new Map<string, { contentSize: ContentSize }>();
  let themesPromise: Promise<LoadedThemes> | undefined;

  async function loadThemes(): Promise<LoadedThemes> {
    const rootStyleSheet = styleResolver.getRootStyleSheet();
    try {
      return { themeResolver: new ThemeResolver(await document.loadThemes(), rootStyleSheet) };
    } catch (error) {
      const damageReason = `theme is unreadable: ${getRecoverableErrorMessage(error)}`;
      return { themeResolver: new ThemeResolver([], rootStyleSheet), damageReason };
    }
  }

  /** Any page can draw all background pages and patterns, so together they count as one page. */
  function enforceSharedLimits(key: string, shapeChains: readonly ShapeChain[]): void {
    const drawing = { contentSize: sumContentSizes(shapeChains) };
    sharedSizesByKey.delete(key);
    enforceContentLimits(sumContentSizes([...sharedSizesByKey.values(), drawing]));
    sharedSizesByKey.set(key, drawing);
  }

  async function instantiateDrawing(
    pageSheet: Sheet,
    shapeChains: readonly ShapeChain[],
    timeSlicer: TimeSlicer,
  ): Promise<ResolvedDrawing> {
    const { themeResolver, damageReason } = await (themesPromise ??= loadThemes());
    const inheritedPageSheet = new InheritedSheet(new SheetChain(pageSheet, undefined, styleResolver), themeResolver);
    const shapes: ResolvedShape[] = [];
    for (const shapeChain of shapeChains) {
      if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
      shapes.push(new InheritedShape(shapeChain, themeResolver, inheritedPageSheet));
    }
    return { pageSheet: inheritedPageSheet, shapes, damageReason };
  }

  return {
    document,
    async resolvePage(page, timeSlicer) {
      const contents = await page.loadContents(timeSlicer);
      const linked = await masterLibrary.linkShapes(contents.shapes, timeSlicer);
      if (page.isBackground) enforceSharedLimits(`page ${page.id}`, linked.shapes);
      else enforceContentLimits(sumContentSizes(linked.shapes));
      const drawing = await instantiateDrawing(page.pageSheet, linked.shapes, timeSlicer);
      const damageReason = contents.damageReason ?? linked.damageReason ?? drawing.damageReason;
      return { ...drawing, connections: contents.connections, damageReason };
    },
    async resolveMaster(master, timeSlicer) {
      const { topLevelShapes, damageReason } = await masterLibrary.loadMaster(master.id, timeSlicer);
      enforceSharedLimits(`master ${master.id}`, topLevelShapes);
      const pageSheet = master.pageSheet ?? createEmptySheet();
      return { ...(await instantiateDrawing(pageSheet, topLevelShapes, timeSlicer)), damageReason };
    },
  };
}
