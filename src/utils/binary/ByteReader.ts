/** A length or an offset points outside the bytes being read. */
export class OutOfBoundsError extends Error {
  override readonly name = 'OutOfBoundsError';
}

/** Reads little-endian values in sequence. Every method throws `OutOfBoundsError` rather than leave `bytes`. */
export class ByteReader {
  /** For a caller that has checked its offsets, because it throws `RangeError`. */
  readonly view: DataView;
  private readonly byteLength: number;
  private position = 0;

  constructor(readonly bytes: Uint8Array) {
    this.byteLength = bytes.byteLength;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, this.byteLength);
  }

  get offset(): number {
    return this.position;
  }

  get remainingBytes(): number {
    return this.byteLength - this.position;
  }

  /** Moves to `offset`, counted from the start of `bytes`. */
  seek(offset: number): this {
    if (!(offset >= 0 && offset <= this.byteLength)) {
      throw new OutOfBoundsError(`offset ${offset} is outside byteLength ${this.byteLength}`);
    }
    this.position = offset;
    return this;
  }

  skip(byteCount: number): this {
    this.advance(byteCount);
    return this;
  }

  readUint8(): number {
    return this.bytes[this.advance(1)];
  }

  readUint16(): number {
    return this.view.getUint16(this.advance(2), true);
  }

  readInt16(): number {
    return this.view.getInt16(this.advance(2), true);
  }

  readUint32(): number {
    return this.view.getUint32(this.advance(4), true);
  }

  readInt32(): number {
    return this.view.getInt32(this.advance(4), true);
  }

  /** The result can be NaN or infinite. */
  readFloat32(): number {
    return this.view.getFloat32(this.advance(4), true);
  }

  /** The result can be NaN or infinite. */
  readFloat64(): number {
    return this.view.getFloat64(this.advance(8), true);
  }

  /** Returns a view of the next `byteCount` bytes, not a copy. */
  readBytes(byteCount: number): Uint8Array {
    return this.bytes.subarray(this.advance(byteCount), this.position);
  }

  /** Moves past `byteCount` bytes and returns the offset of the first. */
  private advance(byteCount: number): number {
    const offset = this.position;
    if (!(byteCount >= 0 && offset + byteCount <= this.byteLength)) {
      throw new OutOfBoundsError(
        `byteCount ${byteCount} exceeds remainingBytes ${this.remainingBytes} at offset ${offset}`,
      );
    }
    this.position = offset + byteCount;
    return offset;
  }
}
