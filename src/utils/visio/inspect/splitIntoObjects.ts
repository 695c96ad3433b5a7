import { flattenShape, type InspectedShape } from './InspectedShape';

/** The shapes that a user sees as one object. The first contains the others. */
export type ObjectShapes = InspectedShape[];

/** A picture with a title and a subtitle is one object. A group with more labels is an arrangement of objects. */
const MAX_LABELS_PER_PLAIN_GROUP = 2;

/** Returns the objects in `root`, back to front. Plain drawing, with nothing to find or show, belongs to none. */
export function splitIntoObjects(root: InspectedShape): ObjectShapes[] {
  if (root.shape.masterName !== undefined) return splitInstance(root);
  const shapes = flattenShape(root);
  if (!shapes.some(hasContent)) return [];
  const labelCount = shapes.filter(({ text, isDataGraphic }) => text !== '' && !isDataGraphic).length;
  if (labelCount <= MAX_LABELS_PER_PLAIN_GROUP && !shapes.slice(1).some(hasDetails)) return [shapes];

  const memberObjects = root.children.filter(child => !child.isDataGraphic).flatMap(splitIntoObjects);
  return hasContent(root) ? [[root], ...memberObjects] : memberObjects;
}

/** An instance of a master is one object, apart from members that users open or hide separately. */
function splitInstance(instance: InspectedShape): ObjectShapes[] {
  const instanceShapes = [instance];
  const objects = [instanceShapes];

  function addMember(member: InspectedShape): void {
    if (isSeparateMember(member, instance)) {
      objects.push(...splitInstance(member));
    } else {
      instanceShapes.push(member);
      member.children.forEach(addMember);
    }
  }

  instance.children.forEach(addMember);
  return objects;
}

function isSeparateMember(member: InspectedShape, instance: InspectedShape): boolean {
  if (member.isDataGraphic) return false;
  if (member.links.length > 0) return true;
  // The members of a master often repeat its data.
  if (member.data.length > 0 && (instance.data.length === 0 || member.shape.masterName !== undefined)) return true;
  const { layers } = member.placement;
  return member.text !== '' && layers.length > 0 && !layers.some(layer => instance.placement.layers.includes(layer));
}

function hasDetails({ data, links, isReferenced }: InspectedShape): boolean {
  return data.length > 0 || links.length > 0 || isReferenced;
}

function hasContent(inspectedShape: InspectedShape): boolean {
  return inspectedShape.text !== '' || inspectedShape.shape.masterName !== undefined || hasDetails(inspectedShape);
}
