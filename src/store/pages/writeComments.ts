import { writeFileAtomically } from '../storage/temporaryFiles';
import type { StoreContext } from '../StoreContext';
import type { DiagramTaskScope } from './DiagramTaskQueue';
import { getCommentsPath } from './pageCachePaths';
import { runEngineStep, UndrawableError } from './runEngineStep';

/** Caches a diagram's comments, or null when they are damaged, so that the viewer opens without parsing the file. */
export async function writeComments(context: StoreContext, { document, loadDiagram }: DiagramTaskScope): Promise<void> {
  const comments = await loadDiagram()
    .then(diagram => runEngineStep(context.database, document.id, 'read comments', () => diagram.loadComments()))
    .catch((error: unknown) => {
      if (error instanceof UndrawableError) return null;
      throw error;
    });
  await writeFileAtomically(context.services.fileSystem, getCommentsPath(document.id), JSON.stringify(comments));
}
