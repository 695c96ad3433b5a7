import { decodeForeignData } from './decodeForeignData';

it('decodes a large picture whose lines end anywhere in a chunk', async () => {
  const bytes = Buffer.from(Array.from({ length: 300_001 }, (_byte, index) => index % 251));
  const text = bytes.toString('base64').replace(/.{72}/g, '$&\n');

  expect(bytes.equals(await decodeForeignData(text))).toBe(true);
});
