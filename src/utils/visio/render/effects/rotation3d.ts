import type { DisplayItem } from '../../../graphics/displayList';
import { getBoundingRect, getRectCenter, getRectCorners, type Point } from '../../../graphics/geometry';
import {
  createRotation,
  createScale,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
  type Matrix,
} from '../../../graphics/matrix';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import type { RenderContext } from '../RenderContext';
import { getOrientation, getShapeBox } from '../shapeTransform';
import { warnOmittedEffect } from './omittedEffects';

/** The top and the bottom of a line of text, in font sizes below its baseline. */
const LINE_BOX_OFFSETS = [-0.9, 0.3];

/** Returns the parallel projection, in page coordinates, of a flat shape that is rotated in 3-D around its center. */
export function findProjection(
  shape: ResolvedShape,
  shapeToPage: Matrix,
  textItems: readonly DisplayItem[],
  context: RenderContext,
): Matrix | undefined {
  // RotationXAngle turns the shape sideways, around the vertical axis, and RotationYAngle tilts it.
  const turnAngle = shape.getNumber('RotationXAngle', 0);
  const tiltAngle = shape.getNumber('RotationYAngle', 0);
  const rollAngle = shape.getNumber('RotationZAngle', 0);
  if (turnAngle !== 0 || tiltAngle !== 0) {
    if (shape.getBoolean('Perspective')) warnOmittedEffect('3-D perspective', shape, context);
    if (shape.getBoolean('BevelDepthSize')) warnOmittedEffect('3-D depth', shape, context);
    if (shape.getBoolean('BevelLightingType')) warnOmittedEffect('3-D lighting', shape, context);
  } else if (rollAngle === 0) {
    return undefined;
  }
  // Text that overflows the shape moves the center of the rotation.
  const localPoints = getRectCorners(getShapeBox(shape)).concat(
    listLineBoxPoints(textItems, invertMatrix(shapeToPage)),
  );
  const center = transformPoint(shapeToPage, getRectCenter(getBoundingRect(localPoints)));
  const foreshortening = {
    a: Math.cos(turnAngle),
    b: Math.sin(turnAngle) * Math.sin(tiltAngle),
    c: 0,
    d: Math.cos(tiltAngle),
    e: 0,
    f: 0,
  };
  // The axes follow the shape's angle, but not its flips.
  const flip = createScale(shape.getBoolean('FlipX') ? -1 : 1, shape.getBoolean('FlipY') ? -1 : 1);
  const axesToPage = multiplyMatrices({ ...getOrientation(shapeToPage), e: center.x, f: center.y }, flip);
  return [axesToPage, createRotation(-rollAngle), foreshortening, invertMatrix(axesToPage)].reduce(multiplyMatrices);
}

function listLineBoxPoints(items: readonly DisplayItem[], transform: Matrix): Point[] {
  return items.flatMap(item => {
    if (item.type === 'group')
      return listLineBoxPoints(item.items, item.transform ? multiplyMatrices(transform, item.transform) : transform);
    if (item.type !== 'glyphRun') return [];
    return item.glyphs.flatMap(({ x, y }) =>
      LINE_BOX_OFFSETS.map(offset => transformPoint(transform, { x, y: y + offset * item.fontSize })),
    );
  });
}
