// The geometry rows that describe many points: PolylineTo, NURBSTo and the spline rows.
import type { Point, Size } from '../../../graphics/geometry';
import type { Path } from '../../../graphics/path';
import { VisioFormatError } from '../../errors';
import type { ResolvedCells } from '../../inheritance/ResolvedShape';
import { createNurbsPath, type ControlPoint } from './nurbs';

/** Cell A holds `POLYLINE(xType, yType, x1, y1, …)`. */
export function readPolylineRow(row: ResolvedCells, end: Point, shapeSize: Size): Path {
  const values = readFunctionArguments(row, 'A');
  const scale = getCoordinateScale(values[0], values[1], shapeSize);
  const path: Path = [];
  for (let index = 2; index + 1 < values.length; index += 2) {
    path.push({ type: 'line', x: values[index] * scale.x, y: values[index + 1] * scale.y });
  }
  path.push({ type: 'line', x: end.x, y: end.y });
  return path;
}

/** Cell E holds `NURBS(lastKnot, degree, xType, yType, x1, y1, knot1, weight1, …)`. */
export function readNurbsRow(row: ResolvedCells, start: Point, end: Point, shapeSize: Size): Path {
  const values = readFunctionArguments(row, 'E');
  if (values.length === 0) return [{ type: 'line', x: end.x, y: end.y }];
  const scale = getCoordinateScale(values[2], values[3], shapeSize);
  const controlPoints: ControlPoint[] = [
    { x: start.x, y: start.y, knot: row.getNumber('C', 0), weight: row.getNumber('D', 1) },
  ];
  for (let index = 4; index + 3 < values.length; index += 4) {
    const x = values[index] * scale.x;
    const y = values[index + 1] * scale.y;
    controlPoints.push({ x, y, knot: values[index + 2], weight: values[index + 3] });
  }
  controlPoints.push({ x: end.x, y: end.y, knot: row.getNumber('A', 0), weight: row.getNumber('B', 1) });
  return createNurbsPath({ degree: values[1], controlPoints, lastKnot: values[0] });
}

/** `rows` is a SplineStart row with the SplineKnot rows that follow it. */
export function readSplineRows(rows: readonly ResolvedCells[], start: Point): Path {
  const [startRow] = rows;
  const controlPoints = [
    { x: start.x, y: start.y, knot: startRow.getNumber('B', 0), weight: 1 },
    ...rows.map(row => ({
      x: row.getNumber('X', 0),
      y: row.getNumber('Y', 0),
      knot: row.getNumber('A', 0),
      weight: 1,
    })),
  ];
  return createNurbsPath({ degree: startRow.getNumber('D', 3), controlPoints, lastKnot: startRow.getNumber('C', 0) });
}

/** Type 0 means that the coordinates on that axis are fractions of the shape's size. */
function getCoordinateScale(xType: number, yType: number, shapeSize: Size): Point {
  return { x: xType === 0 ? shapeSize.width : 1, y: yType === 0 ? shapeSize.height : 1 };
}

/** The value has the evaluated arguments. Some producers write the formula only. */
function readFunctionArguments(row: ResolvedCells, cellName: string): number[] {
  const cell = row.getCell(cellName);
  const call = [String(cell?.value), cell?.formula].find(text => text?.includes('('));
  if (!call) return [];
  const values = call
    .slice(call.indexOf('(') + 1)
    .split(',')
    .map(parseFloat);
  if (!values.every(Number.isFinite))
    throw new VisioFormatError(`cell ${cellName} has a non-numeric argument: ${call.slice(0, 80)}`);
  return values;
}
