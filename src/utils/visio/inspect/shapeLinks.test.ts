import { createRectangle, type ShapeSpec } from '../../../../test/builders/vsdx/diagramSpec';
import { openTestDiagram } from '../../../../test/builders/vsdx/openTestDiagram';

function openWithShape(shape: ShapeSpec) {
  const page = { heightIn: 5, layers: [{ name: 'Notes' }], shapes: [createRectangle({ text: 'Pump', ...shape })] };
  return openTestDiagram({ pages: [page, { name: 'Frame', isBackground: true }, { name: 'In/Out' }] });
}

async function indexLink(link: ShapeSpec['links'][number]) {
  return (await (await openWithShape({ links: [link] })).indexPage(0)).objects[0].links;
}

it.each(['http://example.com/a', 'HTTPS://example.com', 'mailto:site@example.com', 'tel:+15550100'])(
  'keeps the address %s',
  async address => {
    expect(await indexLink({ address })).toEqual([{ label: address, target: { type: 'url', url: address } }]);
  },
);

it.each(['javascript:alert(1)', 'file:///C:/plan.vsd', '\\\\server\\share', 'other.vsdx', 'data:text/html,x'])(
  'drops the address %s',
  async address => {
    expect(await indexLink({ address })).toEqual([]);
  },
);

it('adds the scheme to an address that starts with www', async () => {
  expect(await indexLink({ address: 'www.example.com' })).toMatchObject([
    { target: { url: 'https://www.example.com' } },
  ]);
});

it('labels a link with its description', async () => {
  expect(await indexLink({ address: 'https://example.com', description: 'Manual' })).toMatchObject([
    { label: 'Manual' },
  ]);
});

it.each(['In/Out', 'in/out', 'In/Out/Sheet.4'])('resolves %s to a foreground page index', async pageName => {
  expect(await indexLink({ pageName })).toEqual([{ label: 'In/Out', target: { type: 'page', pageIndex: 1 } }]);
});

it.each(['Deleted page', 'Frame', ''])('drops a link to %j, which is no foreground page', async pageName => {
  expect(await indexLink({ pageName })).toEqual([]);
});

describe('a rendered page', () => {
  const links = [{ pageName: 'In/Out' }];

  it('has the area of each link', async () => {
    const page = await (await openWithShape({ links })).buildDisplayList(0, { target: 'print' });

    expect(page.links).toEqual([
      { rect: { x: 72, y: 216, width: 144, height: 72 }, target: { type: 'page', pageIndex: 1 } },
    ]);
  });

  it('has no link for a shape on a hidden layer', async () => {
    const diagram = await openWithShape({ links, layerIds: [0] });

    expect((await diagram.buildDisplayList(0, { target: 'print', visibleLayerIds: [] })).links).toEqual([]);
  });

  it('has no link for a non-printing shape in print', async () => {
    const diagram = await openWithShape({ links, cells: { NonPrinting: 1 } });

    expect((await diagram.buildDisplayList(0, { target: 'print' })).links).toEqual([]);
  });
});
