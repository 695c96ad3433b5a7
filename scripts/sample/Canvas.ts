import { getBoundingRect, type Point, type Rect } from '../../src/utils/graphics/geometry';
import {
  createBoxCells,
  createConnector,
  createPolylineSection,
  type CellSpecs,
  type MasterSpec,
  type RowSpec,
  type SectionSpec,
  type ShapeSpec,
} from '../../test/builders/vsdx/diagramSpec';
import { createStyleCells, createTextSections, toInches, type ShapeStyle, type TextStyle } from './style';

export type Position = [x: number, y: number];
export type Box = [x: number, y: number, width: number, height: number];

const RECTANGLE_ROWS: RowSpec[] = [
  { type: 'RelMoveTo', cells: { X: 0, Y: 0 } },
  { type: 'RelLineTo', cells: { X: 1, Y: 0 } },
  { type: 'RelLineTo', cells: { X: 1, Y: 1 } },
  { type: 'RelLineTo', cells: { X: 0, Y: 1 } },
  { type: 'RelLineTo', cells: { X: 0, Y: 0 } },
];

/** Creates the shapes of a page or group from coordinates in points, with the origin at its top-left corner. */
export class Canvas {
  constructor(
    readonly width: number,
    readonly height: number,
  ) {}

  createRectangle(box: Box, style: ShapeStyle, shape: ShapeSpec = {}): ShapeSpec {
    return this.createShape(box, style, { name: 'Geometry', rows: RECTANGLE_ROWS }, shape);
  }

  createEllipse(box: Box, style: ShapeStyle): ShapeSpec {
    const { width, height } = this.toRect(box);
    const cells = { X: width / 2, Y: height / 2, A: width, B: height / 2, C: width / 2, D: height };
    return this.createShape(box, style, { name: 'Geometry', rows: [{ type: 'Ellipse', cells }] });
  }

  /** `coordinates` alternate between x and y. */
  createPolyline(coordinates: number[], style: ShapeStyle): ShapeSpec {
    const points = this.toPoints(coordinates);
    const bounds = getBoundingRect(points);
    const localPoints = points.map(({ x, y }) => ({ x: x - bounds.x, y: y - bounds.y }));
    return {
      cells: { ...createBoxCells(bounds), ...createStyleCells(style) },
      sections: [createPolylineSection(localPoints)],
    };
  }

  /** `bow` is the distance of the arc's middle from its chord, positive for a counterclockwise arc. */
  createArc(start: Position, end: Position, bow: number, style: ShapeStyle): ShapeSpec {
    const { cells, sections } = this.createPolyline([...start, ...end], style);
    const [moveRow, lineRow] = sections?.[0].rows ?? [];
    const arcRow = { type: 'ArcTo', cells: { ...lineRow.cells, A: toInches(bow) } };
    return { cells, sections: [{ name: 'Geometry', rows: [moveRow, arcRow] }] };
  }

  createLabel(box: Box, text: ShapeSpec['text'], style: TextStyle): ShapeSpec {
    return { text, cells: createBoxCells(this.toRect(box)), sections: createTextSections(style) };
  }

  createConnector(master: MasterSpec, coordinates: number[], shape: ShapeSpec): ShapeSpec {
    return createConnector({ ...shape, masterId: master.id, points: this.toPoints(coordinates) });
  }

  /** Places a master at its own size. */
  createInstance(master: MasterSpec, center: Position, shape: ShapeSpec = {}): ShapeSpec {
    const [pin] = this.toPoints(center);
    return {
      ...shape,
      masterId: master.id,
      cells: { PinX: pin.x, PinY: pin.y, ...shape.cells },
      children: master.shapes[0].children?.map(child => ({ masterShapeId: child.id, layerIds: shape.layerIds })),
    };
  }

  /** Stretches a master that has no subshapes. */
  createResizedInstance(master: MasterSpec, box: Box, shape: ShapeSpec): ShapeSpec {
    return { ...shape, masterId: master.id, cells: { ...createBoxCells(this.toRect(box)), ...shape.cells } };
  }

  createTextBlockCells(box: Box): CellSpecs {
    const boxCells = Object.entries(createBoxCells(this.toRect(box)));
    return Object.fromEntries(boxCells.map(([cellName, value]) => [`Txt${cellName}`, value]));
  }

  private createShape(box: Box, style: ShapeStyle, geometry: SectionSpec, shape: ShapeSpec = {}): ShapeSpec {
    return {
      ...shape,
      cells: { ...createBoxCells(this.toRect(box)), ...createStyleCells(style), ...shape.cells },
      sections: [...(shape.sections ?? []), geometry],
    };
  }

  private toRect([x, y, width, height]: Box): Rect {
    const [bottomLeft] = this.toPoints([x, y + height]);
    return { ...bottomLeft, width: toInches(width), height: toInches(height) };
  }

  private toPoints(coordinates: number[]): Point[] {
    return repeat(coordinates.length / 2, index => ({
      x: toInches(coordinates[2 * index]),
      y: toInches(this.height - coordinates[2 * index + 1]),
    }));
  }
}

/** US Letter, landscape. */
export const pageCanvas = new Canvas(792, 612);

export function repeat<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_item, index) => createItem(index));
}
