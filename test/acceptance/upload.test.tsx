import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeCloudProvider } from '../../dev/cloud/FakeCloudProvider';
import type { TestServices } from '../support/createTestServices';
import { chooseItemAction } from '../support/libraryActions';
import { addPdfDocument, createServicesWithLibrary, type TestStore } from '../support/libraryData';
import { renderApp, restartApp } from '../support/renderApp';
import { addEndedUpload, linkAccount, stallUploads } from '../support/uploadData';
import { enterText, pressButton, pressRadio, pressTab } from '../support/userActions';

type FillStore = (store: TestStore, pdfId: string) => Promise<unknown>;

const linkDropbox: FillStore = store => linkAccount(store);
const linkNoAccount: FillStore = async () => undefined;
const addFailedUpload: FillStore = (store, pdfId) => addEndedUpload(store, pdfId, 'failed');

let services: TestServices;
let dropbox: FakeCloudProvider;

/** The library has "Plan.pdf". */
async function renderFiles(fillStore: FillStore) {
  services = await createServicesWithLibrary(async store => fillStore(store, (await addPdfDocument(store)).id));
  dropbox = services.cloudProviders.dropbox;
  await renderApp(services);
}

async function openUploadScreen() {
  await chooseItemAction('Plan.pdf', 'Share');
  await pressButton('Cloud');
  await screen.findByText('Account');
}

async function renderUploadScreen(fillStore = linkDropbox) {
  await renderFiles(fillStore);
  await openUploadScreen();
}

const setOnline = (isOnline: boolean) => act(async () => services.onlineStatus.setValue(isOnline));
const listRemotePaths = (provider: FakeCloudProvider) => [...provider.filesByPath.keys()];

it('acceptance check 9: an upload stays queued in airplane mode, and completes once online', async () => {
  await renderUploadScreen();
  await setOnline(false);

  await pressButton('Upload to Dropbox');
  expect(await screen.findByText('Queued · waiting for a connection')).toBeOnTheScreen();
  expect(listRemotePaths(dropbox)).toEqual([]);

  await setOnline(true);
  expect(await screen.findByText(/^Uploaded to \/Diagrams/)).toBeOnTheScreen();
  expect(listRemotePaths(dropbox)).toEqual(['/Diagrams/Plan.pdf']);
});

it('acceptance check 10: with a revoked token, the upload fails and the account shows "Reconnect needed"', async () => {
  await renderUploadScreen();
  dropbox.isRevoked = true;

  await pressButton('Upload to Dropbox');

  expect(await screen.findByText('Failed · Reconnect needed')).toBeOnTheScreen();
  expect(await screen.findByText('Reconnect needed')).toBeOnTheScreen();
});

