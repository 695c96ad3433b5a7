import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';
import { removeExpiredOutgoingFiles, writeOutgoingPdf } from './outgoingFiles';

const HOUR_MS = 3_600_000;
const DOCUMENT = { id: 'plan', name: 'Plan' };

afterEach(() => jest.restoreAllMocks());

it.each([
  [23, 1],
  [25, 0],
])('after %i hours, keeps %i outgoing files', async (hourCount, expectedCount) => {
  const fileSystem = new MemoryFileSystem();
  await writeOutgoingPdf(fileSystem, DOCUMENT, Uint8Array.of(1));
  const laterTimeMs = Date.now() + hourCount * HOUR_MS;
  jest.spyOn(Date, 'now').mockReturnValue(laterTimeMs);

  await removeExpiredOutgoingFiles(fileSystem);

  expect(fileSystem.filesByPath.size).toBe(expectedCount);
});

it("keeps a document's recent copy when it removes an expired one", async () => {
  const fileSystem = new MemoryFileSystem();
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(0);
  await writeOutgoingPdf(fileSystem, DOCUMENT, Uint8Array.of(1));
  dateSpy.mockReturnValue(23 * HOUR_MS);
  const recentFile = await writeOutgoingPdf(fileSystem, DOCUMENT, Uint8Array.of(2));
  dateSpy.mockReturnValue(25 * HOUR_MS);

  await removeExpiredOutgoingFiles(fileSystem);

  expect([...fileSystem.filesByPath.keys()]).toEqual([recentFile.path]);
});

it('leaves an earlier file of the same name for the app that received it', async () => {
  const fileSystem = new MemoryFileSystem();
  const firstFile = await writeOutgoingPdf(fileSystem, DOCUMENT, Uint8Array.of(1));

  await writeOutgoingPdf(fileSystem, DOCUMENT, Uint8Array.of(2));

  expect(await fileSystem.readFile(firstFile.path)).toEqual(Uint8Array.of(1));
});

it('removes a file that was written in part', async () => {
  const fileSystem = new MemoryFileSystem();
  jest.spyOn(fileSystem, 'writeFile').mockImplementationOnce(async path => {
    await fileSystem.writeFile(path, 'partial');
    throw new Error('ENOSPC');
  });

  await expect(writeOutgoingPdf(fileSystem, DOCUMENT, Uint8Array.of(1))).rejects.toThrow('ENOSPC');

  expect(fileSystem.filesByPath.size).toBe(0);
});
