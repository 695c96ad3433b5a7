import { formatValue } from '../format/formatValue';
import type { ResolvedRow, ResolvedSheet } from '../inheritance/ResolvedShape';
import { NO_FORMULA } from '../model/shapeSheet';
import { compareText } from './compareText';
import type { ShapeDataRow } from './PageIndex';

/** The `Type` cell of a shape data row. */
const DATA_TYPE = { fixedList: 1, boolean: 3, variableList: 4 };

/** Returns the rows that Visio's Shape Data window shows with a value, in its order. */
export function readShapeData(shape: ResolvedSheet, drawingUnit: string | undefined): ShapeDataRow[] {
  return getListedRows(shape, 'Property')
    .map(row => ({ label: row.getString('Label') || row.name || '', value: formatRowValue(row, drawingUnit).trim() }))
    .filter(({ value }) => value !== '');
}

/** Returns the visible rows of the shape data or hyperlink section, ordered by their sort keys. */
export function getListedRows(shape: ResolvedSheet, sectionName: 'Property' | 'Hyperlink'): readonly ResolvedRow[] {
  const rows = shape.getRows(sectionName);
  if (rows.length === 0) return rows;
  return (
    rows
      .filter(row => !row.getBoolean('Invisible'))
      .map((row, index) => ({ row, index, sortKey: row.getString('SortKey') ?? '' }))
      // `index` breaks ties, because the sort of Hermes is not stable.
      .sort((a, b) => compareText(a.sortKey, b.sortKey) || a.index - b.index)
      .map(({ row }) => row)
  );
}

function formatRowValue(row: ResolvedRow, drawingUnit: string | undefined): string {
  const cell = row.getCell('Value');
  // A value that was never entered is stored as 0 without a formula.
  if (!cell || (cell.formula === NO_FORMULA && Number(cell.value) === 0)) return '';
  const type = row.getNumber('Type', 0);
  if (type === DATA_TYPE.boolean) return formatValue({ ...cell, unit: cell.unit ?? 'BOOL' }, undefined);
  // The `Format` cell of a list holds its choices.
  const isList = type === DATA_TYPE.fixedList || type === DATA_TYPE.variableList;
  const picture = isList ? undefined : row.getString('Format');
  return formatValue(cell, picture, { type, languageId: row.getString('LangID'), drawingUnit });
}
