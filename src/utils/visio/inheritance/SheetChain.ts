import type { Sheet } from '../model/shapeSheet';
import { createCachedCellSource, findCellWithFormula, type CellSource } from './CellSource';
import { inheritSections, type InheritedSection } from './inheritSections';
import { getStyleAttribute, type StyleAttribute, type StyleIds, type StyleResolver } from './StyleResolver';

/** The sections that a style sheet passes on to shapes. */
const STYLE_SECTION_NAMES = new Set(['Character', 'Paragraph', 'Tabs', 'FillGradient', 'LineGradient']);
const FILL_STYLE_CELL_PATTERN =
  /^(Fill|QuickStyle|Glow|SoftEdges|Reflection|Bevel|Rotation|Sketch)|Shdw|Gradient|Index$/;

/**
 * A sheet with the master shape and the styles that it inherits from. It does not depend on the page or the theme,
 * so the chain of a master shape and its caches serve every instance.
 */
export class SheetChain {
  readonly styleIds: StyleIds;
  /** What applies where the sheet has no local cell. */
  readonly inheritedCells: CellSource;
  private mergedCells?: CellSource;
  private sectionsByName?: Map<string, readonly InheritedSection[]>;

  constructor(
    readonly sheet: Sheet,
    private readonly master: SheetChain | undefined,
    readonly styleResolver: StyleResolver,
  ) {
    this.styleIds = {
      lineStyleId: sheet.lineStyleId ?? master?.styleIds.lineStyleId,
      fillStyleId: sheet.fillStyleId ?? master?.styleIds.fillStyleId,
      textStyleId: sheet.textStyleId ?? master?.styleIds.textStyleId,
    };
    this.inheritedCells = this.createInheritedCells();
  }

  getSections(sectionName: string): readonly InheritedSection[] {
    const localSections = this.sheet.sections.filter(section => section.name === sectionName);
    return inheritSections(localSections, this.getInheritedSections(sectionName), this.styleResolver.colorTable);
  }

  /** Returns the sections that apply where the sheet has no local one. */
  getInheritedSections(sectionName: string): readonly InheritedSection[] {
    if (!STYLE_SECTION_NAMES.has(sectionName)) return this.master?.getCachedSections(sectionName) ?? [];
    const attribute = getStyleAttribute(sectionName);
    if (this.master && !this.overridesMasterStyle(attribute)) return this.master.getCachedSections(sectionName);
    return this.styleResolver.getStyle(this.styleIds, attribute).getSections(sectionName);
  }

  private createInheritedCells(): CellSource {
    if (!this.master) return this.styleResolver.getCells(this.styleIds);
    const masterCells = this.master.getMergedCells();
    const overridesAnyStyle =
      this.overridesMasterStyle('lineStyleId') ||
      this.overridesMasterStyle('fillStyleId') ||
      this.overridesMasterStyle('textStyleId');
    if (!overridesAnyStyle) return masterCells;
    const styleCells = this.styleResolver.getCells(this.styleIds);
    return {
      get: cellName => {
        const isOverridden = isFormatCell(cellName) && this.overridesMasterStyle(getStyleAttribute(cellName));
        return (isOverridden ? styleCells.get(cellName) : undefined) ?? masterCells.get(cellName);
      },
    };
  }

  /** A style applied to an instance replaces the master's formatting of that kind. */
  private overridesMasterStyle(attribute: StyleAttribute): boolean {
    return this.styleIds[attribute] !== this.master?.styleIds[attribute];
  }

  private getMergedCells(): CellSource {
    this.mergedCells ??= createCachedCellSource(cellName =>
      findCellWithFormula(cellName, this.sheet.cells, this.inheritedCells),
    );
    return this.mergedCells;
  }

  private getCachedSections(sectionName: string): readonly InheritedSection[] {
    this.sectionsByName ??= new Map();
    let sections = this.sectionsByName.get(sectionName);
    if (!sections) {
      sections = this.getSections(sectionName);
      this.sectionsByName.set(sectionName, sections);
    }
    return sections;
  }
}

/** Style sheets also store behavior cells, such as `LayerMember`, which applying a style leaves unchanged. */
function isFormatCell(cellName: string): boolean {
  return getStyleAttribute(cellName) !== 'fillStyleId' || FILL_STYLE_CELL_PATTERN.test(cellName);
}
