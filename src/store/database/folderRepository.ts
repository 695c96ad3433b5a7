import type { SqlDatabase, SqlStatement } from '../../api/device/SqlDatabase';
import { deriveNameFields } from './nameColumns';
import { buildInsert, buildSelectList, buildUpdate } from './rowStatements';

export interface Folder {
  id: string;
  name: string;
  /** Null in the root folder. */
  parentId: string | null;
  createdAt: string;
  updatedAt: string;
}

export const FOLDER_SELECT_LIST = buildSelectList('folders', [
  'id',
  'name',
  'parentId',
  'createdAt',
  'updatedAt',
] satisfies (keyof Folder)[]);

export function listAllFolders(database: SqlDatabase): Promise<Folder[]> {
  return database.execute(`SELECT ${FOLDER_SELECT_LIST} FROM folders`);
}

export async function getFolder(database: SqlDatabase, folderId: string): Promise<Folder> {
  const [folder] = await database.execute<Folder>(`SELECT ${FOLDER_SELECT_LIST} FROM folders WHERE id = ?`, [folderId]);
  if (folder === undefined) throw new Error(`folderId ${folderId} does not exist`);
  return folder;
}

/** Returns the folders from the top level down to `folderId`, and none for the root or a folder that does not exist. */
export function getFolderPath(database: SqlDatabase, folderId: string | null): Promise<Folder[]> {
  return database.execute<Folder>(
    `WITH RECURSIVE ancestors (id, distance) AS (
      SELECT ?, 0
      UNION ALL
      SELECT parent_id, distance + 1 FROM ancestors JOIN folders USING (id)
    )
    SELECT ${FOLDER_SELECT_LIST} FROM ancestors JOIN folders USING (id) ORDER BY distance DESC`,
    [folderId],
  );
}

export function buildFolderInsert(folder: Folder): SqlStatement {
  return buildInsert('folders', { ...folder, ...deriveNameFields(folder.name) });
}

export function buildFolderUpdate(folderId: string, changes: Partial<Omit<Folder, 'id'>>): SqlStatement {
  return buildUpdate('folders', folderId, { ...changes, ...deriveNameFields(changes.name) });
}

export async function listFolderNameKeys(database: SqlDatabase, parentId: string | null): Promise<Set<string>> {
  const rows = await database.execute<{ name_key: string }>('SELECT name_key FROM folders WHERE parent_id IS ?', [
    parentId,
  ]);
  return new Set(rows.map(row => row.name_key));
}
