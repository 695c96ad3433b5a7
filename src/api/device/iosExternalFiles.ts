import { Linking } from 'react-native';
import * as RNFS from 'react-native-fs';
import type { FilesListener } from './bufferIncomingFiles';
import { copyIntoStorage } from './deviceFileSystem';
import { decodeFileUri, getFileName } from './devicePaths';
import { FileTooLargeError, type ExternalFile } from './ExternalFile';

/** `fileUri` must be a copy that the system made for the app, because `release` deletes it. */
export function createIosExternalFile(fileUri: string): Promise<ExternalFile> {
  return createFileFromPath(decodeFileUri(fileUri));
}

async function createFileFromPath(absolutePath: string): Promise<ExternalFile> {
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
  Linking.addEventListener('url', async ({ url }) => {
    if (url.startsWith('file://')) onFiles([await createIosExternalFile(url)]);
  });
  void Linking.getInitialURL().then(async url => {
    if (url?.startsWith('file://')) onFiles(await readLaunchFiles(url));
    else await removeOrphanedCopies();
  });
}

/** `Linking` reports only one of the files that launched the app. The others are beside it in the inbox. */
async function readLaunchFiles(initialUrl: string): Promise<ExternalFile[]> {
  const initialPath = decodeFileUri(initialUrl);
  // A file URL has its name in decomposed form, and may start with the /private that other paths omit.
  const initialName = getFileName(initialPath).normalize();
  const otherPaths = (await listInboxPaths()).filter(path => getFileName(path).normalize() !== initialName);
  return Promise.all([initialPath, ...otherPaths].map(createFileFromPath));
}

/** A copy is never released if the app is ended during its import. */
async function removeOrphanedCopies(): Promise<void> {
  for (const path of await listInboxPaths()) await RNFS.unlink(path);
}

async function listInboxPaths(): Promise<string[]> {
  const inboxPath = `${RNFS.DocumentDirectoryPath}/Inbox`;
  if (!(await RNFS.exists(inboxPath))) return [];
  return (await RNFS.readDir(inboxPath)).map(({ name }) => `${inboxPath}/${name}`);
}
