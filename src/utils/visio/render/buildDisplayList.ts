import type { DisplayItem } from '../../graphics/displayList';
import { LimitCounter } from '../../limits';
import { throwIfAborted } from '../../tasks/abort';
import { TimeSlicer } from '../../tasks/TimeSlicer';
import type { EngineEnvironment, PageDrawing, RenderOptions } from '../Diagram';
import type { DocumentResolver, ResolvedDrawing, ResolvedPage } from '../inheritance/DocumentResolver';
import type { Page } from '../model/VisioDocument';
import { getPageInfo } from '../pageInfo';
import type { DrawingContext } from './DrawingContext';
import { HatchCache } from './fills/HatchCache';
import { getLayers } from './layers';
import { hasOffPageContent } from './offPageContent';
import { getPageRect } from './pageSize';
import { getPageStack, type StackedPage } from './pageStack';
import { PatternLibrary } from './patterns/PatternLibrary';
import { PictureInterner } from './pictures/PictureInterner';
import { createRootPlacement, type Placement } from './placement';
import { renderShapes } from './renderShapes';
import { WarningList } from './WarningList';

type SharedContext = Omit<DrawingContext, 'pageSheet' | 'layers'>;

/** Draws `page` in front of its background pages. The display list has one group for each of those pages. */
export async function buildDisplayList(
  resolver: DocumentResolver,
  page: Page,
  options: RenderOptions,
  { fontLibrary, imageProcessor, yieldToEventLoop }: EngineEnvironment,
): Promise<PageDrawing> {
  throwIfAborted(options.signal);
  const warningList = new WarningList();
  const context: SharedContext = {
    fontLibrary,
    imageProcessor,
    pictureInterner: new PictureInterner(),
    timeSlicer: new TimeSlicer(yieldToEventLoop, options.signal),
    page: getPageInfo(page, resolver.document),
    addWarning: warning => warningList.addWarning(warning),
    visibility: { target: options.target },
    hatchCache: new HatchCache(),
    segmentCounter: new LimitCounter('segmentsPerPage'),
    characterCounter: new LimitCounter('charactersPerPage'),
  };
  const patternLibrary = new PatternLibrary(resolver, context, (drawing, drawingToPattern) =>
    renderDrawing(drawing, createRootPlacement(drawingToPattern), context),
  );
  const pageRect = getPageRect(page);
  const foregroundContext = { ...context, patternLibrary, visibility: options };
  const backgroundContext = {
    ...context,
    patternLibrary,
    whitePageRect: options.background === 'white' ? pageRect : undefined,
  };

  // Nothing is drawn until every page of the stack has passed the limits.
  const stack: (StackedPage & { drawing: ResolvedPage })[] = [];
  for (const stackedPage of getPageStack(page, resolver.document.pages)) {
    stack.push({ ...stackedPage, drawing: await resolver.resolvePage(stackedPage.page, context.timeSlicer) });
  }

  const items: DisplayItem[] = [];
  for (const { page: stackedPage, placement, drawing } of stack) {
    for (const shapeId of drawing.unroutedConnectorIds ?? []) {
      context.addWarning({ type: 'approximatedShape', detail: 'connector route', shapeId });
    }
    const pageContext = stackedPage === page ? foregroundContext : backgroundContext;
    const shapeGroups = await renderDrawing(drawing, placement, pageContext);
    if (stackedPage === page && hasOffPageContent(shapeGroups, pageRect)) {
      context.addWarning({ type: 'offPageContent', detail: 'shapes lie outside the page' });
    }
    items.push({ type: 'group', items: shapeGroups });
  }
  return {
    displayList: { width: pageRect.width, height: pageRect.height, items },
    warnings: warningList.getWarnings(),
  };
}

function renderDrawing(
  { pageSheet, shapes, damageReason }: ResolvedDrawing,
  placement: Placement,
  context: SharedContext,
): Promise<DisplayItem[]> {
  if (damageReason !== undefined) context.addWarning({ type: 'damagedContent', detail: damageReason });
  return renderShapes(shapes, placement, { ...context, pageSheet, layers: getLayers(pageSheet) });
}
