import { nanoid } from 'nanoid';
import type { OfferedFile } from '../../dev/fakes/FakeFileProvider';
import { createAppStore, type AppStore } from '../../src/store/AppStore';
import { getDocument, getFileName, selectDocuments } from '../../src/store/database/documentRepository';
import { buildInsert } from '../../src/store/database/rowStatements';
import type { ImportRequest } from '../../src/store/import/importFile';
import { parseImportName } from '../../src/store/import/importName';
import { addDocument, type NewDocumentFields } from '../../src/store/storage/addDocument';
import { createTemporaryPath, getDocumentDirectory } from '../../src/store/storage/paths';
import { buildVsdx } from '../builders/vsdx/buildVsdx';
import { createRectangle } from '../builders/vsdx/diagramSpec';
import { createTestServices, type TestServices } from './createTestServices';

export type TestStore = AppStore & { services: TestServices };

/** Returns a device for `renderApp`, with the library that `fillLibrary` has made. */
export async function createServicesWithLibrary(fillLibrary: (store: TestStore) => Promise<unknown>) {
  const services = createTestServices();
  const store = await createAppStore(services);
  await fillLibrary({ ...store, services });
  await store.dispose();
  return services;
}

/** Returns a .vsdx with one page for each of `pageTexts`. */
export function createDiagramFile(name = 'Plan.vsdx', pageTexts = ['Pump']): OfferedFile {
  return { name, bytes: buildVsdx({ pages: pageTexts.map(text => ({ shapes: [createRectangle({ text })] })) }) };
}

export async function createPdfFile(name = 'Plan.pdf', pageCount = 1): Promise<OfferedFile> {
  const { PDFDocument } = await import('pdf-lib');
  const pdf = await PDFDocument.create();
  while (pdf.getPageCount() < pageCount) pdf.addPage();
  return { name, bytes: await pdf.save() };
}

export function createImportRequest(
  store: TestStore,
  file: OfferedFile,
  options: Partial<ImportRequest> = {},
): ImportRequest {
  return {
    file: store.services.documentPicker.createExternalFile(file),
    name: parseImportName(file.name, 'Untitled'),
    folderId: null,
    ...options,
  };
}

/** Runs the real import, waits until every page is drawn, and returns the import's result. */
export async function runImport(store: TestStore, file: OfferedFile, options?: Partial<ImportRequest>) {
  await store.imports.importFiles([createImportRequest(store, file, options)]);
  await store.pages.waitUntilIdle();
  return store.imports.entries.getState()[0].state;
}

/** Like `runImport`, but returns the document with its final status. */
export async function importDocument(store: TestStore, file = createDiagramFile(), folderId: string | null = null) {
  const result = await runImport(store, file, { folderId });
  if (!('document' in result)) throw new Error(`import of ${file.name} ended as ${JSON.stringify(result)}`);
  return getDocument(store.database, result.document.id);
}

/** Adds a blank PDF, "Plan.pdf" by default, the way a conversion does. */
export async function addPdfDocument(store: AppStore, fields: Partial<NewDocumentFields> = {}) {
  const temporaryPath = createTemporaryPath();
  await store.services.fileSystem.writeFile(
    temporaryPath,
    (await createPdfFile(undefined, fields.pageCount ?? 1)).bytes,
  );
  return addDocument(store, temporaryPath, {
    folderId: null,
    name: 'Plan',
    kind: 'pdf',
    parseStatus: 'ok',
    pageCount: 1,
    ...fields,
  });
}

/** Adds an image annotation with its file. Returns the file's path relative to the document's directory. */
export async function addImageAnnotationRow({ database, services }: AppStore, documentId: string) {
  const id = nanoid();
  const imagePath = `images/${id}.jpg`;
  const now = new Date().toISOString();
  const appearance = { page: 1, rect: '{"x":10,"y":10,"w":80,"h":60}', color: '#E5322D', strokeWidth: 1, opacity: 1 };
  await services.fileSystem.writeFile(`${getDocumentDirectory(documentId)}/${imagePath}`, 'photo');
  await database.runTransaction([
    buildInsert('annotations', {
      id,
      documentId,
      type: 'image',
      imagePath,
      ...appearance,
      createdAt: now,
      updatedAt: now,
    }),
  ]);
  return imagePath;
}

export async function listStoredFileNames({ database }: AppStore) {
  return (await selectDocuments(database, 'true')).map(getFileName).sort();
}

export function listStoredPaths({ fileSystem }: TestServices) {
  return [...fileSystem.filesByPath.keys()];
}

/** Records that the app has ended `crashCount` times during an engine step. */
export function recordCrashes({ database }: AppStore, documentId: string, stepName: string, crashCount: number) {
  return database.execute('INSERT INTO unfinished_engine_steps VALUES (?, ?, ?)', [documentId, stepName, crashCount]);
}

/** Adds an intact .vsdx whose step `stepName` has failed, because the app ended twice during it. */
export async function addInterruptedDiagram(store: AppStore, { name, bytes }: OfferedFile, stepName: string) {
  const temporaryPath = createTemporaryPath();
  await store.services.fileSystem.writeFile(temporaryPath, bytes);
  const { baseName } = parseImportName(name, 'Untitled');
  const { id } = await addDocument(store, temporaryPath, {
    folderId: null,
    name: baseName,
    kind: 'vsdx',
    parseStatus: 'pending',
  });
  await recordCrashes(store, id, stepName, 2);
  await store.pages.prepareDocument(id);
  await store.pages.waitUntilIdle();
  return getDocument(store.database, id);
}
