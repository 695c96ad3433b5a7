import { getRectCenter, type Point, type Rect } from '../graphics/geometry';
import { IDENTITY_MATRIX } from '../graphics/matrix';
import type { DocumentResolver } from './inheritance/DocumentResolver';
import type { ResolvedShape } from './inheritance/ResolvedShape';
import type { Cells, Section, Shape } from './model/shapeSheet';
import type { Connection, PageContents } from './model/VisioDocument';
import { getShapeBounds } from './render/shapeTransform';

const END_CELL_NAMES = ['BeginX', 'BeginY', 'EndX', 'EndY'];

/**
 * A generator can glue a connector and leave its position for Visio to compute. Returns a resolver that draws each such
 * connector as a straight line between the two top-level shapes that it joins.
 */
export function routeConnectors(resolver: DocumentResolver): DocumentResolver {
  return {
    ...resolver,
    async resolvePage(page, timeSlicer) {
      const contents = await page.loadContents(timeSlicer);
      const loadedPage = { ...page, loadContents: () => Promise.resolve(contents) };
      const resolvedPage = await resolver.resolvePage(loadedPage, timeSlicer);
      const unroutedConnectorIds = straightenUnroutedConnectors(contents, resolvedPage.shapes);
      if (unroutedConnectorIds.length === 0) return resolvedPage;
      return { ...(await resolver.resolvePage(loadedPage, timeSlicer)), unroutedConnectorIds };
    },
  };
}

/** Changes the connectors in `contents`, and returns their ids. */
function straightenUnroutedConnectors(contents: PageContents, resolvedShapes: readonly ResolvedShape[]): number[] {
  const beginShapeIds = mapGluedShapeIds(contents.connections, 'BeginX');
  const endShapeIds = mapGluedShapeIds(contents.connections, 'EndX');
  const connectors = contents.shapes.filter(
    shape => (beginShapeIds.has(shape.id) || endShapeIds.has(shape.id)) && !hasPosition(shape),
  );
  if (connectors.length === 0) return [];

  const shapesById = new Map<number | undefined, ResolvedShape>(resolvedShapes.map(shape => [shape.id, shape]));
  for (const connector of connectors) {
    const beginShape = shapesById.get(beginShapeIds.get(connector.id));
    const endShape = shapesById.get(endShapeIds.get(connector.id));
    if (!beginShape || !endShape || beginShape === endShape) continue;
    const [beginBox, endBox] = [beginShape, endShape].map(shape => getShapeBounds(shape, IDENTITY_MATRIX));
    const sectionCount = shapesById.get(connector.id)?.getGeometrySections().length ?? 0;
    setStraightLine(connector, sectionCount, findExitPoint(beginBox, endBox), findExitPoint(endBox, beginBox));
  }
  return connectors.map(({ id }) => id);
}

/** Maps each connector's id to the id of the shape that the end `cellName` is glued to. */
function mapGluedShapeIds(connections: readonly Connection[], cellName: string): Map<number, number> {
  const ends = connections.filter(({ fromCellName }) => fromCellName === cellName);
  return new Map(ends.map(({ fromShapeId, toShapeId }) => [fromShapeId, toShapeId]));
}

function hasPosition({ cells }: Shape): boolean {
  return END_CELL_NAMES.some(cellName => Number(cells.get(cellName)?.value ?? 0) !== 0);
}

/** Returns where the line between the centers of the two boxes leaves `box`. */
function findExitPoint(box: Rect, otherBox: Rect): Point {
  const center = getRectCenter(box);
  const otherCenter = getRectCenter(otherBox);
  const offsetX = otherCenter.x - center.x;
  const offsetY = otherCenter.y - center.y;
  const ratioX = offsetX === 0 ? 1 : box.width / 2 / Math.abs(offsetX);
  const ratioY = offsetY === 0 ? 1 : box.height / 2 / Math.abs(offsetY);
  const ratio = Math.min(ratioX, ratioY, 1);
  return { x: center.x + offsetX * ratio, y: center.y + offsetY * ratio };
}

/** Deletes the connector's `sectionCount` geometry sections, adds the line, and centers the text on it. */
function setStraightLine(connector: Shape, sectionCount: number, begin: Point, end: Point): void {
  const width = end.x - begin.x;
  const height = end.y - begin.y;
  const placementCells = createCells({
    BeginX: begin.x,
    BeginY: begin.y,
    EndX: end.x,
    EndY: end.y,
    PinX: begin.x,
    PinY: begin.y,
    LocPinX: 0,
    LocPinY: 0,
    Width: width,
    Height: height,
    Angle: 0,
    FlipX: 0,
    FlipY: 0,
    TxtPinX: width / 2,
    TxtPinY: height / 2,
  });
  placementCells.forEach((cell, cellName) => connector.cells.set(cellName, cell));

  const lineSection: Section = {
    name: 'Geometry',
    index: sectionCount,
    isDeleted: false,
    cells: createCells({ NoFill: 1 }),
    rows: [
      { index: 1, type: 'MoveTo', isDeleted: false, cells: createCells({ X: 0, Y: 0 }) },
      { index: 2, type: 'LineTo', isDeleted: false, cells: createCells({ X: width, Y: height }) },
    ],
  };
  connector.sections = connector.sections.filter(({ name }) => name !== 'Geometry').concat(lineSection);
  for (let index = 0; index < sectionCount; index++)
    connector.sections.push({ ...lineSection, index, isDeleted: true });
}

function createCells(valuesByName: Record<string, number>): Cells {
  return new Map(Object.entries(valuesByName).map(([cellName, value]) => [cellName, { value }]));
}
