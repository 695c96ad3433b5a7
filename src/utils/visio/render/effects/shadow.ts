import { BLACK } from '../../../graphics/color';
import { getControlPointBounds, getPaintedBounds } from '../../../graphics/displayBounds';
import { createSolidPaint, type DisplayItem } from '../../../graphics/displayList';
import { clamp, getRectCenter, inflateRect } from '../../../graphics/geometry';
import { createTranslation, multiplyMatrices, type Matrix } from '../../../graphics/matrix';
import { createRectPath } from '../../../graphics/path';
import { POINTS_PER_INCH } from '../../../graphics/units';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import { readCellPaint } from '../cellPaint';
import type { DrawingContext } from '../DrawingContext';
import { NO_FILL } from '../fills/renderFill';
import { warnOmittedEffect } from './omittedEffects';
import type { ShapeItems } from './ShapeItems';
import { createSilhouette, type SilhouetteStyle } from './silhouette';

const SHADOW_TYPES = { pageDefault: 0, simple: 1, oblique: 2, inner: 3 };
/** The page's `ShdwType` has no value for "page default", so it counts from "simple". */
const PAGE_OBLIQUE_TYPE = 1;
const SHOW_MODES = { ownGeometry: 0, topLevelOnly: 1, always: 2 };
const MAX_SCALE_FACTOR = 2;
const DEVIATION_PER_BLUR_SIZE = 1 / 3;

export function renderShadow(
  shape: ResolvedShape,
  shapeItems: ShapeItems,
  isTopLevel: boolean,
  context: DrawingContext,
): DisplayItem[] {
  if (!shape.getBoolean('ShdwPattern')) return [];
  const castingItems = selectCastingItems(shape, shapeItems, isTopLevel);
  const paint = readCellPaint(shape, 'ShdwForegnd', BLACK);
  if (castingItems.length === 0 || paint.opacity === 0) return [];
  const shadowType = shape.getNumber('ShapeShdwType', SHADOW_TYPES.pageDefault);
  const transform = findShadowTransform(shape, shadowType, castingItems, context);
  if (!transform) return [];
  const blurSize = shadowType === SHADOW_TYPES.pageDefault ? 0 : shape.getNumber('ShapeShdwBlur', 0) * POINTS_PER_INCH;
  const style: SilhouetteStyle = {
    paint,
    blurDeviation: blurSize * DEVIATION_PER_BLUR_SIZE,
    spread: 0,
    onOmittedImage: () => warnOmittedEffect('shadow of a transparent picture', shape, context),
  };
  if (shadowType === SHADOW_TYPES.inner) return renderInnerShadow(shapeItems.graphics[0], transform, style);
  return [{ type: 'group', items: createSilhouette(castingItems, style), transform }];
}

/** An inner shadow is drawn over the shape, and every other one behind it. */
export function hasInnerShadow(shape: ResolvedShape): boolean {
  return shape.getNumber('ShapeShdwType', SHADOW_TYPES.pageDefault) === SHADOW_TYPES.inner;
}

/** The surroundings of the fill cast the shadow, and it shows only on the fill. */
function renderInnerShadow(
  fillItem: DisplayItem | undefined,
  transform: Matrix,
  style: SilhouetteStyle,
): DisplayItem[] {
  const path = fillItem?.type === 'path' && fillItem.fill ? fillItem.path : undefined;
  const bounds = path && getControlPointBounds(path);
  if (!path || !bounds) return [];
  const margin = Math.hypot(transform.e, transform.f) + 2 * style.blurDeviation;
  const surroundings = [...createRectPath(inflateRect(bounds, margin)), ...path];
  const items = createSilhouette(
    [{ type: 'path', path: surroundings, fill: createSolidPaint(BLACK), fillRule: 'evenodd' }],
    style,
  );
  return [{ type: 'group', items: [{ type: 'group', items, transform }], clip: { path, fillRule: 'evenodd' } }];
}

function selectCastingItems(
  shape: ResolvedShape,
  { graphics, text, members }: ShapeItems,
  isTopLevel: boolean,
): DisplayItem[] {
  const showMode = shape.getNumber('ShapeShdwShow', SHOW_MODES.ownGeometry);
  if (showMode === SHOW_MODES.topLevelOnly && !isTopLevel) return [];
  if (showMode !== SHOW_MODES.ownGeometry && members.length > 0) return [...graphics, ...text, ...members];
  return shape.getNumber('FillPattern', 1) === NO_FILL ? [...graphics, ...text] : graphics;
}

/** A "page default" shadow takes its geometry from the page sheet ([MS-VSDX] 2.2.7.3.1.2). */
function findShadowTransform(
  shape: ResolvedShape,
  shadowType: number,
  castingItems: readonly DisplayItem[],
  { pageSheet }: DrawingContext,
): Matrix | undefined {
  const usesPageDefault = shadowType === SHADOW_TYPES.pageDefault;
  const getSetting = (cellName: string, defaultValue: number): number =>
    usesPageDefault ? pageSheet.getNumber(cellName, defaultValue) : shape.getNumber(`Shape${cellName}`, defaultValue);
  const offsetX = getSetting('ShdwOffsetX', 0) * POINTS_PER_INCH;
  const offsetY = -getSetting('ShdwOffsetY', 0) * POINTS_PER_INCH;
  if (shadowType === SHADOW_TYPES.inner) return createTranslation(offsetX, offsetY);
  const storedScale = clamp(getSetting('ShdwScaleFactor', 1), 0, MAX_SCALE_FACTOR);
  // A page that omits the cell inherits a meaningless 0 from the root style.
  const scale = usesPageDefault && storedScale === 0 ? 1 : storedScale;
  if (scale === 0) return undefined;
  const isOblique = usesPageDefault
    ? getSetting('ShdwType', 0) === PAGE_OBLIQUE_TYPE
    : shadowType === SHADOW_TYPES.oblique;
  if (!isOblique && scale === 1) return createTranslation(offsetX, offsetY);

  const bounds = getPaintedBounds(castingItems);
  if (!bounds) return undefined;
  // A simple shadow is scaled around the center. An oblique one leans on the bottom edge.
  const origin = isOblique ? { x: bounds.x, y: bounds.y + bounds.height } : getRectCenter(bounds);
  const angle = isOblique ? getSetting('ShdwObliqueAngle', 0) : 0;
  const distortion = { a: isOblique ? 1 : scale, b: 0, c: -scale * Math.sin(angle), d: scale * Math.cos(angle) };
  return multiplyMatrices(
    { ...distortion, e: origin.x + offsetX, f: origin.y + offsetY },
    createTranslation(-origin.x, -origin.y),
  );
}
