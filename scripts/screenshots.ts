import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { PreviewDeviceName } from '../dev/previewDevices';
import { getErrorMessage } from '../src/utils/errors';
import { launchChromium } from './browser/launchChromium';
import { openPreviewApp, type PreviewApp } from './browser/PreviewApp';
import { startPreviewServer } from './browser/startPreviewServer';
import { resolveCallerPath } from './engine/resolveCallerPath';
import type { ScreenshotFlow } from './screenshots/ScreenshotFlow';

const MAIN_SCREEN_DEVICES: PreviewDeviceName[] = ['phone', 'smallPhone', 'phoneLandscape', 'tablet'];
const ANIMATION_SETTLE_MS = 400;

async function loadFlows(): Promise<ScreenshotFlow[]> {
  const fileNames = readdirSync(join(__dirname, 'screenshots/flows'));
  const modules = await Promise.all(fileNames.map(fileName => import(`./screenshots/flows/${fileName}`)));
  return modules.flatMap(module => module.flows);
}

async function captureBothSchemes({ page }: PreviewApp, pathPrefix: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({ path: `${pathPrefix}.${colorScheme}.png` });
  }
}

/** Returns the problems that the flow met. */
async function runFlow(flow: ScreenshotFlow, app: PreviewApp, outputDirectory: string): Promise<string[]> {
  try {
    await flow.run(app, stateName => captureBothSchemes(app, join(outputDirectory, stateName)));
    return app.loggedProblems;
  } catch (error) {
    await app.page.screenshot({ path: join(outputDirectory, `${flow.name}.flow-failure.png`) });
    return [getErrorMessage(error), ...app.loggedProblems];
  } finally {
    await app.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      'output-directory': { type: 'string', default: 'out/screenshots' },
      // A regular expression over `<device>/<flow>`.
      only: { type: 'string', default: '' },
    },
  });
  const flows = await loadFlows();
  const server = await startPreviewServer();
  const browser = await launchChromium();
  for (const flow of flows) {
    for (const deviceName of flow.isMainScreen ? MAIN_SCREEN_DEVICES : (['phone'] as const)) {
      const label = `${deviceName}/${flow.name}`;
      if (!new RegExp(options.only).test(label)) continue;
      const app = await openPreviewApp(browser, server.url, deviceName);
      const problems = await runFlow(flow, app, join(resolveCallerPath(options['output-directory']), deviceName));
      console.log(problems.length === 0 ? `captured ${label}` : `FAILED ${label}\n${problems.join('\n')}`);
      if (problems.length > 0) process.exitCode = 1;
    }
  }
  await browser.close();
  await server.close();
}

captureScreenshots();
