import { createTestContext } from '../../../../test/builders/pictures/rasterize';
import { ByteReader } from '../../binary/ByteReader';
import { readImage } from './readImage';
import { UnsupportedFeatureError } from './UnsupportedFeatureError';

const INDEXED_8_BIT_FORMAT = 0x00030803;

/** Reads a bitmap of one pixel, whose palette declares alpha and has the one color `argb`. */
function readIndexedBitmap(argb: number) {
  const imageHeader = [0xdbc01002, 1];
  const bitmapHeader = [1, 1, 4, INDEXED_8_BIT_FORMAT, 0];
  const palette = [1, 1, argb];
  const words = Uint32Array.from([...imageHeader, ...bitmapHeader, ...palette, 0]);
  return readImage(new ByteReader(new Uint8Array(words.buffer)), createTestContext());
}

it('reads a bitmap with an opaque palette', async () => {
  expect(await readIndexedBitmap(0xffff0000)).toMatchObject({ bitmap: { width: 1, height: 1 } });
});

it('does not draw a transparent palette color as opaque', async () => {
  await expect(readIndexedBitmap(0x00ff0000)).rejects.toThrow(UnsupportedFeatureError);
});
