import { BLACK, WHITE } from '../../../graphics/color';
import { createSolidPaint, type DisplayItem, type Paint, type SolidPaint } from '../../../graphics/displayList';
import { IDENTITY_MATRIX } from '../../../graphics/matrix';
import type { Path } from '../../../graphics/path';
import { readCellPaint } from '../cellPaint';
import { getOrientedBox, type OrientedBox } from '../geometry/orientedBox';
import { joinSubpaths } from '../geometry/Subpath';
import type { PaintedShape } from '../PaintedShape';
import { fillWithCustomPattern } from '../patterns/customFill';
import { getOrientation } from '../shapeTransform';
import { findClassicGradient, findStopGradient } from './Gradient';
import type { HatchCache } from './HatchCache';
import { fillWithGradient } from './paintGradient';

export const NO_FILL = 0;
const SOLID_FILL = 1;

export function renderFill(paintedShape: PaintedShape, hatchCache: HatchCache): DisplayItem[] {
  const { shape, shapeToPage, outline, layerPaint, customPatterns } = paintedShape;
  if (outline.filledSubpaths.length === 0) return [];
  const fillPattern = shape.getNumber('FillPattern', SOLID_FILL);
  // A gradient with stops replaces every built-in pattern, including "no fill".
  const stopGradient = customPatterns.FillPattern ? undefined : findStopGradient(shape, 'FillGradient');
  if (fillPattern === NO_FILL && !stopGradient) return [];

  const path = joinSubpaths(outline.filledSubpaths);
  const layerFill = layerPaint && getLayerFill(layerPaint);
  if (stopGradient && !layerFill) return [fillWithGradient(path, stopGradient, getStopGradientBox(paintedShape))];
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

function getStopGradientBox({ shape, shapeToPage, outline, getGroupBox }: PaintedShape): OrientedBox {
  const rotatesWithShape = shape.getNumber('RotateGradientWithShape', 1) !== 0;
  const groupBox = shape.getBoolean('UseGroupGradient') ? getGroupBox?.(rotatesWithShape) : undefined;
  return (
    groupBox ?? getOrientedBox(outline.filledSubpaths, rotatesWithShape ? getOrientation(shapeToPage) : IDENTITY_MATRIX)
  );
}
