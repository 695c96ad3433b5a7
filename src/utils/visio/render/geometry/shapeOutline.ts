import type { Point } from '../../../graphics/geometry';
import type { Matrix } from '../../../graphics/matrix';
import { createPolylinePath, transformPath, type Path } from '../../../graphics/path';
import { VisioFormatError } from '../../errors';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import { getPointsPerUnit, getShapeBox } from '../shapeTransform';
import { readGeometryPath } from './readGeometry';
import { roundCorners } from './roundCorners';
import { splitSubpaths, type Subpath } from './Subpath';

export interface OutlineSection {
  subpaths: Subpath[];
  isFilled: boolean;
  isStroked: boolean;
}

/** The geometry of a shape that `NoShow` does not hide, in display list points. */
export interface ShapeOutline {
  sections: OutlineSection[];
  /** One area for all sections, under the even-odd rule. */
  filledSubpaths: Subpath[];
  strokedSubpaths: Subpath[];
}

/** The diagonal of the largest PDF page. */
const INFINITE_LINE_LENGTH_PT = 20_400;
/** PDF readers and SVG rasterizers fail on far larger coordinates. */
const MAX_COORDINATE_PT = 1e8;
const MIN_AREA_SQUARE_PT = 0.01;

/** Throws a `VisioFormatError` if the geometry is malformed. */
export function getShapeOutline(shape: ResolvedShape, shapeToPage: Matrix): ShapeOutline {
  const outline: ShapeOutline = { sections: [], filledSubpaths: [], strokedSubpaths: [] };
  const sections = shape.getGeometrySections();
  if (sections.length === 0) return outline;
  const shapeSize = getShapeBox(shape);
  const pointsPerUnit = getPointsPerUnit(shapeToPage);
  const cornerRadius = shape.getNumber('Rounding', 0) * pointsPerUnit;
  for (const section of sections) {
    if (section.getBoolean('NoShow')) continue;
    const localPath = readGeometryPath(section.rows, shapeSize, INFINITE_LINE_LENGTH_PT / pointsPerUnit);
    const path = transformPath(shapeToPage, localPath);
    if (!isDrawablePath(path))
      throw new VisioFormatError(`a geometry coordinate is not within ${MAX_COORDINATE_PT} pt`);
    let subpaths = splitSubpaths(path);
    if (subpaths.length === 0) continue;
    if (cornerRadius > 0) subpaths = roundCorners(subpaths, cornerRadius);

    const isFilled = !section.getBoolean('NoFill');
    const isStroked = !section.getBoolean('NoLine');
    outline.sections.push({ subpaths, isFilled, isStroked });
    for (const subpath of subpaths) {
      if (isFilled && !isSingleLine(subpath)) outline.filledSubpaths.push(subpath);
      if (isStroked) outline.strokedSubpaths.push(subpath);
    }
    if (isFilled && subpaths.length > 1) outline.filledSubpaths.push(...getAreaBetweenSubpaths(path));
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

function isSingleLine({ segments }: Subpath): boolean {
  return segments.length === 1 && segments[0].type === 'line';
}

/**
 * A MoveTo row interrupts only the line: the fill continues straight across it. Under the even-odd rule, that adds the
 * polygon through both ends of each move.
 */
function getAreaBetweenSubpaths(path: Path): Subpath[] {
  const vertices: Point[] = [];
  for (let index = 0; index < path.length; index++) {
    const segment = path[index];
    // An Ellipse row is filled on its own.
    if (segment.type === 'close') return [];
    if (segment.type === 'move' || (path[index + 1]?.type ?? 'move') === 'move') vertices.push(segment);
  }
  const doubleArea = vertices.reduce((sum, { x, y }, index) => {
    const next = vertices[(index + 1) % vertices.length];
    return sum + x * next.y - y * next.x;
  }, 0);
  return Math.abs(doubleArea) / 2 < MIN_AREA_SQUARE_PT ? [] : splitSubpaths(createPolylinePath(vertices));
}
