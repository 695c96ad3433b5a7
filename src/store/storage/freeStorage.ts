import type { FileSystem } from '../../api/device/FileSystem';
import { getErrorMessage } from '../../utils/errors';
import { BYTES_PER_MEGABYTE } from '../../utils/locale/formatFileSize';

const MIN_FREE_BYTES = 50 * BYTES_PER_MEGABYTE;

export class NotEnoughStorageError extends Error {
  override readonly name = 'NotEnoughStorageError';
}

/** Rejects with `NotEnoughStorageError` when less than 50 MB is free, or less than `fileSizeBytes`. */
export async function checkFreeStorage(fileSystem: FileSystem, fileSizeBytes: number = 0): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  const requiredBytes = Math.max(MIN_FREE_BYTES, fileSizeBytes);
  if (freeBytes < requiredBytes)
    throw new NotEnoughStorageError(`freeBytes ${freeBytes} is below requiredBytes ${requiredBytes}`);
}

/** Also recognizes a write that failed on a full disk, by the messages of Android, POSIX and SQLite. */
export function isStorageFullError(error: unknown): boolean {
  return error instanceof NotEnoughStorageError || /ENOSPC|no space left|disk is full/i.test(getErrorMessage(error));
}
