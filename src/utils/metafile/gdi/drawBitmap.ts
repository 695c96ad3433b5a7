import { WHITE, type Color } from '../../graphics/color';
import type { Point, Rect } from '../../graphics/geometry';
import { createScale, multiplyMatrices } from '../../graphics/matrix';
import { createRectPath } from '../../graphics/path';
import { limitRowCount, type Dib } from '../../images/dib';
import { combineClips, NO_CLIP } from '../clip';
import { mapRect } from '../coordinates';
import type { BitmapOperation, MixMode } from '../Playback';
import type { DeviceContext } from './DeviceContext';
import { BLACK_BRUSH, WHITE_BRUSH } from './gdiObjects';

/** The members of the TernaryRasterOperation enumeration that drawings use ([MS-WMF] 2.1.1.31). */
const RASTER_OPERATIONS = {
  blackness: 0x000042,
  patternXor: 0x5a0049,
  sourceXor: 0x660046,
  sourceAnd: 0x8800c6,
  patternAnd: 0xa000c9,
  destination: 0xaa0029,
  patternWhereSourceIsBlack: 0xb8074a,
  sourceCopy: 0xcc0020,
  patternWhereSourceIsWhite: 0xe20746,
  sourceOr: 0xee0086,
  patternCopy: 0xf00021,
  patternOr: 0xfa0089,
  whiteness: 0xff0062,
  invertedSourceCopy: 0x330008,
  invertedSourceAnd: 0x220326,
  invertedSourceOr: 0xbb0226,
};

/** The upper byte of an operation code holds flags that do not affect the result. */
const RASTER_OPERATION_MASK = 0xffffff;

/** With this ColorUsage, a bitmap's color table holds indexes into the logical palette ([MS-WMF] 2.1.1.6). */
const PALETTE_COLOR_USAGE = 1;

type MixModesByOperation = Record<number, MixMode | undefined>;

const PATTERN_MIX_MODES: MixModesByOperation = {
  [RASTER_OPERATIONS.patternCopy]: 'copy',
  [RASTER_OPERATIONS.patternAnd]: 'and',
  [RASTER_OPERATIONS.patternOr]: 'or',
  [RASTER_OPERATIONS.patternXor]: 'xor',
};
const SOURCE_MIX_MODES: MixModesByOperation = {
  [RASTER_OPERATIONS.sourceCopy]: 'copy',
  [RASTER_OPERATIONS.sourceAnd]: 'and',
  [RASTER_OPERATIONS.sourceOr]: 'or',
  [RASTER_OPERATIONS.sourceXor]: 'xor',
};
const INVERTED_SOURCE_MIX_MODES: MixModesByOperation = {
  [RASTER_OPERATIONS.invertedSourceCopy]: 'copy',
  [RASTER_OPERATIONS.invertedSourceAnd]: 'and',
  [RASTER_OPERATIONS.invertedSourceOr]: 'or',
};

export interface BitmapSource {
  dib: Dib;
  /** In pixels from the top-left corner. */
  rect: Rect;
}

type BitmapStyle = Pick<BitmapOperation, 'mixMode' | 'opacity' | 'hasPremultipliedAlpha' | 'transparentColor'>;

export function checkColorUsage(device: DeviceContext, colorUsage: number): void {
  if (colorUsage === PALETTE_COLOR_USAGE) device.warnOfOmission('logical palette');
}

/** The DIB records measure `rect` from the first stored row, which is usually the bottom one. */
export function createDibSource(dib: Dib, rect: Rect): BitmapSource {
  return { dib, rect: dib.isTopDown ? rect : { ...rect, y: dib.height - rect.y - rect.height } };
}

export function drawBitmap(device: DeviceContext, target: Rect, { dib, rect }: BitmapSource, style: BitmapStyle): void {
  if (rect.width === 0 || rect.height === 0) return;
  const pixelsToOutput = multiplyMatrices(device.state.transform, mapRect(rect, target));
  const transform = multiplyMatrices(pixelsToOutput, createScale(dib.width, dib.height));
  const isCropped = Math.abs(rect.width) < dib.width || Math.abs(rect.height) < dib.height;
  const clip = combineClips(device.getClip(), isCropped ? device.createRectClip(target) : NO_CLIP);
  device.addOperation({ type: 'bitmap', dib, transform, clip, ...style });
}

/** Returns whether the operation is one that changing the colors of an indexed bitmap can express. */
function drawRecoloredBitmap(device: DeviceContext, target: Rect, source: BitmapSource, operation: number): boolean {
  const drawMapped = (mapColor: (color: Color) => Color, style: BitmapStyle): true => {
    drawBitmap(device, target, { ...source, dib: { ...source.dib, palette: source.dib.palette.map(mapColor) } }, style);
    return true;
  };
  if (source.dib.bitsPerPixel > 8) return false;
  const mixMode = INVERTED_SOURCE_MIX_MODES[operation];
  if (mixMode) return drawMapped(color => color ^ WHITE, { mixMode });

  const brushColor = device.state.brush.color;
  const paintsWhite = operation === RASTER_OPERATIONS.patternWhereSourceIsWhite;
  const isStencil = paintsWhite || operation === RASTER_OPERATIONS.patternWhereSourceIsBlack;
  if (brushColor === undefined || !isStencil) return false;
  const transparentColor = brushColor ^ 1;
  const getStencilColor = (color: Color): Color => ((color === WHITE) === paintsWhite ? brushColor : transparentColor);
  return drawMapped(getStencilColor, { mixMode: 'copy', transparentColor });
}

/** Combines the brush or `source` with the `target` rectangle, as GDI's BitBlt does. */
export function transferBits(device: DeviceContext, target: Rect, operationCode: number, source?: BitmapSource): void {
  const operation = operationCode & RASTER_OPERATION_MASK;
  if (operation === RASTER_OPERATIONS.destination) return;
  const path = createRectPath(target);
  const patternMixMode = PATTERN_MIX_MODES[operation];
  const sourceMixMode = SOURCE_MIX_MODES[operation];

  if (operation === RASTER_OPERATIONS.blackness) device.fillWithBrush(path, BLACK_BRUSH);
  else if (operation === RASTER_OPERATIONS.whiteness) device.fillWithBrush(path, WHITE_BRUSH);
  else if (patternMixMode) device.fillWithBrush(path, device.state.brush, patternMixMode);
  else if (source && sourceMixMode) drawBitmap(device, target, source, { mixMode: sourceMixMode });
  else if (!source || !drawRecoloredBitmap(device, target, source, operation)) {
    device.warnOfOmission(`raster operation 0x${operation.toString(16)}`);
  }
}

/** Draws the rows of a bitmap that one SetDIBitsToDevice record holds. `rect` counts rows from the bottom. */
export function drawScanLines(
  device: DeviceContext,
  origin: Point,
  { dib, rect, startRowIndex, rowCount }: BitmapSource & { startRowIndex: number; rowCount: number },
): void {
  const source = createDibSource(limitRowCount(dib, rowCount), { ...rect, y: rect.y - startRowIndex });
  drawBitmap(device, { ...rect, ...origin }, source, { mixMode: 'copy' });
}
