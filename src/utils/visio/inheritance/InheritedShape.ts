import type { ForeignData, ShapeType, TextToken } from '../model/shapeSheet';
import type { ThemeResolver } from '../theme/ThemeResolver';
import { EMPTY_CELL_SOURCE } from './CellSource';
import { InheritedSheet } from './InheritedSheet';
import type { InheritedRow } from './inheritSections';
import type { ResolvedCells, ResolvedSection, ResolvedShape, TextSectionName } from './ResolvedShape';
import type { ShapeChain } from './ShapeChain';

export class InheritedShape extends InheritedSheet implements ResolvedShape {
  readonly id: number;
  readonly name?: string;
  readonly masterName?: string;
  readonly masterUniversalName?: string;
  readonly type: ShapeType;
  readonly text: readonly TextToken[];
  readonly hasStaleFieldText: boolean;
  readonly foreignData?: ForeignData;
  readonly children: readonly ResolvedShape[];
  private textRowsBySectionName?: Partial<Record<TextSectionName, readonly InheritedRow[]>>;

  /** A subshape that exists only in the master has no id on the page, so it takes `instanceId`. */
  constructor(shapeChain: ShapeChain, themeResolver: ThemeResolver, parent: InheritedSheet, instanceId?: number) {
    super(shapeChain.sheetChain, themeResolver, parent);
    this.id = instanceId ?? shapeChain.id;
    this.name = shapeChain.name;
    this.masterName = shapeChain.masterName;
    this.masterUniversalName = shapeChain.masterUniversalName;
    this.type = shapeChain.type;
    this.text = shapeChain.text;
    this.hasStaleFieldText = shapeChain.hasStaleFieldText;
    this.foreignData = shapeChain.foreignData;
    this.children = shapeChain.children.map(
      child => new InheritedShape(child, themeResolver, this, child.isInherited ? this.id : instanceId),
    );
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
