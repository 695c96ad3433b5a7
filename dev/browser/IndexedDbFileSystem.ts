import { createStore, del, entries, set } from 'idb-keyval';
import type { StoragePath } from '../../src/api/device/FileSystem';
import { MemoryFileSystem, type StoredFile } from '../fakes/MemoryFileSystem';

const fileStore = createStore('foldout-files', 'files');

/** Keeps the preview's files across reloads. */
class IndexedDbFileSystem extends MemoryFileSystem {
  private readonly objectUrlsByFile = new WeakMap<StoredFile, string>();

  override getFileUri(path: StoragePath): string {
    const file = this.filesByPath.get(path);
    // As on a phone, the URI of a missing file fails only when a view loads it.
    if (file === undefined) return 'data:,';
    const objectUrl = this.objectUrlsByFile.get(file) ?? URL.createObjectURL(new Blob([file.bytes.slice()]));
    this.objectUrlsByFile.set(file, objectUrl);
    return objectUrl;
  }

  protected override async storeFile(path: StoragePath, file: StoredFile): Promise<void> {
    await super.storeFile(path, file);
    await set(path, file, fileStore);
  }

  protected override async deleteFile(path: StoragePath): Promise<void> {
    await super.deleteFile(path);
    await del(path, fileStore);
  }
}

export async function loadIndexedDbFileSystem(): Promise<MemoryFileSystem> {
  return new IndexedDbFileSystem(new Map(await entries<StoragePath, StoredFile>(fileStore)));
}
