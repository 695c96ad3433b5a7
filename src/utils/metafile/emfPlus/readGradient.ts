import type { ByteReader } from '../../binary/ByteReader';
import { mixColors } from '../../graphics/color';
import { getControlPointBounds, UNIT_SQUARE } from '../../graphics/displayBounds';
import {
  createSolidPaint,
  reverseStops,
  type GradientStop,
  type Paint,
  type PathItem,
  type SolidPaint,
} from '../../graphics/displayList';
import { clamp, getRectCenter, type Point } from '../../graphics/geometry';
import { getDeterminant, invertMatrix, multiplyMatrices, type Matrix } from '../../graphics/matrix';
import { createPolygonPath, transformPath, type Path } from '../../graphics/path';
import { mapRect } from '../coordinates';
import { warnOfOmission, type Playback } from '../Playback';
import { readArray, readFloat, readFloatPoint } from '../readValues';
import { BRUSH_FLAGS, readBrushTransform, readColor, type Brush } from './brushData';
import { readNestedPath, readRect } from './readGeometry';

/** The wrap modes with this bit mirror every second repetition. */
const MIRROR_WRAP_FLAG = 0x1;
/** The brush paints nothing outside its boundary. */
const CLAMP_WRAP_MODE = 4;
const MAX_REPETITIONS = 16;
/** Rounding makes a path overhang its gradient a little, which must not start another repetition. */
const OVERHANG_TOLERANCE = 0.02;
const RESERVED_COLOR_BYTES = 8;
/** As a share of the radius. */
const ELLIPSE_TOLERANCE = 0.05;
/** Each fill with the brush draws this many gradients. */
const MAX_POLYGON_SIDE_COUNT = 8;

function interpolateColors(start: SolidPaint, end: SolidPaint, endShare: number): SolidPaint {
  const interpolate = (startValue: number, endValue: number): number => startValue + (endValue - startValue) * endShare;
  return createSolidPaint(mixColors(start.color, end.color, interpolate), interpolate(start.opacity, end.opacity));
}

function readStops(reader: ByteReader, flags: number, start: SolidPaint, end: SolidPaint): GradientStop[] {
  const readShare = (): number => clamp(readFloat(reader), 0, 1);
  let offsets = [0, 1];
  let paints = [start, end];
  if (flags & (BRUSH_FLAGS.presetColors | BRUSH_FLAGS.blendFactors)) {
    offsets = readArray(reader, reader.readUint32(), readShare);
    paints = offsets.map(() =>
      flags & BRUSH_FLAGS.presetColors ? readColor(reader) : interpolateColors(start, end, readShare()),
    );
  }
  return paints.map(({ color, opacity }, index) => ({ offset: offsets[index], color, opacity }));
}

/** A GDI+ gradient repeats beyond its ends, so the stops are repeated as far as `path` reaches. */
function createRepeatedGradient(stops: GradientStop[], transform: Matrix, path: Path, isMirrored: boolean): Paint {
  const axisPath = getDeterminant(transform) === 0 ? [] : transformPath(invertMatrix(transform), path);
  const { x, width } = getControlPointBounds(axisPath) ?? UNIT_SQUARE;
  const firstPeriod = Math.floor(x + OVERHANG_TOLERANCE);
  const periodCount = clamp(Math.ceil(x + width - OVERHANG_TOLERANCE) - firstPeriod, 1, MAX_REPETITIONS);
  const repeatedStops = Array.from({ length: periodCount }).flatMap((_, index) => {
    const periodStops = isMirrored && (firstPeriod + index) % 2 !== 0 ? reverseStops(stops) : stops;
    return periodStops.map(stop => ({ ...stop, offset: (index + stop.offset) / periodCount }));
  });
  const periodTransform = { a: periodCount, b: 0, c: 0, d: 1, e: firstPeriod, f: 0 };
  return { type: 'linearGradient', stops: repeatedStops, transform: multiplyMatrices(transform, periodTransform) };
}

export function readLinearGradient(reader: ByteReader): Brush {
  const flags = reader.readUint32();
  const isMirrored = (reader.readUint32() & MIRROR_WRAP_FLAG) !== 0;
  const axisTransform = mapRect(UNIT_SQUARE, readRect(reader));
  const start = readColor(reader);
  const end = readColor(reader);
  const brushTransform = multiplyMatrices(readBrushTransform(reader.skip(RESERVED_COLOR_BYTES), flags), axisTransform);
  const stops = readStops(reader, flags, start, end);
  return {
    getPaint: (path, transform) =>
      createRepeatedGradient(stops, multiplyMatrices(transform, brushTransform), path, isMirrored),
  };
}

