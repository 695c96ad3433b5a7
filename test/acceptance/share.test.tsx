import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import type { OfferedFile } from '../../dev/fakes/FakeFileProvider';
import type { SentFile } from '../../dev/fakes/FakeOutbox';
import { AMPLE_FREE_BYTES } from '../../dev/fakes/MemoryFileSystem';
import type { AnnotationType } from '../../src/utils/annotations/Annotation';
import { buildEncryptedPdf } from '../builders/encryptedPdf';
import { buildVsd } from '../builders/vsd/buildVsd';
import type { TestServices } from '../support/createTestServices';
import { chooseItemAction, expectListedNames, pressListedItem } from '../support/libraryActions';
import {
  addPdfDocument,
  createPdfFile,
  createServicesWithLibrary,
  importDocument,
  type TestStore,
} from '../support/libraryData';
import { pressBackButton, renderApp, restartApp } from '../support/renderApp';
import { pressButtonToSend } from '../support/shareActions';
import { addMarkedUpPdf, annotatePdf } from '../support/shareData';
import { pressButton, pressRadio, pressSwitch } from '../support/userActions';
import { renderViewer } from '../support/viewerActions';
import { createSiteFile, DAMAGED_SECOND_PAGE, readPdfPages } from '../support/viewerData';

const SITE_FILE = createSiteFile();

let services: TestServices;

async function renderShareSheet(fileName: string, fillLibrary: (store: TestStore) => Promise<unknown>) {
  services = await renderApp(await createServicesWithLibrary(fillLibrary));
  await chooseItemAction(fileName, 'Share');
  await screen.findByText('Send to');
}

const shareImportedFile = (file: OfferedFile) => renderShareSheet(file.name, store => importDocument(store, file));

/** The library has the three-page "Site.vsdx", and its two-page "Site.pdf" with annotations of `types`. */
function shareMarkedUpSite(fileName = 'Site.pdf', types: AnnotationType[] = ['oval', 'arrow']) {
  return renderShareSheet(fileName, async store =>
    addMarkedUpPdf(store, await importDocument(store, SITE_FILE), types),
  );
}

async function shareAnnotatedImport() {
  const file = await createPdfFile();
  await renderShareSheet(file.name, async store => annotatePdf(store, await importDocument(store, file), ['stamp']));
  return file;
}

const sendTo = (destination: string) => pressButtonToSend(services, destination);

async function readSentPdf({ bytes }: SentFile) {
  const pages = (await PDFDocument.load(bytes)).getPages();
  await services.fileSystem.writeFile('received.pdf', bytes);
  return {
    pageCount: pages.length,
    annotationObjectCount: pages.flatMap(page => page.node.Annots()?.asArray() ?? []).length,
    text: (await readPdfPages(services, 'received.pdf')).map(page => page.text).join('\n'),
  };
}

