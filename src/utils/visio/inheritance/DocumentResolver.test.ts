import {
  buildDocument,
  buildMaster,
  buildPage,
  buildPolylineGeometry,
  buildRow,
  buildSection,
  buildShape,
  buildStyleSheet,
  resolveShape,
  type ShapeOptions,
} from '../../../../test/builders/shapeSheet';
import { testTimeSlicer } from '../../../../test/builders/testTimeSlicer';
import { createDocumentResolver } from './DocumentResolver';

function resolveInstance(masterShape: ShapeOptions, instance: ShapeOptions = {}, styleSheets = []) {
  const masters = [buildMaster({ shapes: [buildShape({ id: 5, ...masterShape })] })];
  return resolveShape(buildShape({ masterId: 1, ...instance }), { masters, styleSheets });
}

describe('cells', () => {
  it('prefers a local cell to the master’s, and inherits the others', async () => {
    const shape = await resolveInstance({ cells: { Width: 1, Height: 2 } }, { cells: { Width: '3' } });

    expect([shape.getNumber('Width', 0), shape.getNumber('Height', 0)]).toEqual([3, 2]);
  });

  it('combines a cached local value with the inherited formula', async () => {
    const shape = await resolveInstance(
      { cells: { LocPinX: { value: 1, formula: 'Width*0.5' } } },
      { cells: { LocPinX: { value: 2, formula: 'Inh' } } },
    );

    expect(shape.getCell('LocPinX')).toEqual({ value: 2, formula: 'Width*0.5' });
  });

  it.each(['', 'wide', 'NaN', '1e999', '1e300'])('gives the default for the malformed number "%s"', async value => {
    const shape = await resolveShape(buildShape({ cells: { Width: value } }));

    expect(shape.getNumber('Width', 7)).toBe(7);
  });

  it.each([
    ['LineColor', '#12AB34', 0x12ab34],
    ['LineColor', '2', 0xff0000],
    ['LineColor', 24, 0x123456],
    ['LineColor', 99, 0xeeeeee],
    ['TextBkgnd', 3, 0xff0000],
    ['TextBkgnd', 0, 0xeeeeee],
  ])('reads %s with the value %s as a color', async (cellName, value, expectedColor) => {
    const colorsByIndex = new Map([[24, 0x123456]]);

    const shape = await resolveShape(buildShape({ cells: { [cellName]: value } }), { colorsByIndex });

    expect(shape.getColor(cellName, 0xeeeeee)).toBe(expectedColor);
  });
});

describe('styles', () => {
  const styleSheets = [1, 2, 3].map(id =>
    buildStyleSheet({ id, cells: { LineWeight: id, FillPattern: id, LeftMargin: id, LayerMember: '' } }),
  );

  it('takes line, fill and text cells each from its own style', async () => {
    const shape = await resolveShape(buildShape({ lineStyleId: 1, fillStyleId: 2, textStyleId: 3 }), { styleSheets });

    expect(['LineWeight', 'FillPattern', 'LeftMargin'].map(name => shape.getNumber(name, 0))).toEqual([1, 2, 3]);
  });

  it('prefers a cell of the master to the master’s style', async () => {
    const shape = await resolveInstance({ lineStyleId: 1, cells: { LineWeight: 9 } }, {}, styleSheets);

    expect(shape.getNumber('LineWeight', 0)).toBe(9);
  });

  it('lets the style of an instance replace only that kind of the master’s formatting', async () => {
    const masterShape = { fillStyleId: 1, cells: { FillPattern: 9, LineWeight: 9, LayerMember: '9' } };

    const shape = await resolveInstance(masterShape, { fillStyleId: 2 }, styleSheets);

    expect(['FillPattern', 'LineWeight', 'LayerMember'].map(name => shape.getNumber(name, 0))).toEqual([2, 9, 9]);
  });

  it('ignores the outdated value that a style caches for an inherited cell', async () => {
    const childStyle = buildStyleSheet({ id: 4, lineStyleId: 2, cells: { LineWeight: { value: 7, formula: 'Inh' } } });

    const shape = await resolveShape(buildShape({ lineStyleId: 4 }), { styleSheets: [...styleSheets, childStyle] });

    expect(shape.getNumber('LineWeight', 0)).toBe(2);
  });

  it('ends a cycle of styles', async () => {
    const cycle = [
      buildStyleSheet({ id: 1, lineStyleId: 2 }),
      buildStyleSheet({ id: 2, lineStyleId: 1, cells: { LineCap: 2 } }),
    ];

    const shape = await resolveShape(buildShape({ lineStyleId: 1 }), { styleSheets: cycle });

    expect([shape.getNumber('LineCap', 0), shape.getCell('LineWeight')]).toEqual([2, undefined]);
  });

  it('completes a Character row from the text style', async () => {
    const textStyle = buildStyleSheet({
      sections: [buildSection('Character', [buildRow({ Font: 'Arial', Size: 1 })])],
    });
    const sections = [buildSection('Character', [buildRow({ Size: 2 }, { index: 3 })])];

    const row = (await resolveShape(buildShape({ sections }), { styleSheets: [textStyle] })).getTextRow('Character', 3);

    expect([row.getString('Font'), row.getNumber('Size', 0)]).toEqual(['Arial', 2]);
  });
});

