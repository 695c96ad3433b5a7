import { INHERITED_FORMULA, type Cell } from '../model/shapeSheet';

/** Looks up stored cells, whose value can still be `Themed`. A sheet's `cells` map is the simplest source. */
export interface CellSource {
  get(cellName: string): Cell | undefined;
}

export const EMPTY_CELL_SOURCE: CellSource = new Map();

export function createCachedCellSource(findCell: (cellName: string) => Cell | undefined): CellSource {
  const cellsByName = new Map<string, Cell | null>();
  return {
    get(cellName) {
      let cell = cellsByName.get(cellName);
      if (cell === undefined) {
        cell = findCell(cellName) ?? null;
        cellsByName.set(cellName, cell);
      }
      return cell ?? undefined;
    },
  };
}

/** Returns the local or else the inherited cell. A local cell that inherits its formula gets that formula. */
export function findCellWithFormula(
  cellName: string,
  localCells: CellSource,
  inheritedCells: CellSource,
): Cell | undefined {
  const localCell = localCells.get(cellName);
  if (!localCell) return inheritedCells.get(cellName);
  if (localCell.formula !== INHERITED_FORMULA) return localCell;
  const inheritedCell = inheritedCells.get(cellName);
  return { value: localCell.value, formula: inheritedCell?.formula, unit: localCell.unit };
}
