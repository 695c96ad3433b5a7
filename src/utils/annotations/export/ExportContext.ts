import type { PDFDocument, PDFPageLeaf } from 'pdf-lib';
import type { DisplayItem } from '../../graphics/displayList';
import type { PdfWriter } from '../../pdf/PdfWriter';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import type { FontLibrary } from '../../text/FontLibrary';
import type { Annotation, AnnotationDraft, PageGeometry } from '../Annotation';

/** What the steps of one export share. */
export interface ExportContext {
  document: PDFDocument;
  writer: PdfWriter;
  timeSlicer: TimeSlicer;
  fontLibrary: FontLibrary;
  /** Empty when the user has given none. */
  authorName: string;
  /** Calls `buildAppearance` with the annotation's artwork, and yields when the time slice has expired. */
  loadAppearance(annotation: AnnotationDraft): Promise<DisplayItem[]>;
}

export interface ExportPage {
  pageIndex: number;
  node: PDFPageLeaf;
  geometry: PageGeometry;
  /** From back to front. */
  annotations: Annotation[];
}
