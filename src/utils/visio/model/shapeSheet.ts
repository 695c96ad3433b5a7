// The ShapeSheet as a file stores it, before inheritance. Every reader uses the cell, row and section names of [MS-VSDX].

import type { TimeSlicer } from '../../tasks/TimeSlicer';

export interface Cell {
  /**
   * The `V` attribute of [MS-VSDX]: lengths in inches, angles in radians, booleans as 0 and 1, colors as `#RRGGBB` or
   * a color table index, fonts by family name, or `Themed`. A numeric value can be a number or its decimal string.
   */
  value: string | number;
  /** The `F` attribute. */
  formula?: string;
  /** The `U` attribute, such as `MM`, `DATE` or `STR`. */
  unit?: string;
}

/** The formula of a local cell that only caches the result of its inherited formula. */
export const INHERITED_FORMULA = 'Inh';
/** The formula of a cell in which nothing was ever entered. */
export const NO_FORMULA = 'No Formula';
/** A pattern or arrow cell with this value names a master in its formula, as `USE("name")` ([MS-VSDX] 2.2.7.8). */
export const CUSTOM_PATTERN_VALUE = 254;

export type Cells = Map<string, Cell>;

/** A row has an `index` (geometry, character, layer) or a `name` (shape data, hyperlink, user). */
export interface Row {
  index?: number;
  name?: string;
  /** The geometry row type, such as `MoveTo`. */
  type?: string;
  /** Removes the inherited row. */
  isDeleted: boolean;
  cells: Cells;
}

export interface Section {
  name: string;
  /** Distinguishes the `Geometry` sections of one shape. It is 0 for other sections. */
  index: number;
  /** Removes the inherited section. */
  isDeleted: boolean;
  cells: Cells;
  rows: Row[];
}

export interface Sheet {
  cells: Cells;
  sections: Section[];
  lineStyleId?: number;
  fillStyleId?: number;
  textStyleId?: number;
}

export function createEmptySheet(): Sheet {
  return { cells: new Map(), sections: [] };
}

export interface StyleSheet extends Sheet {
  id: number;
  name?: string;
}

export type TextToken =
  /** `\n` ends a paragraph, and U+2028 ends a line. */
  | { type: 'text'; text: string }
  /** Selects the row of the Character, Paragraph or Tabs section for the text that follows. */
  | { type: 'character' | 'paragraph' | 'tabs'; rowIndex: number }
  /** A row of the Field section. `cachedText` is the formatted value, where the file stores one. */
  | { type: 'field'; rowIndex: number; cachedText?: string };

export interface ForeignData {
  type: 'Bitmap' | 'EnhMetaFile' | 'MetaFile' | 'Object' | 'Ink';
  /** Returns the picture file. For an `Object`, returns its preview picture or else its OLE compound file. */
  loadBytes(timeSlicer?: TimeSlicer): Promise<Uint8Array>;
}

export type ShapeType = 'Shape' | 'Group' | 'Foreign' | 'Guide';

export interface Shape extends Sheet {
  id: number;
  name?: string;
  type?: ShapeType;
  masterId?: number;
  /** The id of a shape in the master of this shape or of its nearest ancestor that has one. */
  masterShapeId?: number;
  /** Removes the inherited subshape. */
  isDeleted: boolean;
  /** Undefined inherits the master's text. An empty array overrides it. */
  text?: TextToken[];
  foreignData?: ForeignData;
  /** Back to front. */
  children: Shape[];
  /** True when a subshape of the master that `children` lacks is deleted. Otherwise it is inherited. */
  listsAllChildren?: boolean;
}
