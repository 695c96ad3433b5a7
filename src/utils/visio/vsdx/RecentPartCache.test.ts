import { RecentPartCache } from './RecentPartCache';

/** Requests parts of 10 bytes each, and returns the names of those that had to be loaded. */
async function listLoadedParts(capacityBytes: number, partNames: string[]) {
  const cache = new RecentPartCache(capacityBytes);
  const loadedPartNames: string[] = [];
  for (const partName of partNames) {
    await cache.getOrLoad(partName, async () => {
      loadedPartNames.push(partName);
      return new Uint8Array(10);
    });
  }
  return loadedPartNames;
}

it('drops the least recently used part when it is full', async () => {
  expect(await listLoadedParts(20, ['logo', 'a', 'logo', 'b', 'logo', 'a'])).toEqual(['logo', 'a', 'b', 'a']);
});

it('keeps the last part although it exceeds the capacity', async () => {
  expect(await listLoadedParts(5, ['a', 'a'])).toEqual(['a']);
});

it('loads a part again after its load was canceled', async () => {
  const cache = new RecentPartCache(10);
  await cache.getOrLoad('a', () => Promise.reject(new Error('canceled'))).catch(() => {});

  expect(await cache.getOrLoad('a', async () => Uint8Array.of(1))).toEqual(Uint8Array.of(1));
});
