import { mapChunkTypes } from './chunkTypes';
import type { FileVersion } from './parseChunks';
import { ROW_LAYOUTS, type CellEncoding } from './rowLayouts';

/** A `CellLayout` without optional properties, because Hermes is faster on objects that all have the same ones. */
export interface CellFormat {
  name: string;
  offset: number;
  encoding: CellEncoding;
  mask: number;
  cellIndex: number | undefined;
}

/** The cells that a row type has in one file version. */
export interface RowFormat {
  geometryType: string | undefined;
  cellFormats: CellFormat[];
  /** The end of the last cell. */
  byteLength: number;
}

const BYTE_LENGTHS: Record<CellEncoding, number> = {
  uint8: 1,
  flag: 1,
  transparency: 1,
  pattern: 1,
  uint16: 2,
  tenThousandths: 2,
  twips: 2,
  font: 2,
  color: 4,
  layerColor: 4,
  textBackground: 4,
  string: 4,
  float64: 8,
  variant: 9,
  fieldValue: 9,
  propertyValue: 9,
  polyline: 9,
  nurbs: 9,
};

/** Returns the formats by row type. */
export function createRowFormats(fileVersion: FileVersion): (RowFormat | undefined)[] {
  return mapChunkTypes(rowType => {
    const layout = ROW_LAYOUTS[rowType];
    if (!layout) return undefined;
    const cellFormats = layout.cells
      .filter(cell => (cell.fileVersion ?? fileVersion) === fileVersion)
      .map(({ name, offset, encoding, mask = 0, cellIndex }) => ({ name, offset, encoding, mask, cellIndex }));
    const byteLength = Math.max(...cellFormats.map(({ offset, encoding }) => offset + BYTE_LENGTHS[encoding]));
    return { geometryType: layout.geometryType, cellFormats, byteLength };
  });
}
