import { enforceLimit } from '../../limits';

/** How much a list of shapes holds, with its subshapes and with all that it inherits from masters. */
export interface ContentSize {
  shapeCount: number;
  geometryRowCount: number;
  characterCount: number;
  /** 1 for shapes without subshapes. */
  nestingDepth: number;
}

export function sumContentSizes(shapes: readonly { contentSize: ContentSize }[]): ContentSize {
  const total = { shapeCount: 0, geometryRowCount: 0, characterCount: 0, nestingDepth: 0 };
  for (const { contentSize } of shapes) {
    total.shapeCount += contentSize.shapeCount;
    total.geometryRowCount += contentSize.geometryRowCount;
    total.characterCount += contentSize.characterCount;
    total.nestingDepth = Math.max(total.nestingDepth, contentSize.nestingDepth);
  }
  return total;
}

export function enforceContentLimits({ shapeCount, geometryRowCount, characterCount }: ContentSize): void {
  enforceLimit('instancedShapesPerPage', shapeCount);
  enforceLimit('segmentsPerPage', geometryRowCount);
  enforceLimit('charactersPerPage', characterCount);
}
