import { screen } from '@testing-library/react-native';
import { buildVdx, encodeUtf8 } from '../builders/vdx/buildVdx';
import { buildVsd } from '../builders/vsd/buildVsd';
import { getDrawnAnnotations, openListedPdf, renderAnnotator } from '../support/annotatorActions';
import { createTestServices } from '../support/createTestServices';
import {
  chooseItemAction,
  expectListedNames,
  findListedItem,
  pickFiles,
  pressListedItem,
  sendFiles,
  submitNewFolder,
} from '../support/libraryActions';
import {
  createDiagramFile,
  createPdfFile,
  createServicesWithLibrary,
  importDocument,
  listStoredPaths,
} from '../support/libraryData';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';
import { tapOnPage } from '../support/viewportDriver';

const TEXT_FILE = { name: 'notes.vdx', bytes: encodeUtf8('Call the site manager.') };
const LARGE_FILE = { ...createDiagramFile('Campus.vsdx'), sizeBytes: 34_000_000 };

it('acceptance check 3: a .vsd from Visio 2013 is unsupported, with the advice to save it as .vsdx', async () => {
  await pickFiles(await renderApp(), { name: 'Plan.vsd', bytes: buildVsd({ applicationVersion: 15 }) });
  await screen.findByText("Can't open this file");

  expect(
    screen.getByText("This .vsd was saved by Visio 2013, which isn't supported. Save it as .vsdx and import again."),
  ).toBeOnTheScreen();
  await pressButton('Done');
  expect(await findListedItem('Plan.vsd')).toHaveTextContent(/Unsupported/);
});

it('acceptance check 4: a .txt file renamed to .vdx is refused and creates no document', async () => {
  const services = await renderApp();

  await pickFiles(services, TEXT_FILE);

  expect(await screen.findByText('This file is not a valid Visio diagram.')).toBeOnTheScreen();
  await pressButton('Done');
  expect(await screen.findByText('No files yet.')).toBeOnTheScreen();
  expect(listStoredPaths(services)).toEqual([]);
});

it.each([
  [
    'the wrong extension',
    { name: 'Plan.vsd', bytes: buildVdx() },
    'It looks like a .vdx file. Rename it and import again.',
  ],
  ['an edition before 2000', { name: 'Plan.vsd', bytes: buildVsd({ fileVersion: 5 }) }, /older than 2000/],
  ["a stencil's extension", createDiagramFile('Shapes.vssx'), /is a Visio stencil/],
  ['more than 100 MB', { ...LARGE_FILE, sizeBytes: 140_000_000 }, 'This file is larger than 100 MB.'],
])('explains a file with %s', async (_description, file, expectedText) => {
  await pickFiles(await renderApp(), file);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps a damaged diagram, with its status and reason', async () => {
  await pickFiles(await renderApp(), { name: 'Plan.vsd', bytes: buildVsd().slice(0, 600) });

  await pressButton('Done');

  expect(await findListedItem('Plan.vsd')).toHaveTextContent(/Failed.*damaged or incomplete/);
});

it('stops with "Not enough storage." below 50 MB', async () => {
  const services = await renderApp();
  services.fileSystem.freeBytes = 10_000_000;

  await pickFiles(services, createDiagramFile());

  expect(await screen.findByText('Not enough storage.')).toBeOnTheScreen();
});

