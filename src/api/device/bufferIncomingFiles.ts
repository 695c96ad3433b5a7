import type { ExternalFile, IncomingFiles } from './ExternalFile';

export type FilesListener = (files: ExternalFile[]) => void;

/** Calls `watchFiles` at once, and keeps the files that it reports while nobody is subscribed. */
export function bufferIncomingFiles(watchFiles: (onFiles: FilesListener) => void): IncomingFiles {
  const pendingFiles: ExternalFile[] = [];
  let activeListener: FilesListener | undefined;

  function deliverPendingFiles(): void {
    if (activeListener && pendingFiles.length > 0) activeListener(pendingFiles.splice(0));
  }

  watchFiles(files => {
    pendingFiles.push(...files);
    deliverPendingFiles();
  });

  return {
    subscribe(listener) {
      activeListener = listener;
      deliverPendingFiles();
      return () => {
        if (activeListener === listener) activeListener = undefined;
      };
    },
  };
}
