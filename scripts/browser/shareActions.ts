import type { FakeCloudProvider } from '../../dev/cloud/FakeCloudProvider';
import type { CloudProviderId } from '../../src/api/cloud/CloudProvider';
import type { PreviewApp } from './PreviewApp';

/** Opens the share sheet from the item menu in Files. */
export async function openShareSheet(app: PreviewApp, fileName: string): Promise<void> {
  await app.tapButton(`Actions for ${fileName}`);
  await app.tapButton('Share');
  await app.getButton('Print').waitFor();
}

export async function openUploadScreen(app: PreviewApp, fileName: string): Promise<void> {
  await openShareSheet(app, fileName);
  await app.tapButton('Cloud');
  await app.waitForText('Destination folder');
}

export function configureCloud(
  app: PreviewApp,
  provider: CloudProviderId,
  conditions: Partial<FakeCloudProvider>,
): Promise<void> {
  return app.page.evaluate(([id, values]) => void Object.assign(window.devServices.cloudProviders[id], values), [
    provider,
    conditions,
  ] as const);
}

export function setOnline(app: PreviewApp, isOnline: boolean): Promise<void> {
  return app.page.evaluate(value => window.devServices.onlineStatus.setValue(value), isOnline);
}
