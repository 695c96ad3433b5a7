export { encodeInt32s } from '../vsd/encodeStreams';

export function encodeInt16s(...values: number[]) {
  return Buffer.from(Int16Array.from(values).buffer);
}

export function encodeFloat32s(...values: number[]) {
  return Buffer.from(Float32Array.from(values).buffer);
}

/** Encodes 0xRRGGBB as a COLORREF. */
export function encodeColorRef(color: number) {
  return Buffer.of(color >> 16, color >> 8, color, 0);
}

/** Joins `parts`, and pads the result with zeros to a multiple of `alignment` bytes. */
export function joinAligned(parts: Uint8Array[], alignment: number) {
  const bytes = Buffer.concat(parts);
  return Buffer.concat([bytes], Math.ceil(bytes.length / alignment) * alignment);
}
