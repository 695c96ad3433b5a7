import type { Color } from '../../graphics/color';
import type { Cell, ForeignData, ShapeType, TextToken } from '../model/shapeSheet';

/** Cell values after inheritance through master, style sheets and theme. No value is `Themed`. */
export interface ResolvedCells {
  getCell(cellName: string): Cell | undefined;
  getNumber(cellName: string, defaultValue: number): number;
  getString(cellName: string): string | undefined;
  /** A missing cell is false. */
  getBoolean(cellName: string): boolean;
  getColor(cellName: string, defaultColor: Color): Color;
}

export interface ResolvedRow extends ResolvedCells {
  readonly index?: number;
  readonly name?: string;
  readonly type?: string;
}

export interface ResolvedSection extends ResolvedCells {
  readonly rows: readonly ResolvedRow[];
}

export interface ResolvedSheet extends ResolvedCells {
  /** Returns the rows of the section with `sectionName`, without deleted ones. */
  getRows(sectionName: string): readonly ResolvedRow[];
}

export type TextSectionName = 'Character' | 'Paragraph' | 'Tabs';

export interface ResolvedShape extends ResolvedSheet {
  readonly id: number;
  readonly name?: string;
  readonly masterName?: string;
  /** For Visio's own masters this is English, whatever the language of `masterName`. */
  readonly masterUniversalName?: string;
  readonly type: ShapeType;
  readonly text: readonly TextToken[];
  /** True when `text` is the master's but the fields are the shape's own, so the tokens' `cachedText` is wrong. */
  readonly hasStaleFieldText: boolean;
  readonly foreignData?: ForeignData;
  readonly children: readonly ResolvedShape[];
  getGeometrySections(): readonly ResolvedSection[];
  /** Returns the formatting that a text token selects. A row that the shape lacks comes from its text style. */
  getTextRow(sectionName: TextSectionName, rowIndex: number): ResolvedCells;
}
