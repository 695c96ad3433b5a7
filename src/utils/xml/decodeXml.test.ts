import { decodeXml } from './decodeXml';

function buildDocument(encoding: string, textBytes: number[]) {
  return new Uint8Array([...Buffer.from(`<?xml version="1.0" encoding='${encoding}'?><a>`), ...textBytes]);
}

it('reads UTF-8 when nothing is declared', async () => {
  expect(await decodeXml(new Uint8Array(Buffer.from('<a>é</a>')))).toBe('<a>é</a>');
});

it.each([
  ['windows-1252', [0x80], '€'],
  ['ISO-8859-1', [0xe9], 'é'],
  ['windows-1251', [0xdf], 'Я'],
  ['Shift_JIS', [0x90, 0x7d], '図'],
])('reads the declared encoding %s', async (encoding, textBytes, expectedText) => {
  expect(await decodeXml(buildDocument(encoding, textBytes))).toContain(`<a>${expectedText}`);
});

it('keeps multi-byte characters whole in a large document', async () => {
  const xml = `<a>${'図'.repeat(400_000)}</a>`;

  expect(await decodeXml(new Uint8Array(Buffer.from(xml)))).toBe(xml);
});

it('names an encoding that it does not know', async () => {
  await expect(decodeXml(buildDocument('ebcdic-x', []))).rejects.toThrow('encoding "ebcdic-x" is unknown');
});
