import type { Cell } from '../model/shapeSheet';

/** The values of a sheet's `Themed` cells by cell name. The cells of a row have the prefix of that row. */
export type ThemedValues = Map<string, Cell['value']>;

export function getThemedRowPrefix(sectionName: string, rowIndex: number): string {
  // Every Character row gets the same values, while each gradient stop has its own.
  return sectionName === 'Character' ? 'Character.' : `${sectionName}.${rowIndex}.`;
}
