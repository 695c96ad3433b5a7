import { DEFAULT_MITER_LIMIT, getPaintedBounds, UNIT_SQUARE } from '../graphics/displayBounds';
import type { Paint, PathItem, Stroke } from '../graphics/displayList';
import { formatNumber } from '../graphics/formatNumber';
import { getDeterminant, invertMatrix, multiplyMatrices, transformRect } from '../graphics/matrix';
import type { ContentStream, PaintTarget } from './ContentStream';
import type { GradientPaint } from './createShading';
import { toPdfRect } from './pdfObjects';

const RGB_OPERATORS = { fill: ' rg', stroke: ' RG' };
const GRAY_OPERATORS = { fill: ' g', stroke: ' G' };
const LINE_CAP_CODES = { butt: 0, round: 1, square: 2 };
const LINE_JOIN_CODES = { miter: 0, round: 1, bevel: 2 };
/** Smaller lengths round to 0, which PDF forbids for a tile and for all of a dash pattern. */
const MIN_LENGTH = 0.001;

function isGradient(paint: Paint): paint is GradientPaint {
  return paint.type === 'linearGradient' || paint.type === 'radialGradient';
}

function isTranslucentGradient(paint: Paint): paint is GradientPaint {
  return isGradient(paint) && paint.stops.some(stop => stop.opacity < 1);
}

/** SVG paints nothing with such a paint, and PDF cannot express it. */
function isDegenerate(paint: Paint): boolean {
  if (paint.type === 'solid') return false;
  if (getDeterminant(paint.transform) === 0) return true;
  return isGradient(paint) ? paint.stops.length === 0 : Math.min(paint.tile.width, paint.tile.height) < MIN_LENGTH;
}

export function setPaint(stream: ContentStream, target: PaintTarget, paint: Paint): void {
  const { resourcePool } = stream;
  if (paint.type === 'solid') {
    const operator = (resourcePool.isGrayscale ? GRAY_OPERATORS : RGB_OPERATORS)[target];
    stream.setParameter(target, resourcePool.getColorOperands(paint.color) + operator);
    stream.setOpacity(target, paint.opacity);
    return;
  }
  const transform = multiplyMatrices(stream.transform, paint.transform);
  const patternRef = isGradient(paint)
    ? resourcePool.getShadingPattern(paint, transform)
    : resourcePool.getTilingPattern(paint.tile, transform);
  const name = stream.addResource('Pattern', patternRef);
  stream.setParameter(target, target === 'fill' ? `/Pattern cs ${name} scn` : `/Pattern CS ${name} SCN`);
  stream.setOpacity(target, 1);
}

export function setStroke(stream: ContentStream, stroke: Stroke): void {
  const { paint, width, cap, join, miterLimit = DEFAULT_MITER_LIMIT, dashLengths } = stroke;
  const dashArray = dashLengths?.some(length => length >= MIN_LENGTH) ? dashLengths.map(formatNumber).join(' ') : '';
  setPaint(stream, 'stroke', paint);
  stream.setParameter(
    'lineStyle',
    `${formatNumber(width)} w ${LINE_CAP_CODES[cap]} J ${LINE_JOIN_CODES[join]} j ` +
      `${formatNumber(miterLimit)} M [${dashArray}] 0 d`,
  );
}

/** Returns how far `item` reaches in the gradient's coordinates, as a whole number, so that paths can share a mask. */
function getGradientRadius(paint: GradientPaint, item: PathItem): number {
  const bounds = transformRect(invertMatrix(paint.transform), getPaintedBounds([item]) ?? UNIT_SQUARE);
  return Math.ceil(Math.max(...toPdfRect(bounds).map(Math.abs)));
}

/** Paints the shading through a clip, which unlike a pattern needs no object per path. */
function fillWithGradient(stream: ContentStream, item: PathItem, paint: GradientPaint): void {
  stream.setOpacity('fill', 1);
  stream.saveState();
  stream.clipToPath(item.path, item.fillRule);
  stream.concatTransform(paint.transform);
  const { resourcePool } = stream;
  if (isTranslucentGradient(paint)) {
    // Some readers paint a shading as overlapping bands, so the mask must apply to a group and not to each band.
    const radius = getGradientRadius(paint, item);
    stream.setGraphicsState(resourcePool.getGradientMask(paint, radius));
    stream.drawXObject(resourcePool.getShadingGroup(paint, radius));
  } else {
    stream.write(`${stream.addResource('Shading', resourcePool.getShading(paint))} sh`);
  }
  stream.restoreState();
}

function fillPath(stream: ContentStream, item: PathItem, paint: Paint): void {
  if (isGradient(paint)) {
    fillWithGradient(stream, item, paint);
    return;
  }
  setPaint(stream, 'fill', paint);
  stream.appendPath(item.path);
  stream.write(item.fillRule === 'evenodd' ? 'f*' : 'f');
}

function strokePath(stream: ContentStream, item: PathItem, stroke: Stroke): void {
  const { paint } = stroke;
  const needsMask = isTranslucentGradient(paint);
  if (needsMask) {
    stream.saveState();
    stream.concatTransform(paint.transform);
    stream.setGraphicsState(stream.resourcePool.getGradientMask(paint, getGradientRadius(paint, item)));
    stream.concatTransform(invertMatrix(paint.transform));
  }
  setStroke(stream, stroke);
  stream.appendPath(item.path);
  stream.write('S');
  if (needsMask) stream.restoreState();
}

export function drawPath(stream: ContentStream, item: PathItem): void {
  const { path, fill } = item;
  if (path.length === 0) return;
  // Width 0 is invisible in SVG, and would be the thinnest visible line in PDF.
  const stroke = item.stroke?.width === 0 ? undefined : item.stroke;

  // The combined operator writes the path once. It would erase the fill under a translucent stroke.
  if (fill?.type === 'solid' && stroke?.paint.type === 'solid' && stroke.paint.opacity === 1) {
    setPaint(stream, 'fill', fill);
    setStroke(stream, stroke);
    stream.appendPath(path);
    stream.write(item.fillRule === 'evenodd' ? 'B*' : 'B');
    return;
  }
  if (fill && !isDegenerate(fill)) fillPath(stream, item, fill);
  if (stroke && !isDegenerate(stroke.paint)) strokePath(stream, item, stroke);
}
