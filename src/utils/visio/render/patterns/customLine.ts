import { BLACK } from '../../../graphics/color';
import type { DisplayItem, Stroke } from '../../../graphics/displayList';
import { createRotation, getDeterminant, multiplyMatrices, type Matrix } from '../../../graphics/matrix';
import { createPolygonPath, createPolylinePath, transformPath } from '../../../graphics/path';
import { flattenSubpath } from '../geometry/polyline';
import { joinSubpaths, splitSubpaths, type Subpath } from '../geometry/Subpath';
import { replaceColors, type CustomPattern } from './CustomPattern';
import { MeasuredPolyline } from './MeasuredPolyline';

// Bits of `PatternFlags`.
const MODE_MASK = 0x30;
const MODES = { bent: 0x00, tiled: 0x10, stretched: 0x20, annotated: 0x30 };
const SCALED_FLAG = 0x40;

/** A pattern that repeats more often is too fine to see, and is drawn as a solid line. */
const MAX_REPEAT_COUNT = 2000;
const LINES_PER_CURVE = 6;

export function strokeWithCustomPattern(
  subpaths: readonly Subpath[],
  pattern: CustomPattern,
  stroke: Stroke,
  shapeToPage: Matrix,
): DisplayItem[] {
  const mode = pattern.flags & MODE_MASK;
  const items = replaceColors(pattern.items, new Map([[BLACK, stroke.paint]]));
  const scale = pattern.flags & SCALED_FLAG ? pattern.drawingScale : stroke.width / pattern.height;
  // The transform of an unflipped shape mirrors, because the y axis of the display list points down.
  const scaleY = getDeterminant(shapeToPage) < 0 ? scale : -scale;

  return subpaths.flatMap(subpath => {
    const vertices = flattenSubpath(subpath);
    if (vertices.length < 2) return [];
    const line = new MeasuredPolyline(vertices, subpath.isClosed);
    const solidLine: DisplayItem = { type: 'path', path: joinSubpaths([subpath]), stroke };
    const repeatCount = mode === MODES.stretched ? 1 : Math.max(Math.round(line.length / (pattern.width * scale)), 1);
    if (repeatCount > MAX_REPEAT_COUNT) return [solidLine];

    const repeatLength = line.length / repeatCount;
    const isRigid = mode === MODES.tiled || mode === MODES.annotated;
    const scaleX = isRigid ? scale : repeatLength / pattern.width;
    const centerPattern = {
      a: scaleX,
      b: 0,
      c: 0,
      d: scaleY,
      e: (-pattern.width * scaleX) / 2,
      f: (-pattern.height * scaleY) / 2,
    };
    const repeats = Array.from({ length: repeatCount }, (_, index) => (index + 0.5) * repeatLength).flatMap(distance =>
      isRigid
        ? [
            {
              type: 'group' as const,
              items,
              transform: multiplyMatrices(getTangentFrame(line, distance), centerPattern),
            },
          ]
        : bendItems(items, { ...centerPattern, e: centerPattern.e + distance }, line),
    );
    return mode === MODES.annotated ? [solidLine, ...repeats] : repeats;
  });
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
    const stroke = item.stroke && { ...item.stroke, width: item.stroke.width * Math.abs(patternToLine.d) };
    return [{ ...item, path, stroke }];
  });
}
