import { createFolder, getListedItem, importFiles, waitForThumbnails } from '../../browser/libraryActions';
import type { PreviewApp } from '../../browser/PreviewApp';
import { LIBRARY_FILES } from '../libraryFiles';
import type { ScreenshotFlow } from '../ScreenshotFlow';

async function createAndOpenFolder(app: PreviewApp, name: string): Promise<void> {
  await createFolder(app, name);
  await getListedItem(app, name).tap();
  await app.getButton(`Actions for ${name}`).waitFor();
}

async function fillLibrary(app: PreviewApp): Promise<void> {
  const { racks, floorPlan, binary, sample } = LIBRARY_FILES;
  await createAndOpenFolder(app, 'Riverside plant');
  await createFolder(app, 'Permits');
  await createFolder(app, 'Site A');
  await importFiles(app, [binary, racks, floorPlan, sample]);
  await waitForThumbnails(app, 4);
}

export const flows: ScreenshotFlow[] = [
  {
    name: 'files',
    isMainScreen: true,
    async run(app, captureState): Promise<void> {
      await app.waitForText('No files yet.');
      await captureState('files-empty-library');
      await fillLibrary(app);
      if (await app.getButton('Show as list').isVisible()) await app.tapButton('Show as list');
      await captureState('files-list');
      await app.tapButton('Show as grid');
      await captureState('files-grid');
    },
  },
  {
    name: 'files-search',
    async run(app, captureState): Promise<void> {
      await fillLibrary(app);
      await app.page.getByRole('textbox').fill('rack');
      await app.waitForText(/^Page \d/);
      await captureState('files-search-results');
      await app.page.getByRole('textbox').fill('turbine');
      await app.waitForText('No results');
      await captureState('files-no-results');
    },
  },
  {
    name: 'files-actions',
    async run(app, captureState): Promise<void> {
      await fillLibrary(app);
      await app.tapButton('Actions for Site A network.vsdx');
      await captureState('files-item-menu');
      await app.tapButton('Select');
      await getListedItem(app, 'Permits').tap();
      await captureState('files-multi-select');
      await app.tapButton('Move');
      await captureState('files-move-picker');
      await app.page.keyboard.press('Escape');
      await app.tapButton('Done');
      await app.tapButton('Actions for Riverside plant');
      await app.tapButton('Delete');
      await captureState('files-delete-confirmation');
    },
  },
  {
    name: 'files-naming',
    async run(app, captureState): Promise<void> {
      const nameField = app.page.getByRole('textbox', { name: 'Name', exact: true });
      await createFolder(app, 'Site A');
      await app.tapButton('New folder');
      await captureState('files-new-folder');
      await nameField.fill('site a');
      await app.tapButton('Create');
      await captureState('files-new-folder-error');
      await app.tapButton('Cancel');
      await app.touchScreen.longPressElement(getListedItem(app, 'Site A'));
      await app.tapButton('Rename');
      await captureState('files-rename');
      await nameField.fill('');
      await app.tapButton('Save');
      await captureState('files-rename-error');
    },
  },
  {
    name: 'files-long-names',
    async run(app, captureState): Promise<void> {
      await createAndOpenFolder(app, 'Riverside plant');
      await captureState('files-empty-folder');
      for (const name of ['Site A', 'Electrical', 'As built']) await createAndOpenFolder(app, name);
      await createFolder(app, 'Superseded revisions and client comments');
      await createFolder(app, 'Чертежи');
      await captureState('files-deep-breadcrumb');
      await importFiles(app, [LIBRARY_FILES.arabicName, LIBRARY_FILES.japaneseName, LIBRARY_FILES.longName]);
      await waitForThumbnails(app, 3);
      await captureState('files-long-names');
    },
  },
  {
    name: 'files-loading',
    async run(app, captureState): Promise<void> {
      await app.page.addInitScript(() => {
        window.configureDevServices = services => {
          const databasePromise = services.openDatabase().then(database => {
            const execute = database.execute.bind(database);
            database.execute = (sql, parameters) =>
              sql.includes('itemCount') ? new Promise(() => undefined) : execute(sql, parameters);
            return database;
          });
          services.openDatabase = () => databasePromise;
        };
      });
      await app.page.reload();
      await app.waitForText('Loading files');
      await captureState('files-loading');
    },
  },
];
