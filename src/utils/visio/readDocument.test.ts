import { testTimeSlicer } from '../../../test/builders/testTimeSlicer';
import { buildVdx } from '../../../test/builders/vdx/buildVdx';
import { buildVsdx } from '../../../test/builders/vsdx/buildVsdx';
import type { DiagramSpec, ShapeSpec } from '../../../test/builders/vsdx/diagramSpec';
import { LIMITS } from '../limits';
import type { TextToken } from './model/shapeSheet';
import { readDocument } from './readDocument';

describe.each([
  { format: 'vsdx', buildFile: buildVsdx },
  { format: 'vdx', buildFile: buildVdx },
] as const)('$format', ({ format, buildFile }) => {
  function readSpec(spec: DiagramSpec) {
    return readDocument(buildFile(spec), format, testTimeSlicer);
  }

  async function readShapes(shapes: ShapeSpec[]) {
    return (await readSpec({ pages: [{ shapes }] })).pages[0].loadContents(testTimeSlicer);
  }

  async function readShape(shape: ShapeSpec) {
    return (await readShapes([shape])).shapes[0];
  }

  it('reads the version of the saving application', async () => {
    expect((await readSpec({ majorVersion: 14 })).visioVersion).toBe('14.0.0');
  });

  it('reads pages and their backgrounds', async () => {
    const { pages } = await readSpec({
      pages: [
        { name: 'Plan & section', backgroundPageId: 7 },
        { id: 7, name: 'Frame', isBackground: true },
      ],
    });

    expect(pages).toMatchObject([
      { id: 0, name: 'Plan & section', isBackground: false, backgroundPageId: 7 },
      { id: 7, name: 'Frame', isBackground: true },
    ]);
  });

  it('names an unnamed page by its position', async () => {
    expect((await readSpec({ pages: [{}, {}] })).pages[1].name).toBe('Page-2');
  });

  it('reads the color table', async () => {
    expect((await readSpec({ colors: { 24: '#12AB34' } })).colorsByIndex).toEqual(new Map([[24, 0x12ab34]]));
  });

  it('reads a style sheet and its parents', async () => {
    const { styleSheetsById } = await readSpec({ styleSheets: [{ id: 3, name: 'Connector', styleId: 0 }] });

    expect(styleSheetsById.get(3)).toMatchObject({ name: 'Connector', lineStyleId: 0, fillStyleId: 0, textStyleId: 0 });
  });

  it('reads the shapes of a master', async () => {
    const { mastersById } = await readSpec({ masters: [{ id: 4, name: 'Pump', shapes: [{ id: 5 }] }] });

    expect(await mastersById.get(4).loadContents(testTimeSlicer)).toMatchObject({ shapes: [{ id: 5 }] });
  });

  it('reads groups with their references to masters', async () => {
    const group = await readShape({ id: 1, masterId: 4, children: [{ id: 2, masterShapeId: 6, isDeleted: true }] });

    expect(group).toMatchObject({
      type: 'Group',
      masterId: 4,
      children: [{ id: 2, masterShapeId: 6, isDeleted: true }],
    });
  });

  it('reads the value, formula and unit of a cell', async () => {
    const { cells } = await readShape({ cells: { Width: { value: 2, formula: 'IF(Height>1,2,3)', unit: 'MM' } } });

    expect(cells.get('Width')).toEqual({ value: '2', formula: 'IF(Height>1,2,3)', unit: 'MM' });
  });

  it('leaves a cell without a value to inheritance', async () => {
    expect((await readShape({ cells: { Width: { formula: 'Inh' } } })).cells.has('Width')).toBe(false);
  });

  it('reads geometry rows, with either spelling of PolylineTo', async () => {
    const rows = [{ type: 'PolyLineTo' }, { type: 'LineTo', isDeleted: true }];

    const { sections } = await readShape({ sections: [{ name: 'Geometry', index: 2, cells: { NoFill: 1 }, rows }] });

    expect(sections).toMatchObject([
      {
        name: 'Geometry',
        index: 2,
        cells: new Map([['NoFill', { value: '1' }]]),
        rows: [
          { index: 1, type: 'PolylineTo', isDeleted: false },
          { index: 2, type: 'LineTo', isDeleted: true },
        ],
      },
    ]);
  });

  it('reads text with its runs and fields', async () => {
    const text: TextToken[] = [
      { type: 'paragraph', rowIndex: 0 },
      { type: 'tabs', rowIndex: 0 },
      { type: 'text', text: ' <Area>\t' },
      { type: 'character', rowIndex: 1 },
      { type: 'field', rowIndex: 2, cachedText: '12 m²' },
      { type: 'text', text: '\n' },
    ];

    expect((await readShape({ text })).text).toEqual(text);
  });

  it('distinguishes empty text from inherited text', async () => {
    const { shapes } = await readShapes([{ text: '' }, {}]);

    expect(shapes.map(shape => shape.text)).toEqual([[], undefined]);
  });

  it('reads fonts by name', async () => {
    const { sections } = await readShape({ sections: [{ name: 'Character', rows: [{ cells: { Font: 'Cambria' } }] }] });

    expect(sections[0].rows[0].cells.get('Font').value).toBe('Cambria');
  });

  it('loads the bytes of a picture', async () => {
    const bytes = Uint8Array.from({ length: 200 }, (_byte, index) => index);

    const { foreignData } = await readShape({ picture: { type: 'EnhMetaFile', bytes } });

    expect(foreignData.type).toBe('EnhMetaFile');
    expect(await foreignData.loadBytes()).toEqual(bytes);
  });

  it('reads glued ends', async () => {
    const { connections } = await readShapes([{ id: 3, beginShapeId: 1, endShapeId: 2 }]);

    expect(connections).toEqual([
      { fromShapeId: 3, fromCellName: 'BeginX', toShapeId: 1 },
      { fromShapeId: 3, fromCellName: 'EndX', toShapeId: 2 },
    ]);
  });

  it('reads comments with their authors', async () => {
    const comments = [
      { pageId: 0, authorName: 'Surveyor', createdAt: '2024-05-14T09:30:00', text: 'Check <this>' },
      { pageId: 1, authorName: 'Electrician', createdAt: '2024-05-15T10:00:00', text: 'Done' },
    ];

    expect(await (await readSpec({ pages: [{}, {}], comments })).loadComments()).toEqual(comments);
  });

  it('refuses groups nested beyond the limit', async () => {
    let shape: ShapeSpec = {};
    for (let depth = 0; depth < LIMITS.nestingDepth; depth++) shape = { children: [shape] };

    await expect(readShape(shape)).rejects.toMatchObject({ limitName: 'nestingDepth' });
  });
});
