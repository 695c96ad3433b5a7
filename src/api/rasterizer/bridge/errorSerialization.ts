import { getErrorMessage } from '../../../utils/errors';
import { ImageFormatError } from '../../../utils/images/ImageFormatError';
import { UnreadablePdfError } from '../PageRasterizer';

/** An error as JSON. It keeps the classes that callers tell apart. */
export interface SerializedError {
  code: UnreadablePdfError['reason'] | 'imageFormat' | 'other';
  message: string;
}

export function serializeError(error: unknown): SerializedError {
  const message = getErrorMessage(error);
  if (error instanceof UnreadablePdfError) return { code: error.reason, message };
  return { code: error instanceof ImageFormatError ? 'imageFormat' : 'other', message };
}

export function deserializeError({ code, message }: SerializedError): Error {
  switch (code) {
    case 'encrypted':
    case 'damaged':
      return new UnreadablePdfError(code, message);
    case 'imageFormat':
      return new ImageFormatError(message);
    case 'other':
      return new Error(message);
  }
}
