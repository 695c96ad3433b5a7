import { EnvironmentError } from '../errors';
import type { BitmapContext } from './BitmapContext';
import { encodePng } from './encodePng';
import { ImageFormatError } from './ImageFormatError';

/** Rejects with `EnvironmentError` unless the processor can transcode one pixel. */
async function probeImageProcessor({ imageProcessor, timeSlicer }: BitmapContext): Promise<void> {
  const { bytes } = encodePng({ width: 1, height: 1, data: new Uint8Array(4) });
  await imageProcessor.transcodeImage(bytes, { maxLongSidePx: 1, signal: timeSlicer.signal });
}

/**
 * Runs a request to the image processor for a picture of a page. If the request fails, a probe succeeds and the request
 * fails again, the picture is what crashes or hangs the processor. That is an `ImageFormatError`, so that the page is
 * drawn without it.
 */
export async function processPicture<Result>(
  context: BitmapContext,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!(error instanceof EnvironmentError)) throw error;
  }
  await probeImageProcessor(context);
  try {
    return await sendRequest();
  } catch (error) {
    if (!(error instanceof EnvironmentError)) throw error;
    throw new ImageFormatError(`picture failed twice in a working image processor: ${error.message}`);
  }
}
