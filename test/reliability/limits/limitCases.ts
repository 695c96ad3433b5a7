import { randomBytes } from 'node:crypto';
import { LIMITS, type LimitName } from '../../../src/utils/limits';
import type { DiagramFormat } from '../../../src/utils/visio/Diagram';
import { ChunkType } from '../../../src/utils/visio/vsd/chunkTypes';
import { StreamFlag } from '../../../src/utils/visio/vsd/StreamStore';
import { buildBmp, buildDib } from '../../builders/pictures/bitmaps';
import { buildEmf, emf } from '../../builders/pictures/emf';
import { emfPlus } from '../../builders/pictures/emfPlus';
import { buildPlaceableWmf, wmf } from '../../builders/pictures/wmf';
import { buildVdx, buildVdxXml, encodeUtf8 } from '../../builders/vdx/buildVdx';
import { buildVsd, buildVsdPolyline } from '../../builders/vsd/buildVsd';
import { encodeChunk } from '../../builders/vsd/encodeStreams';
import { buildVsdx, buildVsdxParts, zipParts } from '../../builders/vsdx/buildVsdx';
import { createConnector, createPolylineSection, createRectangle } from '../../builders/vsdx/diagramSpec';

/** A case has a builder for each format in which it is tested. */
type FileBuilders = Partial<Record<DiagramFormat, () => Uint8Array>>;

const PAGE_PART_NAME = 'visio/pages/page1.xml';
const LARGE_PART_BYTES = Math.ceil(LIMITS.inflatedFileBytes / 3);

function createList<Item>(length: number, createItem: (id: number) => Item) {
  return Array.from({ length }, (_item, index) => createItem(index + 1));
}

function repeatBytes(bytes: Uint8Array, count: number) {
  return Buffer.alloc(bytes.length * count, bytes);
}

function defineXmlFiles(spec): FileBuilders {
  return { vsdx: () => buildVsdx(spec), vdx: () => buildVdx(spec) };
}

function defineFiles(spec, vsdSpec = spec): FileBuilders {
  return { ...defineXmlFiles(spec), vsd: () => buildVsd(vsdSpec) };
}

/** Repeats the first match of `pattern` in the XML of a page with `shape`. */
function defineRepeatedXml(shape, pattern: RegExp, count: number): FileBuilders {
  const spec = { pages: [{ shapes: [shape] }] };
  const repeatMatch = (xml: string) => xml.replace(pattern, match => match.repeat(count));
  return {
    vsdx: () => buildVsdx({ parts: { [PAGE_PART_NAME]: repeatMatch(buildVsdxParts(spec)[PAGE_PART_NAME]) } }),
    vdx: () => encodeUtf8(repeatMatch(buildVdxXml(spec))),
  };
}

function buildVsdWithChunks(chunks: Buffer[]) {
  return buildVsd({ isCompressed: false, pages: [{ damage: bytes => Buffer.concat([bytes, ...chunks]) }] });
}

/** The limits apply to the sizes in the ZIP directory. Each part is only large enough for its size to be possible. */
function buildVsdxWithPartSizes(sizes: number[]) {
  const sizeOffsetBeforeName = 22;
  const partNames = sizes.map((_size, index) => `visio/media/image${index}.png`);
  const bytes = Buffer.from(
    zipParts({
      ...buildVsdxParts(),
      ...Object.fromEntries(partNames.map(name => [name, new Uint8Array(randomBytes(LIMITS.inflatedPartBytes / 512))])),
    }),
  );
  partNames.forEach((name, index) => bytes.writeUInt32LE(sizes[index], bytes.lastIndexOf(name) - sizeOffsetBeforeName));
  return bytes;
}

function buildVsdWithStreamSizes(sizes: number[]) {
  // A flag byte and eight matches of 18 bytes each.
  const compressedGroup = Buffer.of(0, ...repeatBytes(Buffer.of(0, 0x0f), 8));
  const masters = sizes.map((size, id) => ({
    id,
    shapes: [],
    flags: StreamFlag.compressed,
    damage: () => repeatBytes(compressedGroup, Math.ceil(size / (8 * 18))),
  }));
  return buildVsd({ isCompressed: false, masters });
}

function defineInflatedSizes(sizes: number[]): FileBuilders {
  return { vsdx: () => buildVsdxWithPartSizes(sizes), vsd: () => buildVsdWithStreamSizes(sizes) };
}

function createInstances(masterShape, instanceCount: number) {
  const shapes = createList(instanceCount, id => ({ id, masterId: 1, masterShapeId: 1 }));
  return { masters: [{ id: 1, shapes: [{ ...masterShape, id: 1 }] }], pages: [{ shapes }] };
}

function createNestedGroup(depth: number) {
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
function buildNestedEmf(levelCount: number) {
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
    type: 'foreign',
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
      createInstances({ sections: [buildVsdPolyline(...POINTS.map(({ x, y }) => [x, y]))] }, 1000),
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
      ...defineRepeatedXml({}, /<Shape [^>]*>/, LIMITS.shapesPerPage + 1),
      vsd: () =>
        buildVsdWithChunks(
          createList(LIMITS.shapesPerPage + 1, id => encodeChunk({ type: ChunkType.shape }, id, 1, 11)),
        ),
    },
  ],
  [
    'too many geometry rows',
    'segmentsPerPage',
    {
      ...defineRepeatedXml(
        { sections: [{ name: 'Geometry', rows: [{ type: 'LineTo' }] }] },
        /<[^<]*LineTo[^>]*>/,
        LIMITS.segmentsPerPage + 1,
      ),
      vsd: () =>
        buildVsdWithChunks([
          encodeChunk({ type: ChunkType.shape, children: [{ type: ChunkType.geometryList }] }, 1, 1, 11),
          repeatBytes(encodeChunk({ type: ChunkType.lineTo }, 1, 3, 11), LIMITS.segmentsPerPage + 1),
        ]),
    },
  ],
  ['one part that inflates too far', 'inflatedPartBytes', defineInflatedSizes([LIMITS.inflatedPartBytes + 1])],
  [
    'parts that inflate too far together',
    'inflatedFileBytes',
    defineInflatedSizes(createList(3, () => LARGE_PART_BYTES)),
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

function addEntities(xml: string) {
  return xml.replace('ENTITY', '&e9;').replace('?>', `?>${DOCUMENT_TYPE}`);
}

/** Files that open, because nothing follows their references for long. */
export const RECURSIVE_CASES: [description: string, FileBuilders][] = [
  ['masters that contain each other', defineFiles(createNestedMasters(2, 1))],
  [
    'styles that inherit from each other',
    defineFiles({
      styleSheets: createList(2, id => ({ id, styleId: 3 - id, lineStyleId: 3 - id, textStyleId: 3 - id })),
      pages: [
        { shapes: [{ id: 1, cells: { PinX: 2, PinY: 2 }, text: 'Pump', styleId: 1, lineStyleId: 1, textStyleId: 1 }] },
      ],
    }),
  ],
  [
    'pages that are each other’s background',
    defineFiles({ pages: [{ backgroundPageId: 1 }, { backgroundPageId: 0 }] }),
  ],
  [
    'entities that would expand to gigabytes',
    {
      vsdx: () => buildVsdx({ parts: { [PAGE_PART_NAME]: addEntities(buildVsdxParts(ENTITY_SPEC)[PAGE_PART_NAME]) } }),
      vdx: () => encodeUtf8(addEntities(buildVdxXml(ENTITY_SPEC))),
    },
  ],
];
