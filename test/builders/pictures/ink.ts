/** Each entry is a tag followed by its bytes, fewer than 128 in all. */
export function buildInk(...entries: [tag: number, ...bytes: number[]][]) {
  const body = entries.flatMap(([tag, ...bytes]) => [tag, bytes.length, ...bytes]);
  return Uint8Array.of(0, body.length, ...body);
}

/** A blue pen that is 20 units wide. */
export const INK_PEN: [number, ...number[]] = [3, 68, 0x80, 0x80, 0xfc, 0x07, 69, 20];

/** A stroke whose coordinates are packed as signed bytes. */
export function buildInkStroke(xCoordinates: number[], yCoordinates: number[]): [number, ...number[]] {
  return [10, xCoordinates.length, 8, ...xCoordinates, 8, ...yCoordinates];
}
