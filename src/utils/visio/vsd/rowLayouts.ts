import { ChunkType } from './chunkTypes';
import type { FileVersion } from './parseChunks';

/** How a cell's value is stored. docs/vsd-format.md describes each encoding. */
export type CellEncoding =
  | 'uint8'
  | 'uint16'
  | 'float64'
  | 'flag'
  | 'tenThousandths'
  | 'twips'
  | 'transparency'
  | 'color'
  | 'layerColor'
  | 'textBackground'
  | 'font'
  | 'pattern'
  | 'string'
  | 'variant'
  | 'fieldValue'
  | 'propertyValue'
  | 'polyline'
  | 'nurbs';

export interface CellLayout {
  name: string;
  offset: number;
  encoding: CellEncoding;
  /** The bit of a `flag`. */
  mask?: number;
  /** The number by which the row's formulas refer to the cell, for the encodings that read a formula. */
  cellIndex?: number;
  /** Set for a cell that version 6 lacks. */
  fileVersion?: FileVersion;
}

interface RowLayout {
  geometryType?: string;
  /** Where the formulas start, in rows whose formulas are read. */
  formulaOffsets?: Record<FileVersion, number>;
  cells: CellLayout[];
}

export const TAB_STOP_LENGTH = 11;
const MEASUREMENT_LENGTH = 9;

/** Lays out consecutive cells that each store a display unit, which drawing does not need, and a number. */
function layOutMeasurements(firstOffset: number, names: string[], fileVersion?: FileVersion): CellLayout[] {
  return names.map((name, index) => ({
    name,
    offset: firstOffset + index * MEASUREMENT_LENGTH + 1,
    encoding: 'float64',
    fileVersion,
  }));
}

function layOutGeometry(geometryType: string, measurementNames: string[]): RowLayout {
  return { geometryType, cells: layOutMeasurements(0, measurementNames) };
}

