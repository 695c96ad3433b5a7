import type { StoragePath } from './FileSystem';

/** A file that a picker or another app offers. */
export interface ExternalFile {
  /** Null when the provider reports no name. */
  name: string | null;
  /** Null when the provider reports no size. */
  sizeBytes: number | null;
  /** Rejects with `FileTooLargeError` when the contents exceed `maxBytes`, whatever `sizeBytes` says. */
  copyTo(destinationPath: StoragePath, maxBytes: number): Promise<void>;
  /** Removes the temporary copy that the system made for the app, if there is one. */
  release(): Promise<void>;
}

export class FileTooLargeError extends Error {
  override readonly name = 'FileTooLargeError';

  constructor(maxBytes: number) {
    super(`file contents exceed maxBytes ${maxBytes}`);
  }
}

export interface DocumentPicker {
  /** Returns no files when the user cancels. */
  pickFiles(): Promise<ExternalFile[]>;
}

/** Files that arrive through "open in" or a share action of another app. */
export interface IncomingFiles {
  /** Sets the only listener, which also receives the files that arrived earlier. Returns the unsubscribe function. */
  subscribe(listener: (files: ExternalFile[]) => void): () => void;
}