describe('formats', () => {
  it('sends a diagram as it was imported, with its name and MIME type', async () => {
    await shareImportedFile(SITE_FILE);
    await pressRadio(/^Original/);

    const sentFile = await sendTo('More');

    expect(sentFile).toMatchObject({ name: 'Site.vsdx', mimeType: 'application/vnd.ms-visio.drawing' });
    expect(Buffer.compare(sentFile.bytes, SITE_FILE.bytes)).toBe(0);
  });

  it('converts all pages of a diagram that has no annotated PDF', async () => {
    await shareImportedFile(SITE_FILE);
    expect(screen.getByText('All 3 pages, converted to PDF')).toBeOnTheScreen();

    const sentFile = await sendTo('More');

    expect(sentFile).toMatchObject({ name: 'Site.pdf', mimeType: 'application/pdf' });
    expect(await readSentPdf(sentFile)).toMatchObject({ pageCount: 3 });
  });

  it("sends a diagram's annotated PDF, and says so", async () => {
    await shareMarkedUpSite('Site.vsdx');

    expect(screen.getByText('Site.pdf, with 2 editable annotations')).toBeOnTheScreen();
    expect(await readSentPdf(await sendTo('More'))).toMatchObject({ pageCount: 2, annotationObjectCount: 2 });
  });

  it("sends a PDF's source diagram as its original", async () => {
    await shareMarkedUpSite();
    await pressRadio(/^Original/);

    expect(await sendTo('More')).toMatchObject({ name: 'Site.vsdx' });
  });

  it('sends an imported PDF without its annotations as the original', async () => {
    const file = await shareAnnotatedImport();
    await pressRadio(/^Original/);

    expect(Buffer.compare((await sendTo('More')).bytes, file.bytes)).toBe(0);
  });

  it('flattens annotations into the page, and appends the text of notes', async () => {
    await shareMarkedUpSite('Site.pdf', ['stamp', 'note']);
    await pressRadio(/^Flattened/);

    expect(await readSentPdf(await sendTo('More'))).toEqual({
      pageCount: 3,
      annotationObjectCount: 0,
      text: expect.stringMatching(/APPROVED.*Check this/s),
    });
  });

  it('omits the notes page when its switch is off', async () => {
    await shareMarkedUpSite('Site.pdf', ['note']);
    await pressRadio(/^Flattened/);

    await pressSwitch(/^Add a notes page/);

    expect(await readSentPdf(await sendTo('More'))).toMatchObject({ pageCount: 2 });
  });

  it('has no notes switch when no annotation has text', async () => {
    await shareMarkedUpSite();

    await pressRadio(/^Flattened/);

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('remembers the last format across a restart', async () => {
    await shareImportedFile(SITE_FILE);
    await pressRadio(/^Flattened/);

    await restartApp(services);
    await chooseItemAction('Site.vsdx', 'Share');

    expect(await screen.findByRole('radio', { name: /^Flattened/ })).toBeChecked();
  });

  it.each([
    ['Contract.pdf', () => buildEncryptedPdf('secret')],
    ['Zones.vsd', () => buildVsd({ applicationVersion: 15 })],
    ['Damaged.vsdx', () => SITE_FILE.bytes.slice(0, -100)],
  ])('offers %s only as the unchanged original', async (name, buildBytes) => {
    const bytes = await buildBytes();
    await shareImportedFile({ name, bytes });

    expect(screen.getAllByRole('radio')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
    expect(Buffer.compare((await sendTo('More')).bytes, bytes)).toBe(0);
  });
});

describe('email', () => {
  it("opens a draft from the viewer, with the document's name as its subject", async () => {
    services = await renderViewer();
    await pressButton('Share');

    expect(await sendTo('Email')).toMatchObject({ destination: 'mail', name: 'Site.pdf', draft: { subject: 'Site' } });
  });

  it('falls back to the system share without a mail account', async () => {
    await shareImportedFile(SITE_FILE);
    services.mailer.hasMailAccount = false;

    expect(await sendTo('Email')).toMatchObject({ destination: 'share', name: 'Site.pdf', draft: { subject: 'Site' } });
  });
});

describe('print', () => {
  it('acceptance check 11: Print opens the system dialog with the page count of the PDF', async () => {
    await shareMarkedUpSite('Site.pdf', ['stamp', 'note']);
    await pressBackButton(services);
    await pressListedItem('Site.pdf');
    await screen.findByRole('button', { name: 'Freehand' });
    await pressButton('Share');

    const sentFile = await sendTo('Print');

    expect(sentFile).toMatchObject({ destination: 'print', printOptions: { jobName: 'Site.pdf', isLandscape: true } });
    expect(await readSentPdf(sentFile)).toMatchObject({ pageCount: 2 });
  });

  it.each([/^Original/, /^PDF/])('draws the annotations in for the format %s', async format => {
    await shareAnnotatedImport();
    await pressRadio(format);

    expect(await readSentPdf(await sendTo('Print'))).toMatchObject({ annotationObjectCount: 0, text: 'APPROVED' });
  });

  it('draws the annotations in for Original on a converted PDF', async () => {
    await shareMarkedUpSite('Site.pdf', ['stamp']);
    await pressRadio(/^Original/);

    expect((await readSentPdf(await sendTo('Print'))).text).toContain('APPROVED');
  });

  it('includes the notes page for Flattened', async () => {
    await shareMarkedUpSite('Site.pdf', ['note']);
    await pressRadio(/^Flattened/);

    expect(await readSentPdf(await sendTo('Print'))).toMatchObject({ pageCount: 3 });
  });

  it('prints a Visio original through a temporary PDF', async () => {
    await shareImportedFile(SITE_FILE);
    await pressRadio(/^Original/);

    expect(await readSentPdf(await sendTo('Print'))).toMatchObject({ pageCount: 3 });
  });
});

describe('preview', () => {
  beforeEach(async () => {
    await shareMarkedUpSite();
    await pressButton('Preview');
    await screen.findByTestId('pdf-view');
  });

  it('shows the file that is then sent', async () => {
    const { uri } = screen.getByTestId('pdf-view').props;

    const { draft } = await sendTo('Email');

    expect(services.fileSystem.getFileUri(draft.attachment.path)).toBe(uri);
  });

  it('returns to the share sheet on back', async () => {
    await pressBackButton(services);

    expect(await screen.findByRole('radio', { name: /^Original/ })).toBeOnTheScreen();
  });

  it('says when the PDF view fails', async () => {
    await fireEventAsync(screen.getByTestId('pdf-view'), 'error', 'damaged');

    expect(screen.getByText("The preview couldn't be shown")).toBeOnTheScreen();
  });
});

describe('problems', () => {
  it('asks before it sends a PDF with a page that could not be drawn', async () => {
    await shareImportedFile(createSiteFile({ parts: DAMAGED_SECOND_PAGE }));

    await pressButton('Email');

    expect(await screen.findByText(/^Page 2 couldn't be drawn/)).toBeOnTheScreen();
    expect(services.mailer.sentFiles).toEqual([]);
    expect(await sendTo('Continue')).toMatchObject({ destination: 'mail' });
  });

  it('explains a full disk, and retries', async () => {
    await shareImportedFile(SITE_FILE);
    services.fileSystem.freeBytes = 0;

    await pressButton('Email');
    await screen.findByText('Not enough storage.');
    services.fileSystem.freeBytes = AMPLE_FREE_BYTES;

    expect(await sendTo('Retry')).toMatchObject({ destination: 'mail' });
  });

  it('reports a failure of the system dialog, and retries', async () => {
    await shareImportedFile(SITE_FILE);
    jest.spyOn(services.printer, 'printPdf').mockRejectedValueOnce(new Error('no print service'));

    await pressButton('Print');
    await screen.findByText("Couldn't share this file");

    expect(await sendTo('Retry')).toMatchObject({ destination: 'print' });
  });

  it('returns to the share sheet, and sends nothing, when preparing is canceled', async () => {
    await shareImportedFile(SITE_FILE);
    let finishCopy;
    jest.spyOn(services.fileSystem, 'copyFile').mockReturnValueOnce(new Promise(resolve => (finishCopy = resolve)));
    await pressRadio(/^Original/);
    await pressButton('Email');

    await pressButton('Cancel');
    finishCopy();

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull());
    expect(screen.getByText('Send to')).toBeOnTheScreen();
    expect(services.mailer.sentFiles).toEqual([]);
  });
});

describe('a PDF that opens but cannot be rewritten', () => {
  /** It ends in a truncated update. pdf-lib parses every byte, and pdf.js follows the last complete trailer. */
  async function createDamagedFile() {
    const { name, bytes } = await createPdfFile();
    return { name, bytes: new Uint8Array(Buffer.concat([bytes, Buffer.from('\ntrailer\n<< /Title (')])) };
  }

  it('is printed unchanged when it has no annotations', async () => {
    const file = await createDamagedFile();
    await shareImportedFile(file);

    expect((await sendTo('Print')).bytes).toEqual(file.bytes);
  });

  async function shareAnnotatedFile() {
    const file = await createDamagedFile();
    await renderShareSheet(file.name, async store => annotatePdf(store, await importDocument(store, file), ['oval']));
  }

  it('says before sending that its pages become pictures', async () => {
    await shareAnnotatedFile();

    await pressButton('Email');

    expect(await screen.findByText('The pages will be sent as pictures')).toBeOnTheScreen();
    expect(services.mailer.sentFiles).toEqual([]);
  });

  it('is sent with its annotations', async () => {
    await shareAnnotatedFile();
    await pressButton('Email');

    await pressButton('Continue');

    await waitFor(() => expect(services.mailer.sentFiles).toHaveLength(1));
    expect(await readSentPdf(services.mailer.sentFiles[0])).toMatchObject({ pageCount: 1, annotationObjectCount: 1 });
  });

  it('names a page that cannot be drawn', async () => {
    await shareAnnotatedFile();
    jest.spyOn(services.pageRasterizer, 'rasterizeRegion').mockRejectedValue(new Error('page is damaged'));

    await pressButton('Email');

    expect(await screen.findByText(/Page 1 couldn't be drawn/)).toBeOnTheScreen();
  });
});

it('shows progress, and can be canceled, while a long PDF is searched for comments', async () => {
  services = await renderApp(await createServicesWithLibrary(addPdfDocument));
  jest.spyOn(services.pageRasterizer, 'getPageComments').mockReturnValue(new Promise(() => undefined));
  await chooseItemAction('Plan.pdf', 'Share');
  await screen.findByRole('progressbar', { name: 'Preparing your file' });

  await pressButton('Cancel');

  await expectListedNames(['Plan.pdf']);
});
