import { Linking } from 'react-native';
import * as RNFS from 'react-native-fs';
import type { FilesListener } from './bufferIncomingFiles';
import { copyIntoStorage } from './deviceFileSystem';
import { decodeFileUri, getFileName } from './devicePaths';
import { FileTooLargeError, type ExternalFile } from './ExternalFile';

/** `fileUri` must be a copy that the system made for the app, because `release` deletes it. */
export async function createIosExternalFile(fileUri: string): Promise<ExternalFile> {
  const absolutePath = decodeFileUri(fileUri);
  const readSize = async (): Promise<number> => (await RNFS.stat(absolutePath)).size;
  return {
    name: getFileName(absolutePath),
    // An unreadable file fails again in copyTo, where the import reports it.
    sizeBytes: await readSize().catch(() => null),

    async copyTo(destinationPath, maxBytes) {
      if ((await readSize()) > maxBytes) throw new FileTooLargeError(maxBytes);
      await copyIntoStorage(absolutePath, destinationPath);
    },

    async release() {
      if (await RNFS.exists(absolutePath)) await RNFS.unlink(absolutePath);
    },
  };
}

/** With `LSSupportsOpeningDocumentsInPlace` off, each file arrives as the URL of a copy in `Documents/Inbox`. */
export function watchIosIncomingFiles(onFiles: FilesListener): void {
  async function receiveUrl(url: string): Promise<void> {
    if (url.startsWith('file://')) onFiles([await createIosExternalFile(url)]);
  }
  Linking.addEventListener('url', ({ url }) => receiveUrl(url));
  void Linking.getInitialURL().then(url => (url ? receiveUrl(url) : removeOrphanedCopies()));
}

/** A copy is never released if the app is ended during its import. */
async function removeOrphanedCopies(): Promise<void> {
  const inboxPath = `${RNFS.DocumentDirectoryPath}/Inbox`;
  if (!(await RNFS.exists(inboxPath))) return;
  for (const { name } of await RNFS.readDir(inboxPath)) await RNFS.unlink(`${inboxPath}/${name}`);
}
