import { selectDocuments } from '../../src/store/database/documentRepository';
import { listStoredPaths, type TestStore } from './libraryData';

/** Describes every orphaned row, every orphaned, missing or partial file, and every folder in a cycle. */
export async function findLibraryViolations({ database, services }: TestStore) {
  const documents = await selectDocuments(database, 'true');
  const images = await database.execute<{ path: string }>(
    "SELECT 'documents/' || document_id || '/' || image_path AS path FROM annotations WHERE image_path IS NOT NULL",
  );
  const orphanedRows = await database.execute<{ table: string }>('PRAGMA foreign_key_check');
  const unreachableFolders = await database.execute<{ name: string }>(
    `WITH RECURSIVE reachable (id) AS (
      SELECT id FROM folders WHERE parent_id IS NULL
      UNION SELECT folders.id FROM folders JOIN reachable ON parent_id = reachable.id
    ) SELECT name FROM folders WHERE id NOT IN reachable`,
  );
  const expectedPaths = [...documents.map(({ filePath }) => filePath), ...images.map(({ path }) => path)];
  const cacheDirectories = documents.flatMap(({ id }) => [`cache/documents/${id}/`, `cache/outgoing/${id}/`]);
  const storedPaths = listStoredPaths(services).filter(
    path => !cacheDirectories.some(directory => path.startsWith(directory)),
  );
  const partialDocuments = documents.filter(
    ({ filePath, sizeBytes }) => services.fileSystem.filesByPath.get(filePath)?.bytes.length !== sizeBytes,
  );
  return [
    ...orphanedRows.map(({ table }) => `orphaned row in ${table}`),
    ...unreachableFolders.map(({ name }) => `unreachable folder ${name}`),
    ...storedPaths.filter(path => !expectedPaths.includes(path)).map(path => `orphaned file ${path}`),
    ...expectedPaths.filter(path => !storedPaths.includes(path)).map(path => `missing file ${path}`),
    ...partialDocuments.map(({ filePath }) => `partial file ${filePath}`),
  ];
}
