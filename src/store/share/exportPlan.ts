import type { ExportMode } from '../../utils/annotations/export/writeAnnotatedPdf';
import type { Document } from '../database/documentRepository';
import type { Preference } from '../preferences/PreferenceStore';

export const SHARE_FORMATS = ['original', 'pdf', 'flattened'] as const;

export type ShareFormat = (typeof SHARE_FORMATS)[number];

export const SHARE_FORMAT_PREFERENCE: Preference<ShareFormat> = { key: 'shareFormat', defaultValue: 'pdf' };

/** The documents that the formats of `document` are made from. */
export interface ShareSources {
  document: Document;
  original: Document;
  /** A PDF, or a diagram to convert. Undefined when only the original can be sent. */
  pdfSource: Document | undefined;
  /** Both describe `pdfSource`. */
  annotationCount: number;
  hasNoteText: boolean;
}

export interface ShareChoice {
  format: ShareFormat;
  includesNotesPage: boolean;
}

export interface ExportPlan {
  source: Document;
  /** `stored` is the file of `source` as it is, and `converted` is a diagram as a PDF. The others rewrite a PDF. */
  mode: 'stored' | 'converted' | ExportMode;
}

export function getAvailableFormat({ pdfSource }: ShareSources, preferredFormat: ShareFormat): ShareFormat {
  return pdfSource ? preferredFormat : 'original';
}

export function canAddNotesPage({ hasNoteText }: ShareSources, format: ShareFormat): boolean {
  return hasNoteText && format === 'flattened';
}

export function planExport(sources: ShareSources, choice: ShareChoice): ExportPlan {
  const { original, pdfSource } = sources;
  if (choice.format === 'original' || !pdfSource) return { source: original, mode: 'stored' };
  if (pdfSource.kind !== 'pdf') return { source: pdfSource, mode: 'converted' };
  if (choice.format === 'pdf') return { source: pdfSource, mode: 'annotations' };
  // Without text, the export appends no page.
  return { source: pdfSource, mode: choice.includesNotesPage ? 'flattenedWithNotes' : 'flattened' };
}

/**
 * Annotations are always drawn in, because print services may ignore annotation objects. Returns undefined for a
 * diagram that cannot be drawn, and for an encrypted or damaged PDF, on which Android's print service ends the app.
 */
export function planPrint(sources: ShareSources, choice: ShareChoice): ExportPlan | undefined {
  if (!sources.pdfSource) return undefined;
  // A PDF prints itself in every format, so that a remembered "Original" cannot drop its annotations.
  const source = sources.document.kind === 'pdf' ? sources.document : planExport(sources, choice).source;
  if (source.kind !== 'pdf') return { source, mode: 'converted' };
  const hasNotesPage = choice.includesNotesPage && canAddNotesPage(sources, choice.format);
  return { source, mode: hasNotesPage ? 'flattenedWithNotes' : 'flattened' };
}

/** Returns undefined unless the outgoing file is a PDF that opens without a password. */
export function planPreview(sources: ShareSources, choice: ShareChoice): ExportPlan | undefined {
  const plan = planExport(sources, choice);
  const isPdf = plan.source.kind === 'pdf' || plan.mode === 'converted';
  return isPdf && sources.pdfSource ? plan : undefined;
}
