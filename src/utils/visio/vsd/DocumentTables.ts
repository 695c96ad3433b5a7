import { ANSI_CHARSET, decodeCharsetText, decodeUtf16Text, truncateAtNull } from '../../binary/windowsText';
import { createColor, formatHexColor, type Color } from '../../graphics/color';
import { enforceLimit } from '../../limits';
import type { Cell } from '../model/shapeSheet';
import { readData, seekData, type Chunk } from './Chunk';
import { ChunkType } from './chunkTypes';
import type { FileVersion } from './parseChunks';
import { findPointer, type PointerList, type StreamPointer } from './PointerList';
import { createRowFormats, type RowFormat } from './rowFormats';
import type { StreamStore } from './StreamStore';

interface Font {
  family: string;
  charset: number;
}

export interface Names {
  name?: string;
  universalName?: string;
}

const COLOR_COUNT_OFFSET = 2;
const FIRST_COLOR_OFFSET = 4;
const NAME_TEXT_OFFSET = 4;
const FIRST_NAME_ENTRY_OFFSET = 4;
const NAME_ENTRY_LENGTH = 13;
const NAME_OWNER_OFFSET = 8;
const UNICODE_FONT_FAMILY_OFFSET = 4;
const ANSI_FONT_CHARSET_OFFSET = 2;
const ANSI_FONT_FAMILY_OFFSET = 6;

/** The colors, fonts and names that sheets refer to by number. Each name and font is a stream, read on first use. */
export class DocumentTables {
  readonly fileVersion: FileVersion;
  readonly rowFormatsByType: (RowFormat | undefined)[];
  readonly colorsByIndex: Map<number, Color>;
  private readonly nameList?: PointerList;
  private readonly fontList?: PointerList;
  private readonly namesById = new Map<number, string>();
  private readonly fontsById = new Map<number, Font | null>();
  private readonly cellsByColor = new Map<Color, Cell>();

  constructor(
    private readonly store: StreamStore,
    rootPointers: StreamPointer[],
    ansiFonts: Chunk[],
    private readonly systemCodePage: number,
  ) {
    this.fileVersion = store.fileVersion;
    this.rowFormatsByType = createRowFormats(store.fileVersion);
    const colorTablePointer = findPointer(rootPointers, ChunkType.colorTable);
    this.colorsByIndex = colorTablePointer ? readColorTable(store.readStream(colorTablePointer)) : new Map();
    const nameListPointer = findPointer(rootPointers, ChunkType.nameList);
    this.nameList = nameListPointer && store.readPointerList(nameListPointer);
    const fontListPointer = findPointer(rootPointers, ChunkType.unicodeFontList);
    this.fontList = fontListPointer && store.readPointerList(fontListPointer);
    for (const font of ansiFonts) {
      const charset = seekData(font, ANSI_FONT_CHARSET_OFFSET, 1).readUint8();
      const family = truncateAtNull(this.decodeText(readData(font, ANSI_FONT_FAMILY_OFFSET), charset));
      this.fontsById.set(font.id, { family, charset });
    }
  }

  /** `charset` applies to version 6 only. */
  decodeText(bytes: Uint8Array, charset: number = ANSI_CHARSET): string {
    return this.fileVersion === 11 ? decodeUtf16Text(bytes) : decodeCharsetText(bytes, charset, this.systemCodePage);
  }

  decodeNullTerminatedText(bytes: Uint8Array): string {
    return truncateAtNull(this.decodeText(bytes));
  }

  getFont(fontId: number): Font | undefined {
    let font = this.fontsById.get(fontId);
    if (font === undefined) {
      const pointer = this.fontList?.getPointer(fontId);
      font = pointer
        ? { family: this.readStreamText(pointer, UNICODE_FONT_FAMILY_OFFSET), charset: ANSI_CHARSET }
        : null;
      this.fontsById.set(fontId, font);
    }
    return font ?? undefined;
  }

  getColorCell(color: Color): Cell {
    let cell = this.cellsByColor.get(color);
    if (!cell) {
      cell = { value: formatHexColor(color) };
      this.cellsByColor.set(color, cell);
    }
    return cell;
  }

  /** `nameIndex` names the pages, masters, shapes or rows beside it. Returns a function that looks one up by its id. */
  readNameIndex(nameIndex: Chunk | undefined): (ownerId: number) => Names {
    if (!nameIndex) return () => ({});
    const entryOffsetsByOwnerId = new Map<number, number>();
    const entryCount = seekData(nameIndex, 0, 4).readUint32();
    // A count that exceeds the chunk is damage, whatever the limit.
    seekData(nameIndex, FIRST_NAME_ENTRY_OFFSET, entryCount * NAME_ENTRY_LENGTH);
    enforceLimit('elementCount', entryCount);
    for (let index = 0; index < entryCount; index++) {
      const entryOffset = FIRST_NAME_ENTRY_OFFSET + index * NAME_ENTRY_LENGTH;
      entryOffsetsByOwnerId.set(seekData(nameIndex, entryOffset + NAME_OWNER_OFFSET, 4).readInt32(), entryOffset);
    }
    return ownerId => {
      const entryOffset = entryOffsetsByOwnerId.get(ownerId);
      if (entryOffset === undefined) return {};
      const reader = seekData(nameIndex, entryOffset, NAME_OWNER_OFFSET);
      return { name: this.getName(reader.readInt32()), universalName: this.getName(reader.readInt32()) };
    };
  }

  private getName(nameId: number): string | undefined {
    const pointer = this.namesById.has(nameId) ? undefined : this.nameList?.getPointer(nameId);
    if (pointer) this.namesById.set(nameId, this.readStreamText(pointer, NAME_TEXT_OFFSET));
    return this.namesById.get(nameId);
  }

  private readStreamText(pointer: StreamPointer, offset: number): string {
    return this.decodeNullTerminatedText(readData(this.store.readStream(pointer), offset));
  }
}

function readColorTable(colorTable: Chunk): Map<number, Color> {
  const colorCount = seekData(colorTable, COLOR_COUNT_OFFSET, 1).readUint8();
  const colorsByIndex = new Map<number, Color>();
  for (let index = 0; index < colorCount; index++) {
    const reader = seekData(colorTable, FIRST_COLOR_OFFSET + 4 * index, 4);
    colorsByIndex.set(index, createColor(reader.readUint8(), reader.readUint8(), reader.readUint8()));
  }
  return colorsByIndex;
}
