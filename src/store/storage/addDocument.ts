import { nanoid } from 'nanoid';
import type { StoragePath } from '../../api/device/FileSystem';
import type { SqlStatement } from '../../api/device/SqlDatabase';
import { findAvailableName } from '../../utils/names/itemName';
import { buildDocumentInsert, listDocumentNameKeys, type Document } from '../database/documentRepository';
import { changeLibrary } from '../files/changeLibrary';
import type { StoreContext } from '../StoreContext';
import { markAsOrphaned, removeOrphanedDirectories } from './orphanedFiles';
import { getDocumentDirectory } from './paths';

export type NewDocumentFields = Pick<Document, 'folderId' | 'name' | 'kind' | 'parseStatus'> &
  Partial<
    Pick<Document, 'extension' | 'importedName' | 'pageCount' | 'sourceDocumentId' | 'parseError' | 'visioVersion'>
  >;

/** May write files into the directory of `document`. The statements that it returns are committed with the row. */
type PrepareRelatedData = (document: Document) => SqlStatement[] | Promise<SqlStatement[]>;

/**
 * Moves the complete file at `temporaryPath` into the library. A name that is taken gets " (2)", " (3)" and so on. The
 * document is listed whole or not at all.
 */
export function addDocument(
  context: StoreContext,
  temporaryPath: StoragePath,
  fields: NewDocumentFields,
  prepareRelatedData: PrepareRelatedData = () => [],
): Promise<Document> {
  const { database } = context;
  const { fileSystem } = context.services;
  return changeLibrary(context, async () => {
    const sizeBytes = await fileSystem.getFileSize(temporaryPath);
    if (sizeBytes === undefined) throw new Error(`temporaryPath ${temporaryPath} does not exist`);
    const takenNameKeys = await listDocumentNameKeys(database, fields.folderId, fields.kind);
    const document = createDocument({ ...fields, name: findAvailableName(fields.name, takenNameKeys) }, sizeBytes);

    await markAsOrphaned(context, document.id);
    try {
      await fileSystem.moveFile(temporaryPath, document.filePath);
      await database.runTransaction([buildDocumentInsert(document), ...(await prepareRelatedData(document))]);
    } catch (error) {
      await removeOrphanedDirectories(context);
      throw error;
    }
    return document;
  });
}

function createDocument(fields: NewDocumentFields, sizeBytes: number): Document {
  const id = nanoid();
  const now = new Date().toISOString();
  return {
    extension: fields.kind,
    importedName: null,
    pageCount: null,
    sourceDocumentId: null,
    parseError: null,
    visioVersion: null,
    ...fields,
    id,
    filePath: `${getDocumentDirectory(id)}/original.${fields.kind}`,
    sizeBytes,
    thumbnailPath: null,
    thumbnailAspectRatio: null,
    createdAt: now,
    updatedAt: now,
  };
}
