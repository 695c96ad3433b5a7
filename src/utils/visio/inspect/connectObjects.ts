import type { Connection } from '../model/VisioDocument';
import type { PageObject } from './PageIndex';

/** Fills in the `neighbors` of `objects`. */
export function connectObjects(objects: readonly PageObject[], connections: readonly Connection[]): void {
  const connectedPairs = new Set<string>();

  function addNeighbor(object: PageObject, neighbor: PageObject, connectorText?: string): void {
    const pair = `${object.id} ${neighbor.id}`;
    if (object === neighbor || connectedPairs.has(pair)) return;
    connectedPairs.add(pair);
    object.neighbors.push({ objectId: neighbor.id, connectorText });
  }

  groupTargetsBySource(objects, connections).forEach(({ begin, end, others }, source) => {
    for (const target of [begin, end, ...others]) {
      if (!target) continue;
      addNeighbor(source, target);
      // A shape can also be glued straight to another, as a door is to its wall.
      if (!source.isLine || others.has(target)) addNeighbor(target, source);
    }
    if (source.isLine && begin && end) {
      addNeighbor(begin, end, source.text || undefined);
      addNeighbor(end, begin, source.text || undefined);
    }
  });
}

interface GlueTargets {
  begin?: PageObject;
  end?: PageObject;
  others: Set<PageObject>;
}

function groupTargetsBySource(
  objects: readonly PageObject[],
  connections: readonly Connection[],
): Map<PageObject, GlueTargets> {
  const objectsByShapeId = new Map(objects.flatMap(object => object.shapeIds.map(id => [id, object] as const)));
  const targetsBySource = new Map<PageObject, GlueTargets>();
  for (const { fromShapeId, fromCellName, toShapeId } of connections) {
    const source = objectsByShapeId.get(fromShapeId);
    const target = objectsByShapeId.get(toShapeId);
    if (!source || !target) continue;
    const targets = targetsBySource.get(source) ?? { others: new Set() };
    targetsBySource.set(source, targets);
    if (fromCellName.startsWith('Begin') && !targets.begin) targets.begin = target;
    else if (fromCellName.startsWith('End') && !targets.end) targets.end = target;
    else targets.others.add(target);
  }
  return targetsBySource;
}
