import { throwIfAborted } from '../tasks/abort';
import { TimeSlicer } from '../tasks/TimeSlicer';
import { cacheRecentPages } from './cacheRecentPages';
import type { Diagram, DiagramFormat, EngineEnvironment } from './Diagram';
import { NoPagesError } from './errors';
import { getFileProblem } from './fileProblem';
import { fitPageToShapes } from './fitPageToShapes';
import { createDocumentResolver } from './inheritance/DocumentResolver';
import { findLinkAreas } from './inspect/findLinkAreas';
import { indexPage } from './inspect/indexPage';
import { listComments } from './inspect/listComments';
import type { DiagramComment } from './inspect/PageIndex';
import { getForegroundPages, type Page } from './model/VisioDocument';
import { createOverview, getOverviewTransform } from './overview';
import { readDocument } from './readDocument';
import { buildDisplayList } from './render/buildDisplayList';
import { getPageSize } from './render/pageSize';
import { routeConnectors } from './routeConnectors';

/** Reads the page list of a Visio file. The shapes of a page are read when it is drawn or indexed. */
export async function openDiagram(
  bytes: Uint8Array,
  format: DiagramFormat,
  environment: EngineEnvironment,
  signal?: AbortSignal,
): Promise<Diagram> {
  const timeSlicer = createTimeSlicer(environment, signal);
  const document = await readDocument(bytes, format, timeSlicer);
  const pages = getForegroundPages(document);
  if (pages.length === 0) throw new NoPagesError(`pageCount ${document.pages.length} includes no foreground page`);
  const documentResolver = routeConnectors(createDocumentResolver(document));
  for (const page of pages) await fitPageToShapes(documentResolver, page, timeSlicer);
  const resolver = cacheRecentPages(documentResolver);
  let commentsPromise: Promise<DiagramComment[]> | undefined;

  function getPage(pageIndex: number): Page {
    if (pageIndex in pages) return pages[pageIndex];
    throw new RangeError(`pageIndex ${pageIndex} is outside a diagram with pageCount ${pages.length}`);
  }

  function loadComments(): Promise<DiagramComment[]> {
    return (commentsPromise ??= listComments(document));
  }

  async function findCommentedShapeIds(pageIndex: number): Promise<number[]> {
    try {
      const comments = await loadComments();
      return comments.filter(comment => comment.pageIndex === pageIndex).flatMap(comment => comment.shapeId ?? []);
    } catch (error) {
      // Damaged or oversized comments must not keep a page from being indexed. `loadComments` reports them.
      if (getFileProblem(error) !== 'unexpectedError') return [];
      throw error;
    }
  }

  return {
    visioVersion: document.visioVersion,
    pages: pages.map(page => ({ name: page.name, ...getPageSize(page) })),
    async buildDisplayList(pageIndex, options) {
      const page = getPage(pageIndex);
      const drawing = await buildDisplayList(resolver, page, options, environment);
      const pageTimeSlicer = createTimeSlicer(environment, options.signal);
      const renderedPage = { ...drawing, links: await findLinkAreas(resolver, page, options, pageTimeSlicer) };
      if (options.target === 'print') return renderedPage;
      const { shapes } = await resolver.resolvePage(page, pageTimeSlicer);
      const overviewTransform = await getOverviewTransform(page, shapes, pageTimeSlicer);
      return overviewTransform ? createOverview(renderedPage, overviewTransform) : renderedPage;
    },
    async indexPage(pageIndex, indexSignal) {
      const commentedShapeIds = await findCommentedShapeIds(pageIndex);
      return indexPage(resolver, getPage(pageIndex), commentedShapeIds, createTimeSlicer(environment, indexSignal));
    },
    loadComments,
  };
}

function createTimeSlicer(environment: EngineEnvironment, signal: AbortSignal | undefined): TimeSlicer {
  throwIfAborted(signal);
  return new TimeSlicer(environment.yieldToEventLoop, signal);
}
