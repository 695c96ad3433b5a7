import type { ForeignData, ShapeType, TextToken } from '../model/shapeSheet';
import { EMPTY_CELL_SOURCE } from './CellSource';
import { InheritedSheet, type ThemeContext } from './InheritedSheet';
import type { InheritedRow } from './inheritSections';
import type { ResolvedCells, ResolvedSection, ResolvedShape, TextSectionName } from './ResolvedShape';
import type { ShapeChain } from './ShapeChain';

export class InheritedShape extends InheritedSheet implements ResolvedShape {
  readonly name?: string;
  readonly masterName?: string;
  readonly type: ShapeType;
  readonly text: readonly TextToken[];
  readonly foreignData?: ForeignData;
  private textRowsBySectionName?: Partial<Record<TextSectionName, readonly InheritedRow[]>>;

  constructor(
    readonly id: number,
    shapeChain: ShapeChain,
    readonly children: readonly ResolvedShape[],
    themeContext: ThemeContext,
  ) {
    super(shapeChain.sheetChain, themeContext);
    this.name = shapeChain.name;
    this.masterName = shapeChain.masterName;
    this.type = shapeChain.type;
    this.text = shapeChain.text;
    this.foreignData = shapeChain.foreignData;
  }

  getGeometrySections(): readonly ResolvedSection[] {
    return this.chain.getSections('Geometry');
  }

  getTextRow(sectionName: TextSectionName, rowIndex: number): ResolvedCells {
    this.textRowsBySectionName ??= {};
    const rows = (this.textRowsBySectionName[sectionName] ??= this.chain.getSections(sectionName)[0]?.rows ?? []);
    const row = rows[rowIndex]?.index === rowIndex ? rows[rowIndex] : rows.find(({ index }) => index === rowIndex);
    const firstInheritedRow = this.chain.getInheritedSections(sectionName)[0]?.rows[0];
    return this.applyTheme(sectionName, row, firstInheritedRow ?? EMPTY_CELL_SOURCE);
  }
}
