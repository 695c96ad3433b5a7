import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { Platform } from 'react-native';
import { getFreeDiskStorage } from 'react-native-device-info';
import * as RNFS from 'react-native-fs';
import { getFileUri, prepareDestination, resolveAbsolutePath } from './devicePaths';
import type { FileSystem, StoragePath } from './FileSystem';

// Bytes cross to native code as base64. Chunks bound the size of that string and the time to convert it.
const CHUNK_BYTES = 1024 * 1024;

export const deviceFileSystem: FileSystem = {
  readFile: path => readRange(path, 0, Infinity),
  readRange,
  readText: async path => utf8toStringLoose(await readRange(path, 0, Infinity)),

  async writeFile(path, contents) {
    const bytes = typeof contents === 'string' ? utf8fromStringLoose(contents) : contents;
    const absolutePath = await prepareDestination(path);
    await RNFS.writeFile(absolutePath, toBase64(bytes.subarray(0, CHUNK_BYTES)), 'base64');
    for (let offset = CHUNK_BYTES; offset < bytes.length; offset += CHUNK_BYTES) {
      await RNFS.appendFile(absolutePath, toBase64(bytes.subarray(offset, offset + CHUNK_BYTES)), 'base64');
    }
  },

  copyFile: async (sourcePath, destinationPath) => copyIntoStorage(resolveAbsolutePath(sourcePath), destinationPath),

  async moveFile(sourcePath, destinationPath) {
    await RNFS.moveFile(resolveAbsolutePath(sourcePath), await prepareDestination(destinationPath));
  },

  removePath: path => runIfPathExists(path, RNFS.unlink),
  getFileSize: async path => (await runIfPathExists(path, RNFS.stat))?.size,

  async listDirectory(path) {
    const items = (await runIfPathExists(path, RNFS.readDir)) ?? [];
    return items.map(item => ({
      name: item.name,
      isDirectory: item.isDirectory(),
      sizeBytes: item.isDirectory() ? 0 : item.size,
    }));
  },

  getFileUri,

  async getFreeBytes() {
    // On iOS, getFSInfo omits purgeable space. On Android, getFreeDiskStorage adds the system partition.
    return Platform.OS === 'ios' ? getFreeDiskStorage('important') : (await RNFS.getFSInfo()).freeSpace;
  },
};

export async function copyIntoStorage(absoluteSourcePath: string, destinationPath: StoragePath): Promise<void> {
  // On iOS, copyFile fails when the destination exists.
  await deviceFileSystem.removePath(destinationPath);
  await RNFS.copyFile(absoluteSourcePath, await prepareDestination(destinationPath));
}

async function readRange(path: StoragePath, offset: number, length: number): Promise<Uint8Array> {
  const absolutePath = resolveAbsolutePath(path);
  const { size } = await RNFS.stat(absolutePath);
  // A read at the end of the file fails on Android, and a read of length 0 returns the rest of the file on iOS.
  const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
  for (let position = 0; position < bytes.length; position += CHUNK_BYTES) {
    const chunkLength = Math.min(CHUNK_BYTES, bytes.length - position);
    bytes.set(fromBase64(await RNFS.read(absolutePath, chunkLength, offset + position, 'base64')), position);
  }
  return bytes;
}

/** The error code for a missing path differs by method and platform, so a failure is followed by a check. */
async function runIfPathExists<Result>(
  path: StoragePath,
  operation: (absolutePath: string) => Promise<Result>,
): Promise<Result | undefined> {
  const absolutePath = resolveAbsolutePath(path);
  try {
    return await operation(absolutePath);
  } catch (error) {
    if (await RNFS.exists(absolutePath)) throw error;
    return undefined;
  }
}
