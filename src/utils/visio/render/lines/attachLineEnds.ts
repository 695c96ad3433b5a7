import type { DisplayItem, Stroke } from '../../../graphics/displayList';
import { clamp } from '../../../graphics/geometry';
import { transformPath } from '../../../graphics/path';
import { POINTS_PER_INCH } from '../../../graphics/units';
import type { Subpath } from '../geometry/Subpath';
import type { PaintedShape } from '../PaintedShape';
import { createCustomLineEnd } from '../patterns/customLineEnd';
import type { LineEnd } from './LineEnd';
import { LINE_END_SHAPES, type LineEndShape } from './lineEndShapes';
import { findArrivalDirection, getEndPoint, reverseSubpath, trimSubpathEnd } from './trimSubpath';

export interface LinesWithEnds {
  /** The stroked geometry, shortened where it has a line end. */
  subpaths: Subpath[];
  lineEndItems: DisplayItem[];
}

/** Half the width of an arrow is the line width plus this, for the sizes from "very small" to "colossal". */
const UNIT_LENGTHS_IN = [0.02, 0.025, 0.035, 0.045, 0.055, 0.125, 0.25];
const MEDIUM_SIZE = 2;

export function attachLineEnds(paintedShape: PaintedShape, stroke: Stroke): LinesWithEnds {
  const { outline } = paintedShape;
  const beginArrow = findLineEnd(paintedShape, 'BeginArrow', stroke);
  const endArrow = findLineEnd(paintedShape, 'EndArrow', stroke);
  const lineEndItems: DisplayItem[] = [];
  if (!beginArrow && !endArrow) return { subpaths: outline.strokedSubpaths, lineEndItems };

  const trimmedSubpaths = outline.sections.flatMap(({ subpaths, isFilled, isStroked }) => {
    if (!isStroked) return [];
    // Visio draws no line ends on a section that can be filled, even if it is open.
    if (isFilled) return subpaths;
    const trimmed = [...subpaths];
    const lastIndex = subpaths.length - 1;
    if (beginArrow) {
      const reversed = reverseSubpath(subpaths[0]);
      lineEndItems.push(...drawLineEnd(beginArrow, reversed));
      trimmed[0] = reverseSubpath(trimSubpathEnd(reversed, beginArrow.setback) ?? reversed);
    }
    if (endArrow) {
      lineEndItems.push(...drawLineEnd(endArrow, subpaths[lastIndex]));
      trimmed[lastIndex] = trimSubpathEnd(trimmed[lastIndex], endArrow.setback) ?? trimmed[lastIndex];
    }
    return trimmed;
  });
  return { subpaths: trimmedSubpaths, lineEndItems };
}

function drawLineEnd(lineEnd: LineEnd, subpath: Subpath): DisplayItem[] {
  const direction = findArrivalDirection(subpath, lineEnd.length);
  return direction ? lineEnd.draw(getEndPoint(subpath), direction) : [];
}

function findLineEnd(
  { shape, shapeToPage, customPatterns }: PaintedShape,
  cellName: 'BeginArrow' | 'EndArrow',
  stroke: Stroke,
): LineEnd | undefined {
  const lineEndShape = LINE_END_SHAPES[shape.getNumber(cellName, 0)];
  const customPattern = customPatterns[cellName];
  if (!lineEndShape && !customPattern) return undefined;
  const size = clamp(Math.round(shape.getNumber(`${cellName}Size`, MEDIUM_SIZE)), 0, UNIT_LENGTHS_IN.length - 1);
  if (customPattern) return createCustomLineEnd(customPattern, size, stroke, shapeToPage);
  return lineEndShape && createBuiltInLineEnd(lineEndShape, size, stroke);
}

function createBuiltInLineEnd(
  { filledPath, strokedPath, setback }: LineEndShape,
  size: number,
  { paint, width }: Stroke,
): LineEnd {
  const unitLength = UNIT_LENGTHS_IN[size] * POINTS_PER_INCH + width;
  const length = setback * unitLength;
  return {
    length,
    // The line overlaps a filled end, so that no seam shows between them.
    setback: filledPath ? length - width / 2 : length,
    draw({ x, y }, direction) {
      const a = -direction.x * unitLength;
      const b = -direction.y * unitLength;
      const shapeToPage = { a, b, c: -b, d: a, e: x, f: y };
      const items: DisplayItem[] = [];
      if (filledPath) items.push({ type: 'path', path: transformPath(shapeToPage, filledPath), fill: paint });
      if (strokedPath) {
        const stroke: Stroke = { paint, width, cap: 'round', join: 'round' };
        items.push({ type: 'path', path: transformPath(shapeToPage, strokedPath), stroke });
      }
      return items;
    },
  };
}
