import { PDFDocument, PDFPageLeaf, PDFPageTree } from 'pdf-lib';
import { getErrorMessage } from '../../errors';
import { createImageDisplayList, type DisplayItem, type DisplayList } from '../../graphics/displayList';
import type { EncodedImage } from '../../images/ImageProcessor';
import { PdfWriter } from '../../pdf/PdfWriter';
import { serializePdf } from '../../pdf/serializePdf';
import { TimeSlicer } from '../../tasks/TimeSlicer';
import type { EngineEnvironment } from '../../visio/Diagram';
import { isDrawingType, type Annotation, type AnnotationDraft, type PageGeometry } from '../Annotation';
import { buildAppearance } from '../appearance';
import { buildArtwork, getArtworkKey } from '../artwork';
import { addAnnotationObjects } from './addAnnotationObjects';
import { addNotesPages, type NotesLabels } from './addNotesPages';
import type { ExportContext, ExportPage } from './ExportContext';
import { flattenPage } from './flattenPage';
import type { Note } from './noteMarkers';

/** pdf-lib's parser yields through a timer after this many objects, which is about one time slice on Hermes. */
const PARSED_OBJECTS_PER_TICK = 100;
/** The fractions of the progress at which the file has been parsed, and the annotations have been drawn. */
const PARSED_PROGRESS = 0.2;
const DRAWN_PROGRESS = 0.8;

/** `flattenedWithNotes` appends the notes page only when an annotation has text. */
export type ExportMode = 'annotations' | 'flattened' | 'flattenedWithNotes';

export interface ExportOptions {
  mode: ExportMode;
  labels: NotesLabels;
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface ExportRequest extends ExportOptions {
  /** The pages as the annotator displays them. */
  pages: readonly PageGeometry[];
  /** From back to front. */
  annotations: readonly Annotation[];
  authorName: string;
  loadImage(imagePath: string): Promise<EncodedImage>;
}

export class PdfStructureError extends Error {
  override readonly name = 'PdfStructureError';
}

/** pdf-lib skips a missing page and writes its reference out again, and follows `Parent` links without checking them. */
function checkPageTree(document: PDFDocument): void {
  document.catalog.Pages().traverse((node, nodeRef) => {
    if (!(node instanceof PDFPageLeaf || node instanceof PDFPageTree))
      throw new Error(`nodeRef ${nodeRef} is not a page tree node`);
    node.ascend(() => undefined);
  });
}

async function loadDocument(pdfBytes: Uint8Array, expectedPageCount: number): Promise<PDFDocument> {
  try {
    const document = await PDFDocument.load(pdfBytes, { updateMetadata: false, parseSpeed: PARSED_OBJECTS_PER_TICK });
    checkPageTree(document);
    const pageCount = document.getPageCount();
    if (pageCount !== expectedPageCount) {
      throw new Error(`pageCount ${pageCount} differs from expectedPageCount ${expectedPageCount}`);
    }
    return document;
  } catch (error) {
    throw new PdfStructureError(getErrorMessage(error));
  }
}

function createExportContext(
  document: PDFDocument,
  { annotations, authorName, loadImage, signal, onProgress }: ExportRequest,
  { fontLibrary, imageProcessor, streamCompressor, yieldToEventLoop }: EngineEnvironment,
): ExportContext {
  const timeSlicer = new TimeSlicer(yieldToEventLoop, signal);
  const writer = new PdfWriter(document, { imageProcessor, streamCompressor, timeSlicer });
  // The writer embeds each artwork object once, however many annotations show it.
  const artworksByKey = new Map<string, DisplayList>();
  let drawnCount = 0;

  async function loadArtwork(annotation: AnnotationDraft): Promise<DisplayList> {
    const { imagePath } = annotation;
    return imagePath === null
      ? buildArtwork(annotation, fontLibrary)
      : createImageDisplayList(await loadImage(imagePath));
  }

  async function loadAppearance(annotation: AnnotationDraft): Promise<DisplayItem[]> {
    drawnCount++;
    if (timeSlicer.isSliceExpired()) {
      onProgress?.(PARSED_PROGRESS + (DRAWN_PROGRESS - PARSED_PROGRESS) * Math.min(1, drawnCount / annotations.length));
      await timeSlicer.startNextSlice();
    }
    if (isDrawingType(annotation.type)) return buildAppearance(annotation);
    const key = getArtworkKey(annotation);
    if (!artworksByKey.has(key)) artworksByKey.set(key, await loadArtwork(annotation));
    return buildAppearance(annotation, artworksByKey.get(key));
  }

  return { document, writer, timeSlicer, fontLibrary, authorName, loadAppearance };
}

function listExportPages(document: PDFDocument, request: ExportRequest): ExportPage[] {
  const pages = document.getPages().map(({ node }, pageIndex): ExportPage => ({
    pageIndex,
    node,
    geometry: request.pages[pageIndex],
    annotations: [],
  }));
  for (const annotation of request.annotations) pages[annotation.pageIndex].annotations.push(annotation);
  return pages;
}

/** Returns a copy of `pdfBytes` with the annotations. Rejects with `PdfStructureError` when it cannot be rewritten. */
export async function writeAnnotatedPdf(
  pdfBytes: Uint8Array,
  request: ExportRequest,
  environment: EngineEnvironment,
): Promise<Uint8Array> {
  const document = await loadDocument(pdfBytes, request.pages.length);
  request.onProgress?.(PARSED_PROGRESS);
  const context = createExportContext(document, request, environment);
  await context.timeSlicer.startNextSlice();

  const notes: Note[] = [];
  for (const page of listExportPages(document, request)) {
    if (context.timeSlicer.isSliceExpired()) await context.timeSlicer.startNextSlice();
    if (request.mode === 'annotations') await addAnnotationObjects(context, page);
    else if (request.mode === 'flattened') await flattenPage(context, page);
    else notes.push(...(await flattenPage(context, page, notes.length + 1)));
  }
  if (notes.length > 0) await addNotesPages(context, notes, request.labels, request.pages[0]);
  await context.writer.finish();
  request.onProgress?.(DRAWN_PROGRESS);

  const bytes = await serializePdf(document.context, context.timeSlicer);
  request.onProgress?.(1);
  return bytes;
}
