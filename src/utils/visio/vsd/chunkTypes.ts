/** The types of streams and chunks that the reader uses. docs/vsd-format.md describes their layout. */
export const ChunkType = {
  picture: 0x0c,
  oleBlockList: 0x0d,
  text: 0x0e,
  page: 0x15,
  colorTable: 0x16,
  ansiFontList: 0x18,
  ansiFont: 0x19,
  styleList: 0x1a,
  masterList: 0x1d,
  master: 0x1e,
  oleBlock: 0x1f,
  pageList: 0x27,
  valueList: 0x2c,
  stringValue: 0x2d,
  documentSheetList: 0x31,
  nameList: 0x32,

  pageSheet: 0x46,
  group: 0x47,
  shape: 0x48,
  styleSheet: 0x4a,
  guide: 0x4d,
  foreign: 0x4e,
  documentSheet: 0x4f,

  subshapeList: 0x65,
  fieldList: 0x66,
  userList: 0x67,
  singleRowList: 0x68,
  characterList: 0x69,
  paragraphList: 0x6a,
  tabsList: 0x6b,
  geometryList: 0x6c,
  propertyList: 0x6d,
  layerList: 0x6f,
  hyperlinkList: 0x73,
  reviewerList: 0x74,
  annotationList: 0x75,

  subshape: 0x83,
  line: 0x85,
  fill: 0x86,
  textBlock: 0x87,
  geometryFlags: 0x89,
  moveTo: 0x8a,
  lineTo: 0x8b,
  arcTo: 0x8c,
  infiniteLine: 0x8d,
  ellipse: 0x8f,
  ellipticalArcTo: 0x90,
  pageProperties: 0x92,
  character: 0x94,
  paragraph: 0x95,
  foreignProperties: 0x98,
  transform: 0x9b,
  textTransform: 0x9c,
  endpoints: 0x9d,
  field: 0xa1,
  miscellaneous: 0xa4,
  splineStart: 0xa5,
  splineKnot: 0xa6,
  layerMembership: 0xa7,
  layer: 0xa8,
  property: 0xb6,
  imageProperties: 0xbd,
  groupProperties: 0xbe,
  polylineTo: 0xc1,
  nurbsTo: 0xc3,
  hyperlink: 0xc4,
  reviewer: 0xc5,
  annotation: 0xc6,

  nameIndex: 0xc9,
  unicodeFontList: 0xd8,
} as const;

const FIRST_SECTION_TYPE = 0x64;
const FIRST_ROW_TYPE = 0x82;
const LAST_ROW_TYPE = 0xc8;

const OTHER_LIST_TYPES = new Set<number>([
  ChunkType.oleBlockList,
  ChunkType.page,
  ChunkType.ansiFontList,
  ChunkType.styleList,
  ChunkType.master,
  ChunkType.valueList,
  ChunkType.documentSheetList,
]);

export function isListType(type: number): boolean {
  if (type >= FIRST_SECTION_TYPE) return type < FIRST_ROW_TYPE;
  return (type >= ChunkType.pageSheet && type <= ChunkType.documentSheet) || OTHER_LIST_TYPES.has(type);
}

export function isRowType(type: number): boolean {
  return type >= FIRST_ROW_TYPE && type <= LAST_ROW_TYPE;
}

/** Returns a table by chunk type. Hermes indexes an array several times faster than an object with numeric keys. */
export function mapChunkTypes<Value>(getValue: (type: number) => Value): (Value | undefined)[] {
  const values: Value[] = [];
  for (let type = 0; type <= LAST_ROW_TYPE; type++) values.push(getValue(type));
  return values;
}
