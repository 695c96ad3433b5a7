import type { SqlStatement, SqlValue } from '../../api/device/SqlDatabase';
import type { AnnotationContext } from '../annotations/AnnotationStore';
import { getDocument, type Document } from '../database/documentRepository';
import { buildInsert } from '../database/rowStatements';
import { addDocument, type NewDocumentFields } from '../storage/addDocument';
import { checkFreeStorage } from '../storage/freeStorage';
import { getDocumentDirectory } from '../storage/paths';
import { withTemporaryPath } from '../storage/temporaryFiles';
import type { StoreContext } from '../StoreContext';
import type { LibraryContext } from './LibraryContext';

/** The tables whose rows, found by `document_id`, a copy keeps. */
const COPIED_TABLE_NAMES = ['annotations', 'converted_pages', 'layer_overrides'];

/** Adds a copy beside the document. A PDF keeps its annotations, and a diagram is drawn again. */
export async function duplicateDocument(
  context: LibraryContext & AnnotationContext,
  documentId: string,
): Promise<Document> {
  const { fileSystem } = context.services;
  const original = await getDocument(context.database, documentId);
  await checkFreeStorage(fileSystem, original.sizeBytes);
  await context.annotations.ensureSaved(documentId);
  const copy = await withTemporaryPath(fileSystem, async temporaryPath => {
    await fileSystem.copyFile(original.filePath, temporaryPath);
    return addDocument(context, temporaryPath, getCopyFields(original), async ({ id: copyId }) => {
      await copyAnnotationImages(context, documentId, copyId);
      return buildRowCopies(context, documentId, copyId);
    });
  });
  // The copy is complete. If drawing it meets a storage fault, it stays `pending` until the next launch.
  context.pages.prepareDocument(copy.id).catch(() => undefined);
  return copy;
}

function getCopyFields(original: Document): NewDocumentFields {
  const fields = { ...original, importedName: null };
  if (original.kind === 'pdf' || original.parseStatus === 'unsupported') return fields;
  return { ...fields, parseStatus: 'pending', parseError: null, pageCount: null };
}

async function copyAnnotationImages(
  { database, services }: StoreContext,
  originalId: string,
  copyId: string,
): Promise<void> {
  const images = await database.execute<{ path: string }>(
    'SELECT DISTINCT image_path AS path FROM annotations WHERE document_id = ? AND image_path IS NOT NULL',
    [originalId],
  );
  for (const { path } of images) {
    await services.fileSystem.copyFile(
      `${getDocumentDirectory(originalId)}/${path}`,
      `${getDocumentDirectory(copyId)}/${path}`,
    );
  }
}

async function buildRowCopies({ database }: StoreContext, originalId: string, copyId: string): Promise<SqlStatement[]> {
  const statements: SqlStatement[] = [];
  for (const tableName of COPIED_TABLE_NAMES) {
    const rows = await database.execute<Record<string, SqlValue>>(
      `SELECT * FROM ${tableName} WHERE document_id = ? ORDER BY rowid`,
      [originalId],
    );
    for (const row of rows) statements.push(buildInsert(tableName, { ...row, document_id: copyId }));
  }
  return statements;
}
