import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';
import { removeExpiredOutgoingFiles, writeOutgoingPdf } from './outgoingFiles';

const HOUR_MS = 3_600_000;

afterEach(() => jest.restoreAllMocks());

it.each([
  [23, 1],
  [25, 0],
])('after %i hours, keeps %i outgoing files', async (hourCount, expectedCount) => {
  const fileSystem = new MemoryFileSystem();
  await writeOutgoingPdf(fileSystem, 'Plan', Uint8Array.of(1));
  const laterTimeMs = Date.now() + hourCount * HOUR_MS;
  jest.spyOn(Date, 'now').mockReturnValue(laterTimeMs);

  await removeExpiredOutgoingFiles(fileSystem);

  expect(fileSystem.filesByPath.size).toBe(expectedCount);
});

it('leaves an earlier file of the same name for the app that received it', async () => {
  const fileSystem = new MemoryFileSystem();
  const firstFile = await writeOutgoingPdf(fileSystem, 'Plan', Uint8Array.of(1));

  await writeOutgoingPdf(fileSystem, 'Plan', Uint8Array.of(2));

  expect(await fileSystem.readFile(firstFile.path)).toEqual(Uint8Array.of(1));
});

it('removes a file that was written in part', async () => {
  const fileSystem = new MemoryFileSystem();
  jest.spyOn(fileSystem, 'writeFile').mockImplementationOnce(async path => {
    await fileSystem.writeFile(path, 'partial');
    throw new Error('ENOSPC');
  });

  await expect(writeOutgoingPdf(fileSystem, 'Plan', Uint8Array.of(1))).rejects.toThrow('ENOSPC');

  expect(fileSystem.filesByPath.size).toBe(0);
});
