import { buildEncryptedPdf } from '../../../test/builders/encryptedPdf';
import {
  addPhoto,
  ANNOTATION_POINTS,
  drawShape,
  markUpSample,
  placeAllAnnotations,
} from '../../browser/annotatorActions';
import type { PreviewApp } from '../../browser/PreviewApp';
import { findText, openSampleDiagram, tapSamplePoint } from '../../browser/viewerActions';
import type { ScreenshotFlow } from '../ScreenshotFlow';

const PAGE_CENTER = { x: 396, y: 306 };

async function pressBackButton(app: PreviewApp): Promise<void> {
  await app.page.evaluate(() => window.devServices.backButton.press());
}

export const flows: ScreenshotFlow[] = [
  {
    name: 'annotator-tools',
    isMainScreen: true,
    async run(app, captureState): Promise<void> {
      await markUpSample(app);
      await drawShape(app, 'Oval', { x: 310, y: 338 }, { x: 482, y: 404 });
      await app.tapButton('Shape');
      await captureState('annotator-shape-options');
      await app.tapButton('Stamp');
      await app.getButton('Question').locator('svg').waitFor();
      await captureState('annotator-stamp-picker');
      await app.tapButton('Approved');
      await tapSamplePoint(app, { x: 630, y: 240 });
      await app.getButton('Duplicate').waitFor();
      await app.waitForText('Saved');
      await captureState('annotator-selection');
      await app.tapButton('Text note');
      await tapSamplePoint(app, { x: 200, y: 240 });
      await app.page.getByLabel('Note text').fill('Label both uplinks before handover.');
      await app.page.getByRole('switch', { name: 'Show text on the page' }).tap();
      await captureState('annotator-note-editor');
      await app.tapButton('Done');
      await addPhoto(app);
      await captureState('annotator-new-photo');
      await app.tapButton(/^Site A network/);
      await captureState('annotator-menu');
    },
  },
  {
    name: 'annotator-marked-up',
    async run(app, captureState): Promise<void> {
      await markUpSample(app);
      await placeAllAnnotations(app);
      await app.waitForText('Saved');
      await captureState('annotator-selected-note');
      await app.tapButton('Select');
      await captureState('annotator-all-types');
      await app.tapButton('Annotations');
      await captureState('annotator-list');
      await app.tapRadio('Page text');
      await app.waitForText('Firewall');
      await captureState('annotator-page-text');
      await pressBackButton(app);
      await findText(app, 'switch 2c');
      await app.page.getByTestId('detail-tile').first().waitFor();
      await captureState('annotator-find');
      await app.tapButton('Close Find');
      await tapSamplePoint(app, ANNOTATION_POINTS.oval);
      await app.getButton('Change style').waitFor();
      await captureState('annotator-zoomed-selection');
      await app.tapButton('Change style');
      await captureState('annotator-selection-style');
    },
  },
  {
    name: 'annotator-options',
    async run(app, captureState): Promise<void> {
      await markUpSample(app);
      await app.tapButton('Annotations');
      await captureState('annotator-empty-list');
      await pressBackButton(app);
      await app.tapButton('Text note');
      await captureState('annotator-note-tool');
      for (const [toolName, stateName] of Object.entries({
        Highlight: 'highlight',
        Freehand: 'freehand',
        'Text note': 'note',
      })) {
        await app.tapButton(toolName);
        await app.tapButton('Color and style');
        await captureState(`annotator-${stateName}-options`);
      }
      await app.tapButton('Stamp');
      await app.tapButton('Custom');
      await app.page.getByLabel('Stamp text').fill('AS BUILT 竣工図');
      await captureState('annotator-custom-stamp');
      await app.tapButton('Use stamp');
      await tapSamplePoint(app, PAGE_CENTER);
      await app.tapButton('Add comment');
      await captureState('annotator-comment-editor');
    },
  },
  {
    name: 'annotator-failures',
    async run(app, captureState): Promise<void> {
      await app.page.addInitScript(() => {
        window.configureDevServices = services => {
          const { openDatabase } = services;
          services.openDatabase = async () => {
            const database = await openDatabase();
            const runTransaction = database.runTransaction.bind(database);
            database.runTransaction = statements =>
              statements.some(({ sql }) => sql.includes('INTO annotations'))
                ? Promise.reject(new Error('database or disk is full'))
                : runTransaction(statements);
            return database;
          };
          services.imagePicker.isPermissionDenied = true;
        };
      });
      await app.page.reload();
      await markUpSample(app);
      await app.tapButton('Image');
      await captureState('annotator-image-source');
      await app.tapButton('Choose a photo');
      await captureState('annotator-photo-permission-denied');
      await app.tapButton('Cancel');
      await app.tapButton('Image');
      await app.tapButton('Take a photo');
      await captureState('annotator-camera-permission-denied');
      await app.tapButton('Cancel');
      await drawShape(app, 'Arrow', { x: 600, y: 200 }, { x: 480, y: 260 });
      await app.waitForText('Not saved');
      await captureState('annotator-save-failure');
    },
  },
  {
    name: 'annotator-loading',
    async run(app, captureState): Promise<void> {
      await openSampleDiagram(app);
      await app.page.evaluate(() => {
        window.devServices.pageRasterizer.openDocument = () => new Promise(() => undefined);
      });
      await app.tapButton('Mark up');
      await app.waitForText('Opening PDF…');
      await captureState('annotator-loading');
    },
  },
  {
    name: 'annotator-unreadable',
    async run(app, captureState): Promise<void> {
      await app.pickFiles('Import', [{ name: 'Service contract.pdf', bytes: await buildEncryptedPdf('foldout') }]);
      const passwordField = app.page.getByLabel('Password', { exact: true });
      await passwordField.waitFor();
      await captureState('annotator-password-prompt');
      await passwordField.fill('guess');
      await app.tapButton('Open');
      await app.waitForText('That password is incorrect');
      await captureState('annotator-password-incorrect');
      await passwordField.fill('foldout');
      await app.tapButton('Open');
      await app.waitForText('Page 1 of 1');
      await captureState('annotator-read-only');
      await app.tapButton('Back');
      await app.pickFiles('Import', [{ name: 'Survey.pdf', bytes: Buffer.from('%PDF-1.7\n1 0 obj\n<< /Type') }]);
      await app.waitForText("This PDF can't be opened");
      await captureState('annotator-damaged');
    },
  },
];
