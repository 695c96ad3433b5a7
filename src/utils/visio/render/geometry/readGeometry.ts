import { appendAll } from '../../../appendAll';
import type { Point, Size } from '../../../graphics/geometry';
import { createLinePath, createQuadraticSegment, type Path } from '../../../graphics/path';
import { VisioFormatError } from '../../errors';
import type { ResolvedRow } from '../../inheritance/ResolvedShape';
import { createBowedArc, createEllipse, createEllipticalArc } from './arcs';
import { readNurbsRow, readPolylineRow, readSplineRows } from './curveRows';

const UNIT_SIZE: Size = { width: 1, height: 1 };

/**
 * Converts the rows of a Geometry section to a path in the shape's local coordinates. An InfiniteLine row extends
 * `infiniteLength` in both directions.
 */
export function readGeometryPath(rows: readonly ResolvedRow[], shapeSize: Size, infiniteLength: number): Path {
  const path: Path = [];
  let position: Point = { x: 0, y: 0 };
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const row = rows[rowIndex];
    const { type = '' } = row;
    const scale = type.startsWith('Rel') ? shapeSize : UNIT_SIZE;
    const end = readPoint(row, 'X', 'Y', scale);
    if (type === 'MoveTo' || type === 'RelMoveTo') {
      path.push({ type: 'move', x: end.x, y: end.y });
    } else if (type === 'Ellipse') {
      path.push(...createEllipse(end, readPoint(row, 'A', 'B', scale), readPoint(row, 'C', 'D', scale)));
    } else if (type === 'InfiniteLine') {
      path.push(...createInfiniteLine(end, readPoint(row, 'A', 'B', scale), infiniteLength));
    } else if (type !== 'SplineKnot' && type !== '') {
      if (path.length === 0 || path[path.length - 1].type === 'close') {
        path.push({ type: 'move', x: position.x, y: position.y });
      }
      if (type === 'LineTo' || type === 'RelLineTo') path.push({ type: 'line', x: end.x, y: end.y });
      else if (type === 'SplineStart') appendAll(path, readSplineRows(getSplineRows(rows, rowIndex), position));
      else appendAll(path, readCurveRow(row, position, end, shapeSize));
    }
    position = end;
  }
  return path;
}

function readCurveRow(row: ResolvedRow, start: Point, end: Point, shapeSize: Size): Path {
  switch (row.type) {
    case 'ArcTo':
      return createBowedArc(start, end, row.getNumber('A', 0));
    case 'EllipticalArcTo':
    case 'RelEllipticalArcTo': {
      const through = readPoint(row, 'A', 'B', row.type === 'EllipticalArcTo' ? UNIT_SIZE : shapeSize);
      return createEllipticalArc(start, through, end, row.getNumber('C', 0), row.getNumber('D', 1));
    }
    case 'RelCubBezTo': {
      const { x: x1, y: y1 } = readPoint(row, 'A', 'B', shapeSize);
      const { x: x2, y: y2 } = readPoint(row, 'C', 'D', shapeSize);
      return [{ type: 'cubic', x1, y1, x2, y2, x: end.x, y: end.y }];
    }
    case 'RelQuadBezTo':
      return [createQuadraticSegment(start, readPoint(row, 'A', 'B', shapeSize), end)];
    case 'PolylineTo':
      return readPolylineRow(row, end, shapeSize);
    case 'NURBSTo':
      return readNurbsRow(row, start, end, shapeSize);
    default:
      throw new VisioFormatError(`geometry row type ${row.type} is unknown`);
  }
}

function readPoint(row: ResolvedRow, xCellName: string, yCellName: string, scale: Size): Point {
  return { x: row.getNumber(xCellName, 0) * scale.width, y: row.getNumber(yCellName, 0) * scale.height };
}

function getSplineRows(rows: readonly ResolvedRow[], startIndex: number): ResolvedRow[] {
  let endIndex = startIndex + 1;
  while (rows[endIndex]?.type === 'SplineKnot') endIndex++;
  return rows.slice(startIndex, endIndex);
}

function createInfiniteLine(first: Point, second: Point, length: number): Path {
  const angle = Math.atan2(second.y - first.y, second.x - first.x);
  const offsetX = length * Math.cos(angle);
  const offsetY = length * Math.sin(angle);
  return createLinePath(first.x - offsetX, first.y - offsetY, first.x + offsetX, first.y + offsetY);
}
