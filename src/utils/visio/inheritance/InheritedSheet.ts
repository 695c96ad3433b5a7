import type { Cell } from '../model/shapeSheet';
import { readThemeIndexes, type ThemeIndexes } from '../theme/selectorCells';
import type { ThemeResolver } from '../theme/ThemeResolver';
import { getThemedRowPrefix, type ThemedValues } from '../theme/ThemedValues';
import { EMPTY_CELL_SOURCE, type CellSource } from './CellSource';
import type { ColorTable } from './ColorTable';
import { InheritedCells } from './InheritedCells';
import type { InheritedRow } from './inheritSections';
import type { ResolvedRow, ResolvedSheet } from './ResolvedShape';
import type { SheetChain } from './SheetChain';

const THEMED_SECTION_NAMES = new Set(['Character', 'FillGradient', 'LineGradient']);

/** A page or shape sheet after inheritance through master, styles and theme. */
export class InheritedSheet extends InheritedCells implements ResolvedSheet {
  private themeIndexes?: ThemeIndexes;
  private themedValues?: ThemedValues;

  constructor(
    protected readonly chain: SheetChain,
    private readonly themeResolver: ThemeResolver,
    /** The group or page, whose choice of theme a shape can adopt. */
    private readonly parent?: InheritedSheet,
  ) {
    super(chain.sheet.cells, chain.inheritedCells, chain.styleResolver.colorTable);
  }

  getRows(sectionName: string): readonly ResolvedRow[] {
    const rows = this.chain.getSections(sectionName)[0]?.rows ?? [];
    if (!THEMED_SECTION_NAMES.has(sectionName)) return rows;
    return rows.map(row => this.applyTheme(sectionName, row, EMPTY_CELL_SOURCE));
  }

  protected applyTheme(sectionName: string, row: InheritedRow | undefined, defaultCells: CellSource): ResolvedRow {
    const prefix = getThemedRowPrefix(sectionName, row?.index ?? 0);
    return new ThemedRow(row, defaultCells, this.colorTable, cellName => this.findThemedValue(prefix + cellName));
  }

  protected override findThemedValue(cellName: string): Cell['value'] | undefined {
    this.themedValues ??= this.themeResolver.getThemedValues(this, this.getThemeIndexes());
    return this.themedValues.get(cellName);
  }

  private getThemeIndexes(): ThemeIndexes {
    this.themeIndexes ??= readThemeIndexes(this, this.parent?.getThemeIndexes());
    return this.themeIndexes;
  }
}

class ThemedRow extends InheritedCells implements ResolvedRow {
  readonly index?: number;

  constructor(
    row: InheritedRow | undefined,
    defaultCells: CellSource,
    colorTable: ColorTable,
    private readonly findRowValue: (cellName: string) => Cell['value'] | undefined,
  ) {
    super(row ?? EMPTY_CELL_SOURCE, defaultCells, colorTable);
    this.index = row?.index;
  }

  protected override findThemedValue(cellName: string): Cell['value'] | undefined {
    return this.findRowValue(cellName);
  }
}
