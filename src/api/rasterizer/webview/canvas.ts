import type { Size } from '../../../utils/graphics/geometry';
import { ImageFormatError } from '../../../utils/images/ImageFormatError';

/** iOS leaves a larger canvas blank. */
const MAX_CANVAS_PIXELS = 4096 * 4096;
/** What `toDataURL` returns when it fails, as it does without enough memory. */
const EMPTY_DATA_URI = 'data:,';

/** Calls `draw` with a new canvas, and frees the canvas afterward instead of waiting for garbage collection. */
export async function withCanvas<Result>(
  { width, height }: Size,
  draw: (context: CanvasRenderingContext2D) => Result | Promise<Result>,
): Promise<Result> {
  if (!(width >= 1 && height >= 1 && width * height <= MAX_CANVAS_PIXELS)) {
    throw new RangeError(`canvas size ${width} x ${height} is outside 1 to ${MAX_CANVAS_PIXELS} pixels`);
  }
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // Every canvas is read back, which is cheaper without the GPU.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`canvas of size ${width} x ${height} has no 2D context`);
  try {
    return await draw(context);
  } finally {
    canvas.width = 0;
    canvas.height = 0;
  }
}

/** Returns a data URI. */
export function encodeCanvas({ canvas }: CanvasRenderingContext2D, mimeType: string, quality?: number): string {
  const dataUri = canvas.toDataURL(mimeType, quality);
  if (dataUri === EMPTY_DATA_URI)
    throw new Error(`canvas of size ${canvas.width} x ${canvas.height} cannot be encoded`);
  return dataUri;
}

export function readPixels(context: CanvasRenderingContext2D): ImageData {
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height);
}

// WebKit has no `context.filter`, so color effects work on the pixels.
export function editPixels(context: CanvasRenderingContext2D, edit: (pixels: ImageData) => void): void {
  const pixels = readPixels(context);
  edit(pixels);
  context.putImageData(pixels, 0, 0);
}

// `image.decode()` waits for a frame in Chromium, and a covered WebView may draw none.
export function loadImage(dataUri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new ImageFormatError(`dataUri of length ${dataUri.length} is not a decodable image`));
    image.src = dataUri;
  });
}
