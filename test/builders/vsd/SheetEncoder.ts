import { ChunkType } from '../../../src/utils/visio/vsd/chunkTypes';
import { ROW_LAYOUTS } from '../../../src/utils/visio/vsd/rowLayouts';
import { encodeInt32s, type ChunkDefinition } from './encodeStreams';
import { encodeText, RowEncoder, type VsdCells, type VsdRow } from './RowEncoder';

export interface VsdSection {
  type: number;
  rows: (VsdRow & { name?: string })[];
  order?: number[];
}

export interface VsdSheet {
  /** Cells outside sections, such as `PinX` and `LineColor`. */
  cells?: VsdCells;
  /** Rows outside sections, for a test that needs their formulas. */
  rows?: VsdRow[];
  sections?: VsdSection[];
  /** The first entries of the sheet's value list. */
  values?: ChunkDefinition[];
  /** Further children of the sheet's chunk. */
  chunks?: ChunkDefinition[];
  lineStyleId?: number;
  fillStyleId?: number;
  textStyleId?: number;
}

export interface VsdShape extends VsdSheet {
  id: number;
  name?: string;
  type?: 'shape' | 'group' | 'foreign' | 'guide';
  text?: string;
  masterId?: number;
  masterShapeId?: number;
  children?: VsdShape[];
}

export const SINGLE_ROW_TYPES = [
  ChunkType.transform,
  ChunkType.endpoints,
  ChunkType.textTransform,
  ChunkType.line,
  ChunkType.fill,
  ChunkType.textBlock,
  ChunkType.miscellaneous,
  ChunkType.layerMembership,
  ChunkType.groupProperties,
  ChunkType.foreignProperties,
  ChunkType.imageProperties,
  ChunkType.pageProperties,
];
const NO_ID = -1;

/** Encodes sheets as chunks, and collects the document's names. */
export class SheetEncoder {
  readonly names: string[] = [];

  constructor(private readonly fileVersion: number) {}

  /** Returns the page sheet and every shape of a page or master. Visio stores them in the order of their ids. */
  encodeDrawing(pageSheet: VsdSheet, shapes: VsdShape[]): ChunkDefinition[] {
    const allShapes = shapes.flatMap(listWithDescendants).sort((a, b) => a.id - b.id);
    const chunks = [...(pageSheet.chunks ?? []), this.encodeNameIndex(allShapes)];
    return [
      this.encodeSheet(ChunkType.pageSheet, { ...pageSheet, id: 0, children: shapes, chunks }),
      ...allShapes.map(shape => this.encodeSheet(ChunkType[shape.type ?? (shape.children ? 'group' : 'shape')], shape)),
    ];
  }

  encodeSheet(type: number, sheet: VsdShape): ChunkDefinition {
    const { id, cells = {}, rows = [], sections = [], chunks = [], text } = sheet;
    const rowEncoder = new RowEncoder(this.fileVersion, sheet.values);
    const cellRows = SINGLE_ROW_TYPES.filter(rowType =>
      ROW_LAYOUTS[rowType]?.cells.some(({ name }) => name in cells),
    ).map(rowType => ({ type: rowType, cells }));
    const children = [{ type: ChunkType.singleRowList, rows: [...cellRows, ...rows] }, ...sections].map(section =>
      this.encodeSection(section, rowEncoder),
    );
    children.push(...chunks, { type: ChunkType.valueList, children: rowEncoder.values });
    if (sheet.children) {
      const subshapes = sheet.children.map(child => ({ type: ChunkType.subshape, data: encodeInt32s(child.id, 0) }));
      children.push({ type: ChunkType.subshapeList, children: subshapes });
    }
    if (text !== undefined) {
      children.push({
        type: ChunkType.text,
        data: Buffer.concat([Buffer.alloc(8), encodeText(text, this.fileVersion)]),
      });
    }
    return { type, id, data: encodeSheetHeader(type, sheet), children };
  }

  encodeNameIndex(owners: { id?: number; name?: string }[]): ChunkDefinition {
    const entries = owners.flatMap(({ id, name }, index) => {
      if (name === undefined) return [];
      const nameId = this.names.push(name) - 1;
      return [Buffer.of(...encodeInt32s(nameId, nameId, id ?? index), 0)];
    });
    return { type: ChunkType.nameIndex, data: Buffer.concat([encodeInt32s(entries.length), ...entries]) };
  }

  private encodeSection({ type, rows, order }: VsdSection, rowEncoder: RowEncoder): ChunkDefinition {
    const children = rows.map(row => rowEncoder.encodeRow(row));
    if (rows.some(row => row.name !== undefined)) children.push(this.encodeNameIndex(rows));
    return { type, children, order };
  }
}

function listWithDescendants(shape: VsdShape): VsdShape[] {
  return [shape, ...(shape.children ?? []).flatMap(listWithDescendants)];
}

function encodeSheetHeader(type: number, sheet: VsdShape): Buffer {
  const defaultStyleId = type === ChunkType.styleSheet || sheet.masterId !== undefined ? NO_ID : 0;
  const { masterId = NO_ID, masterShapeId = NO_ID } = sheet;
  const { fillStyleId = defaultStyleId, lineStyleId = defaultStyleId, textStyleId = defaultStyleId } = sheet;
  const references = [masterId, masterShapeId, fillStyleId, lineStyleId, textStyleId].flatMap(id => [NO_ID, id]);
  return Buffer.concat([Buffer.alloc(6), encodeInt32s(...references)]);
}
