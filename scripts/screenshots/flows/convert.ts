import { failWrites, setFreeBytes, stallWrites } from '../../browser/fileSystemFaults';
import type { PreviewApp } from '../../browser/PreviewApp';
import { dragMarginSlider, enterPageRange, importAndOpenDiagram, openSampleDiagram } from '../../browser/viewerActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';
import { VIEWER_FILES } from '../viewerFiles';

async function openConvert(app: PreviewApp): Promise<void> {
  await app.tapButton('Convert to PDF');
  await app.page
    .getByLabel(/^Preview of/)
    .locator('img')
    .waitFor({ state: 'attached' });
}

function createFaultFlow(
  name: string,
  expectedText: string,
  injectFault: (app: PreviewApp) => Promise<void>,
): ScreenshotFlow {
  return {
    name,
    async run(app, captureState): Promise<void> {
      await openSampleDiagram(app);
      await openConvert(app);
      await injectFault(app);
      await app.tapButton('Convert');
      await app.waitForText(expectedText);
      await captureState(name);
    },
  };
}

export const flows: ScreenshotFlow[] = [
  {
    name: 'convert',
    isMainScreen: true,
    async run(app, captureState): Promise<void> {
      await openSampleDiagram(app);
      await openConvert(app);
      await captureState('convert-defaults');
      await app.tapRadio('A4');
      await app.tapRadio('Landscape');
      await dragMarginSlider(app, 0.24);
      await enterPageRange(app, '1,3');
      await captureState('convert-custom-range');
      await app.tapRadio('Portrait');
      await app.tapRadio('Grayscale');
      await captureState('convert-grayscale');
      await enterPageRange(app, '2-7');
      await app.waitForText('from 1 to 3');
      await captureState('convert-invalid-range');
    },
  },
  {
    name: 'convert-margin-too-large',
    async run(app, captureState): Promise<void> {
      await importAndOpenDiagram(app, VIEWER_FILES.smallPage);
      await openConvert(app);
      await dragMarginSlider(app, 0.8);
      await app.waitForText('leave no room');
      await captureState('convert-margin-too-large');
    },
  },
  createFaultFlow('convert-converting', 'Converting to PDF', app => stallWrites(app, '.pdf')),
  createFaultFlow('convert-not-enough-storage', 'Not enough storage.', app => setFreeBytes(app, 10_000_000)),
  createFaultFlow('convert-failure', "Couldn't make the PDF", failWrites),
  {
    name: 'convert-settings',
    async run(app, captureState): Promise<void> {
      await app.page.getByRole('tab', { name: 'Settings' }).tap();
      await app.tapButton(/^Convert settings/);
      await captureState('settings-convert');
    },
  },
];
