import { selectDocuments } from '../../src/store/database/documentRepository';
import { deleteItems } from '../../src/store/files/deleteItems';
import { duplicateDocument } from '../../src/store/files/duplicateDocument';
import { getItemName, listFolder } from '../../src/store/files/folderListing';
import { createTestStore } from '../support/createTestStore';
import {
  addImageAnnotationRow,
  addPdfDocument,
  createDiagramFile,
  createServicesWithLibrary,
  runImport,
  type TestStore,
} from '../support/libraryData';
import { findLibraryViolations } from '../support/libraryViolations';
import { FAULT_TYPES, runWithFault } from './injectFault';

const INITIAL_STATE = ['Plan.pdf ok 1'];

async function getOnlyDocumentId({ database }: TestStore) {
  const [{ id }] = await selectDocuments(database, 'true');
  return id;
}

/** Returns the name, status and annotation count of each document. */
async function readLibraryState({ database }: TestStore) {
  const { documents } = await listFolder(database, null, 'name');
  return documents.map(document => `${getItemName(document)} ${document.parseStatus} ${document.annotationCount}`);
}

const OPERATIONS = [
  {
    name: 'an import',
    runOperation: (store: TestStore) => runImport(store, createDiagramFile('Racks.vsdx', ['Rack 1', 'Rack 2'])),
    finalState: [...INITIAL_STATE, 'Racks.vsdx ok 0'],
  },
  {
    name: 'a duplication',
    runOperation: async (store: TestStore) => duplicateDocument(store, await getOnlyDocumentId(store)),
    finalState: [...INITIAL_STATE, 'Plan (2).pdf ok 1'],
  },
  {
    name: 'a deletion',
    runOperation: async (store: TestStore) => deleteItems(store, [await getOnlyDocumentId(store)]),
    finalState: [],
  },
];

describe.each(FAULT_TYPES)('after %s at any write and a restart', type => {
  it.each(OPERATIONS)('$name has happened completely or not at all', async ({ runOperation, finalState }) => {
    let isFaultReached = true;
    for (let writeIndex = 0; isFaultReached; writeIndex++) {
      const services = await createServicesWithLibrary(async store =>
        addImageAnnotationRow(store, (await addPdfDocument(store)).id),
      );

      isFaultReached = await runWithFault(services, { type, writeIndex }, runOperation);
      const restartedStore = await createTestStore(services);
      await restartedStore.pages.resumePendingDocuments();
      await restartedStore.pages.waitUntilIdle();

      const allowedStates = isFaultReached ? [INITIAL_STATE, finalState] : [finalState];
      expect(allowedStates).toContainEqual(await readLibraryState(restartedStore));
      expect(await findLibraryViolations(restartedStore)).toEqual([]);
    }
  });
});
