import { enforceLimit } from '../../limits';
import type { ForeignData, Shape, ShapeType, TextToken } from '../model/shapeSheet';
import { SheetChain } from './SheetChain';
import type { StyleResolver } from './StyleResolver';

/** A shape with everything that it inherits from its master, apart from the theme. */
export interface ShapeChain {
  id: number;
  name?: string;
  masterName?: string;
  type: ShapeType;
  text: readonly TextToken[];
  hasStaleFieldText: boolean;
  foreignData?: ForeignData;
  sheetChain: SheetChain;
  children: readonly ShapeChain[];
  /** True when `children` are the master's own subshapes, whose ids are not ids of the page. */
  hasMasterChildren: boolean;
  /** Counts this shape and all its descendants. */
  shapeCount: number;
  /** 1 for a shape without subshapes. */
  nestingDepth: number;
}

export interface LinkedMaster {
  name?: string;
  topLevelShapes: readonly ShapeChain[];
  shapesById: ReadonlyMap<number, ShapeChain>;
}

export interface LinkContext {
  styleResolver: StyleResolver;
  mastersById: ReadonlyMap<number, LinkedMaster>;
}

/** Links `shape` and its subshapes to their master shapes ([MS-VSDX] 2.2.5.4.1). */
export function linkShape(shape: Shape, context: LinkContext, ancestorMaster?: LinkedMaster): ShapeChain {
  const ownMaster = shape.masterId === undefined ? undefined : context.mastersById.get(shape.masterId);
  const master = shape.masterId === undefined ? ancestorMaster : ownMaster;
  const masterShape = findMasterShape(shape, master);
  const masterChildren = masterShape?.children ?? ownMaster?.topLevelShapes ?? [];
  const hasMasterChildren = shape.children.length === 0;
  const children = hasMasterChildren
    ? masterChildren
    : shape.children.filter(child => !child.isDeleted).map(child => linkShape(child, context, master));
  const nestingDepth = 1 + children.reduce((depth, child) => Math.max(depth, child.nestingDepth), 0);
  enforceLimit('nestingDepth', nestingDepth);
  return {
    id: shape.id,
    name: shape.name,
    masterName: ownMaster?.name,
    type: shape.type ?? masterShape?.type ?? (children.length > 0 ? 'Group' : 'Shape'),
    text: shape.text ?? masterShape?.text ?? [],
    hasStaleFieldText: shape.text === undefined && shape.sections.some(section => section.name === 'Field'),
    foreignData: shape.foreignData ?? masterShape?.foreignData,
    sheetChain: new SheetChain(shape, masterShape?.sheetChain, context.styleResolver),
    children,
    hasMasterChildren,
    shapeCount: 1 + countShapes(children),
    nestingDepth,
  };
}

export function countShapes(shapes: readonly ShapeChain[]): number {
  let shapeCount = 0;
  for (const shape of shapes) shapeCount += shape.shapeCount;
  return shapeCount;
}

function findMasterShape(shape: Shape, master: LinkedMaster | undefined): ShapeChain | undefined {
  if (shape.masterShapeId !== undefined) return master?.shapesById.get(shape.masterShapeId);
  // The top-level shapes of a master that has several become subshapes of the instance instead.
  return shape.masterId !== undefined && master?.topLevelShapes.length === 1 ? master.topLevelShapes[0] : undefined;
}
