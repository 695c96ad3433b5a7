import { buildVsdPolyline } from '../../../../test/builders/vsd/buildVsd';
import { encodeFloat64s, encodeInt32s } from '../../../../test/builders/vsd/encodeStreams';
import { encodeCallToken, encodeNumberToken, encodeStringToken } from '../../../../test/builders/vsd/formulaTokens';
import { resolveVsdShape } from '../../../../test/builders/vsd/loadVsd';
import { ChunkType } from './chunkTypes';

const OBJECT_VALUE_TYPE = 0xd1;

describe('formatting', () => {
  const colors = ['#000000', '#ffffff', '#ff0000'];

  it('takes lines, fills and text from their own styles', async () => {
    const styleSheets = [1, 2, 3].map(id => ({ id, cells: { LinePattern: id, FillPattern: id, LeftMargin: id } }));

    const shape = await resolveVsdShape({ lineStyleId: 1, fillStyleId: 2, textStyleId: 3 }, { styleSheets });

    expect(['LinePattern', 'FillPattern', 'LeftMargin'].map(name => shape.getNumber(name, 0))).toEqual([1, 2, 3]);
  });

  it('looks up a color that Visio 2000 stored as an index', async () => {
    const shape = await resolveVsdShape({ cells: { LineColor: Buffer.of(2) } }, { fileVersion: 6, colors });

    expect(shape.getColor('LineColor', -1)).toBe(0xff0000);
  });

  it('ignores the outdated index of a black color in version 11', async () => {
    const shape = await resolveVsdShape({ cells: { LineColor: Buffer.of(2) } }, { colors });

    expect(shape.getColor('LineColor', -1)).toBe(0x000000);
  });

  it('counts text background indexes from 1', async () => {
    const shape = await resolveVsdShape({ cells: { TextBkgnd: Buffer.of(2) } }, { fileVersion: 6, colors });

    expect(shape.getColor('TextBkgnd', -1)).toBe(0xffffff);
  });

  it('reads the transparency byte 128 as 50%', async () => {
    const shape = await resolveVsdShape({ cells: { FillForegndTrans: Buffer.of(128) } });

    expect(shape.getNumber('FillForegndTrans', 0)).toBe(0.5);
  });

  it('reads letter spacing in 20ths of a point', async () => {
    const rows = [{ type: ChunkType.character, cells: { Letterspace: encodeInt32s(-10).subarray(0, 2) } }];

    const shape = await resolveVsdShape({ sections: [{ type: ChunkType.characterList, rows }] });

    expect(shape.getTextRow('Character', 0).getNumber('Letterspace', 0) * 72).toBeCloseTo(-0.5);
  });

  it('names the master of a custom line end', async () => {
    const shape = await resolveVsdShape({
      rows: [{ type: ChunkType.line, cells: { EndArrow: 254 }, formulas: { 6: encodeStringToken('Diamond') } }],
    });

    expect(shape.getCell('EndArrow')).toEqual({ value: 254, formula: 'USE("Diamond")' });
  });

  it('reads only the tab stops that are in use', async () => {
    const stop = [...encodeNumberToken(1.5), 2, 0];
    const tabsRow = { type: 0x96, data: Buffer.of(0, 0, 0, 0, 1, ...stop, ...stop) };

    const shape = await resolveVsdShape({ chunks: [{ type: ChunkType.tabsList, children: [tabsRow] }] });

    const row = shape.getTextRow('Tabs', 0);
    expect(['Position1', 'Alignment1', 'Position2'].map(name => row.getCell(name)?.value)).toEqual([1.5, 2, undefined]);
  });
});

describe('geometry', () => {
  async function resolveRow(row, values = []) {
    const shape = await resolveVsdShape({ sections: [{ type: ChunkType.geometryList, rows: [row] }], values });
    return shape.getGeometrySections()[0].rows[0];
  }

  it('follows the order of the list, not of the chunks', async () => {
    const shape = await resolveVsdShape({
      sections: [{ ...buildVsdPolyline([0, 0], [2, 0], [1, 0]), order: [0, 1, 3, 2] }],
    });

    expect(shape.getGeometrySections()[0].rows.map(row => row.getNumber('X', -1))).toEqual([0, 1, 2]);
  });

  it('reads the control points of a NURBS from the value list', async () => {
    const data = Buffer.concat([
      Buffer.alloc(16),
      encodeFloat64s(1),
      Buffer.of(3, 0, 0, 1),
      encodeInt32s(1),
      encodeFloat64s(0.5, 2, 0, 1),
    ]);

    const row = await resolveRow({ type: ChunkType.nurbsTo, cells: { E: Buffer.of(0xe9, 0x8a) } }, [
      { type: OBJECT_VALUE_TYPE, data },
    ]);

    expect(row.getString('E')).toBe('NURBS(1,3,0,1,0.5,2,0,1)');
  });

  it('reads the points of a polyline from the value list', async () => {
    const data = Buffer.concat([Buffer.alloc(16), Buffer.of(1, 0), encodeInt32s(1), encodeFloat64s(3, 0.25)]);

    const row = await resolveRow({ type: ChunkType.polylineTo, cells: { A: Buffer.of(0xe9, 0x8b) } }, [
      { type: OBJECT_VALUE_TYPE, data },
    ]);

    expect(row.getString('A')).toBe('POLYLINE(1,0,3,0.25)');
  });

  it('reads the points of a polyline that has only a formula', async () => {
    const formula = Buffer.concat([...[1, 0, 3, 0.25].map(value => encodeNumberToken(value)), encodeCallToken(0x9f)]);

    const row = await resolveRow({ type: ChunkType.polylineTo, formulas: { 2: formula } });

    expect(row.getString('A')).toBe('POLYLINE(1,0,3,0.25)');
  });
});

