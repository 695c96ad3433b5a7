import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { detectPictureFormat } from '../../utils/images/detectPictureFormat';
import type { ImageProcessor } from '../../utils/images/ImageProcessor';
import type { WebViewConnection } from './bridge/WebViewConnection';

export function createImageProcessor(connection: WebViewConnection): ImageProcessor {
  return {
    async transcodeImage(bytes, { signal, ...options }) {
      const mimeType = detectPictureFormat(bytes) === 'jpeg' ? 'image/jpeg' : 'image/png';
      const { base64, width, height } = await connection.callMethod(
        'transcodeImage',
        { ...options, base64: toBase64(bytes), outputMimeType: mimeType },
        { signal },
      );
      return { mimeType, bytes: fromBase64(base64), width, height };
    },

    async extractSamples(bytes, { signal, ...options }) {
      const { colorBase64, alphaBase64, width, height } = await connection.callMethod(
        'extractSamples',
        { ...options, base64: toBase64(bytes) },
        { signal },
      );
      const alphaBytes = alphaBase64 === undefined ? undefined : fromBase64(alphaBase64);
      return { colorBytes: fromBase64(colorBase64), alphaBytes, width, height };
    },
  };
}
