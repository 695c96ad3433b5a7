import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoragePath } from '../../api/device/FileSystem';
import type { RasterSource } from '../../api/rasterizer/PageRasterizer';
import type { ShapeText } from '../../utils/search/collectShapeTexts';
import { SerialQueue } from '../../utils/tasks/SerialQueue';
import type { DiagramComment, PageIndex } from '../../utils/visio/inspect/PageIndex';
import { getDocument, selectDocuments, type Document } from '../database/documentRepository';
import { getPage, listPages } from '../database/pageRepository';
import type { StoreContext } from '../StoreContext';
import { DiagramTaskQueue, type DiagramTask, type DiagramTaskScope } from './DiagramTaskQueue';
import { recordFinalStatus, recordPageList, recordPdfPageCount, resetOutdatedFailures } from './documentStatus';
import {
  DEFAULT_VARIANT,
  getCommentsPath,
  getPageIndexPath,
  getShapeTextsPath,
  getSvgPath,
  type PageVariant,
} from './pageCachePaths';
import { renderPage, throwIfPageFailed, writePageSvg } from './renderPage';
import { writeComments } from './writeComments';

export interface RenderProgress {
  renderedPageCount: number;
  pageCount: number;
}

interface TaskOptions {
  signal?: AbortSignal;
}

interface VariantOptions extends TaskOptions {
  variant?: PageVariant;
}

export interface PrepareOptions extends TaskOptions {
  /** The contents of the document's file, from a caller that has read them already. */
  fileBytes?: Uint8Array;
}

/** Takes documents from `pending` to their final status, and serves their pages from a cache that it rebuilds. */
export class PageStore {
  /** Has an entry for each document whose remaining pages are rendering in the background. */
  readonly progress: StoreApi<Record<string, RenderProgress | undefined>> = createStore(() => ({}));
  readonly diagramTasks: DiagramTaskQueue;
  private readonly backgroundQueue = new SerialQueue();
  private readonly backgroundControllers = new Map<string, AbortController>();
  private readonly backgroundPauses = new Set<Promise<void>>();
  private readonly unsubscribeForeground: () => void;

  constructor(private readonly context: StoreContext) {
    this.diagramTasks = new DiagramTaskQueue(context);
    // The system ends the background apps that hold the most memory first.
    this.unsubscribeForeground = context.services.foregroundStatus.subscribe(() => this.diagramTasks.closeDiagrams());
  }

  /**
   * Resolves once the document can be opened or is `failed`. Its other pages then render in the background. After a
   * storage fault or an `EnvironmentError` the document stays `pending`, and another call continues from there.
   */
  async prepareDocument(documentId: string, { signal, fileBytes }: PrepareOptions = {}): Promise<void> {
    if (this.backgroundControllers.has(documentId)) return;
    const document = await getDocument(this.context.database, documentId);
    if (document.parseStatus !== 'pending') return;
    if (document.kind === 'pdf') return recordPdfPageCount(this.context, document, signal);

    const pageCount = await this.diagramTasks.runTask(
      document,
      scope => this.renderFirstPage(scope, fileBytes),
      signal,
    );
    if (pageCount === 1) await recordFinalStatus(this.context, documentId);
    if (pageCount > 1 && !this.backgroundControllers.has(documentId)) this.renderInBackground(document, pageCount);
  }

  /** Never rejects. */
  async resumePendingDocuments(): Promise<void> {
    await resetOutdatedFailures(this.context).catch(() => undefined);
    const documents = await selectDocuments(this.context.database, "parse_status = 'pending'").catch(() => []);
    for (const { id } of documents) await this.prepareDocument(id).catch(() => undefined);
  }

  /** A diagram's page is its own SVG source. Rejects with `UndrawableError` for a failed page. */
  async getRasterSource(
    document: Document,
    pageIndex: number,
    { variant = DEFAULT_VARIANT, signal }: VariantOptions = {},
  ): Promise<RasterSource> {
    if (document.kind === 'pdf') return { type: 'pdf', path: document.filePath };
    const path = getSvgPath(document.id, pageIndex, variant);
    await this.ensureCacheFile(document, path, scope => this.renderVariant(scope, pageIndex, variant), signal);
    return { type: 'svg', path };
  }

  /** Rejects with `UndrawableError` for a failed page. */
  async loadShapeTexts(
    document: Document,
    pageIndex: number,
    { variant = DEFAULT_VARIANT, signal }: VariantOptions = {},
  ): Promise<ShapeText[]> {
    const path = getShapeTextsPath(document.id, pageIndex, variant);
    await this.ensureCacheFile(document, path, scope => this.renderVariant(scope, pageIndex, variant), signal);
    return JSON.parse(await this.context.services.fileSystem.readText(path));
  }

