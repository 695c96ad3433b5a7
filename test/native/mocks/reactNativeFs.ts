// react-native-fs in memory, with the platform differences of its patched native source.
import { createHash } from 'node:crypto';
import path from 'node:path';
import { Platform } from 'react-native';

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';
export const MainBundlePath = '/Foldout.app';

/** A directory has the value null. Android's assets are below `apk:`. */
export const entriesByPath = new Map<string, Buffer | null>();

beforeEach(() => entriesByPath.clear());

function getEntry(entryPath: string) {
  if (!entriesByPath.has(entryPath)) throw new Error(`ENOENT: ${entryPath}`);
  return entriesByPath.get(entryPath);
}

function setFile(filePath: string, contents: Buffer) {
  getEntry(path.posix.dirname(filePath));
  entriesByPath.set(filePath, contents);
}

function describeEntry(entryPath: string) {
  const contents = getEntry(entryPath);
  return {
    name: path.posix.basename(entryPath),
    size: contents?.length ?? 4096,
    mtime: new Date(1000),
    isDirectory: () => contents === null,
  };
}

export const exists = async (entryPath: string) => entriesByPath.has(entryPath);
export const stat = async (entryPath: string) => describeEntry(entryPath);
export const readFile = async (filePath: string, encoding: BufferEncoding = 'base64') =>
  getEntry(filePath).toString(encoding);
export const readFileAssets = (assetPath: string) => readFile(`apk:${assetPath}`);
export const hash = async (filePath: string, algorithm: string) =>
  createHash(algorithm).update(getEntry(filePath)).digest('hex');
export const getFSInfo = jest.fn();

export async function mkdir(directoryPath: string) {
  for (let current = directoryPath; current !== '/'; current = path.posix.dirname(current))
    entriesByPath.set(current, null);
}

export async function readDir(directoryPath: string) {
  getEntry(directoryPath);
  return [...entriesByPath.keys()].filter(key => path.posix.dirname(key) === directoryPath).map(describeEntry);
}

export async function read(filePath: string, length: number, position: number) {
  const contents = getEntry(filePath);
  if (Platform.OS === 'android' && position >= contents.length) throw new Error('bytesRead is -1');
  const end = Platform.OS === 'ios' && length === 0 ? undefined : position + length;
  return contents.subarray(position, end).toString('base64');
}

export async function writeFile(filePath: string, contents: string, encoding: BufferEncoding) {
  setFile(filePath, Buffer.from(contents, encoding));
}

export async function appendFile(filePath: string, contents: string, encoding: BufferEncoding) {
  setFile(filePath, Buffer.concat([getEntry(filePath), Buffer.from(contents, encoding)]));
}

export async function copyFile(sourcePath: string, destinationPath: string) {
  if (Platform.OS === 'ios' && entriesByPath.has(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
  setFile(destinationPath, getEntry(sourcePath));
}

export async function moveFile(sourcePath: string, destinationPath: string) {
  setFile(destinationPath, getEntry(sourcePath));
  entriesByPath.delete(sourcePath);
}

export const unlink = jest.fn(async (entryPath: string) => {
  getEntry(entryPath);
  for (const key of entriesByPath.keys()) {
    if (key === entryPath || key.startsWith(`${entryPath}/`)) entriesByPath.delete(key);
  }
});
