import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { PDFString, type PDFPage } from 'pdf-lib';
import { addPdfAnnotation } from '../builders/annotations';
import { buildEncryptedPdf } from '../builders/encryptedPdf';
import { renderAnnotator } from '../support/annotatorActions';
import { pickFiles } from '../support/libraryActions';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton, pressRadio } from '../support/userActions';
import { dragOnPage, tapOnPage } from '../support/viewportDriver';

/** Inside the rectangle of `addPdfAnnotation`, on the displayed page. */
const ANNOTATION_POINT = { x: 120, y: 690 };

function drawLabels([firstPage, secondPage]: PDFPage[]) {
  firstPage.drawText('Server DB-01', { x: 50, y: 700 });
  firstPage.drawText('Printer', { x: 400, y: 700 });
  secondPage.drawText('Backup of db01', { x: 50, y: 100 });
}

async function tapPdfAnnotation(getEntries: (pages: PDFPage[]) => object) {
  await renderAnnotator([], pages => addPdfAnnotation(pages[0], getEntries(pages)));
  await tapOnPage(ANNOTATION_POINT);
}

function createUrlLink(url: string) {
  return { Subtype: 'Link', A: { S: 'URI', URI: PDFString.of(url) } };
}

async function reportPdfViewError(reason: string) {
  await fireEventAsync(await screen.findByTestId('pdf-view'), 'error', reason);
}

describe('a PDF of 117 pages', () => {
  it('mounts only the pages near the screen while it scrolls', async () => {
    await renderAnnotator([], ([{ doc }]) => {
      while (doc.getPageCount() < 117) doc.addPage([600, 800]);
    });

    await dragOnPage([
      { x: 300, y: 400 },
      { x: 300, y: -40_000 },
    ]);

    await screen.findByText(/^Page 5\d of 117$/);
    expect(screen.getAllByTestId(/^viewport-page-/).length).toBeLessThanOrEqual(5);
  });
});

it('jumps to a page from the page picker', async () => {
  await renderAnnotator();
  await pressButton('Page 1 of 2');

  await pressButton('Page 2');

  expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
});

it('releases the PDF when the user leaves it', async () => {
  const { pageRasterizer } = await renderAnnotator();

  await pressButton('Back');

  await waitFor(() => expect(pageRasterizer.openDocumentCount).toBe(0));
});

it('finds text on all pages, whatever its case and hyphens, and steps to the next match', async () => {
  await renderAnnotator([], drawLabels);
  await pressButton('Find');
  await enterText('Text to find', 'db-01');
  await screen.findByText('1 of 2');

  await pressButton('Next match');

  expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
});

it('offers each label of the page to screen readers', async () => {
  await renderAnnotator([], drawLabels);
  await pressButton('Annotations');

  await pressRadio('Page text');

  expect(await screen.findByText('Server DB-01')).toBeOnTheScreen();
});

describe('a tap', () => {
  it('follows a page link, and offers the way back', async () => {
    await tapPdfAnnotation(pages => ({ Subtype: 'Link', Dest: [pages[1].ref, 'Fit'] }));
    await screen.findByText('Page 2 of 2');

    await pressButton('Back to page 1');

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  it('shows the address of a web link before it opens', async () => {
    await tapPdfAnnotation(() => createUrlLink('https://example.com/manual'));

    expect(await screen.findByText('https://example.com/manual')).toBeOnTheScreen();
  });

  it('ignores a link with another scheme', async () => {
    await tapPdfAnnotation(() => createUrlLink('ftp://example.com/manual'));
    await tapOnPage(ANNOTATION_POINT);

    expect(screen.queryByText('Open this link?')).toBeNull();
  });

  it('shows the text of a note that came with the file', async () => {
    await tapPdfAnnotation(() => ({ Subtype: 'Text', Contents: PDFString.of('Moved in revision B') }));

    expect(await screen.findByText('Moved in revision B')).toBeOnTheScreen();
  });
});

describe('an encrypted PDF', () => {
  beforeEach(async () =>
    pickFiles(await renderApp(), { name: 'Contract.pdf', bytes: await buildEncryptedPdf('secret') }),
  );

  async function submitPassword(password: string) {
    await reportPdfViewError('passwordRequired');
    await enterText('Password', password);
    await pressButton('Open');
  }

  it('opens read-only, and says why the tools are off', async () => {
    expect(await screen.findByText("This PDF is protected, so it can't be marked up.")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Freehand' })).toBeNull();
  });

  it('opens with the password that the user enters', async () => {
    await submitPassword('secret');

    expect(await screen.findByTestId('pdf-view')).toHaveProp('password', 'secret');
  });

  it('keeps a wrong password in the field for correction', async () => {
    await submitPassword('secrt');

    await reportPdfViewError('passwordRequired');

    expect(await screen.findByDisplayValue('secrt')).toBeOnTheScreen();
  });

  it('asks again after a wrong password', async () => {
    await submitPassword('guess');

    await reportPdfViewError('passwordRequired');

    expect(await screen.findByText(/^That password is incorrect/)).toBeOnTheScreen();
  });
});

it('explains that a damaged PDF cannot be opened', async () => {
  await pickFiles(await renderApp(), {
    name: 'Survey.pdf',
    bytes: new Uint8Array(Buffer.from('%PDF-1.7\n1 0 obj\n<<')),
  });

  await reportPdfViewError('damaged');

  expect(await screen.findByText(/^The file is damaged/)).toBeOnTheScreen();
});
