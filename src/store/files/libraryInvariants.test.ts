import fc from 'fast-check';
import { createTestStore } from '../../../test/support/createTestStore';
import {
  addImageAnnotationRow,
  addPdfDocument,
  createDiagramFile,
  importDocument,
  type TestStore,
} from '../../../test/support/libraryData';
import { findLibraryViolations } from '../../../test/support/libraryViolations';
import { InvalidNameError } from '../../utils/names/itemName';
import { deleteItems } from './deleteItems';
import { duplicateDocument } from './duplicateDocument';
import { FolderCycleError, moveItems } from './moveItems';
import { createFolder } from './nameItems';

const OPERATION_TYPES = ['createFolder', 'importDiagram', 'addAnnotatedPdf', 'move', 'duplicate', 'delete'] as const;

/** The numbers select among the folders and documents that exist when the operation runs. */
interface Operation {
  type: (typeof OPERATION_TYPES)[number];
  name: string;
  folderNumber: number;
  itemNumbers: number[];
}

const operationArbitrary = fc.record<Operation>({
  type: fc.constantFrom('createFolder', ...OPERATION_TYPES),
  name: fc.constantFrom('Plan', 'plan', 'Plan (2)', 'Permits', 'Site A'),
  folderNumber: fc.nat(),
  itemNumbers: fc.array(fc.nat(), { minLength: 1, maxLength: 2 }),
});

async function applyOperation(store: TestStore, { type, name, folderNumber, itemNumbers }: Operation) {
  // Sorted by creation, because ids are random and the same seed must select the same items.
  const selectIds = async (tableName: string) =>
    (await store.database.execute<{ id: string }>(`SELECT id FROM ${tableName} ORDER BY rowid`)).map(({ id }) => id);
  const [folderIds, documentIds] = [await selectIds('folders'), await selectIds('documents')];
  const allIds = [...folderIds, ...documentIds];
  const folderId = folderIds.at(folderNumber % (folderIds.length + 1)) ?? null;
  const documentId = documentIds.at(itemNumbers[0] % documentIds.length);
  const itemIds = itemNumbers.flatMap(itemNumber => allIds.at(itemNumber % allIds.length) ?? []);
  switch (type) {
    case 'createFolder':
      return createFolder(store, folderId, name);
    case 'importDiagram':
      return importDocument(store, createDiagramFile(`${name}.vsdx`, ['']), folderId);
    case 'addAnnotatedPdf':
      return addImageAnnotationRow(
        store,
        (await addPdfDocument(store, { name, folderId, sourceDocumentId: documentId ?? null })).id,
      );
    case 'move':
      return moveItems(store, itemIds, folderId);
    case 'duplicate':
      return documentId && duplicateDocument(store, documentId);
    case 'delete':
      return deleteItems(store, itemIds);
  }
}

function ignoreRefusal(error: unknown) {
  if (!(error instanceof InvalidNameError || error instanceof FolderCycleError)) throw error;
}

it('has no orphaned row, orphaned file or folder cycle after any sequence of operations', async () => {
  const property = fc.asyncProperty(fc.array(operationArbitrary, { maxLength: 50, size: 'max' }), async operations => {
    const store = await createTestStore();

    for (const operation of operations) await applyOperation(store, operation).catch(ignoreRefusal);
    await store.pages.resumePendingDocuments();

    expect(await findLibraryViolations(store)).toEqual([]);
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