describe('rows and sections', () => {
  const masterShape = {
    sections: [
      buildPolylineGeometry([
        [0, 5],
        [1, 6],
      ]),
    ],
  };

  it.each([
    ['overrides one cell of a row', buildRow({ X: 9 }, { index: 1 }), ['MoveTo 0 5', 'LineTo 9 6']],
    ['deletes a row', buildRow({}, { index: 0, isDeleted: true }), ['LineTo 1 6']],
    ['adds a row', buildRow({ X: 2, Y: 7 }, { index: 2, type: 'ArcTo' }), ['MoveTo 0 5', 'LineTo 1 6', 'ArcTo 2 7']],
  ])('%s', async (_title, localRow, expectedRows) => {
    const shape = await resolveInstance(masterShape, { sections: [buildSection('Geometry', [localRow])] });

    const [{ rows }] = shape.getGeometrySections();
    expect(rows.map(row => `${row.type} ${row.getString('X')} ${row.getString('Y')}`)).toEqual(expectedRows);
  });

  it('deletes a section', async () => {
    const shape = await resolveInstance(masterShape, { sections: [buildSection('Geometry', [], { isDeleted: true })] });

    expect(shape.getGeometrySections()).toEqual([]);
  });

  it('matches shape data rows by name, and keeps the word Themed as data', async () => {
    const shape = await resolveInstance(
      { sections: [buildSection('Property', [buildRow({ Label: 'Finish', Value: '' }, { name: 'Finish' })])] },
      { sections: [buildSection('Property', [buildRow({ Value: 'Themed' }, { name: 'Finish' })])] },
    );

    expect(shape.getRows('Property').map(row => [row.getString('Label'), row.getString('Value')])).toEqual([
      ['Finish', 'Themed'],
    ]);
  });
});

