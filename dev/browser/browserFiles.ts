import type { OfferedFile } from '../fakes/FakeFileProvider';

export function readBrowserFiles(files: Iterable<File>): Promise<OfferedFile[]> {
  return Promise.all(
    [...files].map(async file => ({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) })),
  );
}

/** Opens the browser's file dialog. Returns no files when the user cancels. */
export function chooseBrowserFiles(
  options: Pick<Partial<HTMLInputElement>, 'accept' | 'multiple'>,
): Promise<OfferedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(readBrowserFiles(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
