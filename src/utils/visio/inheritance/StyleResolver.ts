import { INHERITED_FORMULA, type Sheet, type StyleSheet } from '../model/shapeSheet';
import { createCachedCellSource, EMPTY_CELL_SOURCE, type CellSource } from './CellSource';
import type { ColorTable } from './ColorTable';
import { inheritSections, type InheritedSection } from './inheritSections';

/** Each cell and section inherits through one of a sheet's three styles ([MS-VSDX] 2.2.5.4.2). */
export type StyleAttribute = 'lineStyleId' | 'fillStyleId' | 'textStyleId';

export type StyleIds = Pick<Sheet, StyleAttribute>;

/** A style sheet merged with its ancestors along one `StyleAttribute`. */
export interface ResolvedStyle {
  cells: CellSource;
  getSections(sectionName: string): readonly InheritedSection[];
}

/** The id of "No Style", which a sheet without a style attribute inherits from. */
const ROOT_STYLE_ID = 0;
const MAX_STYLE_CHAIN_LENGTH = 100;

const EMPTY_STYLE: ResolvedStyle = { cells: EMPTY_CELL_SOURCE, getSections: () => [] };

// Contrary to the specification, Visio takes the line gradient from the fill style.
const LINE_STYLE_NAMES = new Set([
  'LineColor',
  'LineColorTrans',
  'LinePattern',
  'LineWeight',
  'LineCap',
  'BeginArrow',
  'BeginArrowSize',
  'EndArrow',
  'EndArrowSize',
  'CompoundType',
  'Rounding',
]);

const TEXT_STYLE_NAMES = new Set([
  'LeftMargin',
  'RightMargin',
  'TopMargin',
  'BottomMargin',
  'VerticalAlign',
  'TextBkgnd',
  'TextBkgndTrans',
  'DefaultTabStop',
  'TextDirection',
  'Character',
  'Paragraph',
  'Tabs',
]);

/** Returns the attribute that selects the style of the cell or section with `name`. */
export function getStyleAttribute(name: string): StyleAttribute {
  if (LINE_STYLE_NAMES.has(name)) return 'lineStyleId';
  return TEXT_STYLE_NAMES.has(name) ? 'textStyleId' : 'fillStyleId';
}

/** Resolves style-to-style inheritance, once for each style and each combination of three styles. */
export class StyleResolver {
  private readonly stylesByAttribute: Record<StyleAttribute, Map<number, ResolvedStyle>> = {
    lineStyleId: new Map(),
    fillStyleId: new Map(),
    textStyleId: new Map(),
  };
  private readonly cellsByStyleIds = new Map<string, CellSource>();

  constructor(
    private readonly styleSheetsById: ReadonlyMap<number, StyleSheet>,
    readonly colorTable: ColorTable,
  ) {}

  getRootStyleSheet(): StyleSheet | undefined {
    return this.styleSheetsById.get(ROOT_STYLE_ID);
  }

  /** Returns the cells that a sheet with `styleIds` inherits. */
  getCells({ lineStyleId, fillStyleId, textStyleId }: StyleIds): CellSource {
    const key = `${lineStyleId},${fillStyleId},${textStyleId}`;
    let cells = this.cellsByStyleIds.get(key);
    if (!cells) {
      const styleIds = { lineStyleId, fillStyleId, textStyleId };
      cells = createCachedCellSource(cellName =>
        this.getStyle(styleIds, getStyleAttribute(cellName)).cells.get(cellName),
      );
      this.cellsByStyleIds.set(key, cells);
    }
    return cells;
  }

  getStyle(styleIds: StyleIds, attribute: StyleAttribute, chainLength: number = 0): ResolvedStyle {
    const styleSheet = this.styleSheetsById.get(styleIds[attribute] ?? ROOT_STYLE_ID) ?? this.getRootStyleSheet();
    if (!styleSheet || chainLength > MAX_STYLE_CHAIN_LENGTH) return EMPTY_STYLE;
    const stylesById = this.stylesByAttribute[attribute];
    let style = stylesById.get(styleSheet.id);
    if (!style) {
      // The placeholder ends a cycle of styles, and the root style's reference to itself.
      stylesById.set(styleSheet.id, EMPTY_STYLE);
      style = this.mergeStyle(styleSheet, this.getStyle(styleSheet, attribute, chainLength + 1));
      stylesById.set(styleSheet.id, style);
    }
    return style;
  }

  private mergeStyle(styleSheet: StyleSheet, parentStyle: ResolvedStyle): ResolvedStyle {
    const sectionsByName = new Map<string, readonly InheritedSection[]>();
    return {
      cells: createCachedCellSource(cellName => {
        const cell = styleSheet.cells.get(cellName);
        // The value that a style caches for an inherited cell can be outdated, and Visio ignores it.
        return cell && cell.formula !== INHERITED_FORMULA ? cell : (parentStyle.cells.get(cellName) ?? cell);
      }),
      getSections: sectionName => {
        let sections = sectionsByName.get(sectionName);
        if (!sections) {
          const localSections = styleSheet.sections.filter(section => section.name === sectionName);
          sections = inheritSections(localSections, parentStyle.getSections(sectionName), this.colorTable);
          sectionsByName.set(sectionName, sections);
        }
        return sections;
      },
    };
  }
}
