import { buildInk, buildInkStroke, INK_PEN } from '../../../../test/builders/pictures/ink';
import { listLeafItems } from '../../../../test/builders/pictures/rasterize';
import { getVertices } from '../../../../test/builders/shapeSheetRendering';
import { testTimeSlicer } from '../../../../test/builders/testTimeSlicer';
import { OutOfBoundsError } from '../../binary/ByteReader';
import { decodeInk } from './decodeInk';

function decodeEntries(...entries) {
  return decodeInk(buildInk(...entries), testTimeSlicer);
}

it('draws a stroke with the color and width of its pen', async () => {
  const [item] = listLeafItems((await decodeEntries(INK_PEN, buildInkStroke([0, 10], [0, 5]))).items);

  expect(item.stroke).toMatchObject({ paint: { color: 0x0000ff, opacity: 1 }, width: 20 });
});

it('measures the strokes with half of the pen on each side', async () => {
  expect(await decodeEntries(INK_PEN, buildInkStroke([-10, 50], [5, 15]))).toMatchObject({ width: 80, height: 30 });
});

it('decodes Huffman-coded second differences', async () => {
  // With code 0, the bits 100 0 11001 are the differences +1, 0 and -2.
  const coordinates = [0x80, 0b1000_1100, 0b1000_0000];

  const [item] = listLeafItems((await decodeEntries([10, 3, ...coordinates, ...coordinates])).items);

  expect(getVertices(item.path).join(' ')).toBe('1,1 2,2 1,1');
});

it('rejects a stroke that has fewer coordinates than it declares', async () => {
  await expect(decodeEntries([10, 100, 8, 1, 2])).rejects.toThrow(OutOfBoundsError);
});
