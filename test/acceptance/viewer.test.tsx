import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { addDocument } from '../../src/store/storage/addDocument';
import { buildBmp, buildDib } from '../builders/pictures/bitmaps';
import { createRectangle } from '../builders/vsdx/diagramSpec';
import type { TestServices } from '../support/createTestServices';
import { findListedItem, pickFiles, pressListedItem } from '../support/libraryActions';
import { addInterruptedDiagram, createServicesWithLibrary } from '../support/libraryData';
import { renderApp, restartApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';
import { openListedDiagram, renderViewer } from '../support/viewerActions';
import {
  createSiteFile,
  DAMAGED_SECOND_PAGE,
  EMPTY_PAGE_POINT,
  listPdfPaths,
  RECTANGLE_CENTER,
} from '../support/viewerData';
import { pinchOnPage, swipeToPage, tapOnPage, waitForPageTransform } from '../support/viewportDriver';

function waitForAnnotator(pageNumber: number) {
  return screen.findByLabelText(new RegExp(`^PDF page ${pageNumber} of 3`));
}

function expectPageDrawn({ pageRasterizer }: TestServices, pageIndex: number) {
  const source = { type: 'svg', path: expect.stringContaining(`/page-${pageIndex}.`) };
  return waitFor(() =>
    expect(pageRasterizer.requests).toContainEqual(expect.objectContaining({ priority: 'visible', source })),
  );
}

describe('acceptance check 2: an imported 3-page .vsdx', () => {
  it('lists with the VSDX badge', async () => {
    await pickFiles(await renderApp(), createSiteFile());
    await screen.findByText('Page 1 of 3');

    await pressButton('Back');

    expect(await findListedItem('Site.vsdx')).toHaveTextContent(/VSDX/);
  });

  it('opens at "Page 1 of 3" and changes pages', async () => {
    await pickFiles(await renderApp(), createSiteFile());
    await screen.findByText('Page 1 of 3');

    await swipeToPage('next');

    expect(await screen.findByText('Page 2 of 3')).toBeOnTheScreen();
  });
});

describe('pages', () => {
  it('draws the page that is chosen in the strip', async () => {
    const services = await renderViewer();

    await pressButton('Page 3, Power');

    await screen.findByRole('button', { name: 'Page 3, Power', selected: true });
    await expectPageDrawn(services, 2);
  });

  it('goes to a page of a long document through the page picker', async () => {
    await renderViewer({ pages: Array.from({ length: 30 }, (_value, index) => ({ name: `Level ${index + 1}` })) });

    await pressButton('Page 1 of 30');
    await pressButton('Page 24, Level 24');

    expect(await screen.findByText('Page 24 of 30')).toBeOnTheScreen();
  });

  it('has no page strip for a single page', async () => {
    await renderViewer({ pages: [{ name: 'Plan' }] });

    expect(screen.queryByRole('button', { name: /^Page 1/ })).toBeNull();
  });
});

describe('controls', () => {
  it('hides them on a tap', async () => {
    await renderViewer();

    await tapOnPage(EMPTY_PAGE_POINT);

    expect(screen.queryAllByRole('button')).toHaveLength(0);
  });

  it('shows them again on the next tap', async () => {
    await renderViewer();
    await tapOnPage(EMPTY_PAGE_POINT);

    await tapOnPage(EMPTY_PAGE_POINT);

    expect(await screen.findByRole('button', { name: 'Mark up' })).toBeOnTheScreen();
  });
});

describe('a partial diagram', () => {
  it('shows a placeholder for a page that failed', async () => {
    await renderViewer({ parts: DAMAGED_SECOND_PAGE });

    await pressButton('Page 2, Racks');

    expect(await screen.findByText("This page couldn't be drawn")).toBeOnTheScreen();
  });

  it('names the limit that a page exceeds', async () => {
    let group = {};
    for (let depth = 0; depth <= 100; depth++) group = { children: [group] };
    await renderViewer({ pages: [{ name: 'Plan' }, { name: 'Nested', shapes: [group] }] });

    await pressButton('Page 2, Nested');

    expect(await screen.findByText(/nested more than 100 levels/)).toBeOnTheScreen();
  });

  it('says in a banner what is affected', async () => {
    const picture = createRectangle({ picture: { type: 'Bitmap', bytes: new Uint8Array(16) } });

    await renderViewer({ pages: [{ shapes: [picture, picture] }, {}], parts: DAMAGED_SECOND_PAGE });

    expect(screen.getByRole('alert')).toHaveTextContent("1 page couldn't be drawn. 2 pictures aren't fully shown.");
  });

  it('names the limit that a picture exceeds', async () => {
    const bytes = buildBmp(buildDib({ width: 20_000, height: 20_000, bitsPerPixel: 24, rows: [[0]] }));

    await renderViewer({ pages: [{ shapes: [createRectangle({ picture: { type: 'Bitmap', bytes } })] }] });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A picture is too large to show: it has more than 100 megapixels.',
    );
  });

  it('lets the user dismiss the banner', async () => {
    await renderViewer({ parts: DAMAGED_SECOND_PAGE });

    await pressButton('Dismiss');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a pending diagram', () => {
  /** The launch cannot draw the diagram, because the disk is full. */
  async function renderAppWithPendingDiagram() {
    const services = await createServicesWithLibrary(async store => {
      await store.services.fileSystem.writeFile('temporary/new', createSiteFile().bytes);
      await addDocument(store, 'temporary/new', { folderId: null, name: 'Site', kind: 'vsdx', parseStatus: 'pending' });
    });
    const writeSpy = jest.spyOn(services.fileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    await renderApp(services);
    await waitFor(() => expect(writeSpy).toHaveBeenCalled());
    return { services, freeStorage: () => writeSpy.mockRestore() };
  }

  it('is drawn when it is opened', async () => {
    const { services, freeStorage } = await renderAppWithPendingDiagram();
    freeStorage();

    await pressListedItem('Site.vsdx');

    await expectPageDrawn(services, 0);
  });

  it('offers Retry for a page that could not be stored', async () => {
    const { services, freeStorage } = await renderAppWithPendingDiagram();
    await pressListedItem('Site.vsdx');
    await screen.findByRole('button', { name: 'Retry' });
    freeStorage();

    await pressButton('Retry');

    await expectPageDrawn(services, 0);
  });
});

describe('a diagram that failed because the app was ended twice', () => {
  async function renderAppWithInterruptedDiagram(stepName: string) {
    return renderApp(
      await createServicesWithLibrary(store => addInterruptedDiagram(store, createSiteFile(), stepName)),
    );
  }

  it('can be opened from its menu', async () => {
    const services = await renderAppWithInterruptedDiagram('open');
    await pressListedItem('Site.vsdx');

    await pressButton('Try opening again');

    await expectPageDrawn(services, 0);
  });

  it('offers Retry for the page that failed', async () => {
    const services = await renderAppWithInterruptedDiagram('draw page 0');
    await pressListedItem('Site.vsdx');

    await pressButton('Retry');

    await expectPageDrawn(services, 0);
  });
});

describe('resume', () => {
  it('shows the page from the cache before the rasterizer has opened it', async () => {
    const services = await renderViewer();
    await expectPageDrawn(services, 0);
    await restartApp(services);
    jest.spyOn(services.pageRasterizer, 'openDocument').mockReturnValue(new Promise(() => undefined));

    await openListedDiagram();

    await waitFor(() => expect(screen.getByTestId('viewport-page-0').findAllByType(Image)).toHaveLength(1));
  });

  it('reopens at the same page and zoom after a restart', async () => {
    const services = await renderViewer();
    await swipeToPage('next');
    await pinchOnPage(RECTANGLE_CENTER, 4, { pageIndex: 1 });
    const { x, y, scale } = await waitForPageTransform(1);

    await restartApp(services);
    await openListedDiagram();

    expect(await waitForPageTransform(1)).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
      scale: expect.closeTo(scale),
    });
  });

  it('reopens at the same page after going back to Files', async () => {
    await renderViewer();
    await swipeToPage('next');
    await pressButton('Back');

    await openListedDiagram();

    expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
  });
});

describe('Mark up', () => {
  it('opens a PDF at the same page and zoom', async () => {
    await renderViewer();
    await swipeToPage('next');
    await pinchOnPage(RECTANGLE_CENTER, 4, { pageIndex: 1 });
    const { scale } = await waitForPageTransform(1);

    await pressButton('Mark up');

    await waitForAnnotator(2);
    expect((await waitForPageTransform(1)).scale).toBeCloseTo(scale);
  });

  it('reuses its PDF the second time', async () => {
    const services = await renderViewer();
    await pressButton('Mark up');
    await waitForAnnotator(1);
    await pressButton('Back');

    await pressButton('Mark up');

    await waitForAnnotator(1);
    expect(listPdfPaths(services)).toHaveLength(1);
  });
});
