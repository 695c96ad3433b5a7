import { testTimeSlicer } from '../../../../test/builders/testTimeSlicer';
import { encodeInt32s } from '../../../../test/builders/vsd/encodeStreams';
import { loadVsdContents, loadVsdDocument } from '../../../../test/builders/vsd/loadVsd';
import { LimitExceededError, LIMITS } from '../../limits';
import { VisioFormatError } from '../errors';
import { ChunkType } from './chunkTypes';

it('keeps the shapes before the end of a truncated page', async () => {
  const { pages } = await loadVsdDocument({
    pages: [{ shapes: [{ id: 1 }, { id: 2 }], damage: bytes => bytes.subarray(0, -100) }],
  });

  const contents = await pages[0].loadContents(testTimeSlicer);

  expect(contents).toMatchObject({
    shapes: [{ id: 1 }],
    damageReason: expect.stringContaining('exceeds remainingBytes'),
  });
});

it('reports a page that ends inside a chunk header', async () => {
  const { pages } = await loadVsdDocument({
    pages: [{ shapes: [{ id: 1, text: 'A' }], damage: bytes => bytes.subarray(0, -20) }],
  });

  expect((await pages[0].loadContents(testTimeSlicer)).damageReason).toContain('exceeds remainingBytes');
});

it('fails only the page whose stream is unreadable', async () => {
  const { pages } = await loadVsdDocument({ pages: [{ damage: bytes => bytes.fill(0xff) }, { shapes: [{ id: 1 }] }] });

  const results = await Promise.allSettled(pages.map(page => page.loadContents(testTimeSlicer)));

  expect(results).toMatchObject([{ reason: expect.any(VisioFormatError) }, { value: { shapes: [{ id: 1 }] } }]);
});

it('leaves out a shape whose position is not finite', async () => {
  const contents = await loadVsdContents([{ id: 1, cells: { PinX: Infinity } }, { id: 2 }]);

  expect(contents).toMatchObject({ shapes: [{ id: 2 }], damageReason: 'cell value Infinity is not finite' });
});

it('leaves out a shape with a row that is too short for its cells', async () => {
  const chunks = [{ type: ChunkType.geometryList, children: [{ type: ChunkType.lineTo, data: Buffer.alloc(17) }] }];

  const contents = await loadVsdContents([{ id: 1, chunks }, { id: 2 }]);

  expect(contents).toMatchObject({ shapes: [{ id: 2 }], damageReason: 'row of type 0x8b has only dataLength 17' });
});

it('reports a name index with an impossible count as damage', async () => {
  const children = [{ type: ChunkType.property }, { type: ChunkType.nameIndex, data: encodeInt32s(2 ** 30) }];

  const contents = await loadVsdContents([{ id: 1, chunks: [{ type: ChunkType.propertyList, children }] }]);

  expect(contents.damageReason).toContain('of chunk type 0xc9');
});

it('reads a group that contains itself once', async () => {
  const subshapeList = {
    type: ChunkType.subshapeList,
    children: [{ type: ChunkType.subshape, data: encodeInt32s(1) }],
  };

  const contents = await loadVsdContents([{ id: 1, type: 'group', chunks: [subshapeList] }]);

  expect(contents).toMatchObject({
    shapes: [{ id: 1, children: [] }],
    damageReason: 'shapeId 1 is missing or has more than one parent',
  });
});

it('stops at a stream that points to itself', async () => {
  function pointToItself(bytes: Buffer, streamOffset: number) {
    const lastPointerOffset = bytes.length - 18;
    encodeInt32s(ChunkType.master, 0, streamOffset, bytes.length, 0).copy(bytes, lastPointerOffset);
    return bytes;
  }
  const masters = [{ id: 2, shapes: [{ id: 5 }], damage: pointToItself }];
  const { mastersById } = await loadVsdDocument({ masters, isCompressed: false });

  const contents = await mastersById.get(2).loadContents(testTimeSlicer);

  expect(contents.damageReason).toContain('is referenced repeatedly');
});

it('reads a stream for only one of the masters that point to it', async () => {
  let firstMasterBytes;
  const masters = [2, 3].map(id => ({ id, shapes: [{ id: 5 }], damage: bytes => (firstMasterBytes ??= bytes) }));
  const { mastersById } = await loadVsdDocument({ masters });
  await mastersById.get(2).loadContents(testTimeSlicer);

  await expect(mastersById.get(3).loadContents(testTimeSlicer)).rejects.toThrow('is referenced repeatedly');
});

it('fails only the page whose page sheet is past a limit', async () => {
  const values = [{ type: ChunkType.stringValue, data: Buffer.alloc(LIMITS.inflatedDrawingBytes) }];
  const { pages } = await loadVsdDocument({ isCompressed: false, pages: [{ values }, { shapes: [{ id: 1 }] }] });

  const results = await Promise.allSettled(pages.map(page => page.loadContents(testTimeSlicer)));

  expect(results).toMatchObject([{ reason: expect.any(LimitExceededError) }, { value: { shapes: [{ id: 1 }] } }]);
});

it('refuses groups that are nested deeper than the limit', async () => {
  let shape = { id: 1 };
  for (let id = 2; id <= LIMITS.nestingDepth + 1; id++) shape = { id, children: [shape] };

  await expect(loadVsdContents([shape])).rejects.toThrow(LimitExceededError);
});
