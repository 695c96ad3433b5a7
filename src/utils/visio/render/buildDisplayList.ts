import type { DisplayItem } from '../../graphics/displayList';
import type { RenderWarning } from '../../graphics/RenderWarning';
import { POINTS_PER_INCH } from '../../graphics/units';
import { throwIfAborted } from '../../tasks/abort';
import { TimeSlicer } from '../../tasks/TimeSlicer';
import type { EngineEnvironment, PageDrawing, RenderOptions } from '../Diagram';
import type { DocumentResolver } from '../inheritance/DocumentResolver';
import type { Page } from '../model/VisioDocument';
import { getLayers } from './layers';
import { getPageSize } from './pageSize';
import { getPageStack } from './pageStack';
import type { RenderContext } from './RenderContext';
import { renderShapes } from './renderShapes';

/** Draws `page` in front of its background pages. */
export async function buildDisplayList(
  resolver: DocumentResolver,
  page: Page,
  options: RenderOptions,
  { fontLibrary, imageProcessor, yieldToEventLoop }: EngineEnvironment,
): Promise<PageDrawing> {
  throwIfAborted(options.signal);
  const { pages } = resolver.document;
  const foregroundPages = pages.filter(({ isBackground }) => !isBackground);
  const warnings: RenderWarning[] = [];
  const context: RenderContext = {
    fontLibrary,
    imageProcessor,
    timeSlicer: new TimeSlicer(yieldToEventLoop, options.signal),
    page: { name: page.name, pageNumber: foregroundPages.indexOf(page) + 1, pageCount: foregroundPages.length },
    addWarning: warning => warnings.push(warning),
  };
  const { widthIn, heightIn } = getPageSize(page);
  const width = widthIn * POINTS_PER_INCH;
  const height = heightIn * POINTS_PER_INCH;

  const items: DisplayItem[] = [];
  for (const { page: drawnPage, placement } of getPageStack(page, pages)) {
    const { pageSheet, shapes, damageReason } = await resolver.resolvePage(drawnPage, context.timeSlicer);
    if (damageReason !== undefined) context.addWarning({ type: 'damagedContent', detail: damageReason });
    const visibility = drawnPage === page ? options : { target: options.target };
    const drawingContext = { ...context, pageSheet, layers: getLayers(pageSheet), visibility };
    items.push({ type: 'group', items: await renderShapes(shapes, placement, drawingContext) });
  }
  return { displayList: { width, height, items }, warnings };
}
