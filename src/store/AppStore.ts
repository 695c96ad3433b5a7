import type { AppServices } from '../api/AppServices';
import { AnnotationStore } from './annotations/AnnotationStore';
import { createStoreContext } from './createStoreContext';
import { ImportQueue } from './import/ImportQueue';
import { PageStore } from './pages/PageStore';
import { removeExpiredOutgoingFiles } from './share/outgoingFiles';
import { removeOrphanedFiles } from './storage/orphanedFiles';
import type { StoreContext } from './StoreContext';
import { ThumbnailStore } from './thumbnails/ThumbnailStore';
import { UploadQueue } from './upload/UploadQueue';

/** The context plus the workflows that hold state and outlive a screen. */
export interface AppStore extends StoreContext {
  pages: PageStore;
  annotations: AnnotationStore;
  imports: ImportQueue;
  thumbnails: ThumbnailStore;
  uploads: UploadQueue;
  /** Stops background work and closes the database. */
  dispose(): Promise<void>;
}

/** Opens the user's data, cleans up after an interrupted run and resumes unfinished work. */
export async function createAppStore(services: AppServices): Promise<AppStore> {
  const context = await createStoreContext(services);
  await removeOrphanedFiles(context);
  removeExpiredOutgoingFiles(services.fileSystem);
  const annotations = new AnnotationStore(context);
  const pages = new PageStore(context);
  pages.resumePendingDocuments();
  const uploads = new UploadQueue(context);
  uploads.resumeJobs();
  return {
    ...context,
    pages,
    annotations,
    imports: new ImportQueue({ ...context, pages }),
    thumbnails: new ThumbnailStore({ ...context, pages }),
    uploads,
    async dispose(): Promise<void> {
      await annotations.dispose();
      await uploads.dispose();
      await pages.dispose();
      context.queryClient.clear();
      await context.database.close();
    },
  };
}
