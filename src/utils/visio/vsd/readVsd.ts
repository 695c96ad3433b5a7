import { enforceLimit, LimitExceededError } from '../../limits';
import { TimeSlicer } from '../../tasks/TimeSlicer';
import { VisioFormatError } from '../errors';
import { createEmptySheet, type Sheet, type StyleSheet } from '../model/shapeSheet';
import type { Master, Page, VisioComment, VisioDocument } from '../model/VisioDocument';
import { findChild, readOptionalId, seekData, type Chunk } from './Chunk';
import { ChunkLoader } from './ChunkLoader';
import { ChunkTotals } from './ChunkTotals';
import { ChunkType } from './chunkTypes';
import { ContentsLoader } from './ContentsLoader';
import { convertToFormatError, isDamageError } from './damage';
import { DocumentTables, type Names } from './DocumentTables';
import { findPointer, type StreamPointer } from './PointerList';
import { readComments } from './readComments';
import { readSheet } from './readSheet';
import { DOCUMENT_STREAM_PATH, identifyEdition, readVsdStreams } from './readVsdEdition';
import { StreamFlag, StreamStore } from './StreamStore';
import { readSystemCodePage } from './summaryProperties';

const BACKGROUND_PAGE_OFFSET = 8;
const PATTERN_FLAGS_OFFSET = 48;
// These stored bytes include the pattern flags, however poorly they are compressed.
const MASTER_HEADER_STORED_LENGTH = 64;

interface DocumentContext {
  store: StreamStore;
  sharedTotals: ChunkTotals;
  tables: DocumentTables;
  chunkLoader: ChunkLoader;
  contentsLoader: ContentsLoader;
  commentedSheetsByPageId: Map<number, Chunk>;
}

interface NamedPointer extends Names {
  pointer: StreamPointer;
}

/** Reads a binary drawing of file version 6 or 11. The shapes of pages and masters are read on demand. */
export async function readVsd(bytes: Uint8Array, timeSlicer: TimeSlicer): Promise<VisioDocument> {
  try {
    return await readDocument(readVsdStreams(bytes), timeSlicer);
  } catch (error) {
    throw convertToFormatError(error);
  }
}

function openDrawing(streamsByPath: Map<string, Uint8Array>): { store: StreamStore; visioVersion: string | null } {
  const edition = identifyEdition(streamsByPath);
  const documentStream = streamsByPath.get(DOCUMENT_STREAM_PATH);
  if (edition.type !== 'drawing' || !documentStream) {
    throw new VisioFormatError(`compound file of type ${edition.type} has no readable ${DOCUMENT_STREAM_PATH} stream`);
  }
  const { fileVersion, visioVersion } = edition;
  if (fileVersion !== 6 && fileVersion !== 11) throw new VisioFormatError(`fileVersion ${fileVersion} is not 6 or 11`);
  return { store: new StreamStore(documentStream, fileVersion), visioVersion };
}

async function readDocument(streamsByPath: Map<string, Uint8Array>, timeSlicer: TimeSlicer): Promise<VisioDocument> {
  const { store, visioVersion } = openDrawing(streamsByPath);
  const sharedTotals = new ChunkTotals();
  const chunkLoader = new ChunkLoader(store, sharedTotals, timeSlicer);
  const rootPointers = store.readPointers(store.rootPointer);
  const ansiFonts = await loadRequiredList(
    findPointer(rootPointers, ChunkType.ansiFontList),
    ChunkType.ansiFont,
    chunkLoader,
  );
  const styleSheets = await loadRequiredList(
    findPointer(rootPointers, ChunkType.styleList),
    ChunkType.styleSheet,
    chunkLoader,
  );
  const tables = new DocumentTables(store, rootPointers, ansiFonts, readSystemCodePage(streamsByPath));

  function listDrawings(listType: number, drawingType: number): NamedPointer[] {
    const pointers = store.readPointers(findPointer(rootPointers, listType));
    const nameIndexPointer = findPointer(pointers, ChunkType.nameIndex);
    const getNames = tables.readNameIndex(nameIndexPointer && store.readStream(nameIndexPointer));
    return pointers.filter(({ type }) => type === drawingType).map(pointer => ({ pointer, ...getNames(pointer.id) }));
  }

  const masterEntries = listDrawings(ChunkType.masterList, ChunkType.master);
  const contentsLoader = new ContentsLoader(
    store,
    sharedTotals,
    tables,
    new Map(styleSheets.map(sheet => [sheet.id, sheet])),
    masterEntries.map(({ pointer }) => pointer),
  );
  const context = { store, sharedTotals, tables, chunkLoader, contentsLoader, commentedSheetsByPageId: new Map() };
  const mastersById = new Map<number, Master>();
  for (const entry of masterEntries) mastersById.set(entry.pointer.id, await readMaster(entry, context));
  const pageEntries = listDrawings(ChunkType.pageList, ChunkType.page);
  enforceLimit('pageCount', pageEntries.length);
  const pages: Page[] = [];
  for (const entry of pageEntries) pages.push(await readPage(entry, pages.length, context));

  return {
    visioVersion,
    colorsByIndex: tables.colorsByIndex,
    styleSheetsById: new Map(styleSheets.map(sheet => [sheet.id, readStyleSheet(sheet, tables)])),
    mastersById,
    // Visio lists background pages last, wherever it stores them.
    pages: [...pages.filter(page => !page.isBackground), ...pages.filter(page => page.isBackground)],
    // Visio writes the evaluated theme into the cells of a binary drawing.
    loadThemes: async () => [],
    loadComments: () => loadComments(findPointer(rootPointers, ChunkType.documentSheetList), context),
  };
}

