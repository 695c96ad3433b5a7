import { randomBytes } from 'node:crypto';
import { inflateSync } from 'node:zlib';
import { rasterizer } from '../support/rasterizer/browserRasterizer';

it.each([
  ['text with the characters that JSON escapes', '(a "b" \\) Tj\n'],
  ['text of several chunks', randomBytes(500_000).toString('hex')],
  ['bytes of several chunks', new Uint8Array(randomBytes(500_000))],
])('compresses %s', async (_, content) => {
  const bytes = await rasterizer.callService('streamCompressor', 'compressContent', content);

  expect(inflateSync(bytes).equals(Buffer.from(content))).toBe(true);
});
