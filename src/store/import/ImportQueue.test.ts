import { waitFor } from '@testing-library/react-native';
import type { OfferedFile } from '../../../dev/fakes/FakeFileProvider';
import { createTestStore } from '../../../test/support/createTestStore';
import {
  addInterruptedDiagram,
  createDiagramFile,
  createImportRequest,
  importDocument,
  listStoredFileNames,
  listStoredPaths,
  runImport,
  type TestStore,
} from '../../../test/support/libraryData';
import { buildVdx } from '../../../test/builders/vdx/buildVdx';
import { renameDocument } from '../files/nameItems';

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore();
});

function startImport(...files: OfferedFile[]) {
  return store.imports.importFiles(files.map(file => createImportRequest(store, file)));
}

function getStatuses() {
  return store.imports.entries.getState().map(({ state }) => state.status);
}

describe('naming', () => {
  it('numbers a picked file whose name is taken', async () => {
    await startImport(createDiagramFile('Plan.vsdx'), createDiagramFile('plan.vsdx'));

    expect(await listStoredFileNames(store)).toEqual(['Plan.vsdx', 'plan (2).vsdx']);
  });

  it('imports a .vsdm as kind vsdx with its own extension', async () => {
    expect(await importDocument(store, createDiagramFile('Plan.vsdm'))).toMatchObject({
      kind: 'vsdx',
      extension: 'vsdm',
    });
  });

  it('identifies a file without a name by its signature', async () => {
    await startImport({ ...createDiagramFile(), name: null });

    expect(await listStoredFileNames(store)).toEqual(['Untitled.vsdx']);
  });
});

describe('large files', () => {
  it('refuses a file above 100 MB before copying it', async () => {
    const writeSpy = jest.spyOn(store.services.fileSystem, 'writeFile');

    const result = await runImport(store, { ...createDiagramFile(), sizeBytes: 100_000_001 });

    expect(result).toEqual({ status: 'stopped', problem: 'tooLarge' });
    expect(writeSpy).not.toHaveBeenCalled();
  });

  it('refuses a file that turns out to be above 100 MB while copying', async () => {
    const result = await runImport(store, { name: 'Plan.vsdx', bytes: new Uint8Array(100_000_001), sizeBytes: null });

    expect(result).toEqual({ status: 'stopped', problem: 'tooLarge' });
  });

  it.each([20_000_001, 100_000_000])('asks before copying a file of %i bytes', async sizeBytes => {
    startImport({ ...createDiagramFile(), sizeBytes });

    await waitFor(() => expect(getStatuses()).toEqual(['confirming']));
    expect(listStoredPaths(store.services)).toEqual([]);
  });

  it('does not ask for a file of exactly 20 MB', async () => {
    await startImport({ ...createDiagramFile(), sizeBytes: 20_000_000 });

    expect(getStatuses()).toEqual(['imported']);
  });

  it('asks after copying when the size was not known', async () => {
    startImport({ name: 'Plan.vsdx', bytes: new Uint8Array(20_000_001), sizeBytes: null });

    await waitFor(() => expect(getStatuses()).toEqual(['confirming']));
  });
});

describe('storage', () => {
  it('reads the imported file once', async () => {
    const readFileSpy = jest.spyOn(store.services.fileSystem, 'readFile');

    await importDocument(store);

    expect(readFileSpy).toHaveBeenCalledTimes(1);
  });

  it.each([
    [49_999_999, 1000, 'stopped'],
    [50_000_000, 1000, 'imported'],
    [60_000_000, 70_000_000, 'stopped'],
  ])('with %i bytes free, a file of %i bytes is %s', async (freeBytes, sizeBytes, expectedStatus) => {
    store.services.fileSystem.freeBytes = freeBytes;

    await startImport({ ...createDiagramFile(), sizeBytes });

    expect(getStatuses()).toEqual([expectedStatus]);
  });

  it('leaves nothing behind when the disk fills up while the first page is drawn', async () => {
    const { fileSystem } = store.services;
    const writeFile = fileSystem.writeFile.bind(fileSystem);
    jest.spyOn(fileSystem, 'writeFile').mockImplementationOnce(writeFile).mockRejectedValue(new Error('ENOSPC'));

    expect(await runImport(store, createDiagramFile())).toEqual({ status: 'stopped', problem: 'notEnoughStorage' });
    expect(listStoredPaths(store.services)).toEqual([]);
  });
});

describe('canceling', () => {
  /** Cancels while the second of three files is being read. */
  async function cancelSecondImport() {
    const prepareDocument = store.pages.prepareDocument.bind(store.pages);
    jest
      .spyOn(store.pages, 'prepareDocument')
      .mockImplementationOnce(prepareDocument)
      .mockImplementationOnce((...parameters) => {
        store.imports.clearEntries();
        return prepareDocument(...parameters);
      });
    await startImport(
      createDiagramFile('First.vsdx'),
      createDiagramFile('Second.vsdx'),
      createDiagramFile('Third.vsdx'),
    );
  }

  it('keeps only the documents that were completely imported', async () => {
    await cancelSecondImport();

    expect(await listStoredFileNames(store)).toEqual(['First.vsdx']);
    expect(listStoredPaths(store.services).filter(path => !path.startsWith('cache/'))).toHaveLength(1);
  });

  it("releases the system's copy of every file", async () => {
    await cancelSecondImport();

    expect(store.services.documentPicker.releasedFiles).toHaveLength(3);
  });
});

describe('a file from another app', () => {
  const attachment = { name: 'Plan.vdx', bytes: buildVdx({ pages: [{ name: 'Revision A' }] }) };
  const revisedAttachment = { name: 'Plan.vdx', bytes: buildVdx({ pages: [{ name: 'Revision B' }] }) };
  const openFromOtherApp = (file: OfferedFile) => runImport(store, file, { isFromOtherApp: true });

  it('finds the document with the same name and bytes', async () => {
    const { id } = await importDocument(store, attachment);

    expect(await openFromOtherApp(attachment)).toMatchObject({ status: 'existing', document: { id } });
  });

  it('finds that document after it was renamed', async () => {
    const { id } = await importDocument(store, attachment);
    await renameDocument(store, id, 'Level 2');

    expect(await openFromOtherApp(attachment)).toMatchObject({ status: 'existing', document: { id } });
  });

  it('draws that document again when it had failed', async () => {
    const file = createDiagramFile();
    const { id } = await addInterruptedDiagram(store, file, 'open');

    expect(await openFromOtherApp(file)).toMatchObject({ status: 'existing', document: { id, parseStatus: 'ok' } });
  });

  it('becomes a new document when its bytes differ at the same size', async () => {
    await importDocument(store, attachment);

    expect(await openFromOtherApp(revisedAttachment)).toMatchObject({
      status: 'imported',
      document: { name: 'Plan (2)' },
    });
  });

  it('becomes a new document when its name differs', async () => {
    await importDocument(store, attachment);

    expect(await openFromOtherApp({ ...attachment, name: 'Permit.vdx' })).toMatchObject({ status: 'imported' });
  });
});

it('adds files that arrive during an import to its results', async () => {
  startImport(createDiagramFile('First.vsdx'));

  await startImport(createDiagramFile('Second.vsdx'));

  expect(getStatuses()).toEqual(['imported', 'imported']);
});
