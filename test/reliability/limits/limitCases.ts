import { LIMITS, type LimitName } from '../../../src/utils/limits';
import { ChunkType } from '../../../src/utils/visio/vsd/chunkTypes';
import { buildBmp, buildDib } from '../../builders/pictures/bitmaps';
import { buildEmf, emf } from '../../builders/pictures/emf';
import { emfPlus } from '../../builders/pictures/emfPlus';
import { buildPlaceableWmf, wmf } from '../../builders/pictures/wmf';
import { buildVsd, buildVsdPolyline } from '../../builders/vsd/buildVsd';
import { encodeChunk } from '../../builders/vsd/encodeStreams';
import {
  createConnector,
  createPolylineSection,
  createRectangle,
  type DiagramSpec,
  type ShapeSpec,
} from '../../builders/vsdx/diagramSpec';
import {
  buildVsdWithChunks,
  buildVsdWithStreamSizes,
  buildVsdxWithPartSizes,
  createList,
  defineEditedXml,
  defineFiles,
  defineRepeatedXml,
  defineXmlFiles,
  repeatBytes,
  type FileBuilders,
} from './fileBuilders';

function createPageWith(shape: ShapeSpec): DiagramSpec {
  return { pages: [{ shapes: [shape] }] };
}

function buildVsdWithRows(listType: number, rowType: number, rowCount: number) {
  return buildVsdWithChunks([
    encodeChunk({ type: ChunkType.shape, children: [{ type: listType }] }, 1, 1, 11),
    repeatBytes(encodeChunk({ type: rowType }, 1, 3, 11), rowCount),
  ]);
}

/** Each page is in front of the next one, and expands to 11,111 shapes. */
function createBackgroundChain(pageCount: number): DiagramSpec {
  const { masters, pages } = createNestedMasters(4);
  return {
    masters,
    pages: createList(pageCount, id => ({ ...pages[0], id, backgroundPageId: id + 1, isBackground: id > 1 })),
  };
}

export function createInstances<Shape>(masterShape: Shape, instanceCount: number) {
  const shapes = createList(instanceCount, id => ({ id, masterId: 1, masterShapeId: 1 }));
  return { masters: [{ id: 1, shapes: [{ ...masterShape, id: 1 }] }], pages: [{ shapes }] };
}

function createNestedGroup(depth: number): ShapeSpec {
  return depth === 1 ? { id: 1 } : { id: depth, children: [createNestedGroup(depth - 1)] };
}

/** Each master is a group of ten instances of the next one. */
function createNestedMasters(levelCount: number, lastMasterId?: number) {
  const masters = createList(levelCount, id => {
    const masterId = id < levelCount ? id + 1 : lastMasterId;
    return {
      id,
      shapes: [{ id: 100, children: createList(10, childId => ({ id: childId, masterId, masterShapeId: 100 })) }],
    };
  });
  return { masters, pages: [{ shapes: [{ id: 1, masterId: 1, masterShapeId: 100 }] }] };
}

function createPatternedLines(lineCount: number) {
  const cells = { LineWeight: 0.002, LinePattern: { value: 254, formula: 'USE("Pattern")' } };
  const shapes = createList(lineCount, () =>
    createConnector({
      cells,
      points: [
        { x: 1, y: 1 },
        { x: 10, y: 1 },
      ],
    }),
  );
  return {
    masters: [{ id: 1, name: 'Pattern', patternFlags: 0x11, shapes: [createRectangle()] }],
    pages: [{ shapes }],
  };
}

/** Each level draws the next one 100 times. */
function buildNestedEmf(levelCount: number): Uint8Array {
  if (levelCount === 0) return buildEmf(emf.lineTo(9, 9));
  const records = emfPlus.drawImage(
    emfPlus.encodeMetafileObject(buildNestedEmf(levelCount - 1)),
    [0, 0, 100, 100],
    [0, 0, 99, 99],
  );
  return buildEmf(emfPlus.beginFile(), records, repeatBytes(records[records.length - 1], 99));
}

function definePicture(bytes: Uint8Array): FileBuilders {
  const vsdShape = {
    id: 1,
    type: 'foreign' as const,
    cells: { PinX: 2, PinY: 2, Width: 1, Height: 1, ImgWidth: 1 },
    chunks: [{ type: ChunkType.picture, data: Buffer.from(bytes) }],
  };
  return defineFiles(
    { pages: [{ shapes: [createRectangle({ picture: { type: 'Bitmap', bytes } })] }] },
    { pages: [{ shapes: [vsdShape] }] },
  );
}

const POINTS = createList(2000, id => ({ x: 1 + (id % 2), y: id / 1000 }));
const POLYLINE_FORMULA = `POLYLINE(1, 1, ${POINTS.map(({ x, y }) => `${x}, ${y}`).join(', ')})`;

