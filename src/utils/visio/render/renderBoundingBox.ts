import { createSolidPaint, type DisplayItem, type Stroke } from '../../graphics/displayList';
import type { Matrix } from '../../graphics/matrix';
import { createRectPath, transformPath } from '../../graphics/path';
import type { ResolvedShape } from '../inheritance/ResolvedShape';
import { isDrawablePath } from './geometry/shapeOutline';
import { getShapeBox } from './shapeTransform';

const FALLBACK_STROKE: Stroke = { paint: createSolidPaint(0x808080), width: 0.75, cap: 'butt', join: 'miter' };

/** Stands in for content that cannot be drawn. */
export function renderBoundingBox(shape: ResolvedShape, shapeToPage: Matrix): DisplayItem[] {
  const path = transformPath(shapeToPage, createRectPath(getShapeBox(shape)));
  return isDrawablePath(path) ? [{ type: 'path', path, stroke: FALLBACK_STROKE }] : [];
}
