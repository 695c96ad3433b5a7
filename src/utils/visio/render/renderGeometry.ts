import { BLACK, WHITE } from '../../graphics/color';
import type { DisplayItem } from '../../graphics/displayList';
import type { Matrix } from '../../graphics/matrix';
import { POINTS_PER_INCH } from '../../graphics/units';
import type { ResolvedShape } from '../inheritance/ResolvedShape';
import { readCellPaint } from './cellPaint';
import { getShapeOutline } from './geometry/shapeOutline';
import { joinSubpaths } from './geometry/Subpath';

export function renderGeometry(shape: ResolvedShape, shapeToPage: Matrix): DisplayItem[] {
  const { filledSubpaths, strokedSubpaths } = getShapeOutline(shape, shapeToPage);
  const items: DisplayItem[] = [];
  if (filledSubpaths.length > 0 && shape.getNumber('FillPattern', 1) !== 0) {
    const fill = readCellPaint(shape, 'FillForegnd', WHITE);
    items.push({ type: 'path', path: joinSubpaths(filledSubpaths), fill, fillRule: 'evenodd' });
  }
  if (strokedSubpaths.length > 0 && shape.getNumber('LinePattern', 1) !== 0) {
    const width = Math.max(shape.getNumber('LineWeight', 0.01) * POINTS_PER_INCH, 0.12);
    const paint = readCellPaint(shape, 'LineColor', BLACK);
    items.push({
      type: 'path',
      path: joinSubpaths(strokedSubpaths),
      stroke: { paint, width, cap: 'round', join: 'round' },
    });
  }
  return items;
}
