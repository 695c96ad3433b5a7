import { importFiles } from '../../browser/libraryActions';
import { LIBRARY_FILES } from '../libraryFiles';
import type { ScreenshotFlow } from '../ScreenshotFlow';

const DEFAULT_ROWS = {
  'annotation-color': /^Annotation color/,
  'author-name': /^Author name/,
  appearance: /^Appearance/,
};

export const flows: ScreenshotFlow[] = [
  {
    name: 'settings',
    isMainScreen: true,
    async run(app, captureState): Promise<void> {
      await importFiles(app, [LIBRARY_FILES.sample, LIBRARY_FILES.floorPlan]);
      await app.page.getByRole('tab', { name: 'Settings' }).tap();
      await app.waitForText(/ used$/);
      await captureState('settings');
    },
  },
  {
    name: 'settings-details',
    async run(app, captureState): Promise<void> {
      await app.page.getByRole('tab', { name: 'Settings' }).tap();
      for (const [stateName, rowName] of Object.entries(DEFAULT_ROWS)) {
        await app.tapButton(rowName);
        await captureState(`settings-${stateName}`);
        await app.page.keyboard.press('Escape');
      }
      await app.tapButton(/Licenses/);
      await app.waitForText('@babel/runtime');
      await captureState('settings-licenses');
      await app.tapButton(/^@babel/);
      await captureState('settings-license-text');
    },
  },
];