describe('signing in', () => {
  it('is required before the first upload', async () => {
    await renderUploadScreen(linkNoAccount);
    expect(screen.getByRole('button', { name: 'Upload' })).toBeDisabled();

    await pressButton('Connect Google Drive');
    await pressButton('Upload to Google Drive');

    await waitFor(() => expect(listRemotePaths(services.cloudProviders.gdrive)).toEqual(['/Diagrams/Plan.pdf']));
  });

  it.each([
    [{ isConfigured: false }, /^Dropbox is not set up in this build/],
    [{ cancelsSignIn: true }, 'Sign-in to Dropbox was canceled.'],
    [{ isUnreachable: true }, "Couldn't connect to Dropbox"],
  ])('with %j says %s', async (conditions, expectedText) => {
    await renderUploadScreen(linkNoAccount);
    Object.assign(dropbox, conditions);

    await pressButton('Connect Dropbox');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('again offers to retry the failed uploads', async () => {
    await renderUploadScreen();
    dropbox.isRevoked = true;
    await pressButton('Upload to Dropbox');

    await pressButton('Reconnect Dropbox');
    await screen.findByText('Retry the failed upload?');
    await pressButton('Retry');

    expect(await screen.findByText(/^Uploaded to/)).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('explains an invalid folder and disables Upload', async () => {
    await renderUploadScreen();

    await enterText('Destination folder', '/Site: A');

    expect(screen.getByText(/^A folder name can't contain/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Upload to Dropbox' })).toBeDisabled();
  });

  it('remembers the account and the folder', async () => {
    await renderUploadScreen(store => Promise.all([linkAccount(store), linkAccount(store, 'gdrive')]));
    await pressRadio(/^Google Drive/);
    await enterText('Destination folder', 'Sites/A/');
    await pressButton('Upload to Google Drive');
    await pressButton('Done');

    await openUploadScreen();

    expect(screen.getByRole('radio', { name: /^Google Drive/ })).toBeChecked();
    expect(screen.getByLabelText('Destination folder')).toHaveDisplayValue('/Sites/A');
  });

  it('queues one upload for a double tap', async () => {
    await renderUploadScreen();
    const uploadButton = screen.getByRole('button', { name: 'Upload to Dropbox' });

    fireEvent.press(uploadButton);
    fireEvent.press(uploadButton);

    await screen.findByText(/^Uploaded to/);
    expect(screen.getAllByText(/^Plan.*\.pdf$/)).toHaveLength(1);
  });
});

describe('a job', () => {
  it('shows its progress, and can be canceled', async () => {
    await renderUploadScreen();
    stallUploads(dropbox, 5);
    await pressButton('Upload to Dropbox');
    await screen.findByText(/^[\d.]+ \w+ of [\d.]+ \w+$/);

    await pressButton('Cancel upload of Plan.pdf');

    await waitFor(() => expect(screen.queryByText('Uploads to Dropbox')).toBeNull());
    expect(listRemotePaths(dropbox)).toEqual([]);
  });

  it('counts down to its next try', async () => {
    await renderUploadScreen();
    dropbox.isUnreachable = true;

    await pressButton('Upload to Dropbox');

    expect(await screen.findByText(/^Queued · next try in [1-4] s$/)).toBeOnTheScreen();
  });

  it('is shown in Files while it waits, also after a restart', async () => {
    await renderUploadScreen();
    await setOnline(false);
    await pressButton('Upload to Dropbox');
    await pressButton('Done');

    await restartApp(services);

    expect(await screen.findByText('1 upload is waiting for a connection.')).toBeOnTheScreen();
  });

  it('that failed is retried by way of the banner in Files', async () => {
    await renderFiles(addFailedUpload);
    await screen.findByText('1 upload failed.');

    await pressButton('View');
    await screen.findByText('Your Dropbox is full.');
    await pressButton('Retry upload of Plan.pdf');

    expect(await screen.findByText(/^Uploaded to/)).toBeOnTheScreen();
  });

  it('that failed asks for a reconnect once its account needs one', async () => {
    await renderFiles(addFailedUpload);
    dropbox.isSecretMissing = true;

    await restartApp(services);
    await pressButton('View');

    expect(await screen.findByText('Failed · Reconnect needed')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('counts failed uploads', async () => {
    await renderFiles(addFailedUpload);

    await pressTab('Settings');

    expect(await screen.findByText('1 failed')).toBeOnTheScreen();
  });

  it('disconnects after it has said which uploads that cancels', async () => {
    await renderFiles(addFailedUpload);
    await pressTab('Settings');

    await pressButton('Disconnect Dropbox');
    await screen.findByText('1 unsent upload will be canceled.');
    await pressButton('Disconnect');

    await screen.findByText('Dropbox is disconnected.');
    expect(await screen.findByRole('button', { name: 'Connect Dropbox' })).toBeOnTheScreen();
    expect(dropbox.isRevoked).toBe(true);
  });

  it('offers to reconnect or disconnect an account that was restored without its token', async () => {
    await renderFiles(linkDropbox);
    dropbox.isSecretMissing = true;

    await restartApp(services);
    await pressTab('Settings');

    expect(await screen.findByRole('button', { name: 'Reconnect Dropbox' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Disconnect Dropbox' })).toBeOnTheScreen();
  });
});
