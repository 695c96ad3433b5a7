import { convertDiagramToDocument } from '../../src/store/convert/convertDiagram';
import { selectDocuments } from '../../src/store/database/documentRepository';
import { deleteItems } from '../../src/store/files/deleteItems';
import { duplicateDocument } from '../../src/store/files/duplicateDocument';
import { getItemName, listFolder } from '../../src/store/files/folderListing';
import {
  addImageAnnotationRow,
  addPdfDocument,
  createDiagramFile,
  createServicesWithLibrary,
  importDocument,
  runImport,
  type TestStore,
} from '../support/libraryData';
import { findLibraryViolations } from '../support/libraryViolations';
import { createAppProcess, FAULT_TYPES, injectFaultAtEachWrite, restartApp } from './injectFault';

const INITIAL_STATE = ['Floor.vsdx ok 0', 'Plan.pdf ok 1'];

async function fillLibrary(store: TestStore) {
  await importDocument(store, createDiagramFile('Floor.vsdx'));
  await addImageAnnotationRow(store, (await addPdfDocument(store)).id);
}

async function getDocumentOfKind({ database }: TestStore, kind: 'pdf' | 'vsdx') {
  return (await selectDocuments(database, 'kind = ?', [kind]))[0];
}

/** Returns the name, status and annotation count of each document. */
async function readLibraryState({ database }: TestStore) {
  const { documents } = await listFolder(database, null, 'name');
  return documents
    .map(document => `${getItemName(document)} ${document.parseStatus} ${document.annotationCount}`)
    .sort();
}

const OPERATIONS = [
  {
    name: 'an import',
    runOperation: (store: TestStore) => runImport(store, createDiagramFile('Racks.vsdx', ['Rack 1', 'Rack 2'])),
    finalState: [...INITIAL_STATE, 'Racks.vsdx ok 0'],
  },
  {
    name: 'a conversion',
    runOperation: async (store: TestStore) =>
      convertDiagramToDocument(store, await getDocumentOfKind(store, 'vsdx'), { failedPageText: 'Failed' }),
    finalState: ['Floor.pdf ok 0', ...INITIAL_STATE],
  },
  {
    name: 'a duplication',
    runOperation: async (store: TestStore) => duplicateDocument(store, (await getDocumentOfKind(store, 'pdf')).id),
    finalState: ['Floor.vsdx ok 0', 'Plan (2).pdf ok 1', 'Plan.pdf ok 1'],
  },
  {
    name: 'a deletion',
    runOperation: async (store: TestStore) => deleteItems(store, [(await getDocumentOfKind(store, 'pdf')).id]),
    finalState: ['Floor.vsdx ok 0'],
  },
];

describe.each(FAULT_TYPES)('after %s at any write and a restart', faultType => {
  it.each(OPERATIONS)('$name has happened completely or not at all', async ({ runOperation, finalState }) => {
    await injectFaultAtEachWrite(faultType, {
      createServices: () => createServicesWithLibrary(fillLibrary),
      runProcess: createAppProcess(runOperation),
      async checkDevice(services, isInterrupted) {
        const store = await restartApp(services);

        const allowedStates = isInterrupted ? [INITIAL_STATE, finalState] : [finalState];
        expect(allowedStates).toContainEqual(await readLibraryState(store));
        expect(await findLibraryViolations(store)).toEqual([]);
      },
    });
  });
});
