import type { ExportOptions } from '../../utils/annotations/export/writeAnnotatedPdf';
import { throwIfAborted } from '../../utils/tasks/abort';
import type { AnnotationContext } from '../annotations/AnnotationStore';
import { exportPdf } from '../annotations/exportPdf';
import { convertDiagramToBytes, type Conversion, type ConversionOptions } from '../convert/convertDiagram';
import type { LibraryContext } from '../files/LibraryContext';
import type { ExportPlan } from './exportPlan';
import { copyOutgoingFile, writeOutgoingPdf, type ExportedFile } from './outgoingFiles';

export type ExportFileOptions = Omit<ExportOptions, 'mode'> & Pick<ConversionOptions, 'failedPageText'>;

export interface ExportResult extends Pick<Conversion, 'failedPageIndexes'> {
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

  const { bytes, failedPageIndexes } =
    mode === 'converted'
      ? await convertDiagramToBytes(context, source, options)
      : { bytes: await exportPdf(context, source, { ...options, mode }), failedPageIndexes: [] };
  throwIfAborted(options.signal);
  return { file: await writeOutgoingPdf(fileSystem, source, bytes), failedPageIndexes };
}