export const ROW_LAYOUTS: Record<number, RowLayout | undefined> = {
  [ChunkType.transform]: {
    cells: [
      ...layOutMeasurements(0, ['PinX', 'PinY', 'Width', 'Height', 'LocPinX', 'LocPinY', 'Angle']),
      { name: 'FlipX', offset: 63, encoding: 'flag', mask: 0xff },
      { name: 'FlipY', offset: 64, encoding: 'flag', mask: 0xff },
    ],
  },
  [ChunkType.endpoints]: {
    formulaOffsets: { 6: 38, 11: 38 },
    cells: layOutMeasurements(0, ['BeginX', 'BeginY', 'EndX', 'EndY']),
  },
  [ChunkType.textTransform]: {
    cells: layOutMeasurements(0, [
      'TxtPinX',
      'TxtPinY',
      'TxtWidth',
      'TxtHeight',
      'TxtLocPinX',
      'TxtLocPinY',
      'TxtAngle',
    ]),
  },
  [ChunkType.line]: {
    formulaOffsets: { 6: 35, 11: 35 },
    cells: [
      { name: 'LineWeight', offset: 1, encoding: 'float64' },
      { name: 'LineColor', offset: 9, encoding: 'color' },
      { name: 'LineColorTrans', offset: 13, encoding: 'transparency' },
      { name: 'LinePattern', offset: 14, encoding: 'pattern', cellIndex: 2 },
      { name: 'Rounding', offset: 16, encoding: 'float64' },
      { name: 'EndArrowSize', offset: 24, encoding: 'uint8' },
      { name: 'BeginArrow', offset: 25, encoding: 'pattern', cellIndex: 5 },
      { name: 'EndArrow', offset: 26, encoding: 'pattern', cellIndex: 6 },
      { name: 'LineCap', offset: 27, encoding: 'uint8' },
      { name: 'BeginArrowSize', offset: 28, encoding: 'uint8' },
    ],
  },
  [ChunkType.fill]: {
    formulaOffsets: { 6: 25, 11: 61 },
    cells: [
      { name: 'FillForegnd', offset: 0, encoding: 'color' },
      { name: 'FillForegndTrans', offset: 4, encoding: 'transparency' },
      { name: 'FillBkgnd', offset: 5, encoding: 'color' },
      { name: 'FillBkgndTrans', offset: 9, encoding: 'transparency' },
      { name: 'FillPattern', offset: 10, encoding: 'pattern', cellIndex: 2 },
      { name: 'ShdwForegnd', offset: 11, encoding: 'color' },
      { name: 'ShdwForegndTrans', offset: 15, encoding: 'transparency' },
      { name: 'ShdwPattern', offset: 21, encoding: 'uint8' },
      { name: 'ShapeShdwType', offset: 22, encoding: 'uint8', fileVersion: 11 },
      ...layOutMeasurements(23, ['ShapeShdwOffsetX', 'ShapeShdwOffsetY', 'ShapeShdwObliqueAngle'], 11),
      { name: 'ShapeShdwScaleFactor', offset: 50, encoding: 'float64', fileVersion: 11 },
    ],
  },
  [ChunkType.textBlock]: {
    cells: [
      ...layOutMeasurements(0, ['LeftMargin', 'RightMargin', 'TopMargin', 'BottomMargin']),
      { name: 'VerticalAlign', offset: 36, encoding: 'uint8' },
      { name: 'TextBkgnd', offset: 37, encoding: 'textBackground' },
      { name: 'TextBkgndTrans', offset: 41, encoding: 'transparency' },
      { name: 'DefaultTabStop', offset: 43, encoding: 'float64' },
      { name: 'TextDirection', offset: 63, encoding: 'uint8' },
    ],
  },
  [ChunkType.miscellaneous]: {
    formulaOffsets: { 6: 23, 11: 45 },
    cells: [
      { name: 'NonPrinting', offset: 0, encoding: 'flag', mask: 0x02 },
      { name: 'HideText', offset: 0, encoding: 'flag', mask: 0x20 },
      { name: 'LangID', offset: 18, encoding: 'uint16', fileVersion: 11 },
    ],
  },
  [ChunkType.layerMembership]: {
    formulaOffsets: { 6: 6, 11: 6 },
    cells: [{ name: 'LayerMember', offset: 0, encoding: 'string', cellIndex: 0 }],
  },
  [ChunkType.groupProperties]: { cells: [{ name: 'DisplayMode', offset: 1, encoding: 'uint8' }] },
  [ChunkType.foreignProperties]: {
    cells: layOutMeasurements(0, ['ImgOffsetX', 'ImgOffsetY', 'ImgWidth', 'ImgHeight']),
  },
  [ChunkType.imageProperties]: {
    cells: [
      { name: 'Gamma', offset: 0, encoding: 'float64' },
      { name: 'Contrast', offset: 8, encoding: 'tenThousandths' },
      { name: 'Brightness', offset: 10, encoding: 'tenThousandths' },
      { name: 'Transparency', offset: 18, encoding: 'tenThousandths' },
    ],
  },
  [ChunkType.pageProperties]: {
    cells: [
      ...layOutMeasurements(0, ['PageWidth', 'PageHeight', 'ShdwOffsetX', 'ShdwOffsetY']),
      { name: 'PageScale', offset: 36, encoding: 'variant' },
      { name: 'DrawingScale', offset: 45, encoding: 'variant' },
      { name: 'ShdwType', offset: 76, encoding: 'uint8', fileVersion: 11 },
      { name: 'ShdwObliqueAngle', offset: 78, encoding: 'float64', fileVersion: 11 },
      { name: 'ShdwScaleFactor', offset: 86, encoding: 'float64', fileVersion: 11 },
    ],
  },

  [ChunkType.character]: {
    cells: [
      { name: 'Font', offset: 4, encoding: 'font' },
      { name: 'Color', offset: 6, encoding: 'color' },
      { name: 'ColorTrans', offset: 10, encoding: 'transparency' },
      { name: 'Style', offset: 11, encoding: 'uint8' },
      { name: 'Case', offset: 12, encoding: 'uint8' },
      { name: 'Pos', offset: 13, encoding: 'uint8' },
      { name: 'FontScale', offset: 14, encoding: 'tenThousandths' },
      { name: 'Size', offset: 18, encoding: 'float64' },
      { name: 'DblUnderline', offset: 26, encoding: 'flag', mask: 0x01 },
      { name: 'Overline', offset: 26, encoding: 'flag', mask: 0x02 },
      { name: 'Strikethru', offset: 26, encoding: 'flag', mask: 0x04 },
      { name: 'DoubleStrikethrough', offset: 26, encoding: 'flag', mask: 0x20 },
      { name: 'Letterspace', offset: 27, encoding: 'twips' },
      { name: 'AsianFont', offset: 37, encoding: 'font', fileVersion: 11 },
      { name: 'ComplexScriptFont', offset: 39, encoding: 'font', fileVersion: 11 },
      { name: 'ComplexScriptSize', offset: 43, encoding: 'float64', fileVersion: 11 },
      { name: 'LangID', offset: 69, encoding: 'uint16', fileVersion: 11 },
    ],
  },
  [ChunkType.paragraph]: {
    formulaOffsets: { 6: 73, 11: 123 },
    cells: [
      ...layOutMeasurements(4, ['IndFirst', 'IndLeft', 'IndRight', 'SpLine', 'SpBefore', 'SpAfter']),
      { name: 'HorzAlign', offset: 58, encoding: 'uint8' },
      { name: 'Bullet', offset: 59, encoding: 'uint8' },
      { name: 'BulletStr', offset: 60, encoding: 'string', cellIndex: 8 },
      { name: 'BulletFont', offset: 64, encoding: 'font', fileVersion: 11 },
      ...layOutMeasurements(67, ['BulletFontSize', 'TextPosAfterBullet'], 11),
      { name: 'Flags', offset: 85, encoding: 'uint8', fileVersion: 11 },
    ],
  },
  [ChunkType.field]: {
    formulaOffsets: { 6: 36, 11: 54 },
    cells: [
      { name: 'Value', offset: 7, encoding: 'fieldValue', cellIndex: 0 },
      { name: 'Format', offset: 17, encoding: 'variant', cellIndex: 2 },
      { name: 'Type', offset: 26, encoding: 'uint8' },
    ],
  },
  [ChunkType.layer]: {
    formulaOffsets: { 6: 33, 11: 33 },
    cells: [
      { name: 'Name', offset: 0, encoding: 'string', cellIndex: 0 },
      { name: 'Color', offset: 8, encoding: 'layerColor' },
      { name: 'ColorTrans', offset: 12, encoding: 'transparency' },
      { name: 'Visible', offset: 14, encoding: 'uint8' },
      { name: 'Print', offset: 15, encoding: 'uint8' },
    ],
  },
  [ChunkType.property]: {
    formulaOffsets: { 6: 36, 11: 36 },
    cells: [
      { name: 'Value', offset: 0, encoding: 'propertyValue', cellIndex: 0 },
      { name: 'Label', offset: 13, encoding: 'string', cellIndex: 2 },
      { name: 'Format', offset: 17, encoding: 'string', cellIndex: 3 },
      { name: 'SortKey', offset: 21, encoding: 'string', cellIndex: 4 },
      { name: 'Type', offset: 25, encoding: 'uint8' },
      { name: 'Invisible', offset: 27, encoding: 'flag', mask: 0x01 },
      { name: 'LangID', offset: 28, encoding: 'uint16', fileVersion: 11 },
    ],
  },
  [ChunkType.hyperlink]: {
    formulaOffsets: { 6: 46, 11: 46 },
    cells: [
      { name: 'Description', offset: 0, encoding: 'string', cellIndex: 0 },
      { name: 'Address', offset: 4, encoding: 'string', cellIndex: 1 },
      { name: 'SubAddress', offset: 8, encoding: 'string', cellIndex: 2 },
      { name: 'ExtraInfo', offset: 12, encoding: 'string', cellIndex: 3 },
    ],
  },
  [ChunkType.reviewer]: {
    formulaOffsets: { 6: 38, 11: 38 },
    cells: [
      { name: 'Name', offset: 0, encoding: 'string', cellIndex: 0 },
      { name: 'ReviewerID', offset: 12, encoding: 'uint16' },
    ],
  },
  [ChunkType.annotation]: {
    formulaOffsets: { 6: 61, 11: 61 },
    cells: [
      { name: 'ReviewerID', offset: 18, encoding: 'uint16' },
      { name: 'Date', offset: 25, encoding: 'float64' },
      { name: 'Comment', offset: 33, encoding: 'string', cellIndex: 5 },
    ],
  },

  [ChunkType.geometryFlags]: {
    cells: [
      { name: 'NoFill', offset: 0, encoding: 'flag', mask: 0x01 },
      { name: 'NoLine', offset: 0, encoding: 'flag', mask: 0x02 },
      { name: 'NoShow', offset: 0, encoding: 'flag', mask: 0x04 },
    ],
  },
  [ChunkType.moveTo]: layOutGeometry('MoveTo', ['X', 'Y']),
  [ChunkType.lineTo]: layOutGeometry('LineTo', ['X', 'Y']),
  [ChunkType.arcTo]: layOutGeometry('ArcTo', ['X', 'Y', 'A']),
  [ChunkType.infiniteLine]: layOutGeometry('InfiniteLine', ['X', 'Y', 'A', 'B']),
  [ChunkType.ellipse]: layOutGeometry('Ellipse', ['X', 'Y', 'A', 'B', 'C', 'D']),
  [ChunkType.ellipticalArcTo]: layOutGeometry('EllipticalArcTo', ['X', 'Y', 'A', 'B', 'C', 'D']),
  [ChunkType.splineStart]: {
    geometryType: 'SplineStart',
    cells: [
      ...layOutMeasurements(0, ['X', 'Y']),
      { name: 'A', offset: 18, encoding: 'float64' },
      { name: 'B', offset: 26, encoding: 'float64' },
      { name: 'C', offset: 34, encoding: 'float64' },
      { name: 'D', offset: 42, encoding: 'uint8' },
    ],
  },
  [ChunkType.splineKnot]: {
    geometryType: 'SplineKnot',
    cells: [...layOutMeasurements(0, ['X', 'Y']), { name: 'A', offset: 18, encoding: 'float64' }],
  },
  [ChunkType.polylineTo]: {
    geometryType: 'PolylineTo',
    formulaOffsets: { 6: 29, 11: 29 },
    cells: [...layOutMeasurements(0, ['X', 'Y']), { name: 'A', offset: 18, encoding: 'polyline', cellIndex: 2 }],
  },
  [ChunkType.nurbsTo]: {
    geometryType: 'NURBSTo',
    formulaOffsets: { 6: 61, 11: 61 },
    cells: [
      ...layOutMeasurements(0, ['X', 'Y']),
      { name: 'A', offset: 18, encoding: 'float64' },
      { name: 'B', offset: 26, encoding: 'float64' },
      { name: 'C', offset: 34, encoding: 'float64' },
      { name: 'D', offset: 42, encoding: 'float64' },
      { name: 'E', offset: 50, encoding: 'nurbs', cellIndex: 6 },
    ],
  },
};
