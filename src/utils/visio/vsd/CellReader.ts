import type { ByteReader } from '../../binary/ByteReader';
import { BLACK, createColor, formatHexColor } from '../../graphics/color';
import { TWIPS_PER_INCH } from '../../graphics/units';
import { CUSTOM_PATTERN_VALUE, INHERITED_FORMULA, NO_FORMULA, type Cell, type Cells } from '../model/shapeSheet';
import { findChild, readData, seekData, type Chunk } from './Chunk';
import { ChunkType } from './chunkTypes';
import { readFiniteNumber } from './damage';
import type { DocumentTables } from './DocumentTables';
import { BlockKind, findBlock, readLeadingNumbers, readLeadingString, readPageFunctionCall } from './formulas';
import { formatCurve, readCurveArguments, readMultidimensionalValue, type CurveEncoding } from './objectValues';
import { ROW_LAYOUTS, type CellLayout } from './rowLayouts';
import { isUnitCode, UNIT_NAMES_BY_CODE } from './units';

const NO_COLOR = 255;
const PROPERTY_STATE_OFFSET = 31;
const PropertyState = { localRow: 0x0001, enteredValue: 0x0100 } as const;

// A string or object is stored in the sheet's value list, under an id. These ids say that it is elsewhere.
const ValueId = { formulaConstant: -3, empty: -4 } as const;
const VariantType = { boolean: 0x61, string: 0xe8, object: 0xe9 } as const;
const ObjectType = { multidimensional: 0x29, currency: 0x6f } as const;
const OBJECT_VALUE_ID_OFFSET = 5;

/** Decodes the rows of one sheet into cells. */
export class CellReader {
  private valuesById?: Map<number, Chunk>;

  constructor(
    private readonly sheet: Chunk,
    readonly tables: DocumentTables,
  ) {}

  /** Adds the cells of `row` to `cells`. A string that the row inherits is left out. */
  readRow(row: Chunk, cells: Cells = new Map()): Cells {
    const cellLayouts = ROW_LAYOUTS[row.type]?.cells;
    if (!cellLayouts) return cells;
    const { fileVersion } = this.tables;
    for (let index = 0; index < cellLayouts.length; index++) {
      const layout = cellLayouts[index];
      if (layout.fileVersion !== undefined && layout.fileVersion !== fileVersion) continue;
      const cell = this.readCell(row, layout);
      if (cell) cells.set(layout.name, cell);
    }
    return cells;
  }

  private readCell(row: Chunk, layout: CellLayout): Cell | undefined {
    const { offset, encoding } = layout;
    switch (encoding) {
      case 'float64':
        return { value: readFiniteNumber(seekData(row, offset, 8)) };
      case 'uint8':
        return { value: readUint8(row, offset) };
      case 'flag':
        return { value: readUint8(row, offset) & (layout.mask ?? 0) ? 1 : 0 };
      case 'color':
        return this.readColor(row, offset, readUint8(row, offset));
      case 'transparency':
        // Visio rounds transparency to half a percent.
        return { value: Math.round((readUint8(row, offset) / 255) * 200) / 200 };
      case 'pattern':
        return this.readPattern(row, layout);
      case 'uint16':
        return { value: seekData(row, offset, 2).readUint16() };
      case 'tenThousandths':
        return { value: seekData(row, offset, 2).readUint16() / 10_000 };
      case 'twips':
        return { value: seekData(row, offset, 2).readInt16() / TWIPS_PER_INCH };
      case 'font':
        return { value: this.tables.getFont(seekData(row, offset, 2).readUint16())?.family ?? '' };
      case 'string':
        return this.readString(row, offset, layout.cellIndex);
      case 'layerColor': {
        const colorIndex = readUint8(row, offset);
        return colorIndex === NO_COLOR ? { value: NO_COLOR } : this.readColor(row, offset, colorIndex);
      }
      case 'textBackground': {
        const colorNumber = readUint8(row, offset);
        return colorNumber === 0 || colorNumber === NO_COLOR
          ? { value: 0 }
          : this.readColor(row, offset, colorNumber - 1);
      }
      case 'variant':
        return this.readVariant(row, layout);
      case 'fieldValue':
        return this.readFieldValue(row, layout);
      case 'propertyValue':
        return this.readPropertyValue(row, layout);
      case 'polyline':
      case 'nurbs':
        return this.readCurve(row, layout, encoding);
    }
  }

