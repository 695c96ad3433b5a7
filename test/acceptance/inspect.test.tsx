import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createConnector, createRectangle, type PageSpec } from '../builders/vsdx/diagramSpec';
import { pressListedItem, sendFiles } from '../support/libraryActions';
import { createServicesWithLibrary, importDocument } from '../support/libraryData';
import { pressBackButton, renderApp, restartApp } from '../support/renderApp';
import { enterText, pressButton, pressSwitch } from '../support/userActions';
import { openListedDiagram, renderViewer } from '../support/viewerActions';
import { createSiteFile, EMPTY_PAGE_POINT, RECTANGLE_CENTER } from '../support/viewerData';
import { dragOnPage, pinchOnPage, swipeToPage, tapOnPage, waitForPageTransform } from '../support/viewportDriver';

const MANUAL_URL = 'https://example.com/manual';
const SWITCH_ID = 1;
const SERVER_ID = 2;

const NETWORK_PAGE: PageSpec = {
  name: 'Network',
  layers: [{ name: 'Switches' }, { name: 'Servers' }, { name: 'Power', isVisible: false }],
  shapes: [
    createRectangle({
      id: SWITCH_ID,
      text: 'Core switch',
      layerIds: [0],
      data: { Model: 'C9300', Secret: { Value: 'internal', Invisible: 1 } },
      links: [{ pageName: 'Racks' }, { address: MANUAL_URL, description: 'Manual' }],
    }),
    createRectangle({ id: SERVER_ID, x: 7, text: 'DB-01', layerIds: [1], data: { Memory: '64 GB' } }),
    createRectangle({ x: 7, y: 4, text: 'UPS', layerIds: [2] }),
    createConnector({
      points: [
        { x: 3, y: 1.5 },
        { x: 7, y: 1.5 },
      ],
      beginShapeId: SWITCH_ID,
      endShapeId: SERVER_ID,
    }),
  ],
};
const RACKS_PAGE: PageSpec = { name: 'Racks', shapes: [createRectangle({ id: SWITCH_ID, text: 'Spare switch' })] };
const NETWORK = { pages: [NETWORK_PAGE, RACKS_PAGE] };

function createNetworkServices() {
  return createServicesWithLibrary(store => importDocument(store, createSiteFile(NETWORK)));
}

