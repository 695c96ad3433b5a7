import { nanoid } from 'nanoid';
import type { FileSystem, StoragePath } from '../../api/device/FileSystem';
import type { OutgoingFile } from '../../api/device/OutgoingFile';
import type { Document } from '../database/documentRepository';
import { getOutgoingDirectory, OUTGOING_DIRECTORY } from '../storage/paths';
import { getOutgoingName, type OutgoingName } from './outgoingName';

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
  const path = await createOutgoingFile(fileSystem, document.id, storedFile.fileName, newPath =>
    fileSystem.copyFile(storedFile.path, newPath),
  );
  return { ...storedFile, path };
}

export async function writeOutgoingPdf(
  fileSystem: FileSystem,
  document: Pick<Document, 'id' | 'name'>,
  bytes: Uint8Array,
): Promise<ExportedFile> {
  const name = getOutgoingName(document.name, 'pdf');
  const path = await createOutgoingFile(fileSystem, document.id, name.fileName, newPath =>
    fileSystem.writeFile(newPath, bytes),
  );
  return { ...name, path, sizeBytes: bytes.length };
}

/** Never rejects, because the next call repeats a removal that failed. */
export async function removeExpiredOutgoingFiles(
  fileSystem: FileSystem,
  retentionMs: number = RETENTION_MS,
): Promise<void> {
  const entries = await fileSystem.listDirectory(OUTGOING_DIRECTORY).catch(() => []);
  await Promise.allSettled(
    entries.map(({ name: documentId }) => removeExpiredCopies(fileSystem, documentId, retentionMs)),
  );
}

/** Each copy has its own directory, whose name starts with its creation time in milliseconds. */
async function removeExpiredCopies(fileSystem: FileSystem, documentId: string, retentionMs: number): Promise<void> {
  const directory = getOutgoingDirectory(documentId);
  const entries = await fileSystem.listDirectory(directory);
  const expiredEntries = entries.filter(({ name }) => Date.now() - parseInt(name, 10) > retentionMs);
  if (expiredEntries.length === entries.length) return fileSystem.removePath(directory);
  for (const { name } of expiredEntries) await fileSystem.removePath(`${directory}/${name}`);
}

async function createOutgoingFile(
  fileSystem: FileSystem,
  documentId: string,
  fileName: string,
  writeContents: (path: StoragePath) => Promise<void>,
): Promise<StoragePath> {
  await removeExpiredOutgoingFiles(fileSystem);
  const directory = `${getOutgoingDirectory(documentId)}/${Date.now()}-${nanoid()}`;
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
