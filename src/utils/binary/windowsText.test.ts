import { decodeCharsetText, decodeUtf16Text, truncateAtNull } from './windowsText';

it.each([
  { charset: 0, bytes: [0x80, 0xe9], expected: '€é' },
  { charset: 2, bytes: [0x80, 0xe9], expected: '\u0080\u00e9' },
  { charset: 204, bytes: [0xc4, 0xe0], expected: 'Да' },
  { charset: 128, bytes: [0x90, 0x7d], expected: '図' },
])('decodes charset $charset', ({ charset, bytes, expected }) => {
  expect(decodeCharsetText(Uint8Array.from(bytes), charset)).toBe(expected);
});

it('ignores a trailing odd byte of UTF-16 text', () => {
  expect(decodeUtf16Text(Uint8Array.of(0x41, 0, 0x42))).toBe('A');
});

it('drops the padding after a null character', () => {
  expect(truncateAtNull('Arial\0Narrow')).toBe('Arial');
});
