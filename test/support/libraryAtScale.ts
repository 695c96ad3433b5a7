import type { AppStore } from '../../src/store/AppStore';
import { buildDocumentInsert } from '../../src/store/database/documentRepository';
import { buildFolderInsert } from '../../src/store/database/folderRepository';
import { addPdfDocument } from './libraryData';

/** Adds 5,000 documents in the folders "Site 1" to "Site 200", whose ids are their names. 3,000 are in "Site 1". */
export async function fillLargeLibrary(store: AppStore) {
  const template = await addPdfDocument(store);
  const { createdAt, updatedAt } = template;
  const folderNames = Array.from({ length: 200 }, (_, index) => `Site ${index + 1}`);
  const documents = Array.from({ length: 5000 }, (_, index) => ({
    ...template,
    id: `document-${index}`,
    name: `Drawing ${index + 1}`,
    folderId: folderNames[index < 3000 ? 0 : 1 + (index % 199)],
  }));
  await store.database.runTransaction([
    ...folderNames.map(name => buildFolderInsert({ id: name, name, parentId: null, createdAt, updatedAt })).reverse(),
    ...documents.map(buildDocumentInsert),
  ]);
}
