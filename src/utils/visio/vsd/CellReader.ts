import type { ByteReader } from '../../binary/ByteReader';
import { BLACK } from '../../graphics/color';
import { TWIPS_PER_INCH } from '../../graphics/units';
import { VisioFormatError } from '../errors';
import { CUSTOM_PATTERN_VALUE, INHERITED_FORMULA, NO_FORMULA, type Cell, type Cells } from '../model/shapeSheet';
import { findChild, readData, seekData, type Chunk } from './Chunk';
import { ChunkType } from './chunkTypes';
import { readFiniteNumber, requireFinite } from './damage';
import type { DocumentTables } from './DocumentTables';
import { BlockKind, findBlock, readLeadingNumbers, readLeadingString, readPageFunctionCall } from './formulas';
import { formatCurve, readCurveArguments, readMultidimensionalValue, type CurveEncoding } from './objectValues';
import type { CellFormat } from './rowFormats';
import { isUnitCode, UNIT_NAMES_BY_CODE } from './units';

const NO_COLOR = 255;
const PROPERTY_STATE_OFFSET = 31;
const PropertyState = { localRow: 0x0001, enteredValue: 0x0100 } as const;

// A string or object is stored in the sheet's value list, under an id. These ids say that it is elsewhere.
const ValueId = { formulaConstant: -3, empty: -4 } as const;
const VariantType = { boolean: 0x61, string: 0xe8, object: 0xe9 } as const;
const ObjectType = { multidimensional: 0x29, currency: 0x6f } as const;
const OBJECT_VALUE_ID_OFFSET = 5;

// Cells are immutable, so all rows share those of their byte values.
const BYTE_CELLS: readonly Cell[] = Array.from({ length: 0x100 }, (_cell, value) => ({ value }));

/** Decodes the rows of one sheet into cells. */
export class CellReader {
  private valuesById?: Map<number, Chunk>;
  private valueCellsById?: Map<number, Cell>;

  constructor(
    private readonly sheet: Chunk,
    readonly tables: DocumentTables,
  ) {}

  /** Adds the cells of `row` to `cells`. A string that the row inherits is left out. */
  readRow(row: Chunk, cells: Cells = new Map()): Cells {
    const rowFormat = this.tables.rowFormatsByType[row.type];
    if (!rowFormat) return cells;
    const { cellFormats, byteLength } = rowFormat;
    if (byteLength > row.dataLength) {
      throw new VisioFormatError(`row of type 0x${row.type.toString(16)} has only dataLength ${row.dataLength}`);
    }
    for (let index = 0; index < cellFormats.length; index++) {
      const format = cellFormats[index];
      const cell = this.readCell(row, format);
      if (cell) cells.set(format.name, cell);
    }
    return cells;
  }

  /** `readRow` has checked that the cell lies inside `row`. */
  private readCell(row: Chunk, format: CellFormat): Cell | undefined {
    const { offset, encoding } = format;
    const { bytes, view } = row.reader;
    const byteOffset = row.dataOffset + offset;
    switch (encoding) {
      case 'float64':
        return { value: requireFinite(view.getFloat64(byteOffset, true)) };
      case 'uint8':
        return BYTE_CELLS[bytes[byteOffset]];
      case 'flag':
        return BYTE_CELLS[bytes[byteOffset] & format.mask ? 1 : 0];
      case 'color':
        return this.readColor(view, byteOffset, bytes[byteOffset]);
      case 'transparency':
        // Visio rounds transparency to half a percent.
        return bytes[byteOffset] === 0 ? BYTE_CELLS[0] : { value: Math.round((bytes[byteOffset] / 255) * 200) / 200 };
      case 'pattern':
        return this.readPattern(row, bytes[byteOffset], format.cellIndex);
      case 'uint16':
        return { value: view.getUint16(byteOffset, true) };
      case 'tenThousandths':
        return { value: view.getUint16(byteOffset, true) / 10_000 };
      case 'twips':
        return { value: view.getInt16(byteOffset, true) / TWIPS_PER_INCH };
      case 'font':
        return { value: this.tables.getFont(view.getUint16(byteOffset, true))?.family ?? '' };
      case 'string':
        return this.readString(row, offset, format.cellIndex);
      case 'layerColor': {
        const colorIndex = bytes[byteOffset];
        return colorIndex === NO_COLOR ? BYTE_CELLS[NO_COLOR] : this.readColor(view, byteOffset, colorIndex);
      }
      case 'textBackground': {
        const colorNumber = bytes[byteOffset];
        return colorNumber === 0 || colorNumber === NO_COLOR
          ? BYTE_CELLS[0]
          : this.readColor(view, byteOffset, colorNumber - 1);
      }
      case 'variant':
        return this.readVariant(row, format);
      case 'fieldValue':
        return this.readFieldValue(row, format);
      case 'propertyValue':
        return this.readPropertyValue(row, format);
      case 'polyline':
      case 'nurbs':
        return this.readCurve(row, format, encoding);
    }
  }

