import {
  FileTooLargeError,
  type DocumentPicker,
  type ExternalFile,
  type IncomingFiles,
} from '../../src/api/device/ExternalFile';
import type { FileSystem } from '../../src/api/device/FileSystem';

export interface OfferedFile {
  name: string | null;
  bytes: Uint8Array;
  /** The size that the provider reports, where it differs from the length of `bytes`. */
  sizeBytes?: number | null;
}

/** Stands in for the document picker and for the apps that open a file in Foldout. */
export class FakeFileProvider implements DocumentPicker, IncomingFiles {
  /** What the user chooses the next time the picker opens. */
  nextPickedFiles: OfferedFile[] = [];
  readonly releasedFiles: OfferedFile[] = [];
  private readonly undeliveredFiles: ExternalFile[] = [];
  private listener?: (files: ExternalFile[]) => void;

  constructor(private readonly fileSystem: FileSystem) {}

  async pickFiles(): Promise<ExternalFile[]> {
    const files = this.nextPickedFiles.map(file => this.createExternalFile(file));
    this.nextPickedFiles = [];
    return files;
  }

  subscribe(listener: (files: ExternalFile[]) => void): () => void {
    this.listener = listener;
    if (this.undeliveredFiles.length > 0) listener(this.undeliveredFiles.splice(0));
    return () => {
      this.listener = undefined;
    };
  }

  /** Opens `offeredFiles` in the app, as another app would. Before the app starts, this is a cold start. */
  sendFiles(offeredFiles: OfferedFile[]): void {
    const files = offeredFiles.map(file => this.createExternalFile(file));
    if (this.listener) this.listener(files);
    else this.undeliveredFiles.push(...files);
  }

  createExternalFile(file: OfferedFile): ExternalFile {
    let isReleased = false;
    return {
      name: file.name,
      sizeBytes: file.sizeBytes === undefined ? file.bytes.length : file.sizeBytes,
      copyTo: async (destinationPath, maxBytes) => {
        if (isReleased) throw new Error(`file ${file.name} was released before copyTo`);
        if (file.bytes.length > maxBytes) throw new FileTooLargeError(maxBytes);
        await this.fileSystem.writeFile(destinationPath, file.bytes);
      },
      release: async () => {
        isReleased = true;
        this.releasedFiles.push(file);
      },
    };
  }
}
