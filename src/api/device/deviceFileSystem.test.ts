import { randomBytes } from 'node:crypto';
import { getFreeDiskStorage } from 'react-native-device-info';
import { PLATFORMS, setPlatform } from '../../../test/native/mocks/platform';
import { entriesByPath, getFSInfo, unlink } from '../../../test/native/mocks/reactNativeFs';
import { deviceFileSystem as fileSystem } from './deviceFileSystem';

jest.mock('react-native-fs', () => require('../../../test/native/mocks/reactNativeFs'));
jest.mock('react-native-blob-util', () => ({ fs: require('../../../test/native/mocks/reactNativeFs') }));
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));

const RNFS = require('react-native-fs');

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it.each([0, 1, 1024 * 1024, 2_500_000])('writes and reads %i bytes', async byteCount => {
    const bytes = new Uint8Array(randomBytes(byteCount));

    await fileSystem.writeFile('documents/a.bin', bytes);

    expect(Buffer.compare(await fileSystem.readFile('documents/a.bin'), bytes)).toBe(0);
  });

  it.each([
    { offset: 1, length: 2, expected: [2, 3] },
    { offset: 2, length: 10, expected: [3, 4] },
    { offset: 1, length: 0, expected: [] },
    { offset: 4, length: 10, expected: [] },
    { offset: 9, length: 10, expected: [] },
  ])('reads length $length at offset $offset of 4 bytes', async ({ offset, length, expected }) => {
    await fileSystem.writeFile('a.bin', Uint8Array.of(1, 2, 3, 4));

    expect([...(await fileSystem.readRange('a.bin', offset, length))]).toEqual(expected);
    expect(await fileSystem.readRangeAsBase64('a.bin', offset, length)).toBe(Buffer.from(expected).toString('base64'));
  });

  it.each(['copyFile', 'moveFile'] as const)('replaces an existing destination in %s', async method => {
    await fileSystem.writeFile('source.txt', 'new');
    await fileSystem.writeFile('destination.txt', 'previous');

    await fileSystem[method]('source.txt', 'destination.txt');

    expect(await fileSystem.readText('destination.txt')).toBe('new');
  });
});

it.each(['copyFile', 'moveFile'] as const)('creates missing parent directories in %s', async method => {
  await fileSystem.writeFile('source.txt', 'text');

  await fileSystem[method]('source.txt', 'a/b/destination.txt');

  expect(await fileSystem.readText('a/b/destination.txt')).toBe('text');
});

it.each([
  ['abc', true],
  ['abd', false],
])('compares the files "abc" and "%s"', async (otherText, expected) => {
  await fileSystem.writeFile('a.txt', 'abc');
  await fileSystem.writeFile('b.txt', otherText);

  expect(await fileSystem.areFilesEqual('a.txt', 'b.txt')).toBe(expected);
});

it('leaves no partial destination when a move falls back to a copy that is interrupted', async () => {
  await fileSystem.writeFile('temporary/a', '<svg></svg>');
  jest.spyOn(RNFS, 'moveFile').mockImplementationOnce(async (_sourcePath, destinationPath) => {
    await RNFS.writeFile(destinationPath, '<svg>', 'utf8');
    throw new Error('EIO');
  });

  await expect(fileSystem.moveFile('temporary/a', 'cache/a.svg')).rejects.toThrow('EIO');

  expect(await fileSystem.getFileSize('cache/a.svg')).toBeUndefined();
});

it.each([
  [1000, /^ENOSPC/],
  [1e9, /^ENOENT/],
])('reports a write that iOS refuses with %i free bytes as %s', async (freeBytes, expectedMessage) => {
  jest.spyOn(RNFS, 'writeFile').mockRejectedValueOnce(new Error('ENOENT: no such file or directory'));
  jest.mocked(getFreeDiskStorage).mockResolvedValueOnce(freeBytes);

  await expect(fileSystem.writeFile('a.bin', Uint8Array.of(1))).rejects.toThrow(expectedMessage);
});

it('stores text as UTF-8', async () => {
  await fileSystem.writeFile('a.txt', '図面 😀');

  expect(entriesByPath.get('/documents/storage/a.txt').toString('utf8')).toBe('図面 😀');
});

it.each([
  ['cache/a.png', 'file:///caches/cache/a.png'],
  ['cached/a.png', 'file:///documents/storage/cached/a.png'],
  ['cache/Rack #2 50%.pdf', 'file:///caches/cache/Rack%20%232%2050%25.pdf'],
])('maps %s to %s', (path, expected) => {
  expect(fileSystem.getFileUri(path)).toBe(expected);
});

it('rejects a path outside app storage', async () => {
  await expect(fileSystem.writeFile('cache/../a.txt', '')).rejects.toThrow('outside app storage');
});

it('lists files with their sizes and directories with size 0', async () => {
  await fileSystem.writeFile('pages/a.svg', 'abc');
  await fileSystem.writeFile('pages/images/b.png', 'b');

  expect(await fileSystem.listDirectory('pages')).toEqual([
    { name: 'a.svg', isDirectory: false, sizeBytes: 3 },
    { name: 'images', isDirectory: true, sizeBytes: 0 },
  ]);
});

it('removes a directory with its contents', async () => {
  await fileSystem.writeFile('pages/a.svg', 'abc');

  await fileSystem.removePath('pages');

  expect(await fileSystem.getFileSize('pages/a.svg')).toBeUndefined();
});

it.each([
  ['removePath', undefined],
  ['getFileSize', undefined],
  ['listDirectory', []],
] as const)('accepts a missing path in %s', async (method, expected) => {
  await expect(fileSystem[method]('missing')).resolves.toEqual(expected);
});

it('reports a failure to remove an existing file', async () => {
  await fileSystem.writeFile('a.txt', 'abc');
  unlink.mockRejectedValueOnce(new Error('EPERM'));

  await expect(fileSystem.removePath('a.txt')).rejects.toThrow('EPERM');
});

it('counts purgeable space as free on iOS', async () => {
  jest.mocked(getFreeDiskStorage).mockImplementationOnce(async type => (type === 'important' ? 900 : 100));

  expect(await fileSystem.getFreeBytes()).toBe(900);
});

it('counts only the data partition as free on Android', async () => {
  setPlatform('android');
  getFSInfo.mockResolvedValueOnce({ freeSpace: 100 });

  expect(await fileSystem.getFreeBytes()).toBe(100);
});
