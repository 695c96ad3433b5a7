import { nanoid } from 'nanoid';
import { CACHE_DIRECTORY, type StoragePath } from '../../api/device/FileSystem';

/** Files being written. It is outside the cache, which the system may empty during a write, and startup empties it. */
export const TEMPORARY_DIRECTORY: StoragePath = 'temporary';
/** The copies that other apps are given. */
export const OUTGOING_DIRECTORY: StoragePath = `${CACHE_DIRECTORY}/outgoing`;

/** Holds everything of a document that cannot be rebuilt. */
export function getDocumentDirectory(documentId: string): StoragePath {
  return `documents/${documentId}`;
}

/** Holds everything of a document that is rebuilt on demand. */
export function getDocumentCacheDirectory(documentId: string): StoragePath {
  return `${CACHE_DIRECTORY}/documents/${documentId}`;
}

export function getOutgoingDirectory(documentId: string): StoragePath {
  return `${OUTGOING_DIRECTORY}/${documentId}`;
}

export function createTemporaryPath(): StoragePath {
  return `${TEMPORARY_DIRECTORY}/${nanoid()}`;
}
