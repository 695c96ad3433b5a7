import type { UseQueryOptions } from '@tanstack/react-query';
import { removeOrphanedDirectories } from '../storage/orphanedFiles';
import type { StoreContext } from '../StoreContext';
import type { UploadContext } from '../upload/UploadQueue';
import { changeLibrary } from './changeLibrary';
import type { LibraryContext } from './LibraryContext';

/** What goes with the deleted items, without those items themselves. */
export interface DeletionSummary {
  folderCount: number;
  documentCount: number;
  annotationCount: number;
  unsentUploadCount: number;
  /** The PDFs that stay although their source diagram goes. */
  keptPdfCount: number;
}

/** Its parameter is a JSON array of folder and document ids. */
const DELETED_ROWS = `WITH RECURSIVE
  item_ids (id) AS (SELECT value FROM json_each(?)),
  deleted_folders (id) AS (
    SELECT id FROM folders WHERE id IN item_ids
    UNION
    SELECT folders.id FROM folders JOIN deleted_folders ON folders.parent_id = deleted_folders.id
  ),
  deleted_documents (id) AS (SELECT id FROM documents WHERE id IN item_ids OR folder_id IN deleted_folders)`;

export async function summarizeDeletion(
  { database }: StoreContext,
  itemIds: readonly string[],
): Promise<DeletionSummary> {
  const [summary] = await database.execute<DeletionSummary>(
    `${DELETED_ROWS} SELECT
      (SELECT count(*) FROM deleted_folders WHERE id NOT IN item_ids) AS folderCount,
      (SELECT count(*) FROM deleted_documents WHERE id NOT IN item_ids) AS documentCount,
      (SELECT count(*) FROM annotations WHERE document_id IN deleted_documents) AS annotationCount,
      (SELECT count(*) FROM upload_jobs WHERE document_id IN deleted_documents AND state != 'done') AS unsentUploadCount,
      (SELECT count(*) FROM documents
        WHERE source_document_id IN deleted_documents AND id NOT IN deleted_documents) AS keptPdfCount`,
    [JSON.stringify(itemIds)],
  );
  return summary;
}

export function getDeletionSummaryQuery(
  context: StoreContext,
  itemIds: readonly string[],
): UseQueryOptions<DeletionSummary> {
  return { queryKey: ['deletionSummary', itemIds], queryFn: () => summarizeDeletion(context, itemIds), gcTime: 0 };
}

/** Deletes the folders and documents in `itemIds`, with their contents, annotations and uploads. */
export async function deleteItems(context: LibraryContext & UploadContext, itemIds: readonly string[]): Promise<void> {
  await deleteRowsAndFiles(context, itemIds);
  await context.uploads.handleDeletedDocuments();
}

/** Rows go before files, so that no listed document lacks its file. */
export async function deleteRowsAndFiles(context: LibraryContext, itemIds: readonly string[]): Promise<void> {
  const { database, pages } = context;
  const parameters = [JSON.stringify(itemIds)];
  const deletedDocuments = await changeLibrary(context, async () => {
    const documents = await database.execute<{ id: string }>(
      `${DELETED_ROWS} SELECT id FROM deleted_documents`,
      parameters,
    );
    await database.runTransaction([
      { sql: 'DELETE FROM documents WHERE id IN (SELECT value FROM json_each(?))', parameters },
      { sql: 'DELETE FROM folders WHERE id IN (SELECT value FROM json_each(?))', parameters },
    ]);
    return documents;
  });
  // No engine step starts without its document's row, so nothing writes files once the running tasks have ended.
  await Promise.all(deletedDocuments.map(({ id }) => pages.releaseDocument(id)));
  await changeLibrary(context, () => removeOrphanedDirectories(context));
}