describe('shape data, links and fields', () => {
  function defineProperty(row) {
    return { sections: [{ type: ChunkType.propertyList, rows: [{ type: ChunkType.property, name: 'Tag', ...row }] }] };
  }

  it.each([
    { Value: 'FIT-101', expected: { value: 'FIT-101', unit: 'STR' } },
    { Value: Buffer.of(0xe8, ...encodeInt32s(-4)), expected: { value: '', unit: 'STR' } },
    { Value: encodeNumberToken(2, 70), expected: { value: 2, unit: 'MM' } },
    { Value: encodeNumberToken(43652, 40), expected: { value: 43652, unit: 'DATE' } },
    { Value: Buffer.of(0x61, 1), expected: { value: 1, unit: 'BOOL' } },
  ])('reads the value $expected', async ({ Value, expected }) => {
    const shape = await resolveVsdShape(defineProperty({ cells: { Value } }));

    expect(shape.getRows('Property')[0].getCell('Value')).toEqual(expected);
  });

  it.each([
    { description: 'was never entered', state: 0x0001, expected: 'No Formula' },
    { description: 'was entered', state: 0x0101, expected: undefined },
  ])('gives a 0 that $description the formula $expected', async ({ state, expected }) => {
    const data = Buffer.alloc(36);
    encodeNumberToken(0).copy(data);
    data.writeUInt16LE(state, 31);
    const chunks = [{ type: ChunkType.propertyList, children: [{ type: ChunkType.property, data }] }];

    const shape = await resolveVsdShape({ chunks });

    expect(shape.getRows('Property')[0].getCell('Value')).toEqual({ value: 0, formula: expected });
  });

  it('reads an area with its display unit', async () => {
    const values = Buffer.concat([Buffer.of(0xe9, 0x29)], 36);
    const block = Buffer.of(...encodeInt32s(32), 4, 0, ...Buffer.alloc(16), ...encodeFloat64s(144), 66, 2);
    const children = [{ type: ChunkType.property, data: Buffer.concat([values, block]) }];

    const shape = await resolveVsdShape({ chunks: [{ type: ChunkType.propertyList, children }] });

    expect(shape.getRows('Property')[0].getCell('Value')).toEqual({ value: 144, unit: 'FT^2' });
  });

  it('takes an amount of money from its formula', async () => {
    const formulas = { 0: Buffer.concat([encodeNumberToken(12.5), encodeStringToken('USD'), encodeCallToken(0x97)]) };

    const shape = await resolveVsdShape(defineProperty({ cells: { Value: Buffer.of(0xe9, 0x6f) }, formulas }));

    expect(shape.getRows('Property')[0].getCell('Value')).toEqual({ value: 12.5, unit: 'CY' });
  });

  it('reads a string that is stored only in its formula', async () => {
    const formulas = { 1: encodeStringToken('Prompt'), 2: encodeStringToken('Tag number') };

    const shape = await resolveVsdShape(defineProperty({ cells: { Label: encodeInt32s(-3) }, formulas }));

    expect(shape.getRows('Property')[0].getString('Label')).toBe('Tag number');
  });

  it("combines an instance's value with the master's label", async () => {
    const masters = [{ id: 2, shapes: [{ id: 5, ...defineProperty({ cells: { Label: 'Tag number', Value: '' } }) }] }];

    const shape = await resolveVsdShape(
      { masterId: 2, masterShapeId: 5, ...defineProperty({ cells: { Value: 'P-7' } }) },
      { masters },
    );

    expect(shape.getRows('Property').map(row => [row.getString('Label'), row.getString('Value')])).toEqual([
      ['Tag number', 'P-7'],
    ]);
  });

  it('reads a hyperlink whose row has no name', async () => {
    const rows = [{ type: ChunkType.hyperlink, id: 1, cells: { Address: 'https://example.com' } }];

    const shape = await resolveVsdShape({ sections: [{ type: ChunkType.hyperlinkList, rows }] });

    expect(shape.getRows('Hyperlink').map(row => [row.name, row.getString('Address')])).toEqual([
      ['Row_1', 'https://example.com'],
    ]);
  });

  it("gives an instance's field the page number formula of its master", async () => {
    const defineField = row => ({
      sections: [{ type: ChunkType.fieldList, rows: [{ type: ChunkType.field, ...row }] }],
    });
    const masters = [
      { id: 2, shapes: [{ id: 5, ...defineField({ cells: { Value: 0 }, formulas: { 0: encodeCallToken(0xb8) } }) }] },
    ];

    const shape = await resolveVsdShape(
      { masterId: 2, masterShapeId: 5, ...defineField({ cells: { Value: 3 } }) },
      { masters },
    );

    expect(shape.getRows('Field')[0].getCell('Value')).toEqual({ value: 3, formula: 'PAGENUMBER()' });
  });
});
