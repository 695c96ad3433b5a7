import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFolder } from '../../src/store/files/nameItems';
import type { TestServices } from '../support/createTestServices';
import { findListedItem, pressListedItem } from '../support/libraryActions';
import { createDiagramFile, createServicesWithLibrary, importDocument } from '../support/libraryData';
import { renderApp, restartApp } from '../support/renderApp';
import { enterText, pressButton, pressRadio, pressSwitch, pressTab } from '../support/userActions';
import { openListedDiagram, renderViewer } from '../support/viewerActions';
import {
  createSiteFile,
  DAMAGED_SECOND_PAGE,
  hasBookmarks,
  listPdfPaths,
  readPdfPages,
  type VsdxSpec,
} from '../support/viewerData';

async function renderConvert(spec?: VsdxSpec) {
  const services = await renderViewer(spec);
  await pressButton('Convert to PDF');
  await screen.findByRole('button', { name: 'Convert' });
  return services;
}

async function enterPageRange(pageRange: string) {
  await pressRadio('Custom');
  await enterText('Page range', pageRange);
}

function setMargin(marginMm: number) {
  return fireEventAsync(screen.getByLabelText('Margins'), 'valueChange', marginMm);
}

/** Returns the path of the PDF, once the annotator shows it. */
async function submitConversion(services: TestServices, buttonName = 'Convert') {
  await pressButton(buttonName);
  await screen.findByText(/^Page 1 of/);
  return listPdfPaths(services).at(-1)!;
}

function expectChecked(radioName: string) {
  return waitFor(() => expect(screen.getByRole('radio', { name: radioName })).toBeChecked());
}

it('acceptance check 5: pages "1,3" on A4 landscape give a 2-page A4 landscape PDF in the same folder', async () => {
  const services = await createServicesWithLibrary(async store => {
    const folder = await createFolder(store, null, 'Site A');
    await importDocument(store, createSiteFile(), folder.id);
  });
  await renderApp(services);
  await pressListedItem('Site A');
  await openListedDiagram();

  await pressButton('Convert to PDF');
  await enterPageRange('1,3');
  await pressRadio('A4');
  await pressRadio('Landscape');
  const pdfPath = await submitConversion(services);

  expect(await readPdfPages(services, pdfPath)).toEqual([
    { width: 842, height: 595, text: 'Plan label' },
    { width: 842, height: 595, text: 'Power label' },
  ]);
  await pressButton('Back');
  await pressButton('Back');
  expect(await findListedItem('Site.pdf')).toBeOnTheScreen();
});