/** Any damage to the list is an error, because every page depends on the fonts and styles. */
async function loadRequiredList(
  pointer: StreamPointer | undefined,
  itemType: number,
  chunkLoader: ChunkLoader,
): Promise<Chunk[]> {
  if (!pointer) return [];
  const { root, damageReason } = await chunkLoader.loadTree(pointer);
  if (damageReason !== undefined) throw new VisioFormatError(damageReason);
  enforceLimit('partCount', root.children.length);
  return root.children.filter(({ type }) => type === itemType);
}

function readStyleSheet(sheet: Chunk, tables: DocumentTables): StyleSheet {
  return { id: sheet.id, ...readSheet(sheet, tables) };
}

async function readPage(
  { pointer, name, universalName }: NamedPointer,
  pageIndex: number,
  context: DocumentContext,
): Promise<Page> {
  const identity = {
    id: pointer.id,
    name: name ?? universalName ?? `Page-${pageIndex + 1}`,
    universalName,
    isBackground: !(pointer.flags & StreamFlag.foregroundPage),
  };
  try {
    const head = await context.chunkLoader.loadDrawingHead(pointer);
    const pageSheet = getPageSheet(head);
    if (findChild(pageSheet, ChunkType.annotationList)) context.commentedSheetsByPageId.set(pointer.id, pageSheet);
    return {
      ...identity,
      backgroundPageId: readOptionalId(head, BACKGROUND_PAGE_OFFSET),
      pageSheet: readPageSheet(pageSheet, context),
      loadContents: timeSlicer => context.contentsLoader.loadContents(pointer, timeSlicer),
    };
  } catch (error) {
    return { ...identity, pageSheet: createEmptySheet(), loadContents: deferError(error) };
  }
}

async function readMaster({ pointer, name, universalName }: NamedPointer, context: DocumentContext): Promise<Master> {
  const identity = { id: pointer.id, name, universalName };
  try {
    const header = context.store.readStream(pointer, MASTER_HEADER_STORED_LENGTH);
    const patternFlags = seekData(header, PATTERN_FLAGS_OFFSET, 2).readUint16();
    // Only a pattern or line end is drawn from its master's page.
    const head = patternFlags === 0 ? undefined : await context.chunkLoader.loadDrawingHead(pointer);
    return {
      ...identity,
      patternFlags,
      pageSheet: head && readPageSheet(getPageSheet(head), context),
      loadContents: timeSlicer => context.contentsLoader.loadContents(pointer, timeSlicer),
    };
  } catch (error) {
    return { ...identity, patternFlags: 0, loadContents: deferError(error) };
  }
}

function getPageSheet(drawing: Chunk): Chunk {
  const pageSheet = findChild(drawing, ChunkType.pageSheet);
  if (!pageSheet) throw new VisioFormatError(`drawing ${drawing.id} has no page sheet`);
  return pageSheet;
}

function readPageSheet(pageSheet: Chunk, { tables, sharedTotals }: DocumentContext): Sheet {
  // Every page sheet stays in memory, apart from its list of shapes.
  for (const list of pageSheet.children) {
    if (list.type !== ChunkType.nameIndex) sharedTotals.addChunk(list, pageSheet.type);
    if (list.type !== ChunkType.subshapeList) list.children.forEach(row => sharedTotals.addChunk(row, list.type));
  }
  sharedTotals.enforceLimits();
  return readSheet(pageSheet, tables);
}

async function loadComments(
  documentSheetsPointer: StreamPointer | undefined,
  { store, tables, commentedSheetsByPageId }: DocumentContext,
): Promise<VisioComment[]> {
  if (commentedSheetsByPageId.size === 0) return [];
  try {
    // The document sheet is small, so it is read in one task.
    const chunkLoader = new ChunkLoader(store, new ChunkTotals(), new TimeSlicer(async () => {}));
    const [documentSheet] = await loadRequiredList(documentSheetsPointer, ChunkType.documentSheet, chunkLoader);
    return readComments(commentedSheetsByPageId, documentSheet, tables);
  } catch (error) {
    throw convertToFormatError(error);
  }
}

/** One page or master that is damaged or past a limit does not keep the others from opening. It fails when it is loaded. */
function deferError(error: unknown): () => Promise<never> {
  if (!isDamageError(error) && !(error instanceof LimitExceededError)) throw error;
  return () => Promise.reject(convertToFormatError(error));
}
