import type { Size } from '../graphics/geometry';
import { ImageFormatError } from './ImageFormatError';

export const TIFF_TAGS = {
  width: 256,
  height: 257,
  bitsPerSample: 258,
  compression: 259,
  colorModel: 262,
  stripOffsets: 273,
  samplesPerPixel: 277,
  stripByteCounts: 279,
  planeLayout: 284,
  tileWidth: 322,
  tileHeight: 323,
  tileOffsets: 324,
  tileByteCounts: 325,
  subdirectories: 330,
  jpegByteCount: 514,
  lastImageTag: 532,
};

const LITTLE_ENDIAN_MARK = 0x49;
const DIRECTORY_POINTER_OFFSET = 4;
const ENTRY_BYTES = 12;
const ENTRY_FIELD_OFFSETS = { valueType: 2, valueCount: 4, value: 8 };
const UINT16_VALUE_TYPE = 3;

/** The directory of a TIFF file's first page. */
export class TiffDirectory {
  private readonly view: DataView;
  private readonly isLittleEndian: boolean;
  private readonly offset: number;

  constructor(private readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    this.isLittleEndian = bytes[0] === LITTLE_ENDIAN_MARK;
    this.offset = this.readInteger(DIRECTORY_POINTER_OFFSET, 4);
  }

  readImageSize(): Size {
    return { width: this.readValue(TIFF_TAGS.width), height: this.readValue(TIFF_TAGS.height) };
  }

  /**
   * utif2 follows every pointer and trusts every count, so a damaged file can keep it busy for ever. Returns a copy of
   * the file in which this directory has only the entries that describe its pixels, and no successor.
   */
  isolatePage(): ArrayBuffer {
    const copy = new Uint8Array(this.bytes);
    let keptCount = 0;
    for (const offset of this.listEntryOffsets()) {
      const tag = this.readInteger(offset, 2);
      const valueCount = this.readInteger(offset + ENTRY_FIELD_OFFSETS.valueCount, 4);
      if (tag === TIFF_TAGS.subdirectories || tag > TIFF_TAGS.lastImageTag) continue;
      if (valueCount > copy.length) throw new ImageFormatError(`tag ${tag} has valueCount ${valueCount}`);
      copy.copyWithin(this.getEntryOffset(keptCount++), offset, offset + ENTRY_BYTES);
    }
    const copyView = new DataView(copy.buffer);
    copyView.setUint16(this.offset, keptCount, this.isLittleEndian);
    copyView.setUint32(this.getEntryOffset(keptCount), 0);
    return copy.buffer;
  }

  private readInteger(offset: number, byteCount: 2 | 4): number {
    if (offset + byteCount > this.bytes.length) throw new ImageFormatError(`TIFF ends before offset ${offset}`);
    return byteCount === 2
      ? this.view.getUint16(offset, this.isLittleEndian)
      : this.view.getUint32(offset, this.isLittleEndian);
  }

  /** The entries follow their count. */
  private getEntryOffset(index: number): number {
    return this.offset + 2 + index * ENTRY_BYTES;
  }

  private listEntryOffsets(): number[] {
    return Array.from({ length: this.readInteger(this.offset, 2) }, (_, index) => this.getEntryOffset(index));
  }

  private readValue(tag: number): number {
    const offset = this.listEntryOffsets().find(entryOffset => this.readInteger(entryOffset, 2) === tag);
    if (offset === undefined) throw new ImageFormatError(`TIFF lacks tag ${tag}`);
    const valueType = this.readInteger(offset + ENTRY_FIELD_OFFSETS.valueType, 2);
    return this.readInteger(offset + ENTRY_FIELD_OFFSETS.value, valueType === UINT16_VALUE_TYPE ? 2 : 4);
  }
}
