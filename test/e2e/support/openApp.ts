import type { Browser } from 'playwright-core';
import type { PreviewDeviceName } from '../../../dev/previewDevices';
import { launchChromium } from '../../../scripts/browser/launchChromium';
import { openPreviewApp, type PreviewApp } from '../../../scripts/browser/PreviewApp';

let browser: Browser;
const openApps: PreviewApp[] = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const apps = openApps.splice(0);
  await Promise.all(apps.map(app => app.close()));
  expect(apps.flatMap(app => app.loggedProblems)).toEqual([]);
});

afterAll(() => browser.close());

/** Opens the app with empty storage. The test fails if the app logs an error or a warning. */
export async function openApp(deviceName: PreviewDeviceName = 'phone') {
  const app = await openPreviewApp(browser, process.env.PREVIEW_URL!, deviceName);
  openApps.push(app);
  return app;
}
