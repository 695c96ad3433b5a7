import { ChunkType } from '../../../src/utils/visio/vsd/chunkTypes';
import { ROW_LAYOUTS, type CellLayout } from '../../../src/utils/visio/vsd/rowLayouts';
import { encodeFloat64s, encodeInt32s, type ChunkDefinition } from './encodeStreams';

/** Values by cell name. A color is `#RRGGBB`, a font is its id, and a `Buffer` is written as it is. */
export type VsdCells = Record<string, number | string | Buffer>;

export interface VsdRow {
  type: number;
  id?: number;
  cells?: VsdCells;
  /** The number of characters that a text row formats. */
  characterCount?: number;
  /** Formula tokens by cell index. */
  formulas?: Record<number, Buffer>;
}

const DEFAULT_ROW_LENGTH = 132;
const FORMULA_BLOCK_KIND = 2;
const END_TOKEN = 0xfe;

const DEFAULT_CELLS: VsdCells = {
  LineWeight: 0.01,
  LinePattern: 1,
  FillForegnd: '#ffffff',
  FillPattern: 1,
  VerticalAlign: 1,
  DefaultTabStop: 0.5,
  Font: 1,
  FontScale: 1,
  Size: 12 / 72,
  SpLine: -1.2,
  HorzAlign: 1,
  PageScale: 1,
  DrawingScale: 1,
  DisplayMode: 2,
};

/** Version 6 text has one character per byte of its code page. */
export function encodeText(text: string, fileVersion: number): Buffer {
  return Buffer.from(text, fileVersion === 11 ? 'utf16le' : 'latin1');
}

/** Encodes the rows of one sheet, and collects their strings for its value list. */
export class RowEncoder {
  readonly values: ChunkDefinition[];

  constructor(
    private readonly fileVersion: number,
    values: ChunkDefinition[] = [],
  ) {
    this.values = [...values];
  }

  encodeRow({ type, id, cells = {}, characterCount, formulas = {} }: VsdRow): ChunkDefinition {
    const layout = ROW_LAYOUTS[type];
    const values = Buffer.alloc(layout?.formulaOffsets?.[this.fileVersion === 11 ? 11 : 6] ?? DEFAULT_ROW_LENGTH);
    values.writeUInt32LE(characterCount ?? 0);
    for (const cell of layout?.cells ?? []) {
      if ((cell.fileVersion ?? this.fileVersion) !== this.fileVersion) continue;
      this.encodeCell(cell, cells[cell.name] ?? DEFAULT_CELLS[cell.name]).forEach((byte, index) => {
        values[cell.offset + index] |= byte;
      });
    }
    const blocks = Object.entries(formulas).flatMap(([cellIndex, tokens]) => [
      encodeInt32s(tokens.length + 7),
      Buffer.of(FORMULA_BLOCK_KIND, Number(cellIndex), ...tokens, END_TOKEN),
    ]);
    return { type, id, data: Buffer.concat([values, ...blocks]) };
  }

  private encodeCell({ encoding, mask = 0 }: CellLayout, value: VsdCells[string] | undefined): Buffer {
    if (Buffer.isBuffer(value)) return value;
    const number = Number(value ?? 0);
    switch (encoding) {
      case 'float64':
        return encodeFloat64s(number);
      case 'flag':
        return Buffer.of(number ? mask : 0);
      case 'transparency':
        return Buffer.of(Math.round(number * 255));
      case 'uint16':
      case 'font':
        return encodeInt32s(number).subarray(0, 2);
      case 'tenThousandths':
        return encodeInt32s(Math.round(number * 10_000)).subarray(0, 2);
      case 'twips':
        return encodeInt32s(Math.round(number * 1440)).subarray(0, 2);
      case 'color':
        return Buffer.from(`00${String(value ?? '').slice(1)}`, 'hex');
      case 'textBackground':
      case 'layerColor':
        return value === undefined ? Buffer.of(255) : Buffer.from(`01${String(value).slice(1)}`, 'hex');
      case 'string':
        return this.encodeString(value);
      case 'variant':
      case 'propertyValue':
      case 'fieldValue':
        return typeof value === 'number'
          ? Buffer.of(0x20, ...encodeFloat64s(value))
          : Buffer.of(0xe8, ...this.encodeString(value));
      default:
        return Buffer.of(number);
    }
  }

  private encodeString(value: string | number | undefined): Buffer {
    const INHERITED_VALUE_ID = -2;
    if (value === undefined) return encodeInt32s(INHERITED_VALUE_ID);
    this.values.push({ type: ChunkType.stringValue, data: encodeText(`${value}\0`, this.fileVersion) });
    return encodeInt32s(this.values.length - 1);
  }
}