const DATA_LABELS = createList(1000, id => `Label${id}`);
const LONG_TEXT = 'a'.repeat(100_000);
const DATA_ROW_PATTERN = /<(Row N|Prop NameU)=.Tag[^>]*>/;
const SHAPE_WITH_DATA_ROW = { sections: [{ name: 'Property', rows: [{ name: 'Tag' }] }] };

/** Files that are refused. */
export const DIAGRAM_CASES: [description: string, limitName: LimitName, FileBuilders][] = [
  ['too many pages', 'pageCount', defineFiles({ pages: createList(LIMITS.pageCount + 1, () => ({})) })],
  [
    'deeply nested groups',
    'nestingDepth',
    defineFiles({ pages: [{ shapes: [createNestedGroup(LIMITS.nestingDepth + 1)] }] }),
  ],
  ['deeply nested masters', 'nestingDepth', defineFiles(createNestedMasters(LIMITS.nestingDepth + 2))],
  ['masters that multiply', 'instancedShapesPerPage', defineFiles(createNestedMasters(9))],
  [
    'one long text',
    'charactersPerPage',
    defineFiles({ pages: [{ shapes: [{ id: 1, text: 'a'.repeat(LIMITS.charactersPerPage + 1) }] }] }),
  ],
  ['many instances of a text', 'charactersPerPage', defineFiles(createInstances({ text: 'a'.repeat(10_000) }, 1000))],
  [
    'many instances of geometry rows',
    'segmentsPerPage',
    defineFiles(
      createInstances({ sections: [createPolylineSection(POINTS)] }, 1000),
      createInstances({ sections: [buildVsdPolyline(...POINTS.map(({ x, y }): [number, number] => [x, y]))] }, 1000),
    ),
  ],
  [
    'many instances of a polyline row',
    'segmentsPerPage',
    defineXmlFiles(
      createInstances(
        { sections: [{ name: 'Geometry', rows: [{ type: 'PolylineTo', cells: { A: POLYLINE_FORMULA } }] }] },
        5000,
      ),
    ),
  ],
  ['many repeats of a line pattern', 'segmentsPerPage', defineXmlFiles(createPatternedLines(1000))],
  [
    'too many shapes',
    'shapesPerPage',
    {
      ...defineRepeatedXml(createPageWith({}), /<Shape [^>]*>/, LIMITS.shapesPerPage + 1),
      vsd: () =>
        buildVsdWithChunks(
          createList(LIMITS.shapesPerPage + 1, id => encodeChunk({ type: ChunkType.shape }, id, 1, 11)),
        ),
    },
  ],
  [
    'too many geometry rows',
    'elementCount',
    {
      ...defineRepeatedXml(
        createPageWith({ sections: [{ name: 'Geometry', rows: [{ type: 'LineTo' }] }] }),
        /<[^<]*LineTo[^>]*>/,
        LIMITS.elementCount,
      ),
      vsd: () => buildVsdWithRows(ChunkType.geometryList, ChunkType.lineTo, LIMITS.elementCount / 2),
    },
  ],
  [
    'too many rows of shape data',
    'elementCount',
    {
      ...defineRepeatedXml(createPageWith(SHAPE_WITH_DATA_ROW), DATA_ROW_PATTERN, LIMITS.elementCount),
      vsd: () => buildVsdWithRows(ChunkType.propertyList, ChunkType.property, LIMITS.elementCount / 5),
    },
  ],
  [
    'too many chunks',
    'elementCount',
    { vsd: () => buildVsdWithRows(ChunkType.subshapeList, ChunkType.subshape, LIMITS.elementCount) },
  ],
  [
    'too many streams',
    'elementCount',
    {
      vsd() {
        const chunks = createList(10, () => ({
          type: ChunkType.valueList,
          children: createList(10_000, () => ({ type: ChunkType.stringValue })),
        }));
        return buildVsd(createInstances({ type: 'foreign' as const, chunks }, 1));
      },
    },
  ],
  [
    'too many cells in a style',
    'elementCount',
    defineRepeatedXml(
      { styleSheets: [{ id: 1, cells: { Tag: 1 } }] },
      /<Cell N=.Tag[^>]*>|<Tag>1<\/Tag>/,
      LIMITS.elementCount,
    ),
  ],
  [
    'too many connections',
    'elementCount',
    defineEditedXml(createPageWith({ id: 1, beginShapeId: 1 }), xml =>
      xml.replace(/<Connect /, match => '<Connect/>'.repeat(LIMITS.elementCount) + match),
    ),
  ],
  [
    'many instances of shape data',
    'elementCount',
    defineFiles(
      createInstances({ data: Object.fromEntries(DATA_LABELS.map(label => [label, '1'])) }, 1000),
      createInstances(
        { sections: [{ type: ChunkType.propertyList, rows: DATA_LABELS.map(() => ({ type: ChunkType.property })) }] },
        1000,
      ),
    ),
  ],
  [
    'many instances of a long value of shape data',
    'elementCount',
    defineXmlFiles(createInstances({ data: { Tag: LONG_TEXT } }, 1000)),
  ],
  [
    'many fields with a long value',
    'charactersPerPage',
    defineXmlFiles(
      createPageWith({
        sections: [{ name: 'Field', rows: [{ cells: { Value: LONG_TEXT } }] }],
        text: createList(1000, () => ({ type: 'field', rowIndex: 0 })),
      }),
    ),
  ],
  [
    'many paragraphs with a long bullet',
    'charactersPerPage',
    defineXmlFiles(
      createPageWith({
        sections: [{ name: 'Paragraph', rows: [{ cells: { Bullet: 1, BulletStr: LONG_TEXT } }] }],
        text: 'a\n'.repeat(1000),
      }),
    ),
  ],
  [
    'both text and geometry near their limits',
    'elementCount',
    defineXmlFiles(createInstances({ text: 'a'.repeat(2000), sections: [createPolylineSection(POINTS)] }, 300)),
  ],
  ['many large background pages', 'instancedShapesPerPage', defineFiles(createBackgroundChain(20))],
  [
    'too many masters',
    'partCount',
    defineFiles({ masters: createList(LIMITS.partCount + 1, id => ({ id, shapes: [] })) }),
  ],
  ['too many styles', 'partCount', defineFiles({ styleSheets: createList(LIMITS.partCount + 1, id => ({ id })) })],
  [
    'a page that inflates too far',
    'inflatedDrawingBytes',
    {
      vsdx: defineRepeatedXml(createPageWith({ text: '~' }), /~/, LIMITS.inflatedDrawingBytes).vsdx,
      vsd: () =>
        buildVsdWithChunks([
          encodeChunk({ type: ChunkType.stringValue, data: Buffer.alloc(LIMITS.inflatedDrawingBytes) }, 1, 1, 11),
        ]),
    },
  ],
  [
    'one part that inflates too far',
    'inflatedPartBytes',
    {
      vsdx: () => buildVsdxWithPartSizes([LIMITS.inflatedPartBytes + 1]),
      vsd: () => buildVsdWithStreamSizes([LIMITS.inflatedPartBytes + 1]),
    },
  ],
  [
    'masters that inflate too far together',
    'inflatedPartBytes',
    { vsd: () => buildVsdWithStreamSizes(createList(21, () => LIMITS.inflatedPartBytes / 20)) },
  ],
  [
    'parts that inflate too far together',
    'inflatedFileBytes',
    { vsdx: () => buildVsdxWithPartSizes(createList(3, () => Math.ceil(LIMITS.inflatedFileBytes / 3))) },
  ],
];

