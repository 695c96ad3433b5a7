import type { SqlDatabase, SqlStatement } from '../../api/device/SqlDatabase';
import { findAvailableName, getNameKey } from '../../utils/names/itemName';
import { buildDocumentUpdate, listDocumentNameKeys, selectDocuments } from '../database/documentRepository';
import { buildFolderUpdate, getFolderPath, listAllFolders, listFolderNameKeys } from '../database/folderRepository';
import type { StoreContext } from '../StoreContext';
import { changeLibrary } from './changeLibrary';

export class FolderCycleError extends Error {
  override readonly name = 'FolderCycleError';
}

/** Moves all of the folders and documents in `itemIds`, or none. A name that is taken in the destination gets " (2)". */
export function moveItems(
  context: StoreContext,
  itemIds: readonly string[],
  destinationId: string | null,
): Promise<void> {
  const { database } = context;
  return changeLibrary(context, async () => {
    const movedAncestor = (await getFolderPath(database, destinationId)).find(({ id }) => itemIds.includes(id));
    if (movedAncestor)
      throw new FolderCycleError(`destinationId ${destinationId} is inside folderId ${movedAncestor.id}`);
    await database.runTransaction([
      ...(await buildFolderMoves(database, itemIds, destinationId)),
      ...(await buildDocumentMoves(database, itemIds, destinationId)),
    ]);
  });
}

function claimName(name: string, takenNameKeys: Set<string>): string {
  const availableName = findAvailableName(name, takenNameKeys);
  takenNameKeys.add(getNameKey(availableName));
  return availableName;
}

async function buildFolderMoves(
  database: SqlDatabase,
  itemIds: readonly string[],
  parentId: string | null,
): Promise<SqlStatement[]> {
  const takenNameKeys = await listFolderNameKeys(database, parentId);
  return (await listAllFolders(database))
    .filter(folder => itemIds.includes(folder.id) && folder.parentId !== parentId)
    .map(({ id, name }) => buildFolderUpdate(id, { parentId, name: claimName(name, takenNameKeys) }));
}

async function buildDocumentMoves(
  database: SqlDatabase,
  itemIds: readonly string[],
  folderId: string | null,
): Promise<SqlStatement[]> {
  const documents = await selectDocuments(database, 'id IN (SELECT value FROM json_each(?)) AND folder_id IS NOT ?', [
    JSON.stringify(itemIds),
    folderId,
  ]);
  const statements: SqlStatement[] = [];
  for (const kind of new Set(documents.map(document => document.kind))) {
    const takenNameKeys = await listDocumentNameKeys(database, folderId, kind);
    for (const { id, name } of documents.filter(document => document.kind === kind)) {
      statements.push(buildDocumentUpdate(id, { folderId, name: claimName(name, takenNameKeys) }));
    }
  }
  return statements;
}
