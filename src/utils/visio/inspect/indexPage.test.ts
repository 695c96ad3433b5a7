import { createConnector, createRectangle, type ShapeSpec } from '../../../../test/builders/vsdx/diagramSpec';
import { indexShapes, openTestDiagram } from '../../../../test/builders/vsdx/openTestDiagram';
import { findMatches } from '../../search/findMatches';

const LAYERS = [{ name: 'Network' }, { name: 'Unused' }, { name: 'Power', isVisible: false, isPrintable: false }];
const ROUTE = [
  { x: 1, y: 1 },
  { x: 3, y: 1 },
  { x: 3, y: 4 },
];

function createGroup(children: ShapeSpec[], group: ShapeSpec = {}) {
  return createRectangle({ ...group, children });
}

async function indexInstance(masterShape: ShapeSpec) {
  const masters = [{ id: 1, name: 'Indicator.12', shapes: [masterShape] }];
  return (await indexShapes([{ masterId: 1 }], { masters, layers: LAYERS })).objects;
}

describe('objects', () => {
  it('gives bounds in points from the top-left corner of the page', async () => {
    const shape = createRectangle({ x: 1, y: 2, width: 3, height: 1, text: 'Pump' });

    const { objects } = await indexShapes([shape], { heightIn: 5 });

    expect(objects[0].bounds).toEqual({ x: 72, y: 144, width: 216, height: 72 });
  });

  it('anchors the text at the corner that it is aligned to', async () => {
    const sections = [{ name: 'Paragraph', rows: [{ cells: { HorzAlign: 0 } }] }];
    const zone = createRectangle({ x: 1, y: 1, height: 3, text: 'Zone', cells: { VerticalAlign: 0 }, sections });

    const { objects } = await indexShapes([zone], { heightIn: 5 });

    expect(objects[0].textAnchor).toEqual({ x: 72, y: 72, fontSize: 12 });
  });

  it.each<[string, ShapeSpec]>([
    ['a shape with nothing to look up', {}],
    ['hidden text', { text: 'Hidden', cells: { HideText: 1 } }],
    ['a guide', { text: 'Guide', type: 'Guide' }],
  ])('omits %s', async (_description, shape) => {
    expect((await indexShapes([createRectangle(shape)])).objects).toEqual([]);
  });

  it('joins the texts of a master instance in reading order', async () => {
    const objects = await indexInstance(createGroup([createRectangle({ y: 2, text: 'FIT' })], { text: '101' }));

    expect(objects).toMatchObject([{ name: 'FIT 101', text: 'FIT\n101', masterName: 'Indicator' }]);
  });

  it.each(['Steckdose', 'socket'])('finds an instance of a localized master by "%s"', async query => {
    const masters = [{ id: 1, name: 'Steckdose', universalName: 'Socket outlet', shapes: [createRectangle({})] }];

    const index = await indexShapes([{ masterId: 1 }], { masters });

    expect(findMatches([index], query)).toMatchObject([{ object: { name: 'Steckdose' } }]);
  });

  it('separates a label of an instance that is on another layer', async () => {
    const label = createRectangle({ text: '230 V', layerIds: [2] });

    const objects = await indexInstance(createGroup([label], { text: 'Pump', layerIds: [0] }));

    expect(objects).toMatchObject([
      { text: 'Pump', layerIds: [0] },
      { text: '230 V', layerIds: [2] },
    ]);
  });

  it('treats a group of a picture and its label as one object', async () => {
    const { objects } = await indexShapes([
      createGroup([createRectangle(), createRectangle({ text: 'Pump' })], { id: 9 }),
    ]);

    expect(objects).toMatchObject([{ shapeIds: [9], name: 'Pump' }]);
  });

  it('keeps the labeled members of a larger group apart', async () => {
    const { objects } = await indexShapes([createGroup(['A', 'B', 'C'].map(text => createRectangle({ text })))]);

    expect(objects.map(object => object.name)).toEqual(['A', 'B', 'C']);
  });

  it('keeps members that have their own data apart', async () => {
    const members = ['A', 'B'].map(text => createRectangle({ text, data: { Tag: text } }));

    expect((await indexShapes([createGroup(members)])).objects.map(object => object.name)).toEqual(['A', 'B']);
  });

  it('includes the objects of the background page, without their shape ids', async () => {
    const background = { id: 1, isBackground: true, shapes: [createRectangle({ id: 1, text: 'Revision C' })] };
    const diagram = await openTestDiagram({ pages: [{ backgroundPageId: 1 }, background] });

    expect((await diagram.indexPage(0)).objects).toMatchObject([{ name: 'Revision C', shapeIds: [] }]);
  });
});

