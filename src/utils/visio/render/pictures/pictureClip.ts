import { containsPoint, getRectCorners, inflateRect, normalizeRect, type Rect } from '../../../graphics/geometry';
import type { Matrix } from '../../../graphics/matrix';
import { createRectPath, transformPath, type Path } from '../../../graphics/path';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import { readGeometryPath } from '../geometry/readGeometry';
import { roundCorners } from '../geometry/roundCorners';
import { isDrawablePath } from '../geometry/shapeOutline';
import { joinSubpaths, splitSubpaths } from '../geometry/Subpath';
import { getPointsPerUnit, getShapeBox } from '../shapeTransform';

const GEOMETRY_REFERENCE = /^Geometry(\d+)\.Path$/i;
/** A picture that overhangs its shape by less than this share of the shape's size is not cropped. */
const CROP_TOLERANCE = 1e-4;

/** Returns the outline of the geometry section that the ClippingPath cell names, even if the section is hidden. */
function findClippingPath(shape: ResolvedShape, shapeToPage: Matrix): Path | undefined {
  const match = GEOMETRY_REFERENCE.exec(shape.getString('ClippingPath') ?? '');
  const section = match && shape.getGeometrySections()[Number(match[1]) - 1];
  if (!section) return undefined;
  const path = transformPath(shapeToPage, readGeometryPath(section.rows, getShapeBox(shape), 0));
  const subpaths = splitSubpaths(path);
  if (subpaths.length === 0 || !isDrawablePath(path)) return undefined;
  const cornerRadius = shape.getNumber('Rounding', 0) * getPointsPerUnit(shapeToPage);
  return joinSubpaths(cornerRadius > 0 ? roundCorners(subpaths, cornerRadius) : subpaths);
}

/** Returns the outline on the page that cuts a picture at the local `pictureRect`, or undefined if all of it shows. */
export function findPictureClip(shape: ResolvedShape, shapeToPage: Matrix, pictureRect: Rect): Path | undefined {
  const shapeBox = normalizeRect(getShapeBox(shape));
  const toleratedRect = inflateRect(shapeBox, CROP_TOLERANCE * Math.max(shapeBox.width, shapeBox.height));
  const isCropped = !getRectCorners(pictureRect).every(corner => containsPoint(toleratedRect, corner));
  return (
    findClippingPath(shape, shapeToPage) ??
    (isCropped ? transformPath(shapeToPage, createRectPath(shapeBox)) : undefined)
  );
}
