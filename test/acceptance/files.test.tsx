import { FlashList } from '@shopify/flash-list';
import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { buildVsd } from '../builders/vsd/buildVsd';
import { createFolder } from '../../src/store/files/nameItems';
import {
  chooseItemAction,
  expectListedNames,
  findListedItem,
  getListedNames,
  pressListedItem,
} from '../support/libraryActions';
import { fillLargeLibrary } from '../support/libraryAtScale';
import {
  addImageAnnotationRow,
  addPdfDocument,
  createDiagramFile,
  createServicesWithLibrary,
  importDocument,
  type TestStore,
} from '../support/libraryData';
import { pressBackButton, renderApp, restartApp } from '../support/renderApp';
import { enterText, pressButton, pressRadio } from '../support/userActions';

async function addLevelPlans(store: TestStore) {
  for (const name of ['Level 2', 'Level 10', 'Level 1']) await importDocument(store, createDiagramFile(`${name}.vsdx`));
}

it('acceptance check 1: an empty app shows the empty-state text and an import button', async () => {
  await renderApp();

  expect(await screen.findByText('No files yet.')).toBeOnTheScreen();
  expect(screen.getByText('Import a diagram or open one from another app.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

describe('a row', () => {
  it('shows the name, badge, size and date', async () => {
    await renderApp(await createServicesWithLibrary(importDocument));

    expect(await findListedItem('Plan.vsdx')).toHaveTextContent(/^PlanVSDX\d+ KB · Today, \d+:\d\d/);
  });

  it('shows the thumbnail once the page has been captured', async () => {
    await renderApp(await createServicesWithLibrary(importDocument));

    await fireEventAsync(await screen.findByTestId('thumbnail-page-image', { includeHiddenElements: true }), 'load');

    const thumbnail = await within(await findListedItem('Plan.vsdx')).findByTestId('thumbnail', {
      includeHiddenElements: true,
    });
    expect(thumbnail.props.source.uri).toMatch(/cache\/.+\.png$/);
  });

  it("counts a PDF's annotations", async () => {
    await renderApp(
      await createServicesWithLibrary(async store => addImageAnnotationRow(store, (await addPdfDocument(store)).id)),
    );

    expect(await findListedItem('Plan.pdf')).toHaveAccessibleName(/1 annotation/);
  });

  it('explains an unsupported document instead of opening it', async () => {
    await renderApp(
      await createServicesWithLibrary(store =>
        importDocument(store, { name: 'Survey.vsd', bytes: buildVsd({ fileVersion: 5 }) }),
      ),
    );

    await pressListedItem('Survey.vsd');

    expect(await screen.findByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.getByText(/older than 2000/)).toBeOnTheScreen();
  });

  it('shows its menu on a long press', async () => {
    await renderApp(await createServicesWithLibrary(importDocument));

    await fireEventAsync(await findListedItem('Plan.vsdx'), 'longPress');

    expect(await screen.findByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  });
});

describe('sorting and layout', () => {
  it('lists the newest document first', async () => {
    await renderApp(await createServicesWithLibrary(addLevelPlans));

    await expectListedNames(['Level 1.vsdx', 'Level 10.vsdx', 'Level 2.vsdx']);
  });

  it('remembers sorting by name, in natural order', async () => {
    const services = await renderApp(await createServicesWithLibrary(addLevelPlans));

    await pressButton('Sort by: Date');
    await pressRadio('Name');
    await restartApp(services);

    await expectListedNames(['Level 1.vsdx', 'Level 2.vsdx', 'Level 10.vsdx']);
  });

  it('remembers the grid', async () => {
    const services = await renderApp(await createServicesWithLibrary(importDocument));

    await pressButton('Show as grid');
    await restartApp(services);

    await expectListedNames(['Plan.vsdx']);
    expect(screen.getByRole('button', { name: 'Show as list' })).toBeOnTheScreen();
  });
});

describe('a folder with 3,000 documents', () => {
  beforeEach(async () => {
    await renderApp(await createServicesWithLibrary(fillLargeLibrary));
    await pressListedItem('Site 1');
    await findListedItem('Drawing 3000.pdf');
  });

  it('mounts only the visible rows', () => {
    expect(getListedNames().length).toBeLessThan(40);
  });

  it('loads further documents when the list nears its end', async () => {
    const getList = () => screen.UNSAFE_getByType(FlashList.type);

    await fireEventAsync(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data).toHaveLength(200));
  });

  it('selects all of them, not only those that have been listed', async () => {
    await chooseItemAction('Drawing 3000.pdf', 'Select');

    await pressButton('Select all');

    expect(await screen.findByText('3000 selected')).toBeOnTheScreen();
  });

  it('counts all results of a search', async () => {
    await enterText('Search names and diagram text', 'drawing');

    expect(await screen.findByText(/^5000 results/)).toBeOnTheScreen();
  });
});

describe('search', () => {
  async function searchLibrary(searchText: string) {
    const services = await createServicesWithLibrary(async store => {
      const site = await createFolder(store, null, 'Site A');
      const level = await createFolder(store, site.id, 'Level 2');
      await importDocument(store, createDiagramFile('Network.vsdx', ['Firewall', 'Database DB-01 standby']), level.id);
      await importDocument(store, createDiagramFile('Racks.vsdx'), level.id);
    });
    await renderApp(services);
    await enterText('Search names and diagram text', searchText);
    return services;
  }

  it('finds a name in another folder and shows its location', async () => {
    await searchLibrary('netw');

    await expectListedNames(['Network.vsdx']);
    expect(screen.getByText('Site A › Level 2')).toBeOnTheScreen();
  });

  it('finds diagram text and shows the page and a snippet', async () => {
    await searchLibrary('db01');

    expect(await screen.findByText('Page 2 · Database DB-01 standby')).toBeOnTheScreen();
  });

  it('opens a text result at its match', async () => {
    await searchLibrary('db01');

    await pressListedItem('Network.vsdx');

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await searchLibrary('turbine');

    expect(await screen.findByText(/No name or diagram text matches “turbine”/)).toBeOnTheScreen();
  });

  it('shows a result in its folder', async () => {
    await searchLibrary('netw');

    await chooseItemAction('Network.vsdx', 'Show in folder');

    await expectListedNames(['Racks.vsdx', 'Network.vsdx']);
  });

  it('ends with the back button', async () => {
    const services = await searchLibrary('netw');
    await findListedItem('Network.vsdx');

    await pressBackButton(services);

    await expectListedNames(['Site A']);
  });
});