  private readColor(view: DataView, byteOffset: number, colorIndex: number): Cell {
    // Red, green and blue follow the index.
    const color = view.getUint32(byteOffset, false) & 0xffffff;
    // Visio 2000 stores only the index. Later editions store the channels too, and can leave the index outdated.
    const hasOnlyIndex = color === BLACK && this.tables.fileVersion === 6;
    return this.tables.getColorCell(hasOnlyIndex ? (this.tables.colorsByIndex.get(colorIndex) ?? BLACK) : color);
  }

  private readPattern(row: Chunk, value: number, cellIndex: number | undefined): Cell | undefined {
    if (value !== CUSTOM_PATTERN_VALUE) return BYTE_CELLS[value];
    const masterName = this.readFormulaString(row, cellIndex);
    return masterName === undefined ? undefined : { value, formula: `USE("${masterName}")` };
  }

  private readString(row: Chunk, offset: number, cellIndex: number | undefined): Cell | undefined {
    const valueId = seekData(row, offset, 4).readInt32();
    if (valueId === ValueId.empty) return createStringCell('');
    if (valueId !== ValueId.formulaConstant) return this.getValueCell(valueId, 'string');
    const value = this.readFormulaString(row, cellIndex);
    return value === undefined ? undefined : createStringCell(value);
  }

  private readFormulaString(row: Chunk, cellIndex: number | undefined): string | undefined {
    const bytes = readLeadingString(this.findFormula(row, cellIndex));
    return bytes && this.tables.decodeNullTerminatedText(bytes);
  }

  private readVariant(row: Chunk, { offset, cellIndex }: CellFormat): Cell | undefined {
    const reader = seekData(row, offset, 9);
    const variantType = reader.readUint8();
    switch (variantType) {
      case VariantType.string:
        return this.readString(row, offset + 1, cellIndex);
      case VariantType.boolean:
        return { value: reader.readUint8() ? 1 : 0, unit: 'BOOL' };
      case VariantType.object:
        return this.readObject(row, reader.readUint8(), cellIndex);
      default:
        return {
          value: isUnitCode(variantType) ? readFiniteNumber(reader) : '',
          unit: UNIT_NAMES_BY_CODE[variantType],
        };
    }
  }

  private readObject(row: Chunk, objectType: number, cellIndex: number | undefined): Cell | undefined {
    if (objectType === ObjectType.multidimensional) {
      const block = findBlock(row, BlockKind.objectValue, cellIndex, this.tables.fileVersion);
      return block && readMultidimensionalValue(block);
    }
    // An entered amount has the formula `CY(amount, currency)`. Points and GUIDs are not shown.
    const formula = objectType === ObjectType.currency ? this.findFormula(row, cellIndex) : undefined;
    const amount = formula && readLeadingNumbers(formula)[0];
    return amount === undefined ? undefined : { value: amount, unit: 'CY' };
  }

  /** A field on a background page shows the number or name of each page in front of it, so its formula matters. */
  private readFieldValue(row: Chunk, format: CellFormat): Cell | undefined {
    const cell = this.readVariant(row, format);
    const formula = this.findFormula(row, format.cellIndex);
    return cell && { ...cell, formula: formula ? readPageFunctionCall(formula) : INHERITED_FORMULA };
  }

  /** Shape data that was never entered is stored as 0, and differs from an entered 0 by having no formula. */
  private readPropertyValue(row: Chunk, format: CellFormat): Cell | undefined {
    const cell = this.readVariant(row, format);
    if (cell?.value !== 0) return cell;
    const state = seekData(row, PROPERTY_STATE_OFFSET, 2).readUint16();
    if (state & PropertyState.enteredValue || this.findFormula(row, format.cellIndex)) return cell;
    return { ...cell, formula: state & PropertyState.localRow ? NO_FORMULA : INHERITED_FORMULA };
  }

  private readCurve(row: Chunk, { offset, cellIndex }: CellFormat, encoding: CurveEncoding): Cell | undefined {
    if (seekData(row, offset, 1).readUint8() !== VariantType.object) {
      const formula = this.findFormula(row, cellIndex);
      return formula && formatCurve(encoding, readLeadingNumbers(formula));
    }
    return this.getValueCell(seekData(row, offset + OBJECT_VALUE_ID_OFFSET, 4).readInt32(), encoding);
  }

  private findFormula(row: Chunk, cellIndex: number | undefined): ByteReader | undefined {
    return findBlock(row, BlockKind.formula, cellIndex, this.tables.fileVersion);
  }

  /** Each value is decoded once, however many cells refer to it. */
  private getValueCell(valueId: number, encoding: 'string' | CurveEncoding): Cell | undefined {
    if (valueId < 0) return undefined;
    this.valuesById ??= new Map(findChild(this.sheet, ChunkType.valueList)?.children.map(value => [value.id, value]));
    const value = this.valuesById.get(valueId);
    if (!value) return undefined;
    this.valueCellsById ??= new Map();
    const cell = this.valueCellsById.get(valueId) ?? this.decodeValue(readData(value), encoding);
    this.valueCellsById.set(valueId, cell);
    return cell;
  }

  private decodeValue(bytes: Uint8Array, encoding: 'string' | CurveEncoding): Cell {
    if (encoding === 'string') return createStringCell(this.tables.decodeNullTerminatedText(bytes));
    return formatCurve(encoding, readCurveArguments(encoding, bytes));
  }
}

function createStringCell(value: string): Cell {
  return { value, unit: 'STR' };
}
