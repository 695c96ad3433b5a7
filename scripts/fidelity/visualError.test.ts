import { CHANNEL_COUNT, compareRasters } from './visualError';

const SIZE_PX = 96;

/** A white raster with a square of 8 pixels at each position. */
function buildRaster(squares: { x: number; y: number; gray?: number }[]) {
  const pixels = new Uint8Array(SIZE_PX * SIZE_PX * CHANNEL_COUNT).fill(255);
  for (const { x, y, gray = 0 } of squares) {
    for (let row = y; row < y + 8; row++) {
      pixels.fill(gray, (row * SIZE_PX + x) * CHANNEL_COUNT, (row * SIZE_PX + x + 8) * CHANNEL_COUNT);
    }
  }
  return { width: SIZE_PX, height: SIZE_PX, pixels };
}

const SQUARE = { x: 30, y: 30 };

it.each([
  ['accepts a shift of 3 pixels', [{ x: 33, y: 30 }], 0],
  ['accepts a color difference of 20 levels', [{ ...SQUARE, gray: 20 }], 0],
  ['counts a shift of 5 pixels', [{ x: 35, y: 30 }], 1],
  ['counts a color difference of 21 levels', [{ ...SQUARE, gray: 21 }], 1],
  ['counts missing content, whatever the blank area', [], 1],
  ['counts added content', [SQUARE, { x: 54, y: 54 }], 0.5],
])('%s', (_title, actualSquares, expectedError) => {
  const { visualError } = compareRasters(buildRaster([SQUARE]), buildRaster(actualSquares));

  expect(visualError).toBe(expectedError);
});
