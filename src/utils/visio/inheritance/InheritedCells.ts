import type { Color } from '../../graphics/color';
import type { Cell } from '../model/shapeSheet';
import { findCellWithFormula, type CellSource } from './CellSource';
import type { ColorTable } from './ColorTable';
import type { ResolvedCells } from './ResolvedShape';

const THEMED_VALUE = 'Themed';

/** Larger numbers count as malformed, so that products of cell values stay finite. */
const MAX_CELL_MAGNITUDE = 1e12;

/** Reads local cells, then inherited ones. Subclasses that have a theme override `findThemedValue`. */
export class InheritedCells implements ResolvedCells, CellSource {
  constructor(
    private readonly localCells: CellSource,
    private readonly inheritedCells: CellSource,
    protected readonly colorTable: ColorTable,
  ) {}

  get(cellName: string): Cell | undefined {
    return findCellWithFormula(cellName, this.localCells, this.inheritedCells);
  }

  getCell(cellName: string): Cell | undefined {
    const cell = this.get(cellName);
    if (cell?.value !== THEMED_VALUE) return cell;
    const value = this.findThemedValue(cellName);
    return value === undefined ? undefined : { value };
  }

  getNumber(cellName: string, defaultValue: number): number {
    const value = this.findValue(cellName);
    if (value === undefined || value === '') return defaultValue;
    const numericValue = Number(value);
    return numericValue <= MAX_CELL_MAGNITUDE && numericValue >= -MAX_CELL_MAGNITUDE ? numericValue : defaultValue;
  }

  getString(cellName: string): string | undefined {
    const value = this.findValue(cellName);
    return value === undefined ? undefined : String(value);
  }

  getBoolean(cellName: string): boolean {
    return this.getNumber(cellName, 0) !== 0;
  }

  getColor(cellName: string, defaultColor: Color): Color {
    let value = this.findValue(cellName);
    if (value === undefined) return defaultColor;
    // TextBkgnd stores a table index plus 1, because its value 0 means no background.
    if (cellName === 'TextBkgnd' && Number.isInteger(Number(value))) value = Number(value) - 1;
    return this.colorTable.findColor(value) ?? defaultColor;
  }

  protected findThemedValue(_cellName: string): Cell['value'] | undefined {
    return THEMED_VALUE;
  }

  private findValue(cellName: string): Cell['value'] | undefined {
    const value = (this.localCells.get(cellName) ?? this.inheritedCells.get(cellName))?.value;
    return value === THEMED_VALUE ? this.findThemedValue(cellName) : value;
  }
}
