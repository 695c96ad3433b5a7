import { enforceLimit } from '../../limits';
import type { ForeignData, Shape, ShapeType, TextToken } from '../model/shapeSheet';
import { measureShape, measureSheet, type ContentSize, type SheetSize } from './ContentSize';
import { SheetChain } from './SheetChain';
import type { StyleResolver } from './StyleResolver';

/** A shape with everything that it inherits from its master, apart from the theme. */
export interface ShapeChain {
  id: number;
  name?: string;
  masterName?: string;
  masterUniversalName?: string;
  type: ShapeType;
  text: readonly TextToken[];
  hasStaleFieldText: boolean;
  foreignData?: ForeignData;
  sheetChain: SheetChain;
  children: readonly ShapeChain[];
  /** True for a subshape that exists only in the master, and so has no id on the page. */
  isInherited: boolean;
  sheetSize: SheetSize;
  contentSize: ContentSize;
}

export interface LinkedMaster {
  name?: string;
  universalName?: string;
  topLevelShapes: readonly ShapeChain[];
  shapesById: ReadonlyMap<number, ShapeChain>;
}

export interface LinkContext {
  styleResolver: StyleResolver;
  mastersById: ReadonlyMap<number, LinkedMaster>;
  /** The subshapes that have been linked so far. */
  subshapeCount: number;
}

interface Instance {
  master: LinkedMaster;
  /** A subshape that was moved to another group, or deleted there, is listed under that group. */
  listedMasterShapeIds: ReadonlySet<number>;
}

/** Links `shape` and its subshapes to their master shapes ([MS-VSDX] 2.2.5.4.1). */
export function linkShape(shape: Shape, context: LinkContext, ancestorInstance?: Instance): ShapeChain {
  const ownMaster = shape.masterId === undefined ? undefined : context.mastersById.get(shape.masterId);
  const ownInstance = ownMaster && { master: ownMaster, listedMasterShapeIds: collectMasterShapeIds(shape, new Set()) };
  const instance = shape.masterId === undefined ? ancestorInstance : ownInstance;
  const masterShape = findMasterShape(shape, instance?.master);
  const masterChildren = masterShape?.children ?? ownMaster?.topLevelShapes ?? [];
  const listedChildren = shape.children
    .filter(child => !child.isDeleted)
    .map(child => linkShape(child, context, instance));
  const inheritsChildren = instance && masterChildren.length > 0 && !shape.listsAllChildren;
  const children = inheritsChildren
    ? addInheritedChildren(shape, listedChildren, masterChildren, instance)
    : listedChildren;
  context.subshapeCount += children.length;
  enforceLimit('instancedShapesPerPage', context.subshapeCount);

  const text = shape.text ?? masterShape?.text ?? [];
  const sheetSize = measureSheet(shape, masterShape?.sheetSize);
  const contentSize = measureShape(sheetSize, text, children);
  enforceLimit('nestingDepth', contentSize.nestingDepth);

  return {
    id: shape.id,
    name: shape.name,
    masterName: ownMaster?.name,
    masterUniversalName: ownMaster?.universalName,
    type: shape.type ?? masterShape?.type ?? (children.length > 0 ? 'Group' : 'Shape'),
    text,
    hasStaleFieldText: shape.text === undefined && shape.sections.some(section => section.name === 'Field'),
    foreignData: shape.foreignData ?? masterShape?.foreignData,
    sheetChain: new SheetChain(shape, masterShape?.sheetChain, context.styleResolver),
    children,
    isInherited: false,
    sheetSize,
    contentSize,
  };
}

/** Each subshape of the master that the instance neither lists nor deletes follows its predecessor in the z-order. */
function addInheritedChildren(
  shape: Shape,
  listedChildren: readonly ShapeChain[],
  masterChildren: readonly ShapeChain[],
  { listedMasterShapeIds }: Instance,
): readonly ShapeChain[] {
  if (masterChildren.every(({ id }) => listedMasterShapeIds.has(id))) return listedChildren;

  const successorsByMasterShapeId = new Map(shape.children.map(child => [child.masterShapeId, [] as ShapeChain[]]));
  const children: ShapeChain[] = [];
  let successors = children;
  for (const masterChild of masterChildren) {
    const listedChildSuccessors = successorsByMasterShapeId.get(masterChild.id);
    if (listedChildSuccessors) successors = listedChildSuccessors;
    else if (!listedMasterShapeIds.has(masterChild.id)) successors.push({ ...masterChild, isInherited: true });
  }
  let listedIndex = 0;
  for (const { isDeleted, masterShapeId } of shape.children) {
    if (!isDeleted) children.push(listedChildren[listedIndex++]);
    for (const successor of successorsByMasterShapeId.get(masterShapeId)?.splice(0) ?? []) children.push(successor);
  }
  return children;
}

function collectMasterShapeIds(shape: Shape, masterShapeIds: Set<number>): Set<number> {
  for (const child of shape.children) {
    const isOtherInstance = child.masterId !== undefined && child.masterShapeId === undefined;
    if (isOtherInstance) continue;
    if (child.masterShapeId !== undefined) masterShapeIds.add(child.masterShapeId);
    collectMasterShapeIds(child, masterShapeIds);
  }
  return masterShapeIds;
}

function findMasterShape(shape: Shape, master: LinkedMaster | undefined): ShapeChain | undefined {
  if (shape.masterShapeId !== undefined) return master?.shapesById.get(shape.masterShapeId);
  // The top-level shapes of a master that has several become subshapes of the instance instead.
  return shape.masterId !== undefined && master?.topLevelShapes.length === 1 ? master.topLevelShapes[0] : undefined;
}
