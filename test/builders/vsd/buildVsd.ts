import { utils, write } from 'cfb';

import { ChunkType, isListType } from '../../../src/utils/visio/vsd/chunkTypes';
import { StreamFlag } from '../../../src/utils/visio/vsd/StreamStore';
import { encodeDocumentStream, encodeInt32s, type ChunkDefinition, type StreamDefinition } from './encodeStreams';
import { encodeText } from './RowEncoder';
import { SheetEncoder, type VsdSection, type VsdShape, type VsdSheet } from './SheetEncoder';

export interface VsdPage extends VsdSheet {
  /** Defaults to the page's index. */
  id?: number;
  name?: string;
  isBackground?: boolean;
  backgroundPageId?: number;
  shapes?: VsdShape[];
  damage?: StreamDefinition['damage'];
}

export interface VsdMaster extends VsdSheet {
  id: number;
  name?: string;
  patternFlags?: number;
  /** The `StreamFlag` bits of the master's stream. */
  flags?: number;
  shapes: VsdShape[];
  damage?: StreamDefinition['damage'];
}

export interface VsdOptions {
  /** 11 by default. 6 is Visio 2000 and 2002, and 5 is the edition before them. */
  fileVersion?: number;
  /** The major version, 14 (Visio 2010) by default. 15 is Visio 2013, and null leaves the version out. */
  applicationVersion?: number | null;
  codePage?: number;
  isCompressed?: boolean;
  /** `#RRGGBB` by color index. */
  colors?: string[];
  /** Font ids count from 1. */
  fonts?: { family: string; charset?: number }[];
  /** Style 0, which has Visio's default formatting, is always present. */
  styleSheets?: VsdShape[];
  documentSheet?: VsdSheet;
  masters?: VsdMaster[];
  /** One page with one labelled rectangle by default. */
  pages?: VsdPage[];
}

const ROOT_STREAM_TYPE = 0x14;
const NAME_STREAM_TYPE = 0x33;
const UNICODE_FONT_STREAM_TYPE = 0xd7;

const DEFAULT_STYLE_SHEET: VsdShape = {
  id: 0,
  rows: [{ type: ChunkType.line }, { type: ChunkType.fill }, { type: ChunkType.textBlock }],
  sections: [
    { type: ChunkType.characterList, rows: [{ type: ChunkType.character }] },
    { type: ChunkType.paragraphList, rows: [{ type: ChunkType.paragraph }] },
  ],
};

const DEFAULT_SHAPE: VsdShape = {
  id: 1,
  text: 'Pump\n',
  cells: { PinX: 2, PinY: 2, Width: 2, Height: 1, LocPinX: 1, LocPinY: 0.5 },
  sections: [buildVsdPolyline([0, 0], [2, 0], [2, 1], [0, 1], [0, 0])],
};

/** Returns a binary Visio drawing. */
export function buildVsd(options: VsdOptions = {}): Uint8Array {
  const { fileVersion = 11, applicationVersion = fileVersion === 11 ? 14 : null, codePage = 1252 } = options;
  return buildCompoundFile({
    VisioDocument: encodeDocumentStream(
      defineRootStream(options, fileVersion),
      fileVersion,
      options.isCompressed ?? true,
    ),
    '\x05DocumentSummaryInformation': encodeSummary(codePage, applicationVersion),
  });
}

/** Returns a geometry section of straight lines through `points`. */
export function buildVsdPolyline(...points: [x: number, y: number][]): VsdSection {
  const rows = points.map(([X, Y], index) => ({
    type: index === 0 ? ChunkType.moveTo : ChunkType.lineTo,
    cells: { X, Y },
  }));
  return { type: ChunkType.geometryList, rows: [{ type: ChunkType.geometryFlags }, ...rows] };
}

export function buildCompoundFile(streamsByPath: Record<string, Uint8Array>): Uint8Array {
  const container = utils.cfb_new();
  for (const [path, bytes] of Object.entries(streamsByPath)) utils.cfb_add(container, path, Buffer.from(bytes));
  return new Uint8Array(write(container, { type: 'buffer' }));
}

