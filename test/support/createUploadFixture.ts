import { listAccounts } from '../../src/store/database/cloudAccountRepository';
import { listJobs } from '../../src/store/database/uploadJobRepository';
import { createTestStore } from './createTestStore';
import { addPdfDocument, listStoredPaths } from './libraryData';
import { linkAccount, queuePdfUpload, stallUploads } from './uploadData';

/** Returns a store with "Plan.pdf" and a linked Dropbox. Its readers wait until the queue is idle. */
export async function createUploadFixture() {
  const store = await createTestStore();
  const { services } = store;
  const fixture = {
    store,
    services,
    dropbox: services.cloudProviders.dropbox,
    pdf: await addPdfDocument(store),
    account: await linkAccount(store),

    queueUpload: () => queuePdfUpload(fixture.store, fixture.pdf.id, fixture.account.id),
    listExports: () => listStoredPaths(services).filter(path => path.startsWith('uploads/')),

    /** Queues an upload, and returns its id once it has stalled after three chunks. Later attempts do not stall. */
    async startStalledUpload() {
      const [jobId] = await Promise.all([fixture.queueUpload(), stallUploads(fixture.dropbox, 3)]);
      fixture.dropbox.beforeChunk = undefined;
      return jobId;
    },

    async readJobs() {
      await fixture.store.uploads.waitUntilIdle();
      return listJobs(fixture.store.database);
    },

    async readAccounts() {
      await fixture.store.uploads.waitUntilIdle();
      return listAccounts(fixture.store.database);
    },

    /** Closes the database first, so that the old store records nothing more, like a killed process. */
    async restartStore() {
      await fixture.store.database.close();
      await fixture.store.dispose();
      fixture.store = await createTestStore(services);
    },
  };
  return fixture;
}

export type UploadFixture = Awaited<ReturnType<typeof createUploadFixture>>;
