import { createRectangle, type PageSpec } from '../../../test/builders/vsdx/diagramSpec';
import { openTestDiagram } from '../../../test/builders/vsdx/openTestDiagram';
import { AbortError } from '../tasks/abort';
import { XmlSyntaxError } from '../xml/XmlSyntaxError';
import { NoPagesError } from './errors';
import { OpcPackage } from './vsdx/OpcPackage';

afterEach(() => jest.restoreAllMocks());

it('lists the foreground pages with their sizes', async () => {
  const diagram = await openTestDiagram({
    pages: [{ isBackground: true }, { name: 'Plan', widthIn: 17, heightIn: 11 }],
  });

  expect(diagram.pages).toEqual([{ name: 'Plan', widthIn: 17, heightIn: 11 }]);
});

it('rejects a file without a foreground page', async () => {
  await expect(openTestDiagram({ pages: [{ isBackground: true }] })).rejects.toThrow(NoPagesError);
});

it('fails only the page that is damaged', async () => {
  const diagram = await openTestDiagram({ pages: [{}, {}], parts: { 'visio/pages/page1.xml': 'damaged' } });

  await expect(diagram.buildDisplayList(0, { target: 'screen' })).rejects.toThrow(XmlSyntaxError);
  await expect(diagram.buildDisplayList(1, { target: 'screen' })).resolves.toMatchObject({ warnings: [] });
});

it('rejects a pageIndex outside the diagram', async () => {
  const diagram = await openTestDiagram();

  await expect(diagram.indexPage(1)).rejects.toThrow('pageIndex 1 is outside a diagram with pageCount 1');
});

it('parses a page once to draw and index it, and parses no other page', async () => {
  const readXml = jest.spyOn(OpcPackage.prototype, 'readXml');
  const diagram = await openTestDiagram({ pages: [{}, {}] });

  await diagram.buildDisplayList(0, { target: 'screen' });
  await diagram.indexPage(0);

  const partNames = readXml.mock.calls.map(([partName]) => partName);
  expect(partNames.filter(partName => /page\d/.test(partName))).toEqual(['visio/pages/page1.xml']);
});

it('indexes a page after an earlier request for it was canceled', async () => {
  const diagram = await openTestDiagram({ pages: [{ shapes: [createRectangle({ text: 'Pump' })] }] });

  await expect(diagram.indexPage(0, AbortSignal.abort())).rejects.toThrow(AbortError);

  expect((await diagram.indexPage(0)).objects).toMatchObject([{ name: 'Pump' }]);
});

describe('page size', () => {
  const shapes = [createRectangle({ x: -3, y: 1, width: 2, height: 1, text: 'Outside' })];
  const growingPage: PageSpec = { widthIn: 10, heightIn: 5, cells: { DrawingResizeType: 1 }, shapes };
  const partsWithoutVersion = { 'docProps/app.xml': '<Properties/>' };

  it('fits a page that states no size around its shapes', async () => {
    const diagram = await openTestDiagram({ pages: [{ cells: { PageWidth: undefined }, shapes }] });

    expect(diagram.pages[0]).toMatchObject({ widthIn: 3, heightIn: 2 });
    expect((await diagram.indexPage(0)).objects[0].bounds).toEqual({ x: 36, y: 36, width: 144, height: 72 });
  });

  it('also moves a shape that inherits its position', async () => {
    const masters = [{ id: 1, name: 'Pump', shapes }];

    const diagram = await openTestDiagram({
      masters,
      pages: [{ cells: { PageWidth: undefined }, shapes: [{ masterId: 1 }] }],
    });

    expect((await diagram.indexPage(0)).objects[0].bounds).toMatchObject({ x: 36, y: 36 });
  });

  it('grows an automatically sized page that another program wrote', async () => {
    const diagram = await openTestDiagram({ pages: [growingPage], parts: partsWithoutVersion });

    expect(diagram.pages[0]).toMatchObject({ widthIn: 13.5, heightIn: 5 });
  });

  it('keeps the size of a page that Visio saved', async () => {
    expect((await openTestDiagram({ pages: [growingPage] })).pages[0]).toMatchObject({ widthIn: 10, heightIn: 5 });
  });
});

describe('comments', () => {
  it('orders them by page, then by date', async () => {
    const diagram = await openTestDiagram({
      pages: [{ id: 8 }, { id: 3 }],
      comments: [
        { pageId: 3, createdAt: '2024-01-01T08:00:00', text: 'Third' },
        { pageId: 8, createdAt: '2024-03-01T08:00:00', text: 'Second' },
        { pageId: 8, createdAt: '2024-02-01T08:00:00', text: 'First' },
      ],
    });

    expect(await diagram.loadComments()).toMatchObject([
      { pageIndex: 0, text: 'First' },
      { pageIndex: 0, text: 'Second' },
      { pageIndex: 1, text: 'Third' },
    ]);
  });

  it('indexes a plain shape that has a comment', async () => {
    const diagram = await openTestDiagram({
      pages: [{ shapes: [createRectangle({ id: 4 })] }],
      comments: [{ pageId: 0, shapeId: 4, text: 'What is this?' }],
    });

    expect((await diagram.indexPage(0)).objects).toMatchObject([{ shapeIds: [4] }]);
  });

  it('still indexes a page when they are damaged', async () => {
    const diagram = await openTestDiagram({ comments: [], parts: { 'visio/comments.xml': 'damaged' } });

    expect(await diagram.indexPage(0)).toEqual({ layers: [], objects: [] });
  });
});
