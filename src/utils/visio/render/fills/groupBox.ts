import { IDENTITY_MATRIX, type Matrix } from '../../../graphics/matrix';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import { getOrientedBox, type OrientedBox } from '../geometry/orientedBox';
import { getShapeOutline } from '../geometry/shapeOutline';
import type { Subpath } from '../geometry/Subpath';
import { getOrientation, getShapeToPage } from '../shapeTransform';

/** Returns the bounds of all members of a group, aligned with that group or with the page. */
export type GroupBoxProvider = (isAlignedWithGroup: boolean) => OrientedBox;

/** The bounds are computed when the first member with `UseGroupGradient` asks for them. */
export function createGroupBoxProvider(group: ResolvedShape, groupToPage: Matrix): GroupBoxProvider {
  let alignedBox: OrientedBox | undefined;
  let uprightBox: OrientedBox | undefined;
  return isAlignedWithGroup =>
    isAlignedWithGroup
      ? (alignedBox ??= getOrientedBox(collectSubpaths(group, groupToPage), getOrientation(groupToPage)))
      : (uprightBox ??= getOrientedBox(collectSubpaths(group, groupToPage), IDENTITY_MATRIX));
}

function collectSubpaths(shape: ResolvedShape, shapeToPage: Matrix): Subpath[] {
  const ownSubpaths = getShapeOutline(shape, shapeToPage).sections.flatMap(section => section.subpaths);
  return ownSubpaths.concat(
    shape.children.flatMap(child => collectSubpaths(child, getShapeToPage(child, shapeToPage))),
  );
}
