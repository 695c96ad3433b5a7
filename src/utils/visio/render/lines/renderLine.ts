import { BLACK } from '../../../graphics/color';
import type { DisplayItem, Paint, Stroke } from '../../../graphics/displayList';
import { clamp } from '../../../graphics/geometry';
import { POINTS_PER_INCH } from '../../../graphics/units';
import { readCellPaint } from '../cellPaint';
import { findStopGradient } from '../fills/Gradient';
import { createGradientPaint } from '../fills/paintGradient';
import { getOrientedBox } from '../geometry/orientedBox';
import { warnOfApproximation, type PaintedShape } from '../PaintedShape';
import { strokeWithCustomPattern } from '../patterns/customLine';
import { getOrientation } from '../shapeTransform';
import { attachLineEnds } from './attachLineEnds';
import { strokeSubpaths } from './compoundLines';
import { findDashLengths } from './dashPatterns';

const NO_LINE = 0;
const SOLID_LINE = 1;
const LINE_CAPS = ['round', 'butt', 'square'] as const;
const DEFAULT_LINE_WEIGHT_IN = 0.01;
/** The width of a line of weight 0, which Visio draws as thin as the device allows. */
const HAIRLINE_WIDTH_PT = 0.14;
const MAX_LINE_WIDTH_PT = 10_000;
const MITER_LIMIT = 2;

export function renderLine(paintedShape: PaintedShape): DisplayItem[] {
  const { shape, outline, customPatterns } = paintedShape;
  const stroke = outline.strokedSubpaths.length > 0 ? findStroke(paintedShape) : undefined;
  if (!stroke) return [];
  const { subpaths, lineEndItems } = attachLineEnds(paintedShape, stroke);
  const pattern = customPatterns.LinePattern;
  const patternItems = pattern && strokeWithCustomPattern(subpaths, pattern, stroke, paintedShape.shapeToPage);
  if (pattern && !patternItems) warnOfApproximation(paintedShape, 'dense line pattern');
  const lineItems: DisplayItem[] = patternItems ?? strokeSubpaths(subpaths, stroke, shape.getNumber('CompoundType', 0));
  return lineItems.concat(lineEndItems);
}

function findStroke(paintedShape: PaintedShape): Stroke | undefined {
  const { shape } = paintedShape;
  const linePattern = shape.getNumber('LinePattern', SOLID_LINE);
  if (linePattern === NO_LINE) return undefined;
  const sketchWeight = shape.getBoolean('SketchEnabled') ? shape.getNumber('SketchLineWeight', 0) : 0;
  const weight = (shape.getNumber('LineWeight', DEFAULT_LINE_WEIGHT_IN) + sketchWeight) * POINTS_PER_INCH;
  const width = clamp(weight, HAIRLINE_WIDTH_PT, MAX_LINE_WIDTH_PT);
  const paint = paintedShape.layerPaint ?? getLinePaint(paintedShape, width);
  if (paint.type === 'solid' && paint.opacity === 0) return undefined;
  const cap = LINE_CAPS[shape.getNumber('LineCap', 0)] ?? 'round';
  const dashLengths = findDashLengths(linePattern, width, cap);
  if (cap === 'round') return { paint, width, cap, join: 'round', dashLengths };
  return { paint, width, cap, join: 'miter', miterLimit: MITER_LIMIT, dashLengths };
}

function getLinePaint(paintedShape: PaintedShape, lineWidth: number): Paint {
  const { shape, shapeToPage, outline } = paintedShape;
  const gradient = findStopGradient(shape, 'LineGradient');
  if (!gradient) return readCellPaint(shape, 'LineColor', BLACK);
  if (gradient.type === 'rectangular') warnOfApproximation(paintedShape, 'rectangular line gradient');
  return createGradientPaint(
    gradient,
    getOrientedBox(outline.strokedSubpaths, getOrientation(shapeToPage), lineWidth / 2),
  );
}
