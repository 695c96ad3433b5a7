import type { FakeCloudProvider } from '../../dev/cloud/FakeCloudProvider';
import type { CloudProviderId } from '../../src/api/cloud/CloudProvider';
import { getDocument } from '../../src/store/database/documentRepository';
import { writeOutgoingPdf } from '../../src/store/share/outgoingFiles';
import { connectAccount } from '../../src/store/upload/cloudAccounts';
import { addUploadJob } from '../../src/store/upload/uploadJobs';
import type { TestStore } from './libraryData';

export async function linkAccount(store: TestStore, provider: CloudProviderId = 'dropbox') {
  return (await connectAccount(store, provider)).account;
}

/** Queues an export of the PDF `documentId` for /Diagrams, and returns the job's id. */
export async function queuePdfUpload(store: TestStore, documentId: string, accountId: string) {
  const { fileSystem } = store.services;
  const pdf = await getDocument(store.database, documentId);
  const file = await writeOutgoingPdf(fileSystem, pdf, await fileSystem.readFile(pdf.filePath));
  return addUploadJob(store, { documentId, format: 'pdf', file }, { accountId, folderPath: '/Diagrams' });
}

/** Links Dropbox, and runs an upload of the PDF `documentId` that ends in `state`. */
export async function addEndedUpload(store: TestStore, documentId: string, state: 'failed' | 'done') {
  const { dropbox } = store.services.cloudProviders;
  dropbox.isFull = state === 'failed';
  await queuePdfUpload(store, documentId, (await linkAccount(store)).id);
  await store.uploads.waitUntilIdle();
  dropbox.isFull = false;
}

/** Makes uploads stop before `stalledChunkIndex`. It resolves when one has got there. */
export function stallUploads(provider: FakeCloudProvider, stalledChunkIndex: number) {
  return new Promise<void>(resolve => {
    provider.beforeChunk = async chunkIndex => {
      if (chunkIndex < stalledChunkIndex) return;
      resolve();
      await new Promise(() => undefined);
    };
  });
}
