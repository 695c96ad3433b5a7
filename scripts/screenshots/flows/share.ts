import { buildEncryptedPdf } from '../../../test/builders/encryptedPdf';
import { drawShape, markUpSample, placeAllAnnotations } from '../../browser/annotatorActions';
import { damageStoredPdf, failWrites, setFreeBytes } from '../../browser/fileSystemFaults';
import { importFiles, waitForThumbnails } from '../../browser/libraryActions';
import type { PreviewApp } from '../../browser/PreviewApp';
import { openShareSheet } from '../../browser/shareActions';
import { tapInOpeningSheet } from '../../browser/viewerActions';
import { LIBRARY_FILES } from '../libraryFiles';
import type { ScreenshotFlow } from '../ScreenshotFlow';

const { sample, floorPlan, longName, visio2013 } = LIBRARY_FILES;

async function openPreview(app: PreviewApp, pageCount: number): Promise<void> {
  await app.tapButton('Preview');
  await app.waitForText(new RegExp(`^${pageCount} pages`));
  await app.page.waitForFunction(() => {
    const canvases = Array.from(document.querySelectorAll('canvas'));
    const upperCanvases = canvases.filter(canvas => canvas.getBoundingClientRect().top < 0.6 * window.innerHeight);
    // The image of a page that is still blank is far smaller.
    return upperCanvases.length > 0 && upperCanvases.every(canvas => canvas.toDataURL().length > 80_000);
  });
}

export const flows: ScreenshotFlow[] = [
  {
    name: 'share',
    isMainScreen: true,
    async run(app, captureState): Promise<void> {
      await markUpSample(app);
      await placeAllAnnotations(app);
      await app.tapButton('Share');
      await app.getButton('Print').waitFor();
      await captureState('share-pdf');
      await app.tapRadio(/^Flattened/);
      await captureState('share-flattened');
      await openPreview(app, 4);
      await captureState('share-preview');
    },
  },
  {
    name: 'share-states',
    async run(app, captureState): Promise<void> {
      const encryptedPdf = { name: 'Service contract.pdf', bytes: await buildEncryptedPdf('site-a') };
      await importFiles(app, [encryptedPdf, visio2013, longName, sample]);
      await waitForThumbnails(app, 2);
      const filesByState = { encrypted: encryptedPdf, unsupported: visio2013, 'long-name': longName };
      for (const [stateName, { name }] of Object.entries(filesByState)) {
        await openShareSheet(app, name);
        await captureState(`share-${stateName}`);
        await app.page.keyboard.press('Escape');
      }

      await openShareSheet(app, sample.name);
      await captureState('share-diagram');
      await setFreeBytes(app, 0);
      await app.tapButton('Email');
      await app.waitForText('Not enough storage.');
      await captureState('share-not-enough-storage');
      await failWrites(app);
      await app.tapButton('Retry');
      await app.waitForText("Couldn't share this file");
      await captureState('share-failure');
      await app.page.evaluate(() => {
        window.devServices.fileSystem.writeFile = () => new Promise(() => undefined);
      });
      await app.tapButton('Retry');
      await app.waitForText('Preparing your file');
      await captureState('share-preparing');
    },
  },
  {
    name: 'share-damaged-pdf',
    async run(app, captureState): Promise<void> {
      await markUpSample(app);
      await drawShape(app, 'Oval', { x: 310, y: 338 }, { x: 482, y: 404 });
      await damageStoredPdf(app);
      await app.tapButton('Share');
      await tapInOpeningSheet(app, app.getButton('Email'));
      await app.waitForText('The pages will be sent as pictures');
      await captureState('share-as-pictures');
      await app.tapButton('Cancel');
      await openPreview(app, 3);
      await captureState('share-as-pictures-preview');
    },
  },
  {
    name: 'share-report',
    async run(app, captureState): Promise<void> {
      await importFiles(app, [visio2013, floorPlan, sample]);
      await waitForThumbnails(app, 2);
      await app.page.getByRole('tab', { name: 'Settings' }).tap();
      await app.tapButton('Report rendering problem');
      await captureState('settings-report-picker');
      await app.tapButton(/^Site A network\.vsdx/);
      await captureState('report-problem');
    },
  },
];
