import * as RNFS from 'react-native-fs';
import { CACHE_DIRECTORY, type StoragePath } from './FileSystem';

// The system and native libraries keep their own files beside this directory. Android's backup rules name it.
const PERSISTENT_DIRECTORY = 'storage';

export function resolveAbsolutePath(path: StoragePath): string {
  const segments = path.split('/');
  if (segments.includes('..')) throw new RangeError(`path "${path}" is outside app storage`);
  return segments[0] === CACHE_DIRECTORY
    ? `${RNFS.CachesDirectoryPath}/${path}`
    : `${RNFS.DocumentDirectoryPath}/${PERSISTENT_DIRECTORY}/${path}`;
}

/** Creates the parent directories of `path`, and returns its absolute path. */
export async function prepareDestination(path: StoragePath): Promise<string> {
  const absolutePath = resolveAbsolutePath(path);
  await RNFS.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  return absolutePath;
}

export function getFileUri(path: StoragePath): string {
  return `file://${resolveAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

/** Returns the absolute path of a `file://` URI. react-native-fs accepts such a URI, but does not decode it. */
export function decodeFileUri(fileUri: string): string {
  return decodeURIComponent(fileUri.slice('file://'.length));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
