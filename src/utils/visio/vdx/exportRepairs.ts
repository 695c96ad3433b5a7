// Repairs for what programs other than Visio omit or misstate in a .vdx.

import type { Shape } from '../model/shapeSheet';
import type { Connection, Page } from '../model/VisioDocument';

const GLUE_TRIGGER_PATTERN = /^_XFTRIGGER\(Sheet\.(\d+)!/;
const CONNECTOR_ENDS = [
  { fromCellName: 'BeginX', triggerCellName: 'BegTrigger' },
  { fromCellName: 'EndX', triggerCellName: 'EndTrigger' },
];

/** Older versions of Dia omit the cells whose value is 0. A missing local pin otherwise means the shape's center. */
export function restoreZeroLocalPins(shapes: readonly Shape[]): void {
  for (const { cells } of shapes) {
    if (!cells.has('LocPinX')) cells.set('LocPinX', { value: 0 });
    if (!cells.has('LocPinY')) cells.set('LocPinY', { value: 0 });
  }
}

/** Dia writes the size of its drawing as the page size, but does not move the shapes onto that page. */
export function removePageSize({ pageSheet }: Page): void {
  pageSheet.cells.delete('PageWidth');
  pageSheet.cells.delete('PageHeight');
}

/** Visio rebuilds glue from formulas, so a writer can omit `Connect` elements. Returns the omitted connections. */
export function findUnlistedConnections(shapes: readonly Shape[], listed: readonly Connection[]): Connection[] {
  const listedEnds = new Set(listed.map(getEndKey));
  return readTriggerConnections(shapes, []).filter(connection => !listedEnds.has(getEndKey(connection)));
}

function getEndKey({ fromShapeId, fromCellName }: Connection): string {
  return `${fromShapeId} ${fromCellName}`;
}

function readTriggerConnections(shapes: readonly Shape[], connections: Connection[]): Connection[] {
  for (const shape of shapes) {
    for (const { fromCellName, triggerCellName } of CONNECTOR_ENDS) {
      const formula = shape.cells.get(triggerCellName)?.formula;
      const match = formula && GLUE_TRIGGER_PATTERN.exec(formula);
      // An end that was pulled off its shape keeps the trigger, but loses its own formula.
      if (match && shape.cells.get(fromCellName)?.formula?.includes('(')) {
        connections.push({ fromShapeId: shape.id, fromCellName, toShapeId: Number(match[1]) });
      }
    }
    readTriggerConnections(shape.children, connections);
  }
  return connections;
}
