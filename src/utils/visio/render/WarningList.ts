import type { RenderWarning } from '../../graphics/RenderWarning';

/** These have one cause however many shapes show it, so only the first shape is named. */
const PAGE_WIDE_TYPES: RenderWarning['type'][] = ['missingGlyph', 'unknownFont', 'damagedContent'];

/** Collects the warnings of one page, without duplicates. */
export class WarningList {
  private readonly warningsByKey = new Map<string, RenderWarning>();

  addWarning(warning: RenderWarning): void {
    const { type, detail, shapeId } = warning;
    const key = `${type},${PAGE_WIDE_TYPES.includes(type) ? '' : shapeId},${detail}`;
    if (!this.warningsByKey.has(key)) this.warningsByKey.set(key, warning);
  }

  getWarnings(): RenderWarning[] {
    return Array.from(this.warningsByKey.values());
  }
}
