import type { UseQueryOptions } from '@tanstack/react-query';
import { CACHE_DIRECTORY, type FileSystem, type StoragePath } from '../../api/device/FileSystem';
import { removeExpiredOutgoingFiles } from '../share/outgoingFiles';
import { getDocumentDirectory, OUTGOING_DIRECTORY } from '../storage/paths';
import type { StoreContext } from '../StoreContext';
import { UPLOAD_EXPORT_DIRECTORY } from '../upload/uploadExports';

export const STORAGE_CATEGORIES = ['diagrams', 'pdfs', 'cache'] as const;

export type StorageCategory = (typeof STORAGE_CATEGORIES)[number];

/** Bytes by category. */
export type StorageUsage = Record<StorageCategory, number>;

const QUERY_KEY = ['storageUsage'];
/** Clear cache keeps the copies of this age or less, which a mail draft that is still open may not have read yet. */
const MIN_OUTGOING_RETENTION_MS = 60 * 60 * 1000;

async function measureDirectory(fileSystem: FileSystem, path: StoragePath): Promise<number> {
  let totalBytes = 0;
  for (const { name, isDirectory, sizeBytes } of await fileSystem.listDirectory(path)) {
    totalBytes += isDirectory ? await measureDirectory(fileSystem, `${path}/${name}`) : sizeBytes;
  }
  return totalBytes;
}

export async function measureStorageUsage({ database, services }: StoreContext): Promise<StorageUsage> {
  // Only photos add files to a document's directory, so the other directories need no listing.
  const documents = await database.execute<{ id: string; kind: string; sizeBytes: number; hasOtherFiles: number }>(
    `SELECT id, kind, size_bytes AS sizeBytes,
      id IN (SELECT document_id FROM annotations WHERE image_path IS NOT NULL) AS hasOtherFiles
    FROM documents`,
  );
  const usage = {
    diagrams: 0,
    pdfs: await measureDirectory(services.fileSystem, UPLOAD_EXPORT_DIRECTORY),
    cache: await measureDirectory(services.fileSystem, CACHE_DIRECTORY),
  };
  for (const { id, kind, sizeBytes, hasOtherFiles } of documents) {
    const documentBytes = hasOtherFiles
      ? await measureDirectory(services.fileSystem, getDocumentDirectory(id))
      : sizeBytes;
    usage[kind === 'pdf' ? 'pdfs' : 'diagrams'] += documentBytes;
  }
  return usage;
}

/** Files change without invalidating this query, so it is always stale. */
export function getStorageUsageQuery(context: StoreContext): UseQueryOptions<StorageUsage> {
  return { queryKey: QUERY_KEY, queryFn: () => measureStorageUsage(context), staleTime: 0 };
}

export async function clearCache({ services: { fileSystem }, queryClient }: StoreContext): Promise<void> {
  for (const { name } of await fileSystem.listDirectory(CACHE_DIRECTORY)) {
    const path = `${CACHE_DIRECTORY}/${name}`;
    if (path !== OUTGOING_DIRECTORY) await fileSystem.removePath(path);
  }
  await removeExpiredOutgoingFiles(fileSystem, MIN_OUTGOING_RETENTION_MS);
  await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}