describe('names', () => {
  it.each<[string, ShapeSpec, string]>([
    ['the first line with a word of a long text', { text: `2.1\nIntake\n${'details '.repeat(9)}` }, 'Intake'],
    ['a name in the data', { name: 'Server', data: { Rack: 'R1', 'Network Name': 'db-01' } }, 'db-01'],
    ['the shape name without its number', { name: 'Server.14', data: { Rack: 'R1' } }, 'Server'],
    ['no class name of an exporter', { name: 'com.lucidchart.Line.4', data: { Rack: 'R1' } }, ''],
  ])('uses %s', async (_description, shape, expectedName) => {
    expect((await indexShapes([createRectangle(shape)])).objects[0].name).toBe(expectedName);
  });

  it('uses the master name for an instance without text', async () => {
    expect(await indexInstance(createRectangle())).toMatchObject([{ name: 'Indicator' }]);
  });
});

describe('layers', () => {
  it('lists the layers in use with their stored visibility', async () => {
    const { layers } = await indexShapes([createRectangle({ layerIds: [0, 2] })], { layers: LAYERS });

    expect(layers).toEqual([
      { id: 0, name: 'Network', isVisible: true, isPrintable: true },
      { id: 2, name: 'Power', isVisible: false, isPrintable: false },
    ]);
  });

  it('gives a group the layers of its members when it has none itself', async () => {
    const group = createGroup([createRectangle({ text: 'UPS', layerIds: [2] })]);

    expect((await indexShapes([group], { layers: LAYERS })).objects[0].layerIds).toEqual([2]);
  });
});

describe('connections', () => {
  const pump = createRectangle({ id: 1, text: 'Pump' });
  const tank = createRectangle({ id: 2, text: 'Tank' });
  const pipe = createConnector({ points: ROUTE, beginShapeId: 1, endShapeId: 2, text: 'DN50' });

  it('outlines a connector by its route', async () => {
    const { objects } = await indexShapes([pipe], { heightIn: 5 });

    expect(objects[0]).toMatchObject({
      isLine: true,
      outline: ROUTE.map(({ x, y }) => ({ x: x * 72, y: (5 - y) * 72 })),
    });
  });

  it('makes the two ends of a connector neighbors of each other and of the connector', async () => {
    const { objects } = await indexShapes([pump, tank, pipe]);

    expect(objects.map(object => object.neighbors)).toEqual([
      [{ objectId: 1, connectorText: 'DN50' }],
      [{ objectId: 0, connectorText: 'DN50' }],
      [{ objectId: 0 }, { objectId: 1 }],
    ]);
  });

  it('lists a neighbor once when two connectors lead to it', async () => {
    expect((await indexShapes([pump, tank, pipe, pipe])).objects[0].neighbors).toHaveLength(1);
  });

  it('connects an instance through a member that is glued', async () => {
    const masters = [{ id: 1, name: 'Table', shapes: [createGroup([createRectangle({ id: 6 })])] }];
    const table = { masterId: 1, children: [{ id: 2, masterShapeId: 6 }] };

    const { objects } = await indexShapes([pump, table, pipe], { masters });

    expect(objects[objects[0].neighbors[0].objectId].name).toBe('Table');
  });

  it('connects a shape that is glued straight to another', async () => {
    const { objects } = await indexShapes([pump, { ...tank, beginShapeId: 1 }]);

    expect(objects.map(object => object.neighbors)).toEqual([[{ objectId: 1 }], [{ objectId: 0 }]]);
  });
});