describe('masters', () => {
  const masterGroup = { children: [6, 7].map(id => buildShape({ id, cells: { Width: id } })) };

  it('lets empty text override the master’s text', async () => {
    expect((await resolveInstance({ text: 'Pump' })).text).toHaveLength(1);
    expect((await resolveInstance({ text: 'Pump' }, { text: [] })).text).toEqual([]);
  });

  it('links subshapes to the master of their group, without deleted ones', async () => {
    const children = [
      buildShape({ id: 2, masterShapeId: 6, isDeleted: true }),
      buildShape({ id: 3, masterShapeId: 7 }),
    ];

    const shape = await resolveInstance(masterGroup, { children });

    expect(shape.children.map(child => [child.id, child.getNumber('Width', 0)])).toEqual([[3, 7]]);
  });

  it.each([6, 7])(
    'inherits the other subshape, in the master’s order, when only subshape %d is listed',
    async masterShapeId => {
      const shape = await resolveInstance(masterGroup, { children: [buildShape({ id: 2, masterShapeId })] });

      expect(shape.children.map(child => child.getNumber('Width', 0))).toEqual([6, 7]);
    },
  );

  it('does not inherit a subshape that is listed in another group of the instance', async () => {
    const innerGroup = buildShape({ id: 2, children: [6, 7].map(id => buildShape({ id, masterShapeId: id })) });

    const shape = await resolveInstance(masterGroup, { children: [innerGroup] });

    expect(shape.children.map(child => child.id)).toEqual([2]);
  });

  it('gives subshapes that exist only in the master the id of the instance', async () => {
    const shape = await resolveInstance(masterGroup, { id: 40 });

    expect(shape.children.map(child => child.id)).toEqual([40, 40]);
  });

  it('makes several top-level master shapes the subshapes of the instance', async () => {
    const masters = [buildMaster({ shapes: masterGroup.children })];

    const shape = await resolveShape(buildShape({ masterId: 1 }), { masters });

    expect(shape.children.map(child => child.getNumber('Width', 0))).toEqual([6, 7]);
  });

  it('ends the cycle of a master that contains itself', async () => {
    const shape = await resolveInstance({ children: [buildShape({ id: 6, masterId: 1 })] });

    expect(shape.children.map(child => child.children)).toEqual([[]]);
  });

  it('parses a master once, and only if a page uses it', async () => {
    const masters = [buildMaster({ id: 1 }), buildMaster({ id: 2 })];
    const loaders = masters.map(master => jest.spyOn(master, 'loadContents'));
    const page = buildPage({ shapes: [buildShape({ masterId: 1 })] });
    const resolver = createDocumentResolver(buildDocument({ masters }));

    await resolver.resolvePage(page, testTimeSlicer);
    await resolver.resolvePage(page, testTimeSlicer);

    expect(loaders.map(loader => loader.mock.calls.length)).toEqual([1, 0]);
  });

  it('keeps the instances of an unreadable master and reports the damage', async () => {
    const masters = [buildMaster({ loadContents: () => Promise.reject(new Error('part is missing')) })];
    const page = buildPage({ shapes: [buildShape({ masterId: 1 })] });

    const { shapes, damageReason } = await createDocumentResolver(buildDocument({ masters })).resolvePage(
      page,
      testTimeSlicer,
    );

    expect(shapes).toHaveLength(1);
    expect(damageReason).toBe('masterId 1 is unreadable: part is missing');
  });
});

describe('limits', () => {
  /** Each master is a group of instances of the next one. */
  function buildMasterChain(masterCount: number, instanceCount: number) {
    return Array.from({ length: masterCount }, (_master, id) => {
      const children = Array.from({ length: instanceCount }, () => buildShape({ masterId: id + 1 }));
      return buildMaster({ id, shapes: [buildShape({ children })] });
    });
  }

  it('refuses masters that multiply into too many shapes', async () => {
    const shapePromise = resolveShape(buildShape({ masterId: 0 }), { masters: buildMasterChain(20, 10) });

    await expect(shapePromise).rejects.toMatchObject({ limitName: 'instancedShapesPerPage' });
  });

  it('refuses masters that nest too deeply', async () => {
    const shapePromise = resolveShape(buildShape({ masterId: 0 }), { masters: buildMasterChain(150, 1) });

    await expect(shapePromise).rejects.toMatchObject({ limitName: 'nestingDepth' });
  });

  it('refuses a page with too many shapes', async () => {
    const group = buildShape({ children: new Array(200_000).fill(buildShape()) });

    await expect(resolveShape(group)).rejects.toMatchObject({ limitName: 'shapesPerPage' });
  });
});
