import type { RenderWarning } from '../../utils/graphics/RenderWarning';
import { collectShapeTexts } from '../../utils/search/collectShapeTexts';
import { TimeSlicer } from '../../utils/tasks/TimeSlicer';
import type { PageIndex } from '../../utils/visio/inspect/PageIndex';
import { findPage, savePageResult, type PageRenderResult } from '../database/pageRepository';
import { writeFileAtomically } from '../storage/temporaryFiles';
import type { StoreContext } from '../StoreContext';
import type { DiagramTaskScope } from './DiagramTaskQueue';
import {
  DEFAULT_VARIANT,
  getPageIndexPath,
  getShapeTextsPath,
  getSvgPath,
  RENDERER_VERSION,
  type PageVariant,
} from './pageCachePaths';
import { invalidatePages } from './pageQueries';
import { runEngineStep, UndrawableError } from './runEngineStep';

/** Draws one variant of a page into the cache, with the positions of its texts. */
export async function writePageSvg(
  context: StoreContext,
  scope: DiagramTaskScope,
  pageIndex: number,
  variant: PageVariant,
): Promise<RenderWarning[]> {
  const { document, signal } = scope;
  const { writeSvg } = await import('../../utils/svg/writeSvg');
  const diagram = await scope.loadDiagram();
  const { svg, shapeTexts, warnings } = await runEngineStep(
    context.database,
    document.id,
    `draw page ${pageIndex}`,
    async () => {
      const page = await diagram.buildDisplayList(pageIndex, { ...variant, signal });
      const { imageProcessor, yieldToEventLoop } = context.services;
      const timeSlicer = new TimeSlicer(yieldToEventLoop, signal);
      return {
        svg: await writeSvg(page.displayList, { imageProcessor, timeSlicer }),
        shapeTexts: await collectShapeTexts(page.displayList, timeSlicer),
        warnings: page.warnings,
      };
    },
  );
  const { fileSystem } = context.services;
  await writeFileAtomically(fileSystem, getShapeTextsPath(document.id, pageIndex, variant), JSON.stringify(shapeTexts));
  await writeFileAtomically(fileSystem, getSvgPath(document.id, pageIndex, variant), svg);
  return warnings;
}

async function writePageIndex(context: StoreContext, scope: DiagramTaskScope, pageIndex: number): Promise<PageIndex> {
  const { document, signal } = scope;
  const diagram = await scope.loadDiagram();
  const index = await runEngineStep(context.database, document.id, `index page ${pageIndex}`, () =>
    diagram.indexPage(pageIndex, signal),
  );
  await writeFileAtomically(
    context.services.fileSystem,
    getPageIndexPath(document.id, pageIndex),
    JSON.stringify(index),
  );
  return index;
}

async function writePageFiles(
  context: StoreContext,
  scope: DiagramTaskScope,
  pageIndex: number,
): Promise<PageRenderResult> {
  const warnings = await writePageSvg(context, scope, pageIndex, DEFAULT_VARIANT);
  const { objects, layers } = await writePageIndex(context, scope, pageIndex);
  const textLines = objects.flatMap(object => [object.text, ...object.data.map(row => row.value), object.masterName]);
  return {
    renderStatus: 'ok',
    rendererVersion: RENDERER_VERSION,
    svgPath: getSvgPath(scope.document.id, pageIndex, DEFAULT_VARIANT),
    problem: null,
    warnings,
    layers,
    text: [...new Set(textLines)].filter(Boolean).join('\n'),
    searchText: [...new Set(objects.map(object => object.searchText))].join('\n'),
  };
}

function getFailureResult(error: unknown): PageRenderResult {
  if (!(error instanceof UndrawableError)) throw error;
  return {
    renderStatus: 'failed',
    rendererVersion: RENDERER_VERSION,
    svgPath: null,
    problem: error.problem,
    warnings: [],
    layers: [],
    text: '',
    searchText: '',
  };
}

/** Draws and indexes a page as the file stores it, and records the outcome. A fault of the file does not reject. */
export async function renderPage(context: StoreContext, scope: DiagramTaskScope, pageIndex: number): Promise<void> {
  const result = await writePageFiles(context, scope, pageIndex).catch(getFailureResult);
  await savePageResult(context.database, scope.document.id, pageIndex, result);
  invalidatePages(context, scope.document.id);
}

/** Rejects with `UndrawableError` for a page that this version of the renderer has failed to draw. */
export async function throwIfPageFailed(
  { database }: StoreContext,
  documentId: string,
  pageIndex: number,
): Promise<void> {
  const page = await findPage(database, documentId, pageIndex);
  if (page?.problem && page.rendererVersion === RENDERER_VERSION) {
    throw new UndrawableError(
      page.problem,
      `pageIndex ${pageIndex} of documentId ${documentId} has problem ${page.problem}`,
    );
  }
}
