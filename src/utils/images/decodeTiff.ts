import UTIF from 'utif2';
import { getErrorMessage } from '../errors';
import { enforceLimit } from '../limits';
import { ImageFormatError } from './ImageFormatError';
import type { RgbaPixels } from './pixelOperations';

/** Decodes the first page. */
export function decodeTiff(bytes: Uint8Array): RgbaPixels {
  const { buffer } = new Uint8Array(bytes);
  try {
    const [directory] = UTIF.decode(buffer);
    enforceLimit('imagePixels', Number(directory.t256) * Number(directory.t257));
    UTIF.decodeImage(buffer, directory);
    return { width: directory.width, height: directory.height, data: UTIF.toRGBA8(directory) };
  } catch (error) {
    throw new ImageFormatError(`TIFF is damaged: ${getErrorMessage(error)}`);
  }
}