async function findText(query: string) {
  await pressButton('Find');
  await enterText('Text to find', query);
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

async function renderSelectedSwitch() {
  const services = await renderViewer(NETWORK);
  await tapOnPage(RECTANGLE_CENTER);
  await findHeading('Core switch');
  return services;
}

describe('find', () => {
  it('searches a page that a storage fault kept from being drawn in the background', async () => {
    const services = await renderApp();
    const moveFile = services.fileSystem.moveFile.bind(services.fileSystem);
    const moveFileSpy = jest
      .spyOn(services.fileSystem, 'moveFile')
      .mockImplementation((sourcePath, destinationPath) =>
        destinationPath.includes('page-1.')
          ? Promise.reject(new Error('ENOSPC'))
          : moveFile(sourcePath, destinationPath),
      );
    await sendFiles(services, createSiteFile(NETWORK));
    await screen.findByText('Page 1 of 2');
    await findText('Spare');
    await screen.findByText('No matches');
    await pressBackButton(services);
    moveFileSpy.mockRestore();

    await findText('Spare');

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  it.each([
    ['the text of all pages', 'SWITCH', '1 of 2'],
    ['text without its hyphen', 'db01', '1 of 1'],
    ['shape data', 'c9300', '1 of 1'],
    ['no hidden shape data', 'internal', 'No matches'],
  ])('matches %s', async (_description, query, expectedStatus) => {
    await renderViewer(NETWORK);

    await findText(query);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  it('outlines the current match', async () => {
    await renderViewer(NETWORK);

    await findText('db01');

    expect(await screen.findAllByTestId('current-match-outline')).not.toHaveLength(0);
  });

  it.each([
    ['the matching word', 'core', 10, 40],
    ['the whole shape for a match in its data', 'c9300', 144, 160],
  ])('outlines %s', async (_description, query, minWidthPt, maxWidthPt) => {
    await renderViewer(NETWORK);

    await findText(query);

    await waitFor(() => {
      const { width } = screen.getAllByTestId('current-match-outline')[0].props;
      expect(width).toBeGreaterThan(minWidthPt);
      expect(width).toBeLessThan(maxWidthPt);
    });
  });

  it('brings a word at the end of a long text into view', async () => {
    const text = `${'Step\n'.repeat(99)}Handover`;
    const notes = createRectangle({ x: 1, y: 0, height: 21, text, cells: { VerticalAlign: 0 } });
    await renderViewer({ pages: [{}, { heightIn: 21, shapes: [notes] }] });

    await findText('handover');

    await waitFor(async () => {
      const { y, scale } = await waitForPageTransform(1);
      const outline = screen.getAllByTestId('current-match-outline')[0].props;
      expect(outline.height).toBeLessThan(30);
      expect(y + outline.y * scale).toBeLessThan(Dimensions.get('window').height);
    });
  });

  it('zooms until the match is readable', async () => {
    await renderViewer(NETWORK);

    await findText('db01');

    await screen.findByText('1 of 1');
    const fontSizePt = 12;
    expect((await waitForPageTransform()).scale * fontSizePt).toBeCloseTo(15);
  });

  it.each(['Next match', 'Previous match'])('moves to the other page with %s', async buttonName => {
    await renderViewer(NETWORK);
    await findText('switch');
    await screen.findByText('1 of 2');

    await pressButton(buttonName);

    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  });

  it('starts at the current page', async () => {
    await renderViewer(NETWORK);
    await swipeToPage('next');

    await findText('switch');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  it('lists the matches by page and goes to the chosen one', async () => {
    await renderViewer(NETWORK);
    await findText('switch');

    await pressButton('1 of 2, list all matches');
    await findHeading('Page 2, Racks');
    await pressButton('Spare switch');

    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  });

  it('offers to show a match on a hidden layer', async () => {
    await renderViewer(NETWORK);
    await findText('ups');
    await screen.findByText('1 match is on a hidden layer.');

    await pressButton('Show');

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  it('opens at the match of a search in Files', async () => {
    await renderApp(await createNetworkServices());
    await enterText(/^Search/, 'spare');
    await screen.findByText('Spare');

    await pressListedItem('Site.vsdx');

    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  });

  it('answers, as a tap does, without reading the diagram again', async () => {
    const services = await renderApp(await createNetworkServices());
    const readSpy = jest.spyOn(services.fileSystem, 'readFile');

    await openListedDiagram();
    await tapOnPage(RECTANGLE_CENTER);
    await findHeading('Core switch');
    await findText('switch');
    await screen.findByText('1 of 2');

    expect(readSpy).not.toHaveBeenCalledWith(expect.stringMatching(/\.vsdx$/));
  });
});

describe('shape data', () => {
  it('outlines the tapped shape', async () => {
    await renderSelectedSwitch();

    expect(screen.getAllByTestId('selection-outline')).not.toHaveLength(0);
  });

  it('names the layer of the shape', async () => {
    await renderSelectedSwitch();

    expect(screen.getByText('Layer: Switches')).toBeOnTheScreen();
  });

  it('copies a value', async () => {
    const { systemActions } = await renderSelectedSwitch();

    await pressButton('Model: C9300');

    expect(systemActions.clipboardText).toBe('C9300');
  });

  it('copies all rows except the hidden ones', async () => {
    const { systemActions } = await renderSelectedSwitch();

    await pressButton('Copy shape data');

    expect(systemActions.clipboardText).toBe('Core switch\nModel: C9300');
  });

  it('jumps to a connected shape', async () => {
    await renderSelectedSwitch();

    await pressButton('DB-01');

    expect(await screen.findByRole('button', { name: 'Memory: 64 GB' })).toBeOnTheScreen();
  });

  it.each([
    ['a tap beside the shape', () => tapOnPage(EMPTY_PAGE_POINT)],
    ['a page change', () => swipeToPage('next')],
  ])('closes on %s', async (_description, performGesture) => {
    await renderSelectedSwitch();

    await performGesture();

    await waitFor(() => expect(screen.queryByText('Layer: Switches')).toBeNull());
  });

  it('is reachable without a tap on the page, through Page text', async () => {
    await renderViewer(NETWORK);

    await pressButton('More');
    await pressButton('Page text');
    await pressButton('DB-01');

    expect(await findHeading('DB-01')).toBeOnTheScreen();
  });
});

describe('shapes that cover each other', () => {
  const room = createRectangle({ width: 3, text: 'Office 458', data: { Occupant: 'Facilities' } });
  const desk = createRectangle({ text: 'Desk', data: { Length: '8 ft' } });

  it('selects the lower one on a second tap', async () => {
    await renderViewer({ pages: [{ shapes: [room, desk] }] });
    await tapOnPage(RECTANGLE_CENTER);
    await findHeading('Desk');

    await tapOnPage(RECTANGLE_CENTER);

    expect(await findHeading('Office 458')).toBeOnTheScreen();
  });

  it('selects the current match first', async () => {
    await renderViewer({ pages: [{ shapes: [room, desk] }] });
    await findText('facilities');
    await screen.findByText('1 of 1');

    await tapOnPage(RECTANGLE_CENTER);

    expect(await findHeading('Office 458')).toBeOnTheScreen();
  });
});

describe('layers', () => {
  async function hideLayer(name: string) {
    await pressButton('Layers');
    await pressSwitch(name);
    await screen.findByRole('switch', { name, checked: false });
    await pressButton('Close layers');
  }

  it('draws the page again when a layer is switched', async () => {
    const { pageRasterizer, fileSystem } = await renderViewer();

    await hideLayer('Labels');

    await waitFor(async () => {
      const { source } = pageRasterizer.requests.findLast(request => request.priority === 'visible')!;
      expect(await fileSystem.readText(source.path)).not.toContain('<path');
    });
  });

  it('ignores a tap on a hidden shape', async () => {
    await renderViewer(NETWORK);
    await hideLayer('Switches');

    await tapOnPage(RECTANGLE_CENTER);

    expect(screen.queryByText('Core switch')).toBeNull();
  });

  it('leaves a hidden shape out of "Connected to"', async () => {
    await renderViewer(NETWORK);
    await hideLayer('Servers');

    await tapOnPage(RECTANGLE_CENTER);

    await findHeading('Core switch');
    expect(screen.queryByText('DB-01')).toBeNull();
  });

  it('keeps a layer hidden after a restart', async () => {
    const services = await renderViewer(NETWORK);
    await hideLayer('Servers');

    await restartApp(services);
    await openListedDiagram();
    await pressButton('Layers');

    expect(await screen.findByRole('switch', { name: 'Servers' })).not.toBeChecked();
  });

  it('returns to the layers of the file on Reset', async () => {
    await renderViewer(NETWORK);
    await hideLayer('Servers');

    await pressButton('Layers');
    await pressButton('Reset');

    expect(await screen.findByRole('switch', { name: 'Servers', checked: true })).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('follows a page link', async () => {
    await renderSelectedSwitch();

    await pressButton('Go to page Racks');

    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  });

  it('returns from a page link to the same shape and zoom', async () => {
    await renderSelectedSwitch();
    await pinchOnPage(RECTANGLE_CENTER, 3);
    const { scale } = await waitForPageTransform();
    await pressButton('Go to page Racks');

    await pressButton('Back to Network');

    await findHeading('Core switch');
    expect((await waitForPageTransform()).scale).toBeCloseTo(scale);
  });

  it.each([
    ['Open', [MANUAL_URL]],
    ['Cancel', []],
  ])('shows the address of a web link, and after %s has opened %j', async (buttonName, expectedUrls) => {
    const { systemActions } = await renderSelectedSwitch();
    await pressButton('Manual');
    await screen.findByText(MANUAL_URL);

    await pressButton(buttonName);

    expect(systemActions.openedUrls).toEqual(expectedUrls);
  });

  it('says so when no app can open a link', async () => {
    const { systemActions } = await renderSelectedSwitch();
    jest.spyOn(systemActions, 'openUrl').mockRejectedValue(new Error('No Activity found to handle Intent'));
    await pressButton('Manual');

    await pressButton('Open');

    expect(await screen.findByText('No app on this device can open this link.')).toBeOnTheScreen();
  });
});

describe('comments', () => {
  const comments = [
    { pageId: 1, shapeId: SWITCH_ID, authorName: 'Facilities', createdAt: '2020-03-04T09:30:00', text: 'Out of stock' },
    { pageId: 1, text: 'Needs a legend' },
  ];

  async function renderComments() {
    await renderViewer({ ...NETWORK, comments });
    await pressButton('More');
    await pressButton('Comments (2)');
  }

  it('lists the author and the date', async () => {
    await renderComments();

    expect(await screen.findByRole('button', { name: /Out of stock/ })).toHaveTextContent(/Facilities.*Mar 4, 2020/);
  });

  it('leads to the shape of a comment', async () => {
    await renderComments();

    await pressButton(/Out of stock/);

    expect(await findHeading('Spare switch')).toBeOnTheScreen();
  });

  it('leads to the page of a comment', async () => {
    await renderComments();

    await pressButton(/Needs a legend/);

    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  });
});

describe("Android's back button", () => {
  it('closes the inspector before Find', async () => {
    const services = await renderViewer(NETWORK);
    await pressButton('Find');
    await tapOnPage(RECTANGLE_CENTER);
    await findHeading('Core switch');

    await pressBackButton(services);

    expect(screen.queryByText('Layer: Switches')).toBeNull();
    expect(screen.getByLabelText('Text to find')).toBeOnTheScreen();
  });

  it('closes Find before the viewer', async () => {
    const services = await renderViewer(NETWORK);
    await pressButton('Find');

    await pressBackButton(services);

    expect(await screen.findByRole('button', { name: 'Mark up' })).toBeOnTheScreen();
  });
});

describe('Mark up here', () => {
  it('opens the annotator at the current match', async () => {
    await renderViewer(NETWORK);
    await findText('spare');
    await screen.findByText('Page 2 of 2');

    await pressButton('Mark up here');

    expect(await screen.findByLabelText(/^PDF page 2 of 2/)).toBeOnTheScreen();
  });

  it('opens the annotator from the data of a shape', async () => {
    await renderViewer(NETWORK);
    await tapOnPage(RECTANGLE_CENTER);

    await pressButton('Mark up here');

    expect(await screen.findByLabelText(/^PDF page 1 of 2/)).toBeOnTheScreen();
  });
});

it('counts the annotations of its PDF on return to the diagram', async () => {
  await renderViewer(NETWORK);
  await pressButton('Mark up');
  await pressButton('Freehand');
  await dragOnPage([RECTANGLE_CENTER, EMPTY_PAGE_POINT]);

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: '1 annotation' })).toBeOnTheScreen();
});