  /** Rejects with `UndrawableError` for a failed page. */
  async loadPageIndex(document: Document, pageIndex: number, { signal }: TaskOptions = {}): Promise<PageIndex> {
    const path = getPageIndexPath(document.id, pageIndex);
    await this.ensureCacheFile(document, path, scope => this.renderOnDemand(scope, pageIndex), signal);
    return JSON.parse(await this.context.services.fileSystem.readText(path));
  }

  /** Resolves to null when the file's comments are damaged. */
  async loadComments(document: Document, { signal }: TaskOptions = {}): Promise<DiagramComment[] | null> {
    const path = getCommentsPath(document.id);
    await this.ensureCacheFile(document, path, scope => writeComments(this.context, scope), signal);
    return JSON.parse(await this.context.services.fileSystem.readText(path));
  }

  /**
   * Starts no further background page until the returned function is called. Showing a page takes many calls to native
   * code in series, and the reply to each would wait for a time slice of the engine.
   */
  pauseBackgroundRendering(): () => void {
    let endPause: () => void;
    const pause = new Promise<void>(resolve => (endPause = resolve));
    this.backgroundPauses.add(pause);
    return () => {
      this.backgroundPauses.delete(pause);
      endPause();
    };
  }

  /** Stops all work on a document, so that nothing writes into its directories after they are removed. */
  async releaseDocument(documentId: string): Promise<void> {
    this.backgroundControllers.get(documentId)?.abort();
    await this.diagramTasks.abortTasks(documentId);
  }

  async dispose(): Promise<void> {
    this.unsubscribeForeground();
    this.backgroundControllers.forEach(controller => controller.abort());
    await this.diagramTasks.abortTasks();
  }

  /** Resolves when the pages that are rendering in the background are done. */
  waitUntilIdle(): Promise<void> {
    return this.backgroundQueue.waitUntilIdle();
  }

  private async ensureCacheFile(
    document: Document,
    path: StoragePath,
    writeFile: DiagramTask<unknown>,
    signal?: AbortSignal,
  ): Promise<void> {
    const isCached = async (): Promise<boolean> =>
      (await this.context.services.fileSystem.getFileSize(path)) !== undefined;
    if (await isCached()) return;
    // An earlier task in the queue may write the file while this one waits.
    await this.diagramTasks.runTask(document, async scope => (await isCached()) || writeFile(scope), signal);
  }

  /** Returns the page count, which is 0 for a file that cannot be opened. */
  private async renderFirstPage(scope: DiagramTaskScope, fileBytes?: Uint8Array): Promise<number> {
    const storedPages = await listPages(this.context.database, scope.document.id);
    const pageCount =
      storedPages.length > 0 ? storedPages.length : await recordPageList(this.context, scope, fileBytes);
    if (pageCount === 0) return 0;
    await this.renderIfPending(scope, 0);
    await writeComments(this.context, scope);
    return pageCount;
  }

  private async renderIfPending(scope: DiagramTaskScope, pageIndex: number): Promise<void> {
    const { renderStatus } = await getPage(this.context.database, scope.document.id, pageIndex);
    if (renderStatus === 'pending') await renderPage(this.context, scope, pageIndex);
  }

  private renderVariant(scope: DiagramTaskScope, pageIndex: number, variant: PageVariant): Promise<unknown> {
    const { id } = scope.document;
    const isDefault = getSvgPath(id, pageIndex, variant) === getSvgPath(id, pageIndex, DEFAULT_VARIANT);
    return isDefault ? this.renderOnDemand(scope, pageIndex) : writePageSvg(this.context, scope, pageIndex, variant);
  }

  private async renderOnDemand(scope: DiagramTaskScope, pageIndex: number): Promise<void> {
    await throwIfPageFailed(this.context, scope.document.id, pageIndex);
    await renderPage(this.context, scope, pageIndex);
    await recordFinalStatus(this.context, scope.document.id);
    await throwIfPageFailed(this.context, scope.document.id, pageIndex);
  }

  /** Each page is its own task, so that a page that the user asks for waits for one page at most. */
  private async renderInBackground(document: Document, pageCount: number): Promise<void> {
    const controller = new AbortController();
    this.backgroundControllers.set(document.id, controller);
    this.progress.setState({ [document.id]: { renderedPageCount: 1, pageCount } });
    await this.backgroundQueue.runTask(async () => {
      try {
        for (let pageIndex = 1; pageIndex < pageCount; pageIndex++) {
          while (this.backgroundPauses.size > 0) await Promise.all(this.backgroundPauses);
          await this.diagramTasks.runTask(document, scope => this.renderIfPending(scope, pageIndex), controller.signal);
          this.progress.setState({ [document.id]: { renderedPageCount: pageIndex + 1, pageCount } });
        }
        await recordFinalStatus(this.context, document.id);
      } catch {
        // The file is not at fault, so the document stays `pending`. Opening it or the next launch continues it.
      } finally {
        this.backgroundControllers.delete(document.id);
        this.progress.setState({ [document.id]: undefined });
      }
    });
  }
}
