import sharp from 'sharp';
import { CHANNEL_COUNT, type Raster } from './visualError';

const MISMATCH_COLOR = [230, 0, 0];
const FADED_OPACITY = 0.2;

/** Writes a PNG with three panels: the expected page, the actual page, and the mismatches over a faded page. */
export async function writeDiffImage(
  outputPath: string,
  expected: Raster,
  actual: Raster,
  mismatchMask: Uint8Array,
): Promise<void> {
  const overlay = expected.pixels.map((value, offset) =>
    mismatchMask[Math.floor(offset / CHANNEL_COUNT)]
      ? MISMATCH_COLOR[offset % CHANNEL_COUNT]
      : 255 - (255 - value) * FADED_OPACITY,
  );
  const raw = { width: expected.width, height: expected.height, channels: CHANNEL_COUNT } as const;
  const panels = [expected.pixels, actual.pixels, overlay].map((pixels, index) => ({
    input: Buffer.from(pixels),
    raw,
    left: index * raw.width,
    top: 0,
  }));
  await sharp({ create: { ...raw, width: panels.length * raw.width, background: 'white' } })
    .composite(panels)
    .removeAlpha()
    .toFile(outputPath);
}
