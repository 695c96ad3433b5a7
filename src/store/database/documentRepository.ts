import type { StoragePath } from '../../api/device/FileSystem';
import type { SqlDatabase, SqlStatement, SqlValue } from '../../api/device/SqlDatabase';
import type { FileProblem } from '../../utils/visio/fileProblem';
import type { FileKind } from '../../utils/visio/identifyFile';
import { deriveNameFields } from './nameColumns';
import { buildInsert, buildSelectList, buildUpdate } from './rowStatements';

export type ParseStatus = 'pending' | 'ok' | 'partial' | 'unsupported' | 'failed';

export interface Document {
  id: string;
  /** Null in the root folder. */
  folderId: string | null;
  /** Without the extension. */
  name: string;
  /** Lower case, without the dot. It differs from `kind` for .vsdm and .vstx. */
  extension: string;
  /** The name that the file had outside the app, without the extension. Null for a file that the app made. */
  importedName: string | null;
  kind: FileKind;
  filePath: StoragePath;
  sizeBytes: number;
  pageCount: number | null;
  /** The diagram that a PDF was converted from, while that diagram exists. */
  sourceDocumentId: string | null;
  parseStatus: ParseStatus;
  parseError: FileProblem | null;
  visioVersion: string | null;
  /** The last thumbnail that was made. It is in the cache, so the file may be gone. */
  thumbnailPath: StoragePath | null;
  thumbnailAspectRatio: number | null;
  createdAt: string;
  /** When the contents or annotations last changed. Renaming and moving leave it as it is. */
  updatedAt: string;
}

export type DocumentChanges = Partial<Omit<Document, 'id'>>;

export const DOCUMENT_SELECT_LIST = buildSelectList('documents', [
  'id',
  'folderId',
  'name',
  'extension',
  'importedName',
  'kind',
  'filePath',
  'sizeBytes',
  'pageCount',
  'sourceDocumentId',
  'parseStatus',
  'parseError',
  'visioVersion',
  'thumbnailPath',
  'thumbnailAspectRatio',
  'createdAt',
  'updatedAt',
] satisfies (keyof Document)[]);

export function getFileName({ name, extension }: Pick<Document, 'name' | 'extension'>): string {
  return `${name}.${extension}`;
}

export function canOpenDocument({ parseStatus }: Document): boolean {
  return parseStatus !== 'unsupported' && parseStatus !== 'failed';
}

/** Returns the documents that match the SQL `condition`, the most recently updated first. */
export function selectDocuments(
  database: SqlDatabase,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<Document[]> {
  return database.execute<Document>(
    `SELECT ${DOCUMENT_SELECT_LIST} FROM documents WHERE ${condition} ORDER BY updated_at DESC, rowid DESC`,
    parameters,
  );
}

export async function findDocument(database: SqlDatabase, documentId: string): Promise<Document | undefined> {
  const [document] = await selectDocuments(database, 'id = ?', [documentId]);
  return document;
}

export async function getDocument(database: SqlDatabase, documentId: string): Promise<Document> {
  const document = await findDocument(database, documentId);
  if (document === undefined) throw new Error(`documentId ${documentId} does not exist`);
  return document;
}

export function buildDocumentInsert(document: Document): SqlStatement {
  return buildInsert('documents', { ...document, ...deriveNameFields(document.name) });
}

export function buildDocumentUpdate(documentId: string, changes: DocumentChanges): SqlStatement {
  return buildUpdate('documents', documentId, { ...changes, ...deriveNameFields(changes.name) });
}

export function updateDocument(database: SqlDatabase, documentId: string, changes: DocumentChanges): Promise<void> {
  return database.runTransaction([buildDocumentUpdate(documentId, changes)]);
}

/** A name is unique among the documents of one kind in one folder. */
export async function listDocumentNameKeys(
  database: SqlDatabase,
  folderId: string | null,
  kind: FileKind,
): Promise<Set<string>> {
  const rows = await database.execute<{ name_key: string }>(
    'SELECT name_key FROM documents WHERE folder_id IS ? AND kind = ?',
    [folderId, kind],
  );
  return new Set(rows.map(row => row.name_key));
}
