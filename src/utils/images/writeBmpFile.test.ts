import { BLUE, buildDib, packDib, RED } from '../../../test/builders/pictures/bitmaps';
import { decodeDib } from './decodeDib';
import { readBmpFile, readDib } from './dib';
import { writeBmpFile } from './writeBmpFile';

const colorTable = [RED, BLUE];

it.each([
  ['a palette', { bitsPerPixel: 1, colorTable, rows: [[0x40]] }],
  ['rows from the top', { bitsPerPixel: 1, height: -2, colorTable, rows: [[0x40], [0x80]] }],
  ['runs', { bitsPerPixel: 4, compression: 2, colorTable, rows: [[2, 0x01, 0, 1]] }],
  ['16 bits', { bitsPerPixel: 16, rows: [[0x00, 0x7c, 0x1f, 0x00]] }],
  ['channel masks', { bitsPerPixel: 16, compression: 3, colorTable: [0xf800, 0x7e0, 0x1f], rows: [[0, 0xf8, 1, 0]] }],
  ['24 bits', { bitsPerPixel: 24, rows: [[1, 2, 3, 4, 5, 6]] }],
  ['32 bits', { bitsPerPixel: 32, rows: [[1, 2, 3, 4, 5, 6, 7, 8]] }],
])('keeps the pixels of a bitmap with %s', (_, options) => {
  const dib = readDib(packDib(buildDib({ width: 2, ...options })));

  expect(decodeDib(readBmpFile(writeBmpFile(dib)))).toEqual(decodeDib(dib));
});