/** Files that open without their picture. */
export const PICTURE_CASES: typeof DIAGRAM_CASES = [
  [
    'too many pixels',
    'imagePixels',
    definePicture(buildBmp(buildDib({ width: 10_001, height: 10_000, bitsPerPixel: 24, rows: [[0]] }))),
  ],
  [
    'too many EMF records',
    'metafileRecords',
    definePicture(buildEmf(repeatBytes(emf.lineTo(9, 9), LIMITS.metafileRecords))),
  ],
  [
    'too many WMF records',
    'metafileRecords',
    definePicture(buildPlaceableWmf(repeatBytes(wmf.drawRectangle(0, 0, 9, 9), LIMITS.metafileRecords + 1))),
  ],
  ['metafiles that multiply', 'metafileRecords', definePicture(buildNestedEmf(6))],
];

const ENTITY_DECLARATIONS = createList(9, id => `<!ENTITY e${id} "${`&e${id - 1};`.repeat(10)}">`).join('');
const DOCUMENT_TYPE = `<!DOCTYPE root [<!ENTITY e0 "text">${ENTITY_DECLARATIONS}]>`;
const ENTITY_SPEC = { pages: [{ shapes: [createRectangle({ text: 'ENTITY' })] }] };

function createStyleIds(styleId: number) {
  return { styleId, lineStyleId: styleId, textStyleId: styleId };
}

function addEntities(xml: string) {
  return xml.replace('ENTITY', '&e9;').replace('?>', `?>${DOCUMENT_TYPE}`);
}

/** Files that open, because nothing follows their references for long. */
export const RECURSIVE_CASES: [description: string, FileBuilders][] = [
  ['masters that contain each other', defineFiles(createNestedMasters(2, 1))],
  [
    'styles that inherit from each other',
    defineFiles({
      styleSheets: createList(2, id => ({ id, ...createStyleIds(3 - id) })),
      pages: [{ shapes: [{ id: 1, cells: { PinX: 2, PinY: 2 }, text: 'Pump', ...createStyleIds(1) }] }],
    }),
  ],
  [
    'pages that are each other’s background',
    defineFiles({ pages: [{ backgroundPageId: 1 }, { backgroundPageId: 0 }] }),
  ],
  ['entities that would expand to gigabytes', defineEditedXml(ENTITY_SPEC, addEntities)],
];
