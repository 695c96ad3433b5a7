import { ByteReader, OutOfBoundsError } from './ByteReader';

it('reads little-endian values in sequence', () => {
  const reader = new ByteReader(Uint8Array.of(1, 0xfe, 0xff, 0x78, 0x56, 0x34, 0x12, 0, 0, 0xc0, 0x3f));

  const values = [reader.readUint8(), reader.readInt16(), reader.readUint32(), reader.readFloat32()];

  expect(values).toEqual([1, -2, 0x12345678, 1.5]);
});

it('counts offsets from the start of a subarray', () => {
  const reader = new ByteReader(Uint8Array.of(9, 9, 1, 2, 0).subarray(2));

  expect(reader.seek(1).readUint16()).toBe(2);
});

it('does not read the bytes that follow a subarray', () => {
  const reader = new ByteReader(new Uint8Array(8).subarray(0, 3));

  expect(() => reader.readUint32()).toThrow('byteCount 4 exceeds remainingBytes 3 at offset 0');
});

it.each([-1, 5, NaN])('rejects byteCount %d', byteCount => {
  expect(() => new ByteReader(new Uint8Array(4)).readBytes(byteCount)).toThrow(OutOfBoundsError);
});

it.each([-1, 5, NaN])('rejects offset %d', offset => {
  expect(() => new ByteReader(new Uint8Array(4)).seek(offset)).toThrow(OutOfBoundsError);
});
