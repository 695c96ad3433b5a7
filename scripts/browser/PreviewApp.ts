import type { Browser, Locator, Page } from 'playwright-core';
import { PREVIEW_DEVICES, type PreviewDeviceName } from '../../dev/previewDevices';
import type {} from '../../dev/previewWindow';
import { TouchScreen } from './TouchScreen';

const ACTION_TIMEOUT_MS = 30_000;
// react-native-web logs these for props that third-party components pass.
const LIBRARY_NOTICE_PATTERN =
  /props\.pointerEvents is deprecated|"shadow\*" style props|`useNativeDriver` is not supported/;

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

/** The app in one browser tab with empty storage, driven by touch. `window.devServices` controls its fakes. */
export class PreviewApp {
  /** The errors and warnings that the app has logged. */
  loggedProblems: string[] = [];

  constructor(
    readonly page: Page,
    readonly touchScreen: TouchScreen,
  ) {
    page.on('pageerror', error => this.loggedProblems.push(error.stack ?? error.message));
    page.on('console', message => {
      const isProblem = message.type() === 'error' || message.type() === 'warning';
      if (isProblem && !LIBRARY_NOTICE_PATTERN.test(message.text())) this.loggedProblems.push(message.text());
    });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  tapButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).tap();
  }

  tapRadio(name: string | RegExp): Promise<void> {
    return this.page.getByRole('radio', { name, exact: true }).tap();
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Taps the button that opens a picker, and chooses `files` in it. */
  async pickFiles(buttonName: string, files: NamedFile[]): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapButton(buttonName)]);
    await fileChooser.setFiles(
      files.map(({ name, bytes }) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) })),
    );
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}

export async function openPreviewApp(
  browser: Browser,
  serverUrl: string,
  deviceName: PreviewDeviceName,
): Promise<PreviewApp> {
  const { width, height } = PREVIEW_DEVICES[deviceName];
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const app = new PreviewApp(page, new TouchScreen(await context.newCDPSession(page)));
  await page.goto(`${serverUrl}app.html?device=${deviceName}`);
  await page
    .locator('#launch-screen')
    .waitFor({ state: 'detached' })
    .catch((error: unknown) => {
      throw new Error(`app did not start, loggedProblems: ${app.loggedProblems.join('\n')}`, { cause: error });
    });
  return app;
}
