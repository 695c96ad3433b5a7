import type { FileSystem, StoragePath } from '../../api/device/FileSystem';
import { getNameKey } from '../../utils/names/itemName';
import { selectDocuments, type Document } from '../database/documentRepository';
import type { StoreContext } from '../StoreContext';

/** Finds a document with the bytes of the file at `path` that is called `name`, or was when it was imported. */
export async function findIdenticalDocument(
  { database, services }: StoreContext,
  path: StoragePath,
  name: string,
): Promise<Document | undefined> {
  const sizeBytes = (await services.fileSystem.getFileSize(path)) ?? 0;
  const candidates = await selectDocuments(database, 'size_bytes = ? AND (name_key = ? OR imported_name = ?)', [
    sizeBytes,
    getNameKey(name),
    name,
  ]);
  for (const candidate of candidates) {
    if (await hasSameBytes(services.fileSystem, candidate, path)) return candidate;
  }
  return undefined;
}

async function hasSameBytes(
  fileSystem: FileSystem,
  { filePath, sizeBytes }: Document,
  otherPath: StoragePath,
): Promise<boolean> {
  return (await fileSystem.getFileSize(filePath)) === sizeBytes && fileSystem.areFilesEqual(filePath, otherPath);
}
