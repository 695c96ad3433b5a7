import type { FilesListener } from './bufferIncomingFiles';
import { deviceFileSystem } from './deviceFileSystem';
import { prepareDestination } from './devicePaths';
import { FileTooLargeError, type ExternalFile } from './ExternalFile';
import { getExternalFilesModule, type ContentDescription } from './specs/NativeExternalFilesAndroid';

/** Android streams a `content:` URI from its provider, so there is no temporary copy. */
export function createAndroidExternalFile({ uri, name, sizeBytes }: ContentDescription): ExternalFile {
  return {
    name,
    // A provider that has not downloaded the file yet may report 0 or -1.
    sizeBytes: sizeBytes !== null && sizeBytes > 0 ? sizeBytes : null,

    async copyTo(destinationPath, maxBytes) {
      try {
        const isComplete = await getExternalFilesModule().copyFile(
          uri,
          await prepareDestination(destinationPath),
          maxBytes,
        );
        if (!isComplete) throw new FileTooLargeError(maxBytes);
      } catch (error) {
        await deviceFileSystem.removePath(destinationPath);
        throw error;
      }
    },

    release: () => Promise.resolve(),
  };
}

export function watchAndroidIncomingFiles(onFiles: FilesListener): void {
  const nativeModule = getExternalFilesModule();
  async function takeFiles(): Promise<void> {
    onFiles((await nativeModule.takeIncomingFiles()).map(createAndroidExternalFile));
  }
  nativeModule.onFilesReceived(takeFiles);
  void takeFiles();
}
