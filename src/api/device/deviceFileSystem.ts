import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { getFreeDiskStorage } from 'react-native-device-info';
import * as RNFS from 'react-native-fs';
import { getErrorMessage } from '../../utils/errors';
import { getFileUri, prepareDestination, resolveAbsolutePath } from './devicePaths';
import type { FileSystem, StoragePath } from './FileSystem';

// Bytes cross to native code as base64. Chunks bound the size of that string and the time to convert it.
const CHUNK_BYTES = 1024 * 1024;
/** A write that fails with less than this free has failed for lack of space. */
const FULL_DISK_FREE_BYTES = 50_000_000;

export const deviceFileSystem: FileSystem = {
  readFile: path => readRange(path, 0, Infinity),
  readRange,

  async readRangeAsBase64(path, offset, length) {
    const absolutePath = resolveAbsolutePath(path);
    const readableLength = await getReadableLength(absolutePath, offset, length);
    return readableLength === 0 ? '' : RNFS.read(absolutePath, readableLength, offset, 'base64');
  },

  // react-native-fs converts text to and from base64 in JavaScript, and react-native-blob-util passes it as it is.
  readText: async path => ReactNativeBlobUtil.fs.readFile(resolveAbsolutePath(path), 'utf8'),

  writeFile: (path, contents) => writeFile(path, contents).catch(rethrowWriteError),

  copyFile: async (sourcePath, destinationPath) => copyIntoStorage(resolveAbsolutePath(sourcePath), destinationPath),

  async moveFile(sourcePath, destinationPath) {
    // The library copies a file that it cannot rename, as into a cache directory with a quota of its own. A rename
    // within one directory is always atomic.
    const absolutePath = await prepareDestination(destinationPath);
    const stagingPath = `${absolutePath}.moving`;
    await RNFS.moveFile(resolveAbsolutePath(sourcePath), stagingPath);
    await RNFS.moveFile(stagingPath, absolutePath);
  },

  removePath: path => runIfPathExists(path, RNFS.unlink),
  getFileSize: async path => (await runIfPathExists(path, RNFS.stat))?.size,

  async areFilesEqual(path, otherPath) {
    const [hash, otherHash] = await Promise.all(
      [path, otherPath].map(filePath => RNFS.hash(resolveAbsolutePath(filePath), 'sha256')),
    );
    return hash === otherHash;
  },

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
  await RNFS.copyFile(absoluteSourcePath, await prepareDestination(destinationPath)).catch(rethrowWriteError);
}

async function writeFile(path: StoragePath, contents: Uint8Array | string): Promise<void> {
  const absolutePath = await prepareDestination(path);
  if (typeof contents === 'string') {
    await ReactNativeBlobUtil.fs.writeFile(absolutePath, contents, 'utf8');
    return;
  }
  await RNFS.writeFile(absolutePath, toBase64(contents.subarray(0, CHUNK_BYTES)), 'base64');
  for (let offset = CHUNK_BYTES; offset < contents.length; offset += CHUNK_BYTES) {
    await RNFS.appendFile(absolutePath, toBase64(contents.subarray(offset, offset + CHUNK_BYTES)), 'base64');
  }
}

/** On iOS, a full disk is reported as ENOENT or in the user's language, so the free space decides the cause. */
async function rethrowWriteError(error: unknown): Promise<never> {
  const freeBytes = await deviceFileSystem.getFreeBytes();
  if (freeBytes >= FULL_DISK_FREE_BYTES) throw error;
  throw new Error(`ENOSPC: write failed with freeBytes ${freeBytes}: ${getErrorMessage(error)}`);
}

/** A read at the end of the file fails on Android, and a read of length 0 returns the rest of the file on iOS. */
async function getReadableLength(absolutePath: string, offset: number, length: number): Promise<number> {
  const { size } = await RNFS.stat(absolutePath);
  return Math.max(0, Math.min(length, size - offset));
}

async function readRange(path: StoragePath, offset: number, length: number): Promise<Uint8Array> {
  const absolutePath = resolveAbsolutePath(path);
  const bytes = new Uint8Array(await getReadableLength(absolutePath, offset, length));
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