  private readColor(row: Chunk, offset: number, colorIndex: number): Cell {
    const reader = seekData(row, offset + 1, 3);
    const color = createColor(reader.readUint8(), reader.readUint8(), reader.readUint8());
    // Visio 2000 stores only the index. Later editions store the channels too, and can leave the index outdated.
    const hasOnlyIndex = color === BLACK && this.tables.fileVersion === 6;
    return { value: formatHexColor(hasOnlyIndex ? (this.tables.colorsByIndex.get(colorIndex) ?? BLACK) : color) };
  }

  private readPattern(row: Chunk, { offset, cellIndex }: CellLayout): Cell | undefined {
    const value = readUint8(row, offset);
    if (value !== CUSTOM_PATTERN_VALUE) return { value };
    const masterName = this.readFormulaString(row, cellIndex);
    return masterName === undefined ? undefined : { value, formula: `USE("${masterName}")` };
  }

  private readString(row: Chunk, offset: number, cellIndex: number | undefined): Cell | undefined {
    const valueId = seekData(row, offset, 4).readInt32();
    const value =
      valueId === ValueId.formulaConstant ? this.readFormulaString(row, cellIndex) : this.getString(valueId);
    return value === undefined ? undefined : { value, unit: 'STR' };
  }

  private getString(valueId: number): string | undefined {
    if (valueId === ValueId.empty) return '';
    const value = this.getValue(valueId);
    return value && this.tables.decodeNullTerminatedText(readData(value));
  }

  private readFormulaString(row: Chunk, cellIndex: number | undefined): string | undefined {
    const bytes = readLeadingString(this.findFormula(row, cellIndex));
    return bytes && this.tables.decodeNullTerminatedText(bytes);
  }

  private readVariant(row: Chunk, { offset, cellIndex }: CellLayout): Cell | undefined {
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
  private readFieldValue(row: Chunk, layout: CellLayout): Cell | undefined {
    const cell = this.readVariant(row, layout);
    const formula = this.findFormula(row, layout.cellIndex);
    return cell && { ...cell, formula: formula ? readPageFunctionCall(formula) : INHERITED_FORMULA };
  }

  /** Shape data that was never entered is stored as 0, and differs from an entered 0 by having no formula. */
  private readPropertyValue(row: Chunk, layout: CellLayout): Cell | undefined {
    const cell = this.readVariant(row, layout);
    if (cell?.value !== 0) return cell;
    const state = seekData(row, PROPERTY_STATE_OFFSET, 2).readUint16();
    if (state & PropertyState.enteredValue || this.findFormula(row, layout.cellIndex)) return cell;
    return { ...cell, formula: state & PropertyState.localRow ? NO_FORMULA : INHERITED_FORMULA };
  }

  private readCurve(row: Chunk, { offset, cellIndex }: CellLayout, encoding: CurveEncoding): Cell | undefined {
    if (readUint8(row, offset) !== VariantType.object) {
      const formula = this.findFormula(row, cellIndex);
      return formula && formatCurve(encoding, readLeadingNumbers(formula));
    }
    const value = this.getValue(seekData(row, offset + OBJECT_VALUE_ID_OFFSET, 4).readInt32());
    return value && formatCurve(encoding, readCurveArguments(encoding, readData(value)));
  }

  private findFormula(row: Chunk, cellIndex: number | undefined): ByteReader | undefined {
    return findBlock(row, BlockKind.formula, cellIndex, this.tables.fileVersion);
  }

  private getValue(valueId: number): Chunk | undefined {
    if (valueId < 0) return undefined;
    this.valuesById ??= new Map(findChild(this.sheet, ChunkType.valueList)?.children.map(value => [value.id, value]));
    return this.valuesById.get(valueId);
  }
}

function readUint8(row: Chunk, offset: number): number {
  return seekData(row, offset, 1).readUint8();
}
