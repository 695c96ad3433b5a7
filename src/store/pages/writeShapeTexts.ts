import { collectShapeTexts } from '../../utils/search/collectShapeTexts';
import { TimeSlicer } from '../../utils/tasks/TimeSlicer';
import { writeFileAtomically } from '../storage/temporaryFiles';
import type { StoreContext } from '../StoreContext';
import type { DiagramTaskScope } from './DiagramTaskQueue';
import { getShapeTextsPath, type PageVariant } from './pageCachePaths';
import { runEngineStep } from './runEngineStep';

/** Caches where a page's characters are. It lays the page out again, so that one that is never searched pays nothing. */
export async function writeShapeTexts(
  { database, services }: StoreContext,
  { document, loadDiagram, signal }: DiagramTaskScope,
  pageIndex: number,
  variant: PageVariant,
): Promise<void> {
  const diagram = await loadDiagram();
  const shapeTexts = await runEngineStep(database, document.id, `locate texts of page ${pageIndex}`, async () => {
    const { displayList } = await diagram.buildDisplayList(pageIndex, { ...variant, signal });
    return collectShapeTexts(displayList, new TimeSlicer(services.yieldToEventLoop, signal));
  });
  const path = getShapeTextsPath(document.id, pageIndex, variant);
  await writeFileAtomically(services.fileSystem, path, JSON.stringify(shapeTexts));
}
