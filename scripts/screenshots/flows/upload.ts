import { importFiles } from '../../browser/libraryActions';
import type { PreviewApp } from '../../browser/PreviewApp';
import { configureCloud, openUploadScreen, setOnline } from '../../browser/shareActions';
import { LIBRARY_FILES } from '../libraryFiles';
import type { ScreenshotFlow } from '../ScreenshotFlow';

const { sample, floorPlan, racks } = LIBRARY_FILES;

async function uploadToDropbox(app: PreviewApp, expectedStatus: string | RegExp): Promise<void> {
  await app.tapButton('Upload to Dropbox');
  await app.waitForText(expectedStatus);
}

export const flows: ScreenshotFlow[] = [
  {
    name: 'upload',
    isMainScreen: true,
    async run(app, captureState): Promise<void> {
      await importFiles(app, [floorPlan, sample]);
      await openUploadScreen(app, sample.name);
      await captureState('upload-no-account');
      await app.tapButton('Connect Dropbox');
      await setOnline(app, false);
      await uploadToDropbox(app, 'Queued · waiting for a connection');
      await captureState('upload-offline');
      await configureCloud(app, 'dropbox', { isSlow: true });
      await setOnline(app, true);
      await app.page.locator('[aria-valuenow="30"]').waitFor();
      await captureState('upload-uploading');
      await configureCloud(app, 'dropbox', { isSlow: false });
      await app.waitForText(/^Uploaded to/);
      await captureState('upload-done');
    },
  },
  {
    name: 'upload-sign-in',
    async run(app, captureState): Promise<void> {
      await importFiles(app, [floorPlan, sample]);
      await openUploadScreen(app, sample.name);
      await configureCloud(app, 'gdrive', { isConfigured: false });
      await app.tapButton('Connect Google Drive');
      await captureState('upload-not-set-up');
      await app.tapButton('OK');
      await app.tapButton('Connect Dropbox');
      const folderField = app.page.getByRole('textbox', { name: 'Destination folder' });
      await folderField.fill('/Diagrams/Site A: level 2');
      await captureState('upload-invalid-path');
      await folderField.fill('/Diagrams');
      await configureCloud(app, 'gdrive', { isConfigured: true, cancelsSignIn: true });
      await app.tapButton('Connect Google Drive');
      await captureState('upload-sign-in-canceled');
    },
  },
  {
    name: 'upload-failures',
    async run(app, captureState): Promise<void> {
      await importFiles(app, [racks, floorPlan, sample]);
      await openUploadScreen(app, racks.name);
      await app.tapButton('Connect Google Drive');
      await app.tapButton('Connect Dropbox');
      await uploadToDropbox(app, /^Uploaded to/);
      await app.tapButton('Done');

      await configureCloud(app, 'dropbox', { isFull: true });
      await openUploadScreen(app, floorPlan.name);
      await uploadToDropbox(app, 'Your Dropbox is full.');
      await captureState('upload-failed');
      await app.tapButton('Done');
      await captureState('upload-files-banner');

      await configureCloud(app, 'dropbox', { isUnreachable: true });
      await openUploadScreen(app, sample.name);
      await uploadToDropbox(app, /next try in/);
      await captureState('upload-waiting-to-retry');
      await configureCloud(app, 'dropbox', { isUnreachable: false, isRevoked: true });
      await setOnline(app, false);
      await setOnline(app, true);
      await app.waitForText('Failed · Reconnect needed');
      await captureState('upload-reconnect-needed');
      await app.tapRadio(/^Google Drive/);
      await app.tapButton('Upload to Google Drive');
      await app.tapButton('Done');

      await app.page.getByRole('tab', { name: 'Settings' }).tap();
      await captureState('settings-accounts');
      await app.tapButton('Disconnect Dropbox');
      await captureState('settings-disconnect');
      await app.tapButton('Cancel');
      await app.tapButton(/^Uploads/);
      await captureState('settings-uploads');
      await app.tapButton('Reconnect to upload Site A network.pdf');
      await captureState('upload-retry-offer');
    },
  },
];
