import type { StoreContext } from '../StoreContext';
import { getDocumentCacheDirectory, getDocumentDirectory, getOutgoingDirectory, TEMPORARY_DIRECTORY } from './paths';

/** Marks the directories of `documentId` for removal, until a document with that id is inserted. */
export async function markAsOrphaned({ database }: StoreContext, documentId: string): Promise<void> {
  await database.execute('INSERT INTO orphaned_documents (id) VALUES (?)', [documentId]);
}

/**
 * Removes the directories of documents that were deleted or never completely added. It must not run while a document is
 * being added. It never rejects, because an id stays marked until its removal succeeds.
 */
export async function removeOrphanedDirectories({ database, services }: StoreContext): Promise<void> {
  const orphans = await database.execute<{ id: string }>('SELECT id FROM orphaned_documents').catch(() => []);
  await Promise.allSettled(
    orphans.map(async ({ id }) => {
      await services.fileSystem.removePath(getDocumentDirectory(id));
      await services.fileSystem.removePath(getDocumentCacheDirectory(id));
      await services.fileSystem.removePath(getOutgoingDirectory(id));
      await database.execute('DELETE FROM orphaned_documents WHERE id = ?', [id]);
    }),
  );
}

/** Removes what an interrupted run left behind. It runs at startup, before any other work, and never rejects. */
export async function removeOrphanedFiles(context: StoreContext): Promise<void> {
  await Promise.allSettled([
    context.services.fileSystem.removePath(TEMPORARY_DIRECTORY),
    removeOrphanedDirectories(context),
  ]);
}
