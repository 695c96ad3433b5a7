import {
  findText,
  importAndOpenDiagram,
  openSampleDiagram,
  SAMPLE_POINTS,
  tapInOpeningSheet,
  tapSamplePoint,
  waitForPageColor,
} from '../../browser/viewerActions';
import { COLORS } from '../../sample/style';
import type { ScreenshotFlow } from '../ScreenshotFlow';
import { VIEWER_FILES } from '../viewerFiles';

export const flows: ScreenshotFlow[] = [
  {
    name: 'inspect-find',
    isMainScreen: true,
    async run(app, captureState): Promise<void> {
      await openSampleDiagram(app);
      await findText(app, 'switch');
      await app.waitForText(/^1 of \d+$/);
      await app.tapButton('Next match');
      await app.tapButton('Next match');
      await captureState('viewer-find');
      await tapSamplePoint(app, SAMPLE_POINTS.switch2B);
      await app.waitForText('IP address');
      await captureState('viewer-shape-data');
      await app.tapButton(/list all matches$/);
      await captureState('viewer-match-list');
      await app.page.keyboard.press('Escape');
      await app.tapButton('Close shape data');
      await app.page.getByLabel('Text to find').fill('boiler');
      await app.waitForText('No matches');
      await captureState('viewer-find-no-matches');
    },
  },
  {
    name: 'inspect-layers',
    isMainScreen: true,
    async run(app, captureState): Promise<void> {
      await openSampleDiagram(app);
      await app.tapButton('Layers');
      await tapInOpeningSheet(app, app.page.getByRole('switch', { name: 'Power' }));
      await waitForPageColor(app, COLORS.power);
      await captureState('viewer-layers');
    },
  },
  {
    name: 'inspect-links',
    async run(app, captureState): Promise<void> {
      await openSampleDiagram(app);
      await tapSamplePoint(app, SAMPLE_POINTS.internet);
      await tapInOpeningSheet(app, app.getButton('About these addresses'));
      await captureState('viewer-link-confirmation');
      await app.tapButton('Cancel');
      await tapSamplePoint(app, SAMPLE_POINTS.switch2B);
      await app.tapButton('Go to page Racks');
      await app.waitForText('Back to Level 2');
      await captureState('viewer-link-followed');
      await findText(app, '6 kVA');
      await app.waitForText(/hidden layer/);
      await captureState('viewer-find-hidden-layer');
    },
  },
  {
    name: 'inspect-comments',
    async run(app, captureState): Promise<void> {
      await importAndOpenDiagram(app, VIEWER_FILES.comments);
      await app.tapButton('More');
      await captureState('viewer-menu');
      await app.tapButton('Comments (2)');
      await captureState('viewer-comments');
      await app.page.keyboard.press('Escape');
      await app.tapButton('More');
      await app.tapButton('Page text');
      await captureState('viewer-page-text');
    },
  },
];
