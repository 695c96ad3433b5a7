import { testTimeSlicer } from '../../../../test/builders/testTimeSlicer';
import { AbortError } from '../../tasks/abort';
import { TimeSlicer } from '../../tasks/TimeSlicer';
import { decompress, decompressInSlices, measureOutputLength } from './decompress';

// The first output byte has position 0xfee in the ring buffer.
it('copies a match from earlier output', () => {
  expect([...decompress(Uint8Array.of(0b0111, 1, 2, 3, 0xee, 0xf0))]).toEqual([1, 2, 3, 1, 2, 3]);
});

it('repeats a match that overlaps its own output', () => {
  expect([...decompress(Uint8Array.of(0b011, 1, 2, 0xee, 0xf2))]).toEqual([1, 2, 1, 2, 1, 2, 1]);
});

it('reads zeros before the start of the output', () => {
  expect([...decompress(Uint8Array.of(0b01, 7, 0xec, 0xf0))]).toEqual([7, 0, 0, 7]);
});

it('ignores a match that is cut off', () => {
  expect([...decompress(Uint8Array.of(0b01, 7, 0xee))]).toEqual([7]);
});

it('expands input that consists of the longest matches', () => {
  const group = [0, ...Array(8).fill([0, 0x0f]).flat()];

  expect(decompress(Uint8Array.from(Array(2000).fill(group).flat()))).toHaveLength(2000 * 8 * 18);
});

it('measures the length that it decompresses, wherever the input ends', async () => {
  const input = Uint8Array.of(0xff, 1, 2, 3, 4, 5, 6, 7, 8, 0b0101, 1, 0xee, 0xf2, 2, 0xee, 0xff);
  const prefixes = Array.from(input, (_byte, index) => input.subarray(0, index + 1));

  const lengths = await Promise.all(prefixes.map(prefix => measureOutputLength(prefix, testTimeSlicer)));

  expect(lengths).toEqual(prefixes.map(prefix => decompress(prefix).length));
});

it('stops when the signal is aborted', async () => {
  const timeSlicer = new TimeSlicer(async () => {}, AbortSignal.abort());

  await expect(decompressInSlices(new Uint8Array(100), timeSlicer)).rejects.toThrow(AbortError);
});