it('says when the picker cannot open', async () => {
  const services = await renderApp();
  jest.spyOn(services.documentPicker, 'pickFiles').mockRejectedValueOnce(new Error('no activity found'));

  await pressButton('Import');

  expect(await screen.findByText(/The file picker couldn't open/)).toBeOnTheScreen();
});

describe('a single diagram', () => {
  it('opens in the viewer without another tap', async () => {
    await pickFiles(await renderApp(), createDiagramFile('Plan.vsdx', ['Pump', 'Valve']));

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  it('can be the bundled sample', async () => {
    await renderApp();

    await pressButton('Try a sample diagram');
    await screen.findByText('Page 1 of 3');
    await pressButton('Back');

    await expectListedNames(['Site A network.vsdx']);
  });
});

describe('several files', () => {
  it('open from their results', async () => {
    await pickFiles(await renderApp(), createDiagramFile('Plan.vsdx', ['Pump', 'Valve']), TEXT_FILE);

    await pressButton('Plan.vsdx');

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  it('each get their own result', async () => {
    await pickFiles(await renderApp(), createDiagramFile(), TEXT_FILE, await createPdfFile('Permit.pdf', 2));

    expect(await screen.findByText('2 of 3 files ready')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Plan.vsdx' })).toHaveTextContent(/1 page$/);
    expect(screen.getByRole('button', { name: 'Permit.pdf' })).toHaveTextContent(/2 pages$/);
    expect(screen.getByText('This file is not a valid Visio diagram.')).toBeOnTheScreen();
  });

  it('go into the open folder', async () => {
    const services = await renderApp();
    await submitNewFolder('Site A');
    await pressListedItem('Site A');

    await pickFiles(services, createDiagramFile('Plan.vsdx'), { name: 'Permit.vsd', bytes: buildVsd() });
    await screen.findByText('Saved in Site A');
    await pressButton('Done');

    await expectListedNames(['Permit.vsd', 'Plan.vsdx']);
  });

  it.each([
    ['Import anyway', ['Plan.vsdx', 'Campus.vsdx']],
    ['Skip', ['Plan.vsdx']],
  ])('continue after "%s" on the warning for one above 20 MB', async (buttonName, expectedNames) => {
    await pickFiles(await renderApp(), LARGE_FILE, createDiagramFile());
    await screen.findByText('“Campus.vsdx” is 34 MB. Opening it may be slow.');

    await pressButton(buttonName);
    await pressButton('Done');

    await expectListedNames(expectedNames);
  });
});

it('closes at once when a slow copy is canceled', async () => {
  const services = await renderApp();
  jest.spyOn(services.fileSystem, 'writeFile').mockReturnValueOnce(new Promise(() => undefined));
  await pickFiles(services, createDiagramFile());
  await screen.findByRole('progressbar', { name: 'Plan.vsdx' });

  await pressButton('Cancel');

  expect(await screen.findByText('No files yet.')).toBeOnTheScreen();
});

describe('open in', () => {
  it('shows the file that started the app', async () => {
    const services = createTestServices();
    services.incomingFiles.sendFiles([createDiagramFile('Plan.vsdx', ['Pump', 'Valve'])]);

    await renderApp(services);

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  it('replaces the diagram on screen, and leads back to Files', async () => {
    const services = await renderApp(await createServicesWithLibrary(importDocument));
    await pressListedItem('Plan.vsdx');

    await sendFiles(services, createDiagramFile('Permit.vsdx', ['Request', 'Approve']));
    await screen.findByText('Page 1 of 2');
    await pressButton('Back');

    await expectListedNames(['Permit.vsdx', 'Plan.vsdx']);
  });

  it.each([
    ['Share', 'Send to'],
    ['Delete', 'Delete “Plan.vsdx”?'],
  ])('closes what %s has opened for another document', async (actionLabel, layerText) => {
    const services = await renderApp(await createServicesWithLibrary(importDocument));
    await chooseItemAction('Plan.vsdx', actionLabel);
    await screen.findByText(layerText);

    await sendFiles(services, createDiagramFile('Permit.vsdx', ['Request', 'Approve']));

    await screen.findByText('Page 1 of 2');
    expect(screen.queryByText(layerText)).toBeNull();
  });

  it('discards a new note that is still empty', async () => {
    const services = await renderAnnotator();
    await pressButton('Text note');
    await tapOnPage({ x: 100, y: 100 });
    await screen.findByLabelText('Note text');

    await sendFiles(services, createDiagramFile('Permit.vsdx'));
    await screen.findByRole('button', { name: 'Mark up' });
    await pressButton('Back');
    await openListedPdf();

    expect(getDrawnAnnotations()).toEqual([]);
  });

  it('opens the existing document for the same attachment', async () => {
    const attachment = createDiagramFile('Plan.vsdx', ['Pump', 'Valve']);
    const services = await renderApp(await createServicesWithLibrary(store => importDocument(store, attachment)));

    await sendFiles(services, attachment);
    await screen.findByText('Page 1 of 2');
    await pressButton('Back');

    await expectListedNames(['Plan.vsdx']);
  });

  it('imports the files that started the app', async () => {
    const services = createTestServices();
    services.incomingFiles.sendFiles([createDiagramFile('%E5%9B%B3%E9%9D%A2.vsdx'), { name: null, bytes: buildVdx() }]);

    await renderApp(services);
    await pressButton('Done');

    await expectListedNames(['Untitled.vdx', '図面.vsdx']);
  });

  it('says which of several attachments is already there', async () => {
    const attachment = createDiagramFile();
    const services = await renderApp(await createServicesWithLibrary(store => importDocument(store, attachment)));

    await sendFiles(services, attachment, createDiagramFile('Permit.vsdx'));

    await screen.findByRole('button', { name: 'Done' });
    expect(screen.getByRole('button', { name: 'Plan.vsdx' })).toHaveTextContent(/Already in your files/);
  });
});