describe('the output', () => {
  it('keeps the size of each page under "Fit to drawing"', async () => {
    const services = await renderConvert({
      pages: [
        { widthIn: 17, heightIn: 11 },
        { widthIn: 4, heightIn: 6 },
      ],
    });

    const pdfPath = await submitConversion(services);

    expect(await readPdfPages(services, pdfPath)).toMatchObject([
      { width: 1224, height: 792 },
      { width: 288, height: 432 },
    ]);
  });

  it('has the page that the viewer showed under "Current"', async () => {
    const services = await renderViewer();
    await pressButton('Page 2, Racks');
    await screen.findByText('Page 2 of 3');

    await pressButton('Convert to PDF');
    await pressRadio('Current');
    const pdfPath = await submitConversion(services);

    expect(await readPdfPages(services, pdfPath)).toMatchObject([{ text: 'Racks label' }]);
  });

  it('has bookmarks by default', async () => {
    const services = await renderConvert();

    expect(await hasBookmarks(services, await submitConversion(services))).toBe(true);
  });

  it('has no bookmarks when they are switched off', async () => {
    const services = await renderConvert();

    await pressSwitch('Page names as bookmarks');

    expect(await hasBookmarks(services, await submitConversion(services))).toBe(false);
  });

  it('is announced with " (2)" when its name is taken', async () => {
    await submitConversion(await renderConvert());
    await pressButton('Back');

    await pressButton('Convert to PDF');

    expect(await screen.findByText('Site (2).pdf')).toBeOnTheScreen();
  });

  it('comes with a message about a page that could not be drawn', async () => {
    await submitConversion(await renderConvert({ parts: DAMAGED_SECOND_PAGE }));

    expect(screen.getByText("Page 2 couldn't be drawn, so the PDF shows a notice in its place.")).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it.each([
    ['4', 'Use page numbers from 1 to 3.'],
    ['3,1', 'List each page once, from lowest to highest.'],
    ['1-x', 'Use page numbers and ranges, like 1-3,5.'],
  ])('disables Convert for the range "%s" and says why', async (pageRange, expectedMessage) => {
    await renderConvert();

    await enterPageRange(pageRange);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('button', { name: 'Convert' })).toBeDisabled();
  });

  it('disables Convert for an empty range', async () => {
    await renderConvert();

    await pressRadio('Custom');

    expect(screen.getByRole('button', { name: 'Convert' })).toBeDisabled();
  });

  it('disables Convert for margins that leave no printable area and says why', async () => {
    await renderConvert({ pages: [{ name: 'Tag', widthIn: 3, heightIn: 2 }] });

    await setMargin(30);

    expect(screen.getByRole('alert')).toHaveTextContent(/leave no room on “Tag”/);
    expect(screen.getByRole('button', { name: 'Convert' })).toBeDisabled();
  });

  it('disables the orientation for "Fit to drawing"', async () => {
    await renderConvert();

    expect(screen.getByRole('radio', { name: 'Landscape' })).toBeDisabled();
  });

  it('names the layers that are switched off', async () => {
    await renderViewer();
    await pressButton('Layers');
    await pressSwitch('Labels');
    await pressButton('Close layers');

    await pressButton('Convert to PDF');

    expect(await screen.findByText('The PDF leaves out the layer Labels.')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('states the page count, paper and scale', async () => {
    await renderConvert();

    await enterPageRange('1,3');
    await pressRadio('A4');
    await setMargin(10);

    expect(screen.getByText('2 pages · A4 landscape · 88% scale')).toBeOnTheScreen();
  });

  it('draws the printed page with the chosen color mode and background', async () => {
    const { pageRasterizer } = await renderConvert();

    await pressRadio('Grayscale');
    await pressRadio('White');

    const expectedRequest = { isGrayscale: true, source: { path: expect.stringContaining('page-0.print.white.') } };
    await waitFor(() => expect(pageRasterizer.requests.at(-1)).toMatchObject(expectedRequest));
  });

  it('steps through the pages of the range', async () => {
    await renderConvert();
    await enterPageRange('1,3');

    await pressButton('Preview next page');

    expect(await screen.findByLabelText('Preview of Power')).toBeOnTheScreen();
  });
});

describe('remembered settings', () => {
  it('survive a restart', async () => {
    const services = await renderConvert();
    await pressRadio('A3');
    await submitConversion(services);

    await restartApp(services);
    await openListedDiagram();
    await pressButton('Convert to PDF');

    await expectChecked('A3');
  });

  it('do not carry a custom range over to another diagram', async () => {
    const services = await createServicesWithLibrary(async store => {
      await importDocument(store, createSiteFile());
      await importDocument(store, createDiagramFile('Other.vsdx', ['A', 'B', 'C']));
    });
    await renderApp(services);
    await openListedDiagram();
    await pressButton('Convert to PDF');
    await enterPageRange('1,3');
    await submitConversion(services);

    await restartApp(services);
    await openListedDiagram('Other.vsdx');
    await pressButton('Convert to PDF');

    await expectChecked('All');
  });

  it('are the ones that Settings edits', async () => {
    await renderApp(await createServicesWithLibrary(store => importDocument(store, createSiteFile())));
    await pressTab('Settings');
    await pressButton(/^Convert settings/);
    await pressRadio('Tabloid');
    await pressButton('Back');

    await pressTab('Files');
    await openListedDiagram();
    await pressButton('Convert to PDF');

    await expectChecked('Tabloid');
  });

  it('are summarized in Settings', async () => {
    const services = await renderConvert();
    await pressRadio('A4');
    await pressRadio('Grayscale');
    await submitConversion(services);

    await restartApp(services);
    await pressTab('Settings');

    expect(await screen.findByText('A4, grayscale')).toBeOnTheScreen();
  });
});

describe('a conversion that cannot finish', () => {
  it('stops with "Not enough storage." below 50 MB', async () => {
    const services = await renderConvert();
    services.fileSystem.freeBytes = 49_000_000;

    await pressButton('Convert');

    expect(await screen.findByText('Not enough storage.')).toBeOnTheScreen();
  });

  it('succeeds on Retry after a failed write', async () => {
    const services = await renderConvert();
    const writeSpy = jest.spyOn(services.fileSystem, 'writeFile').mockRejectedValue(new Error('EIO'));
    await pressButton('Convert');
    await screen.findByText("Couldn't make the PDF");
    writeSpy.mockRestore();

    await submitConversion(services, 'Retry');

    expect(listPdfPaths(services)).toHaveLength(1);
  });

  it('makes no PDF after Cancel', async () => {
    const services = await renderConvert();
    let reportFreeBytes = (_freeBytes: number) => {};
    jest
      .spyOn(services.fileSystem, 'getFreeBytes')
      .mockReturnValue(new Promise(resolve => (reportFreeBytes = resolve)));
    await pressButton('Convert');

    await pressButton('Cancel');
    reportFreeBytes(services.fileSystem.freeBytes);

    await screen.findByRole('button', { name: 'Convert' });
    expect(listPdfPaths(services)).toEqual([]);
  });
});
