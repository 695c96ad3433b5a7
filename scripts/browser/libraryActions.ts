import type { Locator } from 'playwright-core';
import type { NamedFile, PreviewApp } from './PreviewApp';

/** Locates the row or card of a folder, or of a document by its file name. */
export function getListedItem(app: PreviewApp, name: string): Locator {
  return app.page.locator(`[aria-label^=${JSON.stringify(`${name}, `)}]`);
}

/** Imports two or more files into the open folder. A single file would open instead of showing its result. */
export async function importFiles(app: PreviewApp, files: NamedFile[]): Promise<void> {
  await app.pickFiles('Import', files);
  await app.tapButton('Done');
  await app.page.getByText('Done', { exact: true }).waitFor({ state: 'detached' });
  await app.page
    .getByText(/^Drawing page/)
    .first()
    .waitFor({ state: 'detached' });
}

export async function createFolder(app: PreviewApp, name: string): Promise<void> {
  await app.tapButton('New folder');
  const nameField = app.page.getByLabel('Name', { exact: true });
  await nameField.fill(name);
  await app.tapButton('Create');
  await nameField.waitFor({ state: 'detached' });
}

export function waitForThumbnails(app: PreviewApp, thumbnailCount: number): Promise<void> {
  return app.page
    .getByTestId('thumbnail')
    .nth(thumbnailCount - 1)
    .waitFor({ state: 'attached' });
}
