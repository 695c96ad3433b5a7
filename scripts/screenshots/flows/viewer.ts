import { getRectCenter } from '../../../src/utils/graphics/geometry';
import { stallWrites } from '../../browser/fileSystemFaults';
import { getListedItem } from '../../browser/libraryActions';
import {
  importAndOpenDiagram,
  openSampleDiagram,
  SAMPLE_POINTS,
  tapSamplePoint,
  waitForPageBounds,
} from '../../browser/viewerActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';
import { VIEWER_FILES } from '../viewerFiles';

export const flows: ScreenshotFlow[] = [
  {
    name: 'viewer',
    isMainScreen: true,
    async run(app, captureState): Promise<void> {
      await openSampleDiagram(app);
      await app.getButton('Page 3, Floor plan').locator('img').waitFor({ state: 'attached' });
      await captureState('viewer-fitted');
      await tapSamplePoint(app, SAMPLE_POINTS.emptyArea);
      await app.getButton('Mark up').waitFor({ state: 'hidden' });
      await captureState('viewer-controls-hidden');
      await tapSamplePoint(app, SAMPLE_POINTS.emptyArea);
      await app.getButton('Mark up').waitFor();
      await app.touchScreen.pinchFingers(getRectCenter(await waitForPageBounds(app)), 60, 220);
      await app.page.getByTestId('detail-tile').waitFor();
      await captureState('viewer-zoomed');
      await stallWrites(app, '.pdf');
      await app.tapButton('Mark up');
      await app.waitForText('Making a PDF');
      await captureState('viewer-converting-for-markup');
    },
  },
  {
    name: 'viewer-page-picker',
    isMainScreen: true,
    async run(app, captureState): Promise<void> {
      await importAndOpenDiagram(app, VIEWER_FILES.thirtyPages);
      await app.tapButton('Page 1 of 30');
      await app
        .getButton(/^Page 14,/)
        .locator('img')
        .waitFor({ state: 'attached' });
      await app.tapButton(/^Page 14,/);
      await app.tapButton('Page 14 of 30');
      await app
        .getButton(/^Page 18,/)
        .locator('img')
        .waitFor({ state: 'attached' });
      await captureState('viewer-page-picker');
    },
  },
  {
    name: 'viewer-partial',
    async run(app, captureState): Promise<void> {
      await importAndOpenDiagram(app, VIEWER_FILES.failedPage);
      await app.waitForText("1 page couldn't be drawn.");
      await captureState('viewer-partial-banner');
      await app.tapButton('Page 2, Racks');
      await captureState('viewer-failed-page');
    },
  },
  {
    name: 'viewer-loading',
    async run(app, captureState): Promise<void> {
      await openSampleDiagram(app);
      await app.tapButton('Back');
      await stallWrites(app, '/page-0.');
      await app.tapButton('Actions for Site A network.vsdx');
      await app.tapButton('Duplicate');
      await getListedItem(app, 'Site A network (2).vsdx').tap();
      await app.page.getByTestId('viewport').getByRole('progressbar').waitFor();
      await captureState('viewer-loading');
    },
  },
];
