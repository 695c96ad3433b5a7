import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { EnvironmentError, getErrorMessage } from '../../utils/errors';
import { detectPictureFormat } from '../../utils/images/detectPictureFormat';
import { ImageFormatError } from '../../utils/images/ImageFormatError';
import type { ImageProcessor } from '../../utils/images/ImageProcessor';
import { AbortError } from '../../utils/tasks/abort';
import type { WebViewConnection } from './bridge/WebViewConnection';

/** Only the browser's refusal to decode says something about the image. A timeout or a terminated process does not. */
function throwProcessorError(error: unknown): never {
  if (error instanceof ImageFormatError || error instanceof AbortError) throw error;
  throw new EnvironmentError(`image processor failed: ${getErrorMessage(error)}`);
}

export function createImageProcessor(connection: WebViewConnection): ImageProcessor {
  return {
    async transcodeImage(bytes, { signal, ...options }) {
      const mimeType = detectPictureFormat(bytes) === 'jpeg' ? 'image/jpeg' : 'image/png';
      const { base64, width, height } = await connection
        .callMethod('transcodeImage', { ...options, base64: toBase64(bytes), outputMimeType: mimeType }, { signal })
        .catch(throwProcessorError);
      return { mimeType, bytes: fromBase64(base64), width, height };
    },

    async extractSamples(bytes, { signal, ...options }) {
      const { colorBase64, alphaBase64, width, height } = await connection
        .callMethod('extractSamples', { ...options, base64: toBase64(bytes) }, { signal })
        .catch(throwProcessorError);
      const alphaBytes = alphaBase64 === undefined ? undefined : fromBase64(alphaBase64);
      return { colorBytes: fromBase64(colorBase64), alphaBytes, width, height };
    },
  };
}
