import { encodeInt32s } from '../../../../test/builders/vsd/encodeStreams';
import { resolveVsdShape } from '../../../../test/builders/vsd/loadVsd';
import { ChunkType } from './chunkTypes';

it('reads the picture of a master whose shape is divided into streams', async () => {
  const picture = { type: ChunkType.picture, data: Buffer.of(1, 2, 3) };
  const masters = [{ id: 2, shapes: [{ id: 5, type: 'foreign', chunks: [picture] }] }];

  const { foreignData } = await resolveVsdShape({ type: 'foreign', masterId: 2, masterShapeId: 5 }, { masters });

  expect([foreignData.type, ...(await foreignData.loadBytes())]).toEqual(['Bitmap', 1, 2, 3]);
});

it('joins the blocks of an OLE object, without the padding of the last', async () => {
  const children = [Buffer.of(1, 2), Buffer.of(3, 0)].map(data => ({ type: ChunkType.oleBlock, data }));
  const chunks = [{ type: ChunkType.oleBlockList, data: encodeInt32s(3), children }];

  const { foreignData } = await resolveVsdShape({ type: 'foreign', chunks });

  expect([foreignData.type, ...(await foreignData.loadBytes())]).toEqual(['Object', 1, 2, 3]);
});
