import { ByteReader } from '../../binary/ByteReader';
import { concatBytes } from '../../binary/concatBytes';
import { decodeUtf16Text } from '../../binary/windowsText';
import type { TextStyle } from '../../text/richText';
import type { Clip, ClipArea } from '../clip';
import { isDamageError, type Playback } from '../Playback';
import { readFloat } from '../readValues';
import { readBrush } from './readBrush';
import { readPath, readRegion, VERSION_BYTES } from './readGeometry';
import type { Brush } from './brushData';
import { readImage, type Image } from './readImage';
import { readPen, type Pen } from './readPen';
import { UnsupportedFeatureError } from './UnsupportedFeatureError';

interface Font {
  style: Omit<TextStyle, 'color'>;
  /** The UnitType of the font size. */
  unit: number;
}

interface ObjectsByType {
  brush: Brush;
  pen: Pen;
  path: ClipArea;
  region: Clip;
  image: Image;
  font: Font;
}

/** Holds one object, or the reason why it cannot be used. */
type TableEntry = Partial<ObjectsByType> & { unsupportedFeature?: string };

const OBJECT_TYPES = { brush: 1, pen: 2, path: 3, region: 4, image: 5, font: 6 };
const FONT_STYLE_FLAGS = { bold: 0x1, italic: 0x2, underline: 0x4, strikeout: 0x8 };
const INDEX_MASK = 0xff;
const CONTINUED_FLAG = 0x8000;

function readFont(reader: ByteReader): Font {
  const fontSize = Math.abs(readFloat(reader.skip(VERSION_BYTES)));
  const unit = reader.readUint32();
  const flags = reader.readUint32();
  // A reserved field precedes the name's length.
  const family = decodeUtf16Text(reader.readBytes(2 * reader.skip(4).readUint32()));
  const style: Font['style'] = {
    family,
    fontSize,
    isBold: (flags & FONT_STYLE_FLAGS.bold) !== 0,
    isItalic: (flags & FONT_STYLE_FLAGS.italic) !== 0,
    underline: flags & FONT_STYLE_FLAGS.underline ? 'single' : undefined,
    strikethrough: flags & FONT_STYLE_FLAGS.strikeout ? 'single' : undefined,
  };
  return { style, unit };
}

/** The objects that EMF+ drawing records refer to by index. */
export class ObjectTable {
  private readonly entries: (TableEntry | undefined)[] = [];
  /** The parts so far of an object that spans several records. */
  private readonly parts: Uint8Array[] = [];

  constructor(private readonly playback: Playback) {}

  getObject<Type extends keyof ObjectsByType>(type: Type, index: number): ObjectsByType[Type] {
    const entry: Partial<ObjectsByType> | undefined = this.entries[index & INDEX_MASK];
    const object = entry?.[type];
    if (object) return object;
    throw new UnsupportedFeatureError(this.entries[index & INDEX_MASK]?.unsupportedFeature ?? `undefined ${type}`);
  }

  async playObjectRecord(reader: ByteReader, flags: number): Promise<void> {
    const totalByteCount = flags & CONTINUED_FLAG ? reader.readUint32() : 0;
    this.parts.push(reader.readBytes(reader.remainingBytes));
    if (this.parts.reduce((byteCount, part) => byteCount + part.length, 0) < totalByteCount) return;

    const objectReader = new ByteReader(concatBytes(this.parts.splice(0)));
    try {
      this.entries[flags & INDEX_MASK] = await this.readEntry(objectReader, (flags & ~CONTINUED_FLAG) >> 8);
    } catch (error) {
      if (!(error instanceof UnsupportedFeatureError || isDamageError(error))) throw error;
      this.entries[flags & INDEX_MASK] = { unsupportedFeature: error.message };
    }
  }

  private async readEntry(reader: ByteReader, objectType: number): Promise<TableEntry> {
    switch (objectType) {
      case OBJECT_TYPES.brush:
        return { brush: await readBrush(reader, this.playback) };
      case OBJECT_TYPES.pen:
        return { pen: await readPen(reader, this.playback) };
      case OBJECT_TYPES.path:
        return { path: readPath(reader) };
      case OBJECT_TYPES.region:
        return { region: readRegion(reader) };
      case OBJECT_TYPES.image:
        return { image: await readImage(reader, this.playback.context) };
      case OBJECT_TYPES.font:
        return { font: readFont(reader) };
      default:
        return {};
    }
  }
}
