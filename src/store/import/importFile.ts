import { FileTooLargeError, type ExternalFile } from '../../api/device/ExternalFile';
import type { FileSystem, StoragePath } from '../../api/device/FileSystem';
import { EnvironmentError } from '../../utils/errors';
import { BYTES_PER_MEGABYTE } from '../../utils/locale/formatFileSize';
import { throwIfAborted } from '../../utils/tasks/abort';
import { identifyFile, type FileIdentity } from '../../utils/visio/identifyFile';
import { getDocument, type Document } from '../database/documentRepository';
import { deleteRowsAndFiles } from '../files/deleteItems';
import type { LibraryContext } from '../files/LibraryContext';
import { resetFailures } from '../pages/documentStatus';
import type { PrepareOptions } from '../pages/PageStore';
import { addDocument, type NewDocumentFields } from '../storage/addDocument';
import { checkFreeStorage, isStorageFullError } from '../storage/freeStorage';
import { withTemporaryPath } from '../storage/temporaryFiles';
import { findIdenticalDocument } from './findIdenticalDocument';
import type { ImportName } from './importName';

const LARGE_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;
const MAX_FILE_BYTES = 100 * BYTES_PER_MEGABYTE;
const HEAD_BYTES = 32 * 1024;

type Rejection = Extract<FileIdentity, { status: 'rejected' }>;

export type ImportResult =
  /** The document may be `pending`, `unsupported` or `failed`. */
  | { status: 'imported' | 'existing'; document: Document }
  | Rejection
  | { status: 'stopped'; problem: 'tooLarge' | 'notEnoughStorage' | 'notCopied' }
  | { status: 'canceled' };

export interface ImportRequest {
  file: ExternalFile;
  name: ImportName;
  folderId: string | null;
  /** A document with the same name and bytes is then the result, instead of a new one. */
  isFromOtherApp?: boolean;
}

interface ImportControls {
  signal: AbortSignal;
  /** Resolves once the user accepts a slow import, or `signal` is aborted. */
  confirmLargeFile(sizeBytes: number): Promise<void>;
  onCopied(): void;
}

/**
 * Resolves once the document can be opened or has failed. It never rejects. A `rejected`, `stopped` or `canceled`
 * import leaves nothing behind.
 */
export async function importFile(
  context: LibraryContext,
  request: ImportRequest,
  controls: ImportControls,
): Promise<ImportResult> {
  const { fileSystem } = context.services;
  try {
    return await withTemporaryPath(fileSystem, async temporaryPath => {
      await copyWithinLimits(fileSystem, request.file, temporaryPath, controls);
      controls.onCopied();
      return importCopy(context, request, temporaryPath, controls.signal);
    });
  } catch (error) {
    if (controls.signal.aborted) return { status: 'canceled' };
    if (error instanceof FileTooLargeError) return { status: 'stopped', problem: 'tooLarge' };
    return { status: 'stopped', problem: isStorageFullError(error) ? 'notEnoughStorage' : 'notCopied' };
  } finally {
    // The result stands even if the system's own copy cannot be removed.
    await request.file.release().catch(() => undefined);
  }
}

async function copyWithinLimits(
  fileSystem: FileSystem,
  file: ExternalFile,
  path: StoragePath,
  { signal, confirmLargeFile }: ImportControls,
): Promise<void> {
  const reportedBytes = file.sizeBytes ?? 0;
  throwIfAborted(signal);
  if (reportedBytes > MAX_FILE_BYTES) throw new FileTooLargeError(MAX_FILE_BYTES);
  await checkFreeStorage(fileSystem, reportedBytes);
  if (reportedBytes > LARGE_FILE_BYTES) await confirmLargeFile(reportedBytes);
  throwIfAborted(signal);

  await file.copyTo(path, MAX_FILE_BYTES);
  const copiedBytes = (await fileSystem.getFileSize(path)) ?? 0;
  throwIfAborted(signal);
  if (copiedBytes > LARGE_FILE_BYTES && reportedBytes <= LARGE_FILE_BYTES) await confirmLargeFile(copiedBytes);
  throwIfAborted(signal);
}

async function importCopy(
  context: LibraryContext,
  request: ImportRequest,
  path: StoragePath,
  signal: AbortSignal,
): Promise<ImportResult> {
  const existingDocument =
    request.isFromOtherApp && (await findIdenticalDocument(context, path, request.name.baseName));
  if (existingDocument) return { status: 'existing', document: await retryIfFailed(context, existingDocument, signal) };

  const { identity, fileBytes } = await identifyStoredFile(context.services.fileSystem, path, request.name.fileName);
  if (identity.status === 'rejected') return identity;

  const document = await addDocument(context, path, getDocumentFields(request, identity));
  return { status: 'imported', document: await prepareOrDelete(context, document, { signal, fileBytes }) };
}

/** A file that is sent again gets the attempt that a new import would give it. */
async function retryIfFailed(context: LibraryContext, document: Document, signal: AbortSignal): Promise<Document> {
  if (document.parseStatus !== 'failed') return document;
  await resetFailures(context, document.id);
  await context.pages.prepareDocument(document.id, { signal });
  return getDocument(context.database, document.id);
}

/** A PDF or a .vdx is known by its first bytes, which saves reading up to 100 MB. The others return `fileBytes`. */
async function identifyStoredFile(
  fileSystem: FileSystem,
  path: StoragePath,
  fileName: string,
): Promise<{ identity: FileIdentity; fileBytes?: Uint8Array }> {
  const headIdentity = await identifyFile(fileName, await fileSystem.readRange(path, 0, HEAD_BYTES));
  if (headIdentity.status === 'accepted' && (headIdentity.kind === 'pdf' || headIdentity.kind === 'vdx'))
    return { identity: headIdentity };
  const fileBytes = await fileSystem.readFile(path);
  return { identity: await identifyFile(fileName, fileBytes), fileBytes };
}

function getDocumentFields(
  { name, folderId }: ImportRequest,
  identity: Exclude<FileIdentity, Rejection>,
): NewDocumentFields {
  const { kind } = identity;
  const fields = {
    folderId,
    kind,
    name: name.baseName,
    importedName: name.baseName,
    extension: name.extension || kind,
  };
  if (identity.status === 'accepted') return { ...fields, parseStatus: 'pending' };
  return { ...fields, parseStatus: 'unsupported', parseError: identity.problem, visioVersion: identity.visioVersion };
}

async function prepareOrDelete(
  context: LibraryContext,
  document: Document,
  options: PrepareOptions,
): Promise<Document> {
  const { signal } = options;
  try {
    if (document.parseStatus === 'pending') await context.pages.prepareDocument(document.id, options);
    throwIfAborted(signal);
    return await getDocument(context.database, document.id);
  } catch (error) {
    // The file is stored whole. It stays `pending`, and opening it draws the first page again.
    if (error instanceof EnvironmentError && !signal?.aborted) return document;
    await deleteRowsAndFiles(context, [document.id]);
    throw error;
  }
}
