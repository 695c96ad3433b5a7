import type { FileSystem, StoragePath } from '../../api/device/FileSystem';
import { createTemporaryPath } from './paths';

/** Runs `task` with an unused path, and then removes whatever is left there. */
export async function withTemporaryPath<Result>(
  fileSystem: FileSystem,
  task: (temporaryPath: StoragePath) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = createTemporaryPath();
  try {
    return await task(temporaryPath);
  } finally {
    await removeTemporaryFile(fileSystem, temporaryPath);
  }
}

/** Afterwards, `path` holds either all of `contents` or what it held before. */
export async function writeFileAtomically(
  fileSystem: FileSystem,
  path: StoragePath,
  contents: Uint8Array | string,
): Promise<void> {
  const temporaryPath = createTemporaryPath();
  try {
    await fileSystem.writeFile(temporaryPath, contents);
    await fileSystem.moveFile(temporaryPath, path);
  } catch (error) {
    await removeTemporaryFile(fileSystem, temporaryPath);
    throw error;
  }
}

/** A failed removal must not replace the caller's outcome. The next startup repeats it. */
function removeTemporaryFile(fileSystem: FileSystem, temporaryPath: StoragePath): Promise<void> {
  return fileSystem.removePath(temporaryPath).catch(() => undefined);
}
