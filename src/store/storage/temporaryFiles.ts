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
    // A failed removal must not replace the outcome of `task`. The next startup repeats it.
    await fileSystem.removePath(temporaryPath).catch(() => undefined);
  }
}

/** Afterwards, `path` holds either all of `contents` or what it held before. */
export function writeFileAtomically(
  fileSystem: FileSystem,
  path: StoragePath,
  contents: Uint8Array | string,
): Promise<void> {
  return withTemporaryPath(fileSystem, async temporaryPath => {
    await fileSystem.writeFile(temporaryPath, contents);
    await fileSystem.moveFile(temporaryPath, path);
  });
}
