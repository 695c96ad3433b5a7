import { BLACK, WHITE } from '../../../graphics/color';
import { createSolidPaint, type DisplayItem, type Paint, type SolidPaint } from '../../../graphics/displayList';
import { getDistance, getRectCorners } from '../../../graphics/geometry';
import { IDENTITY_MATRIX, transformPoint } from '../../../graphics/matrix';
import type { Path } from '../../../graphics/path';
import { readCellPaint } from '../cellPaint';
import { getOrientedBox, type OrientedBox } from '../geometry/orientedBox';
import { joinSubpaths, type Subpath } from '../geometry/Subpath';
import { warnOfApproximation, type PaintedShape } from '../PaintedShape';
import { fillWithCustomPattern } from '../patterns/customFill';
import { getOrientation } from '../shapeTransform';
import { findClassicGradient, findStopGradient, type Gradient } from './Gradient';
import type { HatchCache } from './HatchCache';
import { fillWithGradient } from './paintGradient';

export const NO_FILL = 0;
const SOLID_FILL = 1;
const OUTLINE_GRADIENT_DIRECTION = 13;
const CORNER_TOLERANCE_PT = 0.1;

export function renderFill(paintedShape: PaintedShape, hatchCache: HatchCache): DisplayItem[] {
  const { shape, shapeToPage, outline, layerPaint, customPatterns } = paintedShape;
  if (outline.filledSubpaths.length === 0) return [];
  const fillPattern = shape.getNumber('FillPattern', SOLID_FILL);
  // A gradient with stops replaces every built-in pattern, including "no fill".
  const stopGradient = customPatterns.FillPattern ? undefined : findStopGradient(shape, 'FillGradient');
  if (fillPattern === NO_FILL && !stopGradient) return [];

  const path = joinSubpaths(outline.filledSubpaths);
  const layerFill = layerPaint && getLayerFill(layerPaint);
  if (stopGradient && !layerFill) return [fillWithStopGradient(path, stopGradient, paintedShape)];
  const foreground = layerPaint ?? readCellPaint(shape, 'FillForegnd', WHITE);
  if (stopGradient || fillPattern === SOLID_FILL) return fillPath(path, layerFill ?? foreground);

  const background = layerFill ?? readCellPaint(shape, 'FillBkgnd', WHITE);
  const hatch = hatchCache.findPaint(fillPattern, foreground);
  if (hatch) return [...fillPath(path, background), ...fillPath(path, hatch)];

  const box = getOrientedBox(
    outline.sections.flatMap(section => section.subpaths),
    getOrientation(shapeToPage),
  );
  if (customPatterns.FillPattern)
    return [fillWithCustomPattern(path, customPatterns.FillPattern, box, { foreground, background })];
  const classicGradient = findClassicGradient(shape, foreground, background);
  return classicGradient ? [fillWithGradient(path, classicGradient, box)] : fillPath(path, foreground);
}

function fillPath(path: Path, fill: Paint): DisplayItem[] {
  return fill.type === 'solid' && fill.opacity === 0 ? [] : [{ type: 'path', path, fill, fillRule: 'evenodd' }];
}

/** On a colored layer, lines and text take the layer's color, and fills contrast with it. */
function getLayerFill({ color, opacity }: SolidPaint): SolidPaint {
  return createSolidPaint(color === WHITE ? BLACK : WHITE, opacity);
}

function fillWithStopGradient(path: Path, gradient: Gradient, paintedShape: PaintedShape): DisplayItem {
  const box = getStopGradientBox(paintedShape);
  const followsOutline = paintedShape.shape.getNumber('FillGradientDir', 0) === OUTLINE_GRADIENT_DIRECTION;
  if (followsOutline && !isBoxOutline(paintedShape.outline.filledSubpaths, box)) {
    warnOfApproximation(paintedShape, 'gradient along the outline');
  }
  return fillWithGradient(path, gradient, box);
}

function isBoxOutline(subpaths: readonly Subpath[], { width, height, boxToPage }: OrientedBox): boolean {
  const segments = subpaths.flatMap(subpath => subpath.segments);
  const corners = getRectCorners({ x: 0, y: 0, width, height }).map(corner => transformPoint(boxToPage, corner));
  return (
    segments.length === corners.length &&
    corners.every(corner => segments.some(end => end.type === 'line' && getDistance(end, corner) < CORNER_TOLERANCE_PT))
  );
}

function getStopGradientBox({ shape, shapeToPage, outline, getGroupBox }: PaintedShape): OrientedBox {
  const rotatesWithShape = shape.getNumber('RotateGradientWithShape', 1) !== 0;
  const groupBox = shape.getBoolean('UseGroupGradient') ? getGroupBox?.(rotatesWithShape) : undefined;
  return (
    groupBox ?? getOrientedBox(outline.filledSubpaths, rotatesWithShape ? getOrientation(shapeToPage) : IDENTITY_MATRIX)
  );
}
