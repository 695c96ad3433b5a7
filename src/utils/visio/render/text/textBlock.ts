import type { Rect } from '../../../graphics/geometry';
import {
  createRotation,
  createScale,
  getDeterminant,
  multiplyMatrices,
  transformPoint,
  type Matrix,
} from '../../../graphics/matrix';
import { POINTS_PER_INCH } from '../../../graphics/units';
import type { ResolvedCells } from '../../inheritance/ResolvedShape';
import { getPointsPerUnit, getShapeBox } from '../shapeTransform';

/** The text block in its own coordinates: points from its center, with x along the lines and y down across them. */
export interface TextBlock {
  blockToPage: Matrix;
  /** The area inside the margins. Its height is negative where the margins overlap. */
  textArea: Rect;
  isVertical: boolean;
}

export function getLengthPt(cells: ResolvedCells, cellName: string): number {
  return cells.getNumber(cellName, 0) * POINTS_PER_INCH;
}

/** `isFlippedY` is whether an odd number of the shape and its ancestors have `FlipY`. */
export function readTextBlock(shape: ResolvedCells, shapeToPage: Matrix, isFlippedY: boolean): TextBlock {
  const widthIn = Math.abs(shape.getNumber('TxtWidth', shape.getNumber('Width', 0)));
  const heightIn = Math.abs(shape.getNumber('TxtHeight', shape.getNumber('Height', 0)));
  const pointsPerUnit = getPointsPerUnit(shapeToPage);
  const textToPage = multiplyMatrices(shapeToPage, getTextToShape(shape));
  const center = transformPoint(textToPage, { x: widthIn / 2, y: heightIn / 2 });
  // Visio never mirrors letters: it undoes the flips about the center of the block. Without a flip, the determinant is
  // negative, because y points up in the shape and down on the page.
  const isFlippedX = getDeterminant(shapeToPage) > 0 !== isFlippedY;
  const blockToPage = multiplyMatrices(
    { ...textToPage, e: center.x, f: center.y },
    createScale((isFlippedX ? -1 : 1) / pointsPerUnit, (isFlippedY ? 1 : -1) / pointsPerUnit),
  );
  const textArea = getTextArea(shape, widthIn * pointsPerUnit, heightIn * pointsPerUnit);
  if (!shape.getBoolean('TextDirection')) return { blockToPage, textArea, isVertical: false };
  return {
    blockToPage: multiplyMatrices(blockToPage, createRotation(Math.PI / 2)),
    textArea: { x: textArea.y, y: -textArea.x - textArea.width, width: textArea.height, height: textArea.width },
    isVertical: true,
  };
}

/** Returns whether Visio sizes the block to its text. Other programs change the text and leave a stale `TxtWidth`. */
export function isSizedToText(shape: ResolvedCells): boolean {
  const formula = shape.getCell('TxtWidth')?.formula ?? '';
  return /TEXTWIDTH\(TheText\)/i.test(formula) && !/\b(MIN|IF)\(/i.test(formula);
}

/** A shape without a Text Transform section has a text block that covers it. */
function getTextToShape(shape: ResolvedCells): Matrix {
  const { width, height } = getShapeBox(shape);
  const rotation = createRotation(shape.getNumber('TxtAngle', 0));
  const localPin = transformPoint(rotation, {
    x: shape.getNumber('TxtLocPinX', shape.getNumber('TxtWidth', width) / 2),
    y: shape.getNumber('TxtLocPinY', shape.getNumber('TxtHeight', height) / 2),
  });
  return {
    ...rotation,
    e: shape.getNumber('TxtPinX', width / 2) - localPin.x,
    f: shape.getNumber('TxtPinY', height / 2) - localPin.y,
  };
}

function getTextArea(shape: ResolvedCells, width: number, height: number): Rect {
  const leftMargin = getLengthPt(shape, 'LeftMargin');
  const topMargin = getLengthPt(shape, 'TopMargin');
  return {
    // A negative left margin widens the area to the right.
    x: Math.max(0, leftMargin) - width / 2,
    y: topMargin - height / 2,
    width: Math.max(0, width - leftMargin - getLengthPt(shape, 'RightMargin')),
    height: height - topMargin - getLengthPt(shape, 'BottomMargin'),
  };
}
