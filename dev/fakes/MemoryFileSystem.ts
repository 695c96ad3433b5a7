import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import {
  CACHE_DIRECTORY,
  type DirectoryEntry,
  type FileSystem,
  type StoragePath,
} from '../../src/api/device/FileSystem';

export const AMPLE_FREE_BYTES = 20_000_000_000;

const MAX_NAME_BYTES = 255;

function validatePath(path: StoragePath): void {
  for (const segment of path.split('/')) {
    if (segment === '..') throw new Error(`path '${path}' leaves app storage`);
    if (utf8fromStringLoose(segment).length > MAX_NAME_BYTES)
      throw new Error(`ENAMETOOLONG: name too long, open '${path}'`);
  }
}

export interface StoredFile {
  bytes: Uint8Array;
}

/** A file system in memory. A directory exists while it contains a file. */
export class MemoryFileSystem implements FileSystem {
  /** A write of more bytes than this fails as on a full disk. */
  freeBytes: number = AMPLE_FREE_BYTES;

  constructor(readonly filesByPath: Map<StoragePath, StoredFile> = new Map()) {}

  async readFile(path: StoragePath): Promise<Uint8Array> {
    return this.getFile(path).bytes.slice();
  }

  async readRange(path: StoragePath, offset: number, length: number): Promise<Uint8Array> {
    return this.getFile(path).bytes.slice(offset, offset + length);
  }

  async readRangeAsBase64(path: StoragePath, offset: number, length: number): Promise<string> {
    return toBase64(await this.readRange(path, offset, length));
  }

  async readText(path: StoragePath): Promise<string> {
    return utf8toStringLoose(this.getFile(path).bytes);
  }

  async writeFile(path: StoragePath, contents: Uint8Array | string): Promise<void> {
    const bytes = typeof contents === 'string' ? utf8fromStringLoose(contents) : new Uint8Array(contents);
    if (bytes.length > this.freeBytes) throw new Error(`ENOSPC: no space left on device, write '${path}'`);
    await this.storeFile(path, { bytes });
  }

  async copyFile(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void> {
    await this.writeFile(destinationPath, this.getFile(sourcePath).bytes);
  }

  async moveFile(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void> {
    await this.storeFile(destinationPath, this.getFile(sourcePath));
    await this.deleteFile(sourcePath);
  }

  async removePath(path: StoragePath): Promise<void> {
    const filePaths = [...this.filesByPath.keys()].filter(
      filePath => filePath === path || filePath.startsWith(`${path}/`),
    );
    await Promise.all(filePaths.map(filePath => this.deleteFile(filePath)));
  }

  async getFileSize(path: StoragePath): Promise<number | undefined> {
    return this.filesByPath.get(path)?.bytes.length;
  }

  async areFilesEqual(path: StoragePath, otherPath: StoragePath): Promise<boolean> {
    const [bytes, otherBytes] = [this.getFile(path).bytes, this.getFile(otherPath).bytes];
    return bytes.length === otherBytes.length && bytes.every((byte, index) => byte === otherBytes[index]);
  }

  async listDirectory(path: StoragePath): Promise<DirectoryEntry[]> {
    const prefix = path === '' ? '' : `${path}/`;
    const entriesByName = new Map<string, DirectoryEntry>();
    for (const [filePath, { bytes }] of this.filesByPath) {
      if (!filePath.startsWith(prefix)) continue;
      const [name, ...innerSegments] = filePath.slice(prefix.length).split('/');
      const isDirectory = innerSegments.length > 0;
      entriesByName.set(name, { name, isDirectory, sizeBytes: isDirectory ? 0 : bytes.length });
    }
    // On a device, the cache is not inside the storage root.
    if (path === '') entriesByName.delete(CACHE_DIRECTORY);
    return [...entriesByName.values()];
  }

  getFileUri(path: StoragePath): string {
    return `memory:///${path}`;
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  protected async storeFile(path: StoragePath, file: StoredFile): Promise<void> {
    validatePath(path);
    this.filesByPath.set(path, file);
  }

  protected async deleteFile(path: StoragePath): Promise<void> {
    this.filesByPath.delete(path);
  }

  private getFile(path: StoragePath): StoredFile {
    const file = this.filesByPath.get(path);
    if (file === undefined) throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    return file;
  }
}
