import { throwIfAborted } from '../../utils/tasks/abort';
import type { AnnotationContext } from '../annotations/AnnotationStore';
import { exportPdf, type PdfExport, type PdfExportOptions } from '../annotations/exportPdf';
import { convertDiagramToBytes } from '../convert/convertDiagram';
import type { LibraryContext } from '../files/LibraryContext';
import type { ExportPlan } from './exportPlan';
import { copyOutgoingFile, writeOutgoingPdf, type ExportedFile } from './outgoingFiles';

export type ExportFileOptions = Omit<PdfExportOptions, 'mode'>;

/** How an exported file falls short of its source. The user is told before it is sent. */
export type ExportLosses = Omit<PdfExport, 'bytes'>;

export interface ExportResult extends ExportLosses {
  file: ExportedFile;
}

/** Writes the file of `plan` where other apps can read it. */
export async function exportFile(
  context: LibraryContext & AnnotationContext,
  { source, mode }: ExportPlan,
  options: ExportFileOptions,
): Promise<ExportResult> {
  const { fileSystem } = context.services;
  if (mode === 'stored') return { file: await copyOutgoingFile(fileSystem, source), failedPageIndexes: [] };

  const { bytes, failedPageIndexes, isRasterized }: PdfExport =
    mode === 'converted'
      ? await convertDiagramToBytes(context, source, options)
      : await exportPdf(context, source, { ...options, mode });
  throwIfAborted(options.signal);
  return { file: await writeOutgoingPdf(fileSystem, source, bytes), failedPageIndexes, isRasterized };
}
