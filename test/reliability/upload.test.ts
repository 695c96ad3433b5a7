import { listAccounts } from '../../src/store/database/cloudAccountRepository';
import { selectDocuments } from '../../src/store/database/documentRepository';
import { listJobs } from '../../src/store/database/uploadJobRepository';
import { addPdfDocument, createServicesWithLibrary, type TestStore } from '../support/libraryData';
import { findLibraryViolations } from '../support/libraryViolations';
import { linkAccount, queuePdfUpload } from '../support/uploadData';
import { createAppProcess, FAULT_TYPES, injectFaultAtEachWrite, restartApp } from './injectFault';

async function getOnlyPdf({ database }: TestStore) {
  return (await selectDocuments(database, 'true'))[0];
}

it.each(FAULT_TYPES)('after %s at any write and a restart, a queued file arrives once and whole', async faultType => {
  let isQueued: boolean;

  await injectFaultAtEachWrite(faultType, {
    createServices() {
      isQueued = false;
      return createServicesWithLibrary(store => Promise.all([addPdfDocument(store), linkAccount(store)]));
    },
    runProcess: createAppProcess(async store => {
      const [account] = await listAccounts(store.database);
      await queuePdfUpload(store, (await getOnlyPdf(store)).id, account.id);
      isQueued = true;
      await store.uploads.waitUntilIdle();
    }),
    async checkDevice(services) {
      const store = await restartApp(services);

      const pdfBytes = await services.fileSystem.readFile((await getOnlyPdf(store)).filePath);
      expect([...services.cloudProviders.dropbox.filesByPath]).toEqual(
        isQueued ? [['/Diagrams/Plan.pdf', pdfBytes]] : [],
      );
      expect(await listJobs(store.database)).toMatchObject(isQueued ? [{ state: 'done' }] : []);
      expect(await findLibraryViolations(store)).toEqual([]);
    },
  });
});
