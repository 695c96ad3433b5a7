/** Keeps what has been made from a picture's bytes for as long as its document keeps those bytes. */
export class PictureCache<Value> {
  private readonly variantsByBytes = new WeakMap<Uint8Array, Map<string, Value>>();

  /** It stores results and not promises, so that one render's cancellation cannot fail another. */
  async getOrCreate(bytes: Uint8Array, variantKey: string, createValue: () => Promise<Value>): Promise<Value> {
    const valuesByKey = this.variantsByBytes.get(bytes) ?? new Map<string, Value>();
    this.variantsByBytes.set(bytes, valuesByKey);
    const value = valuesByKey.get(variantKey) ?? (await createValue());
    valuesByKey.set(variantKey, value);
    return value;
  }
}
