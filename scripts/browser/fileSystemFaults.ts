import type { PreviewApp } from './PreviewApp';

/** Makes every write to a path that contains `pathPart` last forever. */
export function stallWrites(app: PreviewApp, pathPart: string): Promise<void> {
  return app.page.evaluate(part => {
    const { fileSystem } = window.devServices;
    const moveFile = fileSystem.moveFile.bind(fileSystem);
    fileSystem.moveFile = (sourcePath, path) =>
      path.includes(part) ? new Promise(() => undefined) : moveFile(sourcePath, path);
  }, pathPart);
}

export function failWrites(app: PreviewApp): Promise<void> {
  return app.page.evaluate(() => {
    window.devServices.fileSystem.writeFile = path => Promise.reject(new Error(`EIO: i/o error, write '${path}'`));
  });
}

export async function setFreeBytes(app: PreviewApp, freeBytes: number): Promise<void> {
  await app.page.evaluate(value => (window.devServices.fileSystem.freeBytes = value), freeBytes);
}

/** Appends a truncated update to the library's only PDF, which then opens but cannot be rewritten. */
export function damageStoredPdf(app: PreviewApp): Promise<void> {
  return app.page.evaluate(async () => {
    const { fileSystem } = window.devServices;
    const path = [...fileSystem.filesByPath.keys()].find(storedPath => storedPath.endsWith('/original.pdf'))!;
    const update = new TextEncoder().encode('\ntrailer\n<< /Title (');
    await fileSystem.writeFile(path, new Uint8Array([...(await fileSystem.readFile(path)), ...update]));
  });
}
