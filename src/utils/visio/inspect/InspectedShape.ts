import type { LimitCounter } from '../../limits';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { CHARACTERS_PER_ROW } from '../inheritance/ContentSize';
import type { ResolvedShape } from '../inheritance/ResolvedShape';
import type { Page } from '../model/VisioDocument';
import type { Layer } from '../render/layers';
import { DISPLAY_MODES, isShapeOmitted, placeShape, type Placement } from '../render/placement';
import type { RenderContext } from '../render/RenderContext';
import { getShapeText } from '../render/text/shapeText';
import type { ShapeDataRow, ShapeLink } from './PageIndex';
import { readShapeData } from './shapeData';
import { readShapeLinks } from './shapeLinks';

/** A shape with everything that a user can look up about it. */
export interface InspectedShape {
  shape: ResolvedShape;
  placement: Placement;
  /** Empty when the shape shows no text. */
  text: string;
  data: ShapeDataRow[];
  links: ShapeLink[];
  /** A connection or a comment refers to the shape. */
  isReferenced: boolean;
  /** Part of a callout that Visio adds to a shape to display its data. */
  isDataGraphic: boolean;
  children: InspectedShape[];
}

export interface InspectionContext {
  pageInfo: RenderContext['page'];
  foregroundPages: readonly Page[];
  layers: readonly Layer[];
  referencedShapeIds: ReadonlySet<number | undefined>;
  elementCounter: LimitCounter;
  timeSlicer: TimeSlicer;
}

export async function inspectShapes(
  shapes: readonly ResolvedShape[],
  parent: Pick<InspectedShape, 'placement' | 'isDataGraphic'>,
  context: InspectionContext,
): Promise<InspectedShape[]> {
  const inspectedShapes: InspectedShape[] = [];
  for (const shape of shapes) {
    if (context.timeSlicer.isSliceExpired()) await context.timeSlicer.startNextSlice();
    if (isShapeOmitted(shape, 'screen')) continue;
    const isDataGraphic = parent.isDataGraphic || isDataGraphicCallout(shape);
    const inspectedShape: InspectedShape = {
      shape,
      placement: placeShape(shape, parent.placement, context.layers),
      text: isTextShown(shape) ? getShapeText(shape, context.pageInfo).trim() : '',
      data: isDataGraphic ? [] : readShapeData(shape, context.pageInfo.drawingUnit),
      links: readShapeLinks(shape, context.foregroundPages),
      isReferenced: context.referencedShapeIds.has(shape.id),
      isDataGraphic,
      children: [],
    };
    context.elementCounter.add(Math.floor(countIndexedCharacters(inspectedShape) / CHARACTERS_PER_ROW));
    if (shape.children.length > 0)
      inspectedShape.children = await inspectShapes(shape.children, inspectedShape, context);
    inspectedShapes.push(inspectedShape);
  }
  return inspectedShapes;
}

/** Returns `root` and all its descendants, each group before its members. */
export function flattenShape(root: InspectedShape, shapes: InspectedShape[] = []): InspectedShape[] {
  shapes.push(root);
  for (const child of root.children) flattenShape(child, shapes);
  return shapes;
}

/** Names and formatted values are copied into the index for each instance of a master. */
function countIndexedCharacters({ shape, text, data, links }: InspectedShape): number {
  let characterCount = text.length;
  for (const name of [shape.name, shape.masterName, shape.masterUniversalName]) characterCount += name?.length ?? 0;
  for (const { label, value } of data) characterCount += label.length + value.length;
  for (const { label } of links) characterCount += label.length;
  return characterCount;
}

function isTextShown(shape: ResolvedShape): boolean {
  if (shape.text.length === 0 || shape.getBoolean('HideText')) return false;
  return (
    shape.type !== 'Group' || shape.getNumber('DisplayMode', DISPLAY_MODES.inFrontOfMembers) !== DISPLAY_MODES.hidden
  );
}

function isDataGraphicCallout(shape: ResolvedShape): boolean {
  return shape.masterName !== undefined && shape.getRows('User').some(row => row.name === 'visDGCalloutItem');
}
