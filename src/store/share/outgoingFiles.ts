import { nanoid } from 'nanoid';
import { CACHE_DIRECTORY, type FileSystem, type StoragePath } from '../../api/device/FileSystem';
import type { OutgoingFile } from '../../api/device/OutgoingFile';
import type { Document } from '../database/documentRepository';
import { getOutgoingName, type OutgoingName } from './outgoingName';

/** Holds one directory for each outgoing file. The directory's name starts with its creation time in milliseconds. */
const OUTGOING_DIRECTORY: StoragePath = `${CACHE_DIRECTORY}/outgoing`;
/** Neither system reports when the receiving app has read a file, and a mail app may read it only when it sends. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

export interface ExportedFile extends OutgoingFile, OutgoingName {
  sizeBytes: number;
}

/** Describes the file of `document` where it is stored, which other apps cannot read. */
export function describeStoredFile({ name, extension, filePath, sizeBytes }: Document): ExportedFile {
  return { ...getOutgoingName(name, extension), path: filePath, sizeBytes };
}

export async function copyOutgoingFile(fileSystem: FileSystem, document: Document): Promise<ExportedFile> {
  const storedFile = describeStoredFile(document);
  const path = await createOutgoingFile(fileSystem, storedFile.fileName, newPath =>
    fileSystem.copyFile(storedFile.path, newPath),
  );
  return { ...storedFile, path };
}

export async function writeOutgoingPdf(
  fileSystem: FileSystem,
  documentName: string,
  bytes: Uint8Array,
): Promise<ExportedFile> {
  const name = getOutgoingName(documentName, 'pdf');
  const path = await createOutgoingFile(fileSystem, name.fileName, newPath => fileSystem.writeFile(newPath, bytes));
  return { ...name, path, sizeBytes: bytes.length };
}

/** Never rejects, because the next call repeats a removal that failed. */
export async function removeExpiredOutgoingFiles(fileSystem: FileSystem): Promise<void> {
  const entries = await fileSystem.listDirectory(OUTGOING_DIRECTORY).catch(() => []);
  const expiredEntries = entries.filter(({ name }) => Date.now() - parseInt(name, 10) > RETENTION_MS);
  await Promise.allSettled(expiredEntries.map(({ name }) => fileSystem.removePath(`${OUTGOING_DIRECTORY}/${name}`)));
}

async function createOutgoingFile(
  fileSystem: FileSystem,
  fileName: string,
  writeContents: (path: StoragePath) => Promise<void>,
): Promise<StoragePath> {
  await removeExpiredOutgoingFiles(fileSystem);
  const directory = `${OUTGOING_DIRECTORY}/${Date.now()}-${nanoid()}`;
  const path = `${directory}/${fileName}`;
  try {
    await writeContents(path);
    return path;
  } catch (error) {
    // A partial file would keep a full disk full until it expires.
    await fileSystem.removePath(directory).catch(() => undefined);
    throw error;
  }
}
