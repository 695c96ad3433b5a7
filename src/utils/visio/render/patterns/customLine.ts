import { BLACK } from '../../../graphics/color';
import { countSegments } from '../../../graphics/countSegments';
import type { DisplayItem, Stroke } from '../../../graphics/displayList';
import {
  createRotation,
  createScale,
  createTranslation,
  getDeterminant,
  multiplyMatrices,
  type Matrix,
} from '../../../graphics/matrix';
import { createPolygonPath, createPolylinePath, transformPath } from '../../../graphics/path';
import { flattenSubpath, splitAtCorners } from '../geometry/polyline';
import { joinSubpaths, splitSubpaths, type Subpath } from '../geometry/Subpath';
import { adaptPattern, type CustomPattern } from './CustomPattern';
import { MeasuredPolyline } from './MeasuredPolyline';

// Bits of `PatternFlags`.
const MODE_MASK = 0x30;
const MODES = { bent: 0x00, tiled: 0x10, stretched: 0x20, annotated: 0x30 };
const SCALED_FLAG = 0x40;

const MAX_SEGMENTS_PER_LINE = 100_000;
const LINES_PER_CURVE = 6;

/** Returns undefined for a pattern that repeats too often to draw. */
export function strokeWithCustomPattern(
  subpaths: readonly Subpath[],
  pattern: CustomPattern,
  stroke: Stroke,
  shapeToPage: Matrix,
): DisplayItem[] | undefined {
  const mode = pattern.flags & MODE_MASK;
  const isRigid = mode === MODES.tiled || mode === MODES.annotated;
  const scale = pattern.flags & SCALED_FLAG ? pattern.drawingScale : stroke.width / pattern.height;
  const lines = subpaths.flatMap(subpath => measureLines(subpath, mode === MODES.bent));
  const totalLength = lines.reduce((sum, line) => sum + line.length, 0);
  const totalRepeatCount = lines.length + (mode === MODES.stretched ? 0 : totalLength / (pattern.width * scale));
  if (totalRepeatCount * Math.max(countSegments(pattern.items), 1) > MAX_SEGMENTS_PER_LINE) return undefined;

  const items = adaptPattern(pattern.items, new Map([[BLACK, stroke.paint]]), isRigid ? scale : 1);
  // The transform of an unflipped shape mirrors, because the y axis of the display list points down.
  const scaleY = getDeterminant(shapeToPage) < 0 ? scale : -scale;
  const centerPattern = createTranslation(-pattern.width / 2, -pattern.height / 2);
  const lineItems: DisplayItem[] =
    mode === MODES.annotated ? [{ type: 'path', path: joinSubpaths(subpaths), stroke }] : [];
  for (const line of lines) {
    const repeatCount = mode === MODES.stretched ? 1 : Math.max(Math.round(line.length / (pattern.width * scale)), 1);
    const repeatLength = line.length / repeatCount;
    const fitPattern = multiplyMatrices(
      createScale(isRigid ? scale : repeatLength / pattern.width, scaleY),
      centerPattern,
    );
    for (let repeatIndex = 0; repeatIndex < repeatCount; repeatIndex++) {
      const distance = (repeatIndex + 0.5) * repeatLength;
      const transform = multiplyMatrices(
        isRigid ? getTangentFrame(line, distance) : createTranslation(distance, 0),
        fitPattern,
      );
      if (isRigid) lineItems.push({ type: 'group', items, transform });
      else lineItems.push(...bendItems(items, transform, line));
    }
  }
  return lineItems;
}

/** A bent pattern starts again at each corner. */
function measureLines(subpath: Subpath, splitsAtCorners: boolean): MeasuredPolyline[] {
  const vertices = flattenSubpath(subpath);
  if (vertices.length < 2) return [];
  const polylines = splitsAtCorners ? splitAtCorners(vertices) : [vertices];
  return polylines.map(polyline => new MeasuredPolyline(polyline));
}

/** Returns the transform whose origin is at `distance` along `line`, and whose x axis follows it. */
function getTangentFrame(line: MeasuredPolyline, distance: number): Matrix {
  const origin = line.getPoint(distance);
  const right = line.getPoint(distance, 1);
  return { ...createRotation(Math.atan2(origin.x - right.x, right.y - origin.y)), e: origin.x, f: origin.y };
}

/** As in Visio, only geometry bends: pictures and text are left out. */
function bendItems(items: readonly DisplayItem[], patternToLine: Matrix, line: MeasuredPolyline): DisplayItem[] {
  return items.flatMap(item => {
    if (item.type !== 'path') return [];
    const path = splitSubpaths(transformPath(patternToLine, item.path)).flatMap(subpath => {
      const points = line.bendPolyline(flattenSubpath(subpath, LINES_PER_CURVE));
      return subpath.isClosed ? createPolygonPath(points) : createPolylinePath(points);
    });
    return [{ ...item, path }];
  });
}
