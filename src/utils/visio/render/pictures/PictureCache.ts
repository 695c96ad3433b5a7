import { ImageFormatError } from '../../../images/ImageFormatError';

function returnFormatError(error: unknown): ImageFormatError {
  if (error instanceof ImageFormatError) return error;
  throw error;
}

/** Keeps what has been made from a picture's bytes for as long as its document keeps those bytes. */
export class PictureCache<Value> {
  private readonly variantsByBytes = new WeakMap<Uint8Array, Map<string, Value | ImageFormatError>>();

  /**
   * It stores results and not promises, so that one render's cancellation cannot fail another. It also stores a fault
   * of the picture, which can take two timeouts to find.
   */
  async getOrCreate(bytes: Uint8Array, variantKey: string, createValue: () => Promise<Value>): Promise<Value> {
    const resultsByKey = this.variantsByBytes.get(bytes) ?? new Map<string, Value | ImageFormatError>();
    this.variantsByBytes.set(bytes, resultsByKey);
    const result = resultsByKey.get(variantKey) ?? (await createValue().catch(returnFormatError));
    resultsByKey.set(variantKey, result);
    if (result instanceof ImageFormatError) throw result;
    return result;
  }
}