function readBoundary(reader: ByteReader, flags: number): Path {
  return flags & BRUSH_FLAGS.path
    ? readNestedPath(reader).path
    : createPolygonPath(readArray(reader, reader.readUint32(), readFloatPoint));
}

/** True if `boundary` consists of curves between points of the ellipse that `ellipseTransform` maps the unit circle to. */
function isOnEllipse(boundary: Path, ellipseTransform: Matrix): boolean {
  if (getDeterminant(ellipseTransform) === 0) return false;
  return transformPath(invertMatrix(ellipseTransform), boundary).every(
    segment =>
      segment.type === 'close' ||
      (segment.type !== 'line' && Math.abs(Math.hypot(segment.x, segment.y) - 1) < ELLIPSE_TOLERANCE),
  );
}

/** Returns undefined unless `boundary` is one polygon with few sides. */
function findPolygonVertices(boundary: Path): Point[] | undefined {
  const vertices = boundary.filter(segment => segment.type !== 'close');
  const isPolygon = vertices.length >= 3 && vertices.slice(1).every(({ type }) => type === 'line');
  return isPolygon && vertices.length <= MAX_POLYGON_SIDE_COUNT ? vertices : undefined;
}

/** Fills the triangle between `center` and each side with a gradient whose colors run parallel to that side. */
function fillPolygonSides(vertices: Point[], center: Point, stops: GradientStop[], transform: Matrix): PathItem[] {
  const items = vertices.flatMap((start, index): PathItem[] => {
    const end = vertices[(index + 1) % vertices.length];
    const axes = { a: start.x - center.x, b: start.y - center.y, c: end.x - start.x, d: end.y - start.y };
    const gradientTransform = multiplyMatrices(transform, { ...axes, e: center.x, f: center.y });
    if (getDeterminant(gradientTransform) === 0) return [];
    const path = transformPath(transform, createPolygonPath([center, start, end]));
    return [{ type: 'path', path, fill: { type: 'linearGradient', stops, transform: gradientTransform } }];
  });
  // Where the colors are opaque, drawing the triangles twice closes the antialiased seams between them.
  return stops.every(stop => stop.opacity === 1) ? items.concat(items) : items;
}

/** A path gradient follows any outline. Its paint is the ellipse around its center that reaches as far. */
export function readPathGradient(reader: ByteReader, playback: Playback): Brush {
  const flags = reader.readUint32();
  const isPlainGradient = reader.readUint32() === CLAMP_WRAP_MODE && (flags & BRUSH_FLAGS.focusScales) === 0;
  const centerColor = readColor(reader);
  const center = readFloatPoint(reader);
  const [edgeColor = centerColor, ...otherEdgeColors] = readArray(reader, reader.readUint32(), readColor);
  const boundary = readBoundary(reader, flags);
  const bounds = getControlPointBounds(boundary) ?? UNIT_SQUARE;
  const radiusX = bounds.width / 2 + Math.abs(center.x - getRectCenter(bounds).x);
  const radiusY = bounds.height / 2 + Math.abs(center.y - getRectCenter(bounds).y);
  const ellipseTransform = { a: radiusX, b: 0, c: 0, d: radiusY, e: center.x, f: center.y };
  const brushTransform = readBrushTransform(reader, flags);
  const stops = reverseStops(readStops(reader, flags, edgeColor, centerColor));
  const hasOneEdgeColor = otherEdgeColors.every(({ color }) => color === edgeColor.color);
  const isElliptical = hasOneEdgeColor && isOnEllipse(boundary, ellipseTransform);
  const vertices = hasOneEdgeColor && isPlainGradient ? findPolygonVertices(boundary) : undefined;
  return {
    getPaint(_path, transform) {
      if (!isElliptical) warnOfOmission(playback, 'EMF+ path gradient');
      const circleToOutput = multiplyMatrices(multiplyMatrices(transform, brushTransform), ellipseTransform);
      return { type: 'radialGradient', stops, transform: circleToOutput };
    },
    getItems:
      vertices && (transform => fillPolygonSides(vertices, center, stops, multiplyMatrices(transform, brushTransform))),
  };
}
