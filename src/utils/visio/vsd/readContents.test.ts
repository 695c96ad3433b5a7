import { buildVsdPolyline } from '../../../../test/builders/vsd/buildVsd';
import {
  encodeCallToken,
  encodeSectionReferenceToken,
  encodeTriggerToken,
} from '../../../../test/builders/vsd/formulaTokens';
import { loadVsdContents, resolveVsdShape } from '../../../../test/builders/vsd/loadVsd';
import { ChunkType } from './chunkTypes';

describe('shape tree', () => {
  it('orders shapes by z-order, not by id', async () => {
    const { shapes } = await loadVsdContents([{ id: 3 }, { id: 1 }, { id: 2 }]);

    expect(shapes.map(shape => shape.id)).toEqual([3, 1, 2]);
  });

  it('nests subshapes in their groups', async () => {
    const { shapes } = await loadVsdContents([{ id: 3, children: [{ id: 2, children: [{ id: 1 }] }] }]);

    expect(shapes).toMatchObject([
      { id: 3, type: 'Group', children: [{ id: 2, children: [{ id: 1, type: 'Shape' }] }] },
    ]);
  });
});

describe('instances', () => {
  const instance = { masterId: 2, masterShapeId: 5 };
  const line = buildVsdPolyline([0, 0], [1, 0]);
  const elbow = buildVsdPolyline([0, 0], [0, 1], [1, 1]);

  function defineMaster(shape) {
    return { masters: [{ id: 2, name: 'Valve', shapes: [{ id: 5, ...shape }] }] };
  }

  it('inherits the geometry of its master when it has none', async () => {
    const shape = await resolveVsdShape(instance, defineMaster({ sections: [elbow] }));

    expect(shape.getGeometrySections()[0].rows).toHaveLength(3);
  });

  it("drops the master's rows beyond its own geometry", async () => {
    const shape = await resolveVsdShape({ ...instance, sections: [line] }, defineMaster({ sections: [elbow] }));

    expect(shape.getGeometrySections()[0].rows).toHaveLength(2);
  });

  it("drops the master's sections beyond its own geometry", async () => {
    const shape = await resolveVsdShape({ ...instance, sections: [line] }, defineMaster({ sections: [line, elbow] }));

    expect(shape.getGeometrySections()).toHaveLength(1);
  });

  it('names the master in the outermost shape only', async () => {
    const children = [{ id: 2, masterId: 2, masterShapeId: 6 }];

    const shape = await resolveVsdShape({ ...instance, children }, defineMaster({ children: [{ id: 6 }] }));

    expect([shape.masterName, shape.children[0].masterName]).toEqual(['Valve', undefined]);
  });

  it('leaves out a subshape that it does not list', async () => {
    const children = [{ id: 2, masterId: 2, masterShapeId: 6 }];

    const shape = await resolveVsdShape({ ...instance, children }, defineMaster({ children: [{ id: 6 }, { id: 7 }] }));

    expect(shape.children.map(child => child.id)).toEqual([2]);
  });

  it('stays empty when all of its subshapes were deleted', async () => {
    const shape = await resolveVsdShape({ ...instance, children: [] }, defineMaster({ children: [{ id: 6 }] }));

    expect(shape.children).toEqual([]);
  });
});

describe('connections', () => {
  const END_X = 2;
  const END_TRIGGER = 12;
  const trigger = { type: ChunkType.miscellaneous, formulas: { [END_TRIGGER]: encodeTriggerToken(8) } };

  async function loadConnections(...rows) {
    return (await loadVsdContents([{ id: 1, rows }])).connections;
  }

  it('finds an end that is glued to a connection point', async () => {
    const connections = await loadConnections({
      type: ChunkType.endpoints,
      formulas: { 0: encodeSectionReferenceToken(9, 7) },
    });

    expect(connections).toEqual([{ fromShapeId: 1, fromCellName: 'BeginX', toShapeId: 9 }]);
  });

  it('finds an end that is glued to a whole shape', async () => {
    const connections = await loadConnections(
      { type: ChunkType.endpoints, formulas: { [END_X]: encodeCallToken(0x70) } },
      trigger,
    );

    expect(connections).toEqual([{ fromShapeId: 1, fromCellName: 'EndX', toShapeId: 8 }]);
  });

  it('ignores the trigger of an end that is no longer glued', async () => {
    expect(await loadConnections({ type: ChunkType.endpoints }, trigger)).toEqual([]);
  });

  it('ignores an end that refers to another section', async () => {
    const connections = await loadConnections({
      type: ChunkType.endpoints,
      formulas: { 0: encodeSectionReferenceToken(9, 1) },
    });

    expect(connections).toEqual([]);
  });
});
