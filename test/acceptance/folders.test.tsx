import { screen } from '@testing-library/react-native';
import { createFolder } from '../../src/store/files/nameItems';
import {
  chooseItemAction,
  expectListedNames,
  findListedItem,
  pressListedItem,
  submitNewFolder,
} from '../support/libraryActions';
import {
  addImageAnnotationRow,
  addPdfDocument,
  createServicesWithLibrary,
  importDocument,
  listStoredPaths,
} from '../support/libraryData';
import { pressBackButton, renderApp } from '../support/renderApp';
import type { TestServices } from '../support/createTestServices';
import { addEndedUpload } from '../support/uploadData';
import { enterText, pressButton } from '../support/userActions';

let services: TestServices;

// "Plan.vsdx" is in the root. Its PDF is in "Site A", with two annotations and an unsent upload.
beforeEach(async () => {
  services = await createServicesWithLibrary(async store => {
    const folder = await createFolder(store, null, 'Site A');
    const diagram = await importDocument(store);
    const pdf = await addPdfDocument(store, { folderId: folder.id, sourceDocumentId: diagram.id });
    await addImageAnnotationRow(store, pdf.id);
    await addImageAnnotationRow(store, pdf.id);
    await addEndedUpload(store, pdf.id, 'failed');
  });
  await renderApp(services);
  await findListedItem('Site A');
});

async function openNewSubfolder() {
  await pressListedItem('Site A');
  await submitNewFolder('Permits');
  await pressListedItem('Permits');
  await screen.findByText('This folder is empty');
}

async function selectBothItems() {
  await chooseItemAction('Plan.vsdx', 'Select');
  await pressListedItem('Site A');
}

it('acceptance check 8: a PDF remains after its source is moved beside it and deleted', async () => {
  await chooseItemAction('Plan.vsdx', 'Move');
  await pressButton('Site A');
  await pressButton('Move here');
  await expectListedNames(['Site A']);
  await pressListedItem('Site A');
  await expectListedNames(['Plan.pdf', 'Plan.vsdx']);

  await chooseItemAction('Plan.vsdx', 'Delete');
  await screen.findByText(/The converted PDF stays/);
  await pressButton('Delete');

  await expectListedNames(['Plan.pdf']);
});

it('acceptance check 12: "site a" beside "Site A" shows a duplicate-name error', async () => {
  await submitNewFolder('site a');

  expect(await screen.findByText('The name “site a” is already taken here. Choose another name.')).toBeOnTheScreen();
});

describe('naming', () => {
  it.each([
    [0, 'Enter a name.'],
    [101, 'Use 100 characters or fewer.'],
  ])('refuses a folder name of %i characters', async (length, expectedError) => {
    await submitNewFolder('a'.repeat(length));

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it('creates the folder once its name is corrected', async () => {
    await submitNewFolder('site a');
    await screen.findByText(/already taken/);

    await enterText('Name', 'Site B');
    await pressButton('Create');

    await expectListedNames(['Site B', 'Site A', 'Plan.vsdx']);
  });

  it('renames a document', async () => {
    await chooseItemAction('Plan.vsdx', 'Rename');
    await enterText('Name', 'Level 2');
    await pressButton('Save');

    await expectListedNames(['Site A', 'Level 2.vsdx']);
  });
});

describe('navigating', () => {
  it('jumps to an ancestor from the breadcrumb', async () => {
    await openNewSubfolder();

    await pressButton('All files');

    await expectListedNames(['Site A', 'Plan.vsdx']);
  });

  it('goes up one folder with the back button', async () => {
    await openNewSubfolder();

    await pressBackButton(services);

    await expectListedNames(['Permits', 'Plan.pdf']);
  });

  it('leaves the back button to the system in the root folder', () => {
    expect(services.backButton.press()).toBe(false);
  });
});

describe('moving', () => {
  it('does not offer a folder as its own destination', async () => {
    await selectBothItems();

    await pressButton('Move');

    expect(await screen.findByRole('button', { name: 'Site A' })).toBeDisabled();
  });

  it('moves a selection into a folder made in the picker', async () => {
    await selectBothItems();
    await pressButton('Move');
    await submitNewFolder('Archive');

    await pressButton('Move here');

    await expectListedNames(['Archive']);
    expect(await findListedItem('Archive')).toHaveTextContent(/2 items/);
  });
});

describe('duplicating', () => {
  it("keeps a PDF's annotations", async () => {
    await pressListedItem('Site A');

    await chooseItemAction('Plan.pdf', 'Duplicate');

    expect(await findListedItem('Plan (2).pdf')).toHaveAccessibleName(/2 annotations/);
  });

  it('says when storage is too low', async () => {
    services.fileSystem.freeBytes = 10_000_000;

    await chooseItemAction('Plan.vsdx', 'Duplicate');

    expect(await screen.findByText(/Not enough storage\./)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('names what goes with a folder', async () => {
    await selectBothItems();

    await pressButton('Delete');

    expect(await screen.findByText(/This also deletes 1 document, 2 annotations, 1 unsent upload\./)).toBeOnTheScreen();
  });

  it('deletes nothing when the confirmation is canceled', async () => {
    await chooseItemAction('Plan.vsdx', 'Delete');

    await pressButton('Cancel');

    await expectListedNames(['Site A', 'Plan.vsdx']);
  });

  it('removes everything that is selected from storage', async () => {
    await chooseItemAction('Plan.vsdx', 'Select');
    await pressButton('Select all');
    await pressButton('Delete');
    await screen.findByText('Delete 2 items?');

    await pressButton('Delete');

    await screen.findByText('No files yet.');
    // An outgoing copy expires by age instead, because a mail draft may still need it.
    expect(listStoredPaths(services)).toEqual([]);
  });

  it('shows the parent after the open folder is deleted', async () => {
    await openNewSubfolder();
    await chooseItemAction('Permits', 'Delete');

    await pressButton('Delete');

    await expectListedNames(['Plan.pdf']);
  });
});