function defineRootStream(options: VsdOptions, fileVersion: number): StreamDefinition {
  const { colors = ['#000000', '#ffffff'], fonts = [{ family: 'Arial' }], styleSheets = [], masters = [] } = options;
  const pages = (options.pages ?? [{ shapes: [DEFAULT_SHAPE] }]).map((page, id) => ({
    id,
    name: `Page-${id + 1}`,
    ...page,
  }));
  const encoder = new SheetEncoder(fileVersion);
  const styleChunks = [DEFAULT_STYLE_SHEET, ...styleSheets].map(sheet =>
    encoder.encodeSheet(ChunkType.styleSheet, sheet),
  );
  const documentSheet = encoder.encodeSheet(ChunkType.documentSheet, { ...options.documentSheet, id: 0 });
  const colorBytes = Buffer.from(colors.map(color => `${color.slice(1)}00`).join(''), 'hex');
  const streams: StreamDefinition[] = [
    { type: ChunkType.colorTable, data: Buffer.of(0, 3, colors.length, 0, ...colorBytes) },
    defineFontList(fonts, fileVersion),
    { type: ChunkType.styleList, chunk: { type: ChunkType.styleList, children: styleChunks } },
    { type: ChunkType.documentSheetList, chunk: { type: ChunkType.documentSheetList, children: [documentSheet] } },
    {
      type: ChunkType.masterList,
      streams: [...masters.map(master => defineMaster(master, encoder)), encoder.encodeNameIndex(masters)],
    },
    {
      type: ChunkType.pageList,
      streams: [...pages.map(page => definePage(page, encoder)), encoder.encodeNameIndex(pages)],
      order: pages.map(page => page.id),
    },
  ];
  const nameStreams = encoder.names.map(name => ({ type: NAME_STREAM_TYPE, data: encodeName(name, fileVersion) }));
  return { type: ROOT_STREAM_TYPE, streams: [...streams, { type: ChunkType.nameList, streams: nameStreams }] };
}

function defineFontList(fonts: NonNullable<VsdOptions['fonts']>, fileVersion: number): StreamDefinition {
  if (fileVersion === 11) {
    const streams = fonts.map(({ family }, index) => ({
      type: UNICODE_FONT_STREAM_TYPE,
      id: index + 1,
      data: encodeName(family, fileVersion),
    }));
    return { type: ChunkType.unicodeFontList, streams };
  }
  const children = fonts.map(({ family, charset = 0 }, index) => ({
    type: ChunkType.ansiFont,
    id: index + 1,
    data: Buffer.of(0, 0, charset, 0, 0, 0, ...encodeText(`${family}\0`, fileVersion)),
  }));
  return { type: ChunkType.ansiFontList, chunk: { type: ChunkType.ansiFontList, children } };
}

function definePage(page: VsdPage, encoder: SheetEncoder): StreamDefinition {
  const { id, isBackground, backgroundPageId = -1, shapes = [], damage } = page;
  const children = encoder.encodeDrawing({ ...page, cells: { PageWidth: 11, PageHeight: 8.5, ...page.cells } }, shapes);
  return {
    type: ChunkType.page,
    id,
    flags: isBackground ? 0 : StreamFlag.foregroundPage,
    chunk: { type: ChunkType.page, data: encodeInt32s(backgroundPageId), children },
    damage,
  };
}

function defineMaster(master: VsdMaster, encoder: SheetEncoder): StreamDefinition {
  const { id, flags, patternFlags = 0, shapes, damage } = master;
  // Visio gives each shape of a master its own stream, and divides a foreign shape into one stream per chunk.
  const streams = encoder
    .encodeDrawing(master, shapes)
    .map(chunk =>
      chunk.type === ChunkType.foreign ? divideIntoStreams(chunk) : { type: chunk.type, id: chunk.id, chunk },
    );
  return {
    type: ChunkType.master,
    id,
    flags,
    data: Buffer.concat([Buffer.alloc(40), encodeInt32s(patternFlags)]),
    streams,
    damage,
  };
}

function divideIntoStreams({ children = [], ...chunk }: ChunkDefinition): StreamDefinition {
  return isListType(chunk.type) ? { ...chunk, streams: children.map(divideIntoStreams) } : chunk;
}

function encodeName(name: string, fileVersion: number): Buffer {
  return Buffer.concat([Buffer.alloc(4), encodeText(`${name}\0`, fileVersion)]);
}

/** Returns a property set stream ([MS-OLEPS] 2.21) with the code page and the application version. */
function encodeSummary(codePage: number, applicationVersion: number | null): Buffer {
  const properties = [{ id: 1, type: 2, value: codePage }];
  if (applicationVersion !== null) properties.push({ id: 0x17, type: 3, value: applicationVersion << 16 });
  const firstValueOffset = 8 + 8 * properties.length;
  return Buffer.concat([
    Buffer.alloc(44),
    encodeInt32s(48, firstValueOffset + 8 * properties.length, properties.length),
    ...properties.map(({ id }, index) => encodeInt32s(id, firstValueOffset + 8 * index)),
    ...properties.map(({ type, value }) => encodeInt32s(type, value)),
  ]);
}
