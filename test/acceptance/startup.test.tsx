import { screen } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

function createServicesWithLockedDatabase() {
  const services = createTestServices();
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('database is locked'));
  return services;
}

it('opens on the Files tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Files' })).toBeSelected();
});

it('says so when the database cannot be opened', async () => {
  await renderApp(createServicesWithLockedDatabase());

  expect(screen.getByText("Foldout can't open your library")).toBeOnTheScreen();
});

it('starts when the database opens on a second attempt', async () => {
  await renderApp(createServicesWithLockedDatabase());

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Files' })).toBeSelected();
});

it('asks for an update when a later release wrote the database', async () => {
  const services = createTestServices();
  await (await services.openDatabase()).execute('PRAGMA user_version = 999');

  await renderApp(services);

  expect(screen.getByText('Update Foldout')).toBeOnTheScreen();
});

it('leads to the store when the system WebView is too old', async () => {
  const services = createTestServices();
  jest.spyOn(services.pageRasterizer, 'isWebViewSupported').mockResolvedValue(false);
  await renderApp(services);

  await pressButton('Open Google Play');

  expect(services.systemActions.openedUrls).toEqual([expect.stringContaining('id=com.google.android.webview')]);
});

describe('an unexpected error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  function renderFailingApp() {
    const services = createTestServices();
    jest.spyOn(services.systemActions, 'hideLaunchScreen').mockImplementationOnce(() => {
      throw new Error('injected fault');
    });
    return renderApp(services);
  }

  it('says that the files are safe', async () => {
    await renderFailingApp();

    expect(screen.getByText(/^Your files and saved annotations are safe/)).toBeOnTheScreen();
  });

  it('returns to Files on Restart', async () => {
    await renderFailingApp();

    await pressButton('Restart');

    expect(await screen.findByRole('tab', { name: 'Files' })).toBeSelected();
  });
});
