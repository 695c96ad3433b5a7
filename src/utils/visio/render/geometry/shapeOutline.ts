import type { Matrix } from '../../../graphics/matrix';
import { transformPath, type Path } from '../../../graphics/path';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import { getShapeBox } from '../shapeTransform';
import { readGeometryPath } from './readGeometry';
import { splitSubpaths, type Subpath } from './Subpath';

/** The visible geometry of a shape, in display list points. */
export interface ShapeOutline {
  filledSubpaths: Subpath[];
  strokedSubpaths: Subpath[];
}

/** The diagonal of the largest PDF page. */
const INFINITE_LINE_LENGTH_PT = 20_400;
/** PDF readers and SVG rasterizers fail on far larger coordinates. */
const MAX_COORDINATE_PT = 1e8;

export function getShapeOutline(shape: ResolvedShape, shapeToPage: Matrix): ShapeOutline {
  const outline: ShapeOutline = { filledSubpaths: [], strokedSubpaths: [] };
  const shapeSize = getShapeBox(shape);
  const pointsPerUnit = Math.hypot(shapeToPage.a, shapeToPage.b);
  for (const section of shape.getGeometrySections()) {
    const isFilled = !section.getBoolean('NoFill');
    const isStroked = !section.getBoolean('NoLine');
    if (section.getBoolean('NoShow') || !(isFilled || isStroked)) continue;
    const localPath = readGeometryPath(section.rows, shapeSize, INFINITE_LINE_LENGTH_PT / pointsPerUnit);
    const path = transformPath(shapeToPage, localPath);
    if (!isDrawablePath(path)) throw new RangeError(`a geometry coordinate exceeds ${MAX_COORDINATE_PT} pt`);
    for (const subpath of splitSubpaths(path)) {
      if (isFilled && subpath.isClosed) outline.filledSubpaths.push(subpath);
      if (isStroked) outline.strokedSubpaths.push(subpath);
    }
  }
  return outline;
}

/** False if a coordinate is too large or is NaN. */
export function isDrawablePath(path: Path): boolean {
  for (const segment of path) {
    if (segment.type === 'close') continue;
    let sumOfSquares = segment.x * segment.x + segment.y * segment.y;
    if (segment.type === 'cubic') {
      sumOfSquares +=
        segment.x1 * segment.x1 + segment.y1 * segment.y1 + segment.x2 * segment.x2 + segment.y2 * segment.y2;
    }
    if (!(sumOfSquares <= MAX_COORDINATE_PT * MAX_COORDINATE_PT)) return false;
  }
  return true;
}
