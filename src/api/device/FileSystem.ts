/**
 * A path relative to app storage, with `/` separators. Paths below `cache/` are in the system's cache directory, which
 * the system may empty at any time.
 */
export type StoragePath = string;

export const CACHE_DIRECTORY: StoragePath = 'cache';

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
}

/** Every write creates missing parent directories and replaces an existing file. */
export interface FileSystem {
  readFile(path: StoragePath): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(path: StoragePath, offset: number, length: number): Promise<Uint8Array>;
  /** For bytes that go on to native code, which saves decoding and encoding them. */
  readRangeAsBase64(path: StoragePath, offset: number, length: number): Promise<string>;
  readText(path: StoragePath): Promise<string>;
  /** A string is written as UTF-8. */
  writeFile(path: StoragePath, contents: Uint8Array | string): Promise<void>;
  copyFile(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void>;
  /** Replaces the destination atomically, unlike the other writes. */
  moveFile(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is no error. */
  removePath(path: StoragePath): Promise<void>;
  /** Returns undefined when the file does not exist. */
  getFileSize(path: StoragePath): Promise<number | undefined>;
  /** Compares two files without reading them into JavaScript. */
  areFilesEqual(path: StoragePath, otherPath: StoragePath): Promise<boolean>;
  /** Returns no entries when the directory does not exist. */
  listDirectory(path: StoragePath): Promise<DirectoryEntry[]>;
  /** Returns a URI that native views can load. It changes between launches, so it is never stored. */
  getFileUri(path: StoragePath): string;
  getFreeBytes(): Promise<number>;
}
