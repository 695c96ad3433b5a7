import { enforceLimit, LIMITS } from '../../limits';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { createListReader, type ElementReader, type XmlAttributes } from '../../xml/ElementReader';
import { parseXml } from '../../xml/parseXml';
import { XmlSyntaxError } from '../../xml/XmlSyntaxError';
import { VisioFormatError } from '../errors';
import type { ForeignData, Shape } from '../model/shapeSheet';
import type { Connection, PageContents } from '../model/VisioDocument';
import { createShape, parseInteger } from './attributes';
import { ShapeTextReader } from './ShapeTextReader';
import type { SheetSyntax } from './SheetSyntax';

const FOREIGN_DATA_TYPES: readonly ForeignData['type'][] = ['Bitmap', 'EnhMetaFile', 'MetaFile', 'Object', 'Ink'];
/** OmniGraffle names the glued end by its `FromPart` code alone. */
const CELL_NAMES_BY_PART = new Map<string | undefined, string>([
  ['9', 'BeginX'],
  ['12', 'EndX'],
]);

const SHAPE_TAG_MARKERS = ['<Shape ', ':Shape '];

/** Reads the `Shapes` and `Connects` children of the root element. Damaged XML yields the shapes before the damage. */
export async function readPageContents(
  xml: string,
  syntax: SheetSyntax,
  timeSlicer: TimeSlicer,
): Promise<PageContents> {
  enforceShapeLimit(xml);
  const contents: PageContents = { shapes: [], connections: [] };
  try {
    await parseXml(xml, { readChild: () => new PageContentsReader(contents, syntax) }, timeSlicer);
  } catch (error) {
    if (!(error instanceof XmlSyntaxError) || contents.shapes.length === 0) throw error;
    contents.damageReason = error.message;
  }
  return contents;
}

/** Much faster than parsing, so that a page over the limit is refused at once. */
function enforceShapeLimit(xml: string): void {
  for (const marker of SHAPE_TAG_MARKERS) {
    if (xml.length <= LIMITS.shapesPerPage * marker.length) continue;
    let tagCount = 0;
    for (let index = xml.indexOf(marker); index !== -1; index = xml.indexOf(marker, index + 1)) {
      enforceLimit('shapesPerPage', ++tagCount);
    }
  }
}

export function createConnectsReader(connections: Connection[]): ElementReader {
  return createListReader('Connect', attributes => {
    const fromShapeId = parseInteger(attributes.FromSheet);
    const toShapeId = parseInteger(attributes.ToSheet);
    const fromCellName = attributes.FromCell ?? CELL_NAMES_BY_PART.get(attributes.FromPart) ?? '';
    if (fromShapeId !== undefined && toShapeId !== undefined)
      connections.push({ fromShapeId, fromCellName, toShapeId });
  });
}

class PageContentsReader implements ElementReader {
  /** The white space before the child of a shape that is being read. */
  private indentation: string = '';
  private readonly setIndentation = (text: string): void => {
    this.indentation = text;
  };

  constructor(
    private readonly contents: PageContents,
    private readonly syntax: SheetSyntax,
  ) {}

  readChild(name: string): ElementReader | undefined {
    if (name === 'Shapes') return this.createShapeListReader(this.contents.shapes, 1);
    if (name === 'Connects') return createConnectsReader(this.contents.connections);
    return undefined;
  }

  private createShapeListReader(shapes: Shape[], depth: number): ElementReader {
    return createListReader('Shape', attributes => {
      enforceLimit('nestingDepth', depth);
      const shape = createShape(attributes);
      shapes.push(shape);
      return {
        readChild: (name, getAttributes) => this.readShapeChild(shape, depth, name, getAttributes),
        readText: this.setIndentation,
      };
    });
  }

  private readShapeChild(
    shape: Shape,
    depth: number,
    name: string,
    getAttributes: () => XmlAttributes,
  ): ElementReader | undefined {
    switch (name) {
      case 'Shapes':
        return this.createShapeListReader(shape.children, depth + 1);
      case 'Text':
        shape.text = [];
        return new ShapeTextReader(shape.text, this.indentation);
      case 'ForeignData':
        return this.createForeignDataReader(shape, getAttributes());
      default:
        return this.syntax.readSheetChild(shape, name, getAttributes);
    }
  }

  private createForeignDataReader(shape: Shape, attributes: XmlAttributes): ElementReader {
    const foreignData: ForeignData = {
      type: FOREIGN_DATA_TYPES.find(type => type === attributes.ForeignType) ?? 'Bitmap',
      loadBytes: () => Promise.reject(new VisioFormatError(`ForeignData of shapeId ${shape.id} has no content`)),
    };
    shape.foreignData = foreignData;
    return this.syntax.createForeignDataReader(loadBytes => {
      foreignData.loadBytes = loadBytes;
    });
  }
}
