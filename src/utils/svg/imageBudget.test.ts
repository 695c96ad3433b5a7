import sharp from 'sharp';
import { createTestContext } from '../../../test/builders/pictures/rasterize';
import { getImageScale, reduceImage } from './imageBudget';

function createImageHeader(byteCount: number, width: number, height: number) {
  return { mimeType: 'image/jpeg', bytes: new Uint8Array(byteCount), width, height };
}

async function createJpeg(width: number, height: number) {
  const image = sharp({ create: { width, height, channels: 3, background: 'gray' } });
  return { mimeType: 'image/jpeg', bytes: new Uint8Array(await image.jpeg().toBuffer()), width, height };
}

describe('getImageScale', () => {
  it('keeps two photos at their size', () => {
    expect(getImageScale(Array(2).fill(createImageHeader(4e6, 4000, 3000)))).toBe(1);
  });

  it('halves images that have four times the bytes of the budget', () => {
    expect(getImageScale(Array(12).fill(createImageHeader(4e6, 1000, 1000)))).toBe(0.5);
  });

  it('halves images that have four times the pixels of the budget', () => {
    expect(getImageScale(Array(20).fill(createImageHeader(1000, 4000, 2500)))).toBe(0.5);
  });
});

describe('reduceImage', () => {
  it('scales both sides', async () => {
    const image = await createJpeg(800, 600);

    expect(await reduceImage(image, 0.5, createTestContext())).toMatchObject({ width: 400, height: 300 });
  });

  it('keeps an icon', async () => {
    const image = await createJpeg(128, 128);

    expect(await reduceImage(image, 0.5, createTestContext())).toBe(image);
  });

  it('keeps an image that cannot be decoded', async () => {
    const image = createImageHeader(100, 800, 600);

    expect(await reduceImage(image, 0.5, createTestContext())).toBe(image);
  });
});
